import { sum } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { readSummaries } from "@/service/database/records/summary.queries";
import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { alignSpan } from "@/utils/time/timeSpan";
import { mergeBuckets } from "./aggregation";
import { readBuckets } from "./bucketReader";

/** A summary may be slightly wider than a column: about 2 points on a phone. */
const MAX_COLUMNS_PER_SUMMARY = 1.3;
/** Narrower columns also use hours when they would otherwise load more records than this. */
const MAX_RECORD_COUNT = 10_000;

export function fitsColumn(
  summarySeconds: number,
  columnSeconds: number,
): boolean {
  return summarySeconds <= MAX_COLUMNS_PER_SUMMARY * columnSeconds;
}

async function chooseSummarySizes(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
  columnSeconds: number,
): Promise<number[]> {
  const sizes = [DAY_SECONDS, HOUR_SECONDS].filter((seconds) =>
    fitsColumn(seconds, columnSeconds),
  );
  if (sizes.length > 0 || history.recordCount <= MAX_RECORD_COUNT) return sizes;
  const hours = await readSummaries(
    sql,
    history.sensorId,
    HOUR_SECONDS,
    alignSpan(span, HOUR_SECONDS),
  );
  const recordCount = sum(hours, (hour) => hour.recordCount);
  return recordCount > MAX_RECORD_COUNT ? [HOUR_SECONDS] : [];
}

/** Reads at most one bucket per chart column. The cost does not grow with the record count. */
export async function readColumns(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
  columnSeconds: number,
): Promise<Bucket[]> {
  const buckets = await readBuckets(sql, history, span, {
    summarySeconds: await chooseSummarySizes(sql, history, span, columnSeconds),
    recordBucketSeconds: columnSeconds,
  });
  return mergeBuckets(buckets, columnSeconds);
}
