import { Dialog } from "@/components/common/Dialog";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { BackupControl } from "@/hooks/settings/useBackup";
import type { RestoreControl } from "@/hooks/settings/useRestore";
import type { PickedBackup } from "@/types/backup/backup.types";
import type { Localization } from "@/types/common/localization.types";

function describeBackup(
  { createdAt, sensorCount, recordCount, entryCount }: PickedBackup,
  { t, formatter }: Localization,
): string {
  return t("backup.confirmMessage", {
    time: formatter.formatDateTime(createdAt),
    sensors: t("common.sensors", { count: sensorCount }),
    records: t("common.records", { count: recordCount }),
    entries: t("backup.entries", { count: entryCount }),
  });
}

interface BackupDialogsProps {
  backup: BackupControl;
  restore: RestoreControl;
}

/** The question after a backup was shared, and the one before a restore. */
export function BackupDialogs({ backup, restore }: BackupDialogsProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { pickedBackup } = restore;
  const { item: unconfirmedAt, closeDialog } = backup.savedDialog;
  return (
    <>
      {unconfirmedAt !== null && (
        <Dialog
          title={t("backup.savedTitle")}
          message={t("backup.savedMessage")}
          confirmLabel={t("backup.saved")}
          cancelLabel={t("backup.notSaved")}
          onConfirm={() => backup.confirmSaved(unconfirmedAt)}
          onCancel={closeDialog}
        />
      )}
      {pickedBackup && (
        <Dialog
          title={t("backup.confirmTitle")}
          message={describeBackup(pickedBackup, localization)}
          confirmLabel={t("backup.restore")}
          onConfirm={() => restore.startRestore(pickedBackup)}
          onCancel={() => restore.discardBackup(pickedBackup)}
        />
      )}
    </>
  );
}
