import { min, sort } from "d3-array";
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
import { computeMeanStep } from "./logSpacing";
import { findMissingRanges, getLatestReading } from "./receivedRanges";

const MIN_PARTIAL_OVERLAP_COUNT = 16;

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

/** With an unknown phase, the first few records of a broken transfer fit in several places. The rest will decide. */
function awaitsMoreRecords(log: SensorLog): boolean {
  const { position, precisionSeconds } = getLatestReading(log);
  return (
    precisionSeconds >= computeMeanStep(log) / 2 &&
    findMissingRanges(log, position).at(-1)?.to === position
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
  for (const alignment of sort(alignments, getRank)) {
    const overlap = await compareOverlap(pair, alignment);
    if (!overlap?.length) continue;
    if (
      awaitsMoreRecords(later.log) &&
      overlap.length < MIN_PARTIAL_OVERLAP_COUNT
    )
      return null;
    return alignment.offset;
  }
  return null;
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
