import { RECORD_PAGE_SIZE } from "@/constants/history";
import {
  countLatestPendingRecords,
  insertPendingRecords,
  readPendingRecords,
  type PendingRecord,
} from "@/service/database/excludedRecord.queries";
import { readSensorColumn } from "@/service/database/sensor.queries";
import { deleteSensorRows } from "@/service/database/sqlHelpers";
import {
  adjustExcludedCount,
  removeReplacedRecords,
} from "@/service/history/excludedRecords";
import {
  combineInsertResults,
  EMPTY_INSERT_RESULT,
  insertRecords,
} from "@/service/history/insertRecords";
import { mergeJitteredRecords } from "@/service/history/jitteredRecords";
import {
  findKnownRecords,
  getOriginalKey,
} from "@/service/history/knownRecords";
import type { InsertResult } from "@/types/history/download.types";
import type { HistoryRecord, SensorRecord } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Driver } from "@/types/sensor/family.types";
import { getRecordKey } from "@/utils/sensor/recordKey";
import { assignClockShifts } from "./clockShifts";

interface StorageOptions extends Pick<
  Driver,
  "sendsNewestFirst" | "hasTimestampJitter"
> {
  sensorId: number;
  /** True when the clock is or was wrong, so that a record's shift depends on later records. */
  requiresDating: boolean;
}

function applyShift(
  { timestamp, temperature, humidity, batteryPercent }: SensorRecord,
  clockShift: number,
): HistoryRecord {
  return {
    timestamp: timestamp + clockShift,
    temperature,
    humidity,
    batteryPercent,
    clockShift,
  };
}

/** Returns a function that gives the shift of an already stored record, or null for a new one. */
async function loadKnownShifts(
  sql: SqlConnection,
  sensorId: number,
  records: SensorRecord[],
) {
  const { dated, excluded } = await findKnownRecords(
    sql,
    sensorId,
    records.map((record) => record.timestamp),
  );
  const stored = [
    ...excluded.filter(({ reason }) => reason !== "pending"),
    ...dated,
  ];
  const shiftsByKey = new Map(
    stored.map((record) => [getOriginalKey(record), record.clockShift]),
  );

  // A record that was pending when it was backed up or joined is dated now that it arrives again.
  const imported = excluded.filter(({ reason }) => reason === "pending");
  await removeReplacedRecords(sql, sensorId, imported, () =>
    records.map(getRecordKey),
  );

  return (record: SensorRecord) =>
    shiftsByKey.size === 0
      ? null
      : (shiftsByKey.get(getRecordKey(record)) ?? null);
}

/** Stores one batch of a download, either directly or as pending records. */
export async function storeReceivedRecords(
  sql: SqlConnection,
  records: SensorRecord[],
  options: StorageOptions,
): Promise<InsertResult> {
  const { sensorId } = options;
  if (records.length === 0) return EMPTY_INSERT_RESULT;
  if (options.hasTimestampJitter) {
    const unshifted = records.map((record) => applyShift(record, 0));
    return insertRecords(
      sql,
      sensorId,
      await mergeJitteredRecords(sql, sensorId, unshifted),
    );
  }

  const getKnownShift = await loadKnownShifts(sql, sensorId, records);
  const newRecords = records.filter((record) => getKnownShift(record) === null);
  if (!options.requiresDating)
    return insertRecords(
      sql,
      sensorId,
      newRecords.map((record) => applyShift(record, 0)),
    );

  // A newest-first download resumes with older records, which inherit the shift of stored ones.
  const pending = (options.sendsNewestFirst ? records : newRecords).map(
    (record) => ({ ...record, knownShift: getKnownShift(record) }),
  );
  const insertedCount = await insertPendingRecords(sql, sensorId, pending);
  await adjustExcludedCount(
    sql,
    sensorId,
    await countLatestPendingRecords(sql, insertedCount),
  );
  return EMPTY_INSERT_RESULT;
}

/** Dates and stores the pending records. They must be contiguous up to the last clock observation. */
export async function commitPendingRecords(
  sql: SqlConnection,
  sensorId: number,
  isNewestFirst = false,
): Promise<InsertResult> {
  const pending: PendingRecord[] = await readPendingRecords(sql, sensorId);
  const observations = await readSensorColumn(
    sql,
    sensorId,
    "clock_observations",
  );
  if (pending.length === 0 || !observations) return EMPTY_INSERT_RESULT;
  if (isNewestFirst) pending.reverse();

  const shifts = assignClockShifts(pending, observations);
  const dated = pending.flatMap((record, index) =>
    record.knownShift === null ? applyShift(record, shifts[index]) : [],
  );
  await deleteSensorRows(sql, sensorId, ["pending_record"]);
  await adjustExcludedCount(sql, sensorId, -dated.length);

  let result = EMPTY_INSERT_RESULT;
  for (let index = 0; index < dated.length; index += RECORD_PAGE_SIZE) {
    result = combineInsertResults(
      result,
      await insertRecords(
        sql,
        sensorId,
        dated.slice(index, index + RECORD_PAGE_SIZE),
      ),
    );
  }
  return result;
}
