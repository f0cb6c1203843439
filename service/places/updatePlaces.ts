import { union } from "d3-array";
import { writePlaceFigures } from "@/service/database/places/placeFigures.queries";
import {
  markPlaceChanged,
  takeChangedPlaces,
} from "@/service/database/places/placeOverview.queries";
import { takeHistoryChanges } from "@/service/database/records/historyChange.queries";
import { readSetting, writeSetting } from "@/service/database/setting.queries";
import { refreshNextWindow } from "@/service/excursions/refreshExcursions";
import { filterEntries } from "@/service/logbook/entryOrder";
import { getPlaceState } from "@/service/logbook/logbookState";
import { readLogbookState } from "@/service/logbook/logbookStore";
import { getSensorPlacements } from "@/service/logbook/placements";
import { moveNotesWithRecords } from "@/service/notes/noteAnchors";
import type { HistoryChange } from "@/types/history/record.types";
import type { PlaceFigures, PlaceId } from "@/types/place/place.types";
import type { LogbookState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { clipSpans } from "@/utils/time/spanSet";
import { readPlaceFigures } from "./placeFigures";

/** A move touches up to three places. Any others are refreshed in transactions of their own. */
const MAX_WINDOWS_PER_TRANSACTION = 3;

export interface PlaceUpdate {
  logbook: LogbookState;
  figures: Map<PlaceId, PlaceFigures>;
  /** The places whose queries now have other results. */
  changedIds: PlaceId[];
}

async function applyHistoryChange(
  sql: SqlConnection,
  change: HistoryChange,
): Promise<void> {
  const logbook = await readLogbookState(sql);
  const imports = filterEntries(logbook.entries, "import").filter(
    ({ sensorId }) => sensorId === change.sensorId,
  );
  for (const part of clipSpans(
    [...imports, ...getSensorPlacements(logbook, change.sensorId)],
    change,
  )) {
    // A place that no entry concerns has no derived rows.
    await markPlaceChanged(
      sql,
      part.placeId,
      logbook.places.has(part.placeId) ? [part] : [],
    );
  }
  await moveNotesWithRecords(sql, change);
}

/**
 * Ends a transaction: refreshes a window of each place that it changed, and of `continued`.
 * A small change is therefore up to date when it commits. Resolves to null when no place changed.
 */
export async function updatePlaces(
  sql: SqlConnection,
  continued: ReadonlyMap<PlaceId, PlaceFigures> = new Map(),
): Promise<PlaceUpdate | null> {
  for (const change of await takeHistoryChanges(sql))
    await applyHistoryChange(sql, change);
  const markedIds = await takeChangedPlaces(sql);
  const placeIds = [...union(continued.keys(), markedIds)];
  if (placeIds.length === 0) return null;

  const logbook = await readLogbookState(sql);
  const states = placeIds.map((placeId) => getPlaceState(logbook, placeId));
  for (const state of states.slice(0, MAX_WINDOWS_PER_TRANSACTION))
    await refreshNextWindow(sql, state);

  const unchanged = new Map(
    [...continued].filter(([placeId]) => !markedIds.includes(placeId)),
  );
  const figures = await readPlaceFigures(sql, states, unchanged);
  await writePlaceFigures(sql, figures);
  const changedIds = placeIds.filter(
    (placeId) =>
      !unchanged.has(placeId) || figures.get(placeId)?.refreshProgress === null,
  );
  return { logbook, figures, changedIds };
}

/** Short runs are summed by local day, so another time zone can give other excursions. */
export async function markTimeZoneChange(sql: SqlConnection): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  if ((await readSetting(sql, "excursionTimeZone")) === timeZone) return;
  await writeSetting(sql, "excursionTimeZone", timeZone);
  for (const { id, limitPeriods } of (
    await readLogbookState(sql)
  ).places.values()) {
    const delayedPeriods = limitPeriods.filter(
      (period) => period.delaySeconds > 0,
    );
    if (delayedPeriods.length > 0)
      await markPlaceChanged(sql, id, delayedPeriods);
  }
}
