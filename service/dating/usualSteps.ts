import { bisectLeft, min } from "d3-array";
import { MAX_STEP_SECONDS } from "@/constants/history";
import { HOUR_SECONDS } from "@/constants/time";
import type { Bounds, Stamp } from "@/types/history/dating.types";
import { isOddStep } from "./outline";

const MAX_JITTER_SECONDS = 10;
const NEARBY_RECORD_COUNT = 16;
/** With this many odd steps nearby, the log is irregular by nature. */
const IRREGULAR_STEP_COUNT = 6;

/** Bounds on the time between two records. */
export interface UsualStep extends Bounds {
  /** A step within these bounds may be the first of a new logging interval. */
  afterChange: Bounds;
  /** True when the regular steps on the two sides differ. */
  hasChanged?: boolean;
}

const ANY_STEP: Bounds = { min: 0, max: MAX_STEP_SECONDS };

/** Lists the step into each record whose predecessor is known. */
export function listSteps(stamps: Stamp[]) {
  const getStep = (index: number, regularStep: number): number => {
    const follows = stamps.at(index)?.follows;
    if (follows === "neighbor")
      return stamps[index].sensorTime - stamps[index - 1].sensorTime;
    return follows === "regularSteps" ? regularStep : NaN;
  };
  return stamps.flatMap(({ follows, position }, index) => {
    if (follows !== "neighbor") return [];
    const seconds = getStep(index, NaN);
    const isOdd = isOddStep(
      seconds,
      getStep(index - 1, seconds),
      getStep(index + 1, seconds),
    );
    return { position, seconds, isOdd };
  });
}

/** A step at an end of the log has one neighbour, so it also counts if it equals the nearest regular step. */
function selectRegularSteps(steps: ReturnType<typeof listSteps>) {
  const regular = steps.filter(({ isOdd }) => !isOdd);
  return steps.filter(({ isOdd, seconds }, index) => {
    if (!isOdd || (index > 0 && index < steps.length - 1)) return !isOdd;
    const nearest = regular.at(index === 0 ? 0 : -1);
    return nearest && Math.abs(seconds - nearest.seconds) <= MAX_JITTER_SECONDS;
  });
}

/** Returns a function that gives the usual step into a position, from the nearest regular step on each side. */
export function createUsualStepLookup(stamps: Stamp[], declaredStep?: number) {
  const steps = listSteps(stamps).filter(({ seconds }) => seconds > 0);
  const regularSteps = selectRegularSteps(steps);
  const regularPositions = regularSteps.map(({ position }) => position);
  const oddSteps = steps.filter(({ isOdd }) => isOdd);
  const oddPositions = oddSteps.map(({ position }) => position);
  const fallbackStep =
    declaredStep ||
    min(steps, ({ seconds }) =>
      seconds <= MAX_STEP_SECONDS ? seconds : undefined,
    );

  return (position: number): UsualStep => {
    const index = bisectLeft(regularPositions, position);
    const after = regularSteps.at(index)?.seconds;
    const before =
      index > 0 ? regularSteps[index - 1].seconds : (after ?? fallbackStep);
    const nearbyOddSteps = oddSteps.slice(
      bisectLeft(oddPositions, position - NEARBY_RECORD_COUNT),
      bisectLeft(oddPositions, position + NEARBY_RECORD_COUNT),
    );
    // A usual step also counts as odd when it lies between two jumps.
    const unusualSteps = nearbyOddSteps.filter(
      ({ seconds }) => seconds !== before,
    );
    if (unusualSteps.length >= IRREGULAR_STEP_COUNT)
      return { ...ANY_STEP, afterChange: ANY_STEP };
    if (before === undefined) return { min: 0, max: 0, afterChange: ANY_STEP };
    // Near an end of the log, a new interval has no regular step to show it.
    if (after === undefined || index === 0)
      return {
        min: before,
        max: before,
        afterChange: { min: 0, max: before + HOUR_SECONDS },
      };

    const bounds = {
      min: Math.min(before, after),
      max: Math.max(before, after),
    };
    // When the interval changes, the old one is cut short and the new one starts in full.
    const hasChanged = Math.abs(after - before) > MAX_JITTER_SECONDS;
    return {
      ...bounds,
      hasChanged,
      afterChange: hasChanged ? { ...bounds, max: before + after } : bounds,
    };
  };
}
