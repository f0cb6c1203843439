import { NO_LIMITS } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import {
  insertLimitChanges,
  readLatestLimitChanges,
} from "@/service/database/limit.queries";
import { refreshExcursions } from "@/service/excursions/refreshExcursions";
import type { Backdate, LimitChange } from "@/types/history/excursion.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Limits } from "@/types/sensor/measurement.types";
import { areLimitsEqual, pickLimits } from "@/utils/sensor/limits";
import { getCurrentTime } from "@/utils/time/timeSpan";

/** Appends a dated change, unless `limits` are already in force, and updates the affected excursions. */
export async function recordLimits(
  sql: SqlConnection,
  sensorId: number,
  limits: Limits,
  source: LimitChange["source"],
  backdate?: Backdate,
): Promise<void> {
  const latestChange = (await readLatestLimitChanges(sql, [sensorId])).at(0);
  const isUnchanged = areLimitsEqual(limits, latestChange ?? NO_LIMITS);
  if (isUnchanged && !(backdate && latestChange)) return;

  const change: LimitChange = {
    ...pickLimits(limits),
    // Strictly increasing, also when the phone's clock has been set back.
    recordedAtMs: Math.max(Date.now(), (latestChange?.recordedAtMs ?? 0) + 1),
    effectiveFrom: backdate?.effectiveFrom ?? getCurrentTime(),
    source,
    backdateReason: backdate?.reason ?? null,
  };
  await insertLimitChanges(sql, sensorId, [change]);
  await refreshExcursions(
    sql,
    sensorId,
    latestChange
      ? { from: change.effectiveFrom - 1, to: ALL_TIME.to }
      : ALL_TIME,
  );
}
