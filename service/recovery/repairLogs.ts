import { ALL_TIME } from "@/constants/time";
import { restartJobs } from "@/service/database/job.queries";
import { hasAllUncertainSegments } from "@/service/database/logs/doubt.queries";
import { readLogs } from "@/service/database/logs/log.queries";
import { readSegments } from "@/service/database/logs/segment.queries";
import { extendUnnumberedSpans } from "@/service/database/logs/unnumberedSpan.queries";
import {
  findPageSpan,
  readRecordsAt,
} from "@/service/database/records/record.queries";
import { readSensorIds } from "@/service/database/sensors/sensor.queries";
import {
  planDatingInSlices,
  scheduleReconciliation,
} from "@/service/log/reconcileLogsJob";
import { withdrawSegment } from "@/service/log/storing/writeSegments";
import { MERGE_SENSORS_JOB } from "@/service/sensors/mergeSensors";
import type { TaskControl } from "@/types/common/task.types";
import type { SensorLog } from "@/types/history/log.types";
import type { Database } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { detachSegment, setRowsAside } from "./detachRecords";
import {
  deleteIncompleteRanges,
  findOrphanTimes,
  readSegmentCondition,
  readSegmentIds,
  resetCheckpoints,
} from "./repair.queries";
import { runSlice } from "./runSlice";

/** Rows without a segment become unnumbered. If a lost one may have marked them as uncertain, they are set aside. */
async function repairRows(
  database: Database,
  sensorId: number,
  incompleteTables: string[],
): Promise<void> {
  // Only a pending job shows that the count of uncertain records is outdated.
  const isCountConfirmed =
    !incompleteTables.includes("job") &&
    (await database.runRead((sql) => hasAllUncertainSegments(sql, sensorId)));
  const hasLostMarks =
    incompleteTables.includes("segment") && !isCountConfirmed;
  const repairPage = (from: UnixSeconds) =>
    runSlice(database, async (sql) => {
      const page = await findPageSpan(sql, sensorId, { ...ALL_TIME, from });
      if (!page) return null;
      // An interval's lowest values must not pass for all of it.
      if (incompleteTables.includes("record_high"))
        await deleteIncompleteRanges(sql, sensorId, page);
      const times = await findOrphanTimes(sql, sensorId, page);
      const orphans = await readRecordsAt(sql, sensorId, times);
      if (hasLostMarks) await setRowsAside(sql, sensorId, orphans);
      else await extendUnnumberedSpans(sql, sensorId, orphans);
      return page;
    });
  let page = await repairPage(ALL_TIME.from);
  while (page) page = await repairPage(page.to + 1);
}

async function detachBrokenSegments(
  database: Database,
  sensorId: number,
): Promise<void> {
  for (const segmentId of await database.runRead((sql) =>
    readSegmentIds(sql, sensorId),
  ))
    await runSlice(database, async (sql) => {
      const segment = await readSegmentCondition(sql, segmentId);
      if (!segment.isWhole) await detachSegment(sql, segment);
    });
}

/** Leaves out what an interrupted download or restore has added since the logs were last dated. */
function omitUndatedData(logs: SensorLog[]): SensorLog[] {
  return logs
    .map((log) => ({
      ...log,
      segments: log.segments.filter(
        ({ datingKey, plannedRuns }) => datingKey ?? plannedRuns,
      ),
    }))
    .filter(({ hasChanged, segments }) => !hasChanged || segments.length > 0);
}

/** Finds the segments that the remaining evidence would date otherwise than all of it did. */
async function findUnsupportedSegmentIds(
  { runRead }: Database,
  sensorId: number,
): Promise<number[]> {
  const logs = omitUndatedData(await runRead((sql) => readLogs(sql, sensorId)));
  const { changes } = await planDatingInSlices(runRead, logs);
  const changedIds = new Set(changes.map(({ id }) => id));
  return logs
    .flatMap((log) => log.segments)
    .filter(({ id, plannedRuns }) => changedIds.has(id) && !plannedRuns)
    .map(({ id }) => id);
}

/** A detached segment's stamps were evidence too, so this repeats until no other depends on them. */
async function detachUnsupportedSegments(
  database: Database,
  sensorId: number,
): Promise<void> {
  const segmentIds = await findUnsupportedSegmentIds(database, sensorId);
  for (const segmentId of segmentIds)
    await runSlice(database, async (sql) =>
      detachSegment(sql, await readSegmentCondition(sql, segmentId)),
    );
  if (segmentIds.length > 0)
    await detachUnsupportedSegments(database, sensorId);
}

/** Has copies of unnumbered records dated again, so that they replace any that were lost. */
async function withdrawCopies(
  database: Database,
  sensorId: number,
): Promise<void> {
  for (const segment of await database.runRead((sql) =>
    readSegments(sql, sensorId),
  ))
    if (segment.state === "duplicate")
      await runSlice(database, (sql) => withdrawSegment(sql, segment));
}

/** Makes the logs of a salvaged database consistent, without giving any record another time or more certainty. */
export async function repairLogs(
  database: Database,
  incompleteTables: string[],
  onProgress: TaskControl["onProgress"],
): Promise<void> {
  // A removed sensor may be the source of an unfinished merge.
  const sensorIds = await database.runRead(async (sql) => [
    ...(await readSensorIds(sql, "device")),
    ...(await readSensorIds(sql, "removed")),
  ]);
  for (const [index, sensorId] of sensorIds.entries()) {
    await repairRows(database, sensorId, incompleteTables);
    await detachBrokenSegments(database, sensorId);
    onProgress((index + 1) / sensorIds.length);
  }
  await runSlice(database, resetCheckpoints);
  // Detached records belong to sections that a merge may already have copied.
  await runSlice(database, (sql) => restartJobs(sql, MERGE_SENSORS_JOB));
  for (const sensorId of sensorIds) {
    await detachUnsupportedSegments(database, sensorId);
    await withdrawCopies(database, sensorId);
    // The damage may also have taken the job that was dating its records.
    await runSlice(database, (sql) => scheduleReconciliation(sql, sensorId));
  }
}
