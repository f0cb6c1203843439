import { max } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { SensorProfile } from "@/types/sensor/sensor.types";
import {
  getPresetSpan,
  isFutureTime,
  mergeAllSpans,
} from "@/utils/time/timeSpan";

/** Returns the one period that a CSV or a report has for all of `places`. */
export function resolvePeriod(
  places: Place[],
  period: RangePreset | TimeSpan,
  now: UnixSeconds,
): TimeSpan {
  const recordSpan = mergeAllSpans(places.map((place) => place.span)) ?? {
    from: now,
    to: now,
  };
  const lastDownloadAt = max(places, (place) => place.lastDownloadAt) ?? 0;
  const fullSpan = {
    from: recordSpan.from,
    to: Math.max(recordSpan.to, lastDownloadAt),
  };
  const { from, to } =
    typeof period === "string" ? getPresetSpan(period, fullSpan, now) : period;
  // Time that has not passed yet is not missing.
  const latestTime = Math.max(now, recordSpan.to);
  return { from, to: Math.max(from, Math.min(to, latestTime)) };
}

/**
 * Returns the part of `period`'s `span` that a place's verdict is about. Loggers that were started together
 * log at different moments, so All judges each from its own first record if that is at most a step late.
 */
export function getJudgedSpan(
  place: Place,
  period: RangePreset | TimeSpan,
  span: TimeSpan,
): TimeSpan {
  if (period !== "all" || !place.span || place.isSpotData) return span;
  const delaySeconds = place.span.from - span.from;
  const maxDelaySeconds = Math.max(place.stepSeconds, CLOCK_TOLERANCE_SECONDS);
  return delaySeconds > 0 && delaySeconds <= maxDelaySeconds
    ? { from: place.span.from, to: span.to }
    : span;
}

/** When true, a report says so beside the verdict. */
export function isDownloadOutdated(
  { lastDownloadAt }: Place,
  now: UnixSeconds,
): boolean {
  return (
    lastDownloadAt !== null && Math.abs(now - lastDownloadAt) > DAY_SECONDS
  );
}

/** True while a download that may add records to `span` is running, or was left unfinished. */
export function isDownloadUnfinished(
  { unfinishedJob, lastDownloadAt }: SensorProfile,
  span: TimeSpan,
): boolean {
  const completeUntil = lastDownloadAt ?? 0;
  return (
    unfinishedJob !== null &&
    (span.to >= completeUntil || isFutureTime(completeUntil))
  );
}
