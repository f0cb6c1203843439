import { useState } from "react";
import { shallowEqual } from "react-redux";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { RadioOptionCard } from "@/components/details/RadioOptionCard";
import { ReconnectCard } from "@/components/details/ReconnectCard";
import { DeviceGuard } from "@/components/sensor/DeviceGuard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import { useCore } from "@/contexts/CoreContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import type { ScreenProps } from "@/types/common/navigation.types";
import { estimateBatteryImpact } from "@/utils/sensor/battery";

const IMPACT_TONES = { low: "good", medium: "warning", high: "alarm" } as const;

export function AdvertisingSettingsScreen({
  route,
}: ScreenProps<"AdvertisingSettings">) {
  const { deviceId, radio: storedRadio, radioOptions } = route.params;
  const localization = useLocalization();
  const { t } = localization;
  const { connections } = useCore();
  const [radio, setRadio] = useState(storedRadio);
  const leaveGuard = useLeaveGuard(!shallowEqual(radio, storedRadio));
  const impact = estimateBatteryImpact(radio);

  const { runAction, isPending, error } = useAction(async () => {
    await connections.writeSettings(deviceId, { radio });
    showSuccessToast(t("radio.saved"));
    leaveGuard.leaveAfterSave();
  });

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t("common.save")}
            onPress={runAction}
            isBusy={isPending}
          />
        </>
      }
    >
      <DeviceGuard deviceId={deviceId}>
        {(device) => <ReconnectCard device={device} />}
      </DeviceGuard>
      <RadioOptionCard
        setting="interval"
        options={radioOptions.intervalsMs}
        storedValue={storedRadio.intervalMs}
        value={radio.intervalMs}
        onChange={(intervalMs) => setRadio({ ...radio, intervalMs })}
      />
      <RadioOptionCard
        setting="power"
        options={radioOptions.txPowersDbm}
        storedValue={storedRadio.txPowerDbm}
        value={radio.txPowerDbm}
        onChange={(txPowerDbm) => setRadio({ ...radio, txPowerDbm })}
      />
      <Card tone={IMPACT_TONES[impact]}>
        <Row accessible aria-live="polite" isSpread isWrapping>
          <AppText variant="strong">{t("radio.impact")}</AppText>
          <Pill
            tone={IMPACT_TONES[impact]}
            label={t(`radio.impactLevel.${impact}`)}
          />
        </Row>
      </Card>
      <UnsavedChangesDialog guard={leaveGuard} />
    </ScrollScreen>
  );
}
