import { EmptyState } from "@/components/common/EmptyState";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { AppButton } from "@/components/ui/AppButton";
import { Column } from "@/components/ui/Stack";
import { PAGE_PADDING } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useScanProblem } from "@/hooks/sensor/useScanProblem";
import type { SensorList } from "@/hooks/sensor/useSensorList";

interface EmptyListProps {
  list: SensorList;
}

export function EmptyList({
  list: { sensorCount, scanStatus, setQuery, refreshScan },
}: EmptyListProps) {
  const { t } = useLocalization();
  const scanProblem = useScanProblem();
  if (sensorCount > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t("list.noMatchTitle")}
        message={t("list.noMatchMessage")}
      >
        <AppButton
          variant="tinted"
          label={t("list.showAll")}
          onPress={() => setQuery("")}
        />
      </EmptyState>
    );
  }
  if (scanProblem) {
    return (
      <EmptyState
        icon="warning-outline"
        title={t("list.blockedTitle")}
        message={scanProblem.message}
      >
        <AppButton {...scanProblem.action} />
      </EmptyState>
    );
  }
  if (scanStatus === "scanning") {
    return (
      <Column gap={PAGE_PADDING}>
        <SkeletonCard />
        <SkeletonCard />
      </Column>
    );
  }
  return (
    <EmptyState
      icon="bluetooth-outline"
      title={t("list.emptyTitle")}
      message={t("list.emptyMessage")}
    >
      <AppButton label={t("list.scanAgain")} onPress={refreshScan} />
    </EmptyState>
  );
}
