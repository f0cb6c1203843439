import type { ErrorInfo } from "@/types/common/error.types";
import type { TransferProgress } from "@/types/sensor/history.types";
import type { TimeEvidence } from "./evidence.types";
import type { TimeSpan } from "./record.types";

/** Covers every attempt since the previous complete download. */
export interface DownloadOutcome extends TimeEvidence {
  addedCount: number;
  /** The span of the added records. */
  span: TimeSpan | null;
  gapCount: number;
  /** Null for a sensor without a clock. */
  clock: {
    /** Phone time minus sensor time. */
    offsetSeconds: number;
    /** False for a clock that counts from zero. */
    isSet: boolean;
  } | null;
}

export interface DownloadJob extends TransferProgress {
  state: "running" | "done" | "cancelled" | "failed";
  isCancelling: boolean;
  error: ErrorInfo | null;
  outcome: DownloadOutcome | null;
}
