import { File, FileMode, Paths } from "expo-file-system";
import type { SqlConnection } from "@/types/platform/database.types";
import type { DatabaseFiles } from "@/types/platform/databaseFiles.types";
import { getDatabaseName, openSqliteConnection } from "./sqlite.service";

const COPY_NAME = "dewline-copy.db";
const REPLACEMENT_NAME = "dewline-replacement.db";
const FIRST_BYTE_COUNT = 512;
/** A database is its main file together with SQLite's journals. */
const FILE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

/** In expo-sqlite's default directory. */
function getFile(name: string): File {
  return new File(Paths.document, "SQLite", name);
}

function listSuffixes(name: string): string[] {
  return FILE_SUFFIXES.filter((suffix) => getFile(name + suffix).exists);
}

function deleteDatabase(name: string): void {
  for (const suffix of listSuffixes(name)) getFile(name + suffix).delete();
}

function findCurrentGeneration(): number {
  let generation = 1;
  while (getFile(getDatabaseName(generation + 1)).exists) generation++;
  return generation;
}

export function openCurrentDatabase(): Promise<SqlConnection> {
  return openSqliteConnection(getDatabaseName(findCurrentGeneration()));
}

export const databaseFiles: DatabaseFiles = {
  async openCopyWithHeader(buildHeader) {
    const name = getDatabaseName(findCurrentGeneration());
    deleteDatabase(COPY_NAME);
    for (const suffix of listSuffixes(name))
      await getFile(name + suffix).copy(getFile(COPY_NAME + suffix));
    const handle = getFile(COPY_NAME).open(FileMode.ReadWrite);
    const header = buildHeader(handle.readBytes(FIRST_BYTE_COUNT));
    handle.offset = 0;
    handle.writeBytes(header);
    handle.close();
    const sql = await openSqliteConnection(COPY_NAME);
    return {
      ...sql,
      close: () => sql.close().finally(() => deleteDatabase(COPY_NAME)),
    };
  },

  async openReplacement() {
    deleteDatabase(REPLACEMENT_NAME);
    return openSqliteConnection(REPLACEMENT_NAME);
  },

  activateReplacement: () =>
    getFile(REPLACEMENT_NAME).move(
      getFile(getDatabaseName(findCurrentGeneration() + 1)),
    ),
};
