import { NO_LIMITS } from "@/constants/limits";
import type { Place } from "@/types/place/place.types";
import { areLimitsEqual } from "@/utils/sensor/limits";

/** A fridge whose logger was taken out must not drop out of the check unnoticed, unless files have taken over. */
export function isUnmonitored(place: Place): boolean {
  const endsWithFile =
    !place.isSpotData && place.lastCollectedAt === place.span?.to;
  return (
    place.sensorId === null &&
    place.notInUseSince === null &&
    place.recordCount > 0 &&
    !endsWithFile &&
    !areLimitsEqual(place.limits, NO_LIMITS)
  );
}
