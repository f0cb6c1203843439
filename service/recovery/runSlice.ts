import type { Database, SqlOperation } from "@/types/platform/database.types";

/** An interrupted recovery starts again, so only its last transaction waits for the disk. */
export function runSlice<Result>(
  database: Database,
  operation: SqlOperation<Result>,
): Promise<Result> {
  return database.runTransaction(operation, { isDurable: false });
}
