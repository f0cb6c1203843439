import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { Doubt } from "./evidence.types";
import type { RecordColumns, SensorRecord, TimeSpan } from "./record.types";

/** What a driver declares about its sensors' logs. */
export interface LogTraits {
  powerLoss: "clockRestarts" | "clockStops" | "logErased";
  /**
   * What a position is. `counter`: a number that its record keeps. `index`: a number that can
   * differ between requests. `seconds`: the sensor time of a log without a readable clock.
   */
  numbering: "counter" | "index" | "seconds";
  /** Set when each record holds the lowest and highest values of this many seconds before its stamp. */
  rangeSeconds?: number;
}

/** `to` is exclusive. */
export interface PositionRange {
  from: number;
  to: number;
}

export interface LogPoint {
  position: number;
  sensorTime: number;
}

/** A record as the sensor sent it. */
export interface LogRecord extends LogPoint, Omit<SensorRecord, "timestamp"> {}

export interface LogColumns extends Omit<
  RecordColumns,
  "timestamps" | "clockShifts"
> {
  stamps: number[];
}

/** The records of one segment. */
export interface LogPage extends LogColumns {
  positions: number[];
}

/** Consecutive records with no clock jump or reading between them. */
export interface Run {
  first: LogPoint;
  last: LogPoint;
}

export interface DatedRun extends Run {
  /** The times of the first and last record or, for a run that is set aside, the span that it must belong to. */
  span: TimeSpan;
  doubt: Doubt | null;
  isSetAside: boolean;
}

/** Both clocks at one moment. `position` is where the next record will be logged. */
export interface ClockReading extends LogPoint {
  /** The phone's time in milliseconds, which identifies the reading on every phone. */
  id: number;
  /** Exceeds that of every reading that its phone knew, whatever the phone's clock said. */
  sequence: number;
  phoneTime: UnixSeconds;
  /** `position` as the driver gave it, before any alignment. */
  sensorPosition: number;
  /** How far two readings of an undisturbed clock can differ. */
  precisionSeconds: number;
  /** True when the sensor was about to restart, for example after a rename. */
  precedesRestart: boolean;
  /** Null when its download ended before the newest record could be checked. */
  hasFailedCheck: boolean | null;
}

/** A record's index in its segment, and its stamp minus that of the segment's first record. */
export type OutlineEntry = [index: number, stampOffset: number];

/** Up to a page of consecutive records of one log, with no clock reading between them. */
export interface Segment {
  id: number;
  sensorId: number;
  logId: number;
  numbering: LogTraits["numbering"];
  rangeSeconds: number;
  firstPosition: number;
  lastPosition: number;
  firstStamp: number;
  recordCount: number;
  /** The stamps at both ends and around each odd step. Dating needs no others. */
  outline: OutlineEntry[];
  /**
   * A `dated` segment owns the rows of `record` in its span. The others hold their records in a
   * payload. A `duplicate` repeats records that version 1 stored without positions.
   */
  state: "pending" | "dated" | "setAside" | "duplicate";
  /** Unless the segment is dated, this is the span that its records must belong to. */
  span: TimeSpan;
  /** A duplicate has one only if it contradicts its originals' times, which its span then includes. */
  doubt: Doubt | null;
  /** Summarizes the dating that was applied, so that a change can be detected. */
  datingKey: string | null;
  /** The dating that a running job has yet to apply. */
  plannedRuns: DatedRun[] | null;
  /** True until a complete download has reported these records. */
  isNew: boolean;
}

/** Records and clock readings whose positions relative to one another are known. */
export interface SensorLog {
  id: number;
  traits: LogTraits;
  /** Nothing before this position is left to download. Null while that is unknown. */
  startPosition: number | null;
  receivedRanges: PositionRange[];
  /** Stamps without values, by which the readings find their place when their records are not stored. */
  landmarks: LogPoint[];
  /** True when the log has gained data since it was last compared with the sensor's other logs. */
  hasChanged: boolean;
  /** Both lists are in order of position. */
  readings: ClockReading[];
  segments: Segment[];
}

/** Ties the positions of incoming data to a stored log: a reading, and its position in that data. */
export interface ReadingReference {
  readingId: number;
  position: number;
}

/** Names a record whatever its date, on every phone that holds the reading. */
export interface RecordAnchor {
  /** The record's time when the anchor was created. */
  timestamp: UnixSeconds;
  /** Null for a record that is in no log, and so is never dated again. */
  readingId: number | null;
  /** The record's position minus the reading's. */
  distance: number;
}

export interface DatingPlan {
  /** The segments that must be stored again, with their runs. */
  changes: { id: number; runs: DatedRun[] }[];
  /** The segments whose provisional times are right. */
  confirmations: Pick<Segment, "id" | "datingKey" | "doubt">[];
}
