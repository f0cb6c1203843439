import { waitForDelay } from "@/utils/async/timeout";

/** A timer can wait for a whole frame on a phone, so its slices are long. */
const TIMER_SLICE_MS = 40;

/** Returns a function that calls `pause` once the current slice of work has lasted `sliceMs`. */
export function createSliceTimer(
  pause: () => Promise<unknown> = () => waitForDelay(0),
  sliceMs = TIMER_SLICE_MS,
): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < sliceMs) return;
    await pause();
    sliceStartMs = Date.now();
  };
}
