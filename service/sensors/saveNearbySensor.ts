import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import type { SqlConnection } from "@/types/platform/database.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { resolveSensorId } from "./sensorIdentity";

/** Stores what a scan has shown about a sensor, and resolves to its id. */
export async function saveNearbySensor(
  sql: SqlConnection,
  nearby: NearbySensor,
  hardwareKey: string | null = null,
): Promise<number> {
  const {
    deviceId,
    addressKey,
    familyId,
    name,
    isNameAdvertised,
    lastSeenAt,
    battery,
    hasLowBatteryFlag,
  } = nearby;
  const keys = [deviceId, addressKey, hardwareKey].filter(
    (key) => key !== null,
  );
  const sensorId = await resolveSensorId(sql, keys, {
    deviceId,
    familyId,
    deviceName: name,
    lastSeenAt,
  });
  await updateSensorProfile(sql, sensorId, {
    deviceId,
    familyId,
    lastSeenAt,
    hasLowBatteryFlag,
    isFromBackup: false,
    ...(nearby.model.name && { modelName: nearby.model.name }),
    ...(battery && { battery }),
    ...(isNameAdvertised && { deviceName: name }),
  });
  return sensorId;
}
