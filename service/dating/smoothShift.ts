import type { TimelineReading } from "@/types/history/dating.types";
import { clampValue } from "@/utils/number/rounding";
import {
  computeDriftAllowance,
  isWithinTolerance,
  MAX_DRIFT_RATIO,
} from "./clockRules";

/** Keeps a drift correction from opening a gap or reordering records. */
const MAX_SLEW_RATIO = 0.25;

/** Returns the shift at `next`, which ignores reading error and follows drift gradually. */
export function smoothShift(
  previous: TimelineReading,
  next: TimelineReading,
): number {
  const allowance = computeDriftAllowance(previous, next);
  if (Math.abs(next.offset - previous.offset) > allowance) return next.shift;
  const change = next.shift - previous.shift;
  const elapsedSeconds = Math.abs(next.sensorTime - previous.sensorTime);
  if (Math.abs(change) > next.precisionSeconds) {
    const maxSlew = Math.floor(MAX_SLEW_RATIO * elapsedSeconds);
    return previous.shift + clampValue(change, -maxSlew, maxSlew);
  }
  // An unknown logging phase makes a shift late by up to the precision, and ignored drift can double that.
  if (isWithinTolerance(2 * next.precisionSeconds)) return previous.shift;
  const maxDrift = Math.round(MAX_DRIFT_RATIO * elapsedSeconds);
  return previous.shift + clampValue(change, -maxDrift, 0);
}
