import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { RadioOptionCard } from "@/components/details/RadioOptionCard";
import { ReconnectCard } from "@/components/details/ReconnectCard";
import { SaveToSensorButton } from "@/components/details/SaveToSensorButton";
import { AppText } from "@/components/ui/AppText";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDevice } from "@/hooks/sensor/useDevice";
import { useRadioSettings } from "@/hooks/sensor/useRadioSettings";
import type { ScreenProps } from "@/types/common/navigation.types";
import { estimateBatteryImpact } from "@/utils/sensor/battery";

const IMPACT_TONES = { low: "good", medium: "warning", high: "alarm" } as const;

export function AdvertisingSettingsScreen({
  route,
}: ScreenProps<"AdvertisingSettings">) {
  const { deviceId, radio: initialRadio, radioOptions } = route.params;
  const { t } = useLocalization();
  const device = useDevice(deviceId);
  const storedRadio = device?.connection.config?.radio ?? initialRadio;
  const { radio, editRadio, leaveGuard, write, saveAction } = useRadioSettings(
    deviceId,
    storedRadio,
  );
  const impact = estimateBatteryImpact(radio);

  return (
    <ScrollScreen
      footerError={saveAction.error}
      footer={
        <>
          <Row accessible aria-live="polite" isSpread isWrapping>
            <AppText variant="strong">{t("radio.impact")}</AppText>
            <Pill
              tone={IMPACT_TONES[impact]}
              label={t(`radio.impactLevel.${impact}`)}
            />
          </Row>
          <SaveToSensorButton write={write} action={saveAction} />
        </>
      }
    >
      {device && <ReconnectCard device={device} saveError={saveAction.error} />}
      <RadioOptionCard
        setting="interval"
        options={radioOptions.intervalsMs}
        storedValue={storedRadio.intervalMs}
        value={radio.intervalMs}
        onChange={(intervalMs) => editRadio({ intervalMs })}
      />
      <RadioOptionCard
        setting="power"
        options={radioOptions.txPowersDbm}
        storedValue={storedRadio.txPowerDbm}
        value={radio.txPowerDbm}
        onChange={(txPowerDbm) => editRadio({ txPowerDbm })}
      />
      <UnsavedChangesDialog guard={leaveGuard} />
    </ScrollScreen>
  );
}
