import { getUnixTime } from "date-fns/getUnixTime";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";
import { MINUTE_SECONDS } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { floorTime, getLocalDaySpan } from "./timeSpan";

/** A picked end includes its minute. 23:59 is the day's end, also where a clock change repeats that hour. */
export function getInclusiveEnd(date: Date): UnixSeconds {
  const time = getUnixTime(date);
  return date.getHours() === 23 && date.getMinutes() === 59
    ? getLocalDaySpan(time).to
    : floorTime(time, MINUTE_SECONDS) + MINUTE_SECONDS - 1;
}

export function widenToLocalDays({ from, to }: TimeSpan): TimeSpan {
  return { from: getLocalDaySpan(from).from, to: getLocalDaySpan(to).to };
}

export function getLastMonthSpan(): TimeSpan {
  const monthStart = startOfMonth(new Date());
  return {
    from: getUnixTime(subMonths(monthStart, 1)),
    to: getUnixTime(monthStart) - 1,
  };
}
