import { group } from "d3-array";
import type {
  NearbySensor,
  SensorMatch,
  StoredSensor,
} from "@/types/sensor/sensor.types";
import { buildSerialKey } from "./deviceId";
import { isAddressKey } from "./sensorKeys";
import { createSensorLookup } from "./sensorLookup";

/** Sensors that share a key are already one entry, so any two keys of one kind differ. */
function contradictsMatch(
  restored: StoredSensor,
  candidateKeys: string[],
): boolean {
  const isSerialKey = (key: string) =>
    key.startsWith(buildSerialKey(restored.familyId, ""));
  return [isAddressKey, isSerialKey].some(
    (isKeyOfKind) =>
      restored.keys.some(isKeyOfKind) && candidateKeys.some(isKeyOfKind),
  );
}

/**
 * Pairs restored sensors that this phone has not recognized with nearby ones of the same family and
 * advertised name. A name that several bear is left out, since a wrong match would fuse two histories.
 */
export function proposeSensorMatches(
  storedSensors: StoredSensor[],
  nearbySensors: NearbySensor[],
): SensorMatch[] {
  const restoredSensors = storedSensors.filter((sensor) => sensor.isFromBackup);
  if (restoredSensors.length === 0) return [];
  const findStored = createSensorLookup(storedSensors);
  const nearbyByName = group(
    nearbySensors.filter((sensor) => sensor.isNameAdvertised),
    ({ familyId, name }) => `${familyId} ${name}`,
  );
  const restoredByName = group(
    restoredSensors,
    ({ familyId, deviceName }) => `${familyId} ${deviceName}`,
  );
  return [...restoredByName].flatMap(([name, namesakes]) => {
    const candidates = nearbyByName.get(name) ?? [];
    if (namesakes.length !== 1 || candidates.length !== 1) return [];
    const [restored] = namesakes;
    const [nearby] = candidates;
    const stored = findStored(nearby);
    const keys = [
      nearby.addressKey ?? nearby.deviceId,
      ...(stored?.keys ?? []),
    ];
    return stored?.isFromBackup || contradictsMatch(restored, keys)
      ? []
      : { restored, nearby };
  });
}
