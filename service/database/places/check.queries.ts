import type { ExcursionLength } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { IS_EXCURSION, RUN_OVERLAP_FILTER } from "./limitRun.queries";

interface CheckCoverage {
  /** The newest record that the latest check covered. */
  checkedUntil: UnixSeconds | null;
  /** The start of the oldest check that was signed as incomplete since the last that was out of range. */
  incompleteFrom: UnixSeconds | null;
}

/** Counts only checks with figures that are not withdrawn. One dated after `now` was signed with a wrong clock. */
export async function readCheckCoverage(
  sql: SqlConnection,
  { id, withdrawnIds }: PlaceState,
  now: UnixSeconds,
): Promise<CheckCoverage> {
  const [coverage] = await sql.queryRows<CheckCoverage>(
    `WITH signed AS (
       SELECT id, sequence, content ->> '$.figures.status' AS status, content ->> '$.figures.span.from' AS from_at,
         min(entered_at, content ->> '$.figures.newestRecordAt') AS checked_until
       FROM logbook_entry WHERE type = 'check' AND place_id = ? AND entered_at <= ?
         AND id NOT IN (SELECT value FROM json_each(?)) AND content ->> 'figures' IS NOT NULL)
     SELECT (SELECT checked_until FROM signed ORDER BY sequence DESC, id DESC LIMIT 1) AS checkedUntil,
       (SELECT min(from_at) FROM signed WHERE status = 'incomplete'
         AND sequence > (SELECT ifnull(max(sequence), 0) FROM signed WHERE status = 'outOfRange')) AS incompleteFrom`,
    [id, now, JSON.stringify(withdrawnIds)],
  );
  return coverage;
}

/** Reads the longest excursion beyond each of the four limits that overlaps the span, longest first. */
export function readLongestExcursions(
  sql: SqlConnection,
  { id }: PlaceState,
  { from, to }: TimeSpan,
): Promise<ExcursionLength[]> {
  // Beside max(), SQLite takes the other columns from the row that holds the maximum.
  return sql.queryRows<ExcursionLength>(
    `SELECT kind, limit_value AS limitValue, max(duration_seconds) AS durationSeconds
     FROM limit_run WHERE ${RUN_OVERLAP_FILTER} AND ${IS_EXCURSION}
     GROUP BY kind ORDER BY durationSeconds DESC, kind DESC`,
    [id, from, to],
  );
}
