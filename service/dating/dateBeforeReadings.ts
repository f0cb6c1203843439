import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import type {
  ClockJump,
  RunEstimate,
  TimelineEntry,
  TimelineReading,
} from "@/types/history/dating.types";
import type { Doubt } from "@/types/history/evidence.types";
import type { LogTraits } from "@/types/history/log.types";
import { clampValue } from "@/utils/number/rounding";
import {
  computeExcess,
  doOffsetsAgree,
  hasClockStopped,
  isCertainJump,
  isClockSet,
  isPrecise,
  isWithinTolerance,
  MAX_ZONE_LAG_SECONDS,
  shiftRun,
} from "./clockRules";

const MAX_DRIFT_SHIFT_SECONDS = 2 * CLOCK_TOLERANCE_SECONDS;

interface ShiftEstimate {
  shift: number;
  doubt: Doubt | null;
}

/** A clock that is inferred from the newest record lags by any amount once logging stops. A later reading rules that out. */
function mayLogHaveStopped(
  timeline: TimelineEntry[],
  first: TimelineReading,
): boolean {
  return (
    !isPrecise(first) &&
    isClockSet(first.sensorTime) &&
    first.shift > CLOCK_TOLERANCE_SECONDS &&
    !timeline.some(
      ({ reading }) =>
        reading &&
        reading.position > first.position &&
        doOffsetsAgree(first, reading),
    )
  );
}

/** The newest run takes the shift of the reading, unless the clock has stopped at an unknown point. */
function estimateNewestRun(
  timeline: TimelineEntry[],
  reading: TimelineReading,
  powerLoss: LogTraits["powerLoss"],
): ShiftEstimate {
  const { shift, doubt, sensorTime } = reading;
  const hasStopped =
    hasClockStopped(powerLoss, sensorTime, shift) ||
    mayLogHaveStopped(timeline, reading);
  if (!hasStopped) return { shift, doubt };
  return {
    // A lag beyond any zone is most likely a battery that was replaced just now.
    shift: shift > MAX_ZONE_LAG_SECONDS ? 0 : shift,
    doubt: { cause: "flatBattery", seconds: Math.round(shift) },
  };
}

/** Carries an estimate back over a jump, to the run that ends at `sensorTime`. */
function estimateBeforeJump(
  later: ShiftEstimate,
  jump: ClockJump,
  sensorTime: number,
  hasSkippedTime: boolean,
): ShiftEstimate {
  // Nothing suggests that a clock has been changed if it is right now, or was never set.
  // Nor does a step that may be a new interval, if the clock has only drifted.
  const maxShift = jump.kind === "oddStep" ? MAX_DRIFT_SHIFT_SECONDS : 0;
  const seemsUntouched =
    Math.abs(later.shift) <= maxShift || !isClockSet(sensorTime);
  // Missing records can hide the restart or setting back that explains a forward step.
  if (jump.kind === "missing" && (hasSkippedTime || !seemsUntouched))
    return {
      ...later,
      doubt: later.doubt ?? { cause: "unfinishedDownload", seconds: null },
    };
  // An ambiguous jump counts as no change if its bounds allow that, or if logging may simply have paused.
  if (!isCertainJump(jump) && isWithinTolerance(computeExcess(0, jump)))
    return later;
  if (seemsUntouched && !isCertainJump(jump) && jump.kind !== "shortStep")
    return later;

  // The likeliest change is the one before which the clock was right.
  const wasClockRight = isWithinTolerance(computeExcess(later.shift, jump));
  const smallestChange = isCertainJump(jump) ? jump.min : 0;
  const change =
    wasClockRight && isClockSet(sensorTime)
      ? clampValue(later.shift, jump.min, jump.max)
      : smallestChange;
  const size = Math.max(Math.abs(jump.min), Math.abs(jump.max));
  const doubt: Doubt =
    jump.kind === "restart" || !isClockSet(sensorTime)
      ? { cause: "clockRestarted", seconds: null }
      : {
          cause: "clockChanged",
          seconds: Math.max(Math.round(size), CLOCK_TOLERANCE_SECONDS),
        };
  return { shift: later.shift - change, doubt: addDoubts(doubt, later.doubt) };
}

function addDoubts(doubt: Doubt, other: Doubt | null): Doubt {
  if (!other || doubt.seconds === null) return doubt;
  if (other.seconds === null) return other;
  return { ...doubt, seconds: doubt.seconds + other.seconds };
}

/** Before the first reading, the newest run takes its offset, and what lies before a jump is uncertain. */
export function dateBeforeReadings(
  timeline: TimelineEntry[],
  reading: TimelineReading,
  powerLoss: LogTraits["powerLoss"],
): RunEstimate[] {
  const firstSetIndex = timeline.findIndex(({ first }) =>
    isClockSet(first.sensorTime),
  );
  const firstSkipIndex = timeline.findIndex(({ jump }) => jump && jump.max < 0);
  const runs: RunEstimate[] = [];
  let estimate = estimateNewestRun(timeline, reading, powerLoss);
  let precedesJump = false;
  for (let index = reading.index - 1; index >= 0; index--) {
    const { first, last } = timeline[index];
    const { jump } = timeline[index + 1];
    const hasSkippedTime = firstSkipIndex >= 0 && firstSkipIndex <= index + 1;
    if (jump)
      estimate = estimateBeforeJump(
        estimate,
        jump,
        last.sensorTime,
        hasSkippedTime,
      );
    precedesJump ||= isCertainJump(jump);
    // A count from zero that has ended, with no set clock before it, could be of any age.
    const hasDate =
      !precedesJump || (firstSetIndex >= 0 && firstSetIndex <= index);
    const span = hasDate ? shiftRun({ first, last }, estimate.shift) : null;
    runs.push({ first, last, span, doubt: estimate.doubt });
  }
  return runs.reverse();
}
