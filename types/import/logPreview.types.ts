import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type {
  DateOrder,
  GroupColumn,
  LogChannel,
  LogQuestion,
  LogTimeZone,
  LogUnit,
} from "./logFile.types";

export type TimeFormat =
  "text" | "epochSeconds" | "epochMilliseconds" | "serialDays";

/** Where a row's time is. Indexes count columns from 0. */
export interface TimeColumns {
  format: TimeFormat;
  index: number;
  /** Set when the time of day has a column of its own. */
  clockIndex: number | null;
  /** A column of AM and PM. */
  dayPeriodIndex: number | null;
  offsetIndex: number | null;
}

export interface ChannelColumns {
  name: string;
  temperatureIndex: number;
  humidityIndex: number | null;
  /** In a row that fills these, the two columns above hold an interval's lowest values. */
  highIndexes: Pick<
    ChannelColumns,
    "temperatureIndex" | "humidityIndex"
  > | null;
  /** A column that states each row's unit. */
  unitIndex: number | null;
  /** A column that says which rows are temperatures. */
  quantityIndex: number | null;
  /** Applies to cells that state none. */
  unit: LogUnit | null;
}

export interface LogLayout {
  delimiter: string;
  /** Each line above the header, as normalized words. */
  preambleWords: string[];
  headerCells: string[];
  firstDataLine: number;
  time: TimeColumns;
  deviceIndexes: number[];
  channels: ChannelColumns[];
}

/** An unused column whose values are watched for signs of several devices. */
export interface DeviceCandidate {
  index: number;
  name: string;
  /** True when it is named like a status, such as "Type" or "Alarm", or its values could be dates. */
  isStatus: boolean;
  /** True when it is named like a device, such as "Logger" or "Room". */
  hasDeviceName: boolean;
  /** True when its header cell is empty. */
  isUnnamed: boolean;
  /** True when it starts empty and then has fractions, which apply to their own rows only. */
  hasSpotValues: boolean;
  /** The rows that each value needs, on average, to count as a device. */
  minGroupSize: number;
}

/** Everything that determines how a file's rows become records. */
export interface ReadPlan extends LogLayout {
  dateOrder: DateOrder;
  timeZone: LogTimeZone;
  /** 1 when the oldest row comes first, -1 when the newest does. */
  direction: 1 | -1;
  latestTime: UnixSeconds;
  deviceCandidates: DeviceCandidate[];
  /** The device columns and candidates whose names also apply to the empty cells below them. */
  headingIndexes: number[];
}

export interface LogPreview {
  /** Never empty. Each device's main temperature comes before its other ones. */
  channels: LogChannel[];
  /** While one is open, the preview rests on a suggested answer and the file cannot be read. */
  questions: LogQuestion[];
  /** What the question `deviceColumn` is about. The suggested answer is that it names devices. */
  doubtfulColumn: GroupColumn | null;
  /** Null when the rows state their own unit. */
  unit: LogUnit | null;
  /** Null when times are numbers. */
  dateOrder: DateOrder | null;
  /** The orders in which the first dates are valid. */
  possibleDateOrders: DateOrder[];
  /** Null when the rows state their own offset. */
  timeZone: LogTimeZone | null;
  /** The first row's time as the file writes it. */
  firstTimeText: string;
  /** The names of the columns that are not read. */
  ignoredColumns: string[];
  plan: ReadPlan;
}
