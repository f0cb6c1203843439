import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { useDevice, type Device } from "@/hooks/sensor/useDevice";

interface DeviceGuardProps {
  deviceId: string;
  children(device: Device): ReactNode;
}

/** Renders its children only while the sensor is in the scan list. */
export function DeviceGuard({ deviceId, children }: DeviceGuardProps) {
  const { t } = useTranslation();
  const device = useDevice(deviceId);
  return device ? (
    children(device)
  ) : (
    <EmptyState
      icon="bluetooth-outline"
      title={t("details.goneTitle")}
      message={t("details.goneMessage")}
    />
  );
}
