import { bisectLeft } from "d3-array";
import { readSegmentPage } from "@/service/log/segmentRecords";
import type { Segment } from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { sliceColumns } from "@/utils/sensor/recordColumns";
import { getPlannedRuns } from "./planDating";
import { storeRuns, type RunRecords } from "./storeRuns";
import { removeSegment } from "./writeSegments";

async function readRunRecords(
  sql: SqlConnection,
  segment: Segment,
): Promise<RunRecords[]> {
  const page = await readSegmentPage(sql, segment);
  const { positions } = page;
  const runs: RunRecords[] = [];
  let start = 0;
  for (const run of getPlannedRuns(segment)) {
    const end = bisectLeft(positions, run.last.position + 1);
    if (end > start)
      runs.push({ origin: segment, run, page: sliceColumns(page, start, end) });
    start = end;
  }
  if (start < positions.length)
    throw new Error(
      `No planned run covers position=${positions[start]} of segmentId=${segment.id}`,
    );
  return runs;
}

/** Replaces segments that have no rows by one segment for each of their planned runs. */
export async function applyDating(
  sql: SqlConnection,
  sensorId: number,
  segments: Segment[],
): Promise<void> {
  const runs: RunRecords[] = [];
  for (const segment of segments) {
    runs.push(...(await readRunRecords(sql, segment)));
    await removeSegment(sql, segment);
  }
  await storeRuns(sql, sensorId, runs);
}
