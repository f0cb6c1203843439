import { useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { EmptyState } from "@/components/common/EmptyState";
import { ScrollScreen } from "@/components/common/Screen";
import { ScreenTitle } from "@/components/common/ScreenTitle";
import { DownloadStatus } from "@/components/history/DownloadStatus";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDownload } from "@/hooks/history/useDownload";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import { useAppSelector } from "@/store/appStore";
import { selectPlace } from "@/store/placeSelectors";
import { selectIsConnected } from "@/store/selectors";
import type { ScreenProps } from "@/types/common/navigation.types";
import { HistoryContent } from "./HistoryContent";

export function ChartScreen({ navigation, route }: ScreenProps<"Chart">) {
  const { t } = useLocalization();
  const { placeId, focusSpan } = route.params;
  const scrollRef = useRef<ScrollView>(null);
  const place = useAppSelector((state) => selectPlace(state, placeId));
  const sensor = useStoredSensor(place?.sensorId ?? null);
  const download = useDownload(sensor);
  // A download that ended before this screen opened has shown its outcome elsewhere.
  const [earlierOutcome] = useState(download.job?.outcome);
  const isConnected = useAppSelector((state) =>
    selectIsConnected(state, sensor?.deviceId),
  );
  const title = place && <ScreenTitle title={place.name} />;
  const keepsSpotReadings = sensor?.keepsSpotReadings ?? false;
  const scanNotice = keepsSpotReadings && <ScanNotice />;

  useContinuousScan(keepsSpotReadings);

  const downloadStatus = (
    <DownloadStatus
      download={download}
      onRetry={isConnected ? download.startDownload : undefined}
    />
  );
  if (place?.span) {
    return (
      <ScrollScreen scrollRef={scrollRef}>
        {title}
        {scanNotice}
        {(!earlierOutcome || download.job?.outcome !== earlierOutcome) &&
          downloadStatus}
        <HistoryContent
          place={place}
          historySpan={place.span}
          focusSpan={focusSpan}
          isDownloading={download.isRunning}
          scrollRef={scrollRef}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      {title}
      {scanNotice}
      {downloadStatus}
      <EmptyState
        icon="analytics-outline"
        title={t("chart.emptyTitle")}
        message={t(
          isConnected ? "chart.emptyConnected" : "chart.emptyDisconnected",
        )}
      >
        {isConnected && (
          <AppButton
            label={t("chart.download")}
            icon="download-outline"
            onPress={download.startDownload}
            isBusy={download.isRunning}
          />
        )}
        {!isConnected && sensor && (
          <AppButton
            label={t("chart.openSensor")}
            onPress={() =>
              navigation.navigate(
                "DeviceDetails",
                { deviceId: sensor.deviceId },
                { pop: true },
              )
            }
          />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
