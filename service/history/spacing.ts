import { sum } from "d3-array";
import {
  DEFAULT_SPACING,
  MAX_GAP_THRESHOLD_SECONDS,
} from "@/constants/history";
import type { StepHistogram } from "@/service/database/stepHistogram.queries";
import type { Spacing } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

/** Below this size a rebuild is cheap, so the spacing follows the data exactly. */
const MIN_STABLE_RECORD_COUNT = 5000;
const SIGNIFICANT_CHANGE_RATIO = 1.25;

/** Adds `increment` to the count of each step between consecutive timestamps. */
export function countSteps(
  counts: Map<number, number>,
  timestamps: UnixSeconds[],
  increment: 1 | -1,
): void {
  for (let index = 1; index < timestamps.length; index++) {
    const stepSeconds = Math.min(
      timestamps[index] - timestamps[index - 1],
      MAX_GAP_THRESHOLD_SECONDS,
    );
    counts.set(stepSeconds, (counts.get(stepSeconds) ?? 0) + increment);
  }
}

function findPercentile(histogram: StepHistogram, fraction: number): number {
  let remainingCount = fraction * sum(histogram, ([, stepCount]) => stepCount);
  for (const [stepSeconds, stepCount] of histogram) {
    remainingCount -= stepCount;
    if (remainingCount <= 0) return stepSeconds;
  }
  return MAX_GAP_THRESHOLD_SECONDS;
}

export function computeSpacing(histogram: StepHistogram): Spacing {
  if (histogram.length === 0) return DEFAULT_SPACING;
  return {
    medianStepSeconds: findPercentile(histogram, 0.5),
    gapThresholdSeconds: Math.min(
      4 * findPercentile(histogram, 0.9),
      MAX_GAP_THRESHOLD_SECONDS,
    ),
  };
}

/** Adopting a spacing rebuilds every summary, so a long history ignores small changes. */
export function shouldAdoptSpacing(
  stored: Spacing,
  computed: Spacing,
  storedRecordCount: number,
): boolean {
  const maxRatio =
    storedRecordCount < MIN_STABLE_RECORD_COUNT ? 1 : SIGNIFICANT_CHANGE_RATIO;
  return (["medianStepSeconds", "gapThresholdSeconds"] as const).some(
    (key) =>
      Math.max(stored[key] / computed[key], computed[key] / stored[key]) >
      maxRatio,
  );
}
