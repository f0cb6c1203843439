// A steady fridge repeats stamps and values after a restart, or when its clock is set back.
// A wrong phone clock can swap two logs, so restarts and erasures are checked in both orders.
import { max } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import {
  computeDriftAllowance,
  computeExcess,
  isClockSet,
} from "@/service/dating/clockRules";
import { computeMeanStep } from "@/service/log/logSpacing";
import { getLatestReading } from "@/service/log/receivedRanges";
import type { LogPoint, SensorLog } from "@/types/history/log.types";
import { computeCounterOffset, type LogPair } from "./compareOverlap";
import { boundOffset, listBackwardSteps } from "./followClock";

/** A record of an overlap, at its position in each log. */
export interface MatchedRecord {
  inEarlier: LogPoint;
  inLater: LogPoint;
}

/** Bounds how much later a record was logged according to the later log than according to the earlier. */
function boundTimeDifference(
  { earlier, later }: LogPair,
  { inEarlier, inLater }: MatchedRecord,
) {
  const before = boundOffset(earlier.log, inEarlier);
  const after = boundOffset(later.log, inLater);
  if (!before || !after) return null;
  const allowance = computeDriftAllowance(before.reading, after.reading);
  return {
    min: after.min - before.max - allowance,
    max: after.max - before.min + allowance,
  };
}

/** A repeated stamp was logged at another time. */
export function isSameClockRun(pair: LogPair, record: MatchedRecord): boolean {
  const difference = boundTimeDifference(pair, record);
  return difference !== null && computeExcess(0, difference) === 0;
}

function findLatestReadTime({ readings }: SensorLog, record: LogPoint): number {
  const laterReadings = readings.filter(
    ({ position }) => position > record.position,
  );
  return max(laterReadings, ({ phoneTime }) => phoneTime) ?? Infinity;
}

/** True when the count from zero that stamped the record in one log began after the other log's was read. */
export function hasRestartedSince(
  { earlier, later }: LogPair,
  { inEarlier, inLater }: MatchedRecord,
): boolean {
  // Between two readings of a set clock, a wrong phone is likelier than an equal count that was set again.
  const isSetAtBoth = [earlier, later].every(({ log }) =>
    isClockSet(getLatestReading(log).sensorTime),
  );
  if (isSetAtBoth || later.log.traits.powerLoss === "clockStops") return false;
  // The offset of a count from zero is the time at which it began.
  return (
    (boundOffset(later.log, inLater)?.min ?? 0) >=
      findLatestReadTime(earlier.log, inEarlier) ||
    (boundOffset(earlier.log, inEarlier)?.min ?? 0) >=
      findLatestReadTime(later.log, inLater)
  );
}

/** A log that has lost its oldest records is full, and so holds no fewer than it once did. */
function hasShrunk(before: SensorLog, after: SensorLog, offset: number) {
  const oldStart = before.segments.at(0)?.firstPosition;
  if (after.startPosition === null || oldStart === undefined) return false;
  const oldEnd =
    before.readings.find(({ position }) => position > oldStart)?.position ??
    oldStart;
  const isIndexed = before.traits.numbering === "index";
  const statedCount = isIndexed ? getLatestReading(before).sensorPosition : 0;
  const newEnd = after.readings[after.readings.length - 1].position;
  return (
    after.startPosition + offset > oldStart &&
    newEnd - after.startPosition < Math.max(oldEnd - oldStart, statedCount)
  );
}

export function wasErased(pair: LogPair, offset: number): boolean {
  const { earlier, later } = pair;
  const hasCounterChanged =
    later.log.traits.numbering === "counter" &&
    offset !== computeCounterOffset(pair);
  return (
    hasCounterChanged ||
    hasShrunk(earlier.log, later.log, offset) ||
    hasShrunk(later.log, earlier.log, -offset)
  );
}

/** Only a change of whole steps makes a clock that is set repeat its stamps. */
export function wasVisiblySetBack(pair: LogPair, record: MatchedRecord) {
  const difference = boundTimeDifference(pair, record);
  if (!difference) return false;
  const { earlier, later } = pair;
  const { min, max } = difference;
  const step = computeMeanStep(earlier.log);
  const isWholeSteps = max - min < step && Math.ceil(min / step) * step <= max;
  const before = getLatestReading(earlier.log);
  const offset = record.inEarlier.position - record.inLater.position;
  const backwardSteps = listBackwardSteps(later.log, record.inLater);
  const equalsNewStep =
    listBackwardSteps(earlier.log, record.inEarlier).length === 0 &&
    backwardSteps.some(
      (seconds) => computeExcess(seconds + step, difference) === 0,
    );
  const endsEarlier = later.log.readings.some(
    ({ sequence, position }) =>
      sequence > before.sequence && position + offset < before.position,
  );
  // With no step to show for it, a difference of more than a day is a phone with the wrong date.
  const goesBack =
    backwardSteps.length > 0 || (endsEarlier && min <= DAY_SECONDS);
  return min > 0 && (equalsNewStep || (isWholeSteps && goesBack));
}
