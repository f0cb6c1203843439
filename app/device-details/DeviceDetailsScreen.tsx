import { useEffect, useState } from "react";
import { ScrollScreen } from "@/components/common/Screen";
import { ScreenTitle } from "@/components/common/ScreenTitle";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { BroadcastCard } from "@/components/details/BroadcastCard";
import { ChangePasswordDialog } from "@/components/details/ChangePasswordDialog";
import { ConnectCard } from "@/components/details/ConnectCard";
import { ForgetSensorDialog } from "@/components/details/ForgetSensorDialog";
import { HistoryCard } from "@/components/details/HistoryCard";
import { ReadingCard } from "@/components/details/ReadingCard";
import { SetupCard } from "@/components/details/SetupCard";
import { DownloadConsentDialog } from "@/components/history/DownloadConsentDialog";
import { LimitConflictNotice } from "@/components/limits/LimitConflictNotice";
import { PlaceLinkCard } from "@/components/place/PlaceLinkCard";
import { DeviceGuard } from "@/components/sensor/DeviceGuard";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { AppButton } from "@/components/ui/AppButton";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDialog } from "@/hooks/common/useDialog";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import { useDownload } from "@/hooks/history/useDownload";
import { useConnectForm } from "@/hooks/sensor/useConnectForm";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import type { Device } from "@/hooks/sensor/useDevice";
import { useNameForm } from "@/hooks/sensor/useNameForm";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { hasStoredRecords } from "@/utils/sensor/storedRecords";

interface DeviceDetailsProps {
  device: Device;
}

function DeviceDetails({ device }: DeviceDetailsProps) {
  const { t } = useLocalization();
  const { session } = useFacade();
  const { name, stored, place, capabilities, isConnected } = device;
  const { deviceId } = device.nearby;
  const connectForm = useConnectForm(device);
  const nameForm = useNameForm(device);
  const download = useDownload(stored);
  const leaveGuard = useLeaveGuard(nameForm.isChanged && !nameForm.isSaving);
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const forgetDialog = useDialog<StoredSensor>();

  useContinuousScan();
  useEffect(() => session.retainConnection(deviceId), [session, deviceId]);

  const showsHistory =
    stored &&
    (isConnected || download.job !== null || hasStoredRecords(stored));
  // A sensor that refuses connections may be busy, or may be set up never to accept one.
  const showsLiveReadings =
    !capabilities ||
    stored?.keepsSpotReadings ||
    (!device.nearby.isConnectable && !stored?.lastDownloadAt);
  const retryDownload = isConnected
    ? download.startDownload
    : () => connectForm.connectSensor(download.startDownload);

  return (
    <ScrollScreen>
      <ScreenTitle title={name} />
      <ReadingCard device={device} />
      <ScanNotice />
      {isConnected &&
        capabilities?.alarms &&
        place?.conflictingSensorLimits && (
          <LimitConflictNotice
            deviceId={deviceId}
            rule={capabilities.alarms}
            sensorLimits={place.conflictingSensorLimits}
            place={place}
          />
        )}
      {showsHistory && (
        <HistoryCard
          sensor={stored}
          place={place}
          isConnected={isConnected}
          download={download}
          onRetry={retryDownload}
        />
      )}
      {capabilities && !isConnected && !download.isRunning && (
        <ConnectCard
          device={device}
          form={connectForm}
          hiddenErrorCode={download.job?.error?.code}
        />
      )}
      {showsLiveReadings && (
        <BroadcastCard
          device={device}
          onRetry={() => connectForm.connectSensor()}
        />
      )}
      <SetupCard
        device={device}
        nameForm={nameForm}
        onChangePassword={() => setIsChangingPassword(true)}
      />
      {place && <PlaceLinkCard place={place} />}
      {isConnected && (
        <AppButton
          variant="outlined"
          label={t("connection.disconnect")}
          onPress={connectForm.disconnectSensor}
        />
      )}
      {connectForm.isRemembered && (
        <AppButton
          variant="text"
          label={t("connection.forget")}
          onPress={connectForm.forgetPassword}
        />
      )}
      {stored && (
        <AppButton
          variant="destructiveText"
          label={t("forgetSensor.action")}
          onPress={() => forgetDialog.openDialog(stored)}
        />
      )}
      {forgetDialog.item && (
        <ForgetSensorDialog
          sensor={forgetDialog.item}
          onClose={forgetDialog.closeDialog}
        />
      )}
      {isChangingPassword && capabilities?.password && (
        <ChangePasswordDialog
          deviceId={deviceId}
          rule={capabilities.password}
          onClose={() => setIsChangingPassword(false)}
        />
      )}
      <DownloadConsentDialog download={download} />
      <UnsavedChangesDialog guard={leaveGuard} />
    </ScrollScreen>
  );
}

export function DeviceDetailsScreen({
  route: { params },
}: ScreenProps<"DeviceDetails">) {
  return (
    <DeviceGuard deviceId={params.deviceId}>
      {(device) => <DeviceDetails key={params.deviceId} device={device} />}
    </DeviceGuard>
  );
}
