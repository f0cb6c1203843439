import { computeMeanStep } from "@/service/log/logSpacing";
import { areValuesCompatible } from "@/service/log/segmentRecords";
import { findNewestPosition, listAlignments } from "./clocklessAlignments";
import { compareOverlap, type LogPair } from "./compareOverlap";
import { countEvidenceBits } from "./countEvidenceBits";
import type { KnownRecord, LogReader } from "./LogReader";

/** More than any sensor holds. */
const SEARCHED_RECORD_COUNT = 100_000;
/** Values that carry this many bits do not match by chance. */
const MIN_EVIDENCE_BITS = 13;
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
