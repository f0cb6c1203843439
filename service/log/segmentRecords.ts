import { readSegmentPayload } from "@/service/database/logs/segment.queries";
import {
  readRecordPage,
  readRecordTimes,
} from "@/service/database/records/record.queries";
import type {
  LogColumns,
  LogPage,
  LogRecord,
  Segment,
} from "@/types/history/log.types";
import type { RecordColumns } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Measurement } from "@/types/sensor/measurement.types";

type Numbering = Pick<Segment, "numbering" | "firstPosition">;

function listPositions(
  stamps: number[],
  { numbering, firstPosition }: Numbering,
): number[] {
  return numbering === "seconds"
    ? stamps
    : stamps.map((_stamp, index) => firstPosition + index);
}

export function decodeLogColumns(
  columns: LogColumns,
  numbering: Numbering,
): LogRecord[] {
  const positions = listPositions(columns.stamps, numbering);
  return columns.stamps.map((sensorTime, index) => {
    const record = {
      position: positions[index],
      sensorTime,
      temperature: columns.temperatures[index],
      humidity: columns.humidities[index],
      batteryPercent: columns.batteryPercents[index],
    };
    const high = columns.highs?.[index];
    return high ? { ...record, high } : record;
  });
}

/** Joining a log without a clock changes its segments' `firstStamp`, and leaves their records alone. */
function rebaseStamps(stamps: number[], firstStamp: number): number[] {
  const offset = firstStamp - stamps[0];
  return offset === 0 ? stamps : stamps.map((stamp) => stamp + offset);
}

function computeStamps(
  {
    timestamps,
    clockShifts,
  }: Pick<RecordColumns, "timestamps" | "clockShifts">,
  { firstStamp }: Segment,
): number[] {
  return rebaseStamps(
    timestamps.map((timestamp, index) => timestamp - clockShifts[index]),
    firstStamp,
  );
}

/** Reads the time and the position of each row of a dated segment. */
export async function readTimesAndPositions(
  sql: SqlConnection,
  segment: Segment,
) {
  const times = await readRecordTimes(sql, segment.sensorId, segment.span);
  return {
    timestamps: times.timestamps,
    positions: listPositions(computeStamps(times, segment), segment),
  };
}

export async function readSegmentColumns(
  sql: SqlConnection,
  segment: Segment,
): Promise<LogColumns> {
  if (segment.state === "dated") {
    const { timestamps, clockShifts, ...values } = await readRecordPage(
      sql,
      segment.sensorId,
      segment.span,
    );
    return {
      stamps: computeStamps({ timestamps, clockShifts }, segment),
      ...values,
    };
  }
  const columns = await readSegmentPayload(sql, segment.id);
  return {
    ...columns,
    stamps: rebaseStamps(columns.stamps, segment.firstStamp),
  };
}

export async function readSegmentPage(
  sql: SqlConnection,
  segment: Segment,
): Promise<LogPage> {
  const columns = await readSegmentColumns(sql, segment);
  return { positions: listPositions(columns.stamps, segment), ...columns };
}

export async function readSegmentRecords(
  sql: SqlConnection,
  segment: Segment,
): Promise<LogRecord[]> {
  return decodeLogColumns(await readSegmentColumns(sql, segment), segment);
}

/** True when two records can be the same: a value that one of them lacks contradicts nothing. */
export function areValuesCompatible(
  first: Measurement,
  second: Measurement,
): boolean {
  return (
    (first.temperature ?? second.temperature) ===
      (second.temperature ?? first.temperature) &&
    (first.humidity ?? second.humidity) === (second.humidity ?? first.humidity)
  );
}
