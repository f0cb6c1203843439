import { MAX_SLICE_MS } from "./sliceTimer";

/** A computation that yields wherever it may be paused. */
export type Pausable<Result> = Generator<void, Result, void>;

export function computeAtOnce<Result>(computation: Pausable<Result>): Result {
  for (;;) {
    const step = computation.next();
    if (step.done) return step.value;
  }
}

/** Awaits `pause` whenever a slice has lasted long enough. */
export async function computeInSlices<Result>(
  computation: Pausable<Result>,
  pause: () => Promise<unknown>,
): Promise<Result> {
  for (let sliceStartMs = Date.now(); ;) {
    const step = computation.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartMs < MAX_SLICE_MS) continue;
    await pause();
    sliceStartMs = Date.now();
  }
}
