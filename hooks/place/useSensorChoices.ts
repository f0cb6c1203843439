import { sort } from "d3-array";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useNearbyChoices } from "@/hooks/sensor/useNearbyChoices";
import { useAppSelector } from "@/store/appStore";
import {
  selectPlaceLabels,
  selectPlacesBySensor,
} from "@/store/placeSelectors";
import { selectStoredSensors } from "@/store/selectors";
import type { Choice } from "@/types/common/choice.types";
import type { Place } from "@/types/place/place.types";
import { labelSensors } from "@/utils/place/distinctNames";
import { sortByName } from "@/utils/sensor/sensorLookup";

function isMonitored(place: Place | undefined): place is Place {
  return place !== undefined && !place.isStandby && place.recordCount > 0;
}

/** Lists the stored and the nearby sensors by device id, spares first. It keeps scanning. */
export function useSensorChoices(excludedSensorId: number | null): Choice[] {
  const { t, formatter } = useLocalization();
  const placesBySensor = useAppSelector(selectPlacesBySensor);
  const placeLabels = useAppSelector(selectPlaceLabels);
  const storedSensors = useAppSelector(selectStoredSensors);
  const nearbyChoices = useNearbyChoices();
  const temperatures = new Map(
    nearbyChoices.map(({ nearby, stored }) => [
      (stored ?? nearby).deviceId,
      nearby.temperature,
    ]),
  );
  const sensors = sortByName([
    ...storedSensors.map(({ id, name, deviceId }) => ({
      id,
      name,
      deviceId,
      place: placesBySensor.get(id),
    })),
    ...nearbyChoices
      .filter(({ stored }) => !stored)
      .map(({ name, deviceId }) => ({
        id: undefined,
        name,
        deviceId,
        place: undefined,
      })),
  ]);
  const labels = labelSensors(sensors);

  return sort(sensors, ({ place }) => isMonitored(place))
    .filter(({ id }) => id !== excludedSensorId)
    .map((sensor) => {
      const { name, deviceId, place } = sensor;
      const temperature = temperatures.get(deviceId) ?? null;
      const facts = [
        temperature !== null &&
          formatter.formatQuantity("temperature", temperature),
        isMonitored(place)
          ? t("placeChange.nowIn", { place: placeLabels.get(place.id) })
          : deviceId,
      ];
      return {
        id: deviceId,
        label: labels.get(sensor) ?? name,
        hint: facts.filter(Boolean).join(" · "),
      };
    });
}
