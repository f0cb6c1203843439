import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { insertRows } from "./sqlHelpers";

// SQLite parses a JSON array once for each column taken from it, which doubles the cost of an insert.
// So each record travels as one integer: its deviation in seconds from the run's regular step (signed),
// then humidity and temperature (16 bits each, biased so that 0 means null). Most fit 31 bits, which print fastest.
const FIELD_SIZE = 2 ** 16;
const MAX_DEVIATION_SECONDS = 2 ** 20;
const TEMPERATURE_BIAS = 32_768;
const HUMIDITY_BIAS = 1;

/** Consecutive records that share their battery level and clock shift. */
interface PackedRun {
  startAt: UnixSeconds;
  stepSeconds: number;
  batteryPercent: number | null;
  clockShift: number;
  codes: number[];
}

const INSERT_PACKED_RUNS = `
  WITH run AS MATERIALIZED (
    SELECT value ->> 'startAt' AS start_at, value ->> 'stepSeconds' AS step_seconds,
      value ->> 'batteryPercent' AS battery_percent,
      value ->> 'clockShift' AS clock_shift, value -> 'codes' AS codes
    FROM json_each(?2))
  INSERT INTO record (sensor_id, timestamp, temperature, humidity, battery_percent, clock_shift)
  SELECT ?1, start_at + key * step_seconds + (value >> 32), nullif(value & 0xffff, 0) - ${TEMPERATURE_BIAS},
    nullif((value >> 16) & 0xffff, 0) - ${HUMIDITY_BIAS}, battery_percent, clock_shift
  FROM run, json_each(codes)`;

function encodeField(value: number | null, bias: number): number {
  if (value === null) return 0;
  const code = value + bias;
  if (code === 0 || (code & 0xffff) !== code)
    throw new RangeError(
      `value=${value} does not fit 16 bits with bias=${bias}`,
    );
  return code;
}

function computeDeviation(run: PackedRun, timestamp: UnixSeconds): number {
  return timestamp - run.startAt - run.codes.length * run.stepSeconds;
}

function packRecords(records: HistoryRecord[]): PackedRun[] {
  const runs: PackedRun[] = [];
  let run: PackedRun | undefined;
  for (const record of records) {
    const { timestamp, batteryPercent, clockShift } = record;
    if (run?.codes.length === 1) run.stepSeconds = timestamp - run.startAt;
    if (
      !run ||
      run.batteryPercent !== batteryPercent ||
      run.clockShift !== clockShift ||
      Math.abs(computeDeviation(run, timestamp)) > MAX_DEVIATION_SECONDS
    ) {
      run = {
        startAt: timestamp,
        stepSeconds: 0,
        batteryPercent,
        clockShift,
        codes: [],
      };
      runs.push(run);
    }
    const temperature = encodeField(record.temperature, TEMPERATURE_BIAS);
    const humidity = encodeField(record.humidity, HUMIDITY_BIAS);
    run.codes.push(
      (computeDeviation(run, timestamp) * FIELD_SIZE + humidity) * FIELD_SIZE +
        temperature,
    );
  }
  return runs;
}

/** Inserts records, given in time order, at times that have no row. */
export async function insertRecordRows(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<void> {
  await sql.runStatement(INSERT_PACKED_RUNS, [
    sensorId,
    JSON.stringify(packRecords(records)),
  ]);
  await insertRows(sql, {
    table: "record_high",
    sensorId,
    columns: ["timestamp", "temperature", "humidity"],
    rows: records
      .filter((record) => record.high)
      .map(({ timestamp, high }) => [
        timestamp,
        high?.temperature ?? null,
        high?.humidity ?? null,
      ]),
  });
}

async function deleteRows(
  sql: SqlConnection,
  filter: string,
  parameters: (string | number)[],
): Promise<number> {
  await sql.runStatement(`DELETE FROM record_high WHERE ${filter}`, parameters);
  return sql.runStatement(`DELETE FROM record WHERE ${filter}`, parameters);
}

export function deleteRecordRows(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
): Promise<number> {
  return deleteRows(sql, "sensor_id = ? AND timestamp BETWEEN ? AND ?", [
    sensorId,
    from,
    to,
  ]);
}

export function deleteRecordRowsAt(
  sql: SqlConnection,
  sensorId: number,
  timestamps: UnixSeconds[],
): Promise<number> {
  return deleteRows(
    sql,
    "sensor_id = ? AND timestamp IN (SELECT value FROM json_each(?))",
    [sensorId, JSON.stringify(timestamps)],
  );
}
