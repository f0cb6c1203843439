/** Cancellation and progress reporting for a long-running operation. */
export interface TaskControl {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}
