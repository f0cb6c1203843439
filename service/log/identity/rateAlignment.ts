import { pairs } from "d3-array";
import {
  doClocksAgree,
  doOffsetsAgree,
  isClockSet,
} from "@/service/dating/clockRules";
import { computeMeanStep } from "@/service/log/logSpacing";
import {
  getLatestReading,
  isJustDownloaded,
  isLogComplete,
} from "@/service/log/receivedRanges";
import type { ClockReading, LogPoint } from "@/types/history/log.types";
import {
  computeCountChange,
  computeCounterOffset,
  type LogPair,
  type OverlapRecord,
} from "./compareOverlap";
import { countEvidenceBits } from "./countEvidenceBits";
import { boundBackwardJump } from "./followClock";
import type { KnownRecord, LogReader } from "./LogReader";
import {
  hasRestartedSince,
  isSameClockRun,
  wasErased,
  wasVisiblySetBack,
  type MatchedRecord,
} from "./signsOfRepetition";

/** The stamps leave few alignments to choose from, so the values need only exceed one short cycle. */
const MIN_EVIDENCE_BITS = 7;

export const SUPPORT = {
  none: 0,
  plausible: 1,
  expected: 2,
  distinctive: 3,
  conclusive: 4,
};

interface Overlap {
  offset: number;
  first: MatchedRecord;
  last: MatchedRecord;
  /** True when one of the histories was deleted. */
  lacksValues: boolean;
  /** False when the offset puts the later reading first. */
  hasGrown: boolean;
  /** False when it does so, and the phones' clocks give no reason for that. */
  isInOrder: boolean;
}

function hasUnevenSteps(overlap: KnownRecord[]): boolean {
  const steps = pairs(overlap).flatMap(([a, b]) =>
    b.position === a.position + 1 ? b.sensorTime - a.sensorTime : [],
  );
  return new Set(steps).size > 1;
}

/** A log of evenly spaced sections shrinks without being erased, when it drops its oldest section. */
async function beginsSection(
  log: LogReader,
  { position, sensorTime }: LogPoint,
) {
  const records = await log.readRange({ from: position - 2, to: position + 2 });
  return isClockSet(sensorTime) && hasUnevenSteps(records.slice(0, 3));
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
  const expectedCount =
    (after.sensorTime - before.sensorTime) / computeMeanStep(earlier.log);
  const count = after.position + offset - before.position;
  return doOffsetsAgree(before, after) && Math.abs(count - expectedCount) <= 1;
}

function mayPhoneBeWrong(reading: ClockReading): boolean {
  return isClockSet(reading.sensorTime) && !doClocksAgree(reading);
}

/** Rates an overlap whose stamps and values could be a repetition. */
async function rateFlatOverlap(
  pair: LogPair,
  { offset, first, last, lacksValues, hasGrown, isInOrder }: Overlap,
  isExpected: boolean,
) {
  const { earlier, later, hasLogBetween } = pair;
  const before = getLatestReading(earlier.log);
  const after = getLatestReading(later.log);
  const isComplete = isLogComplete(later.log);
  const lacksKnownJump =
    hasGrown &&
    isComplete &&
    boundBackwardJump(earlier.log, last.inEarlier).max <
      boundBackwardJump(later.log, last.inLater).min;

  const countsFromZero = !isClockSet(last.inEarlier.sensorTime);
  // A wrong phone can put its log on the wrong side of the third.
  const mayBeMisordered =
    !countsFromZero && [before, after].some(mayPhoneBeWrong);
  if (hasLogBetween && !mayBeMisordered) return SUPPORT.none;
  // Every count from zero matches the landmarks of a deleted one.
  const mayBeNewCount =
    lacksValues ||
    !isInOrder ||
    lacksKnownJump ||
    [first, last].some((record) => hasRestartedSince(pair, record));
  if (countsFromZero && mayBeNewCount) return SUPPORT.none;
  const hadTimeToRepeat =
    last.inEarlier.sensorTime - first.inEarlier.sensorTime <
    Math.abs(after.phoneTime - before.phoneTime);
  const mayRepeat = hadTimeToRepeat && wasErased(pair, offset);
  if (mayRepeat && !(await beginsSection(earlier, first.inEarlier)))
    return SUPPORT.none;
  if (isExpected) return SUPPORT.expected;

  // Stamps alone prove nothing, unless a restart that the app caused explains the new offset.
  if (lacksValues && !before.precedesRestart) return SUPPORT.none;
  // The records that are still to come may show a jump.
  if (!isComplete) return SUPPORT.none;
  const isRepetition =
    lacksKnownJump || (!countsFromZero && wasVisiblySetBack(pair, last));
  return isRepetition ? SUPPORT.none : SUPPORT.plausible;
}

/** Rates the evidence that an overlap is the same records, and no repetition of their stamps and values. */
export async function rateAlignment(
  pair: LogPair,
  offset: number,
  records: OverlapRecord[],
) {
  const { earlier, later } = pair;
  const before = getLatestReading(earlier.log);
  const after = getLatestReading(later.log);
  const hasGrown = after.position + offset >= before.position;
  const isInOrder = hasGrown || after.phoneTime < before.phoneTime;
  // Only a wrong clock on one of two phones can have put two readings in the wrong order.
  if (!hasGrown && isJustDownloaded(later.log)) return SUPPORT.none;
  if (!isInOrder && doOffsetsAgree(before, after)) return SUPPORT.none;

  const [first, last] = [records[0], records[records.length - 1]].map(
    (record) => ({
      inEarlier: record,
      inLater: { ...record, position: record.position - offset },
    }),
  );
  const lacksValues = records.every(({ temperature }) => temperature === null);
  const isExpected =
    matchesNumbering(pair, offset) ||
    (!lacksValues && matchesElapsedTime(pair, offset));
  const haveSameSteps = records.every(
    ({ stampDifference }) => stampDifference === records[0].stampDifference,
  );
  // Two counts from zero that are equally long end in the same step.
  const mayRepeatSteps =
    !isClockSet(last.inEarlier.sensorTime) &&
    !isClockSet(first.inEarlier.sensorTime) &&
    hasRestartedSince(pair, last);
  const isDistinctive =
    isSameClockRun(pair, last) ||
    (haveSameSteps && hasUnevenSteps(records) && !mayRepeatSteps) ||
    countEvidenceBits(records) >= MIN_EVIDENCE_BITS;
  if (isDistinctive)
    return isExpected ? SUPPORT.conclusive : SUPPORT.distinctive;
  const overlap = { offset, first, last, lacksValues, hasGrown, isInOrder };
  return rateFlatOverlap(pair, overlap, isExpected);
}
