import {
  computeDriftAllowance,
  doOffsetsAgree,
  getOffset,
  isClockSet,
} from "@/service/dating/clockRules";
import type { ClockReading, SensorLog } from "@/types/history/log.types";
import {
  countEvidenceBits,
  findNumberingOffset,
  type LogPair,
} from "./compareOverlap";
import {
  doesClockGoBackAfter,
  estimateRestartTime,
  findReadingOfRun,
  hasBackwardStepBefore,
} from "./followClock";
import type { KnownRecord } from "./LogReader";
import { computeMeanStep } from "./logSpacing";
import { getLatestReading, isLogComplete } from "./receivedRanges";

/** The stamps leave few alignments to choose from, so the values have little to prove. */
const MIN_EVIDENCE_BITS = 5;

export const SUPPORT = { none: 0, plausible: 1, distinctive: 2, expected: 3 };

/** Only such a change makes a clock that is set repeat its stamps. */
function isSetBackByWholeSteps(
  before: ClockReading,
  after: ClockReading,
  log: SensorLog,
): boolean {
  const change = getOffset(after) - getOffset(before);
  const step = computeMeanStep(log);
  const remainder = change - Math.round(change / step) * step;
  return (
    change > 0 && Math.abs(remainder) <= computeDriftAllowance(before, after)
  );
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

/** A log that has lost its oldest records is full, and so cannot hold far fewer than it once did. */
function wasErased({ earlier, later }: LogPair, offset: number): boolean {
  const { startPosition } = later.log;
  const earlierStart = earlier.log.segments.at(0)?.firstPosition;
  if (startPosition === null || earlierStart === undefined) return false;
  const heldCount = getLatestReading(later.log).position - startPosition;
  const earlierHeldCount = earlier.log.readings[0].position - earlierStart;
  return (
    startPosition + offset > earlierStart && heldCount < earlierHeldCount / 2
  );
}

/** A steady fridge repeats stamps and values after a restart, so a flat overlap needs further support. */
export function rateAlignment(
  pair: LogPair,
  offset: number,
  overlap: KnownRecord[],
) {
  const { earlier, later } = pair;
  const record = overlap[overlap.length - 1];
  const before = findReadingOfRun(earlier.log, record);
  const laterRecord = { ...record, position: record.position - offset };
  const after = findReadingOfRun(later.log, laterRecord);
  const isDistinctive =
    (before && after && doOffsetsAgree(before, after)) ||
    countEvidenceBits(overlap) >= MIN_EVIDENCE_BITS;
  const wasClockSet = overlap.some(({ sensorTime }) => isClockSet(sensorTime));
  const hasRestartedSince =
    !wasClockSet &&
    later.log.traits.powerLoss !== "clockStops" &&
    (estimateRestartTime(later.log, laterRecord) ?? 0) >=
      getLatestReading(earlier.log).phoneTime;

  // Every count from zero matches the landmarks of a deleted one.
  const isUnsupported =
    !wasClockSet && overlap.every(({ temperature }) => temperature === null);

  // Only a wrong phone clock can have put two readings in the wrong order.
  if (
    !areReadingsInOrder(pair, offset) &&
    doOffsetsAgree(getLatestReading(earlier.log), getLatestReading(later.log))
  )
    return SUPPORT.none;
  if ((hasRestartedSince || isUnsupported) && !isDistinctive)
    return SUPPORT.none;
  if (offset === findNumberingOffset(pair) || matchesElapsedTime(pair, offset))
    return SUPPORT.expected;
  if (isDistinctive) return SUPPORT.distinctive;
  const lacksKnownJump =
    areReadingsInOrder(pair, offset) &&
    doesClockGoBackAfter(earlier.log, record) &&
    !doesClockGoBackAfter(later.log, laterRecord);
  if (lacksKnownJump || wasErased(pair, offset)) return SUPPORT.none;
  // Only a whole log with no earlier backward step rules out that the clock was set back.
  const mayBeRepeated =
    wasClockSet &&
    before &&
    after &&
    (!isLogComplete(later.log) ||
      hasBackwardStepBefore(later.log, overlap[0].position - offset)) &&
    isSetBackByWholeSteps(before, after, earlier.log);
  const isPlausible = wasClockSet
    ? !mayBeRepeated
    : areReadingsInOrder(pair, offset);
  return isPlausible ? SUPPORT.plausible : SUPPORT.none;
}
