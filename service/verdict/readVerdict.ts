import { LIMIT_DEFINITIONS, QUANTITIES } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import { readExcursionTotals } from "@/service/database/places/excursion.queries";
import { listSources } from "@/service/placeHistory/placeSources";
import { readColumns } from "@/service/statistics/columnReader";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { VerdictStatus } from "@/types/place/check.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { Verdict } from "@/types/place/verdict.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { clipSpans, subtractSpans } from "@/utils/time/spanSet";
import { findSpotExceedances, readSpotTotal } from "./spotExceedances";
import { readUniformBuckets, readVerdictReasons } from "./verdictReasons";

/** True when the span's sensors have records, but never a humidity. A missing temperature is always a fault. */
async function lacksHumiditySensor(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  buckets: Bucket[],
): Promise<boolean> {
  const hasHumidity = (bucket: Bucket) => bucket.humidity.count > 0;
  if (buckets.some(hasHumidity)) return false;
  const histories = new Set(
    listSources(place, span).map((source) => source.history),
  );
  for (const history of histories)
    if (
      (await readColumns(sql, history, ALL_TIME, ALL_TIME.to)).some(hasHumidity)
    )
      return false;
  return [...histories].some((history) => history.recordCount > 0);
}

/** Judges a period, counting the excursions that overlap `excursionSpan`. The place's excursions must be up to date. */
export async function readVerdict(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  excursionSpan = span,
): Promise<Verdict> {
  const { id, limitPeriods, notInUseSpans } = place.state;
  const periodsInUse = subtractSpans(
    clipSpans(limitPeriods, span),
    notInUseSpans,
  );
  const limitedQuantities = QUANTITIES.filter((quantity) =>
    periodsInUse.some(
      ({ kind }) => LIMIT_DEFINITIONS[kind].quantity === quantity,
    ),
  );
  const buckets = await readUniformBuckets(sql, place, span, limitedQuantities);
  const unmeasuredQuantities: Quantity[] =
    limitedQuantities.includes("humidity") &&
    (await lacksHumiditySensor(sql, place, span, buckets))
      ? ["humidity"]
      : [];
  const judgedQuantities = limitedQuantities.filter(
    (quantity) => !unmeasuredQuantities.includes(quantity),
  );
  const hasOnlySpotReadings =
    buckets.length === 0 &&
    (await readSpotTotal(sql, place, span)) !== undefined;

  const excursionTotals = await readExcursionTotals(sql, id, excursionSpan);
  const spotExceedances = await findSpotExceedances(sql, place, span);
  const reasons = hasOnlySpotReadings
    ? []
    : await readVerdictReasons(sql, place, span, buckets, judgedQuantities);

  function decideStatus(): [VerdictStatus, Verdict["noVerdictCause"]] {
    if (subtractSpans([span], notInUseSpans).length === 0)
      return ["none", "notInUse"];
    if (excursionTotals.excursionCount + spotExceedances.length > 0)
      return ["outOfRange", null];
    if (judgedQuantities.length === 0) return ["none", "noLimits"];
    if (hasOnlySpotReadings) return ["none", "onlySpotReadings"];
    return [reasons.length === 0 ? "inRange" : "incomplete", null];
  }

  const [status, noVerdictCause] = decideStatus();
  return {
    span,
    status,
    noVerdictCause,
    judgedQuantities,
    unmeasuredQuantities,
    reasons,
    spotExceedances,
    excursionTotals: status === "none" ? null : excursionTotals,
  };
}
