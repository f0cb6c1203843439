import { Dialog } from "@/components/common/Dialog";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { DamagedFileNotice } from "@/components/history/DamagedFileNotice";
import { DeletionProgress } from "@/components/history/DeletionProgress";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { logbookApi } from "@/store/api/logbook.api";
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
  const {
    data: isInterlinked,
    error,
    refetch,
  } = logbookApi.useIsSensorInterlinkedQuery(sensor.id);
  const message = t(
    isInterlinked ? "forgetSensor.interlinkedMessage" : "forgetSensor.message",
    { name: sensor.name },
  );

  async function forgetSensor(): Promise<void> {
    await sensors.forgetSensor(sensor.id);
    showSuccessToast(t(isInterlinked ? "saved.deleted" : "forgetSensor.done"));
    onClose();
  }

  return (
    <Dialog
      title={t("forgetSensor.title")}
      message={isInterlinked === undefined ? undefined : message}
      confirmLabel={t("forgetSensor.confirm")}
      isDestructive
      isConfirmDisabled={isInterlinked === undefined}
      onConfirm={forgetSensor}
      onCancel={onClose}
    >
      <ErrorNotice error={error} onRetry={refetch} />
      <DamagedFileNotice />
      <DeletionProgress />
    </Dialog>
  );
}
