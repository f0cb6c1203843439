import { LIMIT_DEFINITIONS } from "@/constants/limits";
import { traverseBuckets } from "@/service/statistics/bucketReader";
import type { Excursion, LimitPeriod } from "@/types/history/excursion.types";
import type { HistoryInfo } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Hundredths, LimitKind } from "@/types/sensor/measurement.types";
import { exceedsLimit } from "@/utils/sensor/limits";

/** Tells from its aggregates how many of a bucket's records form an unbroken excursion. */
function classifyBucket(
  bucket: Bucket,
  kind: LimitKind,
  limitValue: Hundredths,
): "none" | "some" | "all" {
  const { count, min, max } = bucket[LIMIT_DEFINITIONS[kind].quantity];
  const isMinOutside = exceedsLimit(kind, min, limitValue);
  const isMaxOutside = exceedsLimit(kind, max, limitValue);
  if (count === 0 || (!isMinOutside && !isMaxOutside)) return "none";
  if (bucket.recordCount === 1) return "all";
  const isContiguous =
    count === bucket.recordCount && bucket.innerGapCount === 0;
  return isMinOutside && isMaxOutside && isContiguous ? "all" : "some";
}

/** Finds the excursions of one kind, in time order. It reads records only in hours that cross the limit. */
export async function detectExcursions(
  sql: SqlConnection,
  history: HistoryInfo,
  kind: LimitKind,
  periods: LimitPeriod[],
): Promise<Excursion[]> {
  const { quantity, isUpper } = LIMIT_DEFINITIONS[kind];
  const excursions: Excursion[] = [];

  function addBucket(bucket: Bucket, limitValue: Hundredths) {
    const { min, minAt, max, maxAt } = bucket[quantity];
    const excursion: Excursion = {
      kind,
      limitValue,
      firstAt: bucket.firstAt,
      lastAt: bucket.lastAt,
      endAt: bucket.endAt,
      peakValue: isUpper ? max : min,
      peakAt: isUpper ? maxAt : minAt,
      readingCount: bucket.recordCount,
      isOpen: bucket.nextAt === null,
    };
    const previous = excursions.at(-1);
    // Before a gap, `endAt` is earlier than the next record, so a gap ends an excursion.
    if (
      previous?.endAt === bucket.firstAt &&
      previous.limitValue === limitValue
    ) {
      excursions.pop();
      excursion.firstAt = previous.firstAt;
      excursion.readingCount += previous.readingCount;
      if (!exceedsLimit(kind, excursion.peakValue, previous.peakValue)) {
        excursion.peakValue = previous.peakValue;
        excursion.peakAt = previous.peakAt;
      }
    }
    excursions.push(excursion);
  }

  for (const period of periods) {
    const limitValue = period.change[kind];
    if (limitValue === null) continue;
    await traverseBuckets(sql, history, period, {
      needsRefinement: (bucket) =>
        classifyBucket(bucket, kind, limitValue) === "some",
      visitBucket(bucket) {
        if (classifyBucket(bucket, kind, limitValue) === "all")
          addBucket(bucket, limitValue);
      },
    });
  }
  return excursions;
}
