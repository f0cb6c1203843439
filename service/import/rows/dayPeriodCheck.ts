import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { createRefusal } from "@/service/import/refusal";

const MIN_WRAP_SECONDS = 8 * HOUR_SECONDS;
const MAX_WRAP_SECONDS = 12 * HOUR_SECONDS;

/**
 * Returns a check for one device's rows, in file order. It throws on 12-hour times that lost their
 * AM and PM: no hour is outside 1 to 12, and the time wraps from about 12 back to about 1.
 */
export function createDayPeriodCheck(
  direction: number,
): (wallTime: number, line: number) => void {
  let has24HourTime = false;
  let previousWallTime = NaN;
  return (wallTime, line) => {
    if (has24HourTime) return;
    const hour = Math.floor((wallTime % DAY_SECONDS) / HOUR_SECONDS);
    has24HourTime = hour < 1 || hour > 12;
    const stepBack = (previousWallTime - wallTime) * direction;
    previousWallTime = wallTime;
    if (
      !has24HourTime &&
      stepBack >= MIN_WRAP_SECONDS &&
      stepBack < MAX_WRAP_SECONDS
    )
      throw createRefusal(
        "missingDayPeriod",
        line,
        `The time steps back by ${stepBack} s, and every hour is from 1 to 12`,
      );
  };
}
