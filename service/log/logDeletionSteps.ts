import { readLogRows, updateLog } from "@/service/database/logs/log.queries";
import { readLastSegments } from "@/service/database/logs/segment.queries";
import { listStamps } from "@/service/dating/outline";
import { createRowDeletionStep } from "@/service/history/deletionSteps";
import { createSingleStep } from "@/service/jobs/createSingleStep";
import type { SensorScope } from "@/types/backup/section.types";
import type { JobStep } from "@/types/common/job.types";
import { MAX_LANDMARK_COUNT, selectLandmarks } from "./logPoints";

const clearCheckpointsStep = createSingleStep<SensorScope>(
  async (sql, { sensorId }) => {
    for (const log of await readLogRows(sql, sensorId)) {
      const segments = await readLastSegments(sql, log.id, MAX_LANDMARK_COUNT);
      await updateLog(sql, {
        ...log,
        // That the sensor was empty at a reading is evidence, which orders that reading among the other logs.
        startPosition: segments.length === 0 ? log.startPosition : null,
        receivedRanges: [],
        landmarks: selectLandmarks([...log.landmarks, ...listStamps(segments)]),
      });
    }
  },
);

/** Such a segment holds up to a page of records itself. */
const deletePayloadSegmentsStep: JobStep<SensorScope, null> = {
  async runSlice(sql, { sensorId }) {
    const deletedCount = await sql.runStatement(
      `DELETE FROM segment WHERE id =
         (SELECT id FROM segment_payload JOIN segment ON id = segment_id WHERE sensor_id = ? LIMIT 1)`,
      [sensorId],
    );
    return deletedCount > 0 ? { cursor: null, fraction: 0 } : null;
  },
};

/** Follow the deletion of a sensor's rows. Its clock readings stay, with landmarks to place them by. */
export const LOG_DELETION_STEPS: JobStep<SensorScope>[] = [
  clearCheckpointsStep,
  deletePayloadSegmentsStep,
  createRowDeletionStep("segment"),
  createRowDeletionStep("excluded_record"),
  createRowDeletionStep("unnumbered_span", "clock_shift"),
];
