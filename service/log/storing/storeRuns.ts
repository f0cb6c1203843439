import { bisectLeft, pairs, sort } from "d3-array";
import { hasUnnumberedRecords } from "@/service/database/logs/unnumberedSpan.queries";
import { deleteExcludedCopies } from "@/service/database/records/excludedRecord.queries";
import { writeRecords } from "@/service/history/writeRecords";
import { compareWithUnnumbered } from "@/service/log/unnumbered/compareWithUnnumbered";
import type { DatedRun, LogRecord, Segment } from "@/types/history/log.types";
import type { HistoryRecord } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { computeDatingKey, createStampConverter } from "./planDating";
import { createSegment, type SegmentOrigin } from "./writeSegments";

/** The records of one page that lie in one run. */
export interface RunRecords {
  origin: SegmentOrigin;
  run: DatedRun;
  records: LogRecord[];
}

const CONFLICT = { cause: "conflict", seconds: null } as const;

type UnnumberedMatches = Awaited<ReturnType<typeof compareWithUnnumbered>>;

const NO_MATCHES: UnnumberedMatches = { copies: new Set(), occupiedTimes: [] };

/** A record that is set aside gets the earliest time that it can have. */
function buildRows({ origin, run, records }: RunRecords) {
  const getTime = run.isSetAside
    ? () => run.span.from
    : createStampConverter(run);
  // The stamps of a log without a clock have no meaningful origin. Small shifts take less space.
  const { sensorTime } = records[0];
  const stampOrigin =
    origin.numbering === "seconds" ? getTime(sensorTime) - sensorTime : 0;
  return records.map((record): HistoryRecord => {
    const timestamp = getTime(record.sensorTime);
    const row = {
      timestamp,
      temperature: record.temperature,
      humidity: record.humidity,
      batteryPercent: record.batteryPercent,
      clockShift: timestamp - record.sensorTime - stampOrigin,
    };
    return record.high ? { ...row, high: record.high } : row;
  });
}

/** Also deletes the copies of `rows` that version 1 set aside. */
async function matchUnnumberedRecords(
  sql: SqlConnection,
  { origin, run }: RunRecords,
  rows: HistoryRecord[],
): Promise<UnnumberedMatches> {
  await deleteExcludedCopies(sql, origin.sensorId, rows);
  return compareWithUnnumbered(sql, origin.sensorId, rows, {
    hasClock: origin.numbering !== "seconds",
    isVerified: run.doubt === null,
  });
}

/** Cuts rows into pieces of one state, so that no dated piece encloses an unnumbered record. */
function classifyRows(
  run: DatedRun,
  rows: HistoryRecord[],
  { copies, occupiedTimes }: UnnumberedMatches,
) {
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

/** Stores the segments of a run, and resolves to the rows of each dated one. */
async function createRunSegments(
  sql: SqlConnection,
  { origin, run, records }: RunRecords,
  rows: HistoryRecord[],
  matches: UnnumberedMatches,
): Promise<HistoryRecord[][]> {
  const pieces = classifyRows(run, rows, matches);
  for (const { start, end, state } of pieces) {
    const isConflict = state === "setAside" && !run.isSetAside;
    await createSegment(sql, origin, records.slice(start, end), {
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
  }
  return pieces
    .filter(({ state }) => state === "dated")
    .map(({ start, end }) => rows.slice(start, end));
}

/** Stores records as their runs date them. All rows go in one write, which updates the summaries once. */
export async function storeRuns(
  sql: SqlConnection,
  sensorId: number,
  runs: RunRecords[],
): Promise<void> {
  const rowsBySegment: HistoryRecord[][] = [];
  const hasUnnumbered = await hasUnnumberedRecords(sql, sensorId);
  for (const run of runs) {
    const rows = buildRows(run);
    const matches = hasUnnumbered
      ? await matchUnnumberedRecords(sql, run, rows)
      : NO_MATCHES;
    rowsBySegment.push(...(await createRunSegments(sql, run, rows, matches)));
  }
  const [first = [], ...rest] = sort(rowsBySegment, ([row]) => row.timestamp);
  await writeRecords(sql, sensorId, first.concat(...rest));
}
