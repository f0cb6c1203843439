import type { ErrorCode, ErrorInfo } from "@/types/common/error.types";
import type { Place } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";

export interface VisitResult {
  /** `retrying`: failed, and is attempted again when the sensor is next received. */
  status: "done" | "retrying" | "failed" | "needsPassword" | "needsConsent";
  errorCode: ErrorCode | null;
  /** Consecutive failed attempts that added no record. */
  failedAttemptCount: number;
  addedCount: number;
  newExcursionCount: number;
}

export type VisitStatus =
  VisitResult["status"] | "active" | "waiting" | "undiscovered";

/** One sensor as the round screen lists it. */
export interface RoundEntry {
  sensor: StoredSensor;
  place: Place | undefined;
  /** Null before the first round. */
  status: VisitStatus | null;
  result: VisitResult | undefined;
  isOverdue: boolean;
}

export interface RoundState {
  startedAt: UnixSeconds;
  /** `interrupted`: the app was closed while the round was running. */
  status: "running" | "interrupted" | "stopped" | "finished";
  activeSensorId: number | null;
  /** The members that the round was still waiting for when it stopped. */
  undiscoveredSensorIds: number[];
  /** Keyed by sensor id. A sensor without an entry has not been received yet. */
  results: Partial<Record<number, VisitResult>>;
}

export type LimitWriteResult =
  { storedOn: "sensor" | "phone" } | { error: ErrorInfo };
