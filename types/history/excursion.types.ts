import type { LogbookEntry } from "@/types/place/logbook.types";
import type {
  Hundredths,
  LimitKind,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { TimeSpan } from "./record.types";

/** Unbroken readings beyond one limit value, or the sum of a day's short runs. */
export interface LimitRun {
  kind: LimitKind;
  limitValue: Hundredths;
  delaySeconds: number;
  firstAt: UnixSeconds;
  lastAt: UnixSeconds;
  /** `lastAt` plus the duration of that reading. */
  endAt: UnixSeconds;
  /** The time beyond the limit. For a sum, that is less than from `firstAt` to `endAt`. */
  durationSeconds: number;
  peakValue: Hundredths;
  peakAt: UnixSeconds;
  readingCount: number;
  /** Above 1 for a sum. */
  runCount: number;
}

export interface ClassifiedRun extends LimitRun {
  /** `long` runs and each `sum` are the excursions. `summed` marks the short runs of a sum. */
  role: "long" | "short" | "summed" | "sum";
}

export interface Excursion extends LimitRun {
  /** True when it includes the newest record of the place's present sensor, and no move, file or time not in use follows. */
  isOpen: boolean;
  /** These two compare it with the span that it was listed for. */
  startsBeforeSpan: boolean;
  endsAfterSpan: boolean;
  notes: LogbookEntry<"note">[];
  /** Also true with notes, when it has grown since the last one. */
  needsNote: boolean;
}

export type ExcursionLength = Pick<
  LimitRun,
  "kind" | "limitValue" | "durationSeconds"
>;

export interface ExcursionFilter {
  /** The default is `newest`. `farthest` sorts by the peak's distance from the limit, temperature first. */
  order?: "newest" | "oldest" | "latestEnd" | "longest" | "farthest";
  isUnnotedOnly?: boolean;
  maxCount?: number;
}

/** Times are those within the span. */
export interface ExcursionTotals {
  excursionCount: number;
  unnotedCount: number;
  /** Runs within the delay that are part of no excursion. */
  shortRunCount: number;
  shortRunSeconds: number;
  /** Includes short runs. */
  secondsBeyond: Record<LimitKind, number>;
}

export interface UnnotedSummary {
  count: number;
  longest: Excursion;
  farthest: Excursion;
  /** Ends with their last reading, so that noting it leaves out any that arrive later. */
  span: TimeSpan;
}

export interface NoteContent {
  text: string;
  initials: string;
}
