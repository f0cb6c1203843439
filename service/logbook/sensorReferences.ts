// Entries name sensors by local id, which differs between phones and changes when two entries merge.
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { PlaceId } from "@/types/place/place.types";
import type { LogbookState, PlaceState } from "@/types/place/placeState.types";
import { getOwnPlaceId, parseOwnPlaceId } from "@/utils/place/placeId";
import { filterEntries } from "./entryOrder";

/** Returns a copy of an entry or a note target with each sensor id replaced. */
export function mapSensorIds<
  Item extends { placeId: PlaceId; sensorId?: number | null },
>(item: Item, getSensorId: (sensorId: number) => number): Item {
  const owner = parseOwnPlaceId(item.placeId);
  return {
    ...item,
    ...(owner && {
      placeId: getOwnPlaceId(getSensorId(owner.sensorId), owner.index),
    }),
    ...(typeof item.sensorId === "number" && {
      sensorId: getSensorId(item.sensorId),
    }),
  };
}

/** Lists the devices that were ever in the place, and its imported files. */
export function listSourceIds({
  placements,
  activeEntries,
}: PlaceState): number[] {
  const sources = [...placements, ...filterEntries(activeEntries, "import")];
  return [...new Set(sources.map(({ sensorId }) => sensorId))];
}

export function refersToSensor(entry: LogbookEntry, sensorId: number): boolean {
  return (
    parseOwnPlaceId(entry.placeId)?.sensorId === sensorId ||
    ("sensorId" in entry && entry.sensorId === sensorId)
  );
}

/** True for a file, and for a device that has been moved or whose own place has had another source. */
export function hasSharedPlace(
  { entries }: LogbookState,
  sensorId: number,
): boolean {
  return filterEntries(entries, "move", "removal", "import").some((entry) =>
    refersToSensor(entry, sensorId),
  );
}

/**
 * True when other histories depend on a device's entries. Without them, a replaced sensor's
 * records would return to the place that it had left, or a place would vanish with another's records.
 */
export function isDeviceInterlinked(
  { entries }: LogbookState,
  sensorId: number,
): boolean {
  return filterEntries(entries, "move", "removal", "import").some(
    (entry) =>
      refersToSensor(entry, sensorId) &&
      !(entry.type === "import" && entry.sensorId === sensorId),
  );
}
