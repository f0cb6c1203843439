import { useTranslation } from "react-i18next";
import type { ListRenderItem } from "react-native";
import { ListScreen } from "@/components/common/Screen";
import { NearbySensorCard } from "@/components/sensor/NearbySensorCard";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { ScanStatusLine } from "@/components/sensor/ScanStatusLine";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { MAX_HEADER_FONT_SCALE } from "@/constants/typography";
import { useSensorList } from "@/hooks/sensor/useSensorList";
import { EmptyList } from "./EmptyList";

const renderSensorCard: ListRenderItem<string> = ({ item }) => (
  <NearbySensorCard deviceId={item} />
);

export function SensorListScreen() {
  const { t } = useTranslation();
  const list = useSensorList();
  const { query, setQuery, deviceIds, refreshScan, lockOrder, unlockOrder } =
    list;
  const showsNotice = list.scanProblem !== null && deviceIds.length > 0;

  return (
    <ListScreen
      header={
        <>
          <TextField
            label={t("list.search")}
            isLabelHidden
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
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
            status={list.scanStatus}
            sensorCount={list.sensorCount}
            onRefresh={refreshScan}
          />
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
