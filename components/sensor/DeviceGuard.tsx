import type { ReactNode } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { ScrollScreen } from "@/components/common/Screen";
import { PlaceLinkCard } from "@/components/place/PlaceLinkCard";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import { useDevice, type Device } from "@/hooks/sensor/useDevice";
import { useAppSelector } from "@/store/appStore";
import { selectPlaceOfSensor } from "@/store/placeSelectors";
import { DeferredScanNotice } from "./DeferredScanNotice";
import { ScanNotice } from "./ScanNotice";

interface DeviceGuardProps {
  deviceId: string;
  children(device: Device): ReactNode;
}

/** Renders a screen once its sensor is in the scan list, and scans until then. */
export function DeviceGuard({ deviceId, children }: DeviceGuardProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const device = useDevice(deviceId);
  const place = useAppSelector((state) =>
    selectPlaceOfSensor(
      state,
      state.storedSensors.find(({ keys }) => keys.includes(deviceId))?.id,
    ),
  );
  useContinuousScan(device === null);
  if (device) return children(device);
  return (
    <ScrollScreen>
      <ScanNotice />
      <DeferredScanNotice />
      <EmptyState
        icon="bluetooth-outline"
        title={t("details.goneTitle")}
        message={t("details.goneMessage")}
      >
        <AppButton
          variant="tinted"
          label={t("list.showAll")}
          onPress={navigation.popToTop}
        />
      </EmptyState>
      {place && <PlaceLinkCard place={place} />}
    </ScrollScreen>
  );
}
