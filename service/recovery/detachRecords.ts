// Records that their log no longer accounts for leave it. Verified ones keep their times, and the others are set aside.
import { readLogRow, updateLog } from "@/service/database/logs/log.queries";
import {
  deleteSegment,
  findSegment,
  readSegmentPayload,
} from "@/service/database/logs/segment.queries";
import { extendUnnumberedSpans } from "@/service/database/logs/unnumberedSpan.queries";
import { insertExcludedRecords } from "@/service/database/records/excludedRecord.queries";
import { readRecordPage } from "@/service/database/records/record.queries";
import { deleteRecordRowsAt } from "@/service/database/records/recordWrite.queries";
import { listStamps } from "@/service/dating/outline";
import { selectLandmarks } from "@/service/log/logPoints";
import { decodeLogColumns } from "@/service/log/segmentRecords";
import type { HistoryRecord } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { convertColumnsToRecords } from "@/utils/sensor/recordColumns";
import { getCurrentTime } from "@/utils/time/timeSpan";
import type { SegmentCondition } from "./repair.queries";

async function insertUndatableRecords(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<void> {
  const receivedBy = getCurrentTime();
  await insertExcludedRecords(
    sql,
    sensorId,
    records.map((record) => ({ ...record, reason: "undatable", receivedBy })),
  );
}

export async function setRowsAside(
  sql: SqlConnection,
  sensorId: number,
  rows: HistoryRecord[],
): Promise<void> {
  await insertUndatableRecords(sql, sensorId, rows);
  await deleteRecordRowsAt(
    sql,
    sensorId,
    rows.map(({ timestamp }) => timestamp),
  );
}

/** Reads the records at their stamps, which needs nothing of their log. */
async function readPayloadRecords(
  sql: SqlConnection,
  segmentId: number,
): Promise<HistoryRecord[]> {
  const columns = await readSegmentPayload(sql, segmentId);
  return decodeLogColumns(columns, {
    numbering: "index",
    firstPosition: 0,
  }).map((record) => ({
    ...record,
    timestamp: record.sensorTime,
    clockShift: 0,
  }));
}

/** Keeps a few stamps, by which the next download places the log's clock readings. */
async function keepLandmarks(
  sql: SqlConnection,
  segmentId: number,
): Promise<void> {
  const segment = await findSegment(sql, segmentId);
  if (!segment) return;
  const log = await readLogRow(sql, segment.logId);
  const landmarks = selectLandmarks([
    ...log.landmarks,
    ...listStamps([segment]),
  ]);
  await updateLog(sql, { ...log, landmarks });
}

/** Deletes a segment, and keeps whatever remains of its records. */
export async function detachSegment(
  sql: SqlConnection,
  segment: SegmentCondition,
): Promise<void> {
  const { id, sensorId, state } = segment;
  if (state === "dated") {
    const rows = convertColumnsToRecords(
      await readRecordPage(sql, sensorId, segment),
    );
    if (segment.isVerified) await extendUnnumberedSpans(sql, sensorId, rows);
    else await setRowsAside(sql, sensorId, rows);
  } else if (state !== "duplicate" && segment.hasPayload) {
    await insertUndatableRecords(
      sql,
      sensorId,
      await readPayloadRecords(sql, id),
    );
  }
  await keepLandmarks(sql, id);
  await deleteSegment(sql, id);
}
