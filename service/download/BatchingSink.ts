import { MAX_RECORDS_PER_DOWNLOAD } from "@/constants/history";
import type { SensorRecord } from "@/types/history/record.types";
import type { RecordSink } from "@/types/sensor/family.types";
import { AppError } from "@/utils/async/appError";

const MAX_BATCH_SIZE = 10_000;
const FLUSH_INTERVAL_MS = 1000;
const PROGRESS_INTERVAL_MS = 250;

export interface TransferProgress {
  receivedCount: number;
  expectedCount: number | null;
}

interface SinkHandlers {
  /** `checkpoint` is undefined when the batch does not move it. */
  storeBatch(records: SensorRecord[], checkpoint: unknown): Promise<void>;
  onProgress(progress: TransferProgress): void;
}

function assertRecordCount(recordCount: number): void {
  if (recordCount > MAX_RECORDS_PER_DOWNLOAD) {
    throw new AppError(
      "tooManyRecords",
      `recordCount=${recordCount} exceeds ${MAX_RECORDS_PER_DOWNLOAD}`,
    );
  }
}

/** Groups records into transactions. It uses no timers, because Android pauses them in the background. */
export class BatchingSink implements RecordSink<unknown> {
  private records: SensorRecord[] = [];
  private checkpoint: unknown;
  private writtenCount = 0;
  private readonly progress: TransferProgress = {
    receivedCount: 0,
    expectedCount: null,
  };
  private flushedAtMs = Date.now();
  private reportedAtMs = 0;

  constructor(private readonly handlers: SinkHandlers) {}

  setRemainingCount(recordCount: number): void {
    assertRecordCount(recordCount);
    // A repeated request sends some records again, which must not inflate the total.
    const expectedCount = Math.max(
      this.progress.expectedCount ?? 0,
      recordCount,
    );
    this.progress.expectedCount = expectedCount;
    this.progress.receivedCount = expectedCount - recordCount;
    this.reportProgress();
  }

  async writeRecords(
    records: SensorRecord[],
    checkpoint?: unknown,
    isRepeat = false,
  ): Promise<void> {
    this.writtenCount += records.length;
    assertRecordCount(this.writtenCount);
    for (const record of records) this.records.push(record);
    this.checkpoint = checkpoint ?? this.checkpoint;
    if (!isRepeat) this.progress.receivedCount += records.length;

    const nowMs = Date.now();
    if (nowMs - this.reportedAtMs >= PROGRESS_INTERVAL_MS)
      this.reportProgress();
    if (
      this.records.length >= MAX_BATCH_SIZE ||
      nowMs - this.flushedAtMs >= FLUSH_INTERVAL_MS
    )
      await this.flushRecords();
  }

  async flushRecords(): Promise<void> {
    const { records, checkpoint } = this;
    // Cleared first: after a failed write, no later checkpoint may be stored without these records.
    this.records = [];
    this.checkpoint = undefined;
    if (records.length > 0 || checkpoint !== undefined)
      await this.handlers.storeBatch(records, checkpoint);
    this.flushedAtMs = Date.now();
  }

  reportProgress(): void {
    const { receivedCount, expectedCount } = this.progress;
    this.reportedAtMs = Date.now();
    this.handlers.onProgress({
      receivedCount,
      expectedCount:
        expectedCount === null ? null : Math.max(expectedCount, receivedCount),
    });
  }
}
