import { readLogs, updateLog } from "@/service/database/log.queries";
import { listStamps } from "@/service/dating/outline";
import { createRowDeletionStep } from "@/service/history/deletionSteps";
import { createSingleStep } from "@/service/jobs/createSingleStep";
import type { SensorScope } from "@/types/backup/section.types";
import type { JobStep } from "@/types/common/job.types";
import { selectLandmarks } from "./joinLogs";

const clearCheckpointsStep = createSingleStep<SensorScope>(
  async (sql, { sensorId }) => {
    for (const log of await readLogs(sql, sensorId)) {
      await updateLog(sql, {
        ...log,
        startPosition: null,
        receivedRanges: [],
        landmarks: selectLandmarks([
          ...log.landmarks,
          ...listStamps(log.segments),
        ]),
      });
    }
  },
);

/** Follow the deletion of a sensor's rows. Its clock readings stay, with landmarks to place them by. */
export const LOG_DELETION_STEPS: JobStep<SensorScope>[] = [
  clearCheckpointsStep,
  createRowDeletionStep("segment"),
  createRowDeletionStep("excluded_record"),
  createRowDeletionStep("unnumbered_span", "clock_shift"),
];
