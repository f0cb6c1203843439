import type { TaskControl } from "@/types/common/task.types";
import type { LogBatch, LogBatchHandler } from "@/types/import/logFile.types";
import { assertNotAborted } from "@/utils/async/appError";
import { createSliceTimer } from "@/utils/async/sliceTimer";

/** Two years of minutes, at 8 bytes each. */
const MAX_CACHED_RECORDS = 1_100_000;
const NO_HUMIDITY = -1;

interface PackedBatch extends Omit<LogBatch, "columns"> {
  timestamps: Uint32Array;
  temperatures: Int16Array;
  humidities: Int16Array;
}

function unpackBatch(batch: PackedBatch): LogBatch {
  const columns: LogBatch["columns"] = {
    timestamps: [],
    temperatures: [],
    humidities: [],
  };
  batch.humidities.forEach((humidity, index) => {
    columns.timestamps.push(batch.timestamps[index]);
    columns.temperatures.push(batch.temperatures[index]);
    columns.humidities.push(humidity === NO_HUMIDITY ? null : humidity);
  });
  return {
    channelId: batch.channelId,
    columns,
    failedTimes: batch.failedTimes,
  };
}

/** Keeps an inspection's batches, up to a fixed size, so that the import need not parse the file again. */
export class BatchCache {
  private batches: PackedBatch[] = [];
  private recordCount = 0;
  /** Highest values are not packed, so a file that has them is read again. */
  private hasRanges = false;

  get isComplete(): boolean {
    return this.recordCount <= MAX_CACHED_RECORDS && !this.hasRanges;
  }

  addBatch({ channelId, columns, failedTimes }: LogBatch): void {
    this.recordCount += columns.timestamps.length + failedTimes.length;
    this.hasRanges ||= columns.highs !== undefined;
    if (!this.isComplete) {
      this.batches = [];
      return;
    }
    this.batches.push({
      channelId,
      failedTimes,
      timestamps: new Uint32Array(columns.timestamps),
      temperatures: new Int16Array(columns.temperatures),
      humidities: new Int16Array(
        columns.humidities.map((humidity) => humidity ?? NO_HUMIDITY),
      ),
    });
  }

  async replayBatches(
    { signal, onProgress }: TaskControl,
    handleBatch: LogBatchHandler,
  ): Promise<void> {
    const yieldIfDue = createSliceTimer();
    for (const [index, batch] of this.batches.entries()) {
      assertNotAborted(signal);
      await handleBatch(unpackBatch(batch));
      onProgress((index + 1) / this.batches.length);
      await yieldIfDue();
    }
  }
}
