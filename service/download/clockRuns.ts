import { sort, union } from "d3-array";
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

interface Timeline {
  timestamps: UnixSeconds[];
  steps: number[];
  medianStep: number;
  isSkipStep(stepIndex: number): boolean;
}

/** Returns the index after each step that goes back in time, or from an invalid date to a valid one. */
function findVisibleRunStarts({ timestamps, steps }: Timeline): number[] {
  return steps.flatMap((step, index) => {
    const wasClockSet =
      timestamps[index] < MIN_VALID_TIMESTAMP &&
      timestamps[index + 1] >= MIN_VALID_TIMESTAMP &&
      step > DAY_SECONDS;
    return step < 0 || wasClockSet ? [index + 1] : [];
  });
}

/** A backward jump shorter than a step leaves no trace, but cannot precede the previous observation. */
function findRunStartAfterHiddenJump(
  { timestamps, steps, medianStep }: Timeline,
  previous: ClockObservation | null,
  observation: ClockObservation,
): number | null {
  if (!previous || previous.clockShift === observation.clockShift) return null;
  const jumpSeconds = observation.offsetSeconds - previous.offsetSeconds;
  if (jumpSeconds <= 0 || jumpSeconds > medianStep) return null;
  const lastEarlierIndex = timestamps.findLastIndex(
    (timestamp) => timestamp <= previous.sensorTime,
  );
  return Math.min(lastEarlierIndex + 1, steps.length);
}

function findRunStartAfterForwardJump(
  { timestamps, steps, isSkipStep }: Timeline,
  previous: ClockObservation | null,
  observation: ClockObservation,
): number | null {
  const jumpSeconds =
    (previous?.offsetSeconds ?? 0) - observation.offsetSeconds;
  if (jumpSeconds <= CLOCK_TOLERANCE_SECONDS) return null;
  // When this app set the clock, the two observations enclose the jump exactly.
  const enclosingIndex = steps.findLastIndex(
    (_step, index) =>
      previous !== null &&
      timestamps[index] <= previous.sensorTime + CLOCK_READ_ERROR_SECONDS &&
      timestamps[index + 1] >=
        observation.sensorTime - CLOCK_READ_ERROR_SECONDS,
  );
  if (enclosingIndex >= 0) return enclosingIndex + 1;

  const earliestTimeAfterJump =
    (previous?.sensorTime ?? 0) + jumpSeconds - CLOCK_READ_ERROR_SECONDS;
  const jumpIndex = locateForwardJump(
    steps,
    jumpSeconds,
    (index) =>
      timestamps[index + 1] >= earliestTimeAfterJump && !isSkipStep(index),
  );
  return jumpIndex === undefined ? null : jumpIndex + 1;
}

/**
 * Splits timestamps, given in logging order and ending with the sensor's present time,
 * into runs between clock jumps. Returns the start index of each run.
 */
export function findRunStartIndexes(
  sensorTimes: UnixSeconds[],
  observations: ClockObservation[],
  isSkipStep: Timeline["isSkipStep"],
): number[] {
  const timestamps = replaceOutliers(sensorTimes);
  const steps = computeSteps(timestamps);
  const medianStep = computePercentile(steps.slice(0, -1), 0.5) ?? 0;
  const timeline = { timestamps, steps, medianStep, isSkipStep };
  const observedStarts = observations.flatMap((observation, index) => {
    const previous = index > 0 ? observations[index - 1] : null;
    return [
      findRunStartAfterHiddenJump(timeline, previous, observation),
      findRunStartAfterForwardJump(timeline, previous, observation),
    ].filter((startIndex) => startIndex !== null);
  });
  return sort(union([0], findVisibleRunStarts(timeline), observedStarts));
}
