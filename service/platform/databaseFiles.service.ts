import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { SqlConnection } from "@/types/platform/database.types";
import type { DatabaseFiles } from "@/types/platform/databaseFiles.types";
import {
  getDatabaseName,
  openSqliteConnection,
  parseGeneration,
} from "./sqlite.service";

const COPY_NAME = "dewline-copy.db";
const REPLACEMENT_NAME = "dewline-replacement.db";
const FIRST_BYTE_COUNT = 512;
/** SQLite's journals precede the main file, so that an interrupted deletion can be found and repeated. */
const FILE_SUFFIXES = ["-wal", "-shm", "-journal", ""];

/** expo-sqlite's default directory. */
function getDirectory(): Directory {
  return new Directory(Paths.document, "SQLite");
}

function getFile(name: string): File {
  return new File(getDirectory(), name);
}

function listSuffixes(name: string): string[] {
  return FILE_SUFFIXES.filter((suffix) => getFile(name + suffix).exists);
}

function deleteDatabase(name: string): void {
  for (const suffix of listSuffixes(name)) getFile(name + suffix).delete();
}

function listGenerations(): number[] {
  const directory = getDirectory();
  if (!directory.exists) return [];
  return directory.list().flatMap(({ name }) => parseGeneration(name) ?? []);
}

function findCurrentGeneration(): number {
  return Math.max(1, ...listGenerations());
}

function listDamagedGenerations(): number[] {
  const current = findCurrentGeneration();
  return listGenerations().filter((generation) => generation < current);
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

  hasDamagedFiles: () => listDamagedGenerations().length > 0,

  async deleteDamagedFiles() {
    for (const generation of listDamagedGenerations())
      deleteDatabase(getDatabaseName(generation));
  },
};
