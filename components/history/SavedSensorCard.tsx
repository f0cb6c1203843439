import { memo, useState } from "react";
import { Dialog } from "@/components/common/Dialog";
import { SensorHeading } from "@/components/sensor/SensorHeading";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Stack";
import { useCore } from "@/contexts/CoreContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { getLastCollectionTime } from "@/utils/sensor/roundStatus";
import { HistoryActions } from "./HistoryActions";
import { JoinDialog } from "./JoinDialog";

interface SavedSensorCardProps {
  sensor: StoredSensor;
}

export const SavedSensorCard = memo(function SavedSensorCard({
  sensor,
}: SavedSensorCardProps) {
  const { t, formatter } = useLocalization();
  const { sensors } = useCore();
  const [openDialog, setOpenDialog] = useState<"delete" | "join" | null>(null);
  const { name, history } = sensor;
  const tone = history.unnotedExcursionCount > 0 ? "alarm" : "good";
  const collectedAt = getLastCollectionTime(sensor);
  const closeDialog = () => setOpenDialog(null);

  async function deleteHistory(): Promise<void> {
    await sensors.deleteHistory(sensor.id);
    showSuccessToast(t("saved.deleted"));
  }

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
          onPress={() => setOpenDialog("delete")}
        />
      </Row>
      <HistoryActions sensor={sensor} />
      {sensor.isFromBackup && (
        <AppButton
          variant="text"
          icon="git-merge-outline"
          label={t("join.action")}
          onPress={() => setOpenDialog("join")}
        />
      )}
      {openDialog === "join" && (
        <JoinDialog sensor={sensor} onClose={closeDialog} />
      )}
      {openDialog === "delete" && (
        <Dialog
          title={t("saved.deleteTitle")}
          message={t("saved.deleteMessage", {
            name,
            records: t("common.records", {
              count: history.recordCount + history.excludedCount,
            }),
          })}
          confirmLabel={t("saved.delete")}
          isDestructive
          onConfirm={deleteHistory}
          onCancel={closeDialog}
        />
      )}
    </AppCard>
  );
});
