import type { Place } from "@/types/place/place.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { hasStoredRecords } from "@/utils/sensor/storedRecords";
import { getOwnPlaceId } from "./placeId";

/** `sensor` is the one that is in the place now. */
export function hasStoredHistory(
  place: Place,
  sensor: StoredSensor | undefined,
): boolean {
  return (
    place.recordCount > 0 ||
    place.hasImports ||
    (sensor?.history.excludedCount ?? 0) > 0
  );
}

/** A place without a history is listed when its logbook could otherwise be neither reached nor forgotten. */
export function isSavedPlace(
  place: Place,
  sensor: StoredSensor | undefined,
): boolean {
  const belongsToSensor =
    sensor !== undefined &&
    (hasStoredRecords(sensor) || place.id === getOwnPlaceId(sensor.id));
  return (
    hasStoredHistory(place, sensor) ||
    (place.hasOnlyEntries && !belongsToSensor)
  );
}
