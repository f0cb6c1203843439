import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { Checkbox } from "@/components/ui/Checkbox";
import { useFacade } from "@/contexts/FacadeContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { DeletionProgress } from "./DeletionProgress";

interface DeleteHistoryDialogProps {
  sensor: StoredSensor;
  onClose(): void;
}

export function DeleteHistoryDialog({
  sensor: { id, name, history },
  onClose,
}: DeleteHistoryDialogProps) {
  const { t } = useTranslation();
  const { sensors } = useFacade();
  const [forgetsSensor, setForgetsSensor] = useState(false);

  async function deleteHistory(): Promise<void> {
    if (forgetsSensor) await sensors.forgetSensor(id);
    else await sensors.deleteHistory(id);
    showSuccessToast(t(forgetsSensor ? "forgetSensor.done" : "saved.deleted"));
    onClose();
  }

  return (
    <Dialog
      title={t("saved.deleteTitle")}
      message={t("saved.deleteMessage", {
        name,
        records: t("common.records", {
          count: history.recordCount + history.excludedCount,
        }),
      })}
      confirmLabel={t("saved.delete")}
      isDestructive
      onConfirm={deleteHistory}
      onCancel={onClose}
    >
      <Checkbox
        label={t("forgetSensor.also")}
        isChecked={forgetsSensor}
        onChange={setForgetsSensor}
      />
      <DeletionProgress />
    </Dialog>
  );
}
