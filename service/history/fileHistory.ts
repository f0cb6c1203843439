import {
  insertSensor,
  updateSensorKind,
} from "@/service/database/sensors/sensor.queries";
import {
  assignSensorKeys,
  readKeyOwners,
} from "@/service/database/sensors/sensorKey.queries";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import type { SqlConnection } from "@/types/platform/database.types";

interface FileIdentity {
  /** Identifies the import on every phone. */
  key: string;
  name: string;
}

async function assignIdentity(
  sql: SqlConnection,
  sensorId: number,
  { key, name }: FileIdentity,
): Promise<void> {
  await updateSensorProfile(sql, sensorId, { deviceId: key, deviceName: name });
  await assignSensorKeys(sql, sensorId, [key]);
}

/** Turns a staged history, which no backup includes, into that of an imported file. */
export async function commitFileHistory(
  sql: SqlConnection,
  sensorId: number,
  identity: FileIdentity,
): Promise<void> {
  await updateSensorKind(sql, sensorId, "file");
  await assignIdentity(sql, sensorId, identity);
}

/** Resolves to the `sensorId` of a restored file's records. A new history stays staged until its logbook entry arrives. */
export async function createFileHistory(
  sql: SqlConnection,
  identity: FileIdentity,
): Promise<number> {
  const existingId = (await readKeyOwners(sql, [identity.key])).at(0)?.sensorId;
  if (existingId) return existingId;
  const sensorId = await insertSensor(sql, "staged");
  await assignIdentity(sql, sensorId, identity);
  return sensorId;
}
