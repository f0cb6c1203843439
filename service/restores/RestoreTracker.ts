import {
  readSetting,
  readUnfinishedRestores,
  replaceUnfinishedRestores,
  writeSetting,
} from "@/service/database/setting.queries";
import type { BackupIdentity } from "@/types/backup/backup.types";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import { createObservable } from "@/utils/async/observable";

function isSameFile(first: BackupIdentity, second: BackupIdentity): boolean {
  return first.createdAt === second.createdAt && first.crc32 === second.crc32;
}

/** True if `backup` is the file `other`, or a later backup of the same installation. */
function coversBackup(backup: BackupIdentity, other: BackupIdentity): boolean {
  return (
    isSameFile(backup, other) ||
    (backup.installationId !== null &&
      backup.installationId === other.installationId &&
      backup.createdAt > other.createdAt)
  );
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

/**
 * Lists the backups of which this phone may hold only a part, until the rest arrives or the user skips it.
 * `inheritedRestores` are those that were unfinished on the phone that wrote `backup`.
 */
export class RestoreTracker {
  readonly unfinishedRestores = createObservable<BackupIdentity[]>([]);

  constructor(private readonly database: Database) {}

  async loadRestores(): Promise<void> {
    this.unfinishedRestores.setValue(
      await this.database.runRead(readUnfinishedRestores),
    );
  }

  markRestoreStarted(
    backup: BackupIdentity,
    inheritedRestores: BackupIdentity[],
  ): Promise<void> {
    return this.updateRestores(async (stored, sql) => {
      const added = [
        backup,
        ...(await filterMissingBackups(sql, inheritedRestores)),
      ];
      return [
        ...stored.filter(
          (other) => !added.some((each) => isSameFile(each, other)),
        ),
        ...added,
      ];
    });
  }

  markRestoreFinished(
    backup: BackupIdentity,
    inheritedRestores: BackupIdentity[],
  ): Promise<void> {
    // A phone that was restoring its own earlier backup did not hold all of that one.
    const lacksOwnData = inheritedRestores.some((inherited) =>
      coversBackup(backup, inherited),
    );
    const finishesRestore = lacksOwnData ? isSameFile : coversBackup;
    return this.updateRestores(async (stored, sql) => {
      if (!lacksOwnData)
        await writeSetting(
          sql,
          "finishedRestores",
          addBackup(await readFinishedRestores(sql), backup),
        );
      return stored.filter((other) => !finishesRestore(backup, other));
    });
  }

  skipRestore(backup: BackupIdentity): Promise<void> {
    return this.updateRestores(async (stored) =>
      stored.filter((other) => !isSameFile(backup, other)),
    );
  }

  private async updateRestores(
    transform: (
      stored: BackupIdentity[],
      sql: SqlConnection,
    ) => Promise<BackupIdentity[]>,
  ): Promise<void> {
    const updated = await this.database.runTransaction(async (sql) => {
      const backups = await transform(await readUnfinishedRestores(sql), sql);
      await replaceUnfinishedRestores(sql, backups);
      return backups;
    });
    this.unfinishedRestores.setValue(updated);
  }
}
