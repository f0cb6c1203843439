import { group, sort } from "d3-array";
import { queryValue } from "@/service/database/sqlHelpers";
import type { LogPoint, LogTraits, SensorLog } from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { READINGS_JSON, parseReadings } from "./clockReading.queries";
import { readSegments } from "./segment.queries";

type LogRow = Omit<SensorLog, "readings" | "segments">;

const LOG_FIELDS = `'id', id,
  'traits', json_object('powerLoss', power_loss, 'numbering', numbering, 'rangeSeconds', range_seconds),
  'startPosition', start_position, 'receivedRanges', json(received_ranges), 'landmarks', json(landmarks),
  'hasChanged', json(iif(has_changed, 'true', 'false'))`;

/** Reads a sensor's logs with their readings, oldest first. Every phone arrives at the same order. */
export async function readLogReadings(
  sql: SqlConnection,
  sensorId: number,
): Promise<Omit<SensorLog, "segments">[]> {
  const rows = await sql.queryRows<{ json: string; readings: string }>(
    `SELECT json_object(${LOG_FIELDS}) AS json, ${READINGS_JSON} AS readings FROM log WHERE sensor_id = ?
     ORDER BY (SELECT min(sequence) FROM clock_reading WHERE log_id = log.id),
       (SELECT min(phone_time_ms) FROM clock_reading WHERE log_id = log.id), id`,
    [sensorId],
  );
  return rows.map(({ json, readings }) => ({
    ...JSON.parse(json),
    readings: parseReadings(readings),
  }));
}

/** Reads everything about a sensor's logs but their records, oldest first. */
export async function readLogs(
  sql: SqlConnection,
  sensorId: number,
): Promise<SensorLog[]> {
  const segments = await readSegments(sql, sensorId);
  const segmentsByLog = group(
    sort(segments, (segment) => segment.firstPosition),
    (segment) => segment.logId,
  );
  return (await readLogReadings(sql, sensorId)).map((log) => ({
    ...log,
    segments: segmentsByLog.get(log.id) ?? [],
  }));
}

export async function readLogRow(
  sql: SqlConnection,
  logId: number,
): Promise<LogRow> {
  const query = `SELECT json_object(${LOG_FIELDS}) FROM log WHERE id = ?`;
  return JSON.parse(await queryValue<string>(sql, query, [logId]));
}

export async function readLogRows(
  sql: SqlConnection,
  sensorId: number,
): Promise<LogRow[]> {
  const query = `SELECT json_group_array(json_object(${LOG_FIELDS})) FROM log WHERE sensor_id = ?`;
  return JSON.parse(await queryValue<string>(sql, query, [sensorId]));
}

export function insertLog(
  sql: SqlConnection,
  sensorId: number,
  { powerLoss, numbering, rangeSeconds = 0 }: LogTraits,
  landmarks: LogPoint[],
): Promise<number> {
  return queryValue(
    sql,
    "INSERT INTO log (sensor_id, power_loss, numbering, range_seconds, landmarks) VALUES (?, ?, ?, ?, ?) RETURNING id",
    [sensorId, powerLoss, numbering, rangeSeconds, JSON.stringify(landmarks)],
  );
}

export async function updateLog(
  sql: SqlConnection,
  log: LogRow,
): Promise<void> {
  await sql.runStatement(
    "UPDATE log SET start_position = ?, received_ranges = ?, landmarks = ?, has_changed = ? WHERE id = ?",
    [
      log.startPosition,
      JSON.stringify(log.receivedRanges),
      JSON.stringify(log.landmarks),
      Number(log.hasChanged),
      log.id,
    ],
  );
}

/** Clears `hasChanged` of a log that has no other to be compared with. Resolves to false unless the sensor has exactly one. */
export async function markOnlyLogCompared(
  sql: SqlConnection,
  sensorId: number,
): Promise<boolean> {
  const changedCount = await sql.runStatement(
    "UPDATE log SET has_changed = 0 WHERE sensor_id = ?1 AND (SELECT count(*) FROM log WHERE sensor_id = ?1) = 1",
    [sensorId],
  );
  return changedCount > 0;
}

/** Adds `offset` to the positions and stamps of a log's readings and segments, gives them to another log, and deletes it. */
export async function moveLogContents(
  sql: SqlConnection,
  sourceId: number,
  targetId: number,
  offset: LogPoint,
): Promise<void> {
  const parameters = [sourceId, targetId, offset.position, offset.sensorTime];
  await sql.runStatement(
    `UPDATE OR IGNORE clock_reading SET log_id = ?2, position = position + ?3, sensor_time = sensor_time + ?4
     WHERE log_id = ?1`,
    parameters,
  );
  await sql.runStatement(
    `UPDATE segment SET log_id = ?2, first_position = first_position + ?3, last_position = last_position + ?3,
       first_stamp = first_stamp + ?4
     WHERE log_id = ?1`,
    parameters,
  );
  await sql.runStatement("DELETE FROM log WHERE id = ?", [sourceId]);
}
