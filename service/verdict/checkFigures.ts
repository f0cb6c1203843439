import { max } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import {
  readCheckCoverage,
  readLongestExcursions,
} from "@/service/database/places/check.queries";
import { getLatestLimits } from "@/service/logbook/limitTimeline";
import { readStandingReading } from "@/service/placeHistory/placeBuckets";
import {
  getRecordBounds,
  readPlaceHistory,
} from "@/service/placeHistory/placeSources";
import { readSpanFigures } from "@/service/placeHistory/placeStatistics";
import { computeTotal } from "@/service/statistics/statistics";
import type { QuantityAggregate } from "@/types/history/statistics.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { PendingCheck } from "@/types/place/verdict.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { containsTime, getCurrentTime } from "@/utils/time/timeSpan";
import { readVerdict } from "./readVerdict";
import { findUnshownSpotStart, readSpotTotal } from "./spotExceedances";

interface CheckStart {
  from: UnixSeconds;
  /** The newest record that the latest check covered. */
  checkedUntil: UnixSeconds;
}

function pickExtremes(aggregate: QuantityAggregate | undefined) {
  return aggregate?.count ? { min: aggregate.min, max: aggregate.max } : null;
}

/**
 * Resolves to null before the first signed check. The next one reaches back to an excursion, or a
 * spot reading beyond a limit, that a late download or a backdated change has added to signed time.
 */
export async function findCheckStart(
  sql: SqlConnection,
  state: PlaceState,
): Promise<CheckStart | null> {
  const now = getCurrentTime() + CLOCK_TOLERANCE_SECONDS;
  const { checkedUntil, searchFrom, unshownFrom } = await readCheckCoverage(
    sql,
    state,
    now,
  );
  if (checkedUntil === null || searchFrom === null) return null;
  const searchSpan = { from: searchFrom, to: checkedUntil };
  const place = await readPlaceHistory(sql, state, searchSpan);
  const spotFrom = await findUnshownSpotStart(sql, place, searchSpan, now);
  const from = Math.min(unshownFrom ?? checkedUntil + 1, spotFrom ?? Infinity);
  return { from, checkedUntil };
}

/** A range record is logged when its interval ends, so the check that covered it covered the whole interval. */
async function skipSignedRange(
  sql: SqlConnection,
  place: PlaceHistory,
  { from, checkedUntil }: CheckStart,
): Promise<UnixSeconds> {
  const record = await readStandingReading(sql, place, from);
  if (!record?.rangeCount || record.lastAt !== checkedUntil) return from;
  // The allowance after a download applies only to a period that has the newest record.
  return record.nextAt === null ? from : record.endAt;
}

/** Ignores spot readings in the future, which were dated by a wrong phone clock. Resolves to 0 without readings. */
async function readNewestReadingTime(
  sql: SqlConnection,
  place: PlaceHistory,
  from: UnixSeconds,
): Promise<UnixSeconds> {
  const logBounds = getRecordBounds({ ...place, spotSources: [] });
  const spotTotal = await readSpotTotal(sql, place, {
    from,
    to: getCurrentTime() + CLOCK_TOLERANCE_SECONDS,
  });
  return Math.max(logBounds?.to ?? 0, spotTotal?.lastAt ?? 0);
}

/** Reads what has happened since the last signed check, or since the first record when there is none. */
export async function readPendingCheck(
  sql: SqlConnection,
  state: PlaceState,
  readAt = getCurrentTime(),
): Promise<PendingCheck> {
  const place = await readPlaceHistory(sql, state, ALL_TIME);
  const start = await findCheckStart(sql, state);
  const unsignedFrom = start
    ? await skipSignedRange(sql, place, start)
    : (getRecordBounds(place)?.from ?? readAt);
  // A check from another phone can be newer than this readout.
  const from = Math.min(unsignedFrom, readAt + 1);
  const newestAt = await readNewestReadingTime(sql, place, from);
  const span = { from, to: Math.max(from, readAt, newestAt) };
  // An excursion that ends with a signed record overlaps the span, but has no record in it.
  const signedRecord = await readStandingReading(sql, place, from);
  const excursionSpan = { ...span, from: signedRecord?.endAt ?? from };

  const { buckets, spotBuckets, total, spotTotal } = await readSpanFigures(
    sql,
    place,
    span,
  );
  const extremes = computeTotal(
    [total, spotTotal].filter((bucket) => bucket !== undefined),
  );
  const verdict = await readVerdict(sql, place, span, excursionSpan);
  // A spot reading can be newer than log records that are still on the sensor.
  const hasLog = place.sources.some(
    (source) => containsTime(source, readAt) && source.history.recordCount > 0,
  );
  const coveredBuckets = hasLog ? buckets : [...buckets, ...spotBuckets];
  return {
    verdict,
    longestExcursions: await readLongestExcursions(sql, state, excursionSpan),
    figures: {
      span,
      newestRecordAt:
        max(coveredBuckets, (bucket) => bucket.lastAt) ??
        start?.checkedUntil ??
        null,
      limits: getLatestLimits(state.limitPeriods).limits,
      temperature: pickExtremes(extremes?.temperature),
      humidity: pickExtremes(extremes?.humidity),
      status: verdict.status,
      excursionCount: verdict.excursionTotals?.excursionCount ?? null,
      unnotedExcursionCount: verdict.excursionTotals?.unnotedCount ?? null,
    },
  };
}
