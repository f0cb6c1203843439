import { memoizeRead } from "@/service/database/readCache";
import { HISTORY_INFO_JSON } from "@/service/database/records/historyInfo.queries";
import { queryValue } from "@/service/database/sqlHelpers";
import type { HistoryInfo } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { SensorKind } from "@/types/sensor/sensor.types";
import { decodeProfile, PROFILE_COLUMN_NAMES } from "./sensorProfile.queries";

export function insertSensor(
  sql: SqlConnection,
  kind: SensorKind,
  ownerId: number | null = null,
): Promise<number> {
  return queryValue(
    sql,
    "INSERT INTO sensor (kind, owner_id) VALUES (?, ?) RETURNING id",
    [kind, ownerId],
  );
}

export async function updateSensorKind(
  sql: SqlConnection,
  sensorId: number,
  kind: SensorKind,
): Promise<void> {
  await sql.runStatement("UPDATE sensor SET kind = ? WHERE id = ?", [
    kind,
    sensorId,
  ]);
}

/** Hides a sensor and releases its keys. A job then deletes its data. */
export async function markSensorRemoved(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  await updateSensorKind(sql, sensorId, "removed");
  await sql.runStatement("DELETE FROM sensor_key WHERE sensor_id = ?", [
    sensorId,
  ]);
}

export async function deleteSensor(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  await sql.runStatement("DELETE FROM sensor WHERE id = ?", [sensorId]);
}

export async function readSensorIds(
  sql: SqlConnection,
  kind: SensorKind,
): Promise<number[]> {
  const rows = await sql.queryRows<{ id: number }>(
    "SELECT id FROM sensor WHERE kind = ? ORDER BY id",
    [kind],
  );
  return rows.map((row) => row.id);
}

export type SensorRow = Awaited<ReturnType<typeof querySensorRows>>[number];

async function querySensorRows(sql: SqlConnection, sensorIds: number[]) {
  const rows = await sql.queryRows<{
    id: number;
    kind: SensorKind;
    keys: string;
    history: string;
    spotHistory: string | null;
  }>(
    `SELECT id, kind, ${PROFILE_COLUMN_NAMES}, ${HISTORY_INFO_JSON} AS history,
       (SELECT ${HISTORY_INFO_JSON} FROM sensor WHERE owner_id = owner.id) AS spotHistory,
       (SELECT json_group_array(key) FROM sensor_key WHERE sensor_id = owner.id) AS keys
     FROM sensor AS owner WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [JSON.stringify(sensorIds)],
  );
  return rows.map((row) => ({
    ...decodeProfile(row),
    id: row.id,
    kind: row.kind,
    keys: JSON.parse(row.keys) as string[],
    history: JSON.parse(row.history) as HistoryInfo,
    spotHistory: JSON.parse(row.spotHistory ?? "null") as HistoryInfo | null,
  }));
}

/** Reads the sensors that exist among `sensorIds`, oldest first. */
export const readSensorRows = memoizeRead(querySensorRows);
