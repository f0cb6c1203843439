import type {
  ClockJump,
  ReadingSpan,
  RunEstimate,
  TimelineEntry,
  TimelineReading,
} from "@/types/history/dating.types";
import type { Doubt } from "@/types/history/evidence.types";
import type { LogTraits, Run } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import { hasHole, isWithinTolerance, shiftRun } from "./clockRules";
import { dateExplainedRun } from "./dateExplainedRun";
import {
  reconcileReadings,
  sumBounds,
  type Explanation,
} from "./reconcileReadings";
import { describeContradiction, doClocksAgree } from "./selectReadings";

const SUSPICIOUS_KINDS: ClockJump["kind"][] = [
  "restart",
  "set",
  "gap",
  "shortStep",
  "missing",
];
/** 50 ppm: five minutes in ten weeks. */
const LIKELY_DRIFT_RATIO = 5e-5;

/** A jump may undo a change that left no trace: the outage of a stopping clock, or a jump among missing records. */
function findHiddenDoubt(
  { entries }: ReadingSpan,
  index: number,
  powerLoss: LogTraits["powerLoss"],
): Doubt | null {
  const laterJumps = entries.slice(index + 1).flatMap(({ jump }) => jump ?? []);
  const gaps = entries.flatMap(({ jump }) =>
    jump?.kind === "gap" ? jump : [],
  );
  if (powerLoss === "clockStops" && gaps.length > 0)
    return { cause: "flatBattery", seconds: -sumBounds(gaps).min };
  const followsHole = hasHole(entries.slice(0, index + 1));
  return followsHole &&
    laterJumps.some(({ kind }) => SUSPICIOUS_KINDS.includes(kind))
    ? { cause: "missingRecords", seconds: null }
    : null;
}

/** After a restart, no second reading measures the drift of the clock that a run was logged by. */
function findUnmeasuredDrift(
  { from, to }: TimeSpan,
  { phoneTime }: TimelineReading,
): Doubt | null {
  const distance = Math.max(to - phoneTime, phoneTime - from);
  const seconds = Math.round(LIKELY_DRIFT_RATIO * distance);
  return isWithinTolerance(seconds)
    ? null
    : { cause: "clockRestarted", seconds };
}

/** The jumps do not add up. Uses the reading at which both clocks agree, or else the earlier one. */
function estimateShift(
  { start, end, entries }: ReadingSpan,
  explanation: Explanation,
  index: number,
): number {
  const isCutOffFromStart = entries
    .slice(0, index + 1)
    .some(
      ({ jump }) =>
        jump?.kind === "restart" ||
        (jump?.kind === "hole" && !doClocksAgree(start)),
    );
  const wasStartPhoneWrong =
    start.doubt?.cause === "clocksDisagree" && !end.doubt;
  const usesEnd =
    isCutOffFromStart ||
    wasStartPhoneWrong ||
    (doClocksAgree(end) && !doClocksAgree(start));
  return usesEnd
    ? end.shift - sumBounds(explanation.slice(index + 1)).min
    : start.shift + sumBounds(explanation.slice(0, index + 1)).min;
}

/** Dates the runs between two readings. `startShift` is the best estimate for the moment of `start`. */
export function dateBetweenReadings(
  timeline: TimelineEntry[],
  [start, end]: [TimelineReading, TimelineReading],
  powerLoss: LogTraits["powerLoss"],
): { runs: RunEstimate[]; startShift: number } {
  const entries = timeline.slice(start.index + 1, end.index + 1);
  const span = { start, end, entries };
  const { result, explanations, unexplainedSeconds } = reconcileReadings(
    timeline,
    start,
    end,
  );

  function dateRun({ first, last }: Run, index: number): RunEstimate {
    if (result === "contradict") {
      return {
        first,
        last,
        span: shiftRun(
          { first, last },
          estimateShift(span, explanations[0], index),
        ),
        doubt: describeContradiction(unexplainedSeconds, end, powerLoss),
      };
    }
    const dated = dateExplainedRun(span, explanations, index);
    const followsJump = entries.slice(0, index + 1).some(({ jump }) => jump);
    const precedesJump = entries.slice(index + 1).some(({ jump }) => jump);
    const doubt =
      dated.doubt ??
      findHiddenDoubt(span, index, powerLoss) ??
      (followsJump ? end.doubt : start.doubt) ??
      (precedesJump ? start.doubt : end.doubt) ??
      (result === "unchecked"
        ? findUnmeasuredDrift(dated.span, precedesJump ? start : end)
        : null);
    return { first, last, span: dated.span, doubt };
  }

  return {
    runs: entries.flatMap((entry, index) =>
      entry.reading ? [] : dateRun(entry, index),
    ),
    startShift:
      result === "contradict"
        ? estimateShift(span, explanations[0], -1)
        : start.shift,
  };
}
