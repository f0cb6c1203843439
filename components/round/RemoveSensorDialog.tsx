import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { useFacade } from "@/contexts/FacadeContext";
import type { StoredSensor } from "@/types/sensor/sensor.types";

interface RemoveSensorDialogProps {
  sensor: StoredSensor;
  onClose(): void;
}

export function RemoveSensorDialog({
  sensor: { id, name },
  onClose,
}: RemoveSensorDialogProps) {
  const { t } = useTranslation();
  const { round } = useFacade();
  return (
    <Dialog
      title={t("round.removeTitle")}
      message={t("round.removeMessage", { name })}
      confirmLabel={t("round.remove")}
      onConfirm={() => round.removeSensor(id).then(onClose)}
      onCancel={onClose}
    />
  );
}
