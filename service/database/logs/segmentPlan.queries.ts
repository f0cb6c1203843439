import { MAX_BATCH_PAGE_COUNT } from "@/constants/history";
import { queryValue } from "@/service/database/sqlHelpers";
import type { DatingPlan, Segment } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { querySegments } from "./segment.queries";

const PLANNED_FILTER = "segment.sensor_id = ?1 AND planned_runs IS NOT NULL";

export async function writeDatingPlan(
  sql: SqlConnection,
  { changes, confirmations }: DatingPlan,
): Promise<void> {
  const runsById = changes.map(({ id, runs }) => [id, runs]);
  await sql.runStatement(
    "UPDATE segment SET planned_runs = value FROM json_each(?) WHERE segment.id = key",
    [JSON.stringify(Object.fromEntries(runsById))],
  );
  if (confirmations.length === 0) return;
  await sql.runStatement(
    `UPDATE segment SET dating_key = value ->> 'datingKey', doubt_cause = value ->> '$.doubt.cause',
       doubt_seconds = value ->> '$.doubt.seconds', planned_runs = NULL
     FROM json_each(?) WHERE segment.id = value ->> 'id'`,
    [JSON.stringify(confirmations)],
  );
}

/** Dated segments come first, since their rows must make room for the others. */
export function readNextPlannedSegments(sql: SqlConnection, sensorId: number) {
  return querySegments(
    sql,
    `${PLANNED_FILTER} ORDER BY state != 'dated', log_id, first_position LIMIT ${MAX_BATCH_PAGE_COUNT}`,
    [sensorId],
  );
}

export function countPlannedSegments(sql: SqlConnection, sensorId: number) {
  const query = `SELECT count(*) FROM segment WHERE ${PLANNED_FILTER}`;
  return queryValue<number>(sql, query, [sensorId]);
}

/** True when no rows are in the span or planned, and the sensor has no records outside this log that new ones could repeat. */
export async function isSpanFree(
  sql: SqlConnection,
  { sensorId, logId }: Pick<Segment, "sensorId" | "logId">,
  { from, to }: TimeSpan,
): Promise<boolean> {
  const conflicts = await sql.queryRows(
    `SELECT 1 FROM segment WHERE ${PLANNED_FILTER}
     UNION ALL SELECT 1 FROM segment WHERE log_id IN (SELECT id FROM log WHERE sensor_id = ?1 AND id != ?2)
     UNION ALL SELECT 1 FROM unnumbered_span WHERE sensor_id = ?1
     UNION ALL SELECT 1 FROM excluded_record WHERE sensor_id = ?1
     UNION ALL SELECT 1 FROM segment WHERE sensor_id = ?1 AND last_at >= ?3 AND first_at <= ?4 AND state = 'dated'
     LIMIT 1`,
    [sensorId, logId, from, to],
  );
  return conflicts.length === 0;
}
