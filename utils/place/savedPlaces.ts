import type { Place } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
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

/**
 * Returns when the place's sensor was last downloaded, unless the place is not read up to that time.
 * The place's own `lastDownloadAt` can be a file's newest record, or the time at which a sensor left.
 */
export function findLastDownload(
  place: Place,
  sensor: StoredSensor | undefined,
): UnixSeconds | null {
  const downloadedAt = sensor?.lastDownloadAt ?? Infinity;
  return downloadedAt <= (place.lastDownloadAt ?? 0) ? downloadedAt : null;
}
