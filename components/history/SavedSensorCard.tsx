import { memo } from "react";
import { SensorHeading } from "@/components/sensor/SensorHeading";
import { AppButton } from "@/components/ui/AppButton";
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
  onJoin(sensor: StoredSensor): void;
}

export const SavedSensorCard = memo(function SavedSensorCard({
  sensor,
  onDelete,
  onJoin,
}: SavedSensorCardProps) {
  const { t, formatter } = useLocalization();
  const { name, history } = sensor;
  const tone = history.unnotedExcursionCount > 0 ? "alarm" : "good";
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
      {sensor.isFromBackup && (
        <AppButton
          variant="text"
          icon="git-merge-outline"
          label={t("join.action")}
          onPress={() => onJoin(sensor)}
        />
      )}
    </AppCard>
  );
});
