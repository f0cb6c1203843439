import { useState } from "react";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAction } from "@/hooks/common/useAction";
import type { Device } from "@/hooks/sensor/useDevice";

interface BroadcastCardProps {
  device: Device;
  onRetry(): void;
}

export function BroadcastCard({
  device: { nearby, stored, modelLabel, logRestriction },
  onRetry,
}: BroadcastCardProps) {
  const { t } = useLocalization();
  const { sensors } = useFacade();
  // Shown while the write is pending, so that the switch does not jump back.
  const [requestedValue, setRequestedValue] = useState(false);
  const { runAction, isPending, error } = useAction(
    (keepsReadings: boolean) => {
      setRequestedValue(keepsReadings);
      return sensors.setKeepsSpotReadings(nearby, keepsReadings);
    },
  );
  const storedValue = stored?.keepsSpotReadings ?? false;
  return (
    <AppCard title={t("details.broadcastTitle")}>
      {logRestriction && (
        <AppText variant="detail">
          {t(`model.${logRestriction}`, { model: modelLabel })}
        </AppText>
      )}
      {logRestriction && logRestriction !== "logNotPublic" && (
        <AppButton
          variant="outlined"
          label={t("common.retry")}
          onPress={onRetry}
        />
      )}
      {!nearby.isEncrypted && (
        <SwitchRow
          label={t("details.keepReadings")}
          hint={t("details.keepReadingsHint")}
          value={isPending ? requestedValue : storedValue}
          onChange={runAction}
        />
      )}
      <ErrorNotice error={error} />
    </AppCard>
  );
}
