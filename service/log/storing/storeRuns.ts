import { bisectLeft, sort } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { hasUnnumberedRecords } from "@/service/database/logs/unnumberedSpan.queries";
import { deleteExcludedCopies } from "@/service/database/records/excludedRecord.queries";
import { addHistoryChange } from "@/service/database/records/historyChange.queries";
import { isWithinTolerance } from "@/service/dating/clockRules";
import { writeRecordColumns } from "@/service/history/writeRecords";
import { compareWithUnnumbered } from "@/service/log/unnumbered/compareWithUnnumbered";
import type { DatedRun, LogPage, Segment } from "@/types/history/log.types";
import type { RecordColumns } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import {
  concatColumns,
  convertColumnsToRecords,
  sliceColumns,
} from "@/utils/sensor/recordColumns";
import { computeDatingKey, createStampConverter } from "./planDating";
import { createSegment, type SegmentOrigin } from "./writeSegments";

/** The records of one page that lie in one run. */
export interface RunRecords {
  origin: SegmentOrigin;
  run: DatedRun;
  page: LogPage;
}

const CONFLICT = { cause: "conflict", seconds: null } as const;

interface UnnumberedMatches {
  /** For each row that is already stored: its original's time minus its own, or 0 if both can be right. */
  errorsByCopyIndex: Map<number, number>;
  occupiedTimes: UnixSeconds[];
}

/** The rows of one segment. `end` is exclusive. */
interface Piece {
  start: number;
  end: number;
  state: Segment["state"];
  /** How late the originals of a duplicate are stored. */
  errorSeconds: number;
}

const NO_MATCHES: UnnumberedMatches = {
  errorsByCopyIndex: new Map(),
  occupiedTimes: [],
};

/** A record that is set aside gets the earliest time that it can have. */
function buildRows({ origin, run, page }: RunRecords): RecordColumns {
  const { positions: _positions, stamps, ...values } = page;
  const timestamps = stamps.map(
    run.isSetAside ? () => run.span.from : createStampConverter(run),
  );
  // The stamps of a log without a clock have no meaningful origin. Small shifts take less space.
  const stampOrigin =
    origin.numbering === "seconds" ? timestamps[0] - stamps[0] : 0;
  const clockShifts = stamps.map(
    (stamp, index) => timestamps[index] - stamp - stampOrigin,
  );
  return { timestamps, ...values, clockShifts };
}

function getDoubtSeconds({ doubt, isSetAside }: DatedRun): number {
  if (isSetAside) return Infinity;
  return doubt ? (doubt.seconds ?? Infinity) : 0;
}

/** Also deletes the copies of `rows` that version 1 set aside. */
async function matchUnnumberedRecords(
  sql: SqlConnection,
  { origin, run }: RunRecords,
  rows: RecordColumns,
): Promise<UnnumberedMatches> {
  const records = convertColumnsToRecords(rows);
  await deleteExcludedCopies(sql, origin.sensorId, records);
  const hasClock = origin.numbering !== "seconds";
  const doubtSeconds = getDoubtSeconds(run);
  const { originals, occupiedTimes } = await compareWithUnnumbered(
    sql,
    origin.sensorId,
    records,
    { hasClock, doubtSeconds },
  );
  // Either time may be off by the tolerance.
  const maxDistanceSeconds = doubtSeconds + 2 * CLOCK_TOLERANCE_SECONDS;
  const errorsByCopyIndex = new Map<number, number>();
  records.forEach((record, index) => {
    const original = originals.get(record);
    if (!original) return;
    const seconds = original.timestamp - record.timestamp;
    // Without a clock, the times themselves have identified the copy.
    const isMisdated = hasClock && Math.abs(seconds) > maxDistanceSeconds;
    errorsByCopyIndex.set(index, isMisdated ? seconds : 0);
  });
  return { errorsByCopyIndex, occupiedTimes };
}

