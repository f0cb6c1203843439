import { readSetting, writeSetting } from "@/service/database/setting.queries";
import type { StorageContext } from "@/service/storageContext";
import type { BackupIdentity } from "@/types/backup/backup.types";
import type { SqlConnection } from "@/types/platform/database.types";

/** True if `backup` is the file `other`, or a later backup of the same installation. */
function coversBackup(backup: BackupIdentity, other: BackupIdentity): boolean {
  if (backup.installationId !== other.installationId) return false;
  if (backup.createdAt === other.createdAt) return backup.crc32 === other.crc32;
  return backup.installationId !== null && backup.createdAt > other.createdAt;
}

/** Keeps only the backups that no other one covers. */
function addBackup(
  backups: BackupIdentity[],
  added: BackupIdentity,
): BackupIdentity[] {
  if (backups.some((backup) => coversBackup(backup, added))) return backups;
  return [...backups.filter((backup) => !coversBackup(added, backup)), added];
}

async function readFinishedRestores(sql: SqlConnection) {
  return (await readSetting(sql, "finishedRestores")) ?? [];
}

/** Omits the backups that this phone wrote itself or has restored in full. */
async function filterMissingBackups(
  sql: SqlConnection,
  backups: BackupIdentity[],
): Promise<BackupIdentity[]> {
  const ownId = await readSetting(sql, "installationId");
  const finishedRestores = await readFinishedRestores(sql);
  return backups.filter(
    (backup) =>
      (ownId === null || backup.installationId !== ownId) &&
      !finishedRestores.some((finished) => coversBackup(finished, backup)),
  );
}

/** `inheritedRestores` are those that were unfinished on the phone that wrote `backup`. */
export async function markRestoreStarted(
  { database, preferences }: StorageContext,
  backup: BackupIdentity,
  inheritedRestores: BackupIdentity[],
): Promise<void> {
  const missingBackups = await database.runRead((sql) =>
    filterMissingBackups(sql, inheritedRestores),
  );
  await preferences.transformPreferences((stored) => ({
    ...stored,
    unfinishedRestores: [backup, ...missingBackups].reduce(
      addBackup,
      stored.unfinishedRestores ?? [],
    ),
  }));
}

export async function markRestoreFinished(
  { database, preferences }: StorageContext,
  backup: BackupIdentity,
): Promise<void> {
  await database.runTransaction(async (sql) =>
    writeSetting(
      sql,
      "finishedRestores",
      addBackup(await readFinishedRestores(sql), backup),
    ),
  );
  await preferences.transformPreferences((stored) => ({
    ...stored,
    unfinishedRestores: (stored.unfinishedRestores ?? []).filter(
      (unfinished) => !coversBackup(backup, unfinished),
    ),
  }));
}
