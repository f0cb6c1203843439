import { insertSensor } from "@/service/database/sensor.queries";
import {
  assignSensorKeys,
  readKeyOwners,
} from "@/service/database/sensorKey.queries";
import { updateSensorProfile } from "@/service/database/sensorProfile.queries";
import type { SqlConnection } from "@/types/platform/database.types";

/**
 * Resolves to the `sensorId` under which an imported file's records are stored, creating it if needed.
 * `key` identifies the import on every phone.
 */
export async function createFileHistory(
  sql: SqlConnection,
  { key, name }: { key: string; name: string },
): Promise<number> {
  const existingId = (await readKeyOwners(sql, [key])).at(0)?.sensorId;
  if (existingId) return existingId;
  const sensorId = await insertSensor(sql, "file");
  await updateSensorProfile(sql, sensorId, { deviceId: key, deviceName: name });
  await assignSensorKeys(sql, sensorId, [key]);
  return sensorId;
}
