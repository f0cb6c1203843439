import { Notice } from "@/components/common/Notice";
import { DelayedButton } from "@/components/ui/DelayedButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useWaitingWrite } from "@/hooks/sensor/useWaitingWrite";
import type { SensorWrite } from "@/types/sensor/write.types";

/** Renders nothing unless the write is waiting in the queue. */
export function WaitingWriteNotice(write: SensorWrite) {
  const { t } = useLocalization();
  const { isWaiting, cancelWrite } = useWaitingWrite(write);
  if (!isWaiting) return null;
  return (
    <Notice tone="warning" message={t("write.waiting")}>
      <DelayedButton
        variant="outlined"
        label={t("write.cancel")}
        onPress={cancelWrite}
      />
    </Notice>
  );
}
