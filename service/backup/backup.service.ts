import { formatFileDate } from "@/service/export/fileName";
import { shareGeneratedFile } from "@/service/export/shareGeneratedFile";
import { findClockConflict } from "@/service/logbook/renumberEntries";
import type { StorageContext } from "@/service/storageContext";
import type { PickedBackup, RestoreOptions } from "@/types/backup/backup.types";
import type { TaskControl } from "@/types/common/task.types";
import type { FileService, InputFile } from "@/types/platform/services.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { inspectBackup } from "./inspectBackup";
import { restoreBackup } from "./restoreBackup";
import { writeBackup } from "./writeBackup";

export function createBackupService(
  storage: StorageContext,
  files: FileService,
) {
  return {
    /** Writes one file without passwords or personal settings, and opens the share sheet. Resolves to its time. */
    async shareBackup({
      signal,
      onProgress,
    }: TaskControl): Promise<UnixSeconds> {
      const createdAt = getCurrentTime();
      await shareGeneratedFile(files, {
        fileName: `Dewline_${formatFileDate(createdAt)}.dewline`,
        mimeType: "application/octet-stream",
        signal,
        generateContent: (writeBytes) =>
          writeBackup(storage, { writeBytes, onProgress }),
      });
      return createdAt;
    },

    /** The share sheet does not report whether a file was saved, so only the user can confirm it. */
    confirmBackupSaved: (createdAt: UnixSeconds) =>
      storage.preferences.updatePreferences({ lastBackupAt: createdAt }),

    /** Lets the user pick a file and reads what it holds. The caller closes the file. */
    async pickBackup(): Promise<PickedBackup | null> {
      const file = await files.pickFile();
      if (!file) return null;
      try {
        const { header, trailer } = await inspectBackup(file);
        const { createdAt, sensorCount, recordCount, noteCount = 0 } = header;
        const entryCount = trailer.entryCount ?? noteCount;
        const conflictingTime = await storage.database.runRead((sql) =>
          findClockConflict(sql, createdAt),
        );
        return {
          file,
          createdAt,
          sensorCount,
          recordCount,
          entryCount,
          conflictingTime,
        };
      } catch (error) {
        file.closeFile();
        throw error;
      }
    },

    restoreBackup: (
      file: InputFile,
      control: TaskControl,
      options?: RestoreOptions,
    ) => restoreBackup(storage, file, control, options),
  };
}
