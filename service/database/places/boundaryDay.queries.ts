import { DAY_SECONDS } from "@/constants/time";
import { insertRows } from "@/service/database/sqlHelpers";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";

interface BoundaryDay extends TimeSpan {
  buckets: Bucket[];
}

/** Reads the days that lie wholly in the span, in time order. A place with stale spans has none. */
export async function readBoundaryDays(
  sql: SqlConnection,
  placeId: PlaceId,
  { from, to }: TimeSpan,
): Promise<BoundaryDay[]> {
  const rows = await sql.queryRows<{ startAt: number; buckets: string }>(
    `SELECT start_at AS startAt, buckets FROM boundary_day WHERE place_id = ?1 AND start_at BETWEEN ?2 AND ?3
       AND NOT EXISTS (SELECT 1 FROM place_overview WHERE place_id = ?1 AND stale_spans != '[]') ORDER BY start_at`,
    [placeId, from, to + 1 - DAY_SECONDS],
  );
  return rows.map(({ startAt, buckets }) => ({
    from: startAt,
    to: startAt + DAY_SECONDS - 1,
    buckets: JSON.parse(buckets),
  }));
}

export async function replaceBoundaryDays(
  sql: SqlConnection,
  placeId: PlaceId,
  { from, to }: TimeSpan,
  days: BoundaryDay[],
): Promise<void> {
  await sql.runStatement(
    "DELETE FROM boundary_day WHERE place_id = ? AND start_at BETWEEN ? AND ?",
    [placeId, from, to],
  );
  await insertRows(sql, {
    table: "boundary_day",
    columns: ["place_id", "start_at", "buckets"],
    rows: days.map((day) => [placeId, day.from, JSON.stringify(day.buckets)]),
  });
}
