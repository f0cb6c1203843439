import { reclaimSpace } from "@/service/database/reclaimSpace";
import { updateHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { deleteSensor } from "@/service/database/sensors/sensor.queries";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import {
  deleteRecordsStep,
  deleteSpotReadingsStep,
} from "@/service/history/deletionSteps";
import { recordDeletedSpansStep } from "@/service/history/recordDeletedSpans";
import { createSingleStep } from "@/service/jobs/createSingleStep";
import { LOG_DELETION_STEPS } from "@/service/log/logDeletionSteps";
import {
  deleteEntriesStep,
  deleteNotesStep,
} from "@/service/logbook/sensorEntries";
import type { SensorScope } from "@/types/backup/section.types";
import type { Job, JobStep } from "@/types/common/job.types";

const clearDownloadState = createSingleStep<SensorScope>(
  async (sql, { sensorId }) => {
    await updateHistoryInfo(sql, sensorId, { excludedCount: 0 });
    await updateSensorProfile(sql, sensorId, {
      lastDownloadAt: null,
      unfinishedJob: null,
    });
  },
);

/** Records go before whatever marks them as doubtful, so that no state in between claims too much. */
export const MEASUREMENT_DELETION_STEPS: JobStep<SensorScope>[] = [
  deleteRecordsStep,
  deleteSpotReadingsStep,
  ...LOG_DELETION_STEPS,
  clearDownloadState,
];

/** Foreign keys delete the sensor's remaining rows with it. */
export const deleteSensorStep = createSingleStep<SensorScope>(
  (sql, { sensorId }) => deleteSensor(sql, sensorId),
);

/** Keeps the sensor, its clock readings, and all logbook entries but the notes about its records. */
export const DELETE_HISTORY_JOB: Job<SensorScope> = {
  name: "deleteHistory",
  steps: [
    recordDeletedSpansStep,
    deleteNotesStep,
    ...MEASUREMENT_DELETION_STEPS,
  ],
  chainsSteps: true,
  afterCommit: reclaimSpace,
};

export const FORGET_SENSOR_JOB: Job<SensorScope> = {
  name: "forgetSensor",
  steps: [
    deleteNotesStep,
    ...MEASUREMENT_DELETION_STEPS,
    deleteEntriesStep,
    deleteSensorStep,
  ],
  afterCommit: reclaimSpace,
};
