import { pairs } from "d3-array";
import { doOffsetsAgree, isClockSet } from "@/service/dating/clockRules";
import {
  computeCountChange,
  computeCounterOffset,
  countEvidenceBits,
  type LogPair,
} from "./compareOverlap";
import { doesClockGoBackAfter } from "./followClock";
import type { KnownRecord } from "./LogReader";
import { computeMeanStep } from "./logSpacing";
import { getLatestReading, isLogComplete } from "./receivedRanges";
import {
  hasRestartedSince,
  isSameClockRun,
  wasErased,
  wasVisiblySetBack,
  type MatchedRecord,
} from "./signsOfRepetition";

/** The stamps leave few alignments to choose from, so the values need only exceed one short cycle. */
const MIN_EVIDENCE_BITS = 7;

export const SUPPORT = { none: 0, plausible: 1, distinctive: 2, expected: 3 };

function hasUnevenSteps(overlap: KnownRecord[]): boolean {
  const steps = pairs(overlap).flatMap(([a, b]) =>
    b.position === a.position + 1 ? b.sensorTime - a.sensorTime : [],
  );
  return new Set(steps).size > 1;
}

/** An index stays the same both when nothing was logged and when the log is full. */
function matchesNumbering(pair: LogPair, offset: number): boolean {
  const isInformative =
    pair.later.log.traits.numbering === "counter" ||
    computeCountChange(pair) !== 0;
  return isInformative && offset === computeCounterOffset(pair);
}

/** True when an undisturbed clock has run for as long as the records between the latest readings take. */
function matchesElapsedTime(pair: LogPair, offset: number): boolean {
  const { earlier, later } = pair;
  const before = getLatestReading(earlier.log);
  const after = getLatestReading(later.log);
  // A deleted history has no records that could show its step.
  const { log } = earlier.log.segments.length > 0 ? earlier : later;
  const expectedCount =
    (after.sensorTime - before.sensorTime) / computeMeanStep(log);
  const count = after.position + offset - before.position;
  return doOffsetsAgree(before, after) && Math.abs(count - expectedCount) <= 1;
}

/** Rates the evidence that an overlap is the same records, and no repetition of their stamps and values. */
export function rateAlignment(
  pair: LogPair,
  offset: number,
  overlap: KnownRecord[],
) {
  const { earlier, later } = pair;
  const before = getLatestReading(earlier.log);
  const after = getLatestReading(later.log);
  const isInOrder =
    after.position + offset >= before.position ||
    after.phoneTime < before.phoneTime;
  // Only a wrong phone clock can have put two readings in the wrong order.
  if (!isInOrder && doOffsetsAgree(before, after)) return SUPPORT.none;

  const matchRecord = (point: KnownRecord): MatchedRecord => ({
    inEarlier: point,
    inLater: { ...point, position: point.position - offset },
  });
  const record = matchRecord(overlap[overlap.length - 1]);
  const { inEarlier, inLater } = record;
  const isExpected =
    matchesNumbering(pair, offset) || matchesElapsedTime(pair, offset);
  const isDistinctive =
    isSameClockRun(pair, record) ||
    hasUnevenSteps(overlap) ||
    countEvidenceBits(overlap) >= MIN_EVIDENCE_BITS;
  if (isDistinctive) return isExpected ? SUPPORT.expected : SUPPORT.distinctive;

  const countsFromZero = !isClockSet(inEarlier.sensorTime);
  // Every count from zero matches the landmarks of a deleted one.
  const lacksValues = overlap.every(({ temperature }) => temperature === null);
  const firstRecord = matchRecord(overlap[0]);
  const mayBeNewCount =
    lacksValues || !isInOrder || hasRestartedSince(pair, firstRecord);
  if (countsFromZero && mayBeNewCount) return SUPPORT.none;
  const hadTimeToRepeat =
    inEarlier.sensorTime - overlap[0].sensorTime <
    Math.abs(after.phoneTime - before.phoneTime);
  if (hadTimeToRepeat && wasErased(pair, offset)) return SUPPORT.none;
  if (isExpected) return SUPPORT.expected;

  // Stamps alone prove nothing, unless a restart that the app caused explains the new offset.
  if (lacksValues && !before.precedesRestart) return SUPPORT.none;
  // The records that are still to come may show a jump.
  if (!isLogComplete(later.log)) return SUPPORT.none;
  const lacksKnownJump =
    isInOrder &&
    doesClockGoBackAfter(earlier.log, inEarlier) &&
    !doesClockGoBackAfter(later.log, inLater);
  const isRepetition =
    lacksKnownJump || (!countsFromZero && wasVisiblySetBack(pair, record));
  return isRepetition ? SUPPORT.none : SUPPORT.plausible;
}
