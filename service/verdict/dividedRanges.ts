import { MAX_STEP_SECONDS } from "@/constants/history";
import { hasReadingBeyond } from "@/service/excursions/limitRuns";
import { listPlacedLogs } from "@/service/placeHistory/placeSources";
import { readBucketBefore } from "@/service/statistics/bucketReader";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { VerdictReason } from "@/types/place/verdict.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { clipSpans, subtractSpans, unionSpans } from "@/utils/time/spanSet";
import { containsTime } from "@/utils/time/timeSpan";

/**
 * A range record is judged by the place, use and limits at its start. This finds the rest of its interval after
 * a change of source, a return to use or a new limit, if the range exceeds the limit that applies from then.
 */
export async function findDividedRanges(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  buckets: Bucket[],
): Promise<VerdictReason[]> {
  const { state, sources } = place;
  const files = sources.filter(({ kind }) => kind === "file");
  const hasRanges = buckets.some(({ rangeCount }) => rangeCount > 0);
  const periods = subtractSpans(state.limitPeriods, state.notInUseSpans);
  const searchSpan = { from: span.from - MAX_STEP_SECONDS, to: span.to };
  const remainders: TimeSpan[] = [];
  for (const source of [...listPlacedLogs(place), ...files]) {
    for (const period of clipSpans(periods, source)) {
      const { from, to } = period;
      // A range that starts before its source is not among `buckets`.
      const mayDivideRange = hasRanges || from === source.from;
      if (!mayDivideRange || !containsTime(searchSpan, from)) continue;
      const record = await readBucketBefore(sql, source.history, from);
      if (
        record?.rangeCount &&
        record.endAt > from &&
        hasReadingBeyond(record, period)
      )
        remainders.push({ from, to: Math.min(to, record.endAt - 1) });
    }
  }
  return clipSpans(unionSpans(remainders), span).map((part) => ({
    ...part,
    type: "dividedRange",
  }));
}
