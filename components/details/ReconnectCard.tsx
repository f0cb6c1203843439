import { useConnectForm } from "@/hooks/sensor/useConnectForm";
import type { Device } from "@/hooks/sensor/useDevice";
import { ConnectCard } from "./ConnectCard";

interface ReconnectCardProps {
  device: Device;
}

/** Lets the user reconnect from a settings form, so that a dropped link loses nothing typed. */
export function ReconnectCard({ device }: ReconnectCardProps) {
  const form = useConnectForm(device);
  return device.isConnected ? null : (
    <ConnectCard device={device} form={form} />
  );
}
