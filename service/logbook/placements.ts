import { sort } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import type { LogbookEntry, OwnPlaceKind } from "@/types/place/logbook.types";
import type { PlaceId, Placement, Relocation } from "@/types/place/place.types";
import type { LogbookState } from "@/types/place/placeState.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getOwnPlaceId, parseOwnPlaceId } from "@/utils/place/placeId";
import { subtractSpans } from "@/utils/time/spanSet";

type PlacementEntry = LogbookEntry<"move" | "removal">;
type Placements = Pick<LogbookState, "placementsBySensor">;

/** Returns consecutive placements that cover all time. */
export function getSensorPlacements(
  { placementsBySensor }: Placements,
  sensorId: number,
): Placement[] {
  return (
    placementsBySensor.get(sensorId) ?? [
      { ...ALL_TIME, sensorId, placeId: getOwnPlaceId(sensorId) },
    ]
  );
}

export function getLatestPlaceId(state: Placements, sensorId: number): PlaceId {
  const placements = getSensorPlacements(state, sensorId);
  return placements[placements.length - 1].placeId;
}

/**
 * Replays moves in the order of their dates, and in logbook order within one date. After each,
 * a sensor is in exactly one place and a place has at most one sensor, whatever the entries say.
 */
export function replayMoves(
  entries: PlacementEntry[],
  isActive: (entry: LogbookEntry) => boolean,
) {
  const state = {
    placementsBySensor: new Map<number, Placement[]>(),
    relocationsByEntry: new Map<LogbookEntry, Relocation[]>(),
  };
  const lastArrivals = new Map<PlaceId, number>();

  function findOccupant(placeId: PlaceId): number | null {
    const sensorId =
      lastArrivals.get(placeId) ?? parseOwnPlaceId(placeId)?.sensorId;
    return sensorId !== undefined &&
      getLatestPlaceId(state, sensorId) === placeId
      ? sensorId
      : null;
  }

  function findFreeOwnPlace(
    sensorId: number,
    kind: OwnPlaceKind,
    vacatedId?: PlaceId,
  ): PlaceId {
    for (let index = kind === "home" ? 0 : 1; ; index++) {
      const placeId = getOwnPlaceId(sensorId, index);
      if (placeId === vacatedId || findOccupant(placeId) === null)
        return placeId;
    }
  }

  function planRelocations(entry: PlacementEntry): Relocation[] {
    const { sensorId, placeId } = entry;
    const originId = getLatestPlaceId(state, sensorId);
    if (entry.type === "removal") {
      const destinationId = findFreeOwnPlace(sensorId, entry.destination);
      return originId === placeId
        ? [{ sensorId, originId, destinationId }]
        : [];
    }
    if (originId === placeId) return [];
    const arrival = { sensorId, originId, destinationId: placeId };
    const replacedId = findOccupant(placeId);
    if (replacedId === null) return [arrival];
    const destinationId =
      entry.replacedSensorDestination === "swap"
        ? originId
        : findFreeOwnPlace(
            replacedId,
            entry.replacedSensorDestination,
            originId,
          );
    return [
      arrival,
      { sensorId: replacedId, originId: placeId, destinationId },
    ];
  }

  function applyRelocation(
    { sensorId, destinationId }: Relocation,
    from: UnixSeconds,
  ): void {
    const placement = {
      sensorId,
      placeId: destinationId,
      from,
      to: ALL_TIME.to,
    };
    const earlier = subtractSpans(getSensorPlacements(state, sensorId), [
      placement,
    ]);
    state.placementsBySensor.set(sensorId, [...earlier, placement]);
    lastArrivals.set(destinationId, sensorId);
  }

  for (const entry of sort(entries, ({ from }) => from)) {
    const relocations = planRelocations(entry);
    state.relocationsByEntry.set(entry, relocations);
    if (isActive(entry))
      for (const relocation of relocations)
        applyRelocation(relocation, entry.from);
  }
  return state;
}
