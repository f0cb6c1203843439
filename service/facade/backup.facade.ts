import type { AppCore } from "@/service/appCore";
import type {
  BackupIdentity,
  PickedBackup,
  RestoreOptions,
} from "@/types/backup/backup.types";
import { exposeReadOnly } from "@/utils/async/observable";

export function createBackupFacade({
  backups,
  restoreTracker,
  tasks,
}: AppCore) {
  return {
    unfinishedRestores: exposeReadOnly(restoreTracker.unfinishedRestores),
    skipRestore: (backup: BackupIdentity) => restoreTracker.skipRestore(backup),
    shareBackup: backups.shareBackup,
    confirmBackupSaved: backups.confirmBackupSaved,
    pickBackup: backups.pickBackup,
    /** Runs as the long task `restore`, and closes the file. */
    restoreBackup: ({ file }: PickedBackup, options?: RestoreOptions) =>
      tasks
        .runTask("restore", (control) =>
          backups.restoreBackup(file, control, options),
        )
        .finally(file.closeFile),
  };
}
