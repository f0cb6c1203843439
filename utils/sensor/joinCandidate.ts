import { disjoint } from "d3-array";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";
import { buildSerialKey, isMacAddress } from "./deviceId";

interface Candidate {
  nearby: NearbySensor;
  stored: StoredSensor | undefined;
}

/** False when the family, address or serial number shows that the candidate is another device. */
export function isJoinCandidate(
  restored: StoredSensor,
  { nearby, stored }: Candidate,
): boolean {
  const { familyId } = restored;
  const candidateKeys = [
    nearby.deviceId,
    nearby.addressKey,
    ...(stored?.keys ?? []),
  ].filter((key) => key !== null);
  const isSerialKey = (key: string) =>
    key.startsWith(buildSerialKey(familyId, ""));

  function hasConflict(isKeyOfKind: (key: string) => boolean): boolean {
    const first = restored.keys.filter(isKeyOfKind);
    const second = candidateKeys.filter(isKeyOfKind);
    return first.length > 0 && second.length > 0 && disjoint(first, second);
  }

  return (
    nearby.familyId === familyId &&
    stored?.id !== restored.id &&
    !hasConflict(isMacAddress) &&
    !hasConflict(isSerialKey)
  );
}
