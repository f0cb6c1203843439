import { RECORD_PAGE_SIZE } from "@/constants/history";
import {
  computePositionStep,
  getStampTolerance,
} from "@/service/log/logSpacing";
import { getLatestReading, moveRange } from "@/service/log/receivedRanges";
import { areValuesCompatible } from "@/service/log/segmentRecords";
import type { KnownRecord, LogReader } from "./LogReader";

/** `later` has the more recent reading. */
export interface LogPair {
  earlier: LogReader;
  later: LogReader;
  /** True when a third, whole log was read between the two. Records that it lacks cannot have come back. */
  hasLogBetween: boolean;
}

export interface Alignment {
  /** Converts positions of the later log to those of the earlier. */
  offset: number;
  /** A position of the earlier log, around which the two are compared. */
  position: number;
}

export interface OverlapRecord extends KnownRecord {
  /** The later log's stamp minus the earlier's. Only stamps that a driver computes can differ. */
  stampDifference: number;
}

/** Resolves to the records that both logs hold under an alignment, or to null when any two differ. */
export async function compareOverlap(
  { earlier, later }: LogPair,
  { offset, position }: Alignment,
): Promise<OverlapRecord[] | null> {
  const reach = RECORD_PAGE_SIZE * computePositionStep(earlier.log);
  const window = { from: position - reach, to: position + reach };
  const laterRecords = await later.readRange(moveRange(window, -offset));
  if (laterRecords.length === 0) return [];
  const laterByPosition = new Map(
    laterRecords.map((record) => [record.position + offset, record]),
  );
  const hasClock = earlier.log.traits.numbering !== "seconds";
  const stampTolerance = hasClock ? getStampTolerance(earlier.log) : Infinity;
  const from = laterRecords[0].position + offset;

  const overlap: OverlapRecord[] = [];
  for (const record of await earlier.readRange({ from, to: window.to })) {
    const other = laterByPosition.get(record.position);
    if (!other) continue;
    const stampDifference = other.sensorTime - record.sensorTime;
    if (Math.abs(stampDifference) > stampTolerance) return null;
    if (!areValuesCompatible(record, other)) return null;
    // A value that one side lacks is no evidence.
    overlap.push({
      ...record,
      stampDifference,
      temperature: other.temperature === null ? null : record.temperature,
      humidity: other.humidity === null ? null : record.humidity,
    });
  }
  return overlap;
}

/** Returns the offset under which the sensor has kept its numbering. */
export function computeCounterOffset({ earlier, later }: LogPair): number {
  const [earlierOrigin, laterOrigin] = [earlier, later]
    .map(({ log }) => getLatestReading(log))
    .map(({ position, sensorPosition }) => position - sensorPosition);
  return earlierOrigin - laterOrigin;
}

/** Returns the change of the sensor's own counter or record count between the latest readings. */
export function computeCountChange({ earlier, later }: LogPair): number {
  return (
    getLatestReading(later.log).sensorPosition -
    getLatestReading(earlier.log).sensorPosition
  );
}
