import {
  CLOCK_TOLERANCE_SECONDS,
  GAP_FACTOR,
  MAX_STEP_SECONDS,
} from "@/constants/history";
import { DOWNLOAD_GRACE_SECONDS } from "@/constants/places";
import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { readChecks } from "@/service/database/places/logbook.queries";
import {
  computeSwapDeadline,
  getLastDuration,
} from "@/service/placeHistory/boundaryReading";
import { listPlacedLogs } from "@/service/placeHistory/placeSources";
import { readBucketBefore } from "@/service/statistics/bucketReader";
import { getCoveredSpans } from "@/service/statistics/coveredSpans";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceHistory, PlaceSource } from "@/types/place/source.types";
import type {
  UnrecordedCause,
  VerdictReason,
} from "@/types/place/verdict.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { findExceededLimit } from "@/utils/sensor/limits";
import { clipSpans, subtractSpans, unionSpans } from "@/utils/time/spanSet";
import { containsTime, mergeAllSpans } from "@/utils/time/timeSpan";

/** True when use began between two readings of a log that has no gap there, with its sensor already in the place. */
async function isWithinLoggingStep(
  sql: SqlConnection,
  { sources }: PlaceHistory,
  hole: TimeSpan,
  inUse: TimeSpan,
): Promise<boolean> {
  if (hole.from !== inUse.from || hole.to === inUse.to) return false;
  const firstReadingAt = hole.to + 1;
  const source = sources.find(
    ({ from, to }) => from <= hole.from && to >= firstReadingAt,
  );
  const previous =
    source && (await readBucketBefore(sql, source.history, hole.from));
  return previous?.endAt === firstReadingAt && previous.temperature.count > 0;
}

/** Returns how old the newest record of a running log can be. */
function computeMaxRecordAge(stepSeconds: number): number {
  return (
    Math.min(GAP_FACTOR * stepSeconds, MAX_STEP_SECONDS) +
    CLOCK_TOLERANCE_SECONDS
  );
}

/** True when the last reading of the bucket will stand until the first one of a sensor that is put in at `arrivedAt`. */
async function isTimelyArrival(
  sql: SqlConnection,
  { sources }: PlaceHistory,
  { lastAt }: Bucket,
  arrivedAt: UnixSeconds,
): Promise<boolean> {
  if (arrivedAt <= lastAt) return true;
  const source = sources.find((candidate) => containsTime(candidate, lastAt));
  if (!source) return false;
  const reading = await readBucketBefore(sql, source.history, lastAt + 1);
  return reading !== null && arrivedAt <= computeSwapDeadline(reading, source);
}

/**
 * True when the place's sensor was logging at a complete download, and the hole ends soon after that.
 * `lastBucket` can come from a file, or from the sensor that it has just replaced.
 */
async function followsRecentDownload(
  sql: SqlConnection,
  place: PlaceHistory,
  hole: TimeSpan,
  lastBucket: Bucket,
): Promise<boolean> {
  const log = listPlacedLogs(place).find((span) => containsTime(span, hole.to));
  const downloadedAt = log?.sensor.lastDownloadAt;
  if (
    !downloadedAt ||
    downloadedAt < log.from ||
    hole.to - downloadedAt > DOWNLOAD_GRACE_SECONDS
  )
    return false;
  const newest = await readBucketBefore(sql, log.history, ALL_TIME.to);
  if (!newest) return false;
  const hasResumed = newest.lastAt >= Math.max(hole.from, log.from);
  const hadStopped =
    downloadedAt - newest.lastAt > computeMaxRecordAge(getLastDuration(newest));
  if (hasResumed || hadStopped) return false;
  return isTimelyArrival(sql, place, lastBucket, log.from);
}

/** Finds the time from a signed reading beyond a limit, taken after a source's last record, until the place's next record. */
async function findUnloggedExceedances(
  sql: SqlConnection,
  { state, sources }: PlaceHistory,
  buckets: Bucket[],
): Promise<TimeSpan[]> {
  const spans: TimeSpan[] = [];
  for (const [index, { lastAt, nextAt }] of buckets.entries()) {
    const source = sources.find((candidate) => containsTime(candidate, lastAt));
    if (source && nextAt !== null && nextAt <= source.to) continue;
    const from = lastAt + 1;
    const to = (buckets.at(index + 1)?.firstAt ?? ALL_TIME.to) - 1;
    // Time that follows the newest record by over a day is unknown in any case.
    const checks = await readChecks(sql, state, {
      from,
      to: lastAt + DAY_SECONDS,
    });
    const exceedance = checks
      .flatMap(({ figures }) => figures ?? [])
      .find(
        ({ span, presentReading, limits }) =>
          containsTime({ from, to }, span.to) &&
          presentReading &&
          findExceededLimit(presentReading, limits),
      );
    if (exceedance) spans.push({ from: exceedance.span.to, to });
  }
  return spans;
}

