import { sum } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { readHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { getPlaceState } from "@/service/logbook/logbookState";
import {
  createEntries,
  mergeEntries,
  readLogbookState,
} from "@/service/logbook/logbookStore";
import { readPlaceHistory } from "@/service/placeHistory/placeSources";
import { readBucketBefore } from "@/service/statistics/bucketReader";
import { readColumns } from "@/service/statistics/columnReader";
import type { EntryDraft } from "@/types/place/logbook.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { simulateEntries } from "./draftChange";

/** `sensorId` is the file's history, with all its records written. */
type Attachment = Omit<EntryDraft<"import">, "type" | "from" | "to">;

/** Counts the temperatures that the history `sensorId` supplies to the place. */
async function countSuppliedReadings(
  sql: SqlConnection,
  state: PlaceState,
  sensorId: number,
): Promise<number> {
  const { sources } = await readPlaceHistory(sql, state, ALL_TIME);
  let readingCount = 0;
  for (const source of sources.filter(({ sensor }) => sensor.id === sensorId)) {
    const buckets = await readColumns(sql, source.history, source, ALL_TIME.to);
    readingCount += sum(buckets, ({ temperature }) => temperature.count);
  }
  return readingCount;
}

/**
 * Lets a file fill the time for which a place has no log and no earlier import. Resolves to the
 * number of readings that the place gains. When that is 0, no entry is stored.
 */
export async function attachImport(
  sql: SqlConnection,
  attachment: Attachment,
): Promise<number> {
  const { sensorId, placeId } = attachment;
  const history = await readHistoryInfo(sql, sensorId);
  const { span } = history;
  const lastReading =
    span && (await readBucketBefore(sql, history, span.to + 1));
  if (!lastReading) return 0;

  const entries = await createEntries(sql, [
    {
      ...attachment,
      type: "import",
      from: span.from,
      to: lastReading.endAt - 1,
    },
  ]);
  const { newState } = simulateEntries(await readLogbookState(sql), entries);
  const addedRecordCount = await countSuppliedReadings(
    sql,
    getPlaceState(newState, placeId),
    sensorId,
  );
  if (addedRecordCount > 0) await mergeEntries(sql, entries);
  return addedRecordCount;
}
