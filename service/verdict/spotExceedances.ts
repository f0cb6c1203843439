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
import { clipSpans, subtractSpans } from "@/utils/time/spanSet";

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

/** Splits `period` so that each part's `value` is the worst one signed for its time, or else the limit. */
function applySignedPeaks(
  period: LimitPeriod,
  signedFigures: CheckFigures[],
): LimitPeriod[] {
  const { quantity, isUpper } = LIMIT_DEFINITIONS[period.kind];
  let parts = [period];
  for (const { status, span, [quantity]: extremes } of signedFigures) {
    if (status !== "outOfRange" || !extremes) continue;
    const value = isUpper ? extremes.max : extremes.min;
    parts = parts.flatMap((part) =>
      exceedsLimit(part.kind, value, part.value)
        ? [
            ...subtractSpans([part], [span]),
            ...clipSpans([{ ...part, value }], span),
          ]
        : part,
    );
  }
  return parts;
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
    for (const part of applySignedPeaks(period, signedFigures)) {
      const days = await readSpotsInUse(sql, place, part, DAY_SECONDS);
      const firstDay = days.find((day) => hasReadingBeyond(day, part));
      if (firstDay) startTimes.push(firstDay.firstAt);
    }
  }
  return min(startTimes);
}
