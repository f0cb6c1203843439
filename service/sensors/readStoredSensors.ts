import { NO_LIMITS } from "@/constants/limits";
import { readLatestLimitChanges } from "@/service/database/limit.queries";
import { readSensorRows } from "@/service/database/sensor.queries";
import type { SqlConnection } from "@/types/platform/database.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { pickLimits } from "@/utils/sensor/limits";

/** Reads the devices among `sensorIds`, by id. */
export async function readStoredSensors(
  sql: SqlConnection,
  sensorIds: number[],
): Promise<Map<number, StoredSensor>> {
  const sensors = new Map<number, StoredSensor>();
  if (sensorIds.length === 0) return sensors;
  const changes = await readLatestLimitChanges(sql, sensorIds);
  const limitsBySensorId = new Map(
    changes.map((change) => [change.sensorId, pickLimits(change)]),
  );
  for (const { kind, ...row } of await readSensorRows(sql, sensorIds)) {
    if (kind !== "device") continue;
    const hasLog = row.history.recordCount + row.history.excludedCount > 0;
    sensors.set(row.id, {
      ...row,
      name: row.customName ?? row.deviceName,
      limits: limitsBySensorId.get(row.id) ?? NO_LIMITS,
      history: hasLog ? row.history : (row.spotHistory ?? row.history),
    });
  }
  return sensors;
}
