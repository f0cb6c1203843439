// Counts the records that arrive over Bluetooth, which a restore must tell from its own.
import { queryValue } from "@/service/database/sqlHelpers";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";

/** A complete download clears `is_new`. This makes the connection keep count of those records. */
export function trackDownloadedRecords(sql: SqlConnection): Promise<void> {
  return sql.executeScript(`
    CREATE TEMP TABLE IF NOT EXISTS reported_total AS SELECT 0 AS record_count;
    CREATE TEMP TRIGGER IF NOT EXISTS segment_reported AFTER UPDATE OF is_new ON main.segment
      WHEN old.is_new AND NOT new.is_new AND new.state = 'dated'
      BEGIN UPDATE reported_total SET record_count = record_count + new.record_count; END;
  `);
}

/** Counts the dated records of unfinished downloads, and of those completed since `trackDownloadedRecords`. */
export function countDownloadedRecords(sql: SqlConnection): Promise<number> {
  return queryValue(
    sql,
    `SELECT (SELECT record_count FROM reported_total) + ifnull(sum(record_count), 0)
     FROM segment WHERE is_new AND state = 'dated'`,
  );
}

/** Counts the spot readings of all devices. */
export function countSpotReadings(
  sql: SqlConnection,
  { from, to }: TimeSpan,
): Promise<number> {
  return queryValue(
    sql,
    "SELECT count(*) FROM record WHERE sensor_id IN (SELECT id FROM sensor WHERE kind = 'spot') AND timestamp BETWEEN ? AND ?",
    [from, to],
  );
}
