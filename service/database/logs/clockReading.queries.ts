import {
  insertRows,
  queryJsonRows,
  queryValue,
} from "@/service/database/sqlHelpers";
import type { ClockReading, ReadingReference } from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";

const READING_COLUMNS = [
  "phone_time_ms",
  "sequence",
  "sensor_time",
  "position",
  "sensor_position",
  "precision_seconds",
  "precedes_restart",
  "has_failed_check",
];

function decodeReading([
  id,
  sequence,
  sensorTime,
  position,
  sensorPosition,
  precisionSeconds,
  precedesRestart,
  hasFailedCheck,
]: number[]): ClockReading {
  return {
    id,
    sequence,
    phoneTime: Math.floor(id / 1000),
    sensorTime,
    position,
    sensorPosition,
    precisionSeconds,
    precedesRestart: precedesRestart === 1,
    hasFailedCheck: hasFailedCheck === null ? null : hasFailedCheck === 1,
  };
}

/** An SQL expression over a row of `log` that gives its readings, in order of position, for `parseReadings`. */
export const READINGS_JSON = `(SELECT json_group_array(json_array(${READING_COLUMNS.join()}))
  FROM (SELECT * FROM clock_reading WHERE log_id = log.id ORDER BY position, sequence))`;

export function parseReadings(json: string): ClockReading[] {
  return (JSON.parse(json) as number[][]).map(decodeReading);
}

const SENSOR_READINGS =
  "clock_reading JOIN log ON log.id = log_id WHERE sensor_id = ?1";

export async function insertReadings(
  sql: SqlConnection,
  logId: number,
  readings: Omit<ClockReading, "phoneTime">[],
): Promise<void> {
  await insertRows(sql, {
    table: "clock_reading",
    columns: ["log_id", ...READING_COLUMNS],
    rows: readings.map((reading) => [
      logId,
      reading.id,
      reading.sequence,
      reading.sensorTime,
      reading.position,
      reading.sensorPosition,
      reading.precisionSeconds,
      Number(reading.precedesRestart),
      reading.hasFailedCheck === null ? null : Number(reading.hasFailedCheck),
    ]),
  });
}

/** Reads readings with the id of their log, in order of that id. Logs that are not yet joined can share one. */
export async function locateReadings(
  sql: SqlConnection,
  sensorId: number,
  readingIds: number[],
): Promise<(ClockReading & { logId: number })[]> {
  const rows = await queryJsonRows<number[]>(
    sql,
    `SELECT json_array(log_id, ${READING_COLUMNS.join()}) AS json FROM ${SENSOR_READINGS}
     AND phone_time_ms IN (SELECT value FROM json_each(?2)) ORDER BY log.id`,
    [sensorId, JSON.stringify(readingIds)],
  );
  return rows.map(([logId, ...fields]) => ({
    ...decodeReading(fields),
    logId,
  }));
}

export async function locateReading(
  sql: SqlConnection,
  sensorId: number,
  readingId: number,
) {
  return (await locateReadings(sql, sensorId, [readingId])).at(0);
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

export async function writeCheckResult(
  sql: SqlConnection,
  sensorId: number,
  readingIds: number[],
  hasFailed: boolean,
): Promise<void> {
  await sql.runStatement(
    `UPDATE clock_reading SET has_failed_check = ?
     WHERE log_id IN (SELECT id FROM log WHERE sensor_id = ?) AND phone_time_ms IN (SELECT value FROM json_each(?))`,
    [Number(hasFailed), sensorId, JSON.stringify(readingIds)],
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
       AND position >= min(?2 + 1, (SELECT max(position) FROM clock_reading WHERE log_id = ?1))
     ORDER BY position, sequence LIMIT 1`,
    [logId, position],
  );
  return reference;
}
