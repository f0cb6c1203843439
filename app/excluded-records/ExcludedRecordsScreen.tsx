import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { ShareCsvFooter } from "@/components/export/ShareCsvFooter";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Stack";
import { QUANTITIES } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useTask } from "@/hooks/common/useTask";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import { historyApi } from "@/store/api/history.api";
import type { ScreenProps } from "@/types/common/navigation.types";

const MAX_LISTED_COUNT = 50;

export function ExcludedRecordsScreen({
  route,
}: ScreenProps<"ExcludedRecords">) {
  const { sensorId } = route.params;
  const { t, formatter } = useLocalization();
  const { csv } = useFacade();
  const task = useTask();
  const excludedCount = useStoredSensor(sensorId)?.history.excludedCount ?? 0;
  const {
    data: records,
    error,
    isLoading,
    refetch,
  } = historyApi.useReadExcludedRecordsQuery({
    sensorId,
    maxCount: MAX_LISTED_COUNT,
  });

  return (
    <ScrollScreen
      footerError={task.error}
      footer={
        <ShareCsvFooter
          task={task}
          onShare={() =>
            task.runTask((control) => csv.shareExcludedCsv(sensorId, control))
          }
        />
      }
    >
      <Notice tone="info" message={t("excluded.message")} />
      <ErrorNotice error={error} onRetry={() => void refetch()} />
      {isLoading && <SkeletonCard />}
      {records && (
        <AppCard title={t("common.records", { count: excludedCount })}>
          {excludedCount > records.length && (
            <AppText variant="detail" isMuted>
              {t("excluded.truncated", { limit: MAX_LISTED_COUNT })}
            </AppText>
          )}
          {records.map((record, index) => (
            <Column key={index} accessible gap={2}>
              <Row isSpread isWrapping gap={2}>
                <AppText variant="label">
                  {formatter.formatDateTime(record.timestamp)}
                </AppText>
                <AppText variant="detail">
                  {QUANTITIES.map((quantity) =>
                    formatter.formatQuantity(quantity, record[quantity], 2),
                  ).join(" · ")}
                </AppText>
              </Row>
              <AppText variant="caption" isMuted>
                {t(`excluded.reason.${record.reason}`)}
              </AppText>
            </Column>
          ))}
        </AppCard>
      )}
    </ScrollScreen>
  );
}
