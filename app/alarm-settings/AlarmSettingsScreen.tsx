import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { ReconnectCard } from "@/components/details/ReconnectCard";
import { SaveToSensorButton } from "@/components/details/SaveToSensorButton";
import { BackdateCard } from "@/components/limits/BackdateCard";
import { LimitFormCards } from "@/components/limits/LimitFormCards";
import { DeviceGuard } from "@/components/sensor/DeviceGuard";
import { AppCard } from "@/components/ui/AppCard";
import { ErrorText } from "@/components/ui/ErrorText";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useAlarmSettings } from "@/hooks/limits/useAlarmSettings";
import type { Device } from "@/hooks/sensor/useDevice";
import type { ScreenProps } from "@/types/common/navigation.types";

interface AlarmFormProps {
  device: Device;
}

function AlarmForm({ device }: AlarmFormProps) {
  const { t } = useTranslation();
  const {
    rule,
    isStoredOnPhone,
    limitForm,
    backdateForm,
    lowBatteryEnabled,
    setLowBatteryEnabled,
    leaveGuard,
    write,
    saveAction,
  } = useAlarmSettings(device);
  return (
    <ScrollScreen
      footerError={saveAction.error}
      footer={
        <>
          {(limitForm.isRejected || backdateForm.isRejected) && (
            <ErrorText message={t("limits.rejected")} />
          )}
          <SaveToSensorButton write={write} action={saveAction} />
        </>
      }
    >
      {isStoredOnPhone ? (
        <Notice tone="info" message={t("limits.onPhone")} />
      ) : (
        <ReconnectCard device={device} saveError={saveAction.error} />
      )}
      {rule.step > 1 && (
        <Notice tone="info" message={t("limits.wholeUnitsHint")} />
      )}
      <LimitFormCards form={limitForm} />
      {rule.hasLowBatteryAlarm && (
        <AppCard>
          <SwitchRow
            label={t("limits.lowBattery")}
            value={lowBatteryEnabled}
            onChange={setLowBatteryEnabled}
          />
        </AppCard>
      )}
      <BackdateCard form={backdateForm} />
      <Notice tone="neutral" message={t("common.noAlarmNotice")} />
      <UnsavedChangesDialog guard={leaveGuard} />
    </ScrollScreen>
  );
}

export function AlarmSettingsScreen({ route }: ScreenProps<"AlarmSettings">) {
  return (
    <DeviceGuard deviceId={route.params.deviceId}>
      {(device) => <AlarmForm device={device} />}
    </DeviceGuard>
  );
}
