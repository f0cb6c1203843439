// The revision identifies the logbook's content on one connection. It is random and rolls
// back with its transaction, so a state that was never committed is never reused.
import type { SqlConnection } from "@/types/platform/database.types";
import { queryValue } from "./sqlHelpers";

export function createRevisionTable(sql: SqlConnection): Promise<void> {
  return sql.executeScript(
    "CREATE TEMP TABLE IF NOT EXISTS logbook_revision AS SELECT hex(randomblob(8)) AS revision",
  );
}

export function readRevision(sql: SqlConnection): Promise<string> {
  return queryValue(sql, "SELECT revision FROM logbook_revision");
}

export async function renewRevision(sql: SqlConnection): Promise<void> {
  await sql.runStatement(
    "UPDATE logbook_revision SET revision = hex(randomblob(8))",
  );
}
