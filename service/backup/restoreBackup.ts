import { readRecordTotal } from "@/service/database/historyInfo.queries";
import type { StorageContext } from "@/service/storageContext";
import type { RestoreOutcome } from "@/types/backup/backup.types";
import type { TaskControl } from "@/types/common/task.types";
import type { InputFile } from "@/types/platform/services.types";
import { assertNotAborted, hasErrorCode } from "@/utils/async/appError";
import { BackupMerger } from "./BackupMerger";
import { inspectBackup } from "./inspectBackup";
import { forEachBackupLine } from "./readBackup";
import { verifyBackup } from "./verifyBackup";

/** The part of the progress bar that verification takes. */
const VERIFICATION_FRACTION = 0.1;

/** Verifies the whole file, then merges it. Merging is idempotent, so an interrupted restore can be repeated. */
export async function restoreBackup(
  { database, registry, jobs }: StorageContext,
  file: InputFile,
  { signal, onProgress }: TaskControl,
): Promise<RestoreOutcome> {
  const backup = await inspectBackup(file);
  await verifyBackup(backup, {
    signal,
    onProgress: (fraction) => onProgress(fraction * VERIFICATION_FRACTION),
  });

  const initialRecordCount = await database.runRead(readRecordTotal);
  const merger = new BackupMerger(registry);
  let isComplete = true;
  try {
    await forEachBackupLine(backup, async ({ items, readFraction }) => {
      assertNotAborted(signal);
      for (const item of items) await merger.mergeItem(item);
      onProgress(
        VERIFICATION_FRACTION + readFraction * (1 - VERIFICATION_FRACTION),
      );
    });
    await merger.finishSensor();
  } catch (error) {
    if (!hasErrorCode(error, "cancelled")) throw error;
    isComplete = false;
  }
  await jobs.runAllQueues();
  const recordCount = await database.runRead(readRecordTotal);

  return {
    isComplete,
    addedRecordCount: Math.max(0, recordCount - initialRecordCount),
    restoredSensorCount: merger.restoredSensorCount,
    sensorCount: backup.header.sensorCount,
  };
}
