import { min } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { getOffset } from "@/service/dating/clockRules";
import { findNewestPosition, listAlignments } from "./clocklessAlignments";
import {
  compareOverlap,
  countEvidenceBits,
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
  // The phone may have been ahead at some readings.
  const readAt = before.sensorTime + (min(earlier.readings, getOffset) ?? 0);
  const isCandidate =
    laterStart + getOffset(after) <
      readAt - before.precisionSeconds - CLOCK_TOLERANCE_SECONDS &&
    after.position + offset + after.precisionSeconds >= before.position;
  const overlap =
    isCandidate &&
    (await compareOverlap(pair, { offset, position: earlierStart }));
  return overlap && overlap.length >= MIN_COMMON_START_COUNT ? offset : null;
}
