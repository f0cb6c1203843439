import type { SqlConnection } from "@/types/platform/database.types";

/** Points each key at `sensorId`, also when it belonged to another sensor. Null marks the keys as ambiguous. */
export async function assignSensorKeys(
  sql: SqlConnection,
  sensorId: number | null,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  await sql.runStatement(
    "REPLACE INTO sensor_key (key, sensor_id) SELECT value, ? FROM json_each(?)",
    [sensorId, JSON.stringify(keys)],
  );
}

/** Reads the stored ones among `keys`, oldest sensor first. `sensorId` is null for an ambiguous key. */
export function readKeyOwners(sql: SqlConnection, keys: string[]) {
  return sql.queryRows<{ key: string; sensorId: number | null }>(
    "SELECT key, sensor_id AS sensorId FROM sensor_key WHERE key IN (SELECT value FROM json_each(?)) ORDER BY sensor_id",
    [JSON.stringify(keys)],
  );
}
