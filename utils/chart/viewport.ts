import type { TimeSpan } from "@/types/history/record.types";
import { clampValue } from "@/utils/number/rounding";

interface ViewportBounds {
  fullSpan: TimeSpan;
  minSpanSeconds: number;
}

export interface ViewportTransform {
  /** Above 1 zooms in. */
  scale: number;
  /** The time at this fraction of the old span ends up at `toFraction` of the new one. */
  fromFraction: number;
  toFraction: number;
}

export function getTimeAtFraction(
  { from, to }: TimeSpan,
  fraction: number,
): number {
  return Math.round(from + (to - from) * fraction);
}

/** Returns 0 or 1 for a time outside the span. */
export function getFractionAtTime(
  { from, to }: TimeSpan,
  time: number,
): number {
  return clampValue((time - from) / (to - from), 0, 1);
}

/** Zooms and pans a span, keeping it within the bounds. */
export function transformSpan(
  span: TimeSpan,
  { scale, fromFraction, toFraction }: ViewportTransform,
  { fullSpan, minSpanSeconds }: ViewportBounds,
): TimeSpan {
  const length = clampValue(
    Math.round((span.to - span.from) / scale),
    minSpanSeconds,
    fullSpan.to - fullSpan.from,
  );
  const from = clampValue(
    Math.round(getTimeAtFraction(span, fromFraction) - length * toFraction),
    fullSpan.from,
    fullSpan.to - length,
  );
  return { from, to: from + length };
}
