import { greatest } from "d3-array";
import { MAX_DRIFT_RATIO } from "@/service/dating/clockRules";
import { listStamps } from "@/service/dating/outline";
import { computeMeanStep, computePositionStep } from "@/service/log/logSpacing";
import {
  findMissingRanges,
  getLatestReading,
  moveRange,
} from "@/service/log/receivedRanges";
import type {
  LogPoint,
  PositionRange,
  SensorLog,
} from "@/types/history/log.types";
import type { LogState } from "@/types/sensor/history.types";
import { getCurrentTime } from "@/utils/time/timeSpan";

/** Stored records that each request fetches again, so that it can be aligned with them. */
const OVERLAP_RECORD_COUNT = 32;
/** How much further back each request reaches while the stored records have not been found. */
const SEARCH_GROWTH_FACTOR = 4;

/** The stored log that a request continues. */
export interface RequestBase {
  log: SensorLog;
  /** True when this download has already fetched the newest records into `log`. */
  isCurrent: boolean;
  /** True when another log may hold the records before those of `log`. */
  hasOlderLog: boolean;
}

interface PlannedRange extends PositionRange {
  /** About how many records of the range are stored already. */
  overlapCount: number;
}

/** `current` is the log of this download's previous request. Null means that everything must be requested. */
export function selectRequestBase(
  logs: SensorLog[],
  current: SensorLog | undefined,
): RequestBase | null {
  const received = logs.filter(
    ({ segments, receivedRanges, startPosition }) =>
      segments.length > 0 &&
      (receivedRanges.length > 0 || startPosition !== null),
  );
  const log =
    current ?? greatest(received, (each) => getLatestReading(each).sequence);
  if (!log || !received.includes(log)) return null;
  return { log, isCurrent: log === current, hasOlderLog: received.length > 1 };
}

/** Estimates how many positions the sensor's log has advanced since the latest reading. */
function estimateGrowth(log: SensorLog, { endPosition }: LogState): number {
  const { phoneTime, sensorPosition } = getLatestReading(log);
  const { numbering } = log.traits;
  const elapsedSeconds = Math.max(0, getCurrentTime() - phoneTime);
  if (numbering === "seconds") return elapsedSeconds;
  const growth = endPosition - sensorPosition;
  return numbering === "counter" || growth > 0
    ? growth
    : Math.round(elapsedSeconds / computeMeanStep(log));
}

/** Returns the newest range that is missing, in the positions of `state`. */
function findNeededRange(base: RequestBase, state: LogState): PositionRange {
  const { log, isCurrent, hasOlderLog } = base;
  const { position } = getLatestReading(log);
  const missing = findMissingRanges(log, isCurrent ? position : Infinity);
  const { from, to } = moveRange(
    missing[missing.length - 1],
    state.endPosition - estimateGrowth(log, state) - position,
  );
  const isSearching =
    from === -Infinity && hasOlderLog && log.traits.numbering === "index";
  return isSearching
    ? { from: to - SEARCH_GROWTH_FACTOR * (state.endPosition - to), to }
    : { from, to };
}

export function planRange(
  base: RequestBase | null,
  state: LogState,
): PlannedRange {
  const { firstPosition = -Infinity, endPosition } = state;
  const everything = { from: firstPosition, to: endPosition, overlapCount: 0 };
  if (!base) return everything;

  const step = computePositionStep(base.log);
  const drift =
    step > 1 ? MAX_DRIFT_RATIO * estimateGrowth(base.log, state) : 0;
  const margin = Math.round(OVERLAP_RECORD_COUNT * step + drift);
  const needed = findNeededRange(base, state);
  const from = Math.max(needed.from - margin, firstPosition);
  const to = Math.min(needed.to + margin, endPosition);
  if (from >= to) return everything;
  const overlap =
    (needed.from > from ? needed.from - from : 0) + Math.max(0, to - needed.to);
  return { from, to, overlapCount: Math.round(overlap / step) };
}

/** Finds the stored record before the first missing one, if no older record in the sensor has so late a stamp. */
export function findResumePoint(base: RequestBase | null): LogPoint | null {
  if (base?.log.traits.numbering !== "counter") return null;
  const { log } = base;
  const [{ from }] = findMissingRanges(log, Infinity);
  const stamps = listStamps(log.segments).filter(
    ({ position }) =>
      position < from && position >= (log.startPosition ?? from),
  );
  const last = stamps.pop();
  if (!last || stamps.some(({ sensorTime }) => sensorTime >= last.sensorTime))
    return null;
  const { position, sensorPosition } = getLatestReading(log);
  return {
    position: last.position - position + sensorPosition,
    sensorTime: last.sensorTime,
  };
}
