import { GAP_FACTOR, MAX_STEP_SECONDS } from "@/constants/history";
import { MINUTE_SECONDS } from "@/constants/time";
import { readAdjacentTimestamps } from "@/service/database/records/record.queries";
import { readBucketBefore } from "@/service/statistics/bucketReader";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceHistory, PlaceSource } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Quantity, UnixSeconds } from "@/types/sensor/measurement.types";
import { clipSpans } from "@/utils/time/spanSet";
import { containsTime } from "@/utils/time/timeSpan";
import { splitByUse } from "./placeUse";

/** The time allowed between a logger's last download, or its removal, and the arrival of its replacement. */
const SWAP_GRACE_SECONDS = 15 * MINUTE_SECONDS;

interface FirstReading {
  reading: Bucket;
  source: PlaceSource;
}

/** Returns for how long the bucket's last reading stands. */
export function getLastDuration({ lastAt, endAt }: Bucket): number {
  return endAt - lastAt;
}

/** Returns the latest time at which the next source may start logging, when `reading` is the last one of `source`. */
export function computeSwapDeadline(
  reading: Bucket,
  source: TimeSpan,
): UnixSeconds {
  const duration = getLastDuration(reading);
  // A range is dated at the start of its interval and logged at the end, so the next one is due an interval later.
  const nextRecordDueAt =
    reading.endAt + (reading.rangeCount > 0 ? duration : 0);
  return Math.min(
    Math.min(nextRecordDueAt, source.to + 1) + SWAP_GRACE_SECONDS,
    reading.lastAt + GAP_FACTOR * duration,
  );
}

/** Returns since when the source can have been logging in the place: at most one interval before its first reading. */
function getLoggingStart(
  { state }: PlaceHistory,
  { source, reading }: FirstReading,
): UnixSeconds {
  const presence =
    source.kind === "file"
      ? source.history.span
      : state.placements.find((span) => containsTime(span, source.from));
  return Math.max(
    (presence ?? source).from,
    reading.firstAt - getLastDuration(reading),
  );
}

/** Reads the span's first record as a bucket, with the duration that it has in its own history. */
async function readFirstReading(
  sql: SqlConnection,
  { sources }: PlaceHistory,
  span: TimeSpan,
): Promise<FirstReading | null> {
  for (const source of clipSpans(sources, span)) {
    const { history, from, to } = source;
    if (!history.span) continue;
    const { following } = await readAdjacentTimestamps(
      sql,
      history.sensorId,
      { from, to: from - 1 },
      1,
    );
    if (following.length === 0 || following[0] > to) continue;
    const reading = await readBucketBefore(sql, history, following[0] + 1);
    return reading && { reading, source };
  }
  return null;
}

function resizeLastReading(
  bucket: Bucket,
  reading: Bucket,
  endAt: UnixSeconds,
): Bucket {
  const addedSeconds = endAt - bucket.endAt;
  const resizeQuantity = (quantity: Quantity) => {
    const addedWeight = reading[quantity].count * addedSeconds;
    return {
      ...bucket[quantity],
      weightSeconds: bucket[quantity].weightSeconds + addedWeight,
      weightedSum:
        bucket[quantity].weightedSum + addedWeight * reading[quantity].min,
    };
  };
  return {
    ...bucket,
    endAt,
    kineticSum:
      bucket.kineticSum +
      (reading.kineticSum * addedSeconds) / getLastDuration(reading),
    temperature: resizeQuantity("temperature"),
    humidity: resizeQuantity("humidity"),
  };
}

/**
 * Gives the last reading before a change of source or of use its duration in the place. It stands
 * until the next source's first reading, unless that step is a gap or that source began logging after
 * the swap deadline. Otherwise it ends with `part`.
 */
export async function endLastReading(
  sql: SqlConnection,
  place: PlaceHistory,
  part: PlaceSource,
  bucket: Bucket,
): Promise<Bucket> {
  if (bucket.nextAt !== null && bucket.nextAt <= part.to) return bucket;
  const [reach] = splitByUse(place.state, {
    from: bucket.lastAt,
    to: bucket.lastAt + MAX_STEP_SECONDS,
  });
  const next = await readFirstReading(sql, place, {
    from: part.to + 1,
    to: reach.to,
  });
  const clippedEndAt = Math.min(bucket.endAt, part.to + 1);
  if (!next && clippedEndAt === bucket.endAt) return bucket;
  const reading = await readBucketBefore(sql, part.history, bucket.lastAt + 1);
  if (!reading) return bucket;
  const isUnbroken =
    next !== null &&
    getLoggingStart(place, next) <= computeSwapDeadline(reading, part) &&
    next.reading.firstAt - reading.lastAt <=
      GAP_FACTOR *
        Math.max(getLastDuration(reading), getLastDuration(next.reading));
  const endAt = isUnbroken ? next.reading.firstAt : clippedEndAt;
  return resizeLastReading(bucket, reading, endAt);
}
