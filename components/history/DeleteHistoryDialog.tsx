import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { useFacade } from "@/contexts/FacadeContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { StoredSensor } from "@/types/sensor/sensor.types";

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

  async function deleteHistory(): Promise<void> {
    await sensors.deleteHistory(id);
    showSuccessToast(t("saved.deleted"));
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
    />
  );
}
