import type {
  RangeOption,
  RangePreset,
  TimeSpan,
} from "@/types/history/record.types";

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 86_400;

/** Contains every timestamp that a sensor can send. */
export const ALL_TIME: TimeSpan = { from: 0, to: 2 ** 33 };

export const RANGE_PRESETS: readonly RangePreset[] = [
  "24h",
  "7d",
  "30d",
  "all",
];

export const RANGE_OPTIONS: readonly RangeOption[] = [
  ...RANGE_PRESETS,
  "dates",
];
