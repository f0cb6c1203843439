import type { TaskControl } from "@/types/common/task.types";

const VERIFICATION_SHARE = 0.1;
const DATING_SHARE = 0.6;

/** Combines the phases of a restore, in which reading and dating alternate for each sensor, into one fraction. */
export function createRestoreProgress(
  backupVersion: number,
  onProgress: TaskControl["onProgress"],
) {
  // The records of version 1 keep their times.
  const datingShare = backupVersion === 1 ? 0 : DATING_SHARE;
  let readFraction = 0;
  let datedFraction = 0;

  function reportProgress(jobFraction: number): void {
    const undatedFraction = (readFraction - datedFraction) * (1 - jobFraction);
    onProgress(
      VERIFICATION_SHARE +
        (1 - VERIFICATION_SHARE) * readFraction -
        datingShare * undatedFraction,
    );
  }

  return {
    reportVerified: (fileFraction: number) =>
      onProgress(fileFraction * VERIFICATION_SHARE),
    reportRead(fileFraction: number): void {
      readFraction = fileFraction;
      reportProgress(0);
    },
    reportDated(jobFraction: number): void {
      if (jobFraction === 1) datedFraction = readFraction;
      reportProgress(jobFraction);
    },
  };
}
