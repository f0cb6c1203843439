import { max } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { listStamps } from "@/service/dating/outline";
import {
  findMissingRanges,
  getLatestReading,
  isLogComplete,
} from "@/service/log/receivedRanges";
import type { SensorLog } from "@/types/history/log.types";
import {
  compareOverlap,
  computeCounterOffset,
  type Alignment,
  type LogPair,
} from "./compareOverlap";
import type { KnownRecord, LogReader } from "./LogReader";

/** About as many records as each request fetches again. */
const FULL_OVERLAP_COUNT = 30;

/** Returns the position of the log's newest record, leaving out any that is stamped in the future. */
export function findNewestPosition(log: SensorLog): number | undefined {
  const limit =
    log.readings[log.readings.length - 1].position + CLOCK_TOLERANCE_SECONDS;
  return max([...log.landmarks, ...listStamps(log.segments)], ({ position }) =>
    position < limit ? position : null,
  );
}

/**
 * Two logs overlap only if one holds the other's newest record, or lost it in transfer and holds the later
 * one's oldest. `search` finds the candidates for a record.
 */
export async function listAlignments(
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
  const laterStarts = isLogComplete(later.log)
    ? []
    : later.log.segments.slice(0, 1).map((segment) => segment.firstPosition);
  for (const probe of [laterEnd, ...laterStarts])
    for (const { position } of await search(later, probe, earlier))
      alignments.push({ offset: position - probe, position });
  return alignments;
}

/** Positions count from power-up, unless they are ages, which end at 1, or belong to a log that may be full. */
export function findCounterOffset(pair: LogPair): number | null {
  const readings = [pair.earlier, pair.later].map(({ log }) =>
    getLatestReading(log),
  );
  const hasCounter =
    readings.some(({ sensorPosition }) => sensorPosition > 1) &&
    !readings.some(({ hasFailedCheck }) => hasFailedCheck);
  return hasCounter ? computeCounterOffset(pair) : null;
}

export function lacksNewestRecords(log: SensorLog): boolean {
  const { position } = getLatestReading(log);
  return findMissingRanges(log, position).at(-1)?.to === position;
}

/** Returns the first offset that fits. Where a few records fit in several places, those still to come will decide. */
export async function selectOffset(
  pair: LogPair,
  alignments: Alignment[],
  awaitsRecords: boolean,
): Promise<number | null> {
  const offsets = new Set<number | null>();
  for (const alignment of alignments) {
    const overlap = await compareOverlap(pair, alignment);
    if (!overlap) continue;
    const minCount = awaitsRecords ? FULL_OVERLAP_COUNT : 1;
    if (overlap.length >= minCount) return alignment.offset;
    offsets.add(overlap.length > 0 ? alignment.offset : null);
  }
  return offsets.size === 1 ? [...offsets][0] : null;
}
