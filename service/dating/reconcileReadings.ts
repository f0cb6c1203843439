import { least, sum } from "d3-array";
import type {
  Bounds,
  TimelineEntry,
  TimelineReading,
} from "@/types/history/dating.types";
import {
  computeDriftAllowance,
  computeExcess,
  isCertainJump,
  isWithinTolerance,
} from "./clockRules";

const NO_CHANGE: Bounds = { min: 0, max: 0 };

/** One way to read the log: bounds on the change of offset before each timeline entry. */
export type Explanation = Bounds[];

export interface Reconciliation {
  /** `unchecked`: a restart explains any lost time, so neither reading confirms the other. */
  result: "agree" | "unchecked" | "contradict";
  /** Those that add up, or else the one that comes closest. */
  explanations: Explanation[];
  /** The part of the change of offset that the first explanation leaves over. */
  unexplainedSeconds: number;
}

export function sumBounds(explanation: Explanation): Bounds {
  return {
    min: sum(explanation, ({ min }) => min),
    max: sum(explanation, ({ max }) => max),
  };
}

/** A gap or odd step may or may not be a clock change. Tries none of them, each one alone, and all. */
function listExplanations(entries: TimelineEntry[]) {
  const ambiguous = entries.filter(({ jump }) => jump && !isCertainJump(jump));
  const buildExplanation = (isChange: (entry: TimelineEntry) => boolean) =>
    entries.map((entry) =>
      entry.jump && (isCertainJump(entry.jump) || isChange(entry))
        ? entry.jump
        : NO_CHANGE,
    );
  return {
    withNone: buildExplanation(() => false),
    withOne: ambiguous.map((one) => buildExplanation((entry) => entry === one)),
    withAll: ambiguous.length > 1 ? [buildExplanation(() => true)] : [],
  };
}

/** A restart leaves no trace when the clock is set before the next record, so lost time may lie at any change. */
function allowOutages(explanation: Explanation): Explanation {
  return explanation.map((change) =>
    change === NO_CHANGE ? change : { ...change, max: Infinity },
  );
}

/** Between two readings, the change of offset must equal the jumps in the log, give or take drift. */
export function reconcileReadings(
  timeline: TimelineEntry[],
  start: TimelineReading,
  end: TimelineReading,
): Reconciliation {
  const getUnexplained = (explanation: Explanation) =>
    computeExcess(end.offset - start.offset, sumBounds(explanation));
  const addsUp = (explanation: Explanation) =>
    Math.abs(getUnexplained(explanation)) <=
      computeDriftAllowance(start, end) ||
    isWithinTolerance(
      computeExcess(end.shift - start.shift, sumBounds(explanation)),
    );

  const { withNone, withOne, withAll } = listExplanations(
    timeline.slice(start.index + 1, end.index + 1),
  );
  const isBounded = sumBounds(withNone).max < Infinity;
  const candidates =
    isBounded && addsUp(withNone)
      ? [withNone, ...withAll]
      : [withNone, ...withOne, ...withAll];
  const explanations = candidates.filter(addsUp);
  if (explanations.length > 0) {
    return isBounded
      ? { result: "agree", explanations, unexplainedSeconds: 0 }
      : {
          result: "unchecked",
          explanations: explanations.map(allowOutages),
          unexplainedSeconds: 0,
        };
  }
  const closest =
    least(candidates, (candidate) => Math.abs(getUnexplained(candidate))) ??
    withNone;
  return {
    result: "contradict",
    explanations: [closest],
    unexplainedSeconds: getUnexplained(closest),
  };
}
