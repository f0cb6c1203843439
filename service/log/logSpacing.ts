import { pairs, sum } from "d3-array";
import { DEFAULT_STEP_SECONDS, MIN_VALID_TIMESTAMP } from "@/constants/history";
import type { SensorLog } from "@/types/history/log.types";

const PRECISION_PER_STAMP_SECOND = 6;

/** Returns the mean forward step between the log's newest records, in seconds, leaving out a clock's first setting. */
export function computeMeanStep({ segments }: SensorLog): number {
  const outline =
    segments.findLast(({ recordCount }) => recordCount > 1)?.outline ?? [];
  const stretches = pairs(outline).filter(
    ([[, from], [, to]]) => to > from && to - from < MIN_VALID_TIMESTAMP,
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
