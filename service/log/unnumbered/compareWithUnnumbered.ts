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
import { areValuesCompatible } from "@/service/log/segmentRecords";
import type { HistoryRecord } from "@/types/history/record.types";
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
  /** True when the records' times can prove that they are not copies. */
  isVerified: boolean;
}

const getStamp = (record: HistoryRecord) =>
  record.timestamp - record.clockShift;
const getTime = (record: HistoryRecord) => record.timestamp;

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

function findCopiesByTime(records: HistoryRecord[], stored: HistoryRecord[]) {
  if (stored.length === 0) return [];
  const storedTimes = stored.map(getTime);
  const stepSeconds =
    median(computeSteps(records.map(getTime))) ?? DEFAULT_STEP_SECONDS;
  // Two downloads of a log without ages can give one record times that are a few steps apart.
  const maxStepCount = Math.ceil(CLOCK_TOLERANCE_SECONDS / stepSeconds);
  return records.filter((record) => {
    const index = bisectCenter(storedTimes, record.timestamp);
    const isTimeCovered =
      Math.abs(storedTimes[index] - record.timestamp) <= stepSeconds / 2;
    return (
      isTimeCovered &&
      stored
        .slice(Math.max(0, index - maxStepCount), index + maxStepCount + 1)
        .some((other) => areValuesCompatible(other, record))
    );
  });
}

/**
 * Compares records, given in time order, with the unnumbered ones. Resolves to those that are
 * already stored, and to the times of the unnumbered records among them.
 */
export async function compareWithUnnumbered(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
  { hasClock, isVerified }: ComparisonOptions,
): Promise<{ copies: Set<HistoryRecord>; occupiedTimes: number[] }> {
  const spans = await readUnnumberedSpans(sql, sensorId);
  const fullSpan = mergeAllSpans(spans);
  if (!fullSpan || records.length === 0)
    return { copies: new Set(), occupiedTimes: [] };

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
    return {
      copies: new Set(findCopiesByTime(records, nearby)),
      occupiedTimes,
    };

  // A steady fridge repeats stamps and values once its clock has restarted or been set back.
  const isRepetition = (record: HistoryRecord, stored: HistoryRecord) =>
    isVerified &&
    (isClockSet(getStamp(record))
      ? record.timestamp >
        Math.max(fullSpan.to, stored.timestamp + CLOCK_TOLERANCE_SECONDS)
      : Math.abs(record.timestamp - stored.timestamp) > HOUR_SECONDS);
  const copies = new Set<HistoryRecord>();
  for (const span of spans) {
    const times = records
      .map((record) => getStamp(record) + span.clockShift)
      .filter((time) => containsTime(span, time));
    const rows = await selectUnnumbered(
      sql,
      sensorId,
      await readRecordsAt(sql, sensorId, times),
    );
    if (rows.length === 0) continue;
    const storedByStamp = new Map(rows.map((row) => [getStamp(row), row]));
    for (const [index, record] of records.entries()) {
      const stored = storedByStamp.get(getStamp(record));
      if (!stored || !areValuesCompatible(stored, record)) continue;
      // A repetition begins with a step back, whatever time a clock reading gives it.
      const previous = records[index - 1];
      const followsCopy =
        copies.has(previous) && getStamp(previous) < getStamp(record);
      if (followsCopy || !isRepetition(record, stored)) copies.add(record);
    }
  }
  return { copies, occupiedTimes };
}
