import { DEFAULT_STEP_SECONDS } from "@/constants/history";
import { getLastStamp } from "@/service/dating/outline";
import type { SensorLog } from "@/types/history/log.types";

const PRECISION_PER_STAMP_SECOND = 6;

/** Returns the mean step between the log's newest records, in seconds. */
export function computeMeanStep({ segments }: SensorLog): number {
  const segment = segments.findLast(
    (candidate) => getLastStamp(candidate) > candidate.firstStamp,
  );
  return segment
    ? (getLastStamp(segment) - segment.firstStamp) / (segment.recordCount - 1)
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
