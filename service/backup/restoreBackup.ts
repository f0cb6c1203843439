import { readRecordTotal } from "@/service/database/records/historyInfo.queries";
import {
  countDownloadedRecords,
  countSpotReadings,
} from "@/service/database/records/receivedRecord.queries";
import { narrowLogbookLosses } from "@/service/logbook/logbookLoss";
import {
  createEntryRenumberer,
  readTrustedTime,
  renumberStoredEntries,
} from "@/service/logbook/renumberEntries";
import { filterRoundPlaces } from "@/service/places/inheritMembership";
import { discardStagedHistories } from "@/service/sensors/stagedHistories";
import type { StorageContext } from "@/service/storageContext";
import type {
  RestoreOptions,
  RestoreOutcome,
} from "@/types/backup/backup.types";
import type { TaskControl } from "@/types/common/task.types";
import type { Database } from "@/types/platform/database.types";
import type { InputFile } from "@/types/platform/services.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import {
  assertNotAborted,
  hasErrorCode,
  ignoreError,
} from "@/utils/async/appError";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { BackupMerger } from "./BackupMerger";
import { inspectBackup } from "./inspectBackup";
import { forEachBackupLine } from "./readBackup";
import { createRestoreProgress } from "./restoreProgress";
import { verifyBackup } from "./verifyBackup";

/** Reads a total that only the restore raises, although downloads and spot readings go on beside it. */
function readRestoreTotal(
  database: Database,
  backupCreatedAt: UnixSeconds,
): Promise<number> {
  return database.runRead(async (sql) => {
    const sinceBackup = { from: backupCreatedAt + 1, to: getCurrentTime() };
    return (
      (await readRecordTotal(sql)) -
      (await countDownloadedRecords(sql)) -
      (await countSpotReadings(sql, sinceBackup))
    );
  });
}

/** Deletes the staged records and dates the others. After a failure, the next start does both. */
async function finishMerge(storage: StorageContext): Promise<void> {
  await discardStagedHistories(storage).catch(ignoreError);
  await storage.jobs.runAllQueues();
}

/** Verifies the whole file, then merges it. Merging is idempotent, so an interrupted restore can be repeated. */
export async function restoreBackup(
  storage: StorageContext,
  file: InputFile,
  { signal, onProgress }: TaskControl,
  { isClockConfirmed = false }: RestoreOptions = {},
): Promise<RestoreOutcome> {
  const { database, registry, placeRegistry, jobs, restoreTracker } = storage;
  const backup = await inspectBackup(file);
  const { installationId, createdAt, unfinishedRestores } = backup.header;
  const identity = { installationId, createdAt, crc32: backup.trailer.crc32 };
  const progress = createRestoreProgress(backup.header.version, onProgress);
  await verifyBackup(backup, { signal, onProgress: progress.reportVerified });

  // An interrupted deletion would otherwise go on to delete what this restore adds.
  await jobs.runAllQueues();
  // Records arrive before the logbook that places and judges them, so a kill must not go unnoticed.
  await restoreTracker.markRestoreStarted(identity, unfinishedRestores);
  const initialTotal = await readRestoreTotal(database, createdAt);
  const now = await database.runRead((sql) =>
    readTrustedTime(sql, createdAt, isClockConfirmed),
  );
  await registry.updateSensors((sql) => renumberStoredEntries(sql, now));
  const merger = new BackupMerger(
    registry,
    filterRoundPlaces(placeRegistry.places.getValue(), registry),
    createEntryRenumberer(now),
    progress.reportDated,
  );
  let isComplete = true;
  try {
    await forEachBackupLine(backup, async ({ items, readFraction }) => {
      assertNotAborted(signal);
      for (const item of items) await merger.mergeItem(item);
      progress.reportRead(readFraction);
    });
    await merger.finishSensor();
    await registry.updateSensors((sql) => narrowLogbookLosses(sql, identity));
    await restoreTracker.markRestoreFinished(identity, unfinishedRestores);
    progress.reportDated(1);
  } catch (error) {
    if (!hasErrorCode(error, "cancelled")) {
      await finishMerge(storage).catch(ignoreError);
      throw error;
    }
    isComplete = false;
  }
  await finishMerge(storage);
  const finalTotal = await readRestoreTotal(database, createdAt);

  return {
    isComplete,
    addedRecordCount: Math.max(0, finalTotal - initialTotal),
    restoredSensorCount: merger.restoredSensorCount,
    sensorCount: backup.header.sensorCount,
  };
}
