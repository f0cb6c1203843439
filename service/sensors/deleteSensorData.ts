import { enqueueJob, getSensorQueue } from "@/service/database/job.queries";
import { markSensorRemoved } from "@/service/database/sensor.queries";
import type { TaskControl } from "@/types/common/task.types";
import { DELETE_HISTORY_JOB, FORGET_SENSOR_JOB } from "./deletionJobs";
import type { SensorRegistry } from "./SensorRegistry";

/** Deletes records, notes and the checkpoint. No download of the sensor may be running. */
export async function deleteHistory(
  registry: SensorRegistry,
  sensorId: number,
  onProgress?: TaskControl["onProgress"],
): Promise<void> {
  const queue = getSensorQueue(sensorId);
  await registry.updateSensors((sql) =>
    enqueueJob(sql, queue, DELETE_HISTORY_JOB, { sensorId }),
  );
  await registry.jobs.runQueue(queue, onProgress);
}

/** Deletes all that is stored about a device or an imported file. It leaves the registry at once. */
export async function forgetSensor(
  registry: SensorRegistry,
  sensorId: number,
  onProgress?: TaskControl["onProgress"],
): Promise<void> {
  const queue = getSensorQueue(sensorId);
  await registry.updateSensors(async (sql) => {
    await markSensorRemoved(sql, sensorId);
    await enqueueJob(sql, queue, FORGET_SENSOR_JOB, { sensorId });
  });
  await registry.jobs.runQueue(queue, onProgress);
}
