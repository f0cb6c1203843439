import { memo } from "react";
import { Pressable, StyleSheet } from "react-native";
import { NewestRecord } from "@/components/place/NewestRecord";
import { SensorHeading } from "@/components/sensor/SensorHeading";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { ActionIcon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Stack";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useCalibrationWarning } from "@/hooks/place/useCalibrationWarning";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import type { Place } from "@/types/place/place.types";
import { describePlaceLimits } from "@/utils/format/limitText";
import { classifyPlaceUse } from "@/utils/place/placeUse";
import { findLastDownload, hasStoredHistory } from "@/utils/place/savedPlaces";
import { HistoryActions } from "./HistoryActions";
import { LastDownloadText } from "./LastDownloadText";

interface SavedPlaceCardProps {
  place: Place;
  /** The name, extended where another place has the same. */
  label: string;
  showsSite: boolean;
  onDelete(place: Place): void;
}

export const SavedPlaceCard = memo(function SavedPlaceCard({
  place,
  label,
  showsSite,
  onDelete,
}: SavedPlaceCardProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { mutedText } = usePalette();
  const navigation = useAppNavigation();
  const { id: placeId, span } = place;
  const sensor = useStoredSensor(place.sensorId);
  const calibrationWarning = useCalibrationWarning(place.calibration);
  const tone = place.unnotedExcursionCount ? "alarm" : "neutral";
  const { status } = classifyPlaceUse(place);
  const facts = [
    showsSite && !place.isStandby && (place.site || t("site.unnamed")),
    status !== "inUse" && t(`place.status.${status}`),
    !place.isStandby && describePlaceLimits(place, localization),
    label !== place.name && sensor?.deviceId,
  ];

  return (
    <AppCard tone={tone}>
      <Pressable
        role="button"
        aria-label={t("place.openLabel", { name: label })}
        onPress={() => navigation.navigate("Place", { placeId })}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <Column isFlexible>
          <SensorHeading
            name={place.name}
            caption={facts.filter(Boolean).join(" · ")}
            tone={tone}
            icon="database-outline"
          />
        </Column>
        <ActionIcon name="chevron-forward" color={mutedText} />
      </Pressable>
      {span && <NewestRecord placeId={placeId} time={span.to} />}
      <Row>
        <Column gap={2} isFlexible>
          <AppText variant="strongLabel">
            {t("common.records", { count: place.recordCount })}
          </AppText>
          {span && (
            <AppText variant="caption" isMuted>
              {formatter.formatDate(span.from)} –{" "}
              {formatter.formatDate(span.to)}
            </AppText>
          )}
          <LastDownloadText time={findLastDownload(place, sensor)} />
          {sensor?.unfinishedJob && (
            <AppText variant="caption" tone="warning">
              {t("round.unfinished")}
            </AppText>
          )}
          {calibrationWarning && (
            <AppText variant="caption" tone="warning">
              {calibrationWarning}
            </AppText>
          )}
        </Column>
        {(hasStoredHistory(place, sensor) || place.isDeletable) && (
          <IconButton
            icon="trash-outline"
            tone="neutral"
            label={t("saved.deleteLabel", { name: label })}
            onPress={() => onDelete(place)}
          />
        )}
      </Row>
      <HistoryActions place={place} />
    </AppCard>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
