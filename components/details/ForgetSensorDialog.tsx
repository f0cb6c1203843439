import { Dialog } from "@/components/common/Dialog";
import { DeletionProgress } from "@/components/history/DeletionProgress";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { StoredSensor } from "@/types/sensor/sensor.types";

interface ForgetSensorDialogProps {
  sensor: StoredSensor;
  onClose(): void;
}

export function ForgetSensorDialog({
  sensor,
  onClose,
}: ForgetSensorDialogProps) {
  const { t } = useLocalization();
  const { sensors } = useFacade();

  async function forgetSensor(): Promise<void> {
    await sensors.forgetSensor(sensor.id);
    showSuccessToast(t("forgetSensor.done"));
    onClose();
  }

  return (
    <Dialog
      title={t("forgetSensor.title")}
      message={t("forgetSensor.message", { name: sensor.name })}
      confirmLabel={t("forgetSensor.confirm")}
      isDestructive
      onConfirm={forgetSensor}
      onCancel={onClose}
    >
      <DeletionProgress />
    </Dialog>
  );
}
