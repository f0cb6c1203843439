import {
  queryJsonRows,
  queryValue,
  replaceJsonRows,
} from "@/service/database/sqlHelpers";
import type { LogbookLoss } from "@/types/place/logbook.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

export function readLogbookLosses(sql: SqlConnection): Promise<LogbookLoss[]> {
  return queryJsonRows(sql, "SELECT content AS json FROM logbook_loss");
}

export function replaceLogbookLosses(
  sql: SqlConnection,
  losses: LogbookLoss[],
): Promise<void> {
  return replaceJsonRows(sql, "logbook_loss", losses);
}

export function readNewestRecordTime(sql: SqlConnection): Promise<UnixSeconds> {
  return queryValue(sql, "SELECT ifnull(max(last_record_at), 0) FROM sensor");
}
