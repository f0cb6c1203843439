import { min } from "d3-array";
import {
  DEFAULT_STEP_SECONDS,
  GAP_FACTOR,
  MAX_STEP_SECONDS,
} from "@/constants/history";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { computePercentile, computeSteps } from "@/utils/number/percentile";

/** A step is compared with this many steps on each side. */
const NEARBY_STEP_COUNT = 50;
const LONG_STEP_PERCENTILE = 0.9;

/** A reading's duration depends on at most this many records on each side of it. */
export const CONTEXT_RECORD_COUNT = NEARBY_STEP_COUNT + 1;

/** Tells whether a step is within `GAP_FACTOR` times the percentile of one side. Counting avoids a sort. */
function isUsualStep(
  steps: number[],
  index: number,
  direction: -1 | 1,
): boolean {
  const availableCount = direction < 0 ? index : steps.length - 1 - index;
  const sideCount = Math.min(NEARBY_STEP_COUNT, availableCount);
  const rank = Math.ceil(sideCount * LONG_STEP_PERCENTILE);
  let longStepCount = 0;
  for (let distance = 1; distance <= sideCount; distance++) {
    if (GAP_FACTOR * steps[index + direction * distance] >= steps[index])
      longStepCount++;
    if (longStepCount > sideCount - rank) return true;
  }
  return false;
}

function computeMedianStep(steps: number[]): number | undefined {
  return computePercentile(
    steps.filter((step) => step <= MAX_STEP_SECONDS),
    0.5,
  );
}

/** Returns the median of the steps before `index`, or of those after it when none precede it. */
function findUsualStep(steps: number[], index: number): number {
  const start = Math.max(0, index - NEARBY_STEP_COUNT);
  return (
    computeMedianStep(steps.slice(start, index)) ??
    computeMedianStep(steps.slice(index + 1, index + 1 + NEARBY_STEP_COUNT)) ??
    DEFAULT_STEP_SECONDS
  );
}

/**
 * Returns for how long each reading stands: until the next one, or for the usual step before a gap
 * and at the end. A gap is a step over six hours, or one that is unusual on both of its sides.
 */
export function computeReadingDurations(timestamps: UnixSeconds[]): number[] {
  if (timestamps.length === 0) return [];
  const steps = computeSteps(timestamps);
  const alwaysUsualSeconds = Math.min(
    GAP_FACTOR * (min(steps) ?? 0),
    MAX_STEP_SECONDS,
  );
  const durations = steps.map((step, index) => {
    if (step <= alwaysUsualSeconds) return step;
    const isGap =
      step > MAX_STEP_SECONDS ||
      (!isUsualStep(steps, index, -1) && !isUsualStep(steps, index, 1));
    return isGap ? findUsualStep(steps, index) : step;
  });
  durations.push(findUsualStep(steps, steps.length));
  return durations;
}
