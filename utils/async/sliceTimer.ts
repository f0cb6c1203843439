import { waitForDelay } from "@/utils/async/timeout";

const MAX_SLICE_MS = 40;

/** Returns a function that calls `pause` once the current slice of work has lasted long enough. */
export function createSliceTimer(
  pause: () => Promise<unknown> = () => waitForDelay(0),
): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < MAX_SLICE_MS) return;
    await pause();
    sliceStartMs = Date.now();
  };
}
