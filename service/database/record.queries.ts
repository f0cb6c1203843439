import { RECORD_PAGE_SIZE } from "@/constants/history";
import type {
  HistoryRecord,
  MeasurementColumns,
  RecordColumns,
  TimeSpan,
} from "@/types/history/record.types";
import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { convertColumnsToRecords } from "@/utils/sensor/recordColumns";
import { insertRows } from "./sqlHelpers";

const MEASUREMENT_COLUMNS = {
  timestamps: "timestamp",
  temperatures: "temperature",
  humidities: "humidity",
};
const RECORD_COLUMNS = {
  ...MEASUREMENT_COLUMNS,
  batteryPercents: "battery_percent",
  clockShifts: "clock_shift",
};
const SPAN_FILTER =
  "sensor_id = ? AND timestamp BETWEEN ? AND ? ORDER BY timestamp";

/** Returns each column as one JSON array, which crosses the native boundary far faster than rows. */
async function queryColumns<Columns>(
  sql: SqlConnection,
  columnNames: Record<keyof Columns, string>,
  filter: string,
  parameters: SqlValue[],
): Promise<Columns> {
  const aggregates = Object.entries(columnNames).map(
    ([alias, column]) => `json_group_array(${column}) AS ${alias}`,
  );
  const [row] = await sql.queryRows<Record<string, string>>(
    `SELECT ${aggregates.join()} FROM (SELECT ${Object.values(columnNames).join()} FROM record WHERE ${filter})`,
    parameters,
  );
  return Object.fromEntries(
    Object.entries(row).map(([alias, json]) => [alias, JSON.parse(json)]),
  ) as Columns;
}

export function readMeasurements(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
) {
  return queryColumns<MeasurementColumns>(
    sql,
    MEASUREMENT_COLUMNS,
    SPAN_FILTER,
    [sensorId, from, to],
  );
}

/** Reads the first `pageSize` records of the span. */
export function readRecordPage(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
  pageSize = RECORD_PAGE_SIZE,
) {
  const filter = `${SPAN_FILTER} LIMIT CAST(? AS INTEGER)`;
  return queryColumns<RecordColumns>(sql, RECORD_COLUMNS, filter, [
    sensorId,
    from,
    to,
    pageSize,
  ]);
}

export async function readRecordsAt(
  sql: SqlConnection,
  sensorId: number,
  timestamps: UnixSeconds[],
): Promise<HistoryRecord[]> {
  if (timestamps.length === 0) return [];
  const filter =
    "sensor_id = ? AND timestamp IN (SELECT value FROM json_each(?))";
  return convertColumnsToRecords(
    await queryColumns<RecordColumns>(sql, RECORD_COLUMNS, filter, [
      sensorId,
      JSON.stringify(timestamps),
    ]),
  );
}

/** Reads the last record before the span and the first one after it. */
export async function readAdjacentRecords(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
) {
  const select = `SELECT timestamp, temperature, humidity, battery_percent AS batteryPercent, clock_shift AS clockShift
    FROM record WHERE sensor_id = ?1`;
  const rows = await sql.queryRows<HistoryRecord>(
    `SELECT * FROM (${select} AND timestamp < ?2 ORDER BY timestamp DESC LIMIT 1)
     UNION ALL SELECT * FROM (${select} AND timestamp > ?3 ORDER BY timestamp LIMIT 1)`,
    [sensorId, from, to],
  );
  return {
    previous: rows.find((row) => row.timestamp < from) ?? null,
    next: rows.find((row) => row.timestamp > to) ?? null,
  };
}

/** A row that exists keeps its values; only a null quantity is filled in. */
export async function upsertRecords(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<void> {
  await insertRows(sql, {
    table: "record",
    sensorId,
    columns: Object.values(RECORD_COLUMNS),
    rows: records.map((record) => [
      record.timestamp,
      record.temperature,
      record.humidity,
      record.batteryPercent,
      record.clockShift,
    ]),
    onConflict: `DO UPDATE SET temperature = ifnull(temperature, excluded.temperature), humidity = ifnull(humidity, excluded.humidity)`,
  });
}
