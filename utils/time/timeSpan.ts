import { addDays } from "date-fns/addDays";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";
import { startOfDay } from "date-fns/startOfDay";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

const PRESET_DAY_COUNTS = { "24h": 1, "7d": 7, "30d": 30 };

export function getCurrentTime(): UnixSeconds {
  return Math.floor(Date.now() / 1000);
}

/** True when `time` is so far ahead that either it or `now` came from a wrong clock. */
export function isFutureTime(
  time: UnixSeconds,
  now = getCurrentTime(),
): boolean {
  return time > now + CLOCK_TOLERANCE_SECONDS;
}

export function floorTime(time: UnixSeconds, stepSeconds: number): UnixSeconds {
  return Math.floor(time / stepSeconds) * stepSeconds;
}

/** Widens a span to whole UTC multiples of `stepSeconds`. */
export function alignSpan(
  { from, to }: TimeSpan,
  stepSeconds: number,
): TimeSpan {
  return {
    from: floorTime(from, stepSeconds),
    to: floorTime(to, stepSeconds) + stepSeconds - 1,
  };
}

export function containsTime(
  span: TimeSpan | null,
  time: UnixSeconds,
): boolean {
  return span !== null && time >= span.from && time <= span.to;
}

/** `timestamps` must be sorted and not empty. */
export function getEnclosingSpan(timestamps: UnixSeconds[]): TimeSpan {
  return { from: timestamps[0], to: timestamps[timestamps.length - 1] };
}

export function intersectSpans(
  first: TimeSpan,
  second: TimeSpan,
): TimeSpan | null {
  const from = Math.max(first.from, second.from);
  const to = Math.min(first.to, second.to);
  return from <= to ? { from, to } : null;
}

/** Returns the smallest span that contains both arguments. */
export function mergeSpans(
  first: TimeSpan | null,
  second: TimeSpan | null,
): TimeSpan | null {
  if (!first || !second) return first ?? second;
  return {
    from: Math.min(first.from, second.from),
    to: Math.max(first.to, second.to),
  };
}

export function mergeAllSpans(spans: (TimeSpan | null)[]): TimeSpan | null {
  return spans.reduce(mergeSpans, null);
}

/** Returns `fullSpan` for "all", otherwise the preset's duration ending at `endAt`. */
export function getPresetSpan(
  preset: RangePreset,
  fullSpan: TimeSpan,
  endAt = fullSpan.to,
): TimeSpan {
  if (preset === "all") return fullSpan;
  return { from: endAt - PRESET_DAY_COUNTS[preset] * DAY_SECONDS, to: endAt };
}

/** Returns the local calendar day that contains `time`. It lasts 23 to 25 hours. */
export function getLocalDaySpan(time: UnixSeconds): TimeSpan {
  // Counting from `time` would skip a day where a clock change leaves out 23:00, as in America/Nuuk.
  const dayStart = startOfDay(fromUnixTime(time));
  return {
    from: getUnixTime(dayStart),
    to: getUnixTime(startOfDay(addDays(dayStart, 1))) - 1,
  };
}

export function splitIntoLocalDays(span: TimeSpan): TimeSpan[] {
  const days: TimeSpan[] = [];
  for (let from = span.from; from <= span.to;) {
    const to = Math.min(getLocalDaySpan(from).to, span.to);
    days.push({ from, to });
    from = to + 1;
  }
  return days;
}
