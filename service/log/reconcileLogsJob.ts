import { cumsum } from "d3-array";
import { MAX_BATCH_RECORD_COUNT } from "@/constants/history";
import { enqueueJobOnce, getSensorQueue } from "@/service/database/job.queries";
import { refreshDoubtCounts } from "@/service/database/logs/doubt.queries";
import {
  markOnlyLogCompared,
  readLogRows,
  readLogs,
} from "@/service/database/logs/log.queries";
import {
  findOverlappingSegmentIds,
  findSegment,
} from "@/service/database/logs/segment.queries";
import {
  countPlannedSegments,
  readNextPlannedSegments,
  writeDatingPlan,
} from "@/service/database/logs/segmentPlan.queries";
import { markHistoryChanged } from "@/service/database/sensors/changedSensor.queries";
import { joinChangedLog } from "@/service/log/identity/joinLogs";
import { applyDating } from "@/service/log/storing/applyDating";
import { planDating } from "@/service/log/storing/planDating";
import { separateSegment } from "@/service/log/storing/separateSegments";
import { withdrawSegment } from "@/service/log/storing/writeSegments";
import type { SensorScope } from "@/types/backup/section.types";
import type { Job, JobStep } from "@/types/common/job.types";
import type { DatingPlan, SensorLog } from "@/types/history/log.types";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import { computeInSlices } from "@/utils/async/pausable";

const joinLogsStep: JobStep<SensorScope, true> = {
  async runSlice(sql, { sensorId }) {
    // Most sensors have one log, or two that become one. Neither case needs the logs to be read again.
    const isFinished =
      (await markOnlyLogCompared(sql, sensorId)) ||
      !(await joinChangedLog(sql, sensorId)) ||
      (await markOnlyLogCompared(sql, sensorId));
    return isFinished ? null : { cursor: true, fraction: 0 };
  },
};

/** The cursor lists the segments that remain. */
const removeCopiesStep: JobStep<SensorScope, number[]> = {
  async runSlice(sql, { sensorId }, cursor) {
    const segmentIds =
      cursor ?? (await findOverlappingSegmentIds(sql, sensorId));
    if (segmentIds.length === 0) return null;
    const segment = await findSegment(sql, segmentIds[0]);
    if (segment) await separateSegment(sql, segment);
    return segmentIds.length > 1
      ? { cursor: segmentIds.slice(1), fraction: 0 }
      : null;
  },
};

/** Awaits a query between slices instead of a timer, which Android pauses in the background. */
export function planDatingInSlices(
  runRead: Database["runRead"],
  logs: SensorLog[],
): Promise<DatingPlan> {
  return computeInSlices(planDating(logs), () =>
    runRead((sql) => sql.queryRows("SELECT 1")),
  );
}

/** The cursor is the plan. It stays null when data has arrived during this job, which must pass through the first steps too. */
const planDatingStep: JobStep<SensorScope, DatingPlan> = {
  async prepareCursor(runRead, { sensorId }) {
    const logs = await runRead((sql) => readLogs(sql, sensorId));
    const overlappingIds = await runRead((sql) =>
      findOverlappingSegmentIds(sql, sensorId),
    );
    const hasNewData =
      logs.some(({ hasChanged }) => hasChanged) || overlappingIds.length > 0;
    return hasNewData ? null : planDatingInSlices(runRead, logs);
  },
  async runSlice(sql, { sensorId }, plan) {
    const logs = await readLogRows(sql, sensorId);
    if (!plan || logs.some(({ hasChanged }) => hasChanged))
      await scheduleReconciliation(sql, sensorId);
    else await writeDatingPlan(sql, plan);
    return null;
  },
};

async function readNextBatch(sql: SqlConnection, sensorId: number) {
  const segments = await readNextPlannedSegments(sql, sensorId);
  const totals = cumsum(segments, ({ recordCount }) => recordCount);
  return segments.filter(
    (_segment, index) => totals[index] <= MAX_BATCH_RECORD_COUNT,
  );
}

/** The cursor counts the segments so far. */
const applyDatingStep: JobStep<SensorScope, number> = {
  weight: 20,
  async runSlice(sql, { sensorId }, cursor) {
    await markHistoryChanged(sql, sensorId);
    const segments = await readNextBatch(sql, sensorId);
    const dated = segments.filter(({ state }) => state === "dated");
    for (const segment of dated) await withdrawSegment(sql, segment);
    if (dated.length === 0) await applyDating(sql, sensorId, segments);

    const remainingCount = await countPlannedSegments(sql, sensorId);
    if (remainingCount === 0) {
      await refreshDoubtCounts(sql, sensorId);
      return null;
    }
    const finishedCount = (cursor ?? 0) + (dated.length || segments.length);
    return {
      cursor: finishedCount,
      fraction: finishedCount / (finishedCount + remainingCount),
    };
  },
};

/** Brings a sensor's rows in line with all that is known of its logs: identity, then dating, then storing. */
export const RECONCILE_LOGS_JOB: Job<SensorScope> = {
  name: "reconcileLogs",
  steps: [joinLogsStep, removeCopiesStep, planDatingStep, applyDatingStep],
  chainsSteps: true,
};

export function scheduleReconciliation(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  return enqueueJobOnce(sql, getSensorQueue(sensorId), RECONCILE_LOGS_JOB, {
    sensorId,
  });
}
