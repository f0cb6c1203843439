import { deleteExcludedRecords } from "@/service/database/excludedRecord.queries";
import {
  readHistoryInfo,
  updateHistoryInfo,
} from "@/service/database/historyInfo.queries";
import type { ExcludedRecord } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { getOriginalKey } from "./knownRecords";

export async function adjustExcludedCount(
  sql: SqlConnection,
  sensorId: number,
  delta: number,
): Promise<void> {
  if (delta === 0) return;
  const { excludedCount } = await readHistoryInfo(sql, sensorId);
  await updateHistoryInfo(sql, sensorId, {
    excludedCount: excludedCount + delta,
  });
}

/** Deletes the excluded records that an incoming record replaces. Keys are built only when there are candidates. */
export async function removeReplacedRecords(
  sql: SqlConnection,
  sensorId: number,
  candidates: (ExcludedRecord & { rowId: number })[],
  getIncomingKeys: () => string[],
): Promise<void> {
  if (candidates.length === 0) return;
  const incomingKeys = new Set(getIncomingKeys());
  const records = candidates.filter((record) =>
    incomingKeys.has(getOriginalKey(record)),
  );
  if (records.length === 0) return;
  await deleteExcludedRecords(
    sql,
    records.map((record) => record.rowId),
  );
  await adjustExcludedCount(sql, sensorId, -records.length);
}
