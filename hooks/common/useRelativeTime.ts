import { MINUTE_SECONDS } from "@/constants/time";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { floorTime } from "@/utils/time/timeSpan";
import { useClock } from "./useClock";

const FINE_STEP_SECONDS = 10;

export function useRelativeTime(time: UnixSeconds | null): string {
  const { t, formatter } = useLocalization();
  const ageSeconds = useClock((nowMs) => {
    const exactAge = time === null ? 0 : Math.max(0, nowMs / 1000 - time);
    return floorTime(
      exactAge,
      exactAge < MINUTE_SECONDS ? FINE_STEP_SECONDS : MINUTE_SECONDS,
    );
  });
  if (time === null) return t("common.never");
  return ageSeconds === 0
    ? t("sensor.justNow")
    : formatter.formatRelativeTime(time, time + ageSeconds);
}
