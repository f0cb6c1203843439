import { min } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { readChecks } from "@/service/database/logbook.queries";
import { readSpanFigures } from "@/service/placeHistory/placeStatistics";
import type { PlaceReport, ReportDay } from "@/types/export/report.types";
import type { Excursion } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import {
  overlapsSpanSet,
  subtractSpans,
  unionSpans,
} from "@/utils/time/spanSet";
import { getCurrentTime, getLocalDaySpan } from "@/utils/time/timeSpan";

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
    days.push({
      ...statistics,
      span,
      isSpotData,
      isInUse,
      hasExcursion: hasExcursion(span),
      hasUnknownTime: overlapsSpanSet(span, unknownSpans),
      checks,
      isCheckMissed:
        haveChecksBegun &&
        isInUse &&
        checks.length === 0 &&
        wholeDay.to < getCurrentTime(),
    });
    from = span.to + 1;
  }
  return days;
}
