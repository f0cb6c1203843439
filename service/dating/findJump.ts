import type { ClockJump } from "@/types/history/dating.types";
import type {
  ClockReading,
  LogPoint,
  LogTraits,
} from "@/types/history/log.types";
import { computeExcess, isClockSet, isWithinTolerance } from "./clockRules";
import type { UsualStep } from "./usualSteps";

/** Separates the positions of two logs, between which an unknown number of records is missing. */
export const LOG_STRIDE = 2 ** 38;

/** A record can be logged between reading the clock and counting the records. */
const READING_LATENCY_SECONDS = 10;
const DISTANCE_ACROSS_OUTLIER = 2;

/** A record, or a reading, which lies half a position before the record that follows it. */
export interface TimelinePoint extends LogPoint {
  reading: ClockReading | null;
}

/**
 * Compares the sensor time between two points with the time that the records between them take.
 * The difference is what the offset gained there, if the clock is its cause. Returns null for a usual step.
 */
export function findJump(
  previous: TimelinePoint,
  next: TimelinePoint,
  usualStep: UsualStep,
  powerLoss: LogTraits["powerLoss"],
): ClockJump | null {
  const step = next.sensorTime - previous.sensorTime;
  const distance = next.position - previous.position;
  const isHole = distance > LOG_STRIDE / 2;
  // A reading can be anywhere between two records.
  const slack = (previous.reading ? 0.5 : 0) + (next.reading ? 0.5 : 0);
  const minStepCount = isHole ? 0 : Math.max(0, distance - slack);
  const maxStepCount = distance + slack;
  const min = minStepCount * usualStep.min - step;
  const max = isHole ? Infinity : maxStepCount * usualStep.max - step;
  const isBackward = slack > 0 ? step < -READING_LATENCY_SECONDS : step <= 0;

  // A restart loses at least the time that the clock showed, and an outage of any length on top.
  // With a longer interval, the first stamp of a new count can exceed the last of the old one.
  const startsCount =
    slack === 0 &&
    next.sensorTime === usualStep.max &&
    previous.sensorTime > READING_LATENCY_SECONDS;

  if (startsCount || (isBackward && !isClockSet(next.sensorTime))) {
    return {
      kind: "restart",
      min: isHole ? 0 : Math.min(previous.sensorTime, max),
      max: powerLoss === "clockStops" ? max : Infinity,
    };
  }
  const wasFirstSet =
    !isClockSet(previous.sensorTime) && isClockSet(next.sensorTime);
  // The records after a hole can be older than a reading whose download was interrupted.
  if (isHole) return { kind: "hole", min: 0, max: 0 };
  if (isBackward || wasFirstSet) return { kind: "set", min, max };
  // A stopping clock continues from its newest record.
  if (previous.reading?.precedesRestart)
    return {
      kind: "reboot",
      min: 0,
      max: usualStep.max || usualStep.afterChange.max,
    };
  const doesTimeAddUp = isWithinTolerance(computeExcess(0, { min, max }));
  if (doesTimeAddUp && distance > DISTANCE_ACROSS_OUTLIER)
    return { kind: "missing", min: 0, max: 0 };
  if (doesTimeAddUp)
    return usualStep.hasChanged ? { kind: "newInterval", min, max } : null;
  const excess = computeExcess(step, {
    min: minStepCount * usualStep.afterChange.min,
    max: maxStepCount * usualStep.afterChange.max,
  });
  // Among missing records, no interval can be assumed.
  if (distance > 1)
    return { kind: max < 0 ? "missing" : "shortStep", min, max };
  if (isWithinTolerance(excess))
    return { kind: usualStep.hasChanged ? "newInterval" : "oddStep", min, max };
  return { kind: max < 0 ? "gap" : "shortStep", min, max };
}
