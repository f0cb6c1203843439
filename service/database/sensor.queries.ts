import { DEFAULT_SPACING } from "@/constants/history";
import type { ClockObservation } from "@/types/history/download.types";
import type { HistoryInfo } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { SensorProfile } from "@/types/sensor/sensor.types";
import { insertRows, queryValue } from "./sqlHelpers";

/** The JSON columns of the `sensor` table. */
interface SensorColumns {
  profile: SensorProfile;
  history_info: HistoryInfo | null;
  checkpoint: unknown;
  clock_observations: ClockObservation[] | null;
}

export async function readSensorColumn<Column extends keyof SensorColumns>(
  sql: SqlConnection,
  sensorId: number,
  column: Column,
): Promise<SensorColumns[Column]> {
  return JSON.parse(
    await queryValue<string>(
      sql,
      `SELECT ifnull(${column}, 'null') FROM sensor WHERE id = ?`,
      [sensorId],
    ),
  );
}

export async function writeSensorColumn<Column extends keyof SensorColumns>(
  sql: SqlConnection,
  sensorId: number,
  column: Column,
  value: SensorColumns[Column],
): Promise<void> {
  await sql.runStatement(`UPDATE sensor SET ${column} = ? WHERE id = ?`, [
    JSON.stringify(value),
    sensorId,
  ]);
}

function createEmptyHistoryInfo(sensorId: number): HistoryInfo {
  return {
    ...DEFAULT_SPACING,
    sensorId,
    isSpotData: false,
    recordCount: 0,
    span: null,
    excludedCount: 0,
    excursionCount: 0,
    unnotedExcursionCount: 0,
  };
}

export async function readHistoryInfo(
  sql: SqlConnection,
  sensorId: number,
): Promise<HistoryInfo> {
  return (
    (await readSensorColumn(sql, sensorId, "history_info")) ??
    createEmptyHistoryInfo(sensorId)
  );
}

export async function updateHistoryInfo(
  sql: SqlConnection,
  sensorId: number,
  changes: Partial<HistoryInfo>,
): Promise<void> {
  await writeSensorColumn(sql, sensorId, "history_info", {
    ...(await readHistoryInfo(sql, sensorId)),
    ...changes,
  });
}

export async function updateSensorProfile(
  sql: SqlConnection,
  sensorId: number,
  changes: Partial<SensorProfile>,
): Promise<void> {
  await writeSensorColumn(sql, sensorId, "profile", {
    ...(await readSensorColumn(sql, sensorId, "profile")),
    ...changes,
  });
}

export async function insertSensor(
  sql: SqlConnection,
  profile: SensorProfile,
): Promise<number> {
  await sql.runStatement("INSERT INTO sensor (profile) VALUES (?)", [
    JSON.stringify(profile),
  ]);
  return queryValue<number>(sql, "SELECT last_insert_rowid()");
}

/** Points each key at `sensorId`, also when it belonged to another sensor. */
export async function assignSensorKeys(
  sql: SqlConnection,
  sensorId: number,
  keys: string[],
): Promise<void> {
  const rows = keys.map((key) => [key]);
  await insertRows(sql, {
    table: "sensor_key",
    sensorId,
    columns: ["key"],
    rows,
    onConflict: "DO UPDATE SET sensor_id = excluded.sensor_id",
  });
}

/** Returns the ids in ascending order. */
export async function findSensorIdsByKeys(
  sql: SqlConnection,
  keys: string[],
): Promise<number[]> {
  const rows = await sql.queryRows<{ id: number }>(
    "SELECT DISTINCT sensor_id AS id FROM sensor_key WHERE key IN (SELECT value FROM json_each(?)) ORDER BY 1",
    [JSON.stringify(keys)],
  );
  return rows.map((row) => row.id);
}

/** Reads one sensor, or all when `sensorId` is null. */
export async function readSensorRows(
  sql: SqlConnection,
  sensorId: number | null,
) {
  const rows = await sql.queryRows<{
    id: number;
    profile: string;
    historyInfo: string;
    keys: string;
  }>(
    `SELECT id, profile, ifnull(history_info, 'null') AS historyInfo,
       (SELECT json_group_array(key) FROM sensor_key WHERE sensor_id = sensor.id) AS keys
     FROM sensor WHERE ?1 IS NULL OR id = ?1`,
    [sensorId],
  );
  return rows.map((row) => ({
    ...(JSON.parse(row.profile) as SensorProfile),
    id: row.id,
    keys: JSON.parse(row.keys) as string[],
    history:
      (JSON.parse(row.historyInfo) as HistoryInfo | null) ??
      createEmptyHistoryInfo(row.id),
  }));
}
