import type { ErrorCode, ErrorInfo } from "@/types/common/error.types";
import type { TimeEvidence } from "@/types/history/evidence.types";
import type {
  ExcursionLength,
  ExcursionTotals,
} from "@/types/history/excursion.types";
import type { LimitOutcome } from "@/types/place/change.types";
import type { CheckFigures } from "@/types/place/check.types";
import type { Place, PlaceId } from "@/types/place/place.types";
import type {
  LimitKind,
  LiveAlarm,
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";

export type UnreadCause =
  | "notHeard"
  | "busy"
  | "noReading"
  | "needsPassword"
  | "needsConsent"
  | "error"
  | "cancelled"
  | "deleted"
  | "outdated"
  | "noSensor";

/** The evidence that a place was read. */
export interface Readout {
  source: "log" | "spot";
  readAt: UnixSeconds;
  /** What the sensor was advertising. Null when that was unreadable or old. */
  reading: Measurement | null;
}

/** What a place's card shows, and what signing records. */
export interface RoundCheck {
  figures: CheckFigures;
  /** Set when the status is `outOfRange`. */
  exceededLimit: LimitKind | null;
  /** The longest excursion of each exceeded limit, longest first. */
  longestExcursions: ExcursionLength[];
  excursionTotals: ExcursionTotals | null;
  /** The time in use that was not both measured and judged. */
  unknownSeconds: number;
  /** The newest span of each kind. */
  doubts: Omit<TimeEvidence, "corrections">;
  hasLimits: boolean;
  /** True when all of the check's span is marked as not in use. */
  isNotInUse: boolean;
}

/** One place's part in one round. */
export interface Visit {
  sensorId: number | null;
  /** The start of the round. */
  startedAt: UnixSeconds;
  /** A `failed` visit is not tried again until the user continues the round. */
  status: "pending" | "failed" | "read";
  cause: UnreadCause | null;
  errorCode: ErrorCode | null;
  /** Consecutive failed attempts that added no record. */
  failedAttemptCount: number;
  addedCount: number;
  hasConsent: boolean;
  readout: Readout | null;
  /** Null until it has been worked out. It follows the place's data until it is signed. */
  check: RoundCheck | null;
  signature: {
    entryId: string;
    initials: string;
    signedAt: UnixSeconds;
  } | null;
}

/** The stored state. Visits belong to places, so a round survives a new name for its site. */
export interface RoundState {
  visits: Partial<Record<PlaceId, Visit>>;
  run: {
    site: string;
    startedAt: UnixSeconds;
    activePlaceId: PlaceId | null;
    /** True when the app was closed while the round was running. */
    isInterrupted: boolean;
  } | null;
  /** The device ids of the sensors that get their preset when a round next connects. Unlike a place id, they survive a merge. */
  unsentPresetIds: string[];
}

export interface RoundMember {
  place: Place;
  /** Differs from that of every other member of the site. */
  label: string;
  deviceId: string | null;
  hasLowBattery: boolean;
  /** That of the present sensor, which may precede its time in the place. */
  lastDownloadAt: UnixSeconds | null;
  /** When the log may start to lose records that were never downloaded. Null when unknown. */
  downloadDueAt: UnixSeconds | null;
}

/** What needs attention whether or not a round has run. */
export type PlaceAlert =
  | LiveAlarm
  | "notHeard"
  | "noReading"
  | "unnoted"
  | "downloadDue"
  | "calibrationDue"
  | "lowBattery";

export type EntryStatus =
  | "idle"
  | "notInUse"
  | "waiting"
  | "reading"
  | "notRead"
  | LimitKind
  | "incomplete"
  | "noLimits"
  | "inRangeNow"
  | "inRange";

export interface RoundEntry extends RoundMember {
  status: EntryStatus;
  /** Null before today's round. */
  visit: Visit | null;
  alerts: PlaceAlert[];
}

export type RoundIssue =
  PlaceAlert | "notRead" | "uncertainTimes" | "incomplete" | "noLimits";

/** Today's round of one site. */
export interface Round {
  site: string;
  status:
    "idle" | "running" | "interrupted" | "stopped" | "finished" | "signed";
  startedAt: UnixSeconds | null;
  /** Worst first. */
  entries: RoundEntry[];
  /** Those that signing would record. Empty when there is nothing to sign. */
  unsignedEntries: RoundEntry[];
  /** Those that continuing could read. */
  unreadEntries: RoundEntry[];
  readCount: number;
  /** The places in use. */
  totalCount: number;
}

export type LimitWriteResult =
  | { storedOn: "sensor" | "phone"; outcomes: LimitOutcome[] }
  | { error: ErrorInfo };
