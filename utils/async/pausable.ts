import { createSliceTimer } from "./sliceTimer";

const SLICE_MS = 16;

/** A computation that yields wherever it may be paused. */
export type Pausable<Result> = Generator<void, Result, void>;

export function computeAtOnce<Result>(computation: Pausable<Result>): Result {
  for (;;) {
    const step = computation.next();
    if (step.done) return step.value;
  }
}

/** Awaits `pause` whenever a slice has lasted for about a frame. */
export async function computeInSlices<Result>(
  computation: Pausable<Result>,
  pause: () => Promise<unknown>,
): Promise<Result> {
  const pauseIfDue = createSliceTimer(pause, SLICE_MS);
  for (;;) {
    const step = computation.next();
    if (step.done) return step.value;
    await pauseIfDue();
  }
}
