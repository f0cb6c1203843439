import type {
  Bucket,
  QuantityAggregate,
} from "@/types/history/statistics.types";
import { floorTime } from "@/utils/time/timeSpan";

function combineQuantities(
  earlier: QuantityAggregate,
  later: QuantityAggregate,
): QuantityAggregate {
  if (later.count === 0) return earlier;
  if (earlier.count === 0) return later;
  const lower = later.min < earlier.min ? later : earlier;
  const higher = later.max > earlier.max ? later : earlier;
  return {
    count: earlier.count + later.count,
    min: lower.min,
    minAt: lower.minAt,
    max: higher.max,
    maxAt: higher.maxAt,
    weightSeconds: earlier.weightSeconds + later.weightSeconds,
    weightedSum: earlier.weightedSum + later.weightedSum,
  };
}

function combineBuckets(earlier: Bucket, later: Bucket): Bucket {
  const isSeparatedByGap = later.firstAt > earlier.endAt;
  return {
    firstAt: earlier.firstAt,
    lastAt: later.lastAt,
    endAt: later.endAt,
    nextAt: later.nextAt,
    recordCount: earlier.recordCount + later.recordCount,
    rangeCount: earlier.rangeCount + later.rangeCount,
    innerGapCount:
      earlier.innerGapCount + later.innerGapCount + (isSeparatedByGap ? 1 : 0),
    kineticSum: earlier.kineticSum + later.kineticSum,
    temperature: combineQuantities(earlier.temperature, later.temperature),
    humidity: combineQuantities(earlier.humidity, later.humidity),
  };
}

/** Merges consecutive buckets whose first records share a UTC-aligned interval of `bucketSeconds`. */
export function mergeBuckets(
  buckets: Bucket[],
  bucketSeconds: number,
): Bucket[] {
  const merged: Bucket[] = [];
  let boundary = -Infinity;
  for (const bucket of buckets) {
    if (bucket.firstAt < boundary) {
      merged[merged.length - 1] = combineBuckets(
        merged[merged.length - 1],
        bucket,
      );
    } else {
      merged.push(bucket);
      boundary = floorTime(bucket.firstAt, bucketSeconds) + bucketSeconds;
    }
  }
  return merged;
}
