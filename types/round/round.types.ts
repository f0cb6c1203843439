import type { ErrorCode } from "@/types/common/error.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

export interface VisitResult {
  /** `retrying`: failed, and is attempted again when the sensor is next received. */
  status: "done" | "retrying" | "failed" | "needsPassword" | "needsConsent";
  errorCode: ErrorCode | null;
  /** Consecutive failed attempts that added no record. */
  failedAttemptCount: number;
  addedCount: number;
  newExcursionCount: number;
}

export interface RoundState {
  startedAt: UnixSeconds;
  /** `interrupted`: the app was closed while the round was running. */
  status: "running" | "interrupted" | "stopped" | "finished";
  activeSensorId: number | null;
  /** Keyed by sensor id. A sensor without an entry has not been received yet. */
  results: Partial<Record<number, VisitResult>>;
}
