import type {
  Hundredths,
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";

/** Both bounds are inclusive. */
export interface TimeSpan {
  from: UnixSeconds;
  to: UnixSeconds;
}

export type RangePreset = "24h" | "7d" | "30d" | "all";

/** A record as the sensor sent it: `timestamp` is in the sensor's clock. */
export interface SensorRecord extends Measurement {
  timestamp: UnixSeconds;
  batteryPercent: number | null;
}

/** A record in UTC. The sensor's own timestamp is `timestamp - clockShift`. */
export interface HistoryRecord extends SensorRecord {
  clockShift: number;
}

/** `pending` records await the end of their download to be dated. */
export type ExclusionReason = "undatable" | "conflict" | "pending";

/** A record that is kept, but left out of charts and statistics. */
export interface ExcludedRecord extends HistoryRecord {
  reason: ExclusionReason;
}

/** Records in time order as parallel arrays, which avoids an object per row. */
export interface MeasurementColumns {
  timestamps: UnixSeconds[];
  temperatures: (Hundredths | null)[];
  humidities: (Hundredths | null)[];
}

export interface RecordColumns extends MeasurementColumns {
  batteryPercents: (number | null)[];
  clockShifts: number[];
}

export interface Spacing {
  medianStepSeconds: number;
  /** A longer step between two records is a gap. */
  gapThresholdSeconds: number;
}

/** Cached facts about a sensor's history, updated in every write transaction. */
export interface HistoryInfo extends Spacing {
  sensorId: number;
  /** True when the records come from adverts instead of a log. */
  isSpotData: boolean;
  recordCount: number;
  /** Null when there are no records. */
  span: TimeSpan | null;
  excludedCount: number;
  excursionCount: number;
  unnotedExcursionCount: number;
}

export interface ClockCorrection extends TimeSpan {
  clockShift: number;
  recordCount: number;
}
