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
  before: ClockReading,
  after: ClockReading,
  allowance: number,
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

/** Aligns two logs where two of their readings put them. Among flat values, it invents no record. */
async function alignByReadingPair(
  pair: LogPair,
  before: ClockReading,
  after: ClockReading,
): Promise<number | null> {
  const { earlier, later } = pair;
  const expected = getOffset(after) - getOffset(before);
  const allowance = computeDriftAllowance(
    before,
    movePoint(after, expected, "seconds"),
  );
  const estimate =
    findLowestOffset(later.log, after) -
    findLowestOffset(earlier.log, before) -
    (after.precisionSeconds - 1) / 2;
  const minOffset = findMinOffset(pair);
  // One step allows for an oldest record that was lost in transfer.
  if (minOffset > expected + allowance + computeMeanStep(later.log))
    return null;
  const likeliest = Math.max(estimate, minOffset);

  const alignments = await listAlignments(pair, (source, position, target) => {
    const center = position + (source === later ? expected : -expected);
    return target.readRange({
      from: center - allowance,
      to: center + allowance + 1,
    });
  });
  const counterOffset = findCounterOffset(pair);
  if (counterOffset === null) {
    const ranked = sort(
      isPrecise(after)
        ? alignments
        : listPhaseAlignments(pair, before, after, allowance),
      ({ offset }) => Math.abs(offset - likeliest),
    );
    return selectOffset(pair, ranked, lacksNewestRecords(later.log));
  }
  const counted = { offset: counterOffset, position: before.position };
  if ((await compareOverlap(pair, counted))?.length === 0) return null;
  // A log that has only just filled up can have moved by one record, which only an overlap can show.
  const candidates = [counted, ...alignments].filter(
    ({ offset }) =>
      Math.abs(offset - expected) <= allowance &&
      Math.abs(offset - counterOffset) <= after.precisionSeconds,
  );
  return selectOffset(
    pair,
    sort(candidates, ({ offset }) => Math.abs(offset - counterOffset)),
    false,
  );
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
