import type { MeasurementColumns, Spacing } from "@/types/history/record.types";
import type {
  Bucket,
  QuantityAggregate,
} from "@/types/history/statistics.types";
import type { Hundredths, UnixSeconds } from "@/types/sensor/measurement.types";
import { computeArrheniusTerm } from "@/utils/number/thermodynamics";
import { floorTime } from "@/utils/time/timeSpan";

/** A reading lasts until the next one; before a gap or at the end, for the median step. */
export function getReadingDuration(
  timestamp: UnixSeconds,
  nextAt: UnixSeconds | null,
  spacing: Spacing,
): number {
  if (nextAt === null || nextAt - timestamp > spacing.gapThresholdSeconds)
    return spacing.medianStepSeconds;
  return nextAt - timestamp;
}

function aggregateQuantity(
  values: (Hundredths | null)[],
  timestamps: UnixSeconds[],
  durations: number[],
  start: number,
  end: number,
): QuantityAggregate {
  let count = 0;
  let min = 0;
  let max = 0;
  let minIndex = start;
  let maxIndex = start;
  let weightSeconds = 0;
  let weightedSum = 0;
  for (let index = start; index < end; index++) {
    const value = values[index];
    if (value === null) continue;
    if (count === 0 || value < min) {
      min = value;
      minIndex = index;
    }
    if (count === 0 || value > max) {
      max = value;
      maxIndex = index;
    }
    count++;
    weightSeconds += durations[index];
    weightedSum += value * durations[index];
  }
  return {
    count,
    min,
    minAt: timestamps[minIndex],
    max,
    maxAt: timestamps[maxIndex],
    weightSeconds,
    weightedSum,
  };
}

/**
 * Groups records into UTC-aligned buckets of `bucketSeconds`.
 * `followingAt` is the timestamp of the first record after `columns`.
 */
export function aggregateRecords(
  { timestamps, temperatures, humidities }: MeasurementColumns,
  followingAt: UnixSeconds | null,
  bucketSeconds: number,
  spacing: Spacing,
): Bucket[] {
  const buckets: Bucket[] = [];
  const durations: number[] = [];
  for (let start = 0, end = 0; start < timestamps.length; start = end) {
    const boundary =
      floorTime(timestamps[start], bucketSeconds) + bucketSeconds;
    let nextAt: UnixSeconds | null = null;
    let innerGapCount = 0;
    let kineticSum = 0;
    for (; end < timestamps.length && timestamps[end] < boundary; end++) {
      nextAt = end + 1 < timestamps.length ? timestamps[end + 1] : followingAt;
      const duration = getReadingDuration(timestamps[end], nextAt, spacing);
      const temperature = temperatures[end];
      durations.push(duration);
      if (temperature !== null)
        kineticSum += duration * computeArrheniusTerm(temperature);
      if (
        end > start &&
        timestamps[end] - timestamps[end - 1] > spacing.gapThresholdSeconds
      )
        innerGapCount++;
    }
    buckets.push({
      firstAt: timestamps[start],
      lastAt: timestamps[end - 1],
      nextAt,
      recordCount: end - start,
      innerGapCount,
      kineticSum,
      temperature: aggregateQuantity(
        temperatures,
        timestamps,
        durations,
        start,
        end,
      ),
      humidity: aggregateQuantity(
        humidities,
        timestamps,
        durations,
        start,
        end,
      ),
    });
  }
  return buckets;
}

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

function combineBuckets(
  earlier: Bucket,
  later: Bucket,
  spacing: Spacing,
): Bucket {
  const isSeparatedByGap =
    later.firstAt - earlier.lastAt > spacing.gapThresholdSeconds;
  return {
    firstAt: earlier.firstAt,
    lastAt: later.lastAt,
    nextAt: later.nextAt,
    recordCount: earlier.recordCount + later.recordCount,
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
  spacing: Spacing,
): Bucket[] {
  const merged: Bucket[] = [];
  let boundary = -Infinity;
  for (const bucket of buckets) {
    if (bucket.firstAt < boundary) {
      merged[merged.length - 1] = combineBuckets(
        merged[merged.length - 1],
        bucket,
        spacing,
      );
    } else {
      merged.push(bucket);
      boundary = floorTime(bucket.firstAt, bucketSeconds) + bucketSeconds;
    }
  }
  return merged;
}
