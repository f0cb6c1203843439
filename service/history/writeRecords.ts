import { bisectLeft, bisectRight } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import {
  deleteRecordRows,
  deleteRecordRowsAt,
  insertRecordRows,
} from "@/service/database/records/recordWrite.queries";
import { readRecordWindow } from "@/service/statistics/recordWindow";
import type {
  HistoryRecord,
  RecordColumns,
  RecordWindow,
  TimeSpan,
} from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import {
  concatColumns,
  convertRecordsToColumns,
  sliceColumns,
} from "@/utils/sensor/recordColumns";
import { getEnclosingSpan } from "@/utils/time/timeSpan";
import { assertStorableValues } from "@/utils/validation/storedDataSchemas";
import { findAffectedHours, updateSummaries } from "./updateSummaries";

/** Bounds the stored records that are loaded when a few new ones lie far apart. */
const MAX_BATCH_SECONDS = 30 * DAY_SECONDS;

function assertAscending(timestamps: UnixSeconds[]): void {
  for (let index = 1; index < timestamps.length; index++) {
    if (timestamps[index] <= timestamps[index - 1])
      throw new RangeError(
        `timestamp=${timestamps[index]} at index=${index} is not ascending`,
      );
  }
}

function insertIntoWindow(
  { preceding, following, ...stored }: RecordWindow,
  index: number,
  added: RecordColumns,
): RecordWindow {
  const parts = [
    sliceColumns(stored, 0, index),
    added,
    sliceColumns(stored, index),
  ];
  return { preceding, following, ...concatColumns(parts) };
}

async function writeBatch(
  sql: SqlConnection,
  sensorId: number,
  columns: RecordColumns,
): Promise<number> {
  assertStorableValues(columns);
  const { timestamps } = columns;
  const { from, to } = getEnclosingSpan(timestamps);
  const span = await findAffectedHours(sql, sensorId, { from, to });
  const stored = await readRecordWindow(sql, sensorId, span);
  const insertIndex = bisectLeft(stored.timestamps, from);
  const overlapsStored = insertIndex < bisectRight(stored.timestamps, to);

  if (overlapsStored) await deleteRecordRowsAt(sql, sensorId, timestamps);
  await insertRecordRows(sql, sensorId, columns);

  // Usually nothing is stored between the new records, so they need not be read back.
  const window = overlapsStored
    ? await readRecordWindow(sql, sensorId, span)
    : insertIntoWindow(stored, insertIndex, columns);
  const countDelta = window.timestamps.length - stored.timestamps.length;
  await updateSummaries(sql, sensorId, { span, window, countDelta });
  return countDelta;
}

/**
 * Writes records, given in strictly ascending order, over any at the same times.
 * Resolves to the number of times that had no record.
 */
export async function writeRecordColumns(
  sql: SqlConnection,
  sensorId: number,
  columns: RecordColumns,
): Promise<number> {
  const { timestamps } = columns;
  assertAscending(timestamps);
  let addedCount = 0;
  for (let start = 0, end = 0; start < timestamps.length; start = end) {
    end = bisectRight(timestamps, timestamps[start] + MAX_BATCH_SECONDS);
    addedCount += await writeBatch(
      sql,
      sensorId,
      sliceColumns(columns, start, end),
    );
  }
  return addedCount;
}

/** Like `writeRecordColumns`. */
export function writeRecords(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<number> {
  return writeRecordColumns(sql, sensorId, convertRecordsToColumns(records));
}

/** Resolves to the number of records removed. */
export async function removeRecords(
  sql: SqlConnection,
  sensorId: number,
  removedSpan: TimeSpan,
): Promise<number> {
  const removedCount = await deleteRecordRows(sql, sensorId, removedSpan);
  if (removedCount === 0) return 0;
  const span = await findAffectedHours(sql, sensorId, removedSpan);
  await updateSummaries(sql, sensorId, {
    span,
    window: await readRecordWindow(sql, sensorId, span),
    countDelta: -removedCount,
  });
  return removedCount;
}
