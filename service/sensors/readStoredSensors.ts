import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import type { SqlConnection } from "@/types/platform/database.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";

/** Reads the devices among `sensorIds`, by id. */
export async function readStoredSensors(
  sql: SqlConnection,
  sensorIds: number[],
): Promise<Map<number, StoredSensor>> {
  const sensors = new Map<number, StoredSensor>();
  if (sensorIds.length === 0) return sensors;
  for (const { kind, ...row } of await readSensorRows(sql, sensorIds)) {
    if (kind !== "device") continue;
    const hasLog = row.history.recordCount + row.history.excludedCount > 0;
    sensors.set(row.id, {
      ...row,
      name: row.customName ?? row.deviceName,
      history: hasLog ? row.history : (row.spotHistory ?? row.history),
    });
  }
  return sensors;
}
