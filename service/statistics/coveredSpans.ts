import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { unionSpans } from "@/utils/time/spanSet";
import { readRefinedBuckets } from "./bucketReader";

/** Returns the span set in which the readings of gapless buckets stand. */
export function getCoveredSpans(buckets: Bucket[]): TimeSpan[] {
  return unionSpans(
    buckets.map(({ firstAt, endAt }) => ({ from: firstAt, to: endAt - 1 })),
  );
}

/** Reads the span's records as buckets without inner gaps. */
export function readGaplessBuckets(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
): Promise<Bucket[]> {
  const hasGap = (bucket: Bucket) => bucket.innerGapCount > 0;
  return readRefinedBuckets(sql, history, span, hasGap);
}

/** Reads the span set in which the records of `span` stand. The last one can stand beyond its end. */
export async function readCoveredSpans(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
): Promise<TimeSpan[]> {
  return getCoveredSpans(await readGaplessBuckets(sql, history, span));
}
