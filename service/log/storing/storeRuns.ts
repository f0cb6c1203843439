import { bisectLeft, pairs, sort } from "d3-array";
import { hasUnnumberedRecords } from "@/service/database/logs/unnumberedSpan.queries";
import { deleteExcludedCopies } from "@/service/database/records/excludedRecord.queries";
import { addHistoryChange } from "@/service/database/records/historyChange.queries";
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
  /** The indexes of the rows that are already stored. */
  copyIndexes: Set<number>;
  occupiedTimes: UnixSeconds[];
}

const NO_MATCHES: UnnumberedMatches = {
  copyIndexes: new Set(),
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
  const { originals, occupiedTimes } = await compareWithUnnumbered(
    sql,
    origin.sensorId,
    records,
    {
      hasClock: origin.numbering !== "seconds",
      doubtSeconds: getDoubtSeconds(run),
    },
  );
  const copyIndexes = records.flatMap((record, index) =>
    originals.has(record) ? index : [],
  );
  return { copyIndexes: new Set(copyIndexes), occupiedTimes };
}

/** Cuts rows into pieces of one state, so that no dated piece encloses an unnumbered record. */
function classifyRows(
  run: DatedRun,
  { timestamps }: RecordColumns,
  { copyIndexes, occupiedTimes }: UnnumberedMatches,
) {
  const pieces: { start: number; state: Segment["state"] }[] = [];
  let previousSlot = 0;
  timestamps.forEach((timestamp, index) => {
    const slot = occupiedTimes.length && bisectLeft(occupiedTimes, timestamp);
    const isTimeTaken =
      occupiedTimes[slot] === timestamp ||
      (index > 0 && timestamps[index - 1] === timestamp);
    const ownState = run.isSetAside || isTimeTaken ? "setAside" : "dated";
    const state = copyIndexes.has(index) ? "duplicate" : ownState;
    const isSamePiece =
      index > 0 &&
      pieces[pieces.length - 1].state === state &&
      (state !== "dated" || slot === previousSlot);
    if (!isSamePiece) pieces.push({ start: index, state });
    previousSlot = slot;
  });
  return pairs(
    [...pieces, { ...pieces[0], start: timestamps.length }],
    (piece, next) => ({
      ...piece,
      end: next.start,
    }),
  );
}

/** Stores the segments of a run, and resolves to the rows of each dated one. */
async function createRunSegments(
  sql: SqlConnection,
  { origin, run, page }: RunRecords,
  rows: RecordColumns,
  matches: UnnumberedMatches,
): Promise<RecordColumns[]> {
  const pieces = classifyRows(run, rows, matches);
  for (const { start, end, state } of pieces) {
    const isConflict = state === "setAside" && !run.isSetAside;
    const span = run.isSetAside
      ? run.span
      : { from: rows.timestamps[start], to: rows.timestamps[end - 1] };
    await createSegment(sql, origin, sliceColumns(page, start, end), {
      state,
      span,
      doubt: isConflict ? CONFLICT : run.doubt,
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
