import type {
  ReadingSpan,
  RunEstimate,
  TimelineEntry,
  TimelineReading,
} from "@/types/history/dating.types";
import type { LogTraits, Run } from "@/types/history/log.types";
import { shiftRun } from "./clockRules";
import { dateExplainedRun } from "./dateExplainedRun";
import {
  findHiddenJump,
  findHiddenOutage,
  findUnmeasuredDrift,
} from "./hiddenErrors";
import {
  reconcileReadings,
  sumBounds,
  type Explanation,
} from "./reconcileReadings";
import { describeContradiction, doClocksAgree } from "./selectReadings";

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
      (powerLoss === "clockStops" ? findHiddenOutage(span) : null) ??
      findHiddenJump(span, index) ??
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