/** Cuts rows into pieces of one state and error, so that no dated piece encloses an unnumbered record. */
function classifyRows(
  run: DatedRun,
  { timestamps }: RecordColumns,
  { errorsByCopyIndex, occupiedTimes }: UnnumberedMatches,
): Piece[] {
  const pieces: Piece[] = [];
  let previousSlot = 0;
  timestamps.forEach((timestamp, index) => {
    const slot = occupiedTimes.length && bisectLeft(occupiedTimes, timestamp);
    const isTimeTaken =
      occupiedTimes[slot] === timestamp ||
      (index > 0 && timestamps[index - 1] === timestamp);
    const ownState = run.isSetAside || isTimeTaken ? "setAside" : "dated";
    const state = errorsByCopyIndex.has(index) ? "duplicate" : ownState;
    const errorSeconds = errorsByCopyIndex.get(index) ?? 0;
    const last = pieces.at(-1);
    const isSamePiece =
      last?.state === state &&
      (state === "dated"
        ? slot === previousSlot
        : isWithinTolerance(errorSeconds - last.errorSeconds));
    if (isSamePiece) last.end++;
    else pieces.push({ start: index, end: index + 1, state, errorSeconds });
    previousSlot = slot;
  });
  return pieces;
}

function describePiece(
  run: DatedRun,
  { timestamps }: RecordColumns,
  { start, end, state, errorSeconds }: Piece,
): Pick<Segment, "span" | "doubt"> {
  const span = run.isSetAside
    ? run.span
    : { from: timestamps[start], to: timestamps[end - 1] };
  if (state !== "duplicate") {
    const isConflict = state === "setAside" && !run.isSetAside;
    return { span, doubt: isConflict ? CONFLICT : run.doubt };
  }
  if (errorSeconds === 0) return { span, doubt: null };
  return {
    span: {
      from: span.from + Math.min(errorSeconds, 0),
      to: span.to + Math.max(errorSeconds, 0),
    },
    doubt: { cause: "clocksDisagree", seconds: Math.abs(errorSeconds) },
  };
}

/** Stores the segments of a run, and resolves to the rows of each dated one. */
async function createRunSegments(
  sql: SqlConnection,
  { origin, run, page }: RunRecords,
  rows: RecordColumns,
  matches: UnnumberedMatches,
): Promise<RecordColumns[]> {
  const pieces = classifyRows(run, rows, matches);
  for (const piece of pieces) {
    const { start, end, state } = piece;
    const { span, doubt } = describePiece(run, rows, piece);
    await createSegment(sql, origin, sliceColumns(page, start, end), {
      state,
      span,
      doubt,
      datingKey: computeDatingKey(
        run,
        page.stamps[start],
        page.stamps[end - 1],
      ),
      plannedRuns: null,
    });
    // Copies get no rows, but their notes must move to the originals.
    if (state === "duplicate")
      await addHistoryChange(sql, origin.sensorId, span);
  }
  return pieces
    .filter(({ state }) => state === "dated")
    .map(({ start, end }) => sliceColumns(rows, start, end));
}

/** Stores records as their runs date them. All rows go in one write, which updates the summaries once. */
export async function storeRuns(
  sql: SqlConnection,
  sensorId: number,
  runs: RunRecords[],
): Promise<void> {
  const rowsBySegment: RecordColumns[] = [];
  const hasUnnumbered = await hasUnnumberedRecords(sql, sensorId);
  for (const run of runs) {
    const rows = buildRows(run);
    const matches = hasUnnumbered
      ? await matchUnnumberedRecords(sql, run, rows)
      : NO_MATCHES;
    rowsBySegment.push(...(await createRunSegments(sql, run, rows, matches)));
  }
  if (rowsBySegment.length === 0) return;
  const sorted = sort(rowsBySegment, ({ timestamps }) => timestamps[0]);
  await writeRecordColumns(sql, sensorId, concatColumns(sorted));
}
