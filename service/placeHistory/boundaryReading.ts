import { GAP_FACTOR, MAX_STEP_SECONDS } from "@/constants/history";
import { readAdjacentTimestamps } from "@/service/database/records/record.queries";
import { readBucketBefore } from "@/service/statistics/bucketReader";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceHistory, PlaceSource } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Quantity, UnixSeconds } from "@/types/sensor/measurement.types";
import { clipSpans } from "@/utils/time/spanSet";
import { splitByUse } from "./placeUse";

/** Returns for how long the bucket's last reading stands. */
export function getLastDuration({ lastAt, endAt }: Bucket): number {
  return endAt - lastAt;
}

/** Reads the span's first record as a bucket, with the duration that it has in its own history. */
async function readFirstReading(
  sql: SqlConnection,
  { sources }: PlaceHistory,
  span: TimeSpan,
): Promise<Bucket | null> {
  for (const { history, from, to } of clipSpans(sources, span)) {
    if (!history.span) continue;
    const { following } = await readAdjacentTimestamps(
      sql,
      history.sensorId,
      { from, to: from - 1 },
      1,
    );
    if (following.length > 0 && following[0] <= to)
      return readBucketBefore(sql, history, following[0] + 1);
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
  const isUnbroken =
    next !== null &&
    next.firstAt - bucket.lastAt <=
      GAP_FACTOR * Math.max(getLastDuration(bucket), getLastDuration(next));
  const endAt = isUnbroken ? next.firstAt : Math.min(bucket.endAt, part.to + 1);
  const reading =
    endAt !== bucket.endAt &&
    (await readBucketBefore(sql, part.history, bucket.lastAt + 1));
  return reading ? resizeLastReading(bucket, reading, endAt) : bucket;
}
