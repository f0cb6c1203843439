import type { ExcursionLength } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import {
  IS_EXCURSION,
  LONGEST_RUN,
  RUN_OVERLAP_FILTER,
} from "./limitRun.queries";

interface CheckCoverage {
  /** The newest record that the latest check covered. */
  checkedUntil: UnixSeconds | null;
  /** The start of the oldest excursion in signed time that no check has shown. */
  unshownFrom: UnixSeconds | null;
}

/**
 * Counts only checks with figures that are not withdrawn. One dated after `now` was signed with a wrong clock.
 * A check has shown an excursion in its time if it counted any, and its extremes include that one's peak.
 */
export async function readCheckCoverage(
  sql: SqlConnection,
  { id, withdrawnIds }: PlaceState,
  now: UnixSeconds,
): Promise<CheckCoverage> {
  const [coverage] = await sql.queryRows<CheckCoverage>(
    `WITH signed AS MATERIALIZED (
       SELECT id, sequence, content -> 'figures' AS figures, content ->> '$.figures.span.from' AS from_at,
         min(entered_at, content ->> '$.figures.newestRecordAt') AS checked_until
       FROM logbook_entry WHERE type = 'check' AND place_id = ?1 AND entered_at <= ?2
         AND id NOT IN (SELECT value FROM json_each(?3)) AND content ->> 'figures' IS NOT NULL),
     latest AS (SELECT checked_until FROM signed ORDER BY sequence DESC, id DESC LIMIT 1),
     unshown AS (
       SELECT first_at, kind FROM limit_run WHERE place_id = ?1 AND ${IS_EXCURSION}
         AND peak_at BETWEEN (SELECT min(from_at) FROM signed) AND (SELECT checked_until FROM latest)
       EXCEPT
       SELECT first_at, kind FROM signed CROSS JOIN limit_run
       WHERE figures ->> 'excursionCount' > 0 AND place_id = ?1 AND ${IS_EXCURSION}
         AND first_at BETWEEN from_at - ${LONGEST_RUN} AND checked_until AND last_at >= from_at
         AND iif(kind LIKE 'temperature%',
           peak_value BETWEEN figures ->> '$.temperature.min' AND figures ->> '$.temperature.max',
           peak_value BETWEEN figures ->> '$.humidity.min' AND figures ->> '$.humidity.max'))
     SELECT (SELECT checked_until FROM latest) AS checkedUntil, (SELECT min(first_at) FROM unshown) AS unshownFrom`,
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
