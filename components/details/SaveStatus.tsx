import { ErrorNotice } from "@/components/common/ErrorNotice";
import { useConnectForm } from "@/hooks/sensor/useConnectForm";
import type { Device } from "@/hooks/sensor/useDevice";
import type { ErrorCode, ErrorInfo } from "@/types/common/error.types";
import { ConnectCard } from "./ConnectCard";

const LINK_ERROR_CODES: ErrorCode[] = ["notConnected", "disconnected"];

interface SaveStatusProps {
  device: Device;
  saveError: ErrorInfo | null;
}

/** Shows why a write to the sensor failed, and reconnects in place so that nothing typed is lost. */
export function SaveStatus({ device, saveError }: SaveStatusProps) {
  const form = useConnectForm(device);
  const isLinkError = saveError && LINK_ERROR_CODES.includes(saveError.code);
  if (device.isConnected)
    return isLinkError ? null : <ErrorNotice error={saveError} />;
  return (
    <>
      <ErrorNotice error={saveError} />
      <ConnectCard
        device={device}
        form={form}
        hiddenErrorCode={isLinkError ? "disconnected" : saveError?.code}
      />
    </>
  );
}
