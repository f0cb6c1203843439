import { readAdjacentRecords } from "@/service/database/record.queries";
import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { traverseBuckets } from "./bucketReader";

/** Returns each gap whose unknown time overlaps the span, from the record before it to the one after. */
export async function findGaps(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
): Promise<TimeSpan[]> {
  const gaps: TimeSpan[] = [];
  if (history.isSpotData) return gaps;
  const { previous } = await readAdjacentRecords(sql, history.sensorId, span);
  await traverseBuckets(
    sql,
    history,
    { from: previous?.timestamp ?? span.from, to: span.to },
    {
      needsRefinement: (bucket) => bucket.innerGapCount > 0,
      visitBucket({ lastAt, endAt, nextAt }) {
        if (
          nextAt !== null &&
          nextAt > Math.max(endAt, span.from) &&
          endAt < span.to
        )
          gaps.push({ from: lastAt, to: nextAt });
      },
    },
  );
  return gaps;
}
