import { pairs, sum } from "d3-array";
import { DEFAULT_STEP_SECONDS } from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import type { SensorLog } from "@/types/history/log.types";

/** Longer than any logging interval. */
const MIN_JUMP_SECONDS = 2 * DAY_SECONDS;
const PRECISION_PER_STAMP_SECOND = 6;

/** Returns the mean forward step between the log's newest records, in seconds, leaving out large jumps. */
export function computeMeanStep({ segments }: SensorLog): number {
  const outline =
    segments.findLast(({ recordCount }) => recordCount > 1)?.outline ?? [];
  const stretches = pairs(outline).filter(
    ([[fromIndex, from], [toIndex, to]]) =>
      to > from && to - from < (toIndex - fromIndex) * MIN_JUMP_SECONDS,
  );
  const stepCount = sum(stretches, ([[from], [to]]) => to - from);
  return stepCount > 0
    ? sum(stretches, ([[, from], [, to]]) => to - from) / stepCount
    : DEFAULT_STEP_SECONDS;
}

/** Returns how many positions one record takes. */
export function computePositionStep(log: SensorLog): number {
  return log.traits.numbering === "seconds" ? computeMeanStep(log) : 1;
}

/** Stamps that a driver computes can move a little between downloads. Those of a readable clock cannot. */
export function getStampTolerance({ readings }: SensorLog): number {
  return Math.floor(readings[0].precisionSeconds / PRECISION_PER_STAMP_SECOND);
}
