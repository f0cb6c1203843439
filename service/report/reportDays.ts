import { bisector, min } from "d3-array";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { isWeekend } from "date-fns/isWeekend";
import { QUANTITIES } from "@/constants/limits";
import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { readChecks } from "@/service/database/places/logbook.queries";
import { readDayStatistics } from "@/service/placeHistory/placeStatistics";
import { findSpotExceedances } from "@/service/verdict/spotExceedances";
import type {
  PlaceReport,
  ReportCheck,
  ReportDay,
} from "@/types/export/report.types";
import type { Excursion } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { DayStatistics } from "@/types/history/statistics.types";
import type { CheckFigures } from "@/types/place/check.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import {
  overlapsSpanSet,
  subtractSpans,
  unionSpans,
} from "@/utils/time/spanSet";
import { getCurrentTime, getLocalDaySpan } from "@/utils/time/timeSpan";

/** A weekend day is a working day at a place that was checked on that weekday within this time. */
const WORKING_WEEK_LOOKBACK_SECONDS = 29 * DAY_SECONDS;
const MAX_COVERING_DELAY_SECONDS = 4 * DAY_SECONDS;
/** Days are read a quarter at a time, so that no query grows with the period. */
const WINDOW_SECONDS = 92 * DAY_SECONDS;

const checkBisector = bisector((check: ReportCheck) => check.enteredAt);

function filterChecks(
  checks: ReportCheck[],
  { from, to }: TimeSpan,
): ReportCheck[] {
  return checks.slice(
    checkBisector.left(checks, from),
    checkBisector.right(checks, to),
  );
}

/** Takes checks in time order. */
function markOverlaps(checks: LogbookEntry<"check">[]): ReportCheck[] {
  let checkedUntil = -Infinity;
  return checks.map((check) => {
    const { enteredAt, figures } = check;
    if (!figures) return { ...check, overlapsPrevious: false };
    const overlapsPrevious = figures.span.from <= checkedUntil;
    checkedUntil = Math.min(enteredAt, figures.newestRecordAt ?? -Infinity);
    return { ...check, overlapsPrevious };
  });
}

/** The span alone proves nothing, since the day's records may have arrived after the check. */
function includesExtremes(figures: CheckFigures, day: DayStatistics): boolean {
  return QUANTITIES.every((quantity) => {
    const signed = figures[quantity];
    const logged = day[quantity];
    if (!logged) return true;
    return (
      signed !== null && signed.min <= logged.min && signed.max >= logged.max
    );
  });
}

/** Finds the check that stands for a day off: a Saturday or Sunday on which the place is not usually checked. */
function findCoveringCheck(
  nearbyChecks: ReportCheck[],
  statistics: DayStatistics,
) {
  const day = getLocalDaySpan(statistics.span.from);
  const date = fromUnixTime(day.from);
  if (!isWeekend(date)) return undefined;
  const checks = filterChecks(nearbyChecks, {
    from: day.from - WORKING_WEEK_LOOKBACK_SECONDS,
    to: day.to + MAX_COVERING_DELAY_SECONDS,
  });
  const isWorkingDay = checks.some(
    ({ enteredAt }) => fromUnixTime(enteredAt).getDay() === date.getDay(),
  );
  if (isWorkingDay) return undefined;
  return checks.find(
    ({ figures }) =>
      figures &&
      figures.span.from <= day.from &&
      figures.span.to >= day.to &&
      includesExtremes(figures, statistics),
  );
}

/** Returns a test for whether a span has an excursion. Both the excursions and the spans must come in time order. */
function createExcursionScanner(excursions: Excursion[]) {
  let index = 0;
  let latestEndAt = -Infinity;
  return ({ from, to }: TimeSpan): boolean => {
    for (
      ;
      index < excursions.length && excursions[index].firstAt <= to;
      index++
    )
      latestEndAt = Math.max(latestEndAt, excursions[index].endAt);
    return latestEndAt > from;
  };
}

/** Reads the period's days, from the place's first record or check. */
export async function readReportDays(
  sql: SqlConnection,
  history: PlaceHistory,
  {
    place,
    verdict,
    excursions,
  }: Pick<PlaceReport, "place" | "verdict" | "excursions">,
): Promise<ReportDay[]> {
  const { state } = history;
  const period = verdict.span;
  const firstCheckAt = (await readChecks(sql, state, ALL_TIME, 1)).at(
    0,
  )?.enteredAt;
  const firstUseAt = min([place.span?.from, firstCheckAt], (time) => time);
  if (firstUseAt === undefined) return [];
  const hasExcursion = createExcursionScanner(excursions);
  const unknownSpans = unionSpans(verdict.reasons);

  async function describeDay(
    day: DayStatistics,
    nearbyChecks: ReportCheck[],
  ): Promise<ReportDay> {
    const { span } = day;
    // A day that the period cuts may have been checked in its other part.
    const wholeDay = getLocalDaySpan(span.from);
    const checks = filterChecks(nearbyChecks, wholeDay);
    const isInUse = subtractSpans([span], state.notInUseSpans).length > 0;
    const lacksCheck =
      firstCheckAt !== undefined &&
      firstCheckAt <= wholeDay.to &&
      isInUse &&
      checks.length === 0 &&
      wholeDay.to < getCurrentTime();
    // A later check's lowest and highest say nothing about a day that was not logged.
    const isLogged = day.recordCount > 0 && !day.isSpotData;
    const coveringCheck =
      lacksCheck && isLogged ? findCoveringCheck(nearbyChecks, day) : undefined;
    return {
      ...day,
      isInUse,
      hasExcursion: hasExcursion(span),
      hasSpotExceedance:
        verdict.spotExceedances.length > 0 &&
        (await findSpotExceedances(sql, history, span)).length > 0,
      hasUnknownTime: overlapsSpanSet(span, unknownSpans),
      checks,
      isCheckMissed: lacksCheck && !coveringCheck,
      coveringCheckAt: coveringCheck?.enteredAt,
    };
  }

  const days: ReportDay[] = [];
  let from = Math.max(period.from, getLocalDaySpan(firstUseAt).from);
  while (from <= period.to) {
    const to = Math.min(getLocalDaySpan(from + WINDOW_SECONDS).to, period.to);
    const nearbyChecks = markOverlaps(
      await readChecks(sql, state, {
        from: getLocalDaySpan(from).from - WORKING_WEEK_LOOKBACK_SECONDS,
        to: getLocalDaySpan(to).to + MAX_COVERING_DELAY_SECONDS,
      }),
    );
    for (const day of await readDayStatistics(sql, history, { from, to }))
      days.push(await describeDay(day, nearbyChecks));
    from = to + 1;
  }
  return days;
}
