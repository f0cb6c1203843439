import { useConnectForm } from "@/hooks/sensor/useConnectForm";
import type { Device } from "@/hooks/sensor/useDevice";
import type { ErrorInfo } from "@/types/common/error.types";
import { ConnectCard } from "./ConnectCard";

function isLinkError(error: ErrorInfo | null): boolean {
  return error?.code === "notConnected" || error?.code === "disconnected";
}

/** An error about the link no longer applies once the sensor is connected again. */
export function getCurrentSaveError(
  device: Device,
  saveError: ErrorInfo | null,
): ErrorInfo | null {
  return device.isConnected && isLinkError(saveError) ? null : saveError;
}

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
      hiddenErrorCode={
        isLinkError(saveError) ? "disconnected" : saveError?.code
      }
    />
  );
}
