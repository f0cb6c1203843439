import { DAY_SECONDS, HOUR_SECONDS } from "./time";

export const MAX_PLACE_NAME_LENGTH = 60;

export const MAX_DELAY_SECONDS = DAY_SECONDS;

/** A day's short runs are an excursion when their sum exceeds the delay times this factor. */
export const SHORT_RUN_SUM_FACTOR = 6;

/** An excursion that grows by more than this after its note needs another. */
export const MAX_NOTED_GROWTH_SECONDS = HOUR_SECONDS;

/** A period may end this long after a complete download and still be in range. */
export const DOWNLOAD_GRACE_SECONDS = 2 * HOUR_SECONDS;

export const CALIBRATION_WARNING_SECONDS = 30 * DAY_SECONDS;

/** Note targets written in one transaction. */
export const NOTE_TARGET_PAGE_SIZE = 500;
