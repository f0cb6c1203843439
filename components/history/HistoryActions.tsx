import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { LinkRow } from "@/components/ui/LinkRow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { StoredSensor } from "@/types/sensor/sensor.types";

interface HistoryActionsProps {
  sensor: StoredSensor;
}

/** What needs attention in a stored history, and the ways into it. */
export function HistoryActions({
  sensor: { id: sensorId, history },
}: HistoryActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {history.unnotedExcursionCount > 0 && (
        <Row>
          <Pill
            tone="alarm"
            label={t("excursions.unnoted", {
              count: history.unnotedExcursionCount,
            })}
          />
        </Row>
      )}
      {history.excludedCount > 0 && (
        <LinkRow
          icon="clock-alert-outline"
          tone="warning"
          label={t("excluded.row")}
          value={t("common.records", { count: history.excludedCount })}
          onPress={() => navigation.navigate("ExcludedRecords", { sensorId })}
        />
      )}
      <Row isWrapping>
        <Button
          variant="tinted"
          icon="analytics-outline"
          label={t("common.charts")}
          onPress={() => navigation.navigate("Chart", { sensorId })}
          isFlexible
        />
        <Button
          variant="tinted"
          icon="share-outline"
          label={t("common.export")}
          onPress={() =>
            navigation.navigate("Export", { sensorIds: [sensorId] })
          }
          isFlexible
        />
      </Row>
    </>
  );
}
