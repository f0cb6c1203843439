import { useState } from "react";
import { Dialog } from "@/components/common/Dialog";
import { Notice } from "@/components/common/Notice";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useCurrentMinute } from "@/hooks/common/useCurrentMinute";
import type { RestoreControl } from "@/hooks/settings/useRestore";
import type { PickedBackup } from "@/types/backup/backup.types";

const CLOCK_ANSWERS = [true, false];

interface RestoreDialogProps {
  backup: PickedBackup;
  restore: RestoreControl;
}

export function RestoreDialog({ backup, restore }: RestoreDialogProps) {
  const { t, formatter } = useLocalization();
  const [isClockRight, setIsClockRight] = useState<boolean | null>(null);
  const now = useCurrentMinute();
  const { createdAt, sensorCount, recordCount, entryCount, conflictingTime } =
    backup;
  const clockQuestion = t("backup.clock.question", {
    time: formatter.formatDateTime(now),
  });
  return (
    <Dialog
      title={t("backup.confirmTitle")}
      message={t("backup.confirmMessage", {
        time: formatter.formatDateTime(createdAt),
        sensors: t("common.sensors", { count: sensorCount }),
        records: t("common.records", { count: recordCount }),
        entries: t("backup.entries", { count: entryCount }),
      })}
      confirmLabel={t("backup.restore")}
      isConfirmDisabled={conflictingTime !== null && isClockRight === null}
      onConfirm={() =>
        restore.startRestore(backup, {
          isClockConfirmed: isClockRight === true,
        })
      }
      onCancel={() => restore.discardBackup(backup)}
    >
      {conflictingTime !== null && (
        <Notice
          tone="warning"
          title={clockQuestion}
          message={t("backup.clock.cause", {
            time: formatter.formatDateTime(conflictingTime),
          })}
        >
          <RadioGroup
            label={clockQuestion}
            options={CLOCK_ANSWERS}
            value={isClockRight}
            getOptionLabel={(answer) =>
              t(answer ? "backup.clock.yes" : "backup.clock.no")
            }
            onChange={setIsClockRight}
          />
        </Notice>
      )}
    </Dialog>
  );
}
