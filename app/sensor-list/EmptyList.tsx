import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { OpenSettingsButton } from "@/components/sensor/OpenSettingsButton";
import { AppButton } from "@/components/ui/AppButton";
import { Column } from "@/components/ui/Stack";
import { PAGE_PADDING } from "@/constants/layout";
import type { SensorList } from "@/hooks/sensor/useSensorList";

interface EmptyListProps {
  list: SensorList;
}

export function EmptyList({
  list: { sensorCount, scanProblem, scanStatus, setQuery, refreshScan },
}: EmptyListProps) {
  const { t } = useTranslation();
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
        message={t(`list.notice.${scanProblem}`)}
      >
        {scanProblem === "permissionNeeded" && <OpenSettingsButton />}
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
