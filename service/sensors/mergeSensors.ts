import {
  enqueueJob,
  getSensorQueue,
  moveJobs,
} from "@/service/database/job.queries";
import {
  markSensorRemoved,
  type SensorRow,
} from "@/service/database/sensors/sensor.queries";
import { assignSensorKeys } from "@/service/database/sensors/sensorKey.queries";
import { mergeSensorEntries } from "@/service/logbook/sensorEntries";
import type { SensorScope, SensorSection } from "@/types/backup/section.types";
import type { Job, JobStep } from "@/types/common/job.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { deleteSensorStep, MEASUREMENT_DELETION_STEPS } from "./deletionJobs";
import { DEVICE_SECTIONS } from "./logSections";
import { mergeProfile } from "./mergeProfile";

/** `sensorId` is the source. */
interface MergeInput extends SensorScope {
  targetId: number;
}

function createCopyStep(section: SensorSection): JobStep<MergeInput> {
  return {
    async runSlice(sql, { sensorId, targetId }, cursor) {
      const result = await section.readPage(sql, { sensorId }, cursor);
      if (!result) return null;
      await section.mergePage(sql, { sensorId: targetId }, result.page);
      return { cursor: result.cursor, fraction: 0 };
    },
  };
}

export const MERGE_SENSORS_JOB: Job<MergeInput> = {
  name: "mergeSensors",
  steps: [
    ...DEVICE_SECTIONS.map(createCopyStep),
    ...MEASUREMENT_DELETION_STEPS,
    deleteSensorStep,
  ],
};

/** Makes `source` part of `targetId` at once. Its measurements follow when the target's queue runs. */
export async function mergeSensors(
  sql: SqlConnection,
  targetId: number,
  source: SensorRow,
): Promise<void> {
  await mergeProfile(sql, targetId, source);
  await mergeSensorEntries(sql, targetId, source.id);

  await markSensorRemoved(sql, source.id);
  await assignSensorKeys(sql, targetId, source.keys);
  const queue = getSensorQueue(targetId);
  await moveJobs(sql, getSensorQueue(source.id), queue);
  await enqueueJob(sql, queue, MERGE_SENSORS_JOB, {
    sensorId: source.id,
    targetId,
  });
}
