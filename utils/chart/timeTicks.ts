import { scaleTime } from "d3-scale";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";
import { DAY_SECONDS } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { Formatter } from "@/utils/format/formatter";

const MIN_LABEL_WIDTH = 58;
const MIN_MONTH_LABEL_SECONDS = 120 * DAY_SECONDS;

function formatTick(
  date: Date,
  spanSeconds: number,
  formatter: Formatter,
): string {
  const time = getUnixTime(date);
  if (date.getHours() !== 0 || date.getMinutes() !== 0)
    return formatter.formatTime(time);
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
  const dates = scale.ticks(Math.floor(width / MIN_LABEL_WIDTH));
  const stride =
    dates.length > 1
      ? Math.ceil(
          (MIN_LABEL_WIDTH * dates.length) / (width + MIN_LABEL_WIDTH / 2),
        )
      : 1;
  const ticks: { x: number; label: string }[] = [];
  dates.forEach((date, index) => {
    const x = scale(date);
    // Day ticks restart on the first of a month, which can leave two close together.
    const hasRoom = x - (ticks.at(-1)?.x ?? -Infinity) >= MIN_LABEL_WIDTH * 0.9;
    if (index % stride === 0 && hasRoom)
      ticks.push({
        x,
        label: formatTick(date, span.to - span.from, formatter),
      });
  });
  return ticks;
}
