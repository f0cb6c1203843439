// These queries assume no row to exist that another row refers to.
import { queryJsonRows } from "@/service/database/sqlHelpers";
import type { Segment } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

const IN_SPAN = "sensor_id = ?1 AND timestamp BETWEEN ?2 AND ?3";

/** An SQL expression over a row of `record` that gives the log of its segment, or null. */
const OWNING_LOG_ID = `(
  SELECT iif(first_at <= timestamp, log_id, NULL) FROM segment
  WHERE sensor_id = ?1 AND state = 'dated' AND last_at >= timestamp ORDER BY last_at LIMIT 1)`;

export interface SegmentCondition extends TimeSpan {
  id: number;
  sensorId: number;
  state: Segment["state"];
  isVerified: number;
  hasPayload: number;
  /** It has all its records, and a log with a clock reading. */
  isWhole: number;
}

export function readSegmentIds(sql: SqlConnection, sensorId: number) {
  return queryJsonRows<number>(
    sql,
    "SELECT id AS json FROM segment WHERE sensor_id = ?",
    [sensorId],
  );
}

export async function readSegmentCondition(
  sql: SqlConnection,
  segmentId: number,
): Promise<SegmentCondition> {
  const [condition] = await sql.queryRows<SegmentCondition>(
    `SELECT id, sensor_id AS sensorId, first_at AS "from", last_at AS "to", state,
       doubt_cause IS NULL AND planned_runs IS NULL AS isVerified,
       segment_id IS NOT NULL AS hasPayload,
       EXISTS (SELECT 1 FROM clock_reading JOIN log ON log.id = log_id WHERE log_id = segment.log_id) AND iif(
         state = 'dated',
         record_count = (SELECT count(*) FROM record WHERE sensor_id = segment.sensor_id AND timestamp BETWEEN first_at AND last_at),
         segment_id IS NOT NULL) AS isWhole
     FROM segment LEFT JOIN segment_payload ON segment_id = id WHERE id = ?`,
    [segmentId],
  );
  return condition;
}

/** Finds the times of the rows that belong to no segment and to no unnumbered span. */
export function findOrphanTimes(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
) {
  return queryJsonRows<UnixSeconds>(
    sql,
    `SELECT timestamp AS json FROM record WHERE ${IN_SPAN} AND ${OWNING_LOG_ID} IS NULL AND NOT EXISTS (
       SELECT 1 FROM unnumbered_span
       WHERE sensor_id = ?1 AND clock_shift = record.clock_shift AND timestamp BETWEEN first_at AND last_at)`,
    [sensorId, from, to],
  );
}

/** Deletes the rows without highest values of a device that logs ranges, unless their own log holds none. */
export async function deleteIncompleteRanges(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
): Promise<void> {
  await sql.runStatement(
    `DELETE FROM record WHERE ${IN_SPAN}
     AND EXISTS (SELECT 1 FROM log WHERE sensor_id = ?1 AND range_seconds > 0 UNION ALL SELECT 1 FROM record_high WHERE sensor_id = ?1)
     AND NOT EXISTS (SELECT 1 FROM record_high WHERE sensor_id = ?1 AND timestamp = record.timestamp)
     AND NOT EXISTS (SELECT 1 FROM log WHERE id = ${OWNING_LOG_ID} AND range_seconds = 0)`,
    [sensorId, from, to],
  );
}

/** Deletes the rows whose log or segment is gone, and has the next download ask for everything. */
export async function resetCheckpoints(sql: SqlConnection): Promise<void> {
  await sql.executeScript(`
    DELETE FROM log WHERE id NOT IN (SELECT log_id FROM clock_reading);
    DELETE FROM clock_reading WHERE log_id NOT IN (SELECT id FROM log);
    DELETE FROM segment_payload WHERE segment_id NOT IN (SELECT id FROM segment);
    UPDATE log SET received_ranges = '[]';
    UPDATE sensor SET last_download_at = NULL;
  `);
}
