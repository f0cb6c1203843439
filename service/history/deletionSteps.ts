import { RECORD_PAGE_SIZE } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import {
  readHistoryInfo,
  readSpotHistoryInfo,
} from "@/service/database/records/historyInfo.queries";
import { findPageSpan } from "@/service/database/records/record.queries";
import { deleteRecordRows } from "@/service/database/records/recordWrite.queries";
import { deleteSummariesUntil } from "@/service/database/records/summary.queries";
import { deleteSensor } from "@/service/database/sensors/sensor.queries";
import type { SensorScope } from "@/types/backup/section.types";
import type { JobStep } from "@/types/common/job.types";
import { hideHistory } from "./hideHistory";
import { removeRecords } from "./writeRecords";

const ROWS_PER_SLICE = 1000;

interface DeletionCursor {
  deletedCount: number;
  initialCount: number;
}

/** Deletes the oldest page, so that each state in between is an empty history or a shorter one. */
export const deleteRecordsStep: JobStep<SensorScope, DeletionCursor> = {
  weight: 50,
  async runSlice(sql, { sensorId }, cursor) {
    const page = await findPageSpan(sql, sensorId, ALL_TIME);
    if (!page) return null;
    const history = await readHistoryInfo(sql, sensorId);
    const isHidden = await hideHistory(sql, history);
    if (isHidden) {
      await deleteRecordRows(sql, sensorId, page);
      await deleteSummariesUntil(sql, sensorId, page.to);
    } else {
      await removeRecords(sql, sensorId, page);
    }
    if (page.recordCount < RECORD_PAGE_SIZE) return null;

    const deletedCount = (cursor?.deletedCount ?? 0) + page.recordCount;
    const initialCount = cursor?.initialCount ?? history.recordCount;
    return {
      cursor: { deletedCount, initialCount },
      fraction: Math.min(1, deletedCount / initialCount),
    };
  },
};

export const deleteSpotReadingsStep: JobStep<SensorScope, DeletionCursor> = {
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
