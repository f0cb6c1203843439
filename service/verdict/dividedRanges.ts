import { MAX_STEP_SECONDS } from "@/constants/history";
import { hasReadingBeyond } from "@/service/excursions/limitRuns";
import { readBucketBefore } from "@/service/statistics/bucketReader";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { VerdictReason } from "@/types/place/verdict.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { clipSpans, subtractSpans, unionSpans } from "@/utils/time/spanSet";
import { containsTime } from "@/utils/time/timeSpan";

/** Reads the place's range record that starts before `time` and ends after it. */
async function readRangeAround(
  sql: SqlConnection,
  { sources }: PlaceHistory,
  time: UnixSeconds,
): Promise<Bucket | null> {
  const source = sources.find((candidate) => containsTime(candidate, time));
  const record = source && (await readBucketBefore(sql, source.history, time));
  if (!source || !record?.rangeCount) return null;
  return record.firstAt >= source.from && record.endAt > time ? record : null;
}

/**
 * A range record is judged by the use and limits at its start. This finds the rest of its interval
 * after a return to use or a new limit, if the range exceeds the limit that applies from then.
 */
export async function findDividedRanges(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  buckets: Bucket[],
): Promise<VerdictReason[]> {
  if (buckets.every(({ rangeCount }) => rangeCount === 0)) return [];
  const { limitPeriods, notInUseSpans } = place.state;
  const searchSpan = { from: span.from - MAX_STEP_SECONDS, to: span.to };
  const remainders: TimeSpan[] = [];
  for (const period of subtractSpans(limitPeriods, notInUseSpans)) {
    const { from, to } = period;
    if (!containsTime(searchSpan, from)) continue;
    const range = await readRangeAround(sql, place, from);
    if (range && hasReadingBeyond(range, period))
      remainders.push({ from, to: Math.min(to, range.endAt - 1) });
  }
  return clipSpans(unionSpans(remainders), span).map((part) => ({
    ...part,
    type: "dividedRange",
  }));
}
