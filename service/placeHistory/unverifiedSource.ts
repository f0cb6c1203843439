import { filterEntries } from "@/service/logbook/entryOrder";
import type { PlaceState } from "@/types/place/placeState.types";
import type { PlaceSource } from "@/types/place/source.types";

/** True for an imported CSV from Dewline that may hold spot readings or uncertain times. */
export function isUnverifiedSource(
  { activeEntries }: PlaceState,
  { kind, sensor }: PlaceSource,
): boolean {
  return (
    kind === "file" &&
    filterEntries(activeEntries, "import").some(
      ({ sensorId, isUnverified }) => sensorId === sensor.id && isUnverified,
    )
  );
}
