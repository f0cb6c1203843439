import { useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { ScrollScreen } from "@/components/common/Screen";
import { ScreenTitle } from "@/components/common/ScreenTitle";
import { DownloadConsentDialog } from "@/components/history/DownloadConsentDialog";
import { DownloadStatus } from "@/components/history/DownloadStatus";
import { PlaceGuard } from "@/components/place/PlaceGuard";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { UnfinishedRestoreNotice } from "@/components/settings/UnfinishedRestoreNotice";
import { useDownload } from "@/hooks/history/useDownload";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import { useAppSelector } from "@/store/appStore";
import { selectIsConnected } from "@/store/selectors";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import { EmptyHistory } from "./EmptyHistory";
import { HistoryContent } from "./HistoryContent";

interface PlaceChartProps {
  place: Place;
  focusSpan?: TimeSpan;
}

function PlaceChart({ place, focusSpan }: PlaceChartProps) {
  const scrollRef = useRef<ScrollView>(null);
  const sensor = useStoredSensor(place.sensorId);
  const download = useDownload(sensor);
  const [earlierOutcome] = useState(download.job?.outcome);
  const isConnected = useAppSelector((state) =>
    selectIsConnected(state, sensor?.deviceId),
  );
  const keepsSpotReadings = sensor?.keepsSpotReadings ?? false;
  // A download that ended before this screen opened has shown its outcome elsewhere.
  const showsDownload =
    !place.span || !earlierOutcome || download.job?.outcome !== earlierOutcome;

  useContinuousScan(keepsSpotReadings);

  return (
    <ScrollScreen scrollRef={scrollRef} avoidsKeyboard={false}>
      <ScreenTitle title={place.name} />
      <UnfinishedRestoreNotice />
      {keepsSpotReadings && <ScanNotice />}
      {showsDownload && (
        <DownloadStatus
          download={download}
          onRetry={isConnected ? download.startDownload : undefined}
        />
      )}
      {place.span ? (
        <HistoryContent
          place={place}
          historySpan={place.span}
          focusSpan={focusSpan}
          isDownloading={download.isRunning}
          scrollRef={scrollRef}
        />
      ) : (
        <EmptyHistory
          placeId={place.id}
          deviceId={sensor?.deviceId}
          isConnected={isConnected}
          download={download}
        />
      )}
      <DownloadConsentDialog download={download} />
    </ScrollScreen>
  );
}

export function ChartScreen({ route: { params } }: ScreenProps<"Chart">) {
  return (
    <PlaceGuard placeId={params.placeId}>
      {(place) => (
        <PlaceChart key={place.id} place={place} focusSpan={params.focusSpan} />
      )}
    </PlaceGuard>
  );
}
