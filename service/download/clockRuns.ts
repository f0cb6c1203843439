import { sort } from "d3-array";
import {
  CLOCK_TOLERANCE_SECONDS,
  MIN_VALID_TIMESTAMP,
} from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import type { ClockObservation } from "@/types/history/download.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { computePercentile, computeSteps } from "@/utils/number/percentile";

/** Covers the latency and rounding of reading a clock over Bluetooth. */
export const CLOCK_READ_ERROR_SECONDS = 5;

/** The jump itself, and skips over stored records, must not make a regular log look irregular. */
const MAX_EXCEPTIONAL_STEP_COUNT = 3;

/** Replaces each timestamp that is over a day away from two mutually consistent neighbours. */
function replaceOutliers(timestamps: UnixSeconds[]): UnixSeconds[] {
  return timestamps.map((timestamp, index) => {
    if (index === 0 || index === timestamps.length - 1) return timestamp;
    const previous = timestamps[index - 1];
    const next = timestamps[index + 1];
    const areNeighborsConsistent =
      next >= previous && next - previous < DAY_SECONDS;
    const isDistant =
      timestamp > next + DAY_SECONDS || timestamp < previous - DAY_SECONDS;
    return areNeighborsConsistent && isDistant
      ? Math.round((previous + next) / 2)
      : timestamp;
  });
}

/**
 * A forward jump resembles an outage. It is recognized only when exactly one step, minus the
 * jump that two clock observations imply, is an ordinary step. Returns that step's index.
 */
function locateForwardJump(
  steps: number[],
  jumpSeconds: number,
  isCandidate: (stepIndex: number) => boolean,
): number | undefined {
  const sortedSteps = sort(steps.slice(0, -1));
  const recordSteps = sortedSteps.slice(
    0,
    Math.max(1, sortedSteps.length - MAX_EXCEPTIONAL_STEP_COUNT),
  );
  const medianStep = computePercentile(recordSteps, 0.5) ?? 0;
  const longStep = computePercentile(recordSteps, 0.9) ?? 0;
  const isLargeJump = jumpSeconds > DAY_SECONDS;
  if (!isLargeJump && longStep > 1.1 * medianStep && recordSteps.length >= 10)
    return undefined;

  const tolerance =
    (isLargeJump
      ? longStep + CLOCK_TOLERANCE_SECONDS
      : Math.min(CLOCK_TOLERANCE_SECONDS, medianStep / 2)) +
    CLOCK_READ_ERROR_SECONDS;
  const matchingIndexes = steps.flatMap((step, index) => {
    const remainder = step - jumpSeconds;
    // The last step ends at the clock reading, at any point within a logging period.
    const minRemainder = index === steps.length - 1 ? 0 : medianStep;
    const isMatch =
      remainder >= minRemainder - tolerance &&
      remainder <= medianStep + tolerance;
    return isMatch && isCandidate(index) && step > medianStep + tolerance
      ? [index]
      : [];
  });
  return matchingIndexes.length === 1 ? matchingIndexes[0] : undefined;
}

/**
 * Splits timestamps, given in logging order and ending with the sensor's present time,
 * into runs between clock jumps. Returns the start index of each run.
 */
export function findRunStartIndexes(
  timestamps: UnixSeconds[],
  observations: ClockObservation[],
  isSkipStep: (stepIndex: number) => boolean,
): number[] {
  const cleanTimestamps = replaceOutliers(timestamps);
  const steps = computeSteps(cleanTimestamps);
  const medianStep = computePercentile(steps.slice(0, -1), 0.5) ?? 0;
  const startIndexes = new Set([0]);

  steps.forEach((step, index) => {
    const wasClockSet =
      cleanTimestamps[index] < MIN_VALID_TIMESTAMP &&
      cleanTimestamps[index + 1] >= MIN_VALID_TIMESTAMP &&
      step > DAY_SECONDS;
    if (step < 0 || wasClockSet) startIndexes.add(index + 1);
  });

  observations.forEach((observation, index) => {
    const previous = index > 0 ? observations[index - 1] : null;
    const jumpSeconds =
      (previous?.offsetSeconds ?? 0) - observation.offsetSeconds;
    // A backward jump shorter than a step leaves no trace, but cannot precede the previous observation.
    const isHiddenBackwardJump = jumpSeconds < 0 && -jumpSeconds <= medianStep;
    if (
      previous &&
      previous.clockShift !== observation.clockShift &&
      isHiddenBackwardJump
    ) {
      const laterIndex =
        cleanTimestamps.findLastIndex(
          (timestamp) => timestamp <= previous.sensorTime,
        ) + 1;
      startIndexes.add(Math.min(laterIndex, steps.length));
    }
    if (jumpSeconds <= CLOCK_TOLERANCE_SECONDS) return;
    // When this app set the clock, the two observations enclose the jump exactly.
    const enclosingIndex = steps.findLastIndex(
      (_step, stepIndex) =>
        previous !== null &&
        cleanTimestamps[stepIndex] <=
          previous.sensorTime + CLOCK_READ_ERROR_SECONDS &&
        cleanTimestamps[stepIndex + 1] >=
          observation.sensorTime - CLOCK_READ_ERROR_SECONDS,
    );
    const earliestTimeAfterJump =
      (previous?.sensorTime ?? 0) + jumpSeconds - CLOCK_READ_ERROR_SECONDS;
    const isCandidate = (stepIndex: number) =>
      cleanTimestamps[stepIndex + 1] >= earliestTimeAfterJump &&
      !isSkipStep(stepIndex);
    const jumpIndex =
      enclosingIndex >= 0
        ? enclosingIndex
        : locateForwardJump(steps, jumpSeconds, isCandidate);
    if (jumpIndex !== undefined) startIndexes.add(jumpIndex + 1);
  });
  return [...startIndexes].sort((first, second) => first - second);
}
