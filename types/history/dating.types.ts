import type { Doubt } from "./evidence.types";
import type { ClockReading, LogPoint, Run } from "./log.types";
import type { TimeSpan } from "./record.types";

/** A record's stamp, and what lies between it and the previous one in the list. */
export interface Stamp extends LogPoint {
  follows: "neighbor" | "regularSteps" | "hole";
}

export interface Bounds {
  min: number;
  max: number;
}

/**
 * A place where the offset (phone time minus sensor time) may have changed, with bounds on the change.
 */
export interface ClockJump extends Bounds {
  kind:
    // The clock has certainly changed.
    | "restart"
    | "set"
    // Or else logging paused, an extra record was logged, or the step is too near an end of the log to tell.
    | "gap"
    | "shortStep"
    | "oddStep"
    // The app restarted the sensor, which may have cost a stopping clock up to one interval.
    | "reboot"
    // No change shows, but one could hide here: at a new interval, or among a known or unknown number of missing records.
    | "newInterval"
    | "missing"
    | "hole";
}

/** A run or a clock reading, with the jump that precedes it. */
export interface TimelineEntry extends Run {
  reading: ClockReading | null;
  jump: ClockJump | null;
}

/** A clock reading at `index` of the timeline. */
export interface TimelineReading extends ClockReading {
  index: number;
  offset: number;
  /** What is added to the stamps next to the reading. */
  shift: number;
  /** Set when another reading contradicts this one, and too few confirm it. */
  doubt: Doubt | null;
}

export interface RunEstimate extends Run {
  /** The times of the first and last record. Null when the run has no possible date. */
  span: TimeSpan | null;
  doubt: Doubt | null;
}

/** `entries` follow `start`, and the last of them is `end`. */
export interface ReadingSpan {
  start: TimelineReading;
  end: TimelineReading;
  entries: TimelineEntry[];
}
