import { min } from "d3-array";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { isWeekend } from "date-fns/isWeekend";
import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { readChecks } from "@/service/database/logbook.queries";
import { readSpanFigures } from "@/service/placeHistory/placeStatistics";
import type { PlaceReport, ReportDay } from "@/types/export/report.types";
import type { Excursion } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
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

/** Finds the check that stands for a day off: a Saturday or Sunday on which the place is not usually checked. */
async function findCoveringCheck(
  sql: SqlConnection,
  state: PlaceState,
  day: TimeSpan,
) {
  const date = fromUnixTime(day.from);
  if (!isWeekend(date)) return undefined;
  const checks = await readChecks(sql, state, {
    from: day.from - WORKING_WEEK_LOOKBACK_SECONDS,
    to: day.to + MAX_COVERING_DELAY_SECONDS,
  });
  const isWorkingDay = checks.some(
    ({ enteredAt }) => fromUnixTime(enteredAt).getDay() === date.getDay(),
  );
  if (isWorkingDay) return undefined;
  return checks.find(
    ({ figures }) =>
      figures && figures.span.from <= day.from && figures.span.to >= day.to,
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

  const days: ReportDay[] = [];
  let from = Math.max(period.from, getLocalDaySpan(firstUseAt).from);
  while (from <= period.to) {
    const wholeDay = getLocalDaySpan(from);
    const span = { from, to: Math.min(wholeDay.to, period.to) };
    const { statistics, isSpotData } = await readSpanFigures(
      sql,
      history,
      span,
    );
    const isInUse = subtractSpans([span], state.notInUseSpans).length > 0;
    const haveChecksBegun =
      firstCheckAt !== undefined && firstCheckAt <= wholeDay.to;
    // A day that the period cuts may have been checked in its other part.
    const checks = haveChecksBegun
      ? await readChecks(sql, state, wholeDay)
      : [];
    const lacksCheck =
      haveChecksBegun &&
      isInUse &&
      checks.length === 0 &&
      wholeDay.to < getCurrentTime();
    const coveringCheck = lacksCheck
      ? await findCoveringCheck(sql, state, wholeDay)
      : undefined;
    days.push({
      ...statistics,
      span,
      isSpotData,
      isInUse,
      hasExcursion: hasExcursion(span),
      hasUnknownTime: overlapsSpanSet(span, unknownSpans),
      checks,
      isCheckMissed: lacksCheck && !coveringCheck,
      coveringCheckAt: coveringCheck?.enteredAt,
    });
    from = span.to + 1;
  }
  return days;
}
