import { EmptyState } from "@/components/common/EmptyState";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { Download } from "@/hooks/history/useDownload";
import type { PlaceId } from "@/types/place/place.types";

interface EmptyHistoryProps {
  placeId: PlaceId;
  /** Undefined when the place has no sensor. */
  deviceId: string | undefined;
  isConnected: boolean;
  download: Download;
}

/** Offers the next step towards a first record. */
export function EmptyHistory({
  placeId,
  deviceId,
  isConnected,
  download,
}: EmptyHistoryProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const heading = {
    icon: "analytics-outline",
    title: t("chart.emptyTitle"),
  } as const;

  if (deviceId === undefined)
    return (
      <EmptyState {...heading} message={t("place.statusHint.noSensor")}>
        <AppButton
          label={t("place.open")}
          onPress={() =>
            navigation.navigate("Place", { placeId }, { pop: true })
          }
        />
      </EmptyState>
    );
  if (!isConnected)
    return (
      <EmptyState {...heading} message={t("chart.emptyDisconnected")}>
        <AppButton
          label={t("chart.openSensor")}
          onPress={() =>
            navigation.navigate("DeviceDetails", { deviceId }, { pop: true })
          }
        />
      </EmptyState>
    );
  return (
    <EmptyState {...heading} message={t("chart.emptyConnected")}>
      <AppButton
        label={t("chart.download")}
        icon="download-outline"
        onPress={download.startDownload}
        isBusy={download.isRunning}
      />
    </EmptyState>
  );
}
