import type { Spacing } from "@/types/history/record.types";
import { HOUR_SECONDS, MINUTE_SECONDS } from "./time";

export const MAX_GAP_THRESHOLD_SECONDS = 6 * HOUR_SECONDS;

/** Applies until a history has two records. */
export const DEFAULT_SPACING: Spacing = {
  medianStepSeconds: MINUTE_SECONDS,
  gapThresholdSeconds: MAX_GAP_THRESHOLD_SECONDS,
};

/** A sensor clock within this offset needs no correction. */
export const CLOCK_TOLERANCE_SECONDS = 300;

/** 2010-01-01T00:00:00Z. Earlier timestamps come from a clock that was never set. */
export const MIN_VALID_TIMESTAMP = 1_262_304_000;

export const MAX_RECORDS_PER_DOWNLOAD = 2_000_000;

/** Consecutive history requests without progress before a download fails. */
export const MAX_ATTEMPTS_WITHOUT_PROGRESS = 8;

/** Rows per query when a history is streamed. */
export const RECORD_PAGE_SIZE = 5000;
