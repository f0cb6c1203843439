import type {
  MatchProposal,
  NearbySensor,
  SensorMatch,
  StoredSensor,
} from "@/types/sensor/sensor.types";
import { buildSerialKey } from "./deviceId";
import { isAddressKey } from "./sensorKeys";
import { createSensorLookup } from "./sensorLookup";

function isSerialKey(key: string, familyId: string): boolean {
  return key.startsWith(buildSerialKey(familyId, ""));
}

/** Sensors that share a key are already one entry, so any two keys of one kind differ. */
function contradictsMatch(
  restored: StoredSensor,
  candidateKeys: string[],
): boolean {
  return [
    isAddressKey,
    (key: string) => isSerialKey(key, restored.familyId),
  ].some(
    (isKeyOfKind) =>
      restored.keys.some(isKeyOfKind) && candidateKeys.some(isKeyOfKind),
  );
}

/** True when the sensor has another phone's Bluetooth id, as after a confirmed match. */
function hasForeignId({ keys, deviceId, familyId }: StoredSensor): boolean {
  return keys.some(
    (key) =>
      key !== deviceId && !isAddressKey(key) && !isSerialKey(key, familyId),
  );
}

/** Lists, for each restored sensor that this phone has not recognized, the nearby ones of its family and advertised name. */
export function proposeSensorMatches(
  storedSensors: StoredSensor[],
  nearbySensors: NearbySensor[],
): MatchProposal[] {
  const restoredSensors = storedSensors.filter((sensor) => sensor.isFromBackup);
  if (restoredSensors.length === 0) return [];
  const findStored = createSensorLookup(storedSensors);

  function isCandidate(restored: StoredSensor, nearby: NearbySensor): boolean {
    const isNamesake =
      nearby.isNameAdvertised &&
      nearby.familyId === restored.familyId &&
      nearby.name === restored.deviceName;
    if (!isNamesake) return false;
    const stored = findStored(nearby);
    const keys = [
      nearby.addressKey ?? nearby.deviceId,
      ...(stored?.keys ?? []),
    ];
    return !stored?.isFromBackup && !contradictsMatch(restored, keys);
  }

  function hasOtherMatch(
    restored: StoredSensor,
    nearby: NearbySensor,
  ): boolean {
    const stored = findStored(nearby);
    return (
      (stored !== undefined && hasForeignId(stored)) ||
      restoredSensors.some(
        (other) => other !== restored && isCandidate(other, nearby),
      )
    );
  }

  return restoredSensors.flatMap((restored) => {
    const candidates = nearbySensors.filter((nearby) =>
      isCandidate(restored, nearby),
    );
    if (candidates.length === 0) return [];
    const isAmbiguous =
      candidates.length > 1 || hasOtherMatch(restored, candidates[0]);
    return { restored, candidates, isAmbiguous };
  });
}

/** A wrong match would fuse two histories, so an ambiguous proposal starts without one. */
export function listDefaultMatches(proposals: MatchProposal[]): SensorMatch[] {
  return proposals
    .filter(({ isAmbiguous }) => !isAmbiguous)
    .map(({ restored, candidates }) => ({ restored, nearby: candidates[0] }));
}

/** Matches `restored` with `nearby`, or with none. Each sensor is in at most one match. */
export function replaceMatch(
  matches: SensorMatch[],
  restored: StoredSensor,
  nearby: NearbySensor | undefined,
): SensorMatch[] {
  const others = matches.filter(
    (match) =>
      match.restored.id !== restored.id &&
      match.nearby.deviceId !== nearby?.deviceId,
  );
  return nearby ? [...others, { restored, nearby }] : others;
}
