import { RECORD_PAGE_SIZE } from "@/constants/history";
import type {
  HistoryRecord,
  MeasurementColumns,
  RecordColumns,
  RecordWindow,
  TimeSpan,
} from "@/types/history/record.types";
import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import type {
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import { convertColumnsToRecords } from "@/utils/sensor/recordColumns";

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
  "sensor_id = ?1 AND timestamp BETWEEN ?2 AND ?3 ORDER BY timestamp";
const PAGE_FILTER = `${SPAN_FILTER} LIMIT CAST(?4 AS INTEGER)`;
const PREVIOUS_TIME =
  "(SELECT max(timestamp) FROM record WHERE sensor_id = ?1 AND timestamp < ?2)";
const NEXT_TIME =
  "(SELECT min(timestamp) FROM record WHERE sensor_id = ?1 AND timestamp > ?3)";

/** Returns each column as one JSON array, which crosses the native boundary far faster than rows. */
async function queryColumns<Columns extends MeasurementColumns>(
  sql: SqlConnection,
  columnNames: Partial<Record<keyof Columns, string>>,
  filter: string,
  parameters: SqlValue[],
  extraColumns: string[] = [],
): Promise<Columns> {
  const aggregates = Object.entries(columnNames).map(
    ([alias, column]) => `json_group_array(${column}) AS ${alias}`,
  );
  const [{ highs, ...row }] = await sql.queryRows<Record<string, string>>(
    `SELECT ${[...aggregates, ...extraColumns].join()},
       (SELECT json_group_array(json_array(timestamp, json_object('temperature', temperature, 'humidity', humidity)))
        FROM (SELECT * FROM record_high WHERE ${filter})) AS highs
     FROM (SELECT ${Object.values(columnNames).join()} FROM record WHERE ${filter})`,
    parameters,
  );
  const columns = Object.fromEntries(
    Object.entries(row).map(([alias, json]) => [alias, JSON.parse(json)]),
  ) as Columns;
  const highsByTime = new Map<UnixSeconds, Measurement>(JSON.parse(highs));
  if (highsByTime.size > 0)
    columns.highs = columns.timestamps.map(
      (timestamp) => highsByTime.get(timestamp) ?? null,
    );
  return columns;
}

/** Returns SQL for the columns `preceding` and `following`. The arguments are SQL expressions. */
function selectAdjacentTimestamps(from: string, to: string, count: string) {
  const selectSide = (condition: string, order: string) =>
    `(SELECT json_group_array(timestamp) FROM (SELECT timestamp FROM record
      WHERE sensor_id = ?1 AND ${condition} ORDER BY timestamp ${order} LIMIT CAST(${count} AS INTEGER)))`;
  return [
    `${selectSide(`timestamp < ${from}`, "DESC")} AS "preceding"`,
    `${selectSide(`timestamp > ${to}`, "ASC")} AS "following"`,
  ];
}

async function queryWindow(
  sql: SqlConnection,
  filter: string,
  adjacentColumns: string[],
  parameters: SqlValue[],
): Promise<RecordWindow> {
  const window = await queryColumns<RecordWindow>(
    sql,
    MEASUREMENT_COLUMNS,
    filter,
    parameters,
    adjacentColumns,
  );
  window.preceding.reverse();
  return window;
}

/** Reads the span's measurements, and up to `contextCount` timestamps on each side. */
export function readMeasurements(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
  contextCount: number,
) {
  return queryWindow(
    sql,
    SPAN_FILTER,
    selectAdjacentTimestamps("?2", "?3", "?4"),
    [sensorId, from, to, contextCount],
  );
}

/** Like `readMeasurements`, for the last record before `time`. */
export function readMeasurementBefore(
  sql: SqlConnection,
  sensorId: number,
  time: UnixSeconds,
  contextCount: number,
) {
  return queryWindow(
    sql,
    `sensor_id = ?1 AND timestamp = ${PREVIOUS_TIME}`,
    selectAdjacentTimestamps(PREVIOUS_TIME, PREVIOUS_TIME, "?3"),
    [sensorId, time, contextCount],
  );
}

/** Reads the first `pageSize` records of the span. */
export function readRecordPage(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
  pageSize = RECORD_PAGE_SIZE,
) {
  return queryColumns<RecordColumns>(sql, RECORD_COLUMNS, PAGE_FILTER, [
    sensorId,
    from,
    to,
    pageSize,
  ]);
}

/** Reads only the times of the span's records. */
export function readRecordTimes(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
): Promise<Pick<RecordColumns, "timestamps" | "clockShifts">> {
  const { timestamps, clockShifts } = RECORD_COLUMNS;
  return queryColumns<RecordColumns>(
    sql,
    { timestamps, clockShifts },
    SPAN_FILTER,
    [sensorId, from, to],
  );
}

/** Finds the bounds and count of the first page of the span. Resolves to null when it has no records. */
export async function findPageSpan(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
) {
  const [page] = await sql.queryRows<TimeSpan & { recordCount: number }>(
    `SELECT min(timestamp) AS "from", max(timestamp) AS "to", count(*) AS recordCount
     FROM (SELECT timestamp FROM record WHERE ${PAGE_FILTER})`,
    [sensorId, from, to, RECORD_PAGE_SIZE],
  );
  return page.recordCount > 0 ? page : null;
}

export async function readRecordsAt(
  sql: SqlConnection,
  sensorId: number,
  timestamps: UnixSeconds[],
): Promise<HistoryRecord[]> {
  if (timestamps.length === 0) return [];
  const filter =
    "sensor_id = ?1 AND timestamp IN (SELECT value FROM json_each(?2))";
  return convertColumnsToRecords(
    await queryColumns<RecordColumns>(sql, RECORD_COLUMNS, filter, [
      sensorId,
      JSON.stringify(timestamps),
    ]),
  );
}

/** Reads, in ascending order, up to `count` timestamps before the span and as many after it. */
export async function readAdjacentTimestamps(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
  count: number,
): Promise<Record<"preceding" | "following", UnixSeconds[]>> {
  const [row] = await sql.queryRows<{ preceding: string; following: string }>(
    `SELECT ${selectAdjacentTimestamps("?2", "?3", "?4").join()}`,
    [sensorId, from, to, count],
  );
  return {
    preceding: JSON.parse(row.preceding).reverse(),
    following: JSON.parse(row.following),
  };
}

/** Reads the last record before the span and the first one after it. */
export async function readAdjacentRecords(
  sql: SqlConnection,
  sensorId: number,
  span: TimeSpan,
) {
  const records = convertColumnsToRecords(
    await queryColumns<RecordColumns>(
      sql,
      RECORD_COLUMNS,
      `sensor_id = ?1 AND timestamp IN (${PREVIOUS_TIME}, ${NEXT_TIME})`,
      [sensorId, span.from, span.to],
    ),
  );
  return {
    previous: records.find(({ timestamp }) => timestamp < span.from) ?? null,
    next: records.find(({ timestamp }) => timestamp > span.to) ?? null,
  };
}
