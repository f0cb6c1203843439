import { LIMIT_KINDS, NO_LIMITS } from "@/constants/limits";
import { recordUserLimits } from "@/service/places/limitEntries";
import type { RadioContext } from "@/service/radioContext";
import { getLimitStorage } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { SignedLimitOptions } from "@/types/place/change.types";
import type { AlarmConfig, AlarmRule } from "@/types/sensor/config.types";
import type { Limits } from "@/types/sensor/measurement.types";
import { AppError } from "@/utils/async/appError";
import { listDifferingKinds } from "@/utils/sensor/limits";
import { canStoreLimits } from "@/utils/validation/limitForm";

export function assertLimitsFit(
  limits: Partial<Limits>,
  rule: AlarmRule,
): void {
  if (!canStoreLimits(limits, rule))
    throw new AppError(
      "limitsUnsupported",
      `limits do not fit rule=${JSON.stringify(rule)}`,
    );
}

/**
 * Makes `changes` the limits of the sensor's place. A sensor that can hold limits gets them too,
 * and must be connected. An absent limit keeps its value in both, also where they differ.
 */
export async function saveLimits(
  { registry }: StorageContext,
  { connections, nearby }: RadioContext,
  sensorId: number,
  changes: Partial<AlarmConfig>,
  options: SignedLimitOptions = {},
): Promise<void> {
  const sensor = registry.getSensor(sensorId);
  const { rule, isOnSensor } = getLimitStorage(
    nearby.findSensor(sensor.deviceId),
    sensor,
  );
  if (!isOnSensor)
    return registry.updateSensors((sql) =>
      recordUserLimits(sql, sensorId, changes, options),
    );

  const oldAlarms = {
    ...NO_LIMITS,
    lowBatteryEnabled: false,
    ...sensor.settings?.alarms,
  };
  const alarms = { ...oldAlarms, ...changes };
  assertLimitsFit(alarms, rule);
  const kinds = LIMIT_KINDS.filter((kind) => kind in changes);
  // An overwritten value may be another phone's change.
  const confirmedKinds = [
    ...(options.confirmedKinds ?? []),
    ...listDifferingKinds(oldAlarms, alarms),
  ];
  return connections.writeSettings(
    sensor.deviceId,
    { alarms },
    { ...options, kinds, confirmedKinds },
  );
}
