import type {
  Hundredths,
  LimitKind,
  Limits,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { TimeSpan } from "./record.types";

export interface LimitChange extends Limits {
  recordedAtMs: number;
  effectiveFrom: UnixSeconds;
  /** `sensor`: found on connecting. `user`: entered in this app. */
  source: "sensor" | "user";
  /** Set only on a backdated change. */
  backdateReason: string | null;
}

export interface Backdate {
  effectiveFrom: UnixSeconds;
  reason: string;
}

/** The span during which one change is in force. */
export interface LimitPeriod extends TimeSpan {
  change: LimitChange;
}

/** Identifies an excursion by its first and last reading. */
export interface ExcursionRange {
  kind: LimitKind;
  firstAt: UnixSeconds;
  lastAt: UnixSeconds;
}

export interface Excursion extends ExcursionRange {
  /** `lastAt` plus the duration of that reading. */
  endAt: UnixSeconds;
  limitValue: Hundredths;
  peakValue: Hundredths;
  peakAt: UnixSeconds;
  readingCount: number;
  /** True when it includes the newest record. */
  isOpen: boolean;
}

export interface NoteContent {
  text: string;
  initials: string;
}

/** A note belongs to every excursion of its kind that overlaps its range. */
export interface Note extends ExcursionRange, NoteContent {
  createdAt: UnixSeconds;
}

export interface AnnotatedExcursion extends Excursion {
  notes: Note[];
}
