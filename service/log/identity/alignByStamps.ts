import { greatest } from "d3-array";
import { UNKNOWN_POSITION } from "@/constants/history";
import { getLatestReading } from "@/service/log/receivedRanges";
import type { LogPoint, SensorLog } from "@/types/history/log.types";
import {
  compareOverlap,
  computeCountChange,
  computeCounterOffset,
  type Alignment,
  type LogPair,
} from "./compareOverlap";
import { listDistinctStamps } from "./followClock";
import { rateAlignment, SUPPORT } from "./rateAlignment";

const MAX_PROBE_COUNT = 4;

/** Two logs overlap only if one holds a record at which the other breaks off. */
function listProbes({ segments, landmarks }: SensorLog): LogPoint[] {
  const lastStamps = listDistinctStamps(segments).filter(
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

function hasPersistentCounter(log: SensorLog): boolean {
  return (
    log.traits.numbering === "counter" &&
    log.traits.powerLoss !== "logErased" &&
    getLatestReading(log).sensorPosition !== UNKNOWN_POSITION
  );
}

/** A counter that no restart resets needs no overlap. It holds unless the records contradict it. */
async function alignByCounter(pair: LogPair): Promise<number | null> {
  const offset = computeCounterOffset(pair);
  const { segments } = pair.later.log;
  const isPersistent = [pair.earlier.log, pair.later.log].every(
    hasPersistentCounter,
  );
  // In a download, a lower count means that the counter was reset. In a restore, a wrong phone may have swapped the logs.
  const hasDecreased = computeCountChange(pair) < 0;
  const wasReset = hasDecreased && segments.some(({ isNew }) => isNew);
  if (!isPersistent || wasReset) return null;
  const position = (segments.at(0)?.firstPosition ?? 0) + offset;
  const overlap = await compareOverlap(pair, { offset, position });
  return overlap && (overlap.length > 0 || !hasDecreased) ? offset : null;
}

/** Aligns two logs whose records carry stamps. Resolves to null when they do not overlap. */
export async function alignByStamps(pair: LogPair): Promise<number | null> {
  const counterOffset = await alignByCounter(pair);
  if (counterOffset !== null) return counterOffset;
  const candidates = [];
  for (const alignment of await listAlignments(pair)) {
    const overlap = await compareOverlap(pair, alignment);
    if (!overlap?.length) continue;
    const support = await rateAlignment(pair, alignment.offset, overlap);
    if (support !== SUPPORT.none)
      candidates.push({ ...alignment, support, recordCount: overlap.length });
  }
  const best = greatest(
    candidates,
    (a, b) => a.support - b.support || a.recordCount - b.recordCount,
  );
  return best?.offset ?? null;
}
