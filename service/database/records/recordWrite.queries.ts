import { insertRows } from "@/service/database/sqlHelpers";
import type { RecordColumns, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { sliceColumns } from "@/utils/sensor/recordColumns";
import { packRecords } from "./packRecords";

/** Inserts records, given in time order, at times that have no row. */
export async function insertRecordRows(
  sql: SqlConnection,
  sensorId: number,
  columns: RecordColumns,
): Promise<void> {
  const { timestamps, highs = [] } = columns;
  const insert = packRecords(sensorId, columns);
  if (!insert) {
    const middle = Math.floor(timestamps.length / 2);
    await insertRecordRows(sql, sensorId, sliceColumns(columns, 0, middle));
    return insertRecordRows(sql, sensorId, sliceColumns(columns, middle));
  }
  await sql.runStatement(insert.statement, insert.parameters);
  await insertRows(sql, {
    table: "record_high",
    sensorId,
    columns: ["timestamp", "temperature", "humidity"],
    rows: highs.flatMap((high, index) =>
      high ? [[timestamps[index], high.temperature, high.humidity]] : [],
    ),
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
