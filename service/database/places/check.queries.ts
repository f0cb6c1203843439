import type { ExcursionLength } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import {
  IS_EXCURSION,
  LONGEST_RUN,
  RUN_IN_SPAN_FILTER,
} from "./limitRun.queries";

interface CheckCoverage {
  /** The newest record that the latest check covered. */
  checkedUntil: UnixSeconds | null;
  /** The start of the signed time that can hold something which no check has shown. */
  searchFrom: UnixSeconds | null;
  /** The start of the oldest excursion in signed time that no check has shown. */
  unshownFrom: UnixSeconds | null;
}

/**
 * Counts only checks with figures that are not withdrawn. One dated after `now` was signed with a wrong clock.
 * A check has shown an excursion in its time if it counted any, and its extremes include that one's peak.
 * Checks and excursions before the place's `shown_before` are not read.
 */
export async function readCheckCoverage(
  sql: SqlConnection,
  { id, withdrawnIds }: PlaceState,
  now: UnixSeconds,
): Promise<CheckCoverage> {
  const [coverage] = await sql.queryRows<CheckCoverage>(
    `WITH signed AS NOT MATERIALIZED (
       SELECT id, sequence, entered_at, content, content ->> '$.figures.span.from' AS from_at,
         min(entered_at, content ->> '$.figures.newestRecordAt') AS checked_until
       FROM logbook_entry WHERE type = 'check' AND place_id = ?1 AND +entered_at <= ?2
         AND id NOT IN (SELECT value FROM json_each(?3)) AND from_at IS NOT NULL),
     search AS MATERIALIZED (
       SELECT (SELECT checked_until FROM signed ORDER BY sequence DESC, id DESC LIMIT 1) AS search_to,
         iif(shown_before >= (SELECT from_at FROM signed ORDER BY entered_at LIMIT 1),
           shown_before, (SELECT min(from_at) FROM signed)) AS search_from
       FROM (SELECT ifnull(max(shown_before), 0) AS shown_before FROM place_overview WHERE place_id = ?1)),
     candidate AS MATERIALIZED (
       SELECT first_at, kind FROM search CROSS JOIN limit_run WHERE place_id = ?1 AND ${IS_EXCURSION}
         AND first_at BETWEEN search_from - ${LONGEST_RUN} AND search_to AND peak_at BETWEEN search_from AND search_to),
     counting AS MATERIALIZED (
       SELECT from_at, checked_until,
         content ->> '$.figures.temperature.min' AS min_temperature, content ->> '$.figures.humidity.min' AS min_humidity,
         content ->> '$.figures.temperature.max' AS max_temperature, content ->> '$.figures.humidity.max' AS max_humidity
       FROM signed
       WHERE entered_at >= (SELECT min(first_at) FROM candidate) AND content ->> '$.figures.excursionCount' > 0),
     unshown AS (
       SELECT first_at, kind FROM candidate
       EXCEPT
       SELECT first_at, kind FROM counting CROSS JOIN limit_run WHERE place_id = ?1 AND ${IS_EXCURSION}
         AND first_at BETWEEN from_at - ${LONGEST_RUN} AND checked_until AND last_at >= from_at
         AND iif(kind LIKE 'temperature%',
           peak_value BETWEEN min_temperature AND max_temperature, peak_value BETWEEN min_humidity AND max_humidity))
     SELECT search_to AS checkedUntil, search_from AS searchFrom, (SELECT min(first_at) FROM unshown) AS unshownFrom
     FROM search`,
    [id, now, JSON.stringify(withdrawnIds)],
  );
  return coverage;
}

/** Stores that signed checks have shown every exceedance before `time`. */
export async function writeShownBefore(
  sql: SqlConnection,
  placeId: PlaceId,
  time: UnixSeconds,
): Promise<void> {
  await sql.runStatement(
    "UPDATE place_overview SET shown_before = ? WHERE place_id = ?",
    [time, placeId],
  );
}

/** Makes the next check of each place search the time since `time` again. */
export async function lowerShownBefore(
  sql: SqlConnection,
  placeIds: PlaceId[],
  time: UnixSeconds,
): Promise<void> {
  if (placeIds.length === 0) return;
  await sql.runStatement(
    `UPDATE place_overview SET shown_before = ?1
     WHERE shown_before > ?1 AND place_id IN (SELECT value FROM json_each(?2))`,
    [time, JSON.stringify(placeIds)],
  );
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
     FROM limit_run WHERE ${RUN_IN_SPAN_FILTER} AND ${IS_EXCURSION}
     GROUP BY kind ORDER BY durationSeconds DESC, kind DESC`,
    [id, from, to],
  );
}
