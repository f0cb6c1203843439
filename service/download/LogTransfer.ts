import { writeCheckResult } from "@/service/database/logs/clockReading.queries";
import { appendToLog, storeClockReading } from "@/service/log/appendToLog";
import type { SensorConnection } from "@/types/bluetooth/link.types";
import type {
  LogRecord,
  PositionRange,
  ReadingReference,
} from "@/types/history/log.types";
import type { Database } from "@/types/platform/database.types";
import type { LogState } from "@/types/sensor/history.types";
import { ignoreError } from "@/utils/async/appError";
import { sanitizeMeasurement } from "@/utils/sensor/plausibility";
import type { DownloadProgress } from "./DownloadProgress";
import { contradictsLiveReading } from "./liveReadingCheck";
import { findResumePoint, planRange, type RequestBase } from "./planRequest";
import { RecordBuffer } from "./RecordBuffer";

export interface TransferContext {
  sensorId: number;
  connection: Pick<SensorConnection, "history" | "advert">;
  signal: AbortSignal;
}

interface OpenRequest {
  /** Resolves once the clock reading is stored. */
  reference: Promise<ReadingReference>;
  state: LogState;
  newestRecord: LogRecord | null;
}

/**
 * Runs the requests of one download. Each is stored as a log of its own, which starts with a clock reading.
 * Every write schedules the sensor's reconciliation, which publishes the records and refreshes their places.
 */
export class LogTransfer {
  readonly readingIds: number[] = [];
  private readonly buffer = new RecordBuffer();
  private request: OpenRequest | null = null;
  private hasFailedCheck: boolean | null = null;

  constructor(
    private readonly database: Database,
    private readonly context: TransferContext,
    private readonly progress: DownloadProgress,
  ) {}

  /** Stores what has arrived even when it rejects. */
  async runRequest(base: RequestBase | null): Promise<void> {
    const { connection, signal } = this.context;
    let includesNewest = true;
    this.request = null;
    try {
      await connection.history.requestRecords({
        signal,
        resumePoint: findResumePoint(base),
        selectRange: (state) => {
          const { overlapCount, ...range } = planRange(base, state);
          this.progress.overlapCount = overlapCount;
          includesNewest = range.to === state.endPosition;
          return range;
        },
        beginTransfer: (state, expectedCount) =>
          this.beginTransfer(state, expectedCount),
        writeRecords: (records, range) => this.writeRecords(records, range),
        confirmRange: (range) => this.buffer.addRange(range),
        reportProgress: (changes) => this.progress.updateRequest(changes),
        reportFailedCheck: () => void (this.hasFailedCheck = true),
      });
      if (connection.history.isUnconfirmed && includesNewest)
        this.checkNewestRecord();
    } finally {
      await this.flushBuffer();
    }
  }

  /** Does not wait for the database: a backup can hold it for minutes, and ages count from the request. */
  private beginTransfer(state: LogState, expectedCount?: number): void {
    const { sensorId, connection } = this.context;
    const reading = { ...state, readAtMs: state.readAtMs ?? Date.now() };
    this.progress.updateRequest({ expectedCount: expectedCount ?? null });
    const log = { traits: connection.history.traits, landmarks: [] };
    const reference = this.database.runTransaction((sql) =>
      storeClockReading(sql, sensorId, log, reading),
    );
    // The next flush reports a failure.
    reference.then(
      ({ readingId }) => this.readingIds.push(readingId),
      ignoreError,
    );
    this.request = { reference, state, newestRecord: null };
    if (state.firstPosition !== undefined)
      this.buffer.addRange({ from: -Infinity, to: state.firstPosition });
  }

  private async writeRecords(
    records: LogRecord[],
    coveredRange?: PositionRange,
  ): Promise<void> {
    const { buffer, request } = this;
    const { history, advert } = this.context.connection;
    if (!request)
      throw new Error("writeRecords was called before beginTransfer");
    const isIndexed = history.traits.numbering !== "seconds";
    for (const received of records) {
      const { position, high } = received;
      // What was logged after the clock reading is left for the next request.
      if (isIndexed && position >= request.state.endPosition) continue;
      const values = high
        ? { ...received, high: sanitizeMeasurement(high, advert.model) }
        : received;
      buffer.addRecord(sanitizeMeasurement(values, advert.model));
      if (isIndexed) buffer.addRange({ from: position, to: position + 1 });
      if (position > (request.newestRecord?.position ?? -Infinity))
        request.newestRecord = received;
    }
    if (coveredRange) buffer.addRange(coveredRange);
    this.progress.countRecords(records.length);
    if (buffer.isDue()) await this.flushBuffer();
  }

  private checkNewestRecord(): void {
    if (!this.request?.newestRecord) return;
    const { newestRecord, state } = this.request;
    const { history, advert } = this.context.connection;
    const isIndexed = history.traits.numbering !== "seconds";
    // The request that fetches the rest will check.
    if (isIndexed && newestRecord.position < state.endPosition - 1) return;
    this.hasFailedCheck ||= contradictsLiveReading(
      newestRecord,
      state.sensorTime,
      advert,
    );
  }

  private async flushBuffer(): Promise<void> {
    const { sensorId } = this.context;
    const batch = this.buffer.takeBatch();
    if (!this.request) return;
    const reference = await this.request.reference;
    const { readingIds, hasFailedCheck } = this;
    await this.database.runTransaction(async (sql) => {
      await appendToLog(sql, sensorId, { ...batch, reference, isNew: true });
      if (hasFailedCheck !== null)
        await writeCheckResult(sql, sensorId, readingIds, hasFailedCheck);
    });
  }
}
