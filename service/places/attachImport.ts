import { readHistoryInfo } from "@/service/database/historyInfo.queries";
import { getPlaceState } from "@/service/logbook/logbookState";
import {
  createEntries,
  mergeEntries,
  readLogbookState,
} from "@/service/logbook/logbookStore";
import { readBucketBefore } from "@/service/statistics/bucketReader";
import type { Signature } from "@/types/place/logbook.types";
import type { NewPlace, PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { draftDestination, simulateEntries } from "./draftChange";
import { readRecordFigures } from "./placeFigures";

interface ImportRequest extends Signature {
  /** The file's history, with all its records written. */
  sensorId: number;
  fileName: string;
  destination: PlaceId | NewPlace;
}

/**
 * Lets a file fill the time for which a place has no log and no earlier import. When it would add
 * no record, nothing is stored and the result is null. The caller then forgets the file.
 */
export async function attachImport(
  sql: SqlConnection,
  { sensorId, fileName, destination, ...signature }: ImportRequest,
): Promise<{ placeId: PlaceId; addedRecordCount: number } | null> {
  const history = await readHistoryInfo(sql, sensorId);
  const { span, recordCount } = history;
  const lastReading =
    span && (await readBucketBefore(sql, history, span.to + 1));
  if (!lastReading) return null;

  const { placeId, drafts } = await draftDestination(sql, destination);
  const entries = await createEntries(
    sql,
    [
      ...drafts,
      {
        type: "import",
        placeId,
        sensorId,
        fileName,
        recordCount,
        from: span.from,
        to: lastReading.endAt - 1,
      },
    ],
    signature,
  );
  const oldState = await readLogbookState(sql);
  const before = await readRecordFigures(sql, getPlaceState(oldState, placeId));
  const after = await readRecordFigures(
    sql,
    getPlaceState(simulateEntries(oldState, entries).newState, placeId),
  );
  const addedRecordCount = after.recordCount - before.recordCount;
  if (addedRecordCount === 0) return null;
  await mergeEntries(sql, entries);
  return { placeId, addedRecordCount };
}
