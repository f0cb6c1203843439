import { formatFileDate } from "@/service/export/fileName";
import { shareGeneratedFile } from "@/service/export/shareGeneratedFile";
import type { StorageContext } from "@/service/storageContext";
import type { TaskControl } from "@/types/common/task.types";
import type { FileService, InputFile } from "@/types/platform/services.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import type { BackupHeader } from "./backupFormat";
import { inspectBackup } from "./readBackup";
import { restoreBackup } from "./restoreBackup";
import { writeBackup } from "./writeBackup";

export interface PickedBackup {
  file: InputFile;
  header: BackupHeader;
}

export function createBackupService(
  storage: StorageContext,
  files: FileService,
) {
  return {
    /** Writes one file with everything but passwords, and opens the share sheet. */
    async shareBackup({ signal, onProgress }: TaskControl): Promise<void> {
      const createdAt = getCurrentTime();
      await shareGeneratedFile(files, {
        fileName: `Dewline_${formatFileDate(createdAt)}.dewline`,
        mimeType: "application/octet-stream",
        signal,
        generateContent: (writeBytes) =>
          writeBackup(storage, writeBytes, onProgress),
      });
      await storage.preferences.updatePreferences({ lastBackupAt: createdAt });
    },

    /** Lets the user pick a file and reads what it holds. The caller closes the file. */
    async pickBackup(): Promise<PickedBackup | null> {
      const file = await files.pickFile();
      if (!file) return null;
      try {
        return { file, header: (await inspectBackup(file)).header };
      } catch (error) {
        file.closeFile();
        throw error;
      }
    },

    restoreBackup: (file: InputFile, control: TaskControl) =>
      restoreBackup(storage, file, control),
  };
}
