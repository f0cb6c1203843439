import { NO_LIMITS } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import { readLimitChanges } from "@/service/database/limit.queries";
import type { LimitChange, LimitPeriod } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { areLimitsEqual } from "@/utils/sensor/limits";
import { intersectSpans } from "@/utils/time/timeSpan";

export function clipPeriods(
  periods: LimitPeriod[],
  span: TimeSpan,
): LimitPeriod[] {
  return periods.flatMap((period) => {
    const overlap = intersectSpans(period, span);
    return overlap ? [{ ...period, ...overlap }] : [];
  });
}

/**
 * Converts changes, in recorded order, to consecutive periods. The first limits also apply
 * to all earlier time. A backdated change replaces whatever was in force from its date.
 */
function buildLimitPeriods(changes: LimitChange[]): LimitPeriod[] {
  const periods: LimitPeriod[] = [];
  for (const change of changes) {
    if (periods.length === 0 && areLimitsEqual(change, NO_LIMITS)) continue;
    const from = periods.length === 0 ? ALL_TIME.from : change.effectiveFrom;
    while (periods.length > 0 && periods[periods.length - 1].from >= from)
      periods.pop();
    if (periods.length > 0) periods[periods.length - 1].to = from - 1;
    periods.push({ from, to: ALL_TIME.to, change });
  }
  return periods;
}

export async function readLimitPeriods(
  sql: SqlConnection,
  sensorId: number,
  span: TimeSpan,
): Promise<LimitPeriod[]> {
  return clipPeriods(
    buildLimitPeriods(await readLimitChanges(sql, sensorId)),
    span,
  );
}
