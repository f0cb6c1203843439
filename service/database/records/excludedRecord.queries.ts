// The records that version 1 or a recovery set aside. They have no position, and so belong to no log.
import { insertRows } from "@/service/database/sqlHelpers";
import type {
  ExcludedRecord,
  HistoryRecord,
} from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";

/** Resolves to the number of records that were not already stored. */
export function insertExcludedRecords(
  sql: SqlConnection,
  sensorId: number,
  records: ExcludedRecord[],
): Promise<number> {
  return insertRows(sql, {
    table: "excluded_record",
    sensorId,
    columns: [
      "sensor_time",
      "temperature",
      "humidity",
      "battery_percent",
      "clock_shift",
      "reason",
      "received_by",
      "high",
    ],
    rows: records.map((record) => [
      record.timestamp - record.clockShift,
      record.temperature,
      record.humidity,
      record.batteryPercent,
      record.clockShift,
      record.reason,
      record.receivedBy,
      record.high ? JSON.stringify(record.high) : null,
    ]),
  });
}

/** Deletes each row that has the stamp and values of one of `records`, and was not received before that one's time. */
export async function deleteExcludedCopies(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<void> {
  const anyRow = await sql.queryRows(
    "SELECT 1 FROM excluded_record WHERE sensor_id = ? LIMIT 1",
    [sensorId],
  );
  if (anyRow.length === 0) return;
  const keys = records.map(
    ({ timestamp, clockShift, temperature, humidity }) => [
      timestamp - clockShift,
      temperature,
      humidity,
      timestamp,
    ],
  );
  await sql.runStatement(
    `DELETE FROM excluded_record WHERE rowid IN (
       SELECT excluded_record.rowid FROM json_each(?2) CROSS JOIN excluded_record
       WHERE sensor_id = ?1 AND sensor_time = value ->> 0 AND temperature IS value ->> 1 AND humidity IS value ->> 2
         AND received_by >= value ->> 3)`,
    [sensorId, JSON.stringify(keys)],
  );
}

export async function readExcludedPage(
  sql: SqlConnection,
  sensorId: number,
  offset: number,
  pageSize: number,
): Promise<ExcludedRecord[]> {
  const rows = await sql.queryRows<
    Omit<ExcludedRecord, "high"> & { high: string | null }
  >(
    `SELECT sensor_time + clock_shift AS timestamp, temperature, humidity, battery_percent AS batteryPercent,
       clock_shift AS clockShift, reason, received_by AS receivedBy, high
     FROM excluded_record WHERE sensor_id = ? ORDER BY sensor_time LIMIT CAST(? AS INTEGER) OFFSET CAST(? AS INTEGER)`,
    [sensorId, pageSize, offset],
  );
  return rows.map(({ high, ...record }) =>
    high ? { ...record, high: JSON.parse(high) } : record,
  );
}

/** Resolves to a row for each reason, with its earliest timestamp and its latest `receivedBy`. */
export function summarizeExcludedRecords(sql: SqlConnection, sensorId: number) {
  return sql.queryRows<
    Pick<ExcludedRecord, "reason" | "timestamp" | "receivedBy"> & {
      recordCount: number;
    }
  >(
    `SELECT reason, count(*) AS recordCount, min(sensor_time + clock_shift) AS timestamp, max(received_by) AS receivedBy
     FROM excluded_record WHERE sensor_id = ? GROUP BY reason`,
    [sensorId],
  );
}
