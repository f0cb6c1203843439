import { min, sort } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import {
  computeDriftAllowance,
  doOffsetsAgree,
  getOffset,
} from "@/service/dating/clockRules";
import type { ClockReading, SensorLog } from "@/types/history/log.types";
import { listAlignments } from "./clocklessAlignments";
import {
  compareOverlap,
  findNumberingOffset,
  type Alignment,
  type LogPair,
} from "./compareOverlap";
import { movePoint } from "./logPoints";
import { findMissingRanges, getLatestReading } from "./receivedRanges";

/** About as many records as each request fetches again. */
const FULL_OVERLAP_COUNT = 30;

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
  const isBounded =
    earlier.log.startPosition !== null && later.log.readings.length === 1;
  return isBounded && stored && received
    ? stored.firstPosition - received.firstPosition
    : -Infinity;
}

/** True for a broken transfer whose positions are not tied to the first record since power-up. */
function awaitsMoreRecords(log: SensorLog): boolean {
  const { position, hasFailedCheck } = getLatestReading(log);
  return (
    (log.startPosition === null || hasFailedCheck) &&
    findMissingRanges(log, position).at(-1)?.to === position
  );
}

/** A phone clock that has gone back measures no elapsed time. */
function hasPhoneClockGoneBack(before: ClockReading, after: ClockReading) {
  return (
    after.sequence > before.sequence &&
    after.phoneTime < before.phoneTime - CLOCK_TOLERANCE_SECONDS
  );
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
  const likeliest =
    minOffset <= expected + allowance
      ? Math.max(estimate, minOffset)
      : estimate;

  const alignments = await listAlignments(pair, (source, position, target) => {
    const center = position + (source === later ? expected : -expected);
    return target.readRange({
      from: center - allowance,
      to: center + allowance + 1,
    });
  });
  const numberingOffset = findNumberingOffset(pair);
  const getRank = ({ offset }: Alignment) =>
    offset === numberingOffset ? -1 : Math.abs(offset - likeliest);
  const offsets: number[] = [];
  for (const alignment of sort(alignments, getRank)) {
    const overlap = await compareOverlap(pair, alignment);
    if (!overlap?.length) continue;
    offsets.push(alignment.offset);
    if (overlap.length >= FULL_OVERLAP_COUNT || !awaitsMoreRecords(later.log))
      return offsets[0];
  }
  // Where a few records fit in several places, those that are still to come will decide.
  return offsets.length === 1 ? offsets[0] : null;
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
      if (hasPhoneClockGoneBack(before, after)) continue;
      const offset = await alignByReadingPair(pair, before, after);
      if (offset !== null) return offset;
    }
  }
  return null;
}
