import type { ListRenderItem } from "react-native";
import { ListScreen } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { AttentionLine } from "@/components/round/AttentionLine";
import { NearbySensorCard } from "@/components/sensor/NearbySensorCard";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { ScanStatusLine } from "@/components/sensor/ScanStatusLine";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useSensorList } from "@/hooks/sensor/useSensorList";
import { EmptyList } from "./EmptyList";

const renderSensorCard: ListRenderItem<string> = ({ item }) => (
  <NearbySensorCard deviceId={item} />
);

export function SensorListScreen() {
  const { t } = useLocalization();
  const list = useSensorList();
  const { query, setQuery, deviceIds, refreshScan, lockOrder, unlockOrder } =
    list;
  const showsNotice = list.scanProblem !== null && deviceIds.length > 0;

  return (
    <ListScreen
      header={
        <>
          <SearchField
            placeholder={t("list.searchHint")}
            query={query}
            onChange={setQuery}
          />
          <ScanStatusLine
            status={list.scanStatus}
            sensorCount={list.sensorCount}
            onRefresh={refreshScan}
          />
          <AttentionLine />
        </>
      }
      data={deviceIds}
      keyExtractor={(deviceId) => deviceId}
      renderItem={renderSensorCard}
      ListHeaderComponent={showsNotice ? <ScanNotice /> : null}
      ListEmptyComponent={<EmptyList list={list} />}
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
