import type { RecordWindow } from "@/types/history/record.types";
import type {
  Bucket,
  QuantityAggregate,
} from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { computeArrheniusTerm } from "@/utils/number/thermodynamics";
import { floorTime } from "@/utils/time/timeSpan";
import { computeReadingDurations } from "./readingDurations";

/** Equal weights give a plain mean. */
const SPOT_READING_SECONDS = 1;

function computeWindowDurations(
  { preceding, timestamps, following }: RecordWindow,
  isSpotData: boolean,
): number[] {
  if (isSpotData) return timestamps.map(() => SPOT_READING_SECONDS);
  return computeReadingDurations(preceding.concat(timestamps, following)).slice(
    preceding.length,
  );
}

function aggregateQuantity(
  { timestamps, temperatures, humidities, highs }: RecordWindow,
  quantity: Quantity,
  durations: number[],
  start: number,
  end: number,
): QuantityAggregate {
  const values = quantity === "temperature" ? temperatures : humidities;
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
    const highValue = highs?.[index]?.[quantity] ?? value;
    if (count === 0 || value < min) {
      min = value;
      minIndex = index;
    }
    if (count === 0 || highValue > max) {
      max = highValue;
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

/** Groups a window's records into UTC-aligned buckets of `bucketSeconds`. */
export function aggregateRecords(
  window: RecordWindow,
  bucketSeconds: number,
  isSpotData: boolean,
): Bucket[] {
  const { timestamps, temperatures, highs, following } = window;
  const durations = computeWindowDurations(window, isSpotData);
  const buckets: Bucket[] = [];
  for (let start = 0, end = 0; start < timestamps.length; start = end) {
    const boundary =
      floorTime(timestamps[start], bucketSeconds) + bucketSeconds;
    let endAt = timestamps[start];
    let innerGapCount = 0;
    let kineticSum = 0;
    for (; end < timestamps.length && timestamps[end] < boundary; end++) {
      if (timestamps[end] > endAt) innerGapCount++;
      endAt = timestamps[end] + durations[end];
      const temperature = temperatures[end];
      if (temperature !== null)
        kineticSum += durations[end] * computeArrheniusTerm(temperature);
    }
    buckets.push({
      firstAt: timestamps[start],
      lastAt: timestamps[end - 1],
      endAt,
      nextAt: timestamps.at(end) ?? following.at(0) ?? null,
      recordCount: end - start,
      rangeCount: highs?.slice(start, end).filter(Boolean).length ?? 0,
      innerGapCount,
      kineticSum,
      temperature: aggregateQuantity(
        window,
        "temperature",
        durations,
        start,
        end,
      ),
      humidity: aggregateQuantity(window, "humidity", durations, start, end),
    });
  }
  return buckets;
}
