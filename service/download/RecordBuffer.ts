import { MAX_BATCH_RECORD_COUNT } from "@/constants/history";
import type { Checkpoint } from "@/service/log/receivedRanges";
import type { LogRecord, PositionRange } from "@/types/history/log.types";

const FLUSH_INTERVAL_MS = 1000;

interface RecordBatch extends Checkpoint {
  records: LogRecord[];
}

function createEmptyBatch(): RecordBatch {
  return { records: [], receivedRanges: [], startPosition: null };
}

/** Collects records with the ranges that they cover. It uses no timers, because Android pauses them in the background. */
export class RecordBuffer {
  private batch = createEmptyBatch();
  private takenAtMs = Date.now();

  addRecord(record: LogRecord): void {
    this.batch.records.push(record);
  }

  addRange({ from, to }: PositionRange): void {
    const { batch } = this;
    const last = batch.receivedRanges.at(-1);
    if (from === -Infinity) {
      batch.startPosition = Math.max(to, batch.startPosition ?? to);
    } else if (last && from <= last.to && to >= last.from) {
      last.from = Math.min(last.from, from);
      last.to = Math.max(last.to, to);
    } else {
      batch.receivedRanges.push({ from, to });
    }
  }

  isDue(): boolean {
    return (
      this.batch.records.length >= MAX_BATCH_RECORD_COUNT ||
      Date.now() - this.takenAtMs >= FLUSH_INTERVAL_MS
    );
  }

  takeBatch(): RecordBatch {
    const { batch } = this;
    this.batch = createEmptyBatch();
    this.takenAtMs = Date.now();
    return batch;
  }
}
