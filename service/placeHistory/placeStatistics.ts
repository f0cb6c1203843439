import { bisectRight, group } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { countRecords } from "@/service/database/records/recordCount.queries";
import {
  computeStatistics,
  computeTotal,
} from "@/service/statistics/statistics";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket, DayStatistics } from "@/types/history/statistics.types";
import type { PlaceHistory, PlaceSource } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { subtractSpans, sumSpanSeconds } from "@/utils/time/spanSet";
import { containsTime, splitIntoLocalDays } from "@/utils/time/timeSpan";
import {
  readPlaceColumns,
  readRefinedPlaceBuckets,
  readSpotColumns,
  readStandingReading,
} from "./placeBuckets";
import { filterInUse } from "./placeUse";

/** Spot readings never mix with logged ones: they give the statistics only when the time in use has no others. */
function computeSpanFigures(
  place: PlaceHistory,
  buckets: Bucket[],
  spotBuckets: Bucket[],
) {
  const total = computeTotal(filterInUse(place.state, buckets));
  const spotTotal = computeTotal(filterInUse(place.state, spotBuckets));
  const isSpotData = spotTotal
    ? !total
    : buckets.length === 0 && spotBuckets.length > 0;
  return {
    buckets,
    spotBuckets,
    total,
    spotTotal,
    isSpotData,
    statistics: computeStatistics(isSpotData ? spotTotal : total, {
      isSpotData,
    }),
  };
}

/** Reads the span's buckets and the statistics of its time in use. */
export async function readSpanFigures(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  columnSeconds = ALL_TIME.to,
) {
  return computeSpanFigures(
    place,
    await readPlaceColumns(sql, place, span, columnSeconds),
    await readSpotColumns(sql, place, span, columnSeconds),
  );
}

/** Returns the fraction of the time in use with a known temperature. */
export async function readCoverage(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  total: Bucket,
  lastBucket: Bucket,
): Promise<number> {
  function getRemainingSeconds(reading: Bucket | null, time: UnixSeconds) {
    const isCounted =
      reading?.temperature.count &&
      filterInUse(place.state, [reading]).length > 0;
    return isCounted ? Math.max(0, reading.endAt - time) : 0;
  }

  const startReading = await readStandingReading(sql, place, span.from);
  // A bucket ends with its last reading, which need not be read if it is sure to have a temperature.
  const endReading =
    lastBucket.temperature.count === lastBucket.recordCount
      ? lastBucket
      : await readStandingReading(sql, place, span.to + 1);
  const knownSeconds =
    getRemainingSeconds(startReading, span.from) +
    total.temperature.weightSeconds -
    getRemainingSeconds(endReading, span.to + 1);
  return (
    knownSeconds /
    sumSpanSeconds(subtractSpans([span], place.state.notInUseSpans))
  );
}

/** Returns the statistics of each local day of the span, including days without records. */
export async function readDayStatistics(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
): Promise<DayStatistics[]> {
  const daySpans = splitIntoLocalDays(span);
  const dayStarts = daySpans.map(({ from }) => from);
  const findDay = (time: UnixSeconds) =>
    daySpans[bisectRight(dayStarts, time) - 1];
  const bucketsByDay = group(
    await readRefinedPlaceBuckets(
      sql,
      place,
      span,
      ({ firstAt, lastAt }) => lastAt > findDay(firstAt).to,
    ),
    ({ firstAt }) => findDay(firstAt).from,
  );
  const days: DayStatistics[] = [];
  for (const day of daySpans) {
    const { statistics, isSpotData } = computeSpanFigures(
      place,
      bucketsByDay.get(day.from) ?? [],
      await readSpotColumns(sql, place, day, ALL_TIME.to),
    );
    days.push({ ...statistics, isSpotData, span: day });
  }
  return days;
}

/** Counts the records that a source supplies, whether or not the place was in use. */
export async function countSourceRecords(
  sql: SqlConnection,
  source: PlaceSource,
) {
  const { recordCount, span } = source.history;
  if (
    !span ||
    (containsTime(source, span.from) && containsTime(source, span.to))
  )
    return { recordCount, span };
  return countRecords(sql, source.history.sensorId, source);
}
