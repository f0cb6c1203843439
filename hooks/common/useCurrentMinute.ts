import { MINUTE_SECONDS } from "@/constants/time";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { floorTime } from "@/utils/time/timeSpan";
import { useClock } from "./useClock";

export function useCurrentMinute(): UnixSeconds {
  return useClock((nowMs) => floorTime(nowMs / 1000, MINUTE_SECONDS));
}
