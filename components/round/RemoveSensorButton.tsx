import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { IconButton } from "@/components/ui/IconButton";
import { useCore } from "@/contexts/CoreContext";
import type { StoredSensor } from "@/types/sensor/sensor.types";

interface RemoveSensorButtonProps {
  sensor: StoredSensor;
}

export function RemoveSensorButton({
  sensor: { id, name },
}: RemoveSensorButtonProps) {
  const { t } = useTranslation();
  const { round } = useCore();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="remove-circle-outline"
        tone="neutral"
        label={t("round.removeLabel", { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t("round.removeTitle")}
          message={t("round.removeMessage", { name })}
          confirmLabel={t("round.remove")}
          onConfirm={() => round.removeSensor(id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
