import type { TaskControl } from "@/types/common/task.types";
import type { LogBatchHandler } from "@/types/import/logFile.types";
import type { LogPreview, ReadPlan } from "@/types/import/logPreview.types";
import type { InputFile } from "@/types/platform/services.types";
import { assertNotAborted } from "@/utils/async/appError";
import type { BatchCache } from "./BatchCache";
import { RowReader } from "./rows/RowReader";
import { forEachRowChunk } from "./text/rowChunks";
import { createSlicedFile } from "./text/slicedFile";

/** A channel's rows are released once it holds this many. */
const BATCH_ROW_COUNT = 5000;
/** Over all channels. A file with many has smaller batches. */
const MAX_PENDING_ROW_COUNT = 100_000;

/** Kept beside the previews, so that those stay serializable. */
export const batchCaches = new WeakMap<ReadPlan, BatchCache>();

/** Reads every row by `plan`. The preview and the import share this pass, so they cannot disagree. */
export async function scanLogFile(
  file: InputFile,
  plan: ReadPlan,
  control: TaskControl,
  handleBatch: LogBatchHandler,
): Promise<RowReader> {
  const reader = new RowReader(plan);
  async function releaseBatches(minRowCount: number) {
    for (const buffer of reader.devices.listBuffers()) {
      if (buffer.pendingCount < minRowCount) continue;
      assertNotAborted(control.signal);
      const batch = buffer.takeBatch();
      if (batch.columns.timestamps.length + batch.failedTimes.length > 0)
        await handleBatch(batch);
    }
  }
  await forEachRowChunk(file, plan, control, async (chunk) => {
    reader.readChunk(chunk);
    const channelCount = reader.devices.listBuffers().length;
    await releaseBatches(
      Math.min(BATCH_ROW_COUNT, MAX_PENDING_ROW_COUNT / channelCount),
    );
    return true;
  });
  await releaseBatches(1);
  return reader;
}

/**
 * Streams the records that `preview` describes, and awaits `handleBatch` before it reads on.
 * Each batch is in ascending time order, and no time occurs twice in a channel. The batches
 * themselves come in file order, which may be newest first.
 */
export async function readLogFile(
  file: InputFile,
  { plan, questions }: LogPreview,
  control: TaskControl,
  handleBatch: LogBatchHandler,
): Promise<void> {
  if (questions.length > 0)
    throw new Error(`preview.questions=[${questions}] must be empty`);
  const cache = batchCaches.get(plan);
  if (cache?.isComplete) await cache.replayBatches(control, handleBatch);
  else await scanLogFile(createSlicedFile(file), plan, control, handleBatch);
}
