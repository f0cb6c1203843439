import { pairs } from "d3-array";
import {
  computeDriftAllowance,
  doOffsetsAgree,
  getOffset,
  isClockSet,
} from "@/service/dating/clockRules";
import {
  countEvidenceBits,
  findNumberingOffset,
  type LogPair,
} from "./compareOverlap";
import {
  doesClockGoBackAfter,
  findReadingOfRun,
  hasBackwardStepBefore,
} from "./followClock";
import type { KnownRecord } from "./LogReader";
import { computeMeanStep } from "./logSpacing";
import { getLatestReading, isLogComplete } from "./receivedRanges";
import {
  hasRestartedSince,
  wasErased,
  wasVisiblySetBack,
  type MatchedRecord,
} from "./signsOfRepetition";

/** The stamps leave few alignments to choose from, so the values need only exceed one short cycle. */
const MIN_EVIDENCE_BITS = 7;

export const SUPPORT = { none: 0, plausible: 1, distinctive: 2, expected: 3 };

/** Stamps repeat only on a clock that has gone back, which raises its offset. */
function isSameClockRun(
  { earlier, later }: LogPair,
  { inEarlier, inLater }: MatchedRecord,
): boolean {
  const before = findReadingOfRun(earlier.log, inEarlier);
  const after = findReadingOfRun(later.log, inLater);
  if (!before || !after) return false;
  const change = getOffset(after) - getOffset(before);
  const wasSetForward =
    change < 0 && !hasBackwardStepBefore(later.log, inLater.position);
  return wasSetForward
    ? doOffsetsAgree(before, after)
    : Math.abs(change) <= computeDriftAllowance(before, after);
}

function hasUnevenSteps(overlap: KnownRecord[]): boolean {
  const steps = pairs(overlap).flatMap(([a, b]) =>
    b.position === a.position + 1 ? b.sensorTime - a.sensorTime : [],
  );
  return new Set(steps).size > 1;
}

/** True when an undisturbed clock has run for as long as the records between the latest readings take. */
function matchesElapsedTime(
  { earlier, later }: LogPair,
  offset: number,
): boolean {
  const before = getLatestReading(earlier.log);
  const after = getLatestReading(later.log);
  const expectedCount =
    (after.sensorTime - before.sensorTime) / computeMeanStep(earlier.log);
  const count = after.position + offset - before.position;
  return doOffsetsAgree(before, after) && Math.abs(count - expectedCount) <= 1;
}

function areReadingsInOrder(
  { earlier, later }: LogPair,
  offset: number,
): boolean {
  const before = getLatestReading(earlier.log);
  const after = getLatestReading(later.log);
  return (
    after.position + offset >= before.position ||
    after.phoneTime < before.phoneTime
  );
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
  const isInOrder = areReadingsInOrder(pair, offset);
  // Only a wrong phone clock can have put two readings in the wrong order.
  if (!isInOrder && doOffsetsAgree(before, after)) return SUPPORT.none;

  const matchRecord = (point: KnownRecord): MatchedRecord => ({
    inEarlier: point,
    inLater: { ...point, position: point.position - offset },
  });
  const record = matchRecord(overlap[overlap.length - 1]);
  const { inEarlier, inLater } = record;
  const isExpected =
    offset === findNumberingOffset(pair) || matchesElapsedTime(pair, offset);
  const isDistinctive =
    isSameClockRun(pair, record) ||
    hasUnevenSteps(overlap) ||
    countEvidenceBits(overlap) >= MIN_EVIDENCE_BITS;
  if (isDistinctive) return isExpected ? SUPPORT.expected : SUPPORT.distinctive;

  const countsFromZero = !isClockSet(inEarlier.sensorTime);
  // Every count from zero matches the landmarks of a deleted one.
  const lacksValues = overlap.every(({ temperature }) => temperature === null);
  const firstRecord = matchRecord(overlap[0]);
  if (countsFromZero && (lacksValues || hasRestartedSince(pair, firstRecord)))
    return SUPPORT.none;
  const hadTimeToRepeat =
    inEarlier.sensorTime - overlap[0].sensorTime <
    Math.abs(after.phoneTime - before.phoneTime);
  if (hadTimeToRepeat && wasErased(pair, offset)) return SUPPORT.none;
  if (isExpected) return SUPPORT.expected;

  // The records that are still to come may show a jump.
  if (!isLogComplete(later.log)) return SUPPORT.none;
  const lacksKnownJump =
    isInOrder &&
    doesClockGoBackAfter(earlier.log, inEarlier) &&
    !doesClockGoBackAfter(later.log, inLater);
  const isRepetition =
    lacksKnownJump ||
    (lacksValues && hasBackwardStepBefore(later.log, inLater.position)) ||
    (countsFromZero ? !isInOrder : wasVisiblySetBack(pair, record));
  return isRepetition ? SUPPORT.none : SUPPORT.plausible;
}
