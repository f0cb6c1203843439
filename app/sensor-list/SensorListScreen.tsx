import { useTranslation } from "react-i18next";
import type { ListRenderItem } from "react-native";
import { EmptyState } from "@/components/common/EmptyState";
import { ListScreen } from "@/components/common/Screen";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { getScanProblem, ScanNotice } from "@/components/sensor/ScanNotice";
import { ScanStatusLine } from "@/components/sensor/ScanStatusLine";
import { SensorCard } from "@/components/sensor/SensorCard";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Column } from "@/components/ui/Stack";
import { TextField } from "@/components/ui/TextField";
import { PAGE_PADDING } from "@/constants/layout";
import { useSensorList } from "@/hooks/sensor/useSensorList";

const renderSensorCard: ListRenderItem<string> = ({ item }) => (
  <SensorCard deviceId={item} />
);

export function SensorListScreen() {
  const { t } = useTranslation();
  const {
    query,
    setQuery,
    scan,
    sensorCount,
    deviceIds,
    refreshScan,
    lockOrder,
    unlockOrder,
  } = useSensorList();
  const scanProblem = getScanProblem(scan);

  function renderEmptyList() {
    if (sensorCount > 0) {
      return (
        <EmptyState
          icon="search-outline"
          title={t("list.noMatchTitle")}
          message={t("list.noMatchMessage")}
        >
          <Button
            variant="tinted"
            label={t("list.showAll")}
            onPress={() => setQuery("")}
          />
        </EmptyState>
      );
    }
    if (scanProblem) return null;
    if (scan.status === "scanning") {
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
        <Button label={t("list.scanAgain")} onPress={refreshScan} />
      </EmptyState>
    );
  }

  return (
    <ListScreen
      header={
        <>
          <TextField
            label={t("list.search")}
            isLabelHidden
            icon="search-outline"
            placeholder={t("list.searchHint")}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            suffix={
              query !== "" && (
                <IconButton
                  icon="close-circle"
                  tone="neutral"
                  label={t("list.clearSearch")}
                  onPress={() => setQuery("")}
                />
              )
            }
          />
          <ScanStatusLine
            status={scan.status}
            sensorCount={sensorCount}
            onRefresh={refreshScan}
          />
        </>
      }
      data={deviceIds}
      keyExtractor={(deviceId) => deviceId}
      renderItem={renderSensorCard}
      ListHeaderComponent={scanProblem && <ScanNotice problem={scanProblem} />}
      ListEmptyComponent={renderEmptyList()}
      // The status line shows the scan's progress, so the pull indicator retracts at once.
      refreshing={false}
      onRefresh={refreshScan}
      onTouchStart={lockOrder}
      onTouchEnd={unlockOrder}
      onTouchCancel={unlockOrder}
      onScrollBeginDrag={lockOrder}
      onScrollEndDrag={unlockOrder}
    />
  );
}
