import { Mutex } from "async-mutex";
import { advanceLogbookRevision } from "@/service/database/places/logbookRevision";
import type {
  Database,
  SqlConnection,
  SqlOperation,
} from "@/types/platform/database.types";
import { AppError, ignoreError } from "@/utils/async/appError";
import { MIGRATIONS } from "./migrations";
import { runWithReadCache, type ReadCache } from "./readCache";
import { queryValue } from "./sqlHelpers";

async function runInTransaction<Result>(
  sql: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await sql.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await operation(sql);
    await sql.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After a full disk, SQLite has already rolled back and rejects this statement.
    await sql.executeScript("ROLLBACK").catch(ignoreError);
    advanceLogbookRevision();
    throw error;
  }
}

/** Only reads, so that a newer or damaged file stays byte-identical. */
async function readSupportedVersion(
  sql: SqlConnection,
  latestVersion: number,
): Promise<number> {
  const tableCount = await queryValue<number>(
    sql,
    "SELECT count(*) FROM sqlite_schema",
  );
  const version = await queryValue<number>(sql, "PRAGMA user_version");
  if (version > latestVersion) {
    throw new AppError(
      "databaseTooNew",
      `user_version=${version} exceeds latestVersion=${latestVersion}`,
    );
  }
  const isNewFile = version === 0 && tableCount === 0;
  const isVersionedFile = version > 0 && tableCount > 0;
  if (!isNewFile && !isVersionedFile) {
    throw new AppError(
      "databaseDamaged",
      `user_version=${version} is inconsistent with tableCount=${tableCount}`,
    );
  }
  return version;
}

/** Verifies the schema version, migrates in one transaction and returns serialized access. */
export async function openDatabase(
  sql: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  try {
    const version = await readSupportedVersion(sql, migrations.length);
    // Only a file without tables can be given this mode.
    if (version === 0) await sql.executeScript("PRAGMA auto_vacuum = FULL");
    await sql.executeScript(
      `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
       PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY`,
    );
    if (version < migrations.length) {
      const script = [
        ...migrations.slice(version),
        `PRAGMA user_version = ${migrations.length}`,
      ].join(";\n");
      await runInTransaction(sql, () => sql.executeScript(script));
    }
  } catch (error) {
    await sql.close().catch(ignoreError);
    throw error;
  }

  advanceLogbookRevision();

  const readCache: ReadCache = new Map();
  const accessMutex = new Mutex();
  const writeMutex = new Mutex();
  let syncMode = "FULL";

  async function setSyncMode(mode: "FULL" | "NORMAL"): Promise<void> {
    if (mode === syncMode) return;
    await sql.executeScript(`PRAGMA synchronous = ${mode}`);
    syncMode = mode;
  }

  return {
    runRead: (operation) =>
      accessMutex.runExclusive(() =>
        runWithReadCache(sql, readCache, operation),
      ),
    runTransaction: (operation, { isDurable = true } = {}) =>
      writeMutex.runExclusive(() =>
        accessMutex.runExclusive(async () => {
          readCache.clear();
          await setSyncMode(isDurable ? "FULL" : "NORMAL");
          return runInTransaction(sql, operation);
        }),
      ),
    runWithoutWrites: (operation) => writeMutex.runExclusive(operation),
    close: () =>
      writeMutex.runExclusive(() =>
        accessMutex.runExclusive(() => sql.close()),
      ),
  };
}
