// A steady fridge repeats stamps and values after a restart, or when its clock is set back.
// A wrong phone clock can swap two logs, so restarts and erasures are checked in both orders.
import { max } from "d3-array";
import { computeDriftAllowance, getOffset } from "@/service/dating/clockRules";
import type { LogPoint, SensorLog } from "@/types/history/log.types";
import { computeCounterOffset, type LogPair } from "./compareOverlap";
import {
  estimateRestartTime,
  findReadingOfRun,
  hasBackwardStepBefore,
} from "./followClock";
import { computeMeanStep } from "./logSpacing";

/** A record of an overlap, at its position in each log. */
export interface MatchedRecord {
  inEarlier: LogPoint;
  inLater: LogPoint;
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
  if (later.log.traits.powerLoss === "clockStops") return false;
  return (
    (estimateRestartTime(later.log, inLater) ?? 0) >=
      findLatestReadTime(earlier.log, inEarlier) ||
    (estimateRestartTime(earlier.log, inEarlier) ?? 0) >=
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
  const newEnd = after.readings[after.readings.length - 1].position;
  return (
    after.startPosition + offset > oldStart &&
    newEnd - after.startPosition < oldEnd - oldStart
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
export function wasVisiblySetBack(
  { earlier, later }: LogPair,
  { inEarlier, inLater }: MatchedRecord,
): boolean {
  const before = findReadingOfRun(earlier.log, inEarlier);
  const after = findReadingOfRun(later.log, inLater);
  if (!before || !after) return false;
  const change = getOffset(after) - getOffset(before);
  const step = computeMeanStep(earlier.log);
  const remainder = change - Math.round(change / step) * step;
  const allowance = computeDriftAllowance(before, after);
  const isWholeSteps = Math.abs(remainder) <= allowance && allowance < step / 2;
  const offset = inEarlier.position - inLater.position;
  const goesBack =
    hasBackwardStepBefore(later.log, inLater.position) ||
    later.log.readings.some(
      ({ sequence, position }) =>
        sequence > before.sequence && position + offset < before.position,
    );
  return change > 0 && isWholeSteps && goesBack;
}
