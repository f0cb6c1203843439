import { Notice } from "@/components/common/Notice";
import { ReconnectCard } from "@/components/details/ReconnectCard";
import { LimitEditor } from "@/components/limits/LimitEditor";
import { DeviceGuard } from "@/components/sensor/DeviceGuard";
import {
  FixedUnitProvider,
  useLocalization,
} from "@/contexts/LocalizationContext";
import { useAlarmSettings } from "@/hooks/limits/useAlarmSettings";
import type { Device } from "@/hooks/sensor/useDevice";
import type { ScreenProps } from "@/types/common/navigation.types";

interface AlarmFormProps {
  device: Device;
}

function AlarmForm({ device }: AlarmFormProps) {
  const { t } = useLocalization();
  const { rule, isOnSensor, ...editorProps } = useAlarmSettings(device);
  const { temperatureLow, temperatureHigh } =
    editorProps.form.errors.limits ?? {};
  const exceedsRange = [temperatureLow, temperatureHigh].some(
    (error) => error?.type === "outOfRange",
  );
  return (
    <LimitEditor
      {...editorProps}
      placeId={device.place?.id}
      hasLowBatteryAlarm={rule.hasLowBatteryAlarm}
      temperatureHint={
        isOnSensor && exceedsRange ? t("limits.widerRange") : undefined
      }
    >
      {isOnSensor ? (
        <ReconnectCard
          device={device}
          saveError={editorProps.saveAction.error}
        />
      ) : (
        <Notice tone="info" message={t("limits.onPhone")} />
      )}
      {rule.step > 1 && (
        <Notice tone="info" message={t("limits.wholeUnitsHint")} />
      )}
    </LimitEditor>
  );
}

export function AlarmSettingsScreen({ route }: ScreenProps<"AlarmSettings">) {
  return (
    <DeviceGuard deviceId={route.params.deviceId}>
      {(device) => (
        <FixedUnitProvider>
          <AlarmForm device={device} />
        </FixedUnitProvider>
      )}
    </DeviceGuard>
  );
}
