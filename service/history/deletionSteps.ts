import { ALL_TIME } from "@/constants/time";
import {
  readHistoryInfo,
  readSpotHistoryInfo,
} from "@/service/database/historyInfo.queries";
import { findPageSpan } from "@/service/database/record.queries";
import { deleteSensor } from "@/service/database/sensor.queries";
import type { SensorScope } from "@/types/backup/section.types";
import type { JobStep } from "@/types/common/job.types";
import { removeRecords } from "./writeRecords";

const ROWS_PER_SLICE = 1000;

/** Deletes the oldest page, so that each state in between is a shorter history. The cursor counts the deleted records. */
export const deleteRecordsStep: JobStep<SensorScope, number> = {
  weight: 50,
  async runSlice(sql, { sensorId }, cursor) {
    const page = await findPageSpan(sql, sensorId, ALL_TIME);
    if (!page) return null;
    const deletedCount =
      (cursor ?? 0) + (await removeRecords(sql, sensorId, page));
    const { recordCount } = await readHistoryInfo(sql, sensorId);
    if (recordCount === 0) return null;
    return {
      cursor: deletedCount,
      fraction: deletedCount / (deletedCount + recordCount),
    };
  },
};

export const deleteSpotReadingsStep: JobStep<SensorScope, number> = {
  async runSlice(sql, { sensorId }, cursor) {
    const spotHistory = await readSpotHistoryInfo(sql, sensorId);
    if (!spotHistory) return null;
    const result = await deleteRecordsStep.runSlice(sql, spotHistory, cursor);
    if (!result) await deleteSensor(sql, spotHistory.sensorId);
    return result;
  },
};

/** Returns a step that deletes a sensor's rows of `table`. `keyColumns` identify a row within one sensor. */
export function createRowDeletionStep(
  table: string,
  keyColumns = "rowid",
): JobStep<SensorScope, null> {
  return {
    async runSlice(sql, { sensorId }) {
      const deletedCount = await sql.runStatement(
        `DELETE FROM ${table} WHERE sensor_id = ?1 AND (${keyColumns}) IN
           (SELECT ${keyColumns} FROM ${table} WHERE sensor_id = ?1 LIMIT ${ROWS_PER_SLICE})`,
        [sensorId],
      );
      return deletedCount < ROWS_PER_SLICE
        ? null
        : { cursor: null, fraction: 0 };
    },
  };
}
