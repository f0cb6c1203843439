import {
  MAX_NOTED_GROWTH_SECONDS,
  NOTED_PEAK_TOLERANCE,
} from "@/constants/places";
import { insertRows } from "@/service/database/sqlHelpers";
import type { ClassifiedRun } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { listSourceSpans } from "@/utils/place/sourceSpans";
import { LONGEST_TARGET } from "./noteTarget.queries";

const RUN_PAGE_SIZE = 5000;

export const RUN_COLUMNS: Record<keyof ClassifiedRun, string> = {
  kind: "kind",
  role: "role",
  firstAt: "first_at",
  lastAt: "last_at",
  endAt: "end_at",
  limitValue: "limit_value",
  delaySeconds: "delay_seconds",
  peakValue: "peak_value",
  peakAt: "peak_at",
  readingCount: "reading_count",
  durationSeconds: "duration_seconds",
  runCount: "run_count",
};
const RUN_KEYS = Object.keys(RUN_COLUMNS) as (keyof ClassifiedRun)[];

/** The length of the longest run of place ?1. It bounds the index range of an overlap search. */
export const LONGEST_RUN =
  "(SELECT end_at - first_at FROM limit_run WHERE place_id = ?1 ORDER BY end_at - first_at DESC LIMIT 1)";

/** Selects the runs of place ?1 that overlap the span from ?2 to ?3. */
export const RUN_OVERLAP_FILTER = `place_id = ?1 AND first_at BETWEEN ?2 - ${LONGEST_RUN} AND ?3 AND end_at > ?2`;

/** Like `RUN_OVERLAP_FILTER`, without a day's sum whose runs are all before or after the span. */
export const RUN_IN_SPAN_FILTER = `${RUN_OVERLAP_FILTER} AND (role != 'sum' OR EXISTS (SELECT 1 FROM limit_run AS part
  WHERE part.place_id = ?1 AND part.first_at BETWEEN limit_run.first_at AND min(limit_run.last_at, ?3)
    AND part.end_at > ?2 AND part.kind = limit_run.kind AND part.role = 'summed'))`;

export const IS_EXCURSION = "role IN ('long', 'sum')";

/**
 * The note targets that belong to the excursion `run` of place ?1. `listTargetParameters` gives ?4 and ?5.
 * A backdated move or re-dating can put another sensor's excursion at a noted time, so the noted source must be in the place.
 * Without `INDEXED BY`, SQLite reads all targets of the place for each run.
 */
export const RUN_TARGETS = `note_target AS target INDEXED BY note_target_by_time WHERE target.place_id = ?1
  AND target.from_at BETWEEN run.first_at - ${LONGEST_TARGET} AND run.last_at
  AND target.from_at + target.length_seconds >= run.first_at
  AND target.kind = run.kind AND target.limit_value = run.limit_value
  AND (target.summed_seconds IS NOT NULL) = (run.role = 'sum')
  AND target.entry_id NOT IN (SELECT value FROM json_each(?4))
  AND EXISTS (SELECT 1 FROM json_each(?5)
    WHERE value ->> 'sensorId' = target.sensor_id AND value ->> 'from' <= run.last_at AND value ->> 'to' >= run.first_at)`;

/** Returns, as JSON, the withdrawn entries and the spans of the place's sensors and files. */
export function listTargetParameters(state: PlaceState): string[] {
  return [
    JSON.stringify(state.withdrawnIds),
    JSON.stringify(listSourceSpans(state), ["sensorId", "from", "to"]),
  ];
}

/** True when records that arrived after the note give a worse peak. One after the noted time counts as growth instead. */
const HAS_WORSE_PEAK = `target.peak_value IS NOT NULL
  AND run.peak_at <= target.from_at + target.length_seconds
  AND abs(run.peak_value - run.limit_value) > abs(target.peak_value - run.limit_value) + ${NOTED_PEAK_TOLERANCE}`;

const GROWTH_SINCE_NOTE = `iif(run.role = 'sum', run.duration_seconds - target.summed_seconds,
  max(0, target.from_at - run.first_at) + max(0, run.last_at - target.from_at - target.length_seconds))`;

/** Deletes and returns the runs that start in the span, and the long ones that reach into it. */
export function takeRuns(
  sql: SqlConnection,
  placeId: PlaceId,
  { from, to }: TimeSpan,
) {
  return sql.queryRows<ClassifiedRun>(
    `DELETE FROM limit_run WHERE ${RUN_OVERLAP_FILTER} AND (first_at >= ?2 OR role = 'long')
     RETURNING ${RUN_KEYS.map((key) => `${RUN_COLUMNS[key]} AS ${key}`).join()}`,
    [placeId, from, to],
  );
}

export async function deleteRuns(
  sql: SqlConnection,
  placeId: PlaceId,
): Promise<void> {
  await sql.runStatement("DELETE FROM limit_run WHERE place_id = ?", [placeId]);
}

export async function exceedsRunCount(
  sql: SqlConnection,
  placeId: PlaceId,
  maxCount: number,
): Promise<boolean> {
  const rows = await sql.queryRows(
    "SELECT 1 FROM limit_run WHERE place_id = ? LIMIT 1 OFFSET CAST(? AS INTEGER)",
    [placeId, maxCount],
  );
  return rows.length > 0;
}

export async function insertRuns(
  sql: SqlConnection,
  placeId: PlaceId,
  runs: ClassifiedRun[],
): Promise<void> {
  await insertRows(sql, {
    table: "limit_run",
    columns: ["place_id", ...Object.values(RUN_COLUMNS)],
    rows: runs.map((run) => [placeId, ...RUN_KEYS.map((key) => run[key])]),
  });
}

/** Works out which of the excursions that overlap the span need a note. */
export async function updateNoteFlags(
  sql: SqlConnection,
  state: PlaceState,
  { from, to }: TimeSpan,
): Promise<void> {
  await sql.runStatement(
    `UPDATE limit_run AS run
     SET needs_note = NOT EXISTS (SELECT 1 FROM ${RUN_TARGETS}
       AND ${GROWTH_SINCE_NOTE} <= ${MAX_NOTED_GROWTH_SECONDS} AND NOT (${HAS_WORSE_PEAK}))
     WHERE ${RUN_OVERLAP_FILTER} AND ${IS_EXCURSION}`,
    [state.id, from, to, ...listTargetParameters(state)],
  );
}

/** Reads the span in which the place's stored runs start. */
export async function readRunSpan(
  sql: SqlConnection,
  placeId: PlaceId,
): Promise<TimeSpan | null> {
  const spans = await sql.queryRows<TimeSpan>(
    `SELECT first_at AS "from", (SELECT max(first_at) FROM limit_run WHERE place_id = ?1) AS "to"
     FROM limit_run WHERE place_id = ?1 ORDER BY first_at LIMIT 1`,
    [placeId],
  );
  return spans.at(0) ?? null;
}

/** Cuts a span into parts in each of which about a page of runs starts. */
export async function splitByRunCount(
  sql: SqlConnection,
  placeId: PlaceId,
  { from, to }: TimeSpan,
): Promise<TimeSpan[]> {
  const [rest] = await sql.queryRows<{ from: number }>(
    `SELECT first_at AS "from" FROM limit_run WHERE place_id = ? AND first_at BETWEEN ? AND ?
     ORDER BY first_at LIMIT 1 OFFSET ${RUN_PAGE_SIZE}`,
    [placeId, from, to],
  );
  if (!rest) return [{ from, to }];
  return [
    { from, to: rest.from - 1 },
    ...(await splitByRunCount(sql, placeId, { ...rest, to })),
  ];
}
