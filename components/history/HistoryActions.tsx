import { useAppSelector } from "@/store/appStore";
import { selectPlaceOfSensor } from "@/store/placeSelectors";
import { useTranslation } from "react-i18next";
import { UnnotedExcursionsRow } from "@/components/excursions/UnnotedExcursionsRow";
import { AppButton } from "@/components/ui/AppButton";
import { LinkRow } from "@/components/ui/LinkRow";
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
  const place = useAppSelector((state) => selectPlaceOfSensor(state, sensorId));
  if (!place) return null;
  return (
    <>
      <UnnotedExcursionsRow place={place} />
      {history.excludedCount > 0 && (
        <LinkRow
          icon="clock-alert-outline"
          tone="warning"
          label={t("setAside.row")}
          value={t("common.records", { count: history.excludedCount })}
          onPress={() => navigation.navigate("SetAside", { sensorId })}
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
