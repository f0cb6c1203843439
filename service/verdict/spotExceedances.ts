import { min } from "d3-array";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { readChecks } from "@/service/database/places/logbook.queries";
import { getPeak, hasReadingBeyond } from "@/service/excursions/limitRuns";
import { readSpotColumns } from "@/service/placeHistory/placeBuckets";
import { filterInUse } from "@/service/placeHistory/placeUse";
import { computeTotal } from "@/service/statistics/statistics";
import type { TimeSpan } from "@/types/history/record.types";
import type { CheckFigures } from "@/types/place/check.types";
import type { LimitPeriod } from "@/types/place/place.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { SpotExceedance } from "@/types/place/verdict.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { exceedsLimit } from "@/utils/sensor/limits";
import { clipSpans, subtractSpans, unionSpans } from "@/utils/time/spanSet";

async function readSpotsInUse(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  columnSeconds: number,
) {
  return filterInUse(
    place.state,
    await readSpotColumns(sql, place, span, columnSeconds),
  );
}

export async function readSpotTotal(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
) {
  return computeTotal(await readSpotsInUse(sql, place, span, ALL_TIME.to));
}

/** Finds the worst spot reading beyond each limit that is in force during the span. */
export async function findSpotExceedances(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
): Promise<SpotExceedance[]> {
  const exceedances: SpotExceedance[] = [];
  for (const period of clipSpans(place.state.limitPeriods, span)) {
    const total = await readSpotTotal(sql, place, period);
    if (total && hasReadingBeyond(total, period))
      exceedances.push({
        kind: period.kind,
        limitValue: period.value,
        ...getPeak(total, period.kind),
      });
  }
  return exceedances;
}

function showsExceedance(
  figures: CheckFigures,
  { kind, value }: LimitPeriod,
): boolean {
  const { quantity, isUpper } = LIMIT_DEFINITIONS[kind];
  const extremes = figures[quantity];
  return (
    figures.status === "outOfRange" &&
    extremes !== null &&
    exceedsLimit(kind, isUpper ? extremes.max : extremes.min, value)
  );
}

/** Resolves to the time from which a check would include every spot reading of `signedSpan` beyond a limit that the signed ones missed. */
export async function findUnshownSpotStart(
  sql: SqlConnection,
  place: PlaceHistory,
  signedSpan: TimeSpan,
  now: UnixSeconds,
): Promise<UnixSeconds | undefined> {
  if (place.spotSources.length === 0) return undefined;
  const checks = await readChecks(sql, place.state, {
    from: signedSpan.from,
    to: now,
  });
  const signedFigures = checks.flatMap(({ figures }) => figures ?? []);

  const startTimes: UnixSeconds[] = [];
  for (const period of clipSpans(place.state.limitPeriods, signedSpan)) {
    const shownSpans = signedFigures
      .filter((figures) => showsExceedance(figures, period))
      .map(({ span }) => span);
    for (const span of subtractSpans([period], unionSpans(shownSpans))) {
      const days = await readSpotsInUse(sql, place, span, DAY_SECONDS);
      const firstDay = days.find((day) => hasReadingBeyond(day, period));
      if (firstDay) startTimes.push(firstDay.firstAt);
    }
  }
  return min(startTimes);
}
