import type { Preferences } from "@/types/common/preferences.types";

export interface SystemService {
  /** The operating system's name and version. */
  description: string;
  /** Makes the system's own dialogs and pickers follow the app's theme. */
  setTheme(theme: Preferences["theme"]): void;
  /** Calls `listener` before an uncaught error ends the app. Returns a function that removes it. */
  addCrashListener(listener: (error: unknown) => void): () => void;
}

/** Keeps logs outside the database, whose failures they must record. Synchronous, for use during a crash. */
export interface LogStore {
  readLog(name: string): string;
  writeLog(name: string, text: string): void;
}