/** Returns the time for which a source may have records that are not on the phone. A running log sends them later. */
function listUncollectedSpans(source: PlaceSource): TimeSpan[] {
  const { sensor, history } = source;
  const newestAt = Math.max(
    history.span?.to ?? 0,
    sensor.deletedSpans.at(-1)?.to ?? 0,
  );
  const downloadedAt = sensor.lastDownloadAt ?? 0;
  const hadStopped =
    downloadedAt - newestAt > computeMaxRecordAge(history.medianStepSeconds);
  // An unfinished download can have brought the newest records first.
  const collectedUntil =
    hadStopped || sensor.unfinishedJob ? downloadedAt : newestAt;
  return clipSpans([{ from: collectedUntil + 1, to: ALL_TIME.to }], source);
}

function listSpansBeforeLog(source: PlaceSource): TimeSpan[] {
  const { sensor, history } = source;
  const logSpan = mergeAllSpans([history.span, ...sensor.deletedSpans]);
  if (!logSpan) return [];
  return clipSpans([{ from: ALL_TIME.from, to: logSpan.from - 1 }], source);
}

/** Returns the time of the sensors that have spot readings, and have never given a log. */
function listSpotOnlySpans({ sources, spotSources }: PlaceHistory): TimeSpan[] {
  return sources.filter(
    ({ sensor, history }) =>
      sensor.lastDownloadAt === null &&
      history.recordCount === 0 &&
      spotSources.some((spotSource) => spotSource.sensor.id === sensor.id),
  );
}

/** Gives each part of `holes` the first cause that applies to it. */
function explainHoles(place: PlaceHistory, holes: TimeSpan[]): VerdictReason[] {
  const { state, sources } = place;
  const suppliedSpans = unionSpans([...state.placements, ...sources]);
  const causes: [UnrecordedCause, TimeSpan[]][] = [
    ["noSensor", subtractSpans([ALL_TIME], suppliedSpans)],
    [
      "deleted",
      sources.flatMap((source) =>
        clipSpans(source.sensor.deletedSpans, source),
      ),
    ],
    ["onlySpotReadings", listSpotOnlySpans(place)],
    ["notDownloaded", sources.flatMap(listUncollectedSpans)],
    ["beforeLog", sources.flatMap(listSpansBeforeLog)],
    ["gap", holes],
  ];
  let remaining = holes;
  return causes.flatMap(([type, spans]) => {
    const unexplained = subtractSpans(remaining, unionSpans(spans));
    const explained = subtractSpans(remaining, unexplained);
    remaining = unexplained;
    return explained.map((span) => ({ ...span, type }));
  });
}

/** Finds the time in use at which no record stands. `buckets` are those in use, and have no inner gaps. */
export async function findUnrecordedTime(
  sql: SqlConnection,
  place: PlaceHistory,
  inUseSpans: TimeSpan[],
  buckets: Bucket[],
): Promise<VerdictReason[]> {
  const coveredSpans = getCoveredSpans(buckets);
  const lastBucket = buckets.at(-1);
  const holes: TimeSpan[] = [];
  for (const inUse of inUseSpans) {
    for (const hole of subtractSpans([inUse], coveredSpans)) {
      const isAfterLastReading =
        hole.from === lastBucket?.endAt && hole.from > inUse.from;
      const isExcused = isAfterLastReading
        ? await followsRecentDownload(sql, place, hole, lastBucket)
        : await isWithinLoggingStep(sql, place, hole, inUse);
      if (!isExcused) holes.push(hole);
    }
  }
  // The newest record cannot stand for time in which the place is known to have been beyond a limit.
  for (const span of await findUnloggedExceedances(sql, place, buckets))
    holes.push(...clipSpans(inUseSpans, span));
  return explainHoles(place, unionSpans(holes));
}
