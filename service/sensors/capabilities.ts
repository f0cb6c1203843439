import { findFamily } from "@/service/families/familyRegistry";
import type { Capabilities } from "@/types/sensor/config.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";

type AdvertisedSensor = Pick<NearbySensor, "familyId" | "isBroadcastOnly">;

/** A sensor that has been downloaded stays connectable, even while it advertises as non-connectable. */
export function isBroadcastOnly(
  nearby: AdvertisedSensor,
  stored: StoredSensor | undefined,
): boolean {
  if (!findFamily(nearby.familyId)?.driver) return true;
  if (stored?.lastDownloadAt) return false;
  return nearby.isBroadcastOnly || (stored?.lacksService ?? false);
}

/** Returns null for a sensor that only broadcasts. */
export function getCapabilities(
  nearby: AdvertisedSensor,
  stored: StoredSensor | undefined,
): Capabilities | null {
  return isBroadcastOnly(nearby, stored)
    ? null
    : (findFamily(nearby.familyId)?.driver?.capabilities ?? null);
}
