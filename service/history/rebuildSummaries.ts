import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { findPageSpan } from "@/service/database/records/record.queries";
import { queryValue } from "@/service/database/sqlHelpers";
import { readRecordWindow } from "@/service/statistics/recordWindow";
import type { JobStep } from "@/types/common/job.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { alignSpan } from "@/utils/time/timeSpan";
import { updateSummaries } from "./updateSummaries";

interface RebuildCursor {
  sensorId: number;
  from: UnixSeconds;
  finishedCount: number;
}

const START: RebuildCursor = {
  sensorId: 0,
  from: ALL_TIME.from,
  finishedCount: 0,
};

/** Finds the whole days that hold the next page of records, in this sensor or a later one. */
async function findNextDays(sql: SqlConnection, cursor: RebuildCursor) {
  const sensors = await sql.queryRows<{ sensorId: number }>(
    "SELECT id AS sensorId FROM sensor WHERE id >= ? ORDER BY id",
    [cursor.sensorId],
  );
  for (const { sensorId } of sensors) {
    const from = sensorId === cursor.sensorId ? cursor.from : ALL_TIME.from;
    const page = await findPageSpan(sql, sensorId, { from, to: ALL_TIME.to });
    if (page) return { sensorId, span: alignSpan(page, DAY_SECONDS) };
  }
  return null;
}

/**
 * Returns a step that rebuilds every summary from the records, reading none that it has not written.
 * `prepareRecords` may change values first.
 */
export function createSummaryRebuildStep(
  prepareRecords?: (
    sql: SqlConnection,
    sensorId: number,
    span: TimeSpan,
  ) => Promise<void>,
): JobStep<null, RebuildCursor> {
  return {
    weight: 20,
    async runSlice(sql, _input, storedCursor) {
      const cursor = storedCursor ?? START;
      const days = await findNextDays(sql, cursor);
      if (!days) return null;
      const { sensorId, span } = days;
      await prepareRecords?.(sql, sensorId, span);
      const window = await readRecordWindow(sql, sensorId, span);
      await updateSummaries(sql, sensorId, { span, window, countDelta: 0 });

      const finishedCount = cursor.finishedCount + window.timestamps.length;
      const totalCount = await queryValue<number>(
        sql,
        "SELECT sum(record_count) FROM sensor",
      );
      return {
        cursor: { sensorId, from: span.to + 1, finishedCount },
        fraction: Math.min(1, finishedCount / totalCount),
      };
    },
  };
}
