import { groups } from "d3-array";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { ShareCsvFooter } from "@/components/export/ShareCsvFooter";
import { SetAsideCard } from "@/components/history/SetAsideCard";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useTask } from "@/hooks/common/useTask";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import { historyApi } from "@/store/api/history.api";
import type { ScreenProps } from "@/types/common/navigation.types";

const MAX_LISTED_COUNT = 50;

export function SetAsideScreen({ navigation, route }: ScreenProps<"SetAside">) {
  const { sensorId } = route.params;
  const { t } = useLocalization();
  const { csv } = useFacade();
  const task = useTask();
  const excludedCount = useStoredSensor(sensorId)?.history.excludedCount ?? 0;
  const {
    data: records,
    error,
    isLoading,
    refetch,
  } = historyApi.useReadSetAsideRecordsQuery({
    sensorId,
    maxCount: MAX_LISTED_COUNT,
  });

  if (records?.length === 0)
    return (
      <ScrollScreen>
        <EmptyState
          icon="time-outline"
          title={t("setAside.emptyTitle")}
          message={t("setAside.emptyMessage")}
        >
          <AppButton label={t("common.done")} onPress={navigation.goBack} />
        </EmptyState>
      </ScrollScreen>
    );
  return (
    <ScrollScreen
      footerError={task.error}
      footer={
        <ShareCsvFooter
          task={task}
          onShare={() =>
            task.runTask((control) => csv.shareSetAsideCsv(sensorId, control))
          }
        />
      }
    >
      <Notice tone="info" message={t("setAside.message")} />
      <ErrorNotice error={error} onRetry={() => void refetch()} />
      {isLoading && <SkeletonCard />}
      {records && (
        <AppText variant="detail" isMuted>
          {excludedCount > records.length
            ? t("setAside.truncated", {
                limit: MAX_LISTED_COUNT,
                total: excludedCount,
              })
            : t("common.records", { count: excludedCount })}
        </AppText>
      )}
      {groups(
        records ?? [],
        ({ doubt, span }) => `${doubt.cause} ${span.from} ${span.to}`,
      ).map(([key, groupRecords]) => (
        <SetAsideCard key={key} records={groupRecords} />
      ))}
    </ScrollScreen>
  );
}
