import { createSliceTimer } from "./sliceTimer";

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
  const pauseIfDue = createSliceTimer(pause);
  for (;;) {
    const step = computation.next();
    if (step.done) return step.value;
    await pauseIfDue();
  }
}
