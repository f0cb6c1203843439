import { ALL_TIME } from "@/constants/time";
import { insertLimitChanges } from "@/service/database/limit.queries";
import { refreshExcursions } from "@/service/excursions/refreshExcursions";
import type { LimitChange } from "@/types/history/excursion.types";
import type { SqlConnection } from "@/types/platform/database.types";

export async function importLimitChanges(
  sql: SqlConnection,
  sensorId: number,
  changes: LimitChange[],
): Promise<void> {
  const addedCount = await insertLimitChanges(sql, sensorId, changes);
  if (addedCount > 0) await refreshExcursions(sql, sensorId, ALL_TIME);
}
