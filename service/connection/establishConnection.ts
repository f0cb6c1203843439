import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import { getCandidateDrivers } from "@/service/families/driverRegistry";
import type { PasswordService } from "@/service/passwords/password.service";
import {
  adoptSensorLimits,
  recordUserLimits,
} from "@/service/places/limitEntries";
import type { NearbyTracker } from "@/service/scan/NearbyTracker";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type {
  SensorConnection,
  SensorLink,
} from "@/types/bluetooth/link.types";
import type { SignedLimitOptions } from "@/types/place/change.types";
import type { DeviceConfig } from "@/types/sensor/config.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { AppError, hasErrorCode } from "@/utils/async/appError";
import type { ConnectRequest } from "./authenticator";
import { openConnection, type OpenOptions } from "./openConnection";

const NO_LOG_RESTRICTION = { lacksService: false, hasEncryptedLog: false };

export interface ActiveConnection {
  sensorId: number;
  deviceId: string;
  connection: SensorConnection;
}

export interface ConnectionDependencies {
  link: SensorLink;
  registry: SensorRegistry;
  nearby: NearbyTracker;
  passwords: PasswordService;
}

/** Stores settings that were read from a sensor. `userLimits` is given when the user has just written its limits. */
export function storeConfig(
  { nearby, registry }: ConnectionDependencies,
  { sensorId, deviceId }: ActiveConnection,
  { name, unit, radio, alarms }: DeviceConfig,
  userLimits?: SignedLimitOptions,
): Promise<void> {
  nearby.markContact(deviceId, name);
  return registry.updateHistory(sensorId, async (sql) => {
    await updateSensorProfile(sql, sensorId, {
      settings: { name, unit, radio, alarms },
      ...(name && { deviceName: name }),
    });
    if (!alarms) return;
    if (userLimits) await recordUserLimits(sql, sensorId, alarms, userLimits);
    else await adoptSensorLimits(sql, sensorId, alarms);
  });
}

/** Connects, authenticates, identifies the sensor and reads its settings. A failure closes the link. */
export async function establishConnection(
  dependencies: ConnectionDependencies,
  sensor: NearbySensor,
  request: ConnectRequest,
  options: OpenOptions,
) {
  const { registry } = dependencies;
  const { deviceId, familyId } = sensor;
  const drivers = getCandidateDrivers(sensor.model);
  if (drivers.length === 0)
    throw new AppError("serviceMissing", `familyId=${familyId} has no driver`);
  const stored = await registry.registerSensor(sensor);
  // The firmware may have changed, or an earlier attempt may have misread a failure.
  if (stored.lacksService || stored.hasEncryptedLog)
    await registry.updateProfile(stored.id, NO_LOG_RESTRICTION);

  let connection: SensorConnection | undefined;
  try {
    connection = await openConnection(
      dependencies,
      { nearby: sensor, stored, drivers },
      request,
      options,
    );
    const {
      hardwareKey,
      firmware,
      erasesLogOnDisconnect = false,
    } = await connection.readIdentity();
    const config = await connection.readConfig();
    // Its key can merge `stored` into an older entry, and so can a restore that ran meanwhile.
    const { id: sensorId } = await registry.registerSensor(sensor, hardwareKey);
    await registry.updateProfile(sensorId, { firmware, ...NO_LOG_RESTRICTION });
    await storeConfig(dependencies, { sensorId, deviceId, connection }, config);
    return {
      sensorId,
      connection,
      config,
      requiresDownloadConsent: erasesLogOnDisconnect,
    };
  } catch (error) {
    await connection?.disconnect();
    const isOtherProduct =
      hasErrorCode(error, "serviceMissing") &&
      drivers.some((driver) => driver.hasAmbiguousAdvert);
    if (isOtherProduct)
      await registry.updateProfile(stored.id, { lacksService: true });
    if (hasErrorCode(error, "logEncrypted"))
      await registry.updateProfile(stored.id, { hasEncryptedLog: true });
    throw error;
  }
}
