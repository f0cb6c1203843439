import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { listStamps } from "@/service/dating/outline";
import type { SensorLog } from "@/types/history/log.types";
import type { Alignment, LogPair } from "./compareOverlap";
import type { KnownRecord, LogReader } from "./LogReader";

/** Returns the position of the log's newest record, leaving out any that is stamped in the future. */
export function findNewestPosition(log: SensorLog): number | undefined {
  const limit =
    log.readings[log.readings.length - 1].position + CLOCK_TOLERANCE_SECONDS;
  return [...log.landmarks, ...listStamps(log.segments)].findLast(
    ({ position }) => position < limit,
  )?.position;
}

/** Two logs overlap only if one holds the other's newest record. `search` finds the candidates for it. */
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
  for (const { position } of await search(later, laterEnd, earlier))
    alignments.push({ offset: position - laterEnd, position });
  return alignments;
}
