import { useClock } from "@/hooks/common/useClock";
import type { Place } from "@/types/place/place.types";
import { isFutureTime } from "@/utils/time/timeSpan";

/** True while the place's latest change lies ahead of the phone's clock. */
export function useHasFutureChange({ lastChangeAt }: Place): boolean {
  return useClock((nowMs) => isFutureTime(lastChangeAt, nowMs / 1000));
}
