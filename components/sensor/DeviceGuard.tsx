import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { ScrollScreen } from "@/components/common/Screen";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import { useDevice, type Device } from "@/hooks/sensor/useDevice";
import { ScanNotice } from "./ScanNotice";

interface DeviceGuardProps {
  deviceId: string;
  children(device: Device): ReactNode;
}

/** Renders a screen once its sensor is in the scan list, and scans until then. */
export function DeviceGuard({ deviceId, children }: DeviceGuardProps) {
  const { t } = useTranslation();
  const device = useDevice(deviceId);
  useContinuousScan(device === null);
  if (device) return children(device);
  return (
    <ScrollScreen>
      <ScanNotice />
      <EmptyState
        icon="bluetooth-outline"
        title={t("details.goneTitle")}
        message={t("details.goneMessage")}
      />
    </ScrollScreen>
  );
}
