import {
  CLOCK_TOLERANCE_SECONDS,
  GAP_FACTOR,
  MAX_STEP_SECONDS,
} from "@/constants/history";
import { DOWNLOAD_GRACE_SECONDS } from "@/constants/places";
import { getLastDuration } from "@/service/placeHistory/boundaryReading";
import { getCoveredSpans } from "@/service/placeHistory/placeSources";
import { readBucketBefore } from "@/service/statistics/bucketReader";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceHistory, PlaceSource } from "@/types/place/source.types";
import type { VerdictReason } from "@/types/place/verdict.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { subtractSpans, unionSpans } from "@/utils/time/spanSet";
import { containsTime } from "@/utils/time/timeSpan";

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
function computeMaxRecordAge(lastBucket: Bucket | undefined): number {
  const stepSeconds = lastBucket ? getLastDuration(lastBucket) : 0;
  return (
    Math.min(GAP_FACTOR * stepSeconds, MAX_STEP_SECONDS) +
    CLOCK_TOLERANCE_SECONDS
  );
}

/** True when the log was running at a complete download, and the hole ends soon after that. */
function followsRecentDownload(
  { sources }: PlaceHistory,
  hole: TimeSpan,
  lastBucket: Bucket,
): boolean {
  const source = sources.find((candidate) =>
    containsTime(candidate, lastBucket.lastAt),
  );
  const downloadedAt = source?.sensor.lastDownloadAt;
  if (!downloadedAt || lastBucket.nextAt !== null || hole.to > source.to)
    return false;
  return (
    downloadedAt - lastBucket.lastAt <= computeMaxRecordAge(lastBucket) &&
    hole.to - downloadedAt <= DOWNLOAD_GRACE_SECONDS
  );
}

/** Returns the time for which all of a source's records are on the phone. A running log sends the rest later. */
function getCollectedSpan(
  { from, to, sensor, history }: PlaceSource,
  maxAgeSeconds: number,
): TimeSpan {
  const newestAt = history.span?.to ?? 0;
  const downloadedAt = sensor.lastDownloadAt ?? 0;
  const hadStopped = downloadedAt - newestAt > maxAgeSeconds;
  return { from, to: Math.min(to, hadStopped ? downloadedAt : newestAt) };
}

function explainHoles(
  { state, sources }: PlaceHistory,
  holes: TimeSpan[],
  maxAgeSeconds: number,
): VerdictReason[] {
  const suppliedSpans = unionSpans([...state.placements, ...sources]);
  const collectedSpans = unionSpans(
    sources.map((source) => getCollectedSpan(source, maxAgeSeconds)),
  );
  const withoutSensor = subtractSpans(holes, suppliedSpans);
  const withSensor = subtractSpans(holes, withoutSensor);
  const notDownloaded = subtractSpans(withSensor, collectedSpans);
  return [
    ...withoutSensor.map((span) => ({ ...span, type: "noSensor" as const })),
    ...notDownloaded.map((span) => ({
      ...span,
      type: "notDownloaded" as const,
    })),
    ...subtractSpans(withSensor, notDownloaded).map((span) => ({
      ...span,
      type: "gap" as const,
    })),
  ];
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
        ? followsRecentDownload(place, hole, lastBucket)
        : await isWithinLoggingStep(sql, place, hole, inUse);
      if (!isExcused) holes.push(hole);
    }
  }
  return explainHoles(place, holes, computeMaxRecordAge(lastBucket));
}
