// Version 1 stored records without positions. They keep their times, and no segment owns them.
import { bisectCenter, bisectLeft, max, median } from "d3-array";
import {
  CLOCK_TOLERANCE_SECONDS,
  DEFAULT_STEP_SECONDS,
} from "@/constants/history";
import { ALL_TIME, HOUR_SECONDS } from "@/constants/time";
import { readSegments } from "@/service/database/logs/segment.queries";
import { readUnnumberedSpans } from "@/service/database/logs/unnumberedSpan.queries";
import {
  readRecordPage,
  readRecordsAt,
} from "@/service/database/records/record.queries";
import { isClockSet } from "@/service/dating/clockRules";
import { countEvidenceBits } from "@/service/log/identity/countEvidenceBits";
import { areValuesCompatible } from "@/service/log/segmentRecords";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { computeSteps } from "@/utils/number/percentile";
import { convertColumnsToRecords } from "@/utils/sensor/recordColumns";
import {
  containsTime,
  getEnclosingSpan,
  intersectSpans,
  mergeAllSpans,
} from "@/utils/time/timeSpan";

interface ComparisonOptions {
  /** Without a clock, stamps differ between downloads, and records are compared by time. */
  hasClock: boolean;
  /** How wrong the records' times can be: 0 when they are verified, and Infinity when it is unknown. */
  doubtSeconds: number;
}

type OriginalsByCopy = Map<HistoryRecord, HistoryRecord>;

/** Values with this much evidence do not recur at the same stamps by chance. */
const CONCLUSIVE_EVIDENCE_BITS = 20;

const getStamp = (record: HistoryRecord) =>
  record.timestamp - record.clockShift;
const getTime = (record: HistoryRecord) => record.timestamp;
const getDistance = (first: HistoryRecord, second: HistoryRecord) =>
  Math.abs(first.timestamp - second.timestamp);

/** Of several rows that a record may copy, the nearest in time stays. */
function addOriginal(
  originals: OriginalsByCopy,
  copy: HistoryRecord,
  row: HistoryRecord,
): void {
  const known = originals.get(copy);
  if (!known || getDistance(copy, row) < getDistance(copy, known))
    originals.set(copy, row);
}

function areValuesConclusive(records: HistoryRecord[]): boolean {
  const overlap = records.map((record, position) => ({
    ...record,
    position,
    sensorTime: getStamp(record),
  }));
  return countEvidenceBits(overlap) >= CONCLUSIVE_EVIDENCE_BITS;
}

/** `rows` are in time order. */
async function selectUnnumbered(
  sql: SqlConnection,
  sensorId: number,
  rows: HistoryRecord[],
): Promise<HistoryRecord[]> {
  if (rows.length === 0) return [];
  const segments = await readSegments(
    sql,
    sensorId,
    getEnclosingSpan(rows.map(getTime)),
  );
  const spans = segments.flatMap(({ state, span }) =>
    state === "dated" ? span : [],
  );
  const ends = spans.map(({ to }) => to);
  return rows.filter(
    ({ timestamp }) =>
      !containsTime(spans.at(bisectLeft(ends, timestamp)) ?? null, timestamp),
  );
}

function findOriginalsByTime(
  records: HistoryRecord[],
  stored: HistoryRecord[],
) {
  const originals: OriginalsByCopy = new Map();
  if (stored.length === 0) return originals;
  const storedTimes = stored.map(getTime);
  const stepSeconds =
    median(computeSteps(records.map(getTime))) ?? DEFAULT_STEP_SECONDS;
  // Two downloads of a log without ages can give one record times that are a few steps apart.
  const maxStepCount = Math.ceil(CLOCK_TOLERANCE_SECONDS / stepSeconds);
  for (const record of records) {
    const index = bisectCenter(storedTimes, record.timestamp);
    if (getDistance(record, stored[index]) > stepSeconds / 2) continue;
    const start = Math.max(0, index - maxStepCount);
    for (const row of stored.slice(start, index + maxStepCount + 1))
      if (areValuesCompatible(row, record)) addOriginal(originals, record, row);
  }
  return originals;
}

/** Resolves, for each record, to the unnumbered row that has its stamp and the shift of `span`. */
async function readRowsAtStamps(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
  span: TimeSpan & { clockShift: number },
): Promise<(HistoryRecord | undefined)[]> {
  const times = records
    .map((record) => getStamp(record) + span.clockShift)
    .filter((time) => containsTime(span, time));
  const rows = await selectUnnumbered(
    sql,
    sensorId,
    await readRecordsAt(sql, sensorId, times),
  );
  const rowsByStamp = new Map(
    rows
      .filter(({ clockShift }) => clockShift === span.clockShift)
      .map((row) => [getStamp(row), row]),
  );
  return records.map((record) => rowsByStamp.get(getStamp(record)));
}

/**
 * Compares records, given in time order, with the unnumbered ones. Resolves to the original of each
 * that is already stored, and to the times of the unnumbered records among them.
 */
export async function compareWithUnnumbered(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
  { hasClock, doubtSeconds }: ComparisonOptions,
): Promise<{ originals: OriginalsByCopy; occupiedTimes: number[] }> {
  const spans = await readUnnumberedSpans(sql, sensorId);
  const fullSpan = mergeAllSpans(spans);
  if (!fullSpan || records.length === 0)
    return { originals: new Map(), occupiedTimes: [] };

  const overlap = intersectSpans(fullSpan, {
    from: records[0].timestamp - CLOCK_TOLERANCE_SECONDS,
    to: (max(records, getTime) ?? 0) + CLOCK_TOLERANCE_SECONDS,
  });
  const page =
    overlap && (await readRecordPage(sql, sensorId, overlap, ALL_TIME.to));
  const nearby = await selectUnnumbered(
    sql,
    sensorId,
    page ? convertColumnsToRecords(page) : [],
  );
  const occupiedTimes = nearby.map(getTime);
  if (!hasClock)
    return { originals: findOriginalsByTime(records, nearby), occupiedTimes };

  const originals: OriginalsByCopy = new Map();
  for (const span of spans) {
    const rows = await readRowsAtStamps(sql, sensorId, records, span);
    // Other values at one stamp prove that the stamps repeat, however doubtful the times are.
    const hasOtherValues = rows.some(
      (row, index) => row && !areValuesCompatible(row, records[index]),
    );
    const [errorSeconds, maxDistanceSeconds] = hasOtherValues
      ? [0, CLOCK_TOLERANCE_SECONDS]
      : [doubtSeconds, Math.max(doubtSeconds, HOUR_SECONDS)];
    const mayRepeat =
      hasOtherValues ||
      !areValuesConclusive(rows.filter((row) => row !== undefined));
    // A steady fridge repeats stamps and values once its clock has restarted or been set back.
    const isRepetition = (record: HistoryRecord, row: HistoryRecord) =>
      isClockSet(getStamp(record))
        ? record.timestamp - errorSeconds >
          Math.max(fullSpan.to, row.timestamp + CLOCK_TOLERANCE_SECONDS)
        : getDistance(record, row) > maxDistanceSeconds;
    for (const [index, record] of records.entries()) {
      const row = rows[index];
      if (!row || !areValuesCompatible(row, record)) continue;
      // A repetition begins with a step back, whatever time a clock reading gives it.
      const previous = records[index - 1];
      const followsCopy =
        originals.has(previous) && getStamp(previous) < getStamp(record);
      if (followsCopy || !mayRepeat || !isRepetition(record, row))
        addOriginal(originals, record, row);
    }
  }
  return { originals, occupiedTimes };
}
