import { group, rollup, union } from "d3-array";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { PlaceId, Placement } from "@/types/place/place.types";
import type { LogbookState, PlaceState } from "@/types/place/placeState.types";
import { parseOwnPlaceId } from "@/utils/place/placeId";
import { sortSpans, unionSpans } from "@/utils/time/spanSet";
import { compareEntries, filterEntries, findWithdrawnIds } from "./entryOrder";
import {
  buildLimitPeriods,
  listLimitEntries,
  redirectCopyWithdrawals,
} from "./limitTimeline";
import { getNotInUseSpan } from "./notInUseSpans";
import { findDefaultSite } from "./placeLabels";
import { getSensorPlacements, replayMoves } from "./placements";

function buildPlaceState(
  id: PlaceId,
  entries: LogbookEntry[],
  placements: Placement[],
): PlaceState {
  const withdrawnIds = [...findWithdrawnIds(entries)];
  const activeEntries = entries.filter(
    (entry) => !withdrawnIds.includes(entry.id),
  );
  return {
    id,
    entries,
    activeEntries,
    withdrawnIds,
    placements: sortSpans(placements),
    limitPeriods: buildLimitPeriods(
      listLimitEntries({ entries, withdrawnIds }),
    ),
    notInUseSpans: unionSpans(
      filterEntries(activeEntries, "notInUse").map((entry) =>
        getNotInUseSpan(entry, activeEntries),
      ),
    ),
  };
}

function getOwnerPlacements(
  state: Pick<LogbookState, "placementsBySensor">,
  placeId: PlaceId,
): Placement[] {
  const owner = parseOwnPlaceId(placeId);
  if (!owner) return [];
  return getSensorPlacements(state, owner.sensorId).filter(
    (placement) => placement.placeId === placeId,
  );
}

/** Gives the same state for the same entries in any order. */
export function buildLogbookState(
  unorderedEntries: LogbookEntry[],
): LogbookState {
  const entries = [...unorderedEntries].sort(compareEntries);
  const entriesByPlace = group(entries, (entry) => entry.placeId);
  const withdrawnIds = rollup(
    entries,
    findWithdrawnIds,
    (entry) => entry.placeId,
  );
  const moves = replayMoves(
    filterEntries(entries, "move", "removal"),
    ({ placeId, id }) => !withdrawnIds.get(placeId)?.has(id),
  );
  const placementsByPlace = group(
    [...moves.placementsBySensor.values()].flat(),
    (placement) => placement.placeId,
  );
  const places = [
    ...union(entriesByPlace.keys(), placementsByPlace.keys()),
  ].map((id) =>
    buildPlaceState(
      id,
      redirectCopyWithdrawals(entriesByPlace.get(id) ?? []),
      placementsByPlace.get(id) ?? getOwnerPlacements(moves, id),
    ),
  );
  return {
    ...moves,
    entries,
    places: new Map(places.map((place) => [place.id, place])),
    defaultSite: findDefaultSite(places),
  };
}

export function getPlaceState(
  logbook: LogbookState,
  placeId: PlaceId,
): PlaceState {
  return (
    logbook.places.get(placeId) ??
    buildPlaceState(placeId, [], getOwnerPlacements(logbook, placeId))
  );
}
