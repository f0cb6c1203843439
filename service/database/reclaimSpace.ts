import type { SqlConnection } from "@/types/platform/database.types";
import { ignoreError } from "@/utils/async/appError";
import { queryValue } from "./sqlHelpers";

/** VACUUM cannot be sliced, and its time and space grow with the bytes still in use. */
const MAX_VACUUM_BYTES = 8_000_000;

/** Empties the write-ahead log, which holds earlier versions of changed pages. */
export function truncateLog(sql: SqlConnection): Promise<void> {
  return sql.executeScript("PRAGMA wal_checkpoint(TRUNCATE)");
}

/** Enables `auto_vacuum` in a file that version 1 created without it, once the file is small enough to be rewritten. */
async function enableAutoVacuum(sql: SqlConnection): Promise<void> {
  if (
    await queryValue<number>(sql, "SELECT auto_vacuum FROM pragma_auto_vacuum")
  )
    return;
  const usedBytes = await queryValue<number>(
    sql,
    "SELECT (page_count - freelist_count) * page_size FROM pragma_page_count, pragma_freelist_count, pragma_page_size",
  );
  if (usedBytes > MAX_VACUUM_BYTES) return;
  await sql.executeScript("PRAGMA auto_vacuum = FULL; VACUUM");
}

/** Returns the space of a deleted slice to the file system. Call it outside a transaction. */
export async function reclaimSpace(
  sql: SqlConnection,
  isLastSlice: boolean,
): Promise<void> {
  // A full disk can refuse the rewrite, but the deletion has succeeded.
  if (isLastSlice) await enableAutoVacuum(sql).catch(ignoreError);
  await truncateLog(sql);
}
