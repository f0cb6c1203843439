import { greatest, pairs, range } from "d3-array";
import { computePercentile, computeSteps } from "@/utils/number/percentile";
import type { KnownRecord } from "./LogReader";

/** A cycle shows once it has run one and a half times. */
const MAX_PERIOD_RATIO = 0.7;
const MAX_STEP_RATIO = 1.5;
const MAX_EXAMINED_CHANGE_COUNT = 1000;

/** A missing record would hide a cycle. */
function findLongestStretch(records: KnownRecord[]): KnownRecord[] {
  const steps = computeSteps(records.map(({ position }) => position));
  const maxStep = MAX_STEP_RATIO * (computePercentile(steps, 0.5) ?? 0);
  const starts = steps.flatMap((step, index) =>
    step > maxStep ? index + 1 : [],
  );
  const stretches = pairs([0, ...starts, records.length], (start, end) =>
    records.slice(start, end),
  );
  return greatest(stretches, ({ length }) => length) ?? [];
}

function countSequenceBits(symbols: string[]): number {
  if (symbols.length === 0) return 0;
  const bits = (symbols.length - 1) * Math.log2(new Set(symbols).size);
  const hasPeriod = (period: number) =>
    symbols.every(
      (symbol, index) => index < period || symbol === symbols[index - period],
    );
  return range(1, MAX_PERIOD_RATIO * symbols.length).some(hasPeriod) ? 0 : bits;
}

/** Estimates the bits of evidence in an overlap's values. Values that are flat, or repeat in a cycle, carry none. */
export function countEvidenceBits(overlap: KnownRecord[]): number {
  const hasHumidity = overlap.some(({ humidity }) => humidity !== null);
  const complete = overlap.filter(
    ({ temperature, humidity }) =>
      temperature !== null && (humidity !== null || !hasHumidity),
  );
  const values = findLongestStretch(complete).map(
    ({ temperature, humidity }) => `${temperature}/${humidity}`,
  );
  const starts = range(values.length)
    .filter((index) => values[index] !== values[index - 1])
    .slice(-MAX_EXAMINED_CHANGE_COUNT);
  if (new Set(values).size > 2)
    return countSequenceBits(starts.map((index) => values[index]));
  // Two values always alternate, so their durations are the evidence. The first and last may be truncated.
  return countSequenceBits(
    pairs(starts.slice(1), (start, end) => `${values[start]}x${end - start}`),
  );
}
