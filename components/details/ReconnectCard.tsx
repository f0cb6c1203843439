import { useConnectForm } from "@/hooks/sensor/useConnectForm";
import type { Device } from "@/hooks/sensor/useDevice";
import type { ErrorInfo } from "@/types/common/error.types";
import { ConnectCard } from "./ConnectCard";

interface ReconnectCardProps {
  device: Device;
  /** The screen's footer shows it, so the card does not repeat it. */
  saveError: ErrorInfo | null;
}

/** Reconnects inside a form, so that nothing typed is lost. Renders nothing while connected. */
export function ReconnectCard({ device, saveError }: ReconnectCardProps) {
  const form = useConnectForm(device);
  if (device.isConnected) return null;
  return (
    <ConnectCard
      device={device}
      form={form}
      hiddenErrorCode={saveError?.code}
      isInForm
    />
  );
}
