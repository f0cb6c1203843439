import { max, min, range, sort } from "d3-array";
import {
  computeDriftAllowance,
  doOffsetsAgree,
  getOffset,
  isPrecise,
} from "@/service/dating/clockRules";
import { movePoint } from "@/service/log/logPoints";
import { computeMeanStep } from "@/service/log/logSpacing";
import { getLatestReading, isLogComplete } from "@/service/log/receivedRanges";
import type { ClockReading, SensorLog } from "@/types/history/log.types";
import {
  findCounterOffset,
  lacksNewestRecords,
  listAlignments,
  selectOffset,
} from "./clocklessAlignments";
import { compareOverlap, type Alignment, type LogPair } from "./compareOverlap";

/** Loggers without a clock count their records in 16 bits. */
const COUNTER_MODULUS = 2 ** 16;

/** A reading of the earlier log and one of the later. */
interface ReadingPair {
  before: ClockReading;
  after: ClockReading;
  /** The offset between the two logs by the phone's clock. */
  expectedOffset: number;
  /** How far drift and reading error can have moved it. */
  allowance: number;
}

/** An unknown logging phase only ever adds to an offset, so the lowest of similar offsets is the best. */
function findLowestOffset({ readings }: SensorLog, reading: ClockReading) {
  const floor = getOffset(reading) - reading.precisionSeconds;
  const offsets = readings.map(getOffset).filter((offset) => offset > floor);
  return min(offsets) ?? getOffset(reading);
}

/** A sensor gains no older records, so a new response cannot start before a log that was read from its start. */
function findMinOffset({ earlier, later }: LogPair): number {
  const [stored, received] = [earlier, later].map(({ log }) =>
    log.segments.at(0),
  );
  const isInOrder =
    received?.isNew ||
    getLatestReading(later.log).phoneTime >=
      getLatestReading(earlier.log).phoneTime;
  const isBounded =
    isLogComplete(earlier.log) && later.log.readings.length === 1 && isInOrder;
  return isBounded && stored && received
    ? stored.firstPosition - received.firstPosition
    : -Infinity;
}

/** Lists each number of records that a log without ages can have gained between two readings. */
function listPhaseAlignments(
  { earlier, later }: LogPair,
  { before, after, allowance }: ReadingPair,
): Alignment[] {
  const [earlierEnd, laterEnd] = [earlier, later].map(({ log }) =>
    max(log.segments, ({ lastPosition }) => lastPosition),
  );
  // Without values the offset is a guess, which deleted records would contradict once restored.
  if (earlierEnd === undefined || laterEnd === undefined) return [];
  const step = after.precisionSeconds;
  const elapsedSeconds = after.phoneTime - before.phoneTime;
  return range(
    Math.ceil((elapsedSeconds - allowance) / step),
    Math.floor((elapsedSeconds + allowance) / step) + 1,
  )
    .filter((count) => (after.id < before.id ? count <= 0 : count >= 0))
    .map((count) => before.position - after.position + count * step)
    .map((offset) => ({
      offset,
      position: Math.min(earlierEnd, laterEnd + offset),
    }));
}

function listNearbyAlignments(
  pair: LogPair,
  { expectedOffset, allowance }: ReadingPair,
): Promise<Alignment[]> {
  return listAlignments(pair, (source, position, target) => {
    const center =
      position + (source === pair.later ? expectedOffset : -expectedOffset);
    return target.readRange({
      from: center - allowance,
      to: center + allowance + 1,
    });
  });
}

/** Among flat values, the offset nearest to the readings' own invents no record. */
async function alignWithoutCounter(
  pair: LogPair,
  readings: ReadingPair,
  minOffset: number,
): Promise<number | null> {
  const { before, after } = readings;
  const estimate =
    findLowestOffset(pair.later.log, after) -
    findLowestOffset(pair.earlier.log, before) -
    (after.precisionSeconds - 1) / 2;
  const likeliest = Math.max(estimate, minOffset);
  const candidates = isPrecise(after)
    ? await listNearbyAlignments(pair, readings)
    : listPhaseAlignments(pair, readings);
  return selectOffset(
    pair,
    sort(candidates, ({ offset }) => Math.abs(offset - likeliest)),
    lacksNewestRecords(pair.later.log),
  );
}

async function alignWithCounter(
  pair: LogPair,
  readings: ReadingPair,
  wrappedOffset: number,
): Promise<number | null> {
  const { before, after, expectedOffset, allowance } = readings;
  const wrapSeconds = COUNTER_MODULUS * after.precisionSeconds;
  const wrapCount = Math.round((expectedOffset - wrappedOffset) / wrapSeconds);
  const counterOffset = wrappedOffset + wrapCount * wrapSeconds;
  const counted = { offset: counterOffset, position: before.position };
  if ((await compareOverlap(pair, counted))?.length === 0) return null;
  // A log that has only just filled up can have moved by one record, which only an overlap can show.
  const nearby = await listNearbyAlignments(pair, readings);
  const candidates = [counted, ...nearby].filter(
    ({ offset }) =>
      Math.abs(offset - expectedOffset) <= allowance &&
      Math.abs(offset - counterOffset) <= after.precisionSeconds,
  );
  return selectOffset(
    pair,
    sort(candidates, ({ offset }) => Math.abs(offset - counterOffset)),
    false,
  );
}

/** Aligns two logs where two of their readings put them. */
async function alignByReadingPair(
  pair: LogPair,
  before: ClockReading,
  after: ClockReading,
): Promise<number | null> {
  const expectedOffset = getOffset(after) - getOffset(before);
  const allowance = computeDriftAllowance(
    before,
    movePoint(after, expectedOffset, "seconds"),
  );
  const minOffset = findMinOffset(pair);
  // One step allows for an oldest record that was lost in transfer.
  if (minOffset > expectedOffset + allowance + computeMeanStep(pair.later.log))
    return null;
  const readings = { before, after, expectedOffset, allowance };
  const counterOffset = findCounterOffset(pair);
  return counterOffset === null
    ? alignWithoutCounter(pair, readings, minOffset)
    : alignWithCounter(pair, readings, counterOffset);
}

/** Returns the reading nearest to a time and, in case its phone was wrong, the nearest that disagrees with it. */
function selectNearestReadings(
  { readings }: SensorLog,
  time: number,
): ClockReading[] {
  const [nearest, ...others] = sort(readings, ({ phoneTime }) =>
    Math.abs(phoneTime - time),
  );
  const dissenting = others.find((other) => !doOffsetsAgree(nearest, other));
  return dissenting ? [nearest, dissenting] : [nearest];
}

/** Aligns two logs without a clock where the phone's clock puts them. */
export async function alignByElapsedTime(
  pair: LogPair,
): Promise<number | null> {
  const { phoneTime } = getLatestReading(pair.earlier.log);
  for (const before of selectNearestReadings(pair.earlier.log, phoneTime)) {
    for (const after of selectNearestReadings(pair.later.log, phoneTime)) {
      const offset = await alignByReadingPair(pair, before, after);
      if (offset !== null) return offset;
    }
  }
  return null;
}
