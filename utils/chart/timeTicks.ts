import { max } from "d3-array";
import { scaleTime } from "d3-scale";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";
import { DAY_SECONDS } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { Formatter } from "@/utils/format/formatter";
import { computeSteps } from "@/utils/number/percentile";

const PREFERRED_TICK_SPACING = 58;
const MIN_TICK_SPACING = 52;
const MIN_MONTH_LABEL_SECONDS = 120 * DAY_SECONDS;

export interface TimeTick {
  x: number;
  label: string;
}

function isMidnight(date: Date): boolean {
  return date.getHours() === 0 && date.getMinutes() === 0;
}

function formatTick(
  date: Date,
  spanSeconds: number,
  formatter: Formatter,
): string {
  const time = getUnixTime(date);
  if (!isMidnight(date)) return formatter.formatTime(time);
  return spanSeconds >= MIN_MONTH_LABEL_SECONDS && date.getDate() === 1
    ? formatter.formatMonth(time)
    : formatter.formatDay(time);
}

/** Returns ticks at round local times, thinned so that their labels do not overlap. */
export function buildTimeTicks(
  span: TimeSpan,
  width: number,
  formatter: Formatter,
) {
  const scale = scaleTime(
    [fromUnixTime(span.from), fromUnixTime(span.to)],
    [0, width],
  );
  // Labels have no seconds, so a tick within a minute would repeat one.
  const dates = scale
    .ticks(Math.floor(width / PREFERRED_TICK_SPACING))
    .filter((date) => date.getSeconds() === 0);
  const spacing = max(computeSteps(dates.map(scale))) ?? width;
  const stride = Math.ceil(MIN_TICK_SPACING / spacing);
  // Only midnights are labelled with a date, so thinning must keep them.
  const anchorIndex = Math.max(0, dates.findIndex(isMidnight));
  const ticks: TimeTick[] = [];
  dates.forEach((date, index) => {
    const x = scale(date);
    // Day ticks restart on the first of a month, which can leave two close together.
    const hasRoom = x - (ticks.at(-1)?.x ?? -Infinity) >= MIN_TICK_SPACING;
    if ((index - anchorIndex) % stride === 0 && hasRoom)
      ticks.push({
        x,
        label: formatTick(date, span.to - span.from, formatter),
      });
  });
  return ticks;
}
