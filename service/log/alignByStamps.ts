import { greatest, pairs } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import {
  computeDriftAllowance,
  getOffset,
  isClockSet,
} from "@/service/dating/clockRules";
import { listStamps } from "@/service/dating/outline";
import type { LogPoint, SensorLog } from "@/types/history/log.types";
import {
  compareOverlap,
  findNumberingOffset,
  isDistinctive,
  type Alignment,
  type LogPair,
} from "./compareOverlap";
import type { KnownRecord } from "./LogReader";
import { getLatestReading, isLogComplete } from "./receivedRanges";

const MAX_PROBE_COUNT = 4;

const SUPPORT = { none: 0, plausible: 1, numbered: 2, proven: 3 };

/** Two logs overlap only if one holds a record at which the other breaks off. */
function listProbes({ segments, landmarks }: SensorLog): LogPoint[] {
  const lastStamps = listStamps(segments).filter(
    (_stamp, index, stamps) =>
      (stamps.at(index + 1)?.follows ?? "hole") === "hole",
  );
  return [...landmarks.slice(-1), ...lastStamps.slice(-MAX_PROBE_COUNT)];
}

async function listAlignments(pair: LogPair): Promise<Alignment[]> {
  const { earlier, later } = pair;
  const positionsByOffset = new Map<number, number>();
  const numberingOffset = findNumberingOffset(pair);
  // A counter needs no overlap.
  if (earlier.log.traits.numbering === "counter" && numberingOffset !== null) {
    const position = later.log.segments.at(0)?.firstPosition ?? 0;
    positionsByOffset.set(numberingOffset, position + numberingOffset);
  }
  for (const probe of listProbes(earlier.log))
    for (const { position } of await later.findByStamp(probe.sensorTime))
      positionsByOffset.set(probe.position - position, probe.position);
  for (const probe of listProbes(later.log))
    for (const { position } of await earlier.findByStamp(probe.sensorTime))
      positionsByOffset.set(position - probe.position, position);
  return Array.from(positionsByOffset, ([offset, position]) => ({
    offset,
    position,
  }));
}

/** Returns the log's next reading after a record, unless the clock has visibly jumped between the two. */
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
  return hasJumped ? undefined : reading;
}

/** A steady fridge repeats stamps and values after a restart, so a flat overlap needs further support. */
function rateAlignment(pair: LogPair, offset: number, overlap: KnownRecord[]) {
  const { earlier, later } = pair;
  const record = overlap.at(-1);
  if (!record) return SUPPORT.plausible;
  const before = findReadingOfRun(earlier.log, record);
  const after = findReadingOfRun(later.log, {
    ...record,
    position: record.position - offset,
  });
  const doOffsetsAgree =
    before &&
    after &&
    Math.abs(getOffset(after) - getOffset(before)) <=
      CLOCK_TOLERANCE_SECONDS + computeDriftAllowance(before, after);
  if (doOffsetsAgree || isDistinctive(overlap)) return SUPPORT.proven;
  if (offset === findNumberingOffset(pair)) return SUPPORT.numbered;

  if (overlap.some(({ sensorTime }) => isClockSet(sensorTime))) {
    // These stamps repeat only after the clock was set back, which the rest of the log would show.
    const mayBeRepeated = before && after && !isLogComplete(later.log);
    return mayBeRepeated ? SUPPORT.none : SUPPORT.plausible;
  }
  const lastVisit = getLatestReading(earlier.log);
  const isInOrder =
    getLatestReading(later.log).position + offset >= lastVisit.position;
  // The offset of a clock that counts from zero is the time of its restart.
  const hasRestartedSince = after && getOffset(after) >= lastVisit.phoneTime;
  return isInOrder && !hasRestartedSince ? SUPPORT.plausible : SUPPORT.none;
}

/** Aligns two logs whose records carry stamps. Resolves to null when they do not overlap. */
export async function alignByStamps(pair: LogPair): Promise<number | null> {
  const candidates = [];
  for (const alignment of await listAlignments(pair)) {
    const overlap = await compareOverlap(pair, alignment);
    if (!overlap) continue;
    const support = rateAlignment(pair, alignment.offset, overlap);
    if (support !== SUPPORT.none)
      candidates.push({ ...alignment, support, recordCount: overlap.length });
  }
  const best = greatest(
    candidates,
    (a, b) => a.support - b.support || a.recordCount - b.recordCount,
  );
  return best?.offset ?? null;
}
