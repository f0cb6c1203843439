import type { ClockReading, ReadingReference } from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { queryValue } from "./sqlHelpers";

/** An SQL expression over a row of `log` that gives its readings, in order of position, as JSON. */
export const READINGS_JSON = `(SELECT json_group_array(json_object(
  'id', phone_time_ms, 'sequence', sequence, 'phoneTime', phone_time_ms / 1000, 'sensorTime', sensor_time,
  'position', position, 'sensorPosition', sensor_position, 'precisionSeconds', precision_seconds,
  'precedesRestart', json(iif(precedes_restart, 'true', 'false')),
  'hasFailedCheck', json(iif(has_failed_check, 'true', 'false'))))
  FROM (SELECT * FROM clock_reading WHERE log_id = log.id ORDER BY position, sequence))`;

const SENSOR_READINGS =
  "clock_reading JOIN log ON log.id = log_id WHERE sensor_id = ?1";

export async function insertReadings(
  sql: SqlConnection,
  logId: number,
  readings: Omit<ClockReading, "phoneTime">[],
): Promise<void> {
  await sql.runStatement(
    `INSERT OR IGNORE INTO clock_reading
     SELECT ?, value ->> 'id', value ->> 'sequence', value ->> 'sensorTime', value ->> 'position', value ->> 'sensorPosition',
       value ->> 'precisionSeconds', value ->> 'precedesRestart', value ->> 'hasFailedCheck'
     FROM json_each(?)`,
    [logId, JSON.stringify(readings)],
  );
}

/** Resolves to the log that holds a reading, and to the reading's position in it. */
export async function locateReading(
  sql: SqlConnection,
  sensorId: number,
  readingId: number,
) {
  const rows = await sql.queryRows<{ logId: number; position: number }>(
    `SELECT log_id AS logId, position FROM ${SENSOR_READINGS} AND phone_time_ms = ?2 ORDER BY log_id LIMIT 1`,
    [sensorId, readingId],
  );
  return rows.at(0);
}

export function readLatestSequence(sql: SqlConnection, sensorId: number) {
  return queryValue<number>(
    sql,
    `SELECT ifnull(max(sequence), 0) FROM ${SENSOR_READINGS}`,
    [sensorId],
  );
}

export async function readReadingPositions(
  sql: SqlConnection,
  logId: number,
): Promise<number[]> {
  const query =
    "SELECT json_group_array(position) FROM clock_reading WHERE log_id = ?";
  return JSON.parse(await queryValue<string>(sql, query, [logId]));
}

export async function markChecksFailed(
  sql: SqlConnection,
  sensorId: number,
  readingIds: number[],
): Promise<void> {
  await sql.runStatement(
    `UPDATE clock_reading SET has_failed_check = 1
     WHERE log_id IN (SELECT id FROM log WHERE sensor_id = ?) AND phone_time_ms IN (SELECT value FROM json_each(?))`,
    [sensorId, JSON.stringify(readingIds)],
  );
}

/** Resolves to the log's first reading after `position`, or else to its last. */
export async function readNextReading(
  sql: SqlConnection,
  logId: number,
  position: number,
) {
  const [reference] = await sql.queryRows<ReadingReference>(
    `SELECT phone_time_ms AS readingId, position FROM clock_reading WHERE log_id = ?1
     ORDER BY position <= ?2, abs(position - ?2) LIMIT 1`,
    [logId, position],
  );
  return reference;
}
