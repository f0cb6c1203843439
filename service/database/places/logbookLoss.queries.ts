import {
  insertRows,
  queryJsonRows,
  queryValue,
} from "@/service/database/sqlHelpers";
import type { LogbookLoss } from "@/types/place/logbook.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

export function readLogbookLosses(sql: SqlConnection): Promise<LogbookLoss[]> {
  return queryJsonRows(sql, "SELECT content AS json FROM logbook_loss");
}

export async function replaceLogbookLosses(
  sql: SqlConnection,
  losses: LogbookLoss[],
): Promise<void> {
  await sql.runStatement("DELETE FROM logbook_loss");
  await insertRows(sql, {
    table: "logbook_loss",
    columns: ["content"],
    rows: losses.map((loss) => [JSON.stringify(loss)]),
  });
}

export function readNewestRecordTime(sql: SqlConnection): Promise<UnixSeconds> {
  return queryValue(sql, "SELECT ifnull(max(last_record_at), 0) FROM sensor");
}
