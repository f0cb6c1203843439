import { bisectLeft, pairs } from "d3-array";
import { deleteExcludedCopies } from "@/service/database/excludedRecord.queries";
import { writeRecords } from "@/service/history/writeRecords";
import type { DatedRun, LogRecord, Segment } from "@/types/history/log.types";
import type { HistoryRecord } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { compareWithUnnumbered } from "./compareWithUnnumbered";
import {
  computeDatingKey,
  createStampConverter,
  getPlannedRuns,
} from "./planDating";
import { readSegmentRecords } from "./segmentRecords";
import { createSegment, removeSegment } from "./writeSegments";

const CONFLICT = { cause: "conflict", seconds: null } as const;

/** A record that is set aside gets the earliest time that it can have. */
function buildRows(segment: Segment, run: DatedRun, records: LogRecord[]) {
  const getTime = run.isSetAside
    ? () => run.span.from
    : createStampConverter(run);
  // The stamps of a log without a clock have no meaningful origin. Small shifts take less space.
  const { sensorTime } = records[0];
  const origin =
    segment.numbering === "seconds" ? getTime(sensorTime) - sensorTime : 0;
  return records.map((record): HistoryRecord => {
    const timestamp = getTime(record.sensorTime);
    const row = {
      timestamp,
      temperature: record.temperature,
      humidity: record.humidity,
      batteryPercent: record.batteryPercent,
      clockShift: timestamp - record.sensorTime - origin,
    };
    return record.high ? { ...row, high: record.high } : row;
  });
}

/** Cuts rows into pieces of one state, so that no dated piece encloses an unnumbered record. */
async function classifyRows(
  sql: SqlConnection,
  { sensorId, numbering }: Segment,
  run: DatedRun,
  rows: HistoryRecord[],
) {
  const { copies, occupiedTimes } = await compareWithUnnumbered(
    sql,
    sensorId,
    rows,
    {
      hasClock: numbering !== "seconds",
      isVerified: run.doubt === null,
    },
  );
  const pieces: { start: number; state: Segment["state"] }[] = [];
  let previousSlot = 0;
  rows.forEach((row, index) => {
    const slot =
      occupiedTimes.length && bisectLeft(occupiedTimes, row.timestamp);
    const isTimeTaken =
      occupiedTimes[slot] === row.timestamp ||
      (index > 0 && rows[index - 1].timestamp === row.timestamp);
    const ownState = run.isSetAside || isTimeTaken ? "setAside" : "dated";
    const state = copies.has(row) ? "duplicate" : ownState;
    const isSamePiece =
      index > 0 &&
      pieces[pieces.length - 1].state === state &&
      (state !== "dated" || slot === previousSlot);
    if (!isSamePiece) pieces.push({ start: index, state });
    previousSlot = slot;
  });
  return pairs(
    [...pieces, { ...pieces[0], start: rows.length }],
    (piece, next) => ({
      ...piece,
      end: next.start,
    }),
  );
}

async function storeRun(
  sql: SqlConnection,
  segment: Segment,
  run: DatedRun,
  records: LogRecord[],
): Promise<void> {
  const rows = buildRows(segment, run, records);
  await deleteExcludedCopies(sql, segment.sensorId, rows);
  for (const { start, end, state } of await classifyRows(
    sql,
    segment,
    run,
    rows,
  )) {
    const isConflict = state === "setAside" && !run.isSetAside;
    await createSegment(sql, segment, records.slice(start, end), {
      state,
      span: run.isSetAside
        ? run.span
        : { from: rows[start].timestamp, to: rows[end - 1].timestamp },
      doubt: isConflict ? CONFLICT : run.doubt,
      datingKey: computeDatingKey(
        run,
        records[start].sensorTime,
        records[end - 1].sensorTime,
      ),
      plannedRuns: null,
    });
    if (state === "dated")
      await writeRecords(sql, segment.sensorId, rows.slice(start, end));
  }
}

/** Replaces a segment that has no rows by one segment for each of its planned runs. */
export async function applyDating(
  sql: SqlConnection,
  segment: Segment,
): Promise<void> {
  const records = await readSegmentRecords(sql, segment);
  const positions = records.map((record) => record.position);
  await removeSegment(sql, segment);
  let start = 0;
  for (const run of getPlannedRuns(segment)) {
    const end = bisectLeft(positions, run.last.position + 1);
    if (end > start)
      await storeRun(sql, segment, run, records.slice(start, end));
    start = end;
  }
  if (start < records.length)
    throw new Error(
      `No planned run covers position=${positions[start]} of segmentId=${segment.id}`,
    );
}
