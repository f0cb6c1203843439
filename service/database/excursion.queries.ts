import type {
  AnnotatedExcursion,
  Excursion,
} from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { ExcursionBand } from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { LimitKind } from "@/types/sensor/measurement.types";
import { insertRows, queryValue } from "./sqlHelpers";

const OVERLAP_FILTER = "sensor_id = ?1 AND last_at >= ?2 AND first_at <= ?3";
const COUNT_FIELDS =
  "count(*) AS excursionCount, count(*) - ifnull(sum(has_note), 0) AS unnotedExcursionCount";
const NO_ROW_LIMIT = -1;

interface ExcursionCounts {
  excursionCount: number;
  unnotedExcursionCount: number;
}

/** Returns the excursions that overlap the span, newest first. */
export async function readExcursions(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
  maxCount = NO_ROW_LIMIT,
): Promise<Excursion[]> {
  const json = await queryValue<string>(
    sql,
    `SELECT json_group_array(json_array(kind, first_at, last_at, end_at, limit_value, peak_value, peak_at, reading_count, is_open))
     FROM (SELECT * FROM excursion WHERE ${OVERLAP_FILTER} ORDER BY last_at DESC LIMIT CAST(?4 AS INTEGER))`,
    [sensorId, from, to, maxCount],
  );
  const rows: [LimitKind, ...number[]][] = JSON.parse(json);
  return rows.map(
    ([
      kind,
      firstAt,
      lastAt,
      endAt,
      limitValue,
      peakValue,
      peakAt,
      readingCount,
      isOpen,
    ]) => ({
      kind,
      firstAt,
      lastAt,
      endAt,
      limitValue,
      peakValue,
      peakAt,
      readingCount,
      isOpen: isOpen === 1,
    }),
  );
}

/** Merges the excursions that start in the same chart column into one band. */
export function readExcursionBands(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
  columnSeconds: number,
) {
  // iOS binds integers as REAL, so the divisor needs the cast.
  return sql.queryRows<ExcursionBand & ExcursionCounts>(
    `SELECT kind, min(first_at) AS "from", max(end_at) AS "to", ${COUNT_FIELDS} FROM excursion
     WHERE ${OVERLAP_FILTER} GROUP BY first_at / CAST(?4 AS INTEGER), kind`,
    [sensorId, from, to, columnSeconds],
  );
}

/**
 * Deletes the excursions that overlap the span. Resolves, for each kind that had any,
 * to their counts and to the span widened to contain them.
 */
export async function deleteExcursions(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
) {
  const parameters = [sensorId, from, to];
  const deletedGroups = await sql.queryRows<ExcursionBand & ExcursionCounts>(
    `SELECT kind, min(?2, min(first_at)) AS "from", max(?3, max(last_at)) AS "to", ${COUNT_FIELDS}
     FROM excursion WHERE ${OVERLAP_FILTER} GROUP BY kind`,
    parameters,
  );
  if (deletedGroups.length > 0)
    await sql.runStatement(
      `DELETE FROM excursion WHERE ${OVERLAP_FILTER}`,
      parameters,
    );
  return deletedGroups;
}

export async function insertExcursions(
  sql: SqlConnection,
  sensorId: number,
  excursions: AnnotatedExcursion[],
): Promise<void> {
  await insertRows(sql, {
    table: "excursion",
    sensorId,
    columns: [
      "kind",
      "first_at",
      "last_at",
      "end_at",
      "limit_value",
      "peak_value",
      "peak_at",
      "reading_count",
      "is_open",
      "has_note",
    ],
    rows: excursions.map((excursion) => [
      excursion.kind,
      excursion.firstAt,
      excursion.lastAt,
      excursion.endAt,
      excursion.limitValue,
      excursion.peakValue,
      excursion.peakAt,
      excursion.readingCount,
      Number(excursion.isOpen),
      Number(excursion.notes.length > 0),
    ]),
  });
}
