import { readAdjacentRecords } from "@/service/database/records/record.queries";
import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { readRefinedBuckets } from "./bucketReader";

/** Returns each gap whose unknown time overlaps the span, from the record before it to the one after. */
export async function findGaps(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
): Promise<TimeSpan[]> {
  if (history.isSpotData) return [];
  const { previous } = await readAdjacentRecords(sql, history.sensorId, span);
  const buckets = await readRefinedBuckets(
    sql,
    history,
    { from: previous?.timestamp ?? span.from, to: span.to },
    (bucket) => bucket.innerGapCount > 0,
  );
  return buckets.flatMap(({ lastAt, endAt, nextAt }) =>
    nextAt !== null && nextAt > Math.max(endAt, span.from) && endAt < span.to
      ? { from: lastAt, to: nextAt }
      : [],
  );
}
