import { HOUR_SECONDS } from "@/constants/time";
import { computeExcess } from "@/service/dating/clockRules";
import type { LogRecord } from "@/types/history/log.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { getCurrentTime } from "@/utils/time/timeSpan";

/** 5 °C. A wrong scale, sign or byte order is off by more; an open door seldom is. */
const MAX_DIFFERENCE = 500;
const MAX_AGE_SECONDS = HOUR_SECONDS;

/** True when a record and the advertised temperature are both recent, and far apart. */
export function contradictsLiveReading(
  { temperature, high, sensorTime }: LogRecord,
  presentSensorTime: number,
  advert: NearbySensor,
): boolean {
  const areRecent =
    Math.abs(presentSensorTime - sensorTime) <= MAX_AGE_SECONDS &&
    Math.abs(getCurrentTime() - advert.measuredAt.temperature) <=
      MAX_AGE_SECONDS;
  if (!areRecent || temperature === null || advert.temperature === null)
    return false;
  const bounds = { min: temperature, max: high?.temperature ?? temperature };
  return Math.abs(computeExcess(advert.temperature, bounds)) > MAX_DIFFERENCE;
}
