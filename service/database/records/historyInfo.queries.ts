import { DEFAULT_STEP_SECONDS } from "@/constants/history";
import { queryValue } from "@/service/database/sqlHelpers";
import type { HistoryInfo } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { AppError } from "@/utils/async/appError";

/** An SQL expression over a row of `sensor` that gives its `HistoryInfo` as JSON. */
export const HISTORY_INFO_JSON = `json_object(
  'sensorId', id,
  'isSpotData', json(iif(kind = 'spot', 'true', 'false')),
  'recordCount', record_count,
  'span', json(iif(first_record_at IS NULL, NULL, json_object('from', first_record_at, 'to', last_record_at))),
  'medianStepSeconds', ifnull(median_step_seconds, ${DEFAULT_STEP_SECONDS}),
  'excludedCount', excluded_count)`;

async function findHistoryInfo(
  sql: SqlConnection,
  column: "id" | "owner_id",
  sensorId: number,
): Promise<HistoryInfo | null> {
  const [row] = await sql.queryRows<{ history: string }>(
    `SELECT ${HISTORY_INFO_JSON} AS history FROM sensor WHERE ${column} = ?`,
    [sensorId],
  );
  return row ? JSON.parse(row.history) : null;
}

/** For a device, this describes its log and never its spot readings. */
export async function readHistoryInfo(
  sql: SqlConnection,
  sensorId: number,
): Promise<HistoryInfo> {
  const history = await findHistoryInfo(sql, "id", sensorId);
  if (!history)
    throw new AppError("unexpected", `No sensor has sensorId=${sensorId}`);
  return history;
}

/** Describes a device's spot readings, which are stored under a `sensorId` of their own. */
export function readSpotHistoryInfo(sql: SqlConnection, sensorId: number) {
  return findHistoryInfo(sql, "owner_id", sensorId);
}

export async function isSpotHistory(
  sql: SqlConnection,
  sensorId: number,
): Promise<boolean> {
  const query = "SELECT 1 FROM sensor WHERE id = ? AND kind = 'spot'";
  return (await sql.queryRows(query, [sensorId])).length > 0;
}

/** Updates the cached count and span after a write. A null `medianStepSeconds` keeps the stored one. */
export async function updateRecordTotals(
  sql: SqlConnection,
  sensorId: number,
  countDelta: number,
  medianStepSeconds: number | null,
): Promise<void> {
  await sql.runStatement(
    `UPDATE sensor SET
       record_count = record_count + ?2,
       first_record_at = (SELECT min(timestamp) FROM record WHERE sensor_id = ?1),
       last_record_at = (SELECT max(timestamp) FROM record WHERE sensor_id = ?1),
       median_step_seconds = ifnull(?3, median_step_seconds)
     WHERE id = ?1`,
    [sensorId, countDelta, medianStepSeconds],
  );
}

export async function clearRecordTotals(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  await sql.runStatement(
    "UPDATE sensor SET record_count = 0, first_record_at = NULL, last_record_at = NULL WHERE id = ?",
    [sensorId],
  );
}

export async function updateHistoryInfo(
  sql: SqlConnection,
  sensorId: number,
  counts: Partial<Pick<HistoryInfo, "excludedCount">>,
): Promise<void> {
  await sql.runStatement(
    `UPDATE sensor SET
       excluded_count = ifnull(?2 ->> 'excludedCount', excluded_count)
     WHERE id = ?1`,
    [sensorId, JSON.stringify(counts)],
  );
}

/** Counts the records of all histories. */
export function readRecordTotal(sql: SqlConnection): Promise<number> {
  return queryValue(
    sql,
    "SELECT ifnull(sum(record_count), 0) FROM sensor WHERE kind NOT IN ('staged', 'removed')",
  );
}
