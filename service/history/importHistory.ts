import { ALL_TIME } from "@/constants/time";
import { insertExcludedRecords } from "@/service/database/excludedRecord.queries";
import { readSensorRows } from "@/service/database/sensor.queries";
import { findDriver } from "@/service/families/driverRegistry";
import type {
  ExcludedRecord,
  HistoryRecord,
} from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { adjustExcludedCount, removeReplacedRecords } from "./excludedRecords";
import { insertRecords } from "./insertRecords";
import { mergeJitteredRecords } from "./jitteredRecords";
import { findKnownRecords, getOriginalKey } from "./knownRecords";

// Idempotent merges of data that was dated elsewhere: in a backup, or under another sensor id.

function getSensorTimes(records: HistoryRecord[]): number[] {
  return records.map((record) => record.timestamp - record.clockShift);
}

function removeKnownRecords<Item extends HistoryRecord>(
  records: Item[],
  knownRecords: HistoryRecord[],
): Item[] {
  if (knownRecords.length === 0) return records;
  const knownKeys = new Set(knownRecords.map(getOriginalKey));
  return records.filter((record) => !knownKeys.has(getOriginalKey(record)));
}

/** Resolves to the number of records added. */
export async function importRecords(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<number> {
  const [source] = await readSensorRows(sql, [sensorId]);
  const known = await findKnownRecords(sql, sensorId, getSensorTimes(records));
  let newRecords = removeKnownRecords(records, known.dated);
  if (findDriver(source.familyId)?.hasTimestampJitter) {
    newRecords = await mergeJitteredRecords(sql, sensorId, newRecords);
  }

  // A record that this phone could not date is replaced by its dated copy.
  const undated = known.excluded.filter(
    (record) => record.reason !== "conflict",
  );
  await removeReplacedRecords(sql, sensorId, undated, () =>
    newRecords.map(getOriginalKey),
  );

  // These times were validated when first stored; this phone's clock must not invalidate them.
  return (await insertRecords(sql, sensorId, newRecords, ALL_TIME.to))
    .addedCount;
}

export async function importExcludedRecords(
  sql: SqlConnection,
  sensorId: number,
  records: ExcludedRecord[],
): Promise<number> {
  const known = await findKnownRecords(sql, sensorId, getSensorTimes(records));
  const addedCount = await insertExcludedRecords(
    sql,
    sensorId,
    removeKnownRecords(records, known.dated),
  );
  await adjustExcludedCount(sql, sensorId, addedCount);
  return addedCount;
}
