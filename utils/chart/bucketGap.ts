import type { Bucket } from "@/types/history/statistics.types";

export function hasGapAfter({ endAt, nextAt }: Bucket): boolean {
  return nextAt !== null && nextAt > endAt;
}
