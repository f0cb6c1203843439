import { GAP_FACTOR, MAX_STEP_SECONDS } from "@/constants/history";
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

interface FirstReading {
  reading: Bucket;
  source: PlaceSource;
}

/** Returns for how long the bucket's last reading stands. */
export function getLastDuration({ lastAt, endAt }: Bucket): number {
  return endAt - lastAt;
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
 * until the next source's first reading, unless that step is a gap. Otherwise it ends with `part`.
 * The next source's longer interval does not excuse the time before it was logging.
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
  const duration = getLastDuration(bucket);
  const isUnbroken =
    next !== null &&
    getLoggingStart(place, next) - bucket.lastAt <= GAP_FACTOR * duration &&
    next.reading.firstAt - bucket.lastAt <=
      GAP_FACTOR * Math.max(duration, getLastDuration(next.reading));
  const endAt = isUnbroken
    ? next.reading.firstAt
    : Math.min(bucket.endAt, part.to + 1);
  const reading =
    endAt !== bucket.endAt &&
    (await readBucketBefore(sql, part.history, bucket.lastAt + 1));
  return reading ? resizeLastReading(bucket, reading, endAt) : bucket;
}
