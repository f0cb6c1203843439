import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceState } from "@/types/place/placeState.types";
import {
  clipSpans,
  overlapsSpanSet,
  sortSpans,
  subtractSpans,
} from "@/utils/time/spanSet";

/** Splits a span wherever the place goes out of use or back into it. */
export function splitByUse(
  { notInUseSpans }: PlaceState,
  { from, to }: TimeSpan,
): TimeSpan[] {
  const span = { from, to };
  return sortSpans([
    ...subtractSpans([span], notInUseSpans),
    ...clipSpans(notInUseSpans, span),
  ]);
}

/** No bucket may cross a change of use. */
export function filterInUse(
  { notInUseSpans }: PlaceState,
  buckets: Bucket[],
): Bucket[] {
  if (notInUseSpans.length === 0) return buckets;
  return buckets.filter(
    ({ firstAt }) =>
      !overlapsSpanSet({ from: firstAt, to: firstAt }, notInUseSpans),
  );
}
