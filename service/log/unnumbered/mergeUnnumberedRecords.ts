import { extent, sort } from "d3-array";
import {
  CLOCK_TOLERANCE_SECONDS,
  VERSION_1_LOG_TRAITS,
} from "@/constants/history";
import { refreshDoubtCounts } from "@/service/database/logs/doubt.queries";
import { readSegments } from "@/service/database/logs/segment.queries";
import { extendUnnumberedSpans } from "@/service/database/logs/unnumberedSpan.queries";
import {
  deleteExcludedCopies,
  insertExcludedRecords,
} from "@/service/database/records/excludedRecord.queries";
import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import { getLastStamp } from "@/service/dating/outline";
import { writeRecords } from "@/service/history/writeRecords";
import { scheduleReconciliation } from "@/service/log/reconcileLogsJob";
import { withdrawSegment } from "@/service/log/storing/writeSegments";
import type {
  ExcludedRecord,
  HistoryRecord,
} from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { getCurrentTime, intersectSpans } from "@/utils/time/timeSpan";
import { compareWithUnnumbered } from "./compareWithUnnumbered";

async function selectNewRecords<Item extends HistoryRecord>(
  sql: SqlConnection,
  sensorId: number,
  records: Item[],
) {
  const [{ familyId }] = await readSensorRows(sql, [sensorId]);
  const { originals, occupiedTimes } = await compareWithUnnumbered(
    sql,
    sensorId,
    records,
    {
      hasClock: VERSION_1_LOG_TRAITS[familyId]?.numbering !== "seconds",
      doubtSeconds: Infinity,
    },
  );
  return {
    newRecords: records.filter((record) => !originals.has(record)),
    occupiedTimes: new Set(occupiedTimes),
  };
}

/** Has the segments near `records`, by time or by stamp, dated again, which finds the copies among them. */
async function withdrawNearbySegments(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<void> {
  const segments = await readSegments(sql, sensorId);
  if (segments.length === 0 || records.length === 0) return;
  const [minStamp = 0, maxStamp = 0] = extent(
    records,
    ({ timestamp, clockShift }) => timestamp - clockShift,
  );
  const span = {
    from: records[0].timestamp - CLOCK_TOLERANCE_SECONDS,
    to: records[records.length - 1].timestamp + CLOCK_TOLERANCE_SECONDS,
  };
  for (const segment of segments) {
    const isNearby =
      intersectSpans(segment.span, span) ||
      (segment.firstStamp <= maxStamp && getLastStamp(segment) >= minStamp);
    if (isNearby && segment.state !== "pending")
      await withdrawSegment(sql, segment);
  }
  await scheduleReconciliation(sql, sensorId);
}

/** Merges records that have times but no positions, given in time order. Resolves to the number added. */
export async function mergeUnnumberedRecords(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<number> {
  const { newRecords, occupiedTimes } = await selectNewRecords(
    sql,
    sensorId,
    records,
  );
  const added = newRecords.filter(
    ({ timestamp }) => !occupiedTimes.has(timestamp),
  );
  const conflicts = newRecords
    .filter(({ timestamp }) => occupiedTimes.has(timestamp))
    .map((record): ExcludedRecord => ({
      ...record,
      reason: "conflict",
      receivedBy: getCurrentTime(),
    }));

  await withdrawNearbySegments(sql, sensorId, added);
  await deleteExcludedCopies(sql, sensorId, added);
  await insertExcludedRecords(sql, sensorId, conflicts);
  await refreshDoubtCounts(sql, sensorId);
  await extendUnnumberedSpans(sql, sensorId, added);
  return writeRecords(sql, sensorId, added);
}

/** Merges records that version 1 set aside. Resolves to the number added. */
export async function mergeExcludedRecords(
  sql: SqlConnection,
  sensorId: number,
  records: ExcludedRecord[],
): Promise<number> {
  const sorted = sort(records, (record) => record.timestamp);
  const { newRecords } = await selectNewRecords(sql, sensorId, sorted);
  const addedCount = await insertExcludedRecords(sql, sensorId, newRecords);
  if (addedCount > 0) await withdrawNearbySegments(sql, sensorId, newRecords);
  await refreshDoubtCounts(sql, sensorId);
  return addedCount;
}
