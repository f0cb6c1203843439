// These readers return buckets in time order, none of which crosses a change of use.
import { MAX_STEP_SECONDS } from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import {
  readBoundaryDays,
  replaceBoundaryDays,
} from "@/service/database/places/boundaryDay.queries";
import {
  readBucketBefore,
  readRefinedBuckets,
} from "@/service/statistics/bucketReader";
import { fitsColumn, readColumns } from "@/service/statistics/columnReader";
import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceHistory, PlaceSource } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { clipSpans, subtractSpans, widenSpan } from "@/utils/time/spanSet";
import { containsTime, floorTime, intersectSpans } from "@/utils/time/timeSpan";
import { endLastReading } from "./boundaryReading";
import { splitByUse } from "./placeUse";

function listParts(
  { state }: PlaceHistory,
  sources: PlaceSource[],
  span: TimeSpan,
): PlaceSource[] {
  return clipSpans(sources, span).flatMap((source) =>
    splitByUse(state, source).map((part) => ({ ...source, ...part })),
  );
}

async function collectBuckets(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  readPart: (history: HistoryInfo, span: TimeSpan) => Promise<Bucket[]>,
): Promise<Bucket[]> {
  let collected: Bucket[] = [];
  for (const part of listParts(
    place,
    place.sources,
    widenSpan(span, MAX_STEP_SECONDS),
  )) {
    const overlap = intersectSpans(part, span);
    const buckets = overlap ? await readPart(part.history, overlap) : [];
    const last = buckets.pop();
    if (last)
      collected = collected.concat(
        buckets,
        await endLastReading(sql, place, part, last),
      );
  }
  return collected;
}

/** Reads days, and replaces by hours and then by records those for which `needsRefinement` is true. */
export function readRefinedPlaceBuckets(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  needsRefinement: (bucket: Bucket) => boolean,
) {
  return collectBuckets(sql, place, span, (history, part) =>
    readRefinedBuckets(sql, history, part, needsRefinement),
  );
}

function readUncachedColumns(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  columnSeconds: number,
) {
  return collectBuckets(sql, place, span, (history, part) =>
    readColumns(sql, history, part, columnSeconds),
  );
}

/** Reads buckets of about one column. A column has several where the source or the use changes. */
export async function readPlaceColumns(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  columnSeconds: number,
): Promise<Bucket[]> {
  const usesBoundaryDays =
    fitsColumn(DAY_SECONDS, columnSeconds) &&
    listParts(place, place.sources, span).length > 1;
  const days = usesBoundaryDays
    ? await readBoundaryDays(sql, place.state.id, span)
    : [];
  let buckets = days.flatMap((day) => day.buckets);
  for (const rest of subtractSpans([span], days))
    buckets = buckets.concat(
      await readUncachedColumns(sql, place, rest, columnSeconds),
    );
  return buckets.sort((first, second) => first.firstAt - second.firstAt);
}

export async function readSpotColumns(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  columnSeconds: number,
): Promise<Bucket[]> {
  let buckets: Bucket[] = [];
  for (const part of listParts(place, place.spotSources, span))
    buckets = buckets.concat(
      await readColumns(sql, part.history, part, columnSeconds),
    );
  return buckets;
}

/** Reads, as a bucket, the record before `time` whose reading still stands at `time`. */
export async function readStandingReading(
  sql: SqlConnection,
  place: PlaceHistory,
  time: UnixSeconds,
): Promise<Bucket | null> {
  const readings = await collectBuckets(
    sql,
    place,
    { from: time - MAX_STEP_SECONDS, to: time - 1 },
    async (history, part) => {
      const reading = await readBucketBefore(sql, history, part.to + 1);
      return reading && reading.firstAt >= part.from ? [reading] : [];
    },
  );
  return readings.find((reading) => reading.endAt > time) ?? null;
}

/** Stores the days of `window` in which the source or the use changes. A long chart then reads no records for them. */
export async function refreshBoundaryDays(
  sql: SqlConnection,
  place: PlaceHistory,
  window: TimeSpan,
): Promise<void> {
  const boundaries = listParts(place, place.sources, widenSpan(window, 1))
    .flatMap(({ from, to }) => [from, to])
    .filter((time) => containsTime(window, time));
  const days = [];
  for (const from of new Set(
    boundaries.map((time) => floorTime(time, DAY_SECONDS)),
  )) {
    const day = { from, to: from + DAY_SECONDS - 1 };
    const buckets = await readUncachedColumns(sql, place, day, DAY_SECONDS);
    if (buckets.length > 0) days.push({ ...day, buckets });
  }
  await replaceBoundaryDays(sql, place.state.id, window, days);
}
