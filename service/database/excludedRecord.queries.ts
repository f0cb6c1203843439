import type {
  ExcludedRecord,
  ExclusionReason,
  SensorRecord,
} from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { insertRows } from "./sqlHelpers";

const VALUE_COLUMNS = [
  "sensor_time",
  "temperature",
  "humidity",
  "battery_percent",
];
const VALUE_FIELDS = "temperature, humidity, battery_percent AS batteryPercent";
const EXCLUDED_FIELDS = `sensor_time + clock_shift AS timestamp, ${VALUE_FIELDS}, clock_shift AS clockShift, reason`;

/** A received record that awaits dating. `knownShift` is set when it is already stored. */
export interface PendingRecord extends SensorRecord {
  knownShift: number | null;
}

/** Resolves to the number of records that were not already stored. */
export function insertExcludedRecords(
  sql: SqlConnection,
  sensorId: number,
  records: ExcludedRecord[],
): Promise<number> {
  return insertRows(sql, {
    table: "excluded_record",
    sensorId,
    columns: [...VALUE_COLUMNS, "clock_shift", "reason"],
    rows: records.map(
      ({
        timestamp,
        temperature,
        humidity,
        batteryPercent,
        clockShift,
        reason,
      }) => [
        timestamp - clockShift,
        temperature,
        humidity,
        batteryPercent,
        clockShift,
        reason,
      ],
    ),
  });
}

export function readExcludedRecordsAt(
  sql: SqlConnection,
  sensorId: number,
  sensorTimes: UnixSeconds[],
) {
  return sql.queryRows<ExcludedRecord & { rowId: number }>(
    `SELECT rowid AS rowId, ${EXCLUDED_FIELDS} FROM excluded_record
     WHERE sensor_id = ? AND sensor_time IN (SELECT value FROM json_each(?))`,
    [sensorId, JSON.stringify(sensorTimes)],
  );
}

export async function deleteExcludedRecords(
  sql: SqlConnection,
  rowIds: number[],
): Promise<void> {
  await sql.runStatement(
    "DELETE FROM excluded_record WHERE rowid IN (SELECT value FROM json_each(?))",
    [JSON.stringify(rowIds)],
  );
}

/** Excluded records, followed by the pending ones that are not stored anywhere else. */
const UNCHARTED_RECORDS = `
  SELECT ${EXCLUDED_FIELDS} FROM excluded_record WHERE sensor_id = ?1
  UNION ALL
  SELECT sensor_time, ${VALUE_FIELDS}, 0, 'pending' FROM pending_record WHERE sensor_id = ?1 AND known_shift IS NULL`;

export function readExcludedPage(
  sql: SqlConnection,
  sensorId: number,
  offset: number,
  pageSize: number,
) {
  return sql.queryRows<ExcludedRecord>(
    `${UNCHARTED_RECORDS} LIMIT CAST(?2 AS INTEGER) OFFSET CAST(?3 AS INTEGER)`,
    [sensorId, pageSize, offset],
  );
}

export function countExcludedByReason(sql: SqlConnection, sensorId: number) {
  return sql.queryRows<{ reason: ExclusionReason; recordCount: number }>(
    `SELECT reason, count(*) AS recordCount FROM (${UNCHARTED_RECORDS}) GROUP BY reason`,
    [sensorId],
  );
}

/** Resolves to the number of records that were not already pending. */
export function insertPendingRecords(
  sql: SqlConnection,
  sensorId: number,
  records: PendingRecord[],
): Promise<number> {
  return insertRows(sql, {
    table: "pending_record",
    sensorId,
    columns: [...VALUE_COLUMNS, "known_shift"],
    rows: records.map((record) => [
      record.timestamp,
      record.temperature,
      record.humidity,
      record.batteryPercent,
      record.knownShift,
    ]),
  });
}

/** Counts the not yet stored records among the `rowCount` most recently inserted pending ones. */
export async function countLatestPendingRecords(
  sql: SqlConnection,
  rowCount: number,
): Promise<number> {
  const [{ recordCount }] = await sql.queryRows<{ recordCount: number }>(
    `SELECT count(*) - count(known_shift) AS recordCount
     FROM (SELECT known_shift FROM pending_record ORDER BY arrival_index DESC LIMIT CAST(? AS INTEGER))`,
    [rowCount],
  );
  return recordCount;
}

/** Returns the records in order of arrival. */
export function readPendingRecords(sql: SqlConnection, sensorId: number) {
  return sql.queryRows<PendingRecord>(
    `SELECT sensor_time AS timestamp, ${VALUE_FIELDS}, known_shift AS knownShift
     FROM pending_record WHERE sensor_id = ? ORDER BY arrival_index`,
    [sensorId],
  );
}
