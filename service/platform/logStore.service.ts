import { File, Paths } from "expo-file-system";
import type { LogStore } from "@/types/platform/system.types";

/** The system excludes the cache from its backups. */
function getLogFile(name: string): File {
  return new File(Paths.cache, `${name}.log`);
}

export const fileLogStore: LogStore = {
  readLog(name) {
    const file = getLogFile(name);
    return file.exists ? file.textSync() : "";
  },
  writeLog: (name, text) => getLogFile(name).write(text),
};
