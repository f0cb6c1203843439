import { Notice } from "@/components/common/Notice";
import { HistoryActions } from "@/components/history/HistoryActions";
import { AppCard } from "@/components/ui/AppCard";
import { Heading } from "@/components/ui/Heading";
import { IconButton } from "@/components/ui/IconButton";
import { LinkRow } from "@/components/ui/LinkRow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useClock } from "@/hooks/common/useClock";
import { useCalibrationWarning } from "@/hooks/place/useCalibrationWarning";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import type { Place } from "@/types/place/place.types";
import { describeCalibration } from "@/utils/format/calibrationText";
import { describeLimits } from "@/utils/format/limitText";
import { classifyPlaceUse } from "@/utils/place/placeUse";
import { isFutureTime } from "@/utils/time/timeSpan";

export type PlaceField = "name" | "site" | "calibration";

interface PlaceStatusCardProps {
  place: Place;
  onEdit(field: PlaceField): void;
}

export function PlaceStatusCard({ place, onEdit }: PlaceStatusCardProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useAppNavigation();
  const { calibration, conflictingSensorLimits, notInUseSince } = place;
  const sensor = useStoredSensor(place.sensorId);
  const calibrationWarning = useCalibrationWarning(calibration);
  const { status, tone } = classifyPlaceUse(place);
  const hasFutureChange = useClock((nowMs) =>
    isFutureTime(place.lastChangeAt, nowMs / 1000),
  );

  return (
    <AppCard>
      <Row>
        <Row isFlexible isWrapping>
          <Heading level={2} variant="title">
            {place.name}
          </Heading>
          <Pill tone={tone} label={t(`place.status.${status}`)} />
        </Row>
        <IconButton
          icon="create-outline"
          label={t("place.rename")}
          onPress={() => onEdit("name")}
        />
      </Row>
      {hasFutureChange && (
        <Notice tone="warning" message={t("verdict.reason.futureChange")} />
      )}
      {status !== "inUse" && (
        <Notice
          tone={tone}
          message={t(`place.statusHint.${status}`, {
            time: notInUseSince && formatter.formatDateTime(notInUseSince),
          })}
        />
      )}
      {conflictingSensorLimits && (
        <Notice
          tone="info"
          message={t("limitConflict.lastHeld", {
            limits: describeLimits(conflictingSensorLimits, localization),
          })}
        />
      )}
      {calibrationWarning && (
        <Notice tone="warning" message={calibrationWarning} />
      )}
      {!place.isStandby && (
        <>
          <LinkRow
            icon="office-building-outline"
            tone="neutral"
            label={t("site.title")}
            value={place.site || t("site.unnamed")}
            onPress={() => onEdit("site")}
          />
          <LinkRow
            icon="bell-outline"
            tone="info"
            label={t("place.limits")}
            value={describeLimits(place.limits, localization, place.delays)}
            onPress={() =>
              navigation.navigate("PlaceLimits", { placeId: place.id })
            }
          />
        </>
      )}
      {sensor && (
        <>
          <LinkRow
            icon="thermometer"
            tone="info"
            label={t("place.sensor")}
            value={`${sensor.name} · ${sensor.deviceId}`}
            // A second Details screen would close the first one's connection on leaving.
            onPress={() =>
              navigation.navigate(
                "DeviceDetails",
                { deviceId: sensor.deviceId },
                { pop: true },
              )
            }
          />
          <LinkRow
            icon="certificate-outline"
            tone={calibrationWarning ? "warning" : "info"}
            label={t("calibration.title")}
            value={
              calibration
                ? describeCalibration(calibration, localization).join("\n")
                : t("calibration.none")
            }
            onPress={() => onEdit("calibration")}
          />
        </>
      )}
      {place.recordCount > 0 && <HistoryActions place={place} />}
    </AppCard>
  );
}
