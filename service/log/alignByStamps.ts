import { greatest, pairs } from "d3-array";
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
  compareOverlap,
  countEvidenceBits,
  findNumberingOffset,
  type Alignment,
  type LogPair,
} from "./compareOverlap";
import type { KnownRecord } from "./LogReader";
import { computeMeanStep } from "./logSpacing";
import { getLatestReading, isLogComplete } from "./receivedRanges";

const MAX_PROBE_COUNT = 4;
/** The stamps leave few alignments to choose from, so the values have little to prove. */
const MIN_EVIDENCE_BITS = 5;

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

/** A steady fridge repeats stamps and values after a restart, so a flat overlap needs further support. */
function rateAlignment(pair: LogPair, offset: number, overlap: KnownRecord[]) {
  const { earlier, later } = pair;
  const record = overlap[overlap.length - 1];
  const before = findReadingOfRun(earlier.log, record);
  const after = findReadingOfRun(later.log, {
    ...record,
    position: record.position - offset,
  });
  if (
    (before && after && doOffsetsAgree(before, after)) ||
    countEvidenceBits(overlap) >= MIN_EVIDENCE_BITS
  )
    return SUPPORT.proven;
  if (offset === findNumberingOffset(pair)) return SUPPORT.numbered;

  const lastVisit = getLatestReading(earlier.log);
  const nextVisit = getLatestReading(later.log);
  const isInOrder =
    nextVisit.position + offset >= lastVisit.position ||
    nextVisit.phoneTime < lastVisit.phoneTime;
  if (!isInOrder) return SUPPORT.none;
  if (overlap.some(({ sensorTime }) => isClockSet(sensorTime))) {
    // The rest of the log would show whether the clock was set back.
    const mayBeRepeated =
      before &&
      after &&
      !isLogComplete(later.log) &&
      isSetBackByWholeSteps(before, after, earlier.log);
    return mayBeRepeated ? SUPPORT.none : SUPPORT.plausible;
  }
  // The offset of a clock that counts from zero is the time of its restart.
  const hasRestartedSince = after && getOffset(after) >= lastVisit.phoneTime;
  return hasRestartedSince ? SUPPORT.none : SUPPORT.plausible;
}

/** A counter needs no overlap. It holds unless the records contradict it. */
async function alignByCounter(pair: LogPair): Promise<number | null> {
  const offset = findNumberingOffset(pair);
  const { traits, segments } = pair.later.log;
  if (traits.numbering !== "counter" || offset === null) return null;
  const position = (segments.at(0)?.firstPosition ?? 0) + offset;
  return (await compareOverlap(pair, { offset, position })) ? offset : null;
}

/** Aligns two logs whose records carry stamps. Resolves to null when they do not overlap. */
export async function alignByStamps(pair: LogPair): Promise<number | null> {
  const counterOffset = await alignByCounter(pair);
  if (counterOffset !== null) return counterOffset;
  const candidates = [];
  for (const alignment of await listAlignments(pair)) {
    const overlap = await compareOverlap(pair, alignment);
    if (!overlap?.length) continue;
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
