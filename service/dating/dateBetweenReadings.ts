import type {
  ReadingSpan,
  RunEstimate,
  TimelineEntry,
  TimelineReading,
} from "@/types/history/dating.types";
import type { LogTraits } from "@/types/history/log.types";
import {
  computeExcess,
  doClocksAgree,
  isWithinTolerance,
  shiftRun,
} from "./clockRules";
import { dateExplainedRun } from "./dateExplainedRun";
import {
  findEarlierOutage,
  findHiddenJump,
  findHiddenOutage,
  findMisattributedOutage,
  findUnmeasuredDrift,
} from "./hiddenErrors";
import {
  reconcileReadings,
  sumBounds,
  type Explanation,
  type Reconciliation,
} from "./reconcileReadings";
import { describeContradiction } from "./selectReadings";

/** A span's entries begin after its first reading. */
const START_READING_INDEX = -1;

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

/** The jumps add up. The run is verified unless they leave its shift open, hide an error, or tie it to a doubtful reading. */
function dateReconciledRun(
  timeline: TimelineEntry[],
  span: ReadingSpan,
  { result, explanations }: Reconciliation,
  index: number,
  powerLoss: LogTraits["powerLoss"],
) {
  const { start, end, entries } = span;
  const dated = dateExplainedRun(span, explanations, index);
  const followsJump = entries.slice(0, index + 1).some(({ jump }) => jump);
  const precedesJump = entries.slice(index + 1).some(({ jump }) => jump);
  const change = sumBounds(explanations[0]);
  const driftSeconds = computeExcess(end.shift - start.shift, change);
  const doubt =
    dated.doubt ??
    findHiddenOutage(span, powerLoss, driftSeconds) ??
    (powerLoss === "clockStops"
      ? (findMisattributedOutage(span, change) ??
        findEarlierOutage(timeline, span, index))
      : null) ??
    findHiddenJump(span, index, result) ??
    (followsJump ? end.doubt : start.doubt) ??
    (precedesJump ? start.doubt : end.doubt) ??
    (isWithinTolerance(change.max - change.min)
      ? null
      : findUnmeasuredDrift(dated.span, precedesJump ? start : end));
  return { span: dated.span, doubt };
}

/** Dates the runs between two readings. `startShift` is the best estimate for the moment of `start`. */
export function dateBetweenReadings(
  timeline: TimelineEntry[],
  [start, end]: [TimelineReading, TimelineReading],
  powerLoss: LogTraits["powerLoss"],
): { runs: RunEstimate[]; startShift: number } {
  const entries = timeline.slice(start.index + 1, end.index + 1);
  const span = { start, end, entries };
  const runs = entries.flatMap(({ first, last, reading }, index) =>
    reading ? [] : { run: { first, last }, index },
  );
  const reconciliation = reconcileReadings(timeline, start, end);

  if (reconciliation.result !== "contradict") {
    return {
      runs: runs.map(({ run, index }) => ({
        ...run,
        ...dateReconciledRun(timeline, span, reconciliation, index, powerLoss),
      })),
      startShift: start.shift,
    };
  }
  const {
    explanations: [closest],
    unexplainedSeconds,
  } = reconciliation;
  const contradiction = describeContradiction(
    unexplainedSeconds,
    end,
    powerLoss,
  );
  // A clock that is set after an outage seldom gets its old offset back.
  const outage = findHiddenOutage(span, powerLoss);
  const doubt =
    outage?.seconds && outage.seconds > Math.abs(unexplainedSeconds)
      ? outage
      : contradiction;
  return {
    runs: runs.map(({ run, index }) => ({
      ...run,
      span: shiftRun(run, estimateShift(span, closest, index)),
      doubt,
    })),
    startShift: estimateShift(span, closest, START_READING_INDEX),
  };
}
