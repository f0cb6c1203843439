import { least, sum } from "d3-array";
import type {
  Bounds,
  ClockJump,
  TimelineEntry,
  TimelineReading,
} from "@/types/history/dating.types";
import {
  computeDriftAllowance,
  computeExcess,
  isCertainJump,
  isWithinTolerance,
  isWithinToleranceAt,
} from "./clockRules";

const AMBIGUOUS_KINDS: ClockJump["kind"][] = [
  "gap",
  "shortStep",
  "oddStep",
  "reboot",
];
const NO_CHANGE: Bounds = { min: 0, max: 0 };

/** One way to read the log: bounds on the change of offset before each timeline entry. */
export type Explanation = Bounds[];

export interface Reconciliation {
  /**
   * `unchecked`: a restart explains any lost time, so neither reading confirms the other.
   * `unproven`: it adds up only by an odd step at an end of the log, which may be a new interval instead.
   */
  result: "agree" | "unchecked" | "unproven" | "contradict";
  /** Those that add up, or else the one that comes closest. */
  explanations: Explanation[];
  /** The part of the change of offset that the jumps do not prove. */
  unexplainedSeconds: number;
}

export function sumBounds(explanation: Explanation): Bounds {
  return {
    min: sum(explanation, ({ min }) => min),
    max: sum(explanation, ({ max }) => max),
  };
}

/** Takes the certain jumps as changes of offset, and of the others those for which `isChange` holds. */
export function buildExplanation(
  entries: TimelineEntry[],
  isChange: (jump: ClockJump) => boolean,
): Explanation {
  return entries.map(({ jump }) =>
    jump && (isCertainJump(jump) || isChange(jump)) ? jump : NO_CHANGE,
  );
}

/** A restart leaves no trace when the clock is set before the next record, so lost time may lie at any jump. */
export function buildWidestExplanation(entries: TimelineEntry[]): Explanation {
  return entries.map(({ jump }) => {
    if (!jump) return NO_CHANGE;
    return {
      min: isCertainJump(jump) ? jump.min : Math.min(jump.min, 0),
      max: Infinity,
    };
  });
}

/**
 * Lists the explanations to try, the simplest first: the certain jumps only, those with
 * one ambiguous jump, and those with all ambiguous jumps, which may cancel each other
 * or a change that hides at a new interval.
 */
function listCandidates(
  entries: TimelineEntry[],
  addsUp: (explanation: Explanation) => boolean,
): Explanation[] {
  const isAmbiguous = ({ kind }: ClockJump) => AMBIGUOUS_KINDS.includes(kind);
  const ambiguousJumps = entries
    .flatMap(({ jump }) => jump ?? [])
    .filter(isAmbiguous);
  const hasKind = (kind: ClockJump["kind"]) =>
    entries.some(({ jump }) => jump?.kind === kind);
  const certainOnly = buildExplanation(entries, () => false);
  // Wide bounds on a certain jump leave room for an ambiguous one beside it.
  const { min, max } = sumBounds(certainOnly);
  const hasWideBounds = max < Infinity && !isWithinTolerance(max - min);
  const singleJumps =
    addsUp(certainOnly) && !hasWideBounds ? [] : ambiguousJumps;
  return [
    certainOnly,
    ...singleJumps.map((single) =>
      buildExplanation(entries, (jump) => jump === single),
    ),
    ...(ambiguousJumps.length > 1
      ? [buildExplanation(entries, isAmbiguous)]
      : []),
    ...(hasKind("newInterval") && (hasKind("gap") || hasKind("shortStep"))
      ? [
          buildExplanation(
            entries,
            (jump) => isAmbiguous(jump) || jump.kind === "newInterval",
          ),
        ]
      : []),
  ];
}

/** Between two readings, the change of offset must equal the jumps in the log, give or take drift. */
export function reconcileReadings(
  timeline: TimelineEntry[],
  start: TimelineReading,
  end: TimelineReading,
): Reconciliation {
  const getUnexplained = (explanation: Explanation) =>
    computeExcess(end.offset - start.offset, sumBounds(explanation));
  // A small change can lie anywhere, so a record may have one reading's offset and get the other's shift.
  const isHarmless = (bounds: Bounds) =>
    isWithinToleranceAt(end, computeExcess(end.offset - start.shift, bounds)) &&
    isWithinToleranceAt(start, computeExcess(end.shift - start.offset, bounds));
  const addsUp = (explanation: Explanation) =>
    Math.abs(getUnexplained(explanation)) <=
      computeDriftAllowance(start, end) || isHarmless(sumBounds(explanation));

  const entries = timeline.slice(start.index + 1, end.index + 1);
  const candidates = listCandidates(entries, addsUp);
  const [certainOnly] = candidates;
  const explanations = candidates.filter(addsUp);
  const isProof = (explanation: Explanation) =>
    entries.every(
      ({ jump }, index) =>
        jump?.kind !== "oddStep" || explanation[index] === NO_CHANGE,
    );
  if (explanations.some(isProof)) {
    const hasUnboundedJump = sumBounds(certainOnly).max === Infinity;
    return hasUnboundedJump
      ? {
          result: "unchecked",
          explanations: [explanations[0], buildWidestExplanation(entries)],
          unexplainedSeconds: 0,
        }
      : { result: "agree", explanations, unexplainedSeconds: 0 };
  }
  const closest =
    least(candidates.filter(isProof), (candidate) =>
      Math.abs(getUnexplained(candidate)),
    ) ?? certainOnly;
  const unexplainedSeconds = getUnexplained(closest);
  return explanations.length > 0
    ? { result: "unproven", explanations, unexplainedSeconds }
    : { result: "contradict", explanations: [closest], unexplainedSeconds };
}
