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

export type RangeOption = RangePreset | "dates";

/** A record as the sensor sent it: `timestamp` is in the sensor's clock. */
export interface SensorRecord extends Measurement {
  timestamp: UnixSeconds;
  batteryPercent: number | null;
  /**
   * Set when the record holds the range of the interval that starts at `timestamp`,
   * and no sample. `temperature` and `humidity` are then the lowest values.
   */
  high?: Measurement;
}

/** A record in UTC. The sensor's own timestamp is `timestamp - clockShift`. */
export interface HistoryRecord extends SensorRecord {
  clockShift: number;
  /** Set on the record under a chart's cursor when it comes from a file. */
  isImported?: boolean;
}

/** A record that version 1 set aside. A `pending` one awaited the end of its download. */
export interface ExcludedRecord extends HistoryRecord {
  reason: "undatable" | "conflict" | "pending";
  /** The record cannot have been logged after this time. */
  receivedBy: UnixSeconds;
}

/** Records in time order as parallel arrays, which avoids an object per row. */
export interface MeasurementColumns {
  timestamps: UnixSeconds[];
  temperatures: (Hundredths | null)[];
  humidities: (Hundredths | null)[];
  /** May be absent when no record holds a range. */
  highs?: (Measurement | null)[];
}

export interface RecordColumns extends MeasurementColumns {
  batteryPercents: (number | null)[];
  clockShifts: number[];
}

/** The records of a span, with the timestamps on each side that their durations depend on. */
export interface RecordWindow extends MeasurementColumns {
  preceding: UnixSeconds[];
  following: UnixSeconds[];
}

/** A span in which a sensor's records, or their durations, may have changed. */
export interface HistoryChange extends TimeSpan {
  sensorId: number;
}

/** Cached facts about a sensor's history, updated in every write transaction. */
export interface HistoryInfo {
  sensorId: number;
  /** True when the records come from adverts instead of a log. */
  isSpotData: boolean;
  recordCount: number;
  /** Null when there are no records. A deletion may then still have rows to remove, which must not be read. */
  span: TimeSpan | null;
  /** The usual step between the newest records. */
  medianStepSeconds: number;
  excludedCount: number;
}
