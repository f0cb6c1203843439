import { storeNotes } from "@/service/excursions/storeNotes";
import {
  importExcludedRecords,
  importLimitChanges,
  importRecords,
  type ImportSource,
} from "@/service/history/importHistory";
import {
  mergeProfile,
  resolveSensorId,
} from "@/service/sensors/sensorIdentity";
import type { StorageContext } from "@/service/storageContext";
import type { TaskControl } from "@/types/common/task.types";
import type { InputFile } from "@/types/platform/services.types";
import { assertNotAborted } from "@/utils/async/appError";
import { waitForDelay } from "@/utils/async/timeout";
import type { BackupEntry } from "./backupFormat";
import { forEachBackupEntry } from "./readBackup";

/** The part of the progress bar that verification takes. */
const VERIFICATION_FRACTION = 0.1;

function createEntryImporter({ registry, preferences }: StorageContext) {
  // Set by each `sensor` entry, for the entries that follow it.
  let sensorId = 0;
  let source: ImportSource = { familyId: "", isSpotData: false };

  /** Resolves to the number of records added. Each entry is one transaction. */
  return async function importEntry(entry: BackupEntry): Promise<number> {
    if (entry.type === "records") {
      return registry.updateHistory(sensorId, (sql) =>
        importRecords(sql, sensorId, entry.columns, source),
      );
    }
    if (entry.type === "header") {
      await preferences.transformPreferences((stored) => ({
        ...entry.preferences,
        ...stored,
      }));
    } else if (entry.type === "sensor") {
      source = {
        familyId: entry.profile.familyId,
        isSpotData: entry.isSpotData,
      };
      sensorId = await registry.updateSensors(async (sql) => {
        const profile = { ...entry.profile, isFromBackup: true };
        const matchedId = await resolveSensorId(sql, entry.keys, profile);
        await mergeProfile(sql, matchedId, profile);
        return matchedId;
      });
      await registry.updateHistory(sensorId, (sql) =>
        importLimitChanges(sql, sensorId, entry.limitChanges),
      );
    } else if (entry.type === "notes") {
      await registry.updateHistory(sensorId, (sql) =>
        storeNotes(sql, sensorId, entry.notes),
      );
    } else if (entry.type === "excluded") {
      await registry.updateHistory(sensorId, (sql) =>
        importExcludedRecords(sql, sensorId, entry.records),
      );
    }
    return 0;
  };
}

/**
 * Verifies the whole file, then merges it. Every merge step is idempotent, so an interrupted
 * restore can be repeated. Resolves to the number of records added.
 */
export async function restoreBackup(
  storage: StorageContext,
  file: InputFile,
  { signal, onProgress }: TaskControl,
): Promise<number> {
  await forEachBackupEntry(file, async (_entry, fraction) => {
    onProgress(fraction * VERIFICATION_FRACTION);
    // File reads are synchronous on a phone, so the event loop needs a turn to draw and take taps.
    await waitForDelay(0);
    assertNotAborted(signal);
  });

  const importEntry = createEntryImporter(storage);
  let addedCount = 0;
  await forEachBackupEntry(file, async (entry, fraction) => {
    assertNotAborted(signal);
    addedCount += await importEntry(entry);
    onProgress(VERIFICATION_FRACTION + fraction * (1 - VERIFICATION_FRACTION));
  });
  return addedCount;
}
