import { max, min } from "d3-array";
import type { Bounds, ReadingSpan } from "@/types/history/dating.types";
import type { Doubt } from "@/types/history/evidence.types";
import { clampValue } from "@/utils/number/rounding";
import {
  computeExcess,
  computeUncorrectedError,
  isWithinTolerance,
  shiftRun,
} from "./clockRules";
import { sumBounds, type Explanation } from "./reconcileReadings";

/** Bounds the shift of the entry at `index`, from the jumps before it and those after it. */
function boundShift(
  { start, end }: ReadingSpan,
  explanation: Explanation,
  index: number,
): Bounds & { drift: number } {
  const before = sumBounds(explanation.slice(0, index + 1));
  const after = sumBounds(explanation.slice(index + 1));
  const drift = computeExcess(end.shift - start.shift, sumBounds(explanation));
  return {
    min: Math.max(start.shift + before.min, end.shift - drift - after.max),
    max: Math.min(start.shift + before.max, end.shift - drift - after.min),
    drift,
  };
}

/** Dates a run by all explanations that add up, with a doubt if they differ about its shift. Drift is spread evenly. */
export function dateExplainedRun(
  span: ReadingSpan,
  explanations: Explanation[],
  index: number,
) {
  const { start, end, entries } = span;
  const allBounds = explanations.map((one) => boundShift(span, one, index));
  const earliest = min(allBounds, (bounds) => bounds.min) ?? 0;
  const latest = max(allBounds, (bounds) => bounds.max) ?? 0;
  const [likeliest] = allBounds;
  const shift = (likeliest.min + likeliest.max) / 2;
  const maxError = Math.max(shift - earliest, latest - shift);
  const isVerified =
    earliest === latest ||
    isWithinTolerance(maxError + computeUncorrectedError(span));
  const { from, to } = shiftRun(
    entries[index],
    isVerified ? shift : likeliest.min,
  );

  const startTime = start.sensorTime + start.shift;
  const duration = end.sensorTime + end.shift - likeliest.drift - startTime;
  const addDrift = (time: number) => {
    const fraction = clampValue((time - startTime) / (duration || 1), 0, 1);
    return time + Math.round(likeliest.drift * fraction);
  };
  const hasRestart = entries.some(({ jump }) => jump?.kind === "restart");
  const doubt: Doubt = {
    cause: hasRestart ? "clockRestarted" : "clockChanged",
    seconds: Math.round(latest - earliest),
  };
  return {
    span: { from: addDrift(from), to: addDrift(to) },
    doubt: isVerified ? null : doubt,
  };
}
