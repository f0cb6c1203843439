import { least, min, sort } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import {
  computeDriftAllowance,
  doOffsetsAgree,
  getOffset,
} from "@/service/dating/clockRules";
import { listStamps } from "@/service/dating/outline";
import type { ClockReading, SensorLog } from "@/types/history/log.types";
import {
  compareOverlap,
  countEvidenceBits,
  findNumberingOffset,
  type Alignment,
  type LogPair,
} from "./compareOverlap";
import type { KnownRecord, LogReader } from "./LogReader";
import { computeMeanStep } from "./logSpacing";
import { getLatestReading, isLogComplete } from "./receivedRanges";
import { areValuesCompatible } from "./segmentRecords";

/** More than any sensor holds. */
const SEARCHED_RECORD_COUNT = 100_000;
/** Values that carry this many bits do not match by chance. */
const MIN_EVIDENCE_BITS = 13;
const MIN_COMMON_START_COUNT = 3;
const PATTERN_LENGTH = 64;
const MAX_MATCH_COUNT = 30;
/** A long overlap may be further from the expected time than drift explains, by this share of its length. */
const OVERLAP_ALLOWANCE_RATIO = 0.25;

/** Returns the position of the log's newest record, leaving out any that is stamped in the future. */
function findNewestPosition(log: SensorLog): number | undefined {
  const limit =
    log.readings[log.readings.length - 1].position + CLOCK_TOLERANCE_SECONDS;
  return [...log.landmarks, ...listStamps(log.segments)].findLast(
    ({ position }) => position < limit,
  )?.position;
}

/** Two logs overlap only if one holds the other's newest record. `search` finds the candidates for it. */
async function listAlignments(
  { earlier, later }: LogPair,
  search: (
    source: LogReader,
    position: number,
    target: LogReader,
  ) => Promise<KnownRecord[]>,
): Promise<Alignment[]> {
  const alignments: Alignment[] = [];
  const earlierEnd = findNewestPosition(earlier.log);
  const laterEnd = findNewestPosition(later.log);
  if (earlierEnd === undefined || laterEnd === undefined) return [];
  for (const { position } of await search(earlier, earlierEnd, later))
    alignments.push({ offset: earlierEnd - position, position: earlierEnd });
  for (const { position } of await search(later, laterEnd, earlier))
    alignments.push({ offset: position - laterEnd, position });
  return alignments;
}

/** An unknown logging phase only ever adds to an offset, so the lowest of similar offsets is the best. */
function findLowestOffset({ readings }: SensorLog, reading: ClockReading) {
  const floor = getOffset(reading) - reading.precisionSeconds;
  const offsets = readings.map(getOffset).filter((offset) => offset > floor);
  return min(offsets) ?? getOffset(reading);
}

/** Aligns two logs where two of their readings put them. Among flat values, it invents no record. */
async function alignByReadingPair(
  pair: LogPair,
  before: ClockReading,
  after: ClockReading,
): Promise<number | null> {
  const { earlier, later } = pair;
  const expected = getOffset(after) - getOffset(before);
  const allowance = computeDriftAllowance(before, after);
  const reach = allowance + CLOCK_TOLERANCE_SECONDS;
  const likeliest =
    findLowestOffset(later.log, after) -
    findLowestOffset(earlier.log, before) -
    (after.precisionSeconds - 1) / 2;

  const alignments = await listAlignments(pair, (source, position, target) => {
    const center = position + (source === later ? expected : -expected);
    return target.readRange({ from: center - reach, to: center + reach });
  });
  const numberingOffset = findNumberingOffset(pair);
  const getRank = ({ offset }: Alignment) =>
    offset === numberingOffset ? -1 : Math.abs(offset - likeliest);
  for (const alignment of sort(alignments, getRank)) {
    const overlap = await compareOverlap(pair, alignment);
    if (!overlap?.length) continue;
    const length = overlap[overlap.length - 1].position - overlap[0].position;
    const error = Math.abs(alignment.offset - expected);
    if (error <= allowance + OVERLAP_ALLOWANCE_RATIO * length)
      return alignment.offset;
  }
  return null;
}

/** Returns the reading nearest to a time and, in case its phone was wrong, the nearest that disagrees with it. */
function selectReadings({ readings }: SensorLog, time: number): ClockReading[] {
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
  for (const before of selectReadings(pair.earlier.log, phoneTime)) {
    for (const after of selectReadings(pair.later.log, phoneTime)) {
      const offset = await alignByReadingPair(pair, before, after);
      if (offset !== null) return offset;
    }
  }
  return null;
}

function readRecordsUpTo(reader: LogReader, position: number, count: number) {
  const from = position - count * computeMeanStep(reader.log);
  return reader.readRange({ from, to: position + 1 });
}

/** Finds the records of `target` that end the same values as those of `source` up to `position`. */
async function findPattern(
  source: LogReader,
  position: number,
  target: LogReader,
) {
  const pattern = (
    await readRecordsUpTo(source, position, PATTERN_LENGTH)
  ).reverse();
  const targetEnd = findNewestPosition(target.log) ?? 0;
  const records = await readRecordsUpTo(
    target,
    targetEnd,
    SEARCHED_RECORD_COUNT,
  );
  const matches: KnownRecord[] = [];
  for (let end = records.length - 1; end >= 0; end--) {
    const isMatch = pattern.every(
      (record, age) =>
        age > end || areValuesCompatible(record, records[end - age]),
    );
    if (isMatch && matches.push(records[end]) === MAX_MATCH_COUNT) break;
  }
  return matches;
}

/** Aligns two logs without a clock by their values alone, for when a phone's clock was wrong. */
export async function alignByValues(pair: LogPair): Promise<number | null> {
  for (const alignment of await listAlignments(pair, findPattern)) {
    const overlap = await compareOverlap(pair, alignment);
    if (overlap && countEvidenceBits(overlap) >= MIN_EVIDENCE_BITS)
      return alignment.offset;
  }
  return null;
}

/**
 * When the later log begins before the earlier one was read, and elapsed time does not align them, a phone's
 * clock was wrong. Values too flat to prove anything then suffice, if both logs begin with the same records.
 */
export async function alignByFirstRecord(
  pair: LogPair,
): Promise<number | null> {
  const [earlier, later] = [pair.earlier.log, pair.later.log];
  const [earlierStart, laterStart] = [earlier, later].map((log) =>
    isLogComplete(log) ? log.segments.at(0)?.firstPosition : undefined,
  );
  if (earlierStart === undefined || laterStart === undefined) return null;
  const [before, after] = [earlier, later].map(getLatestReading);
  const offset = earlierStart - laterStart;
  const isCandidate =
    laterStart + getOffset(after) <
      before.phoneTime - before.precisionSeconds - CLOCK_TOLERANCE_SECONDS &&
    after.position + offset + after.precisionSeconds >= before.position;
  const overlap =
    isCandidate &&
    (await compareOverlap(pair, { offset, position: earlierStart }));
  return overlap && overlap.length >= MIN_COMMON_START_COUNT ? offset : null;
}
