import { recordUserLimits } from "@/service/places/limitEntries";
import type { RadioContext } from "@/service/radioContext";
import { getLimitStorage } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { SignedLimitOptions } from "@/types/place/change.types";
import type { AlarmConfig, AlarmRule } from "@/types/sensor/config.types";
import type { Limits } from "@/types/sensor/measurement.types";
import { AppError } from "@/utils/async/appError";
import { getEditableLimits } from "@/utils/place/editableLimits";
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
 * and must be connected. An absent limit keeps its value.
 */
export async function saveLimits(
  { registry, placeRegistry }: StorageContext,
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

  const alarms = {
    ...getEditableLimits(placeRegistry.getPlaceOfSensor(sensorId), sensor),
    lowBatteryEnabled: sensor.settings?.alarms?.lowBatteryEnabled ?? false,
    ...changes,
  };
  assertLimitsFit(alarms, rule);
  return connections.writeSettings(sensor.deviceId, { alarms }, options);
}
