import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollScreen } from "@/components/common/Screen";
import { ScreenTitle } from "@/components/common/ScreenTitle";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { BroadcastCard } from "@/components/details/BroadcastCard";
import { ConnectCard } from "@/components/details/ConnectCard";
import { HistoryCard } from "@/components/details/HistoryCard";
import { ReadingCard } from "@/components/details/ReadingCard";
import { SetupCard } from "@/components/details/SetupCard";
import { DeviceGuard } from "@/components/sensor/DeviceGuard";
import { AppButton } from "@/components/ui/AppButton";
import { useFacade } from "@/contexts/FacadeContext";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import { useDownload } from "@/hooks/history/useDownload";
import { useConnectForm } from "@/hooks/sensor/useConnectForm";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import type { Device } from "@/hooks/sensor/useDevice";
import { useNameForm } from "@/hooks/sensor/useNameForm";
import type { ScreenProps } from "@/types/common/navigation.types";
import { hasStoredRecords } from "@/utils/sensor/roundStatus";

interface DeviceDetailsProps {
  device: Device;
}

function DeviceDetails({ device }: DeviceDetailsProps) {
  const { t } = useTranslation();
  const { session } = useFacade();
  const { name, stored, capabilities, isConnected } = device;
  const { deviceId } = device.nearby;
  const connectForm = useConnectForm(device);
  const nameForm = useNameForm(device);
  const download = useDownload(stored);
  const leaveGuard = useLeaveGuard(nameForm.isChanged && !nameForm.isSaving);

  useContinuousScan(capabilities === null);
  useEffect(() => session.retainConnection(deviceId), [session, deviceId]);

  const showsHistory =
    stored &&
    (isConnected || download.job !== null || hasStoredRecords(stored));
  const retryDownload = isConnected
    ? download.startDownload
    : () => connectForm.connectSensor(download.startDownload);

  return (
    <ScrollScreen>
      <ScreenTitle title={name} />
      <ReadingCard device={device} />
      {!capabilities && <BroadcastCard device={device} />}
      {capabilities && !isConnected && (
        <ConnectCard
          device={device}
          form={connectForm}
          hiddenErrorCode={download.job?.error?.code}
        />
      )}
      {showsHistory && (
        <HistoryCard
          sensor={stored}
          isConnected={isConnected}
          download={download}
          onRetry={retryDownload}
        />
      )}
      <SetupCard
        device={device}
        nameForm={nameForm}
        onPasswordChanged={connectForm.setPassword}
      />
      {isConnected && (
        <AppButton
          variant="outlined"
          label={t("connection.disconnect")}
          onPress={connectForm.disconnectSensor}
        />
      )}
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
