import { sort, union } from "d3-array";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { ReconnectCard } from "@/components/details/ReconnectCard";
import { DeviceGuard } from "@/components/sensor/DeviceGuard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { Row } from "@/components/ui/Stack";
import { useCore } from "@/contexts/CoreContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import type { ScreenProps } from "@/types/common/navigation.types";
import { describeDecibels, describeInterval } from "@/utils/format/radioText";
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

  // The stored values are always offered, even when another app chose ones outside the lists.
  const intervalsMs = sort(
    union(radioOptions.intervalsMs, [storedRadio.intervalMs]),
  );
  const txPowersDbm = sort(
    union(radioOptions.txPowersDbm, [storedRadio.txPowerDbm]),
  );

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
      <Card title={t("radio.interval")}>
        <AppText variant="detail" isMuted>
          {t("radio.intervalHint")}
        </AppText>
        <RadioGroup
          appearance="chips"
          label={t("radio.interval")}
          options={intervalsMs}
          value={radio.intervalMs}
          getOptionLabel={(value) => describeInterval(value, localization)}
          onChange={(intervalMs) => setRadio({ ...radio, intervalMs })}
        />
      </Card>
      <Card title={t("radio.power")}>
        <AppText variant="detail" isMuted>
          {t("radio.powerHint")}
        </AppText>
        <RadioGroup
          appearance="chips"
          label={t("radio.power")}
          options={txPowersDbm}
          value={radio.txPowerDbm}
          getOptionLabel={(value) => describeDecibels(value, localization)}
          onChange={(txPowerDbm) => setRadio({ ...radio, txPowerDbm })}
        />
      </Card>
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
