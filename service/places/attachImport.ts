import { readHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { getPlaceState } from "@/service/logbook/logbookState";
import {
  createEntries,
  mergeEntries,
  readLogbookState,
} from "@/service/logbook/logbookStore";
import { readBucketBefore } from "@/service/statistics/bucketReader";
import type { PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { simulateEntries } from "./draftChange";
import { readRecordFigures } from "./placeFigures";

interface Attachment {
  /** The file's history, with all its records written. */
  sensorId: number;
  fileName: string;
  placeId: PlaceId;
}

/**
 * Lets a file fill the time for which a place has no log and no earlier import. Resolves to the
 * number of records that the place gains. When that is 0, no entry is stored.
 */
export async function attachImport(
  sql: SqlConnection,
  attachment: Attachment,
): Promise<number> {
  const { sensorId, placeId } = attachment;
  const history = await readHistoryInfo(sql, sensorId);
  const { span, recordCount } = history;
  const lastReading =
    span && (await readBucketBefore(sql, history, span.to + 1));
  if (!lastReading) return 0;

  const entries = await createEntries(sql, [
    {
      ...attachment,
      type: "import",
      recordCount,
      from: span.from,
      to: lastReading.endAt - 1,
    },
  ]);
  const oldState = await readLogbookState(sql);
  const before = await readRecordFigures(sql, getPlaceState(oldState, placeId));
  const after = await readRecordFigures(
    sql,
    getPlaceState(simulateEntries(oldState, entries).newState, placeId),
  );
  const addedRecordCount = after.recordCount - before.recordCount;
  if (addedRecordCount > 0) await mergeEntries(sql, entries);
  return addedRecordCount;
}
