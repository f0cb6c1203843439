import {
  deleteRuns,
  exceedsRunCount,
} from "@/service/database/places/limitRun.queries";
import { addHistoryChange } from "@/service/database/records/historyChange.queries";
import { clearRecordTotals } from "@/service/database/records/historyInfo.queries";
import { readLogbookState } from "@/service/logbook/logbookStore";
import { hasSharedPlace } from "@/service/logbook/sensorReferences";
import type { HistoryInfo } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { getOwnPlaceId } from "@/utils/place/placeId";

/** Bounds the time and the free space that hiding needs. */
const MAX_RUN_COUNT = 1000;

/**
 * Makes a history and its place read as empty, since no reader loads the rows of a history without a span.
 * The caller's job must then delete those rows. Resolves to whether the history is hidden: it is not if
 * adverts can still add to it, or if its place needs more work than fits one transaction.
 */
export async function hideHistory(
  sql: SqlConnection,
  { sensorId, span, isSpotData }: HistoryInfo,
): Promise<boolean> {
  if (!span) return true;
  const placeId = getOwnPlaceId(sensorId);
  if (
    isSpotData ||
    hasSharedPlace(await readLogbookState(sql), sensorId) ||
    (await exceedsRunCount(sql, placeId, MAX_RUN_COUNT))
  )
    return false;

  await clearRecordTotals(sql, sensorId);
  await deleteRuns(sql, placeId);
  await addHistoryChange(sql, sensorId, span);
  return true;
}
