import { difference } from "d3-array";
import { openDatabase } from "@/service/database/database.service";
import { readSetting, writeSetting } from "@/service/database/setting.queries";
import { recordLogbookLoss } from "@/service/logbook/logbookLoss";
import { openStorage, type StorageContext } from "@/service/storageContext";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import type { PasswordStore, Services } from "@/types/platform/services.types";
import { ignoreError } from "@/utils/async/appError";
import { copyDatabase } from "./copyDatabase";
import { readDamagedDatabase } from "./damagedDatabase";
import { repairSalvagedData } from "./repairSalvagedData";
import { listCategories } from "./salvageReport";

/** Of the progress bar. The rest is the repair. */
const COPY_SHARE = 0.8;

/** The secure store cannot be listed, so "forget all" would never find a password whose id was lost. */
async function deleteUnlistedPasswords(
  { registry, preferences }: StorageContext,
  passwordStore: PasswordStore,
): Promise<void> {
  const deviceIds = registry.sensors.getValue().flatMap(({ keys }) => keys);
  const { rememberedPasswordIds } = preferences.current.getValue();
  for (const deviceId of difference(deviceIds, rememberedPasswordIds))
    await passwordStore.deletePassword(deviceId);
}

/** Repairs the copy, stores its report and closes it. */
async function finishReplacement(
  sql: SqlConnection,
  incompleteTables: string[] | null,
  passwordStore: PasswordStore,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const database = await openDatabase(sql);
  const report = {
    ...(await repairSalvagedData(database, incompleteTables ?? [], onProgress)),
    incompleteCategories: incompleteTables && listCategories(incompleteTables),
  };
  if (report.incompleteCategories?.includes("logbook") ?? true)
    await recordLogbookLoss(sql);
  // The data of an earlier restore may be among the lost rows.
  await writeSetting(sql, "finishedRestores", []);
  await writeSetting(sql, "salvageReport", report);
  // Only the main file is activated, and closing ignores a failed checkpoint.
  await sql.executeScript("PRAGMA wal_checkpoint(TRUNCATE)");
  // A replacement that does not open must not become the current file.
  const storage = await openStorage(sql);
  await deleteUnlistedPasswords(storage, passwordStore).catch(ignoreError);
  await storage.database.close();
}

/**
 * Replaces the closed, damaged database with a new file that holds all that reads, and a report.
 * The damaged file is kept, and stays the current one until the new file is finished.
 */
export async function salvageDatabase(
  services: Services,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const target = await services.databaseFiles.openReplacement();
  const releaseWakeLock = services.lifecycle.acquireWakeLock("salvage");
  try {
    const incompleteTables = await readDamagedDatabase(
      services,
      (source, sourceSchema) =>
        copyDatabase({
          source,
          sourceSchema,
          target,
          onProgress: (fraction) => onProgress(fraction * COPY_SHARE),
        }),
    );
    await finishReplacement(
      target,
      incompleteTables,
      services.passwordStore,
      (fraction) => onProgress(COPY_SHARE + fraction * (1 - COPY_SHARE)),
    );
  } catch (error) {
    // A failed `openStorage` has already closed it.
    await target.close().catch(ignoreError);
    throw error;
  } finally {
    releaseWakeLock();
  }
  await services.databaseFiles.activateReplacement();
}

/** The report is stored until it is dismissed, so that a kill cannot hide a loss. */
export function createRecoveryService(database: Database) {
  return {
    readReport: () =>
      database.runRead((sql) => readSetting(sql, "salvageReport")),
    dismissReport: () =>
      database.runTransaction((sql) =>
        writeSetting(sql, "salvageReport", null),
      ),
  };
}
