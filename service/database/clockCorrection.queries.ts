import { group } from "d3-array";
import type {
  ClockCorrection,
  HistoryRecord,
} from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { insertRows } from "./sqlHelpers";

export function readClockCorrections(sql: SqlConnection, sensorId: number) {
  return sql.queryRows<ClockCorrection>(
    `SELECT clock_shift AS clockShift, first_at AS "from", last_at AS "to", record_count AS recordCount
     FROM clock_correction WHERE sensor_id = ? ORDER BY first_at`,
    [sensorId],
  );
}

/** Adds newly inserted records, given in time order, to the totals of their shifts. */
export async function addClockCorrections(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<void> {
  const groups = [...group(records, (record) => record.clockShift)];
  await insertRows(sql, {
    table: "clock_correction",
    sensorId,
    columns: ["clock_shift", "first_at", "last_at", "record_count"],
    rows: groups.map(([clockShift, shifted]) => [
      clockShift,
      shifted[0].timestamp,
      shifted[shifted.length - 1].timestamp,
      shifted.length,
    ]),
    onConflict: `DO UPDATE SET first_at = min(first_at, excluded.first_at), last_at = max(last_at, excluded.last_at),
      record_count = record_count + excluded.record_count`,
  });
}
