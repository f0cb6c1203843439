import { markHistoryChanged } from "@/service/database/changedSensor.queries";
import { enqueueJobOnce, getSensorQueue } from "@/service/database/job.queries";
import { readLogs } from "@/service/database/log.queries";
import {
  findPlannedSegment,
  findSegment,
  refreshSetAsideCount,
  writePlannedRuns,
} from "@/service/database/segment.queries";
import { createSingleStep } from "@/service/jobs/createSingleStep";
import type { SensorScope } from "@/types/backup/section.types";
import type { Job, JobStep } from "@/types/common/job.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { applyDating } from "./applyDating";
import { joinChangedLog } from "./joinLogs";
import { planDating } from "./planDating";
import { listOverlappingSegmentIds, separateSegment } from "./separateSegments";
import { withdrawSegment } from "./writeSegments";

const joinLogsStep: JobStep<SensorScope, true> = {
  runSlice: async (sql, { sensorId }) =>
    (await joinChangedLog(sql, sensorId))
      ? { cursor: true, fraction: 0 }
      : null,
};

/** The cursor lists the segments that remain. */
const removeCopiesStep: JobStep<SensorScope, number[]> = {
  async runSlice(sql, { sensorId }, cursor) {
    const segmentIds =
      cursor ?? listOverlappingSegmentIds(await readLogs(sql, sensorId));
    if (segmentIds.length === 0) return null;
    const segment = await findSegment(sql, segmentIds[0]);
    if (segment) await separateSegment(sql, segment);
    return segmentIds.length > 1
      ? { cursor: segmentIds.slice(1), fraction: 0 }
      : null;
  },
};

const planDatingStep = createSingleStep<SensorScope>(
  async (sql, { sensorId }) => {
    const logs = await readLogs(sql, sensorId);
    const hasNewData =
      logs.some(({ hasChanged }) => hasChanged) ||
      listOverlappingSegmentIds(logs).length > 0;
    // Data that arrived during this job must pass through its first steps too.
    if (hasNewData) await scheduleReconciliation(sql, sensorId);
    else await writePlannedRuns(sql, planDating(logs));
  },
);

/** The cursor counts the slices so far. */
const applyDatingStep: JobStep<SensorScope, number> = {
  weight: 20,
  async runSlice(sql, { sensorId }, cursor) {
    await markHistoryChanged(sql, sensorId);
    const planned = await findPlannedSegment(sql, sensorId);
    if (!planned) {
      await refreshSetAsideCount(sql, sensorId);
      return null;
    }
    const { segment, remainingCount } = planned;
    if (segment.state === "dated") await withdrawSegment(sql, segment);
    else await applyDating(sql, segment);
    const sliceCount = (cursor ?? 0) + 1;
    return {
      cursor: sliceCount,
      fraction: sliceCount / (sliceCount + remainingCount),
    };
  },
};

/** Brings a sensor's rows in line with all that is known of its logs: identity, then dating, then storing. */
export const RECONCILE_LOGS_JOB: Job<SensorScope> = {
  name: "reconcileLogs",
  steps: [joinLogsStep, removeCopiesStep, planDatingStep, applyDatingStep],
};

export function scheduleReconciliation(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  return enqueueJobOnce(sql, getSensorQueue(sensorId), RECONCILE_LOGS_JOB, {
    sensorId,
  });
}
