import { group } from "d3-array";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { insertRows } from "./sqlHelpers";

export function readUnnumberedSpans(sql: SqlConnection, sensorId: number) {
  return sql.queryRows<TimeSpan & { clockShift: number }>(
    `SELECT clock_shift AS clockShift, first_at AS "from", last_at AS "to"
     FROM unnumbered_span WHERE sensor_id = ? ORDER BY first_at`,
    [sensorId],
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
