import { max } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import type { PlaceState } from "@/types/place/placeState.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

/** Returns the time from which the place's latest limits, sensor and use all apply. */
export function getLastChangeTime({
  limitPeriods,
  placements,
  notInUseSpans,
}: PlaceState): UnixSeconds {
  return (
    max([...limitPeriods, ...placements, ...notInUseSpans], ({ from, to }) =>
      to === ALL_TIME.to ? from : to + 1,
    ) ?? ALL_TIME.from
  );
}
