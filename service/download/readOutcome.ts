import { sum } from "d3-array";
import { readUnreportedSegments } from "@/service/database/logs/segment.queries";
import { readHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { getOffset, isClockSet } from "@/service/dating/clockRules";
import { getLatestReading } from "@/service/log/receivedRanges";
import { summarizeSegments } from "@/service/log/timeEvidence";
import { findGaps } from "@/service/statistics/gaps";
import type { DownloadOutcome } from "@/types/history/download.types";
import type { SensorLog } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { mergeAllSpans } from "@/utils/time/timeSpan";

async function countGaps(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
): Promise<number> {
  const history = await readHistoryInfo(sql, sensorId);
  // Starting one second early includes a gap between the previous download and this one.
  return (await findGaps(sql, history, { from: from - 1, to })).length;
}

/**
 * Describes the records of every attempt since the last complete download. Its doubts also
 * cover older records that were dated again, whose segments are newer than `lastSegmentId`.
 */
export async function readOutcome(
  sql: SqlConnection,
  sensorId: number,
  log: SensorLog,
  lastSegmentId: number,
): Promise<DownloadOutcome> {
  const changed = await readUnreportedSegments(sql, sensorId, lastSegmentId);
  const added = changed.filter(
    ({ isNew, state }) => isNew && state === "dated",
  );
  const span = mergeAllSpans(added.map((segment) => segment.span));
  const reading = getLatestReading(log);
  return {
    ...summarizeSegments(changed),
    addedCount: sum(added, (segment) => segment.recordCount),
    span,
    gapCount: span ? await countGaps(sql, sensorId, span) : 0,
    clock:
      log.traits.numbering === "seconds"
        ? null
        : {
            offsetSeconds: getOffset(reading),
            isSet: isClockSet(reading.sensorTime),
          },
  };
}
