import { MIN_VALID_TIMESTAMP } from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import { addClockCorrections } from "@/service/database/clockCorrection.queries";
import { insertExcludedRecords } from "@/service/database/excludedRecord.queries";
import { readRecordsAt } from "@/service/database/record.queries";
import { readHistoryInfo } from "@/service/database/historyInfo.queries";
import type { InsertResult } from "@/types/history/download.types";
import type {
  ExcludedRecord,
  HistoryRecord,
} from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import {
  containsTime,
  getCurrentTime,
  getEnclosingSpan,
  mergeSpans,
} from "@/utils/time/timeSpan";
import { adjustExcludedCount } from "./excludedRecords";
import { writeRecords } from "./writeRecords";

export const EMPTY_INSERT_RESULT: InsertResult = {
  addedCount: 0,
  correctedCount: 0,
  excludedCount: 0,
  span: null,
};

export function combineInsertResults(
  first: InsertResult,
  second: InsertResult,
): InsertResult {
  return {
    addedCount: first.addedCount + second.addedCount,
    correctedCount: first.correctedCount + second.correctedCount,
    excludedCount: first.excludedCount + second.excludedCount,
    span: mergeSpans(first.span, second.span),
  };
}

/**
 * Stores dated records, in any order. An exact duplicate is skipped. A record with an
 * invalid time, or whose time is stored with other values, is kept as excluded.
 */
export async function insertRecords(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
  maxValidTimestamp = getCurrentTime() + DAY_SECONDS,
): Promise<InsertResult> {
  if (records.length === 0) return EMPTY_INSERT_RESULT;
  const history = await readHistoryInfo(sql, sensorId);
  const overlappingTimes = records
    .map((record) => record.timestamp)
    .filter((time) => containsTime(history.span, time));
  const storedRecords = await readRecordsAt(sql, sensorId, overlappingTimes);
  const recordsByTime = new Map(
    storedRecords.map((record) => [record.timestamp, record]),
  );

  const added: HistoryRecord[] = [];
  const excluded: ExcludedRecord[] = [];
  for (const record of records) {
    const existing = recordsByTime.get(record.timestamp);
    if (existing) {
      const isDuplicate =
        existing.temperature === record.temperature &&
        existing.humidity === record.humidity;
      if (!isDuplicate) excluded.push({ ...record, reason: "conflict" });
    } else if (
      record.timestamp < MIN_VALID_TIMESTAMP ||
      record.timestamp > maxValidTimestamp
    ) {
      excluded.push({ ...record, reason: "undatable" });
    } else {
      recordsByTime.set(record.timestamp, record);
      added.push(record);
    }
  }

  added.sort((first, second) => first.timestamp - second.timestamp);
  const corrected = added.filter((record) => record.clockShift !== 0);
  await writeRecords(sql, sensorId, added);
  await addClockCorrections(sql, sensorId, corrected);
  const excludedCount = await insertExcludedRecords(sql, sensorId, excluded);
  await adjustExcludedCount(sql, sensorId, excludedCount);
  return {
    addedCount: added.length,
    correctedCount: corrected.length,
    excludedCount,
    span:
      added.length > 0
        ? getEnclosingSpan(added.map((record) => record.timestamp))
        : null,
  };
}
