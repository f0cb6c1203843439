import { NO_LIMITS } from "@/constants/limits";
import type { Place } from "@/types/place/place.types";
import { areLimitsEqual } from "@/utils/sensor/limits";

/** A fridge whose logger was taken out must not drop out of the check unnoticed. */
export function isUnmonitored(place: Place): boolean {
  return (
    place.sensorId === null &&
    place.notInUseSince === null &&
    place.recordCount > 0 &&
    !place.hasImports &&
    !areLimitsEqual(place.limits, NO_LIMITS)
  );
}
