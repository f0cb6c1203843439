import { UnnotedExcursionsRow } from "@/components/excursions/UnnotedExcursionsRow";
import { AppButton } from "@/components/ui/AppButton";
import { LinkRow } from "@/components/ui/LinkRow";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import type { Place } from "@/types/place/place.types";

interface HistoryActionsProps {
  place: Place;
}

/** What needs attention in a stored history, and the ways into it. */
export function HistoryActions({ place }: HistoryActionsProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const sensor = useStoredSensor(place.sensorId);
  return (
    <>
      <UnnotedExcursionsRow place={place} />
      {sensor && sensor.history.excludedCount > 0 && (
        <LinkRow
          icon="clock-alert-outline"
          tone="warning"
          label={t("setAside.row")}
          value={t("common.records", { count: sensor.history.excludedCount })}
          onPress={() =>
            navigation.navigate("SetAside", { sensorId: sensor.id })
          }
        />
      )}
      <Row isWrapping>
        <AppButton
          variant="tinted"
          icon="analytics-outline"
          label={t("common.charts")}
          onPress={() => navigation.navigate("Chart", { placeId: place.id })}
          isFlexible
        />
        <AppButton
          variant="tinted"
          icon="share-outline"
          label={t("common.export")}
          onPress={() =>
            navigation.navigate("Export", { placeIds: [place.id] })
          }
          isFlexible
        />
      </Row>
    </>
  );
}
