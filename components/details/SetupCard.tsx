import { useState } from "react";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { UnitToggle } from "@/components/common/UnitToggle";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { LinkRow } from "@/components/ui/LinkRow";
import { TextField } from "@/components/ui/TextField";
import { NO_LIMITS } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { Device } from "@/hooks/sensor/useDevice";
import type { NameForm } from "@/hooks/sensor/useNameForm";
import type { TemperatureUnit } from "@/types/sensor/measurement.types";
import { describeError } from "@/utils/format/errorText";
import { describeLimits } from "@/utils/format/limitText";
import { describeRadio } from "@/utils/format/radioText";
import { ChangePasswordDialog } from "./ChangePasswordDialog";

interface SetupCardProps {
  device: Device;
  nameForm: NameForm;
  onPasswordChanged(password: string): void;
}

/** Settings that the sensor stores appear once it is connected. Those that the phone stores always do. */
export function SetupCard({
  device,
  nameForm,
  onPasswordChanged,
}: SetupCardProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { session, preferences } = useFacade();
  const navigation = useAppNavigation();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const {
    nearby: { deviceId },
    connection: { config },
    stored,
    capabilities,
    isConnected,
  } = device;

  const { radio, radioOptions } = config ?? {};

  const unitAction = useAction(async (unit: TemperatureUnit) => {
    await session.writeSettings(deviceId, { unit });
    await preferences.updatePreferences({ displayUnit: unit });
    showSuccessToast(t("details.unitSaved"));
  });

  const showsName = isConnected || nameForm.isStoredOnPhone;
  const showsAlarms = isConnected || !capabilities?.alarms;
  if (!showsName && !showsAlarms) return null;

  return (
    <AppCard title={t("details.setup")}>
      {showsName && (
        <TextField
          label={t("details.name")}
          value={nameForm.text}
          onChangeText={nameForm.setText}
          onSubmitEditing={() => nameForm.saveName()}
          returnKeyType="done"
          autoCorrect={false}
          hint={
            nameForm.isStoredOnPhone
              ? t("details.nameOnPhone")
              : t("details.bytesLeft", { count: nameForm.remainingByteCount })
          }
          errorMessage={
            nameForm.validationMessage ??
            (nameForm.error && describeError(nameForm.error, localization))
          }
          action={
            <AppButton
              variant="tinted"
              label={t("common.save")}
              onPress={nameForm.saveName}
              isBusy={nameForm.isSaving}
            />
          }
        />
      )}
      {config?.unit && (
        <UnitToggle
          label={t("common.unit")}
          value={config.unit}
          onChange={unitAction.runAction}
          isDisabled={unitAction.isPending}
        />
      )}
      <ErrorNotice error={unitAction.error} />
      {showsAlarms && (
        <LinkRow
          icon="bell-outline"
          label={t("details.alarms")}
          value={describeLimits(stored?.limits ?? NO_LIMITS, localization)}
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
          onPress={() => setIsChangingPassword(true)}
        />
      )}
      {isChangingPassword && capabilities?.password && (
        <ChangePasswordDialog
          deviceId={deviceId}
          rule={capabilities.password}
          onChanged={onPasswordChanged}
          onClose={() => setIsChangingPassword(false)}
        />
      )}
    </AppCard>
  );
}
