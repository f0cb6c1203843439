import { sum } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { NO_ROW_LIMIT, queryValue } from "@/service/database/sqlHelpers";
import type {
  ExcursionFilter,
  ExcursionTotals,
  LimitRun,
} from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { ExcursionBand } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { LimitKind, UnixSeconds } from "@/types/sensor/measurement.types";
import { mapLimitKinds } from "@/utils/sensor/limits";
import {
  IS_EXCURSION,
  listTargetParameters,
  RUN_COLUMNS,
  RUN_IN_SPAN_FILTER,
  RUN_OVERLAP_FILTER,
  RUN_TARGETS,
  splitByRunCount,
} from "./limitRun.queries";

const DEVIATION = "abs(peak_value - limit_value)";
const ORDERINGS: Record<NonNullable<ExcursionFilter["order"]>, string> = {
  newest: "first_at DESC, kind DESC",
  oldest: "first_at, kind",
  latestEnd: "last_at DESC",
  longest: `duration_seconds DESC, ${DEVIATION} DESC, first_at DESC`,
  // Degrees and percent cannot be compared.
  farthest: `kind LIKE 'temperature%' DESC, ${DEVIATION} DESC, duration_seconds DESC, first_at DESC`,
};

/** Reads the excursions that overlap the span. */
export async function readExcursions(
  sql: SqlConnection,
  state: PlaceState,
  { from, to }: TimeSpan,
  {
    order = "newest",
    isUnnotedOnly = false,
    maxCount = NO_ROW_LIMIT,
  }: ExcursionFilter,
): Promise<(LimitRun & { needsNote: boolean; noteIds: string[] })[]> {
  const fields = Object.entries(RUN_COLUMNS).map(
    ([key, column]) => `'${key}', ${column}`,
  );
  return JSON.parse(
    await queryValue<string>(
      sql,
      `SELECT json_group_array(json_object(${fields.join()},
         'needsNote', json(iif(needs_note, 'true', 'false')),
         'noteIds', json((SELECT json_group_array(DISTINCT entry_id) FROM ${RUN_TARGETS}))))
       FROM (SELECT * FROM limit_run WHERE ${RUN_IN_SPAN_FILTER} AND ${isUnnotedOnly ? "needs_note" : IS_EXCURSION}
         ORDER BY ${ORDERINGS[order]} LIMIT CAST(?6 AS INTEGER)) AS run`,
      [state.id, from, to, ...listTargetParameters(state), maxCount],
    ),
  );
}

/** Reads the ids of the notes on the excursions that have begun, and not ended, at `time`. */
export async function readNoteIdsAt(
  sql: SqlConnection,
  state: PlaceState,
  time: UnixSeconds,
): Promise<string[]> {
  const notes = await sql.queryRows<{ id: string }>(
    `SELECT DISTINCT entry_id AS id
     FROM (SELECT * FROM limit_run WHERE ${RUN_OVERLAP_FILTER} AND ${IS_EXCURSION}) AS run CROSS JOIN ${RUN_TARGETS}`,
    [state.id, time, time, ...listTargetParameters(state)],
  );
  return notes.map(({ id }) => id);
}

interface RunTotals {
  kind: LimitKind;
  role: string;
  count: number;
  unnotedCount: number;
  seconds: number;
}

export async function readExcursionTotals(
  sql: SqlConnection,
  placeId: PlaceId,
  span: TimeSpan,
): Promise<ExcursionTotals> {
  const rows: RunTotals[] = [];
  for (const { from, to } of await splitByRunCount(sql, placeId, span)) {
    // A run adds its seconds to each part that it overlaps, but counts in the first only.
    const countedFrom = from === span.from ? ALL_TIME.from : from;
    rows.push(
      ...(await sql.queryRows<RunTotals>(
        `SELECT kind, role, sum(first_at >= ?4) AS count, sum(first_at >= ?4 AND needs_note) AS unnotedCount,
           sum(min(end_at, ?3 + 1) - max(first_at, ?2)) AS seconds
         FROM limit_run WHERE ${RUN_IN_SPAN_FILTER} GROUP BY kind, role`,
        [placeId, from, to, countedFrom],
      )),
    );
  }
  const selectRoles = (...roles: string[]) =>
    rows.filter((row) => roles.includes(row.role));
  return {
    excursionCount: sum(selectRoles("long", "sum"), (row) => row.count),
    unnotedCount: sum(rows, (row) => row.unnotedCount),
    shortRunCount: sum(selectRoles("short"), (row) => row.count),
    shortRunSeconds: sum(selectRoles("short"), (row) => row.seconds),
    secondsBeyond: mapLimitKinds((kind) =>
      sum(selectRoles("long", "short", "summed"), (row) =>
        row.kind === kind ? row.seconds : 0,
      ),
    ),
  };
}

/** Merges the excursions' runs that start in the same chart column into one band. */
export function readExcursionBands(
  sql: SqlConnection,
  placeId: PlaceId,
  { from, to }: TimeSpan,
  columnSeconds: number,
) {
  // iOS binds integers as REAL, so the divisor needs the cast.
  return sql.queryRows<ExcursionBand>(
    `SELECT kind, min(first_at) AS "from", max(end_at) AS "to" FROM limit_run
     WHERE ${RUN_OVERLAP_FILTER} AND role IN ('long', 'summed') GROUP BY first_at / CAST(?4 AS INTEGER), kind`,
    [placeId, from, to, columnSeconds],
  );
}
