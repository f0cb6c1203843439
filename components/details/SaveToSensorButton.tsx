import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useWaitingWrite } from "@/hooks/sensor/useWaitingWrite";
import type { SensorWrite } from "@/types/sensor/write.types";
import { WaitingWriteNotice } from "./WaitingWriteNotice";

interface SaveToSensorButtonProps {
  write: SensorWrite;
  action: { runAction(): void; isPending: boolean };
}

/** A form's Save button, which gives way to a notice while its write waits. */
export function SaveToSensorButton({ write, action }: SaveToSensorButtonProps) {
  const { t } = useLocalization();
  const { isWaiting } = useWaitingWrite(write);
  if (isWaiting) return <WaitingWriteNotice {...write} />;
  return (
    <AppButton
      label={t("common.save")}
      onPress={action.runAction}
      isBusy={action.isPending}
    />
  );
}
