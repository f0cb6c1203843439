import type { LogTraits } from "@/types/history/log.types";
import { HOUR_SECONDS, MINUTE_SECONDS } from "./time";

/** A longer step between two records is always a gap. */
export const MAX_STEP_SECONDS = 6 * HOUR_SECONDS;

/** A step longer than the usual ones by this factor is a gap. */
export const GAP_FACTOR = 4;

/** Applies to a reading that has no usual step near it. */
export const DEFAULT_STEP_SECONDS = MINUTE_SECONDS;

/** A sensor clock within this offset needs no correction. */
export const CLOCK_TOLERANCE_SECONDS = 300;

/** 2010-01-01T00:00:00Z. Earlier timestamps come from a clock that was never set. */
export const MIN_VALID_TIMESTAMP = 1_262_304_000;

export const MAX_RECORDS_PER_DOWNLOAD = 2_000_000;

/** Consecutive history requests without progress before a download fails. */
export const MAX_ATTEMPTS_WITHOUT_PROGRESS = 8;

/** Rows per query when a history is streamed. */
export const RECORD_PAGE_SIZE = 5000;

/** A transaction takes no further page once it has this many records, or this many pages. */
export const MAX_BATCH_RECORD_COUNT = 2 * RECORD_PAGE_SIZE;
export const MAX_BATCH_PAGE_COUNT = 20;

/** Marks the records that the sensor's queue has yet to date. */
export const PENDING_DOUBT = { cause: "pending", seconds: null } as const;

/** Version 1 stored any value, without its sensor's model. One outside this range becomes null. */
export const VERSION_1_MEASURING_RANGE = {
  temperatureRange: [-20_000, 20_000],
  maxHumidity: 12_000,
} as const;

export const PVVX_LOG_TRAITS: LogTraits = {
  powerLoss: "clockStops",
  numbering: "index",
};

/** The position of version 1's clock reading, which had none. It is beyond any sensor's counter. */
export const UNKNOWN_POSITION = 2 ** 32;

/** The logs that version 1 could download, by family id, which can differ from the id of the driver. */
export const VERSION_1_LOG_TRAITS: Partial<Record<string, LogTraits>> = {
  reference: { powerLoss: "clockRestarts", numbering: "counter" },
  kkm: { powerLoss: "clockRestarts", numbering: "index" },
  atc: PVVX_LOG_TRAITS,
  bthome: PVVX_LOG_TRAITS,
  xiaomi: PVVX_LOG_TRAITS,
  ruuvi: { powerLoss: "logErased", numbering: "seconds" },
};
