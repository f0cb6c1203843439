import { waitForDelay } from "@/utils/async/timeout";

export const MAX_SLICE_MS = 40;

/** Returns a function that gives the event loop a turn once the current slice of work has lasted long enough. */
export function createSliceTimer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < MAX_SLICE_MS) return;
    await waitForDelay(0);
    sliceStartMs = Date.now();
  };
}
