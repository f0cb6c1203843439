import { MAX_STEP_SECONDS } from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import { memoizeRead } from "@/service/database/readCache";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceFigures, PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { unionSpans, widenSpan } from "@/utils/time/spanSet";
import { alignSpan } from "@/utils/time/timeSpan";

async function queryStaleSpans(
  sql: SqlConnection,
  placeId: PlaceId,
): Promise<TimeSpan[]> {
  const rows = await sql.queryRows<{ spans: string }>(
    "SELECT stale_spans AS spans FROM place_overview WHERE place_id = ? AND stale_spans != '[]'",
    [placeId],
  );
  return JSON.parse(rows.at(0)?.spans ?? "[]");
}

/** Reads the whole UTC days, in time order, whose derived rows are out of date. */
export const readStaleSpans = memoizeRead(queryStaleSpans);

export async function writeStaleSpans(
  sql: SqlConnection,
  placeId: PlaceId,
  spans: TimeSpan[],
): Promise<void> {
  const days = unionSpans(spans.map((span) => alignSpan(span, DAY_SECONDS)));
  await sql.runStatement(
    "UPDATE place_overview SET stale_spans = ? WHERE place_id = ?",
    [JSON.stringify(days), placeId],
  );
}

/** Has the places published at the end of the transaction. */
export async function markPlacesChanged(
  sql: SqlConnection,
  placeIds: PlaceId[],
): Promise<void> {
  await sql.runStatement(
    `INSERT INTO place_overview (place_id) SELECT DISTINCT value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET is_unpublished = 1`,
    [JSON.stringify(placeIds)],
  );
}

/** Also has the place's derived rows in `changedSpans` refreshed. */
export async function markPlaceChanged(
  sql: SqlConnection,
  placeId: PlaceId,
  changedSpans: TimeSpan[] = [],
): Promise<void> {
  await markPlacesChanged(sql, [placeId]);
  if (changedSpans.length === 0) return;
  // The duration of a source's last reading depends on the next source's first.
  const staleSpans = changedSpans.map((span) =>
    widenSpan(span, MAX_STEP_SECONDS),
  );
  await writeStaleSpans(sql, placeId, [
    ...(await readStaleSpans(sql, placeId)),
    ...staleSpans,
  ]);
}

/** Reads and clears the ids of the places that were marked since the last call. */
export async function takeChangedPlaces(
  sql: SqlConnection,
): Promise<PlaceId[]> {
  const rows = await sql.queryRows<{ id: PlaceId }>(
    "UPDATE place_overview SET is_unpublished = 0 WHERE is_unpublished RETURNING place_id AS id",
  );
  return rows.map((row) => row.id);
}

export async function readAllPlaceFigures(
  sql: SqlConnection,
): Promise<Map<PlaceId, PlaceFigures>> {
  const rows = await sql.queryRows<{ id: PlaceId; figures: string }>(
    "SELECT place_id AS id, figures FROM place_overview WHERE figures IS NOT NULL",
  );
  return new Map(rows.map(({ id, figures }) => [id, JSON.parse(figures)]));
}
