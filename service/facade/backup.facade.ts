import type { AppCore } from "@/service/appCore";
import type { PickedBackup, RestoreOptions } from "@/types/backup/backup.types";

export function createBackupFacade({ backups, tasks }: AppCore) {
  return {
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
