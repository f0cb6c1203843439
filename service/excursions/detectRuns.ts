import { DAY_SECONDS } from "@/constants/time";
import { readRunSpan } from "@/service/database/places/limitRun.queries";
import { readRefinedPlaceBuckets } from "@/service/placeHistory/placeBuckets";
import { getRecordBounds } from "@/service/placeHistory/placeSources";
import { filterInUse } from "@/service/placeHistory/placeUse";
import type { LimitRun } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { LimitPeriod } from "@/types/place/place.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { clipSpans } from "@/utils/time/spanSet";
import { alignSpan, mergeSpans } from "@/utils/time/timeSpan";
import { convertBucketsToRuns, isMixedBucket, joinRuns } from "./limitRuns";

/** A daily download changes up to three UTC days. */
const MIN_WINDOW_SECONDS = 3 * DAY_SECONDS;
const MAX_WINDOW_SECONDS = 92 * DAY_SECONDS;
/** Counts the records of days that cross a limit, since only those may have to be read. */
const MAX_WINDOW_RECORD_COUNT = 5000;

/** Finds the runs among the records of `span` that are in use. It reads records only in hours that cross a limit. */
export async function detectRuns(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  periods: LimitPeriod[],
): Promise<LimitRun[]> {
  if (periods.length === 0) return [];
  const buckets = filterInUse(
    place.state,
    await readRefinedPlaceBuckets(sql, place, span, (bucket) =>
      periods.some((period) => isMixedBucket(bucket, period)),
    ),
  );
  return joinRuns(
    periods.flatMap((period) => convertBucketsToRuns(buckets, period)),
  );
}

/** Cuts a span to `MAX_WINDOW_SECONDS`. Time without records or runs does not count. */
async function limitDuration(
  sql: SqlConnection,
  place: PlaceHistory,
  { from, to }: TimeSpan,
): Promise<TimeSpan> {
  const dataBounds =
    to - from > MAX_WINDOW_SECONDS &&
    mergeSpans(getRecordBounds(place), await readRunSpan(sql, place.state.id));
  if (!dataBounds) return { from, to };
  const latestEnd = Math.max(from, dataBounds.from) + MAX_WINDOW_SECONDS;
  return { from, to: latestEnd < dataBounds.to ? Math.min(to, latestEnd) : to };
}

/** Returns the first part of `span` that can be searched in bounded time. */
export async function chooseWindow(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
): Promise<TimeSpan> {
  const { from } = span;
  if (span.to - from < MIN_WINDOW_SECONDS) return span;
  const longest = await limitDuration(sql, place, span);
  const periods = clipSpans(place.state.limitPeriods, longest);
  let recordCount = 0;
  const lastDay = (
    await readRefinedPlaceBuckets(sql, place, longest, () => false)
  ).find((day) => {
    if (periods.some((period) => isMixedBucket(day, period)))
      recordCount += day.recordCount;
    return recordCount >= MAX_WINDOW_RECORD_COUNT;
  });
  const { to } = alignSpan(
    { from, to: lastDay?.lastAt ?? longest.to },
    DAY_SECONDS,
  );
  return { from, to: Math.min(to, span.to) };
}
