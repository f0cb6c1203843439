import type { TimeSpan } from "@/types/history/record.types";
import type {
  Hundredths,
  LimitKind,
  Limits,
  UnixSeconds,
} from "@/types/sensor/measurement.types";

export type PlaceId = string;

/** In seconds. */
export type Delays = Record<LimitKind, number>;

export interface Calibration {
  serialNumber: string;
  certificateNumber: string;
  calibratedAt: UnixSeconds | null;
  dueAt: UnixSeconds | null;
}

/** A span during which a sensor was in a place. */
export interface Placement extends TimeSpan {
  sensorId: number;
  placeId: PlaceId;
}

export interface Relocation {
  sensorId: number;
  originId: PlaceId;
  destinationId: PlaceId;
}

/** A span during which one limit has one value and one delay. */
export interface LimitPeriod extends TimeSpan {
  kind: LimitKind;
  value: Hundredths;
  delaySeconds: number;
}

export interface RecordFigures {
  recordCount: number;
  /** From the first record to the last. Null when there is none. */
  span: TimeSpan | null;
  /** True when every record is a spot reading. */
  isSpotData: boolean;
  /** The shortest usual step among the place's histories. */
  stepSeconds: number;
  /** The newest record that came from a file or an advert, and so from no download. */
  lastCollectedAt: UnixSeconds | null;
  lastCheckedAt: UnixSeconds | null;
  /** True when there is no record, but people have stated limits, notes, checks or changes. */
  hasOnlyEntries: boolean;
}

export interface PlaceFigures extends RecordFigures {
  /** Null while the excursions are being worked out, and after that has failed. */
  unnotedExcursionCount: number | null;
  /** From 0 to 1 while the excursions are being worked out, and otherwise null. */
  refreshProgress: number | null;
}

/** A place as it is now, with the figures that lists show. */
export interface Place extends PlaceFigures {
  id: PlaceId;
  name: string;
  /** A site is known by its name, which is empty until someone gives one. */
  site: string;
  /** True for the unnamed place of a sensor that is away from every other. */
  isStandby: boolean;
  sensorId: number | null;
  /** Withdrawn imports count too, since their files are still stored. */
  hasImports: boolean;
  /** True when a sensor was moved here, or had records here that were deleted. A download can then bring past records. */
  hasSensorHistory: boolean;
  /** True for a created place on which no sensor's or file's history depends. */
  isDeletable: boolean;
  limits: Limits;
  delays: Delays;
  /** True while the sensor may hold limits that no connection has read. */
  hasUnreadLimits: boolean;
  /** The limits that the sensor last held, while they differ and the user has not chosen. */
  conflictingSensorLimits: Limits | null;
  /** The start of a span not in use that has no end yet. */
  notInUseSince: UnixSeconds | null;
  /** From when the limits, the sensor and the use above all apply. Only a wrong clock puts it in the future. */
  lastChangeAt: UnixSeconds;
  /** The latest calibration of the present sensor. */
  calibration: Calibration | null;
  /** The last complete download. A file and a spot reading count with their newest record. */
  lastDownloadAt: UnixSeconds | null;
}

export interface NewPlace {
  name: string;
  /** The default site when absent. */
  site?: string;
}
