import { createAbortError } from "./appError";

/** A timer that fires this late was suspended together with the app. */
const SUSPENSION_THRESHOLD_MS = 2000;

/**
 * Calls `onTimeout` after `timeoutMs` and returns a cancel function. A timer that
 * expired in the background restarts once, so that queued events are handled first.
 */
export function startTimeout(
  timeoutMs: number,
  onTimeout: () => void,
): () => void {
  const deadlineMs = Date.now() + timeoutMs;
  let timer = setTimeout(() => {
    if (Date.now() - deadlineMs > SUSPENSION_THRESHOLD_MS)
      timer = setTimeout(onTimeout, timeoutMs);
    else onTimeout();
  }, timeoutMs);
  return () => clearTimeout(timer);
}

interface TimeoutOptions {
  timeoutMs: number;
  createTimeoutError(): Error;
  signal?: AbortSignal;
}

/** Settles like `promise`, unless the timeout expires or the signal aborts first. */
export function awaitWithTimeout<Result>(
  promise: Promise<Result>,
  { timeoutMs, createTimeoutError, signal }: TimeoutOptions,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = startTimeout(timeoutMs, () =>
      rejectEarly(createTimeoutError()),
    );
    function releaseResources() {
      cancelTimeout();
      signal?.removeEventListener("abort", handleAbort);
    }
    function rejectEarly(error: Error) {
      releaseResources();
      reject(error);
    }
    function handleAbort() {
      rejectEarly(createAbortError());
    }
    signal?.addEventListener("abort", handleAbort);
    if (signal?.aborted) handleAbort();
    promise.finally(releaseResources).then(resolve, reject);
  });
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener("abort", () => resolve());
  });
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
