import type { AppCore } from "@/service/appCore";

export type { PickedBackup } from "@/service/backup/backup.service";
export type { BackupHeader } from "@/service/backup/backupFormat";

export function createBackupFacade({ backups }: AppCore) {
  return backups;
}
