import { queryJsonRows } from "@/service/database/sqlHelpers";
import type { PlaceFigures, PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

export interface PlaceTotals {
  /** The start of the first day whose derived rows are out of date. */
  staleFrom: UnixSeconds | null;
  /** Null while any day is out of date. */
  unnotedExcursionCount: number | null;
  /** Withdrawn checks, and those without figures, do not count. */
  lastCheckedAt: UnixSeconds | null;
}

/** Returns one result for each of `states`, in their order. */
export function readPlaceTotals(
  sql: SqlConnection,
  states: PlaceState[],
): Promise<PlaceTotals[]> {
  const places = states.map(({ id, withdrawnIds }) => ({ id, withdrawnIds }));
  return queryJsonRows(
    sql,
    `SELECT json_object(
       'staleFrom', stale_spans ->> '$[0].from',
       'unnotedExcursionCount', iif(stale_spans != '[]', NULL, ifnull(unnoted_count, 0)),
       'lastCheckedAt', (
         SELECT entered_at FROM logbook_entry
         WHERE type = 'check' AND place_id = place.value ->> 'id' AND content ->> 'figures' IS NOT NULL
           AND id NOT IN (SELECT value FROM json_each(place.value, '$.withdrawnIds'))
         ORDER BY sequence DESC, id DESC LIMIT 1)) AS json
     FROM json_each(?) AS place LEFT JOIN place_overview ON place_id = place.value ->> 'id'
     ORDER BY place.key`,
    [JSON.stringify(places)],
  );
}

export async function writePlaceFigures(
  sql: SqlConnection,
  figures: ReadonlyMap<PlaceId, PlaceFigures>,
): Promise<void> {
  await sql.runStatement(
    "UPDATE place_overview SET figures = value FROM json_each(?) WHERE place_id = key",
    [JSON.stringify(Object.fromEntries(figures))],
  );
}
