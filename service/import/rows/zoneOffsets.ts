import { fromUnixTime } from "date-fns/fromUnixTime";
import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { LogTimeZone } from "@/types/import/logFile.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { floorTime } from "@/utils/time/timeSpan";

/** Returns a zone's offset at a moment, in seconds east of UTC. */
type OffsetLookup = (time: UnixSeconds) => number;

/** A zone's offsets around one day. They are equal unless the clocks change. */
export interface OffsetChange {
  offsetBefore: number;
  offsetAfter: number;
  /** The first moment at which `offsetAfter` applies. */
  changeTime: UnixSeconds;
}

/** Reads the formatted text, because Hermes cannot be relied on for `formatToParts` or `longOffset`. */
function createNamedLookup(timeZone: string): OffsetLookup {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour12: false,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });
  return (time) => {
    const text = formatter.format(fromUnixTime(time));
    const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
    // Some engines write midnight as 24:00.
    const wallTime = Date.UTC(year, month - 1, day, hour % 24, minute) / 1000;
    return wallTime - floorTime(time, MINUTE_SECONDS);
  };
}

export function isZoneName(name: string): boolean {
  try {
    createNamedLookup(name);
    return true;
  } catch {
    return false;
  }
}

export function createOffsetLookup(zone: LogTimeZone): OffsetLookup {
  if (zone.kind === "fixed") return () => zone.offsetSeconds;
  if (zone.kind === "named") return createNamedLookup(zone.name);
  return (time) => 0 - fromUnixTime(time).getTimezoneOffset() * MINUTE_SECONDS;
}

function findOffsetChange(getOffset: OffsetLookup, day: number): OffsetChange {
  // Whatever the offset, these bounds enclose the local day.
  let low = day - DAY_SECONDS;
  let high = day + 2 * DAY_SECONDS;
  const offsetBefore = getOffset(low);
  const offsetAfter = getOffset(high);
  while (offsetBefore !== offsetAfter && high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getOffset(middle) === offsetBefore) low = middle;
    else high = middle;
  }
  return { offsetBefore, offsetAfter, changeTime: high };
}

/** Returns a lookup by wall time that consults the zone once a day, not once a row. */
export function createOffsetChangeLookup(
  zone: LogTimeZone,
): (wallTime: number) => OffsetChange {
  const getOffset = createOffsetLookup(zone);
  let cached: { day: number; change: OffsetChange } | undefined;
  return (wallTime) => {
    const day = floorTime(wallTime, DAY_SECONDS);
    if (cached?.day !== day)
      cached = { day, change: findOffsetChange(getOffset, day) };
    return cached.change;
  };
}
