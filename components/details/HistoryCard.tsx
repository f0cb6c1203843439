import { DownloadStatus } from "@/components/history/DownloadStatus";
import { HistoryActions } from "@/components/history/HistoryActions";
import { LastDownloadText } from "@/components/history/LastDownloadText";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Download } from "@/hooks/history/useDownload";
import type { Place } from "@/types/place/place.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";

interface HistoryCardProps {
  sensor: StoredSensor;
  place: Place | undefined;
  isConnected: boolean;
  download: Download;
  onRetry(): void;
}

export function HistoryCard({
  sensor,
  place,
  isConnected,
  download,
  onRetry,
}: HistoryCardProps) {
  const { t } = useLocalization();
  const { recordCount } = sensor.history;
  return (
    <AppCard title={t("download.title")}>
      <Column gap={2}>
        <AppText variant="detail" isMuted>
          {recordCount > 0
            ? t("download.stored", {
                records: t("common.records", { count: recordCount }),
              })
            : t("download.nothingStored")}
        </AppText>
        <LastDownloadText time={sensor.lastDownloadAt} />
      </Column>
      {isConnected && (
        <AppButton
          label={t("download.start")}
          icon="download-outline"
          onPress={download.startDownload}
          isBusy={download.isRunning}
        />
      )}
      <DownloadStatus download={download} onRetry={onRetry} />
      {place && place.recordCount !== recordCount && !download.isRunning && (
        <AppText variant="detail" isMuted>
          {t("download.placeRecords", {
            place: place.name,
            records: t("common.records", { count: place.recordCount }),
          })}
        </AppText>
      )}
      {place && <HistoryActions place={place} />}
    </AppCard>
  );
}
