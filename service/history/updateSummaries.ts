import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { addHistoryChange } from "@/service/database/records/historyChange.queries";
import {
  isSpotHistory,
  updateRecordTotals,
} from "@/service/database/records/historyInfo.queries";
import { readAdjacentTimestamps } from "@/service/database/records/record.queries";
import {
  deleteSummaries,
  insertSummaries,
  readSummaries,
  roundBuckets,
} from "@/service/database/records/summary.queries";
import { aggregateRecords } from "@/service/statistics/aggregateRecords";
import { mergeBuckets } from "@/service/statistics/aggregation";
import { CONTEXT_RECORD_COUNT } from "@/service/statistics/readingDurations";
import type { RecordWindow, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { alignSpan } from "@/utils/time/timeSpan";

/** Returns the whole hours that hold every record whose duration a change within `span` can alter. */
export async function findAffectedHours(
  sql: SqlConnection,
  sensorId: number,
  span: TimeSpan,
): Promise<TimeSpan> {
  const { preceding, following } = await readAdjacentTimestamps(
    sql,
    sensorId,
    span,
    CONTEXT_RECORD_COUNT,
  );
  return alignSpan(
    { from: preceding.at(0) ?? span.from, to: following.at(-1) ?? span.to },
    HOUR_SECONDS,
  );
}

interface ChangedHours {
  span: TimeSpan;
  /** The records that `span` holds after the change. */
  window: RecordWindow;
  countDelta: number;
}

/** Updates the summaries and totals after records have changed, and reports the change. */
export async function updateSummaries(
  sql: SqlConnection,
  sensorId: number,
  { span, window, countDelta }: ChangedHours,
): Promise<void> {
  const isSpotData = await isSpotHistory(sql, sensorId);
  const daySpan = alignSpan(span, DAY_SECONDS);
  await deleteSummaries(sql, sensorId, HOUR_SECONDS, span);
  await deleteSummaries(sql, sensorId, DAY_SECONDS, daySpan);
  const otherHours = await readSummaries(sql, sensorId, HOUR_SECONDS, daySpan);
  const hours = roundBuckets(
    aggregateRecords(window, HOUR_SECONDS, isSpotData),
  );
  const hoursOfDays = [
    ...otherHours.filter(({ firstAt }) => firstAt < span.from),
    ...hours,
    ...otherHours.filter(({ firstAt }) => firstAt > span.to),
  ];
  const days = roundBuckets(mergeBuckets(hoursOfDays, DAY_SECONDS));
  await insertSummaries(sql, sensorId, HOUR_SECONDS, hours);
  await insertSummaries(sql, sensorId, DAY_SECONDS, days);

  // The newest reading stands for the median step.
  const lastHour = hours.at(-1);
  const medianStepSeconds =
    lastHour?.nextAt === null && !isSpotData
      ? lastHour.endAt - lastHour.lastAt
      : null;
  await updateRecordTotals(sql, sensorId, countDelta, medianStepSeconds);
  await addHistoryChange(sql, sensorId, span);
}
