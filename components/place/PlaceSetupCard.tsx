import { AppCard } from "@/components/ui/AppCard";
import { LinkRow } from "@/components/ui/LinkRow";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useCalibrationWarning } from "@/hooks/place/useCalibrationWarning";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import { useAppSelector } from "@/store/appStore";
import { selectSensorLabels, selectSites } from "@/store/placeSelectors";
import type { Place } from "@/types/place/place.types";
import { describeCalibration } from "@/utils/format/calibrationText";
import { describePlaceLimits } from "@/utils/format/limitText";

interface PlaceSetupCardProps {
  place: Place;
  onEdit(field: "site" | "calibration"): void;
}

export function PlaceSetupCard({ place, onEdit }: PlaceSetupCardProps) {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const { calibration, isStandby } = place;
  const sensor = useStoredSensor(place.sensorId);
  const sensorLabel = useAppSelector(
    (state) => sensor && selectSensorLabels(state).get(sensor.id),
  );
  const hasSeveralSites = useAppSelector(
    (state) => selectSites(state).length > 1,
  );
  const calibrationWarning = useCalibrationWarning(calibration);
  if (isStandby && !sensor) return null;

  return (
    <AppCard>
      {!isStandby && hasSeveralSites && (
        <LinkRow
          icon="office-building-outline"
          tone="neutral"
          label={t("site.title")}
          value={place.site || t("site.unnamed")}
          onPress={() => onEdit("site")}
        />
      )}
      {!isStandby && (
        <LinkRow
          icon="bell-outline"
          tone="info"
          label={t("place.limits")}
          value={describePlaceLimits(place, localization, place.delays)}
          onPress={() =>
            navigation.navigate("PlaceLimits", { placeId: place.id })
          }
        />
      )}
      {sensor && (
        <>
          <LinkRow
            icon="thermometer"
            tone="info"
            label={t("place.sensor")}
            value={sensorLabel}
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
    </AppCard>
  );
}
