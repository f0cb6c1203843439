import {
  cancelJobs,
  enqueueJob,
  getSensorQueue,
} from "@/service/database/job.queries";
import { markSensorRemoved } from "@/service/database/sensors/sensor.queries";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import { RECONCILE_LOGS_JOB } from "@/service/log/reconcileLogsJob";
import { readLogbookState } from "@/service/logbook/logbookStore";
import { isDeviceInterlinked } from "@/service/logbook/sensorReferences";
import type { SensorScope } from "@/types/backup/section.types";
import type { Job } from "@/types/common/job.types";
import type { TaskControl } from "@/types/common/task.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { isRoundMember } from "@/utils/sensor/storedRecords";
import { DELETE_HISTORY_JOB, FORGET_SENSOR_JOB } from "./deletionJobs";
import type { SensorRegistry } from "./SensorRegistry";

async function scheduleDeletion(
  sql: SqlConnection,
  job: Job<SensorScope>,
  sensorId: number,
): Promise<void> {
  const queue = getSensorQueue(sensorId);
  // Dating that a full disk has stopped must not hold up the deletion that frees the space.
  await cancelJobs(sql, queue, RECONCILE_LOGS_JOB);
  await enqueueJob(sql, queue, job, { sensorId });
}

/** Deletes records, notes and the checkpoint. No download of the sensor may be running. */
export async function deleteHistory(
  registry: SensorRegistry,
  sensorId: number,
  onProgress?: TaskControl["onProgress"],
): Promise<void> {
  const sensor = registry.sensors.getValue().find(({ id }) => id === sensorId);
  await registry.updateSensors(async (sql) => {
    // Its history may be all that made it a member.
    if (sensor && isRoundMember(sensor))
      await updateSensorProfile(sql, sensorId, { isRoundMember: true });
    await scheduleDeletion(sql, DELETE_HISTORY_JOB, sensorId);
  });
  await registry.jobs.runQueue(getSensorQueue(sensorId), onProgress);
}

/**
 * Deletes all that is stored about a device or an imported file. It leaves the registry at once.
 * A device that other places depend on loses its history, but keeps its identity and its entries.
 */
export async function forgetSensor(
  registry: SensorRegistry,
  sensorId: number,
  onProgress?: TaskControl["onProgress"],
): Promise<void> {
  await registry.updateSensors(async (sql) => {
    if (isDeviceInterlinked(await readLogbookState(sql), sensorId)) {
      await updateSensorProfile(sql, sensorId, {
        isRoundMember: null,
        keepsSpotReadings: false,
        settings: null,
      });
      return scheduleDeletion(sql, DELETE_HISTORY_JOB, sensorId);
    }
    await markSensorRemoved(sql, sensorId);
    await scheduleDeletion(sql, FORGET_SENSOR_JOB, sensorId);
  });
  await registry.jobs.runQueue(getSensorQueue(sensorId), onProgress);
}
