// Counts the records that arrive over Bluetooth, which a restore must tell from its own.
import { readSetting, writeSetting } from "@/service/database/setting.queries";
import { queryValue } from "@/service/database/sqlHelpers";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";

async function readDownloadTotal(sql: SqlConnection): Promise<number> {
  return (await readSetting(sql, "downloadTotal")) ?? 0;
}

/** Call it in the transaction that clears `is_new` for these records. */
export async function addToDownloadTotal(
  sql: SqlConnection,
  recordCount: number,
): Promise<void> {
  const total = await readDownloadTotal(sql);
  await writeSetting(sql, "downloadTotal", total + recordCount);
}

/** Counts the dated records that complete and unfinished downloads have added. */
export async function countDownloadedRecords(
  sql: SqlConnection,
): Promise<number> {
  const unfinishedCount = await queryValue<number>(
    sql,
    "SELECT ifnull(sum(record_count), 0) FROM segment WHERE is_new AND state = 'dated'",
  );
  return (await readDownloadTotal(sql)) + unfinishedCount;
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
