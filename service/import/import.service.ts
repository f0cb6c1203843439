import { Mutex } from "async-mutex";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import type { StorageContext } from "@/service/storageContext";
import type { TaskService } from "@/service/tasks/task.service";
import type { PickedLogFile } from "@/types/import/import.types";
import type { FileService } from "@/types/platform/services.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { findEarlierPlaceIds } from "./earlierImports";
import { importLogFile } from "./importLogFile";
import { inspectLogFile } from "./inspectLogFile";
import { isUnverifiedCsv } from "./layout/ownCsv";

export function createImportService(
  storage: StorageContext,
  files: FileService,
  tasks: TaskService,
) {
  return {
    /** Lets the user pick a logger's export. Resolves to null when they cancel. The caller closes the file. */
    async pickLogFile(): Promise<PickedLogFile | null> {
      const file = await files.pickFile();
      if (!file) return null;
      // An import outlives its screen, so closing must wait for it.
      const mutex = new Mutex();
      return {
        name: file.name,
        inspectFile: (options, control) =>
          mutex.runExclusive(async () => {
            const latestTime = getCurrentTime() + CLOCK_TOLERANCE_SECONDS;
            const preview = await inspectLogFile(
              file,
              { ...options, latestTime },
              control,
            );
            const earlierPlaceIds = await storage.database.runRead((sql) =>
              findEarlierPlaceIds(sql, file.name, preview.channels),
            );
            const isUnverified = isUnverifiedCsv(
              file.name,
              preview.plan.headerCells,
            );
            return { ...preview, earlierPlaceIds, isUnverified };
          }),
        importFile: (preview, targets) =>
          tasks.runTask("import", (control) =>
            mutex.runExclusive(() =>
              importLogFile(storage, { file, preview, targets }, control),
            ),
          ),
        closeFile: () => mutex.runExclusive(file.closeFile),
      };
    },
  };
}
