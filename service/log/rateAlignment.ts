import { pairs } from "d3-array";
import {
  computeDriftAllowance,
  doOffsetsAgree,
  getOffset,
  isClockSet,
} from "@/service/dating/clockRules";
import { listStamps } from "@/service/dating/outline";
import type {
  ClockReading,
  LogPoint,
  SensorLog,
} from "@/types/history/log.types";
import {
  countEvidenceBits,
  findNumberingOffset,
  type LogPair,
} from "./compareOverlap";
import type { KnownRecord } from "./LogReader";
import { computeMeanStep } from "./logSpacing";
import { getLatestReading, isLogComplete } from "./receivedRanges";

/** The stamps leave few alignments to choose from, so the values have little to prove. */
const MIN_EVIDENCE_BITS = 5;

export const SUPPORT = { none: 0, plausible: 1, distinctive: 2, expected: 3 };

/** Returns the log's next reading after a record, unless a jump or missing records lie between the two. */
function findReadingOfRun(log: SensorLog, record: LogPoint) {
  const reading = log.readings.find(
    ({ position }) => position > record.position,
  );
  if (!reading) return undefined;
  const between = listStamps(log.segments).filter(
    ({ position }) => position > record.position && position < reading.position,
  );
  const hasJumped =
    isClockSet(record.sensorTime) !== isClockSet(reading.sensorTime) ||
    pairs([record, ...between]).some(
      ([a, b]) => b.sensorTime <= a.sensorTime,
    ) ||
    reading.sensorTime + reading.precisionSeconds <
      (between.at(-1) ?? record).sensorTime;
  const hasHole =
    between.some(({ follows }) => follows === "hole") ||
    (between.at(-1) ?? record).position + 1 < reading.position;
  return hasJumped || hasHole ? undefined : reading;
}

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

/** True when the logs begin with the same record, or the sensor gave their records the same numbers. */
function haveSameStart({ earlier, later }: LogPair, offset: number): boolean {
  const getStart = ({ traits, segments, readings: [reading] }: SensorLog) =>
    traits.numbering === "counter"
      ? reading.position - reading.sensorPosition
      : (segments.at(0)?.firstPosition ?? NaN);
  return getStart(earlier.log) === getStart(later.log) + offset;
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
  const after = findReadingOfRun(later.log, {
    ...record,
    position: record.position - offset,
  });
  const isDistinctive =
    (before && after && doOffsetsAgree(before, after)) ||
    countEvidenceBits(overlap) >= MIN_EVIDENCE_BITS;
  const wasClockSet = overlap.some(({ sensorTime }) => isClockSet(sensorTime));
  // The offset of a clock that counts from zero is the time of its restart.
  const hasRestartedSince =
    !wasClockSet &&
    after &&
    getOffset(after) >= getLatestReading(earlier.log).phoneTime;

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
  // Unless the logs begin alike, a setting back of the clock may lie among the missing records.
  const mayBeRepeated =
    wasClockSet &&
    before &&
    after &&
    !haveSameStart(pair, offset) &&
    isSetBackByWholeSteps(before, after, earlier.log);
  const isPlausible = wasClockSet
    ? !mayBeRepeated
    : areReadingsInOrder(pair, offset);
  return isPlausible ? SUPPORT.plausible : SUPPORT.none;
}
