import type { ErrorInfo } from "@/types/common/error.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { TimeSpan } from "./record.types";

/** One reading of a sensor's clock. */
export interface ClockObservation {
  sensorTime: UnixSeconds;
  /** Phone time minus sensor time. */
  offsetSeconds: number;
  /** The correction for records logged under this clock setting. */
  clockShift: number;
}

export interface InsertResult {
  addedCount: number;
  correctedCount: number;
  excludedCount: number;
  /** The span of the added records. */
  span: TimeSpan | null;
}

export interface DownloadOutcome extends InsertResult {
  gapCount: number;
  /** Phone time minus sensor time. Null for a sensor without a clock. */
  clockOffsetSeconds: number | null;
  clockStatus: "accurate" | "set" | "localTime" | "notSet";
}

export interface DownloadJob {
  state: "running" | "done" | "cancelled" | "failed";
  receivedCount: number;
  /** Null when the sensor announces no total. */
  expectedCount: number | null;
  isCancelling: boolean;
  error: ErrorInfo | null;
  outcome: DownloadOutcome | null;
}
