import { useAppSelector } from "@/store/appStore";
import { selectPlaceOfSensor } from "@/store/placeSelectors";
import { memo } from "react";
import { SensorHeading } from "@/components/sensor/SensorHeading";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { getLastCollectionTime } from "@/utils/sensor/roundStatus";
import { HistoryActions } from "./HistoryActions";

interface SavedSensorCardProps {
  sensor: StoredSensor;
  onDelete(sensor: StoredSensor): void;
}

export const SavedSensorCard = memo(function SavedSensorCard({
  sensor,
  onDelete,
}: SavedSensorCardProps) {
  const { t, formatter } = useLocalization();
  const { name, history } = sensor;
  const place = useAppSelector((state) =>
    selectPlaceOfSensor(state, sensor.id),
  );
  const tone = place?.unnotedExcursionCount ? "alarm" : "neutral";
  const collectedAt = getLastCollectionTime(sensor);

  return (
    <AppCard tone={tone}>
      <SensorHeading
        name={name}
        caption={sensor.deviceId}
        tone={tone}
        icon="database-outline"
      />
      <Row>
        <Column gap={3} isFlexible>
          <AppText variant="readingSmall">
            {t("common.records", { count: history.recordCount })}
          </AppText>
          {history.span && (
            <AppText variant="caption" isMuted>
              {formatter.formatDate(history.span.from)} –{" "}
              {formatter.formatDate(history.span.to)}
            </AppText>
          )}
          {collectedAt !== null && (
            <AppText variant="caption" isMuted>
              {t("download.lastDownload")} ·{" "}
              {formatter.formatDateTime(collectedAt)}
            </AppText>
          )}
          {sensor.unfinishedJob && (
            <AppText variant="caption" tone="warning">
              {t("round.unfinished")}
            </AppText>
          )}
        </Column>
        <IconButton
          icon="trash-outline"
          tone="neutral"
          label={t("saved.deleteLabel", { name })}
          onPress={() => onDelete(sensor)}
        />
      </Row>
      <HistoryActions sensor={sensor} />
    </AppCard>
  );
});
