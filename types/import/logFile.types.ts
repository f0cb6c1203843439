import type {
  MeasurementColumns,
  TimeSpan,
} from "@/types/history/record.types";
import type {
  Hundredths,
  TemperatureUnit,
  UnixSeconds,
} from "@/types/sensor/measurement.types";

export type LogUnit = TemperatureUnit | "K";

export type DateOrder = "dmy" | "mdy" | "ymd";

/** `offsetSeconds` is positive east of UTC. `name` is an IANA name, such as Europe/Berlin. */
export type LogTimeZone =
  | { kind: "phone" }
  | { kind: "fixed"; offsetSeconds: number }
  | { kind: "named"; name: string };

export type LogChoice = "unit" | "dateOrder" | "timeZone";

export type LogQuestion = LogChoice | "deviceColumn";

/** A column whose values may tell devices apart, although its name does not say so. */
export interface GroupColumn {
  index: number;
  name: string;
  /** Its first few distinct values. */
  examples: string[];
}

/** An option overrides the file's header, but never a unit or an offset that a row states itself. */
export interface LogOptions {
  unit?: LogUnit;
  dateOrder?: DateOrder;
  timeZone?: LogTimeZone;
  /** Whether a column names devices, by its index. */
  deviceColumns?: Record<number, boolean>;
  /** Later rows are skipped as `futureTime`. */
  latestTime?: UnixSeconds;
}

export type SkipCause =
  | "notData"
  | "noReading"
  | "unreadableValue"
  | "impossibleValue"
  | "unreadableTime"
  | "clockUnset"
  | "futureTime"
  | "missingHour"
  | "duplicate"
  | "conflict"
  | "overlap"
  | "extraCells"
  | "truncated";

export interface SkippedRows {
  cause: SkipCause;
  count: number;
  /** The first few of them. Lines count from 1. */
  lines: number[];
}

export type RefusalCause =
  | "fileTooLarge"
  | "lineTooLong"
  | "workbook"
  | "pdf"
  | "notText"
  | "noReadings"
  | "noHeader"
  | "noTemperature"
  | "unreadableTime"
  | "unreadableValue"
  | "impossibleValue"
  | "clockUnset"
  | "futureTime"
  | "dateOrderMismatch"
  | "missingDayPeriod"
  | "extraCells"
  | "conflict"
  | "overlap"
  | "secondTable"
  | "setAside"
  | "tooManyChannels";

export interface LogRefusal {
  cause: RefusalCause;
  /** Null when the cause concerns the whole file. */
  line: number | null;
}

/** The lowest and highest temperature among the records from `from` to `to`. */
export interface SeriesPoint extends TimeSpan {
  min: Hundredths;
  max: Hundredths;
}

/** One temperature column of one device, with its humidity. */
export interface LogChannel {
  /** The same for every inspection of a file, unless `deviceColumns` differs. */
  id: string;
  /** The cells that name the device, such as its name and id. Empty when no column does. */
  deviceLabels: string[];
  columnName: string;
  /** Rows with a time and a temperature, including those that repeat a time. */
  rowCount: number;
  /** The records that a read hands out. */
  recordCount: number;
  span: TimeSpan;
  minTemperature: Hundredths;
  maxTemperature: Hundredths;
  hasHumidity: boolean;
  /** Rows that are read without their humidity, which is unreadable or impossible. */
  invalidHumidityCount: number;
  /** In time order. */
  series: SeriesPoint[];
  /** Includes the rows that belong to no device, or to one without readings. Blank rows are not counted. */
  skipped: SkippedRows[];
}

export interface LogBatch {
  channelId: string;
  columns: Omit<MeasurementColumns, "temperatures"> & {
    temperatures: Hundredths[];
  };
  /** The first and last time of each run of failed readings, in ascending order. */
  failedTimes: UnixSeconds[];
}

export type LogBatchHandler = (batch: LogBatch) => Promise<void> | void;
