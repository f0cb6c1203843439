import type { SensorRecord, TimeSpan } from "./record.types";

export type DoubtCause =
  | "flatBattery"
  | "clocksDisagree"
  | "clockRestarted"
  | "clockChanged"
  | "missingRecords"
  | "failedCheck"
  | "invalidStamp"
  | "conflict"
  | "unfinishedDownload"
  | "pending";

/** Why records' times are not verified. */
export interface Doubt {
  cause: DoubtCause;
  /** How far the times may be off. Null when that is unknown. */
  seconds: number | null;
}

/** For records that are set aside, the span is the one that they must belong to. It starts at 0 when it has no known start. */
export interface DoubtfulSpan extends TimeSpan {
  recordCount: number;
  doubt: Doubt;
}

export interface ClockCorrection extends TimeSpan {
  /** The stored time minus the sensor's stamp, at the start of the span. */
  clockShift: number;
  /** True when the sensor's clock counted from zero. */
  isRestart: boolean;
}

/** What is known about the times of the records in a period. */
export interface TimeEvidence {
  uncertainSpans: DoubtfulSpan[];
  setAsideSpans: DoubtfulSpan[];
  corrections: ClockCorrection[];
}

/** A record that is kept, but is in no chart or statistic. */
export interface SetAsideRecord extends Omit<SensorRecord, "timestamp"> {
  /** Null for a sensor without a clock. */
  sensorTime: number | null;
  doubt: Doubt;
  span: TimeSpan;
}
