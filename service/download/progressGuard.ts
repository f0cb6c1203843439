import { MAX_ATTEMPTS_WITHOUT_PROGRESS } from "@/constants/history";
import { AppError } from "@/utils/async/appError";

/**
 * Bounds a retry loop. Call the result after each incomplete attempt with a number
 * that grows as the transfer advances; it throws once that number has stalled.
 */
export function createProgressGuard(): (progress: number) => void {
  let maxProgress = -Infinity;
  let stalledAttemptCount = 0;
  return (progress) => {
    stalledAttemptCount = progress > maxProgress ? 0 : stalledAttemptCount + 1;
    maxProgress = Math.max(maxProgress, progress);
    if (stalledAttemptCount >= MAX_ATTEMPTS_WITHOUT_PROGRESS) {
      throw new AppError(
        "transferIncomplete",
        `progress stayed at ${maxProgress} for ${stalledAttemptCount} attempts`,
      );
    }
  };
}
