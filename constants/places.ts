import type { VerdictReason } from "@/types/place/verdict.types";
import { DAY_SECONDS, HOUR_SECONDS } from "./time";

export const MAX_PLACE_NAME_LENGTH = 60;

export const MAX_DELAY_SECONDS = DAY_SECONDS;

/** A day's short runs are an excursion when their sum exceeds the delay times this factor. */
export const SHORT_RUN_SUM_FACTOR = 6;

/** An excursion that grows by more than this after its note needs another. */
export const MAX_NOTED_GROWTH_SECONDS = HOUR_SECONDS;

/** In hundredths. A past peak that proves worse by more than this needs another note. It allows for a file's rounding. */
export const NOTED_PEAK_TOLERANCE = 50;

/** The reasons that the logbook can name as a gap or an uncertain span. */
export const NOTABLE_REASON_TYPES: VerdictReason["type"][] = [
  "gap",
  "beforeLog",
  "deleted",
  "dividedRange",
  "missingValues",
  "noSensor",
  "uncertainTime",
];

/** A period may end this long after a complete download and still be in range. */
export const DOWNLOAD_GRACE_SECONDS = 2 * HOUR_SECONDS;

export const CALIBRATION_WARNING_SECONDS = 30 * DAY_SECONDS;

/** Note targets written in one transaction. */
export const NOTE_TARGET_PAGE_SIZE = 500;
