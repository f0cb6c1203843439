import { NO_LIMITS } from "@/constants/limits";
import type { Place } from "@/types/place/place.types";
import type { Limits } from "@/types/sensor/measurement.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { areLimitsEqual, pickLimits } from "@/utils/sensor/limits";

/**
 * Returns the limits that a change to a sensor's alarms starts from. They are its place's, unless
 * that has not taken any, as on standby. Saving must not clear the sensor's own then.
 */
export function getEditableLimits(
  place: Place | undefined,
  sensor: StoredSensor | undefined,
): Limits {
  const placeLimits = place?.limits ?? NO_LIMITS;
  const sensorLimits = sensor?.settings?.alarms;
  // A place whose limits the user has cleared is in conflict with its sensor.
  const isUnset =
    areLimitsEqual(placeLimits, NO_LIMITS) && !place?.conflictingSensorLimits;
  return isUnset && sensorLimits ? pickLimits(sensorLimits) : placeLimits;
}
