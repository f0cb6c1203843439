import {
  CLOCK_TOLERANCE_SECONDS,
  MIN_VALID_TIMESTAMP,
} from "@/constants/history";
import { HOUR_SECONDS } from "@/constants/time";
import type {
  Bounds,
  ClockJump,
  ReadingSpan,
  TimelineEntry,
} from "@/types/history/dating.types";
import type { ClockReading, LogTraits, Run } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import { clampValue } from "@/utils/number/rounding";

/** Covers the latency and rounding of reading a clock over Bluetooth. */
export const DEFAULT_PRECISION_SECONDS = 5;
/** 100 ppm is a minute a week. */
export const MAX_DRIFT_RATIO = 1e-4;
export const MAX_ZONE_LAG_SECONDS = 12 * HOUR_SECONDS;
const FRACTIONAL_ZONE_LAG_HOURS = [2.5, 3.5, 9.5];

export function isWithinTolerance(seconds: number): boolean {
  return Math.abs(seconds) <= CLOCK_TOLERANCE_SECONDS;
}

/** False for a reading that a driver inferred from the newest record. */
export function isPrecise({ precisionSeconds }: ClockReading): boolean {
  return precisionSeconds <= DEFAULT_PRECISION_SECONDS;
}

/** An imprecise reading leaves less of the tolerance for any other error. */
export function isWithinToleranceAt(
  { precisionSeconds }: ClockReading,
  seconds: number,
): boolean {
  const readingError = Math.max(
    0,
    precisionSeconds - DEFAULT_PRECISION_SECONDS,
  );
  return isWithinTolerance(Math.abs(seconds) + readingError);
}

/** False for a clock that counts from zero. */
export function isClockSet(sensorTime: number): boolean {
  return sensorTime >= MIN_VALID_TIMESTAMP;
}

export function getOffset({ phoneTime, sensorTime }: ClockReading): number {
  return phoneTime - sensorTime;
}

export function doClocksAgree(reading: ClockReading): boolean {
  return isWithinTolerance(getOffset(reading));
}

/** How far drift and reading error can move the offset between two readings. */
export function computeDriftAllowance(
  first: ClockReading,
  second: ClockReading,
): number {
  const elapsedSeconds = Math.min(
    Math.abs(second.phoneTime - first.phoneTime),
    Math.abs(second.sensorTime - first.sensorTime),
  );
  return (
    Math.max(first.precisionSeconds, second.precisionSeconds) +
    MAX_DRIFT_RATIO * elapsedSeconds
  );
}

export function doOffsetsAgree(
  first: ClockReading,
  second: ClockReading,
): boolean {
  const change = Math.abs(getOffset(second) - getOffset(first));
  return (
    change <= CLOCK_TOLERANCE_SECONDS + computeDriftAllowance(first, second)
  );
}

/** True when a clock that is `lagSeconds` behind UTC may be on some zone's local time. */
function isZoneLag(lagSeconds: number): boolean {
  const wholeHours = Math.round(
    Math.min(lagSeconds, MAX_ZONE_LAG_SECONDS) / HOUR_SECONDS,
  );
  return [wholeHours, ...FRACTIONAL_ZONE_LAG_HOURS].some((hours) =>
    isWithinTolerance(lagSeconds - hours * HOUR_SECONDS),
  );
}

/** A stopping clock that was once set, and is behind by other than a zone's offset, has been without power. */
export function hasClockStopped(
  powerLoss: LogTraits["powerLoss"],
  sensorTime: number,
  lagSeconds: number,
): boolean {
  return (
    powerLoss === "clockStops" &&
    isClockSet(sensorTime) &&
    lagSeconds > 0 &&
    !isZoneLag(lagSeconds)
  );
}

/** Returns the larger error that is left in the times at two readings, since small offsets are not corrected. */
export function computeUncorrectedError({ start, end }: ReadingSpan): number {
  return Math.max(
    Math.abs(start.offset - start.shift),
    Math.abs(end.offset - end.shift),
  );
}

export function isCertainJump(jump: ClockJump | null): boolean {
  return jump?.kind === "restart" || jump?.kind === "set";
}

export function hasHole(entries: TimelineEntry[]): boolean {
  return entries.some(({ jump }) => jump?.kind === "hole");
}

/** Returns how far `value` is above the bounds, or below them as a negative number. */
export function computeExcess(value: number, { min, max }: Bounds): number {
  return value - clampValue(value, min, max);
}

export function shiftRun({ first, last }: Run, shift: number): TimeSpan {
  return {
    from: Math.round(first.sensorTime + shift),
    to: Math.round(last.sensorTime + shift),
  };
}
