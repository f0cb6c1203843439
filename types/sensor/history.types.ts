import type {
  LogPoint,
  LogRecord,
  LogTraits,
  PositionRange,
} from "@/types/history/log.types";

/** A driver's access to its sensor's log. Resuming, retrying, aligning and dating are shared code. */
export interface HistorySource {
  traits: LogTraits;
  /** True when there is no stop command, so an unfinished transfer must close the link. */
  stopsOnlyOnDisconnect?: boolean;
  /** True when no source confirms the protocol. The newest record is then checked against the live reading. */
  isUnconfirmed?: boolean;
  /**
   * Makes one request. After a lost frame or a bad checksum it writes what is sound and resolves;
   * it is called again until nothing is missing. Positions need only agree within one call.
   */
  requestRecords(request: LogRequest): Promise<void>;
}

/** A log's clock and extent at one moment. */
export interface LogState {
  /** Without a clock, the present on the axis of the positions: 0 when they are negated ages. */
  sensorTime: number;
  /** The phone's time when `sensorTime` was read. Defaults to the time of the call. */
  readAtMs?: number;
  /** How far two readings of an undisturbed clock can differ, such as an unknown logging phase. */
  precisionSeconds?: number;
  /** True when the sensor will restart on disconnecting. */
  precedesRestart?: boolean;
  /** The position of the oldest record, if the sensor tells. */
  firstPosition?: number;
  /** The position after the newest record. With `seconds` numbering, `sensorTime + 1`. */
  endPosition: number;
}

export interface TransferProgress {
  receivedCount: number;
  /** Null when the sensor announces no total. */
  expectedCount: number | null;
  /** True during a second pass that only checks the first. */
  isChecking: boolean;
}

export interface LogRequest {
  signal: AbortSignal;
  /**
   * For a `counter` log that is queried by time: the stored record to start from.
   * No older record in the sensor has this stamp or a later one.
   */
  resumePoint: LogPoint | null;
  /** Returns the positions to ask for, overlap included. `from` is -Infinity for "all". Sending more does no harm. */
  selectRange(state: LogState): PositionRange;
  /** Stores the clock reading. Call it once, before the first record. */
  beginTransfer(state: LogState, expectedCount?: number): void;
  /** Takes records in any order. With `seconds` numbering, `coveredRange` says where they leave none out. */
  writeRecords(
    records: LogRecord[],
    coveredRange?: PositionRange,
  ): Promise<void>;
  /** States that every record of the sensor in `range` has been written. */
  confirmRange(range: PositionRange): void;
  /** For progress that `writeRecords` does not show. Counts are those of this request. */
  reportProgress(progress: Partial<TransferProgress>): void;
  /** Makes this download's records uncertain, until a later download passes its checks. */
  reportFailedCheck(): void;
}
