import { sort } from "d3-array";
import { PENDING_DOUBT, RECORD_PAGE_SIZE } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import {
  deleteSegment,
  insertSegment,
} from "@/service/database/logs/segment.queries";
import { buildOutline } from "@/service/dating/outline";
import { removeRecords } from "@/service/history/writeRecords";
import { readSegmentPage } from "@/service/log/segmentRecords";
import type { LogPage, LogRecord, Segment } from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { collectValueColumns } from "@/utils/sensor/recordColumns";

/** What a segment passes on to those that replace it. */
export type SegmentOrigin = Pick<
  Segment,
  "sensorId" | "logId" | "numbering" | "isNew"
>;

type SegmentDating = Pick<
  Segment,
  "state" | "span" | "doubt" | "datingKey" | "plannedRuns"
>;

const PENDING: SegmentDating = {
  state: "pending",
  span: ALL_TIME,
  doubt: PENDING_DOUBT,
  datingKey: null,
  plannedRuns: null,
};

export function buildSegment(
  origin: SegmentOrigin,
  { positions, stamps }: LogPage,
  dating = PENDING,
) {
  return {
    ...origin,
    ...dating,
    firstPosition: positions[0],
    lastPosition: positions[positions.length - 1],
    firstStamp: stamps[0],
    recordCount: stamps.length,
    outline: buildOutline(stamps),
  };
}

/** The caller writes the rows of a dated segment. */
export function createSegment(
  sql: SqlConnection,
  origin: SegmentOrigin,
  page: LogPage,
  dating: SegmentDating,
): Promise<void> {
  const { positions: _positions, ...columns } = page;
  const payload = dating.state === "dated" ? null : columns;
  return insertSegment(sql, buildSegment(origin, page, dating), payload);
}

/** Sorts records by position. Of two at one position the first stays, and takes any value that it lacks from the second. */
export function uniteRecords(records: LogRecord[]): LogRecord[] {
  const isUnited = records.every(
    ({ position }, index) =>
      index === 0 || position > records[index - 1].position,
  );
  if (isUnited) return records;
  const united: LogRecord[] = [];
  const sorted = [...records].sort((a, b) => a.position - b.position);
  for (const record of sorted) {
    const last = united[united.length - 1];
    if (last?.position !== record.position) united.push(record);
    else {
      united[united.length - 1] = {
        ...last,
        temperature: last.temperature ?? record.temperature,
        humidity: last.humidity ?? record.humidity,
      };
    }
  }
  return united;
}

function convertRecordsToPage(records: LogRecord[]): LogPage {
  return {
    positions: records.map((record) => record.position),
    stamps: records.map((record) => record.sensorTime),
    ...collectValueColumns(records),
  };
}

/** Splits united records into those of each segment. One starts after each hole, and at each of `cutPositions`. */
export function splitRecords(
  origin: SegmentOrigin,
  records: LogRecord[],
  cutPositions: number[] = [],
): LogPage[] {
  const pages: LogPage[] = [];
  const cuts = sort(cutPositions);
  const maxDistance = origin.numbering === "seconds" ? Infinity : 1;
  for (let start = 0, end = 1; start < records.length; start = end++) {
    const { position } = records[start];
    const nextCut = cuts.find((cut) => cut > position) ?? Infinity;
    const maxEnd = Math.min(records.length, start + RECORD_PAGE_SIZE);
    while (
      end < maxEnd &&
      records[end].position < nextCut &&
      records[end].position - records[end - 1].position <= maxDistance
    )
      end++;
    pages.push(convertRecordsToPage(records.slice(start, end)));
  }
  return pages;
}

export async function storePendingRecords(
  sql: SqlConnection,
  origin: SegmentOrigin,
  records: LogRecord[],
  cutPositions?: number[],
): Promise<void> {
  for (const page of splitRecords(origin, records, cutPositions))
    await createSegment(sql, origin, page, PENDING);
}

/** Deletes a segment with its rows. */
export async function removeSegment(
  sql: SqlConnection,
  segment: Segment,
): Promise<void> {
  await deleteSegment(sql, segment.id);
  if (segment.state === "dated")
    await removeRecords(sql, segment.sensorId, segment.span);
}

/** Makes a segment pending again. It keeps any planned dating. */
export async function withdrawSegment(
  sql: SqlConnection,
  segment: Segment,
): Promise<void> {
  const page = await readSegmentPage(sql, segment);
  await removeSegment(sql, segment);
  const { plannedRuns } = segment;
  await createSegment(sql, segment, page, { ...PENDING, plannedRuns });
}
