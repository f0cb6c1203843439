import { group } from "d3-array";
import { insertRows, queryValue } from "@/service/database/sqlHelpers";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";

export function readUnnumberedSpans(sql: SqlConnection, sensorId: number) {
  return sql.queryRows<TimeSpan & { clockShift: number }>(
    `SELECT clock_shift AS clockShift, first_at AS "from", last_at AS "to"
     FROM unnumbered_span WHERE sensor_id = ? ORDER BY first_at`,
    [sensorId],
  );
}

/** True when the sensor has records without a position, dated or set aside. */
export async function hasUnnumberedRecords(
  sql: SqlConnection,
  sensorId: number,
): Promise<boolean> {
  const rows = await sql.queryRows(
    `SELECT 1 FROM unnumbered_span WHERE sensor_id = ?1
     UNION ALL SELECT 1 FROM excluded_record WHERE sensor_id = ?1 LIMIT 1`,
    [sensorId],
  );
  return rows.length > 0;
}

/** Selects the sensors with records that version 1 moved to a later time. */
export async function findShiftedSensorIds(
  sql: SqlConnection,
  sensorIds: number[],
): Promise<number[]> {
  const rows = await sql.queryRows<{ id: number }>(
    `SELECT DISTINCT sensor_id AS id FROM unnumbered_span
     WHERE sensor_id IN (SELECT value FROM json_each(?)) AND clock_shift > 0`,
    [JSON.stringify(sensorIds)],
  );
  return rows.map((row) => row.id);
}

export function countShiftedRecords(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
  clockShift: number,
): Promise<number> {
  return queryValue(
    sql,
    "SELECT count(*) FROM record WHERE sensor_id = ? AND timestamp BETWEEN ? AND ? AND clock_shift = ?",
    [sensorId, from, to, clockShift],
  );
}

/** Widens the span of each shift to include `records`, which are in time order. */
export async function extendUnnumberedSpans(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<void> {
  const groups = [...group(records, (record) => record.clockShift)];
  await insertRows(sql, {
    table: "unnumbered_span",
    sensorId,
    columns: ["clock_shift", "first_at", "last_at"],
    rows: groups.map(([clockShift, shifted]) => [
      clockShift,
      shifted[0].timestamp,
      shifted[shifted.length - 1].timestamp,
    ]),
    onConflict:
      "DO UPDATE SET first_at = min(first_at, excluded.first_at), last_at = max(last_at, excluded.last_at)",
  });
}
