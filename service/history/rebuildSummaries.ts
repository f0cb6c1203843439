import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import {
  readSummaries,
  writeSummaries,
} from "@/service/database/summary.queries";
import { mergeBuckets } from "@/service/statistics/aggregation";
import {
  readBuckets,
  type Resolution,
} from "@/service/statistics/bucketReader";
import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { alignSpan } from "@/utils/time/timeSpan";

/** Bounds the records that are in memory at once. */
export const REBUILD_WINDOW_SECONDS = 30 * DAY_SECONDS;

const HOURS_FROM_RECORDS: Resolution = {
  summarySeconds: [],
  recordBucketSeconds: HOUR_SECONDS,
};

/** Recomputes, from records, the hour and day summaries that overlap the span. */
export async function rebuildSummaries(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
): Promise<void> {
  const { sensorId } = history;
  let from: UnixSeconds | null = span.from;
  while (from !== null && from <= span.to) {
    const window = alignSpan(
      { from, to: Math.min(from + REBUILD_WINDOW_SECONDS, span.to) },
      HOUR_SECONDS,
    );
    const hours: Bucket[] = await readBuckets(
      sql,
      history,
      window,
      HOURS_FROM_RECORDS,
    );
    await writeSummaries(sql, sensorId, HOUR_SECONDS, hours);

    const hoursOfDays = await readSummaries(
      sql,
      sensorId,
      HOUR_SECONDS,
      alignSpan(window, DAY_SECONDS),
    );
    await writeSummaries(
      sql,
      sensorId,
      DAY_SECONDS,
      mergeBuckets(hoursOfDays, DAY_SECONDS, history),
    );
    from = hours.length > 0 ? hours[hours.length - 1].nextAt : window.to + 1;
  }
}
