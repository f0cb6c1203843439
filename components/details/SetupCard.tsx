import { AppCard } from "@/components/ui/AppCard";
import { LinkRow } from "@/components/ui/LinkRow";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { Device } from "@/hooks/sensor/useDevice";
import type { NameForm } from "@/hooks/sensor/useNameForm";
import { describeLimits } from "@/utils/format/limitText";
import { describeRadio } from "@/utils/format/radioText";
import { getEditableLimits } from "@/utils/place/editableLimits";
import { NameField } from "./NameField";
import { SensorUnitToggle } from "./SensorUnitToggle";

interface SetupCardProps {
  device: Device;
  nameForm: NameForm;
  onChangePassword(): void;
}

/** Settings that the sensor stores appear once it is connected. Those that the phone stores always do. */
export function SetupCard({
  device,
  nameForm,
  onChangePassword,
}: SetupCardProps) {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const { place, stored, capabilities, isConnected } = device;
  const { deviceId } = device.nearby;
  const { unit, radio, radioOptions } = device.connection.config ?? {};

  const showsName = isConnected || nameForm.isStoredOnPhone;
  const showsAlarms = isConnected || !capabilities?.alarms;
  if (!showsName && !showsAlarms) return null;

  return (
    <AppCard title={t("details.setup")}>
      {showsName && <NameField deviceId={deviceId} form={nameForm} />}
      {unit && <SensorUnitToggle deviceId={deviceId} sensorUnit={unit} />}
      {showsAlarms && (
        <LinkRow
          icon="bell-outline"
          label={t("details.alarms")}
          value={describeLimits(
            getEditableLimits(place, stored),
            localization,
            place?.delays,
          )}
          onPress={() => navigation.navigate("AlarmSettings", { deviceId })}
        />
      )}
      {radio && radioOptions && (
        <LinkRow
          icon="access-point"
          tone="info"
          label={t("details.radio")}
          value={describeRadio(radio, localization)}
          onPress={() =>
            navigation.navigate("AdvertisingSettings", {
              deviceId,
              radio,
              radioOptions,
            })
          }
        />
      )}
      {isConnected && capabilities?.canChangePassword && (
        <LinkRow
          icon="key-outline"
          tone="neutral"
          label={t("changePassword.title")}
          onPress={onChangePassword}
        />
      )}
    </AppCard>
  );
}
