import { Mutex } from "async-mutex";
import { range } from "d3-array";
import { deleteDatabaseAsync } from "expo-sqlite";
import {
  getDatabaseName,
  openSqliteConnection,
} from "@/service/platform/sqlite.service";
import type { SqlConnection } from "@/types/platform/database.types";
import type { DatabaseFiles } from "@/types/platform/databaseFiles.types";
import { createLazyGetter } from "@/utils/async/lazy";
import { waitForDelay } from "@/utils/async/timeout";

const POLL_INTERVAL_MS = 50;
const GENERATION_KEY = "databaseGeneration";
const OLDEST_GENERATION_KEY = "oldestDatabaseGeneration";

function readGeneration(key = GENERATION_KEY): number {
  return Number(localStorage.getItem(key) ?? 1);
}

function listDamagedGenerations(): number[] {
  return range(readGeneration(OLDEST_GENERATION_KEY), readGeneration());
}

async function areDatabaseFilesWritable(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle("expo-sqlite", {
    create: true,
  });
  try {
    for await (const handle of directory.values()) {
      if (handle instanceof FileSystemFileHandle)
        await (await handle.createWritable()).abort();
    }
    return true;
  } catch {
    return false;
  }
}

/** Only one page can hold the files, and a closed page's worker releases them late. */
const acquireDatabaseFiles = createLazyGetter(async () => {
  await new Promise((onAcquired) => {
    // The inner promise never settles, so the lock is held for the life of the page.
    void navigator.locks.request(
      "dewline-database",
      () => new Promise(() => onAcquired(undefined)),
    );
  });
  while (!(await areDatabaseFilesWritable()))
    await waitForDelay(POLL_INTERVAL_MS);
});

/** Loading a scenario restarts the app, whose new connection must wait for the old one to close. */
const connectionMutex = new Mutex();

export async function openBrowserDatabase(): Promise<SqlConnection> {
  await acquireDatabaseFiles();
  const releaseMutex = await connectionMutex.acquire();
  try {
    const connection = await openSqliteConnection(
      getDatabaseName(readGeneration()),
    );
    return {
      ...connection,
      close: () => connection.close().finally(releaseMutex),
    };
  } catch (error) {
    releaseMutex();
    throw error;
  }
}

export const browserDatabaseFiles: DatabaseFiles = {
  // The worker holds the files exclusively, so a browser cannot replace a header.
  openCopyWithHeader: openBrowserDatabase,
  async openReplacement() {
    const name = getDatabaseName(readGeneration() + 1);
    await deleteDatabaseAsync(name);
    return openSqliteConnection(name);
  },
  activateReplacement: async () =>
    localStorage.setItem(GENERATION_KEY, String(readGeneration() + 1)),
  hasDamagedFiles: () => listDamagedGenerations().length > 0,
  async deleteDamagedFiles() {
    for (const generation of listDamagedGenerations())
      await deleteDatabaseAsync(getDatabaseName(generation));
    localStorage.setItem(OLDEST_GENERATION_KEY, String(readGeneration()));
  },
};
