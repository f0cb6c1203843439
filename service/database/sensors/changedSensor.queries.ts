import type { SqlConnection } from "@/types/platform/database.types";

/** Makes this connection note every sensor that a statement changes, whichever module runs it. */
export function trackChangedSensors(sql: SqlConnection): Promise<void> {
  return sql.executeScript(`
    CREATE TEMP TABLE IF NOT EXISTS changed_sensor (sensor_id INTEGER, is_history_changed INTEGER);
    CREATE TEMP TRIGGER IF NOT EXISTS sensor_updated AFTER UPDATE ON main.sensor
      BEGIN INSERT INTO changed_sensor VALUES (ifnull(new.owner_id, new.id), 0); END;
    CREATE TEMP TRIGGER IF NOT EXISTS sensor_deleted AFTER DELETE ON main.sensor
      BEGIN INSERT INTO changed_sensor VALUES (ifnull(old.owner_id, old.id), 1); END;
    CREATE TEMP TRIGGER IF NOT EXISTS sensor_key_added AFTER INSERT ON main.sensor_key WHEN new.sensor_id IS NOT NULL
      BEGIN INSERT INTO changed_sensor VALUES (new.sensor_id, 0); END;
    CREATE TEMP TRIGGER IF NOT EXISTS sensor_key_replaced BEFORE INSERT ON main.sensor_key
      BEGIN INSERT INTO changed_sensor SELECT sensor_id, 0 FROM sensor_key WHERE key = new.key AND sensor_id IS NOT NULL; END;
    CREATE TEMP TRIGGER IF NOT EXISTS history_changed AFTER INSERT ON main.history_change
      BEGIN INSERT INTO changed_sensor VALUES (new.sensor_id, 1); END;
  `);
}

export async function markHistoryChanged(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  await sql.runStatement("INSERT INTO changed_sensor VALUES (?, 1)", [
    sensorId,
  ]);
}

/** Reads and clears the noted changes. */
export async function takeChangedSensors(sql: SqlConnection) {
  const rows = await sql.queryRows<{ id: number; isHistoryChanged: number }>(
    "DELETE FROM changed_sensor RETURNING sensor_id AS id, is_history_changed AS isHistoryChanged",
  );
  const getDistinctIds = (changes: typeof rows) => [
    ...new Set(changes.map(({ id }) => id)),
  ];
  return {
    sensorIds: getDistinctIds(rows),
    historyIds: getDistinctIds(rows.filter((row) => row.isHistoryChanged)),
  };
}
