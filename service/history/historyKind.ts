import { ALL_TIME } from "@/constants/time";
import {
  readHistoryInfo,
  updateHistoryInfo,
} from "@/service/database/sensor.queries";
import { refreshExcursions } from "@/service/excursions/refreshExcursions";
import type { SqlConnection } from "@/types/platform/database.types";

/** A history counts as spot data only while it holds nothing else. */
export async function setHistoryKind(
  sql: SqlConnection,
  sensorId: number,
  isSpotData: boolean,
): Promise<void> {
  const history = await readHistoryInfo(sql, sensorId);
  if (
    history.isSpotData !== isSpotData &&
    (history.recordCount === 0 || !isSpotData)
  ) {
    await updateHistoryInfo(sql, sensorId, { isSpotData });
    await refreshExcursions(sql, sensorId, ALL_TIME);
  }
}
