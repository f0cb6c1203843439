// A steady fridge repeats stamps and values after a restart, or when its clock is set back.
import { max } from "d3-array";
import { computeDriftAllowance, getOffset } from "@/service/dating/clockRules";
import type { LogPoint, SensorLog } from "@/types/history/log.types";
import type { LogPair } from "./compareOverlap";
import {
  estimateRestartTime,
  findReadingOfRun,
  hasBackwardStepBefore,
} from "./followClock";
import { computeMeanStep } from "./logSpacing";
import { getLatestReading } from "./receivedRanges";

/** The last record of an overlap, at its position in each log. */
export interface MatchedRecord {
  inEarlier: LogPoint;
  inLater: LogPoint;
}

/** True when the count from zero that stamped the later record began after the earlier one was read. */
export function hasRestartedSince(
  { earlier, later }: LogPair,
  { inEarlier, inLater }: MatchedRecord,
): boolean {
  const readTime = max(earlier.log.readings, ({ position, phoneTime }) =>
    position > inEarlier.position ? phoneTime : undefined,
  );
  return (
    later.log.traits.powerLoss !== "clockStops" &&
    (estimateRestartTime(later.log, inLater) ?? 0) >= (readTime ?? Infinity)
  );
}

/** A log that has lost its oldest records is full, and so holds no fewer than it once did. */
function hasShrunk(before: SensorLog, after: SensorLog, offset: number) {
  const oldStart = before.segments.at(0)?.firstPosition;
  if (after.startPosition === null || oldStart === undefined) return false;
  const oldEnd =
    before.readings.find(({ position }) => position > oldStart)?.position ??
    oldStart;
  return (
    after.startPosition + offset > oldStart &&
    getLatestReading(after).position - after.startPosition < oldEnd - oldStart
  );
}

function getCounterOrigin(log: SensorLog): number {
  const { position, sensorPosition } = getLatestReading(log);
  return position - sensorPosition;
}

/** A wrong phone clock can swap the two logs, so both orders are checked. */
export function wasErased({ earlier, later }: LogPair, offset: number) {
  const hasCounterChanged =
    later.log.traits.numbering === "counter" &&
    getCounterOrigin(later.log) + offset !== getCounterOrigin(earlier.log);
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
