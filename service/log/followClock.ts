import { pairs, sum } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { isClockSet } from "@/service/dating/clockRules";
import { listStamps } from "@/service/dating/outline";
import type { LogPoint, SensorLog } from "@/types/history/log.types";
import { computeMeanStep } from "./logSpacing";

/** A stamp that is further ahead of both clocks is corrupt. */
const MAX_CLOCK_LEAD_SECONDS = 365 * DAY_SECONDS;

/** Follows the clock from a record to the log's next reading. Returns null when it goes back on the way. */
function followClock(log: SensorLog, record: LogPoint) {
  const reading = log.readings.find(
    ({ position }) => position > record.position,
  );
  if (!reading) return null;
  const maxValidStamp =
    Math.max(reading.phoneTime, reading.sensorTime) + MAX_CLOCK_LEAD_SECONDS;
  const between = listStamps(log.segments).filter(
    ({ position, sensorTime }) =>
      position > record.position &&
      position < reading.position &&
      sensorTime < maxValidStamp,
  );
  const last = between.at(-1) ?? record;
  const goesBack =
    pairs([record, ...between]).some(
      ([a, b]) => b.sensorTime <= a.sensorTime,
    ) || reading.sensorTime + reading.precisionSeconds < last.sensorTime;
  const hasHole =
    between.some(({ follows }) => follows === "hole") ||
    last.position + 1 < reading.position;
  return goesBack
    ? null
    : { reading, hasHole, points: [record, ...between, reading] };
}

/** Returns the log's next reading after a record, unless a jump or missing records lie between the two. */
export function findReadingOfRun(log: SensorLog, record: LogPoint) {
  const path = followClock(log, record);
  const isSameRun =
    path &&
    !path.hasHole &&
    isClockSet(record.sensorTime) === isClockSet(path.reading.sensorTime);
  return isSameRun ? path.reading : undefined;
}

/** Estimates when the clock that stamped a record read zero. Returns null when a later outage hides that. */
export function estimateRestartTime(
  log: SensorLog,
  record: LogPoint,
): number | null {
  const path = followClock(log, record);
  if (!path) return null;
  const elapsedSeconds = sum(pairs(path.points), ([a, b]) =>
    isClockSet(a.sensorTime) === isClockSet(b.sensorTime)
      ? b.sensorTime - a.sensorTime
      : (b.position - a.position) * computeMeanStep(log),
  );
  return path.reading.phoneTime - elapsedSeconds - record.sensorTime;
}

export function hasBackwardStepBefore(
  log: SensorLog,
  position: number,
): boolean {
  return pairs(listStamps(log.segments)).some(
    ([previous, next]) =>
      next.position <= position && next.sensorTime <= previous.sensorTime,
  );
}

export function doesClockGoBackAfter(
  log: SensorLog,
  record: LogPoint,
): boolean {
  return followClock(log, record) === null;
}
