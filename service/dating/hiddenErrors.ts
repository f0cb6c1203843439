// Errors that can lie between two readings although the jumps add up.
import { max } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import type {
  Bounds,
  ClockJump,
  ReadingSpan,
  TimelineEntry,
  TimelineReading,
} from "@/types/history/dating.types";
import type { Doubt } from "@/types/history/evidence.types";
import type { LogTraits } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import {
  computeUncorrectedError,
  doOffsetsAgree,
  getOffset,
  hasHole,
  isWithinTolerance,
} from "./clockRules";
import {
  buildExplanation,
  buildWidestExplanation,
  sumBounds,
  type Reconciliation,
} from "./reconcileReadings";

const SUSPICIOUS_KINDS: ClockJump["kind"][] = [
  "restart",
  "set",
  "gap",
  "shortStep",
  "missing",
];
/** 50 ppm: five minutes in ten weeks. */
const LIKELY_DRIFT_RATIO = 5e-5;

/**
 * Setting a stopping clock forward can undo an outage at any earlier record. There was none if the records
 * fill the phone time between the readings, as they do after a change to summer time.
 * `driftSeconds` is what dating spreads over the span, which can add to the error of a short outage.
 */
export function findHiddenOutage(
  span: ReadingSpan,
  powerLoss: LogTraits["powerLoss"],
  driftSeconds = 0,
): Doubt | null {
  if (powerLoss !== "clockStops") return null;
  const { start, end, entries } = span;
  // A restart in a hole explains any lost time, including that of a later outage.
  if (entries.some(({ jump }) => jump?.max === Infinity))
    return { cause: "clockRestarted", seconds: null };
  // Missing records that follow no run may simply have had a longer interval.
  const gaps = entries.flatMap(({ jump }, index) => {
    const skipsTime = jump?.kind === "missing" && jump.max < 0 && index > 0;
    return jump && (jump.kind === "gap" || skipsTime) ? jump : [];
  });
  const unrecordedSeconds =
    end.offset - start.offset - sumBounds(buildWidestExplanation(entries)).min;
  const isTimeFilled =
    !hasHole(entries) &&
    isWithinTolerance(
      Math.max(Math.abs(unrecordedSeconds), unrecordedSeconds - driftSeconds) +
        computeUncorrectedError(span),
    );
  return gaps.length === 0 || isTimeFilled
    ? null
    : { cause: "flatBattery", seconds: -sumBounds(gaps).min };
}

/** The outage of a stopping clock can pass for months of drift, or for a setting at a short step. */
export function findMisattributedOutage(
  { start, end, entries }: ReadingSpan,
  explainedChange: Bounds,
): Doubt | null {
  const knownChange = sumBounds(
    buildExplanation(entries, ({ kind }) => kind === "reboot"),
  );
  // No record bounds a setting just before the last reading to less than an interval.
  const { jump } = entries[entries.length - 1];
  const slack = jump?.kind === "set" ? jump.max - jump.min : 0;
  const seconds =
    end.offset -
    start.offset -
    Math.min(explainedChange.max, knownChange.max - slack);
  const likelyDrift =
    end.precisionSeconds +
    LIKELY_DRIFT_RATIO * (end.phoneTime - start.phoneTime);
  // A shift that follows the offset would add the outage to the records of a clock that was running fast.
  const tolerance =
    CLOCK_TOLERANCE_SECONDS - (end.shift === 0 ? 0 : likelyDrift);
  return seconds > Math.max(likelyDrift, tolerance)
    ? { cause: "flatBattery", seconds }
    : null;
}

/** A jump after the run at `index` can undo one among the missing records before it, or be taken for it. */
export function findHiddenJump(
  { entries }: ReadingSpan,
  index: number,
  result: Reconciliation["result"],
): Doubt | null {
  const followsMissingRecords = entries
    .slice(0, index + 1)
    .some(({ jump }) => jump?.kind === "hole" || jump?.kind === "missing");
  const precedesJump = entries
    .slice(index + 1)
    .some(
      ({ jump }) =>
        jump && (result === "unproven" || SUSPICIOUS_KINDS.includes(jump.kind)),
    );
  return followsMissingRecords && precedesJump
    ? { cause: "missingRecords", seconds: null }
    : null;
}

/** A history that was deleted and downloaded again can reach back past its span, to before an outage. */
export function findEarlierOutage(
  timeline: TimelineEntry[],
  { start, end, entries }: ReadingSpan,
  index: number,
): Doubt | null {
  const predatesSpan =
    hasHole(entries.slice(0, index + 1)) &&
    entries[index].first.sensorTime < start.sensorTime;
  if (!predatesSpan) return null;
  const seconds = max(timeline.slice(0, end.index + 1), ({ reading }) =>
    reading && !doOffsetsAgree(reading, start)
      ? Math.abs(start.offset - getOffset(reading))
      : null,
  );
  return seconds ? { cause: "flatBattery", seconds } : null;
}

/** Across a jump of unknown size, no second reading measures the drift of the clock that a run was logged by. */
export function findUnmeasuredDrift(
  { from, to }: TimeSpan,
  { phoneTime, offset, shift }: TimelineReading,
): Doubt | null {
  const distance = Math.max(to - phoneTime, phoneTime - from);
  const seconds = Math.round(
    LIKELY_DRIFT_RATIO * distance + Math.abs(offset - shift),
  );
  return isWithinTolerance(seconds)
    ? null
    : { cause: "clockRestarted", seconds };
}
