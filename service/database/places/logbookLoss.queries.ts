import { insertRows, queryJsonRows } from "@/service/database/sqlHelpers";
import type { LogbookLoss } from "@/types/place/logbook.types";
import type { SqlConnection } from "@/types/platform/database.types";

export function readLogbookLosses(sql: SqlConnection): Promise<LogbookLoss[]> {
  return queryJsonRows(sql, "SELECT content AS json FROM logbook_loss");
}

export async function replaceLogbookLosses(
  sql: SqlConnection,
  losses: LogbookLoss[],
): Promise<void> {
  await sql.runStatement("DELETE FROM logbook_loss");
  await insertRows(sql, {
    table: "logbook_loss",
    columns: ["content"],
    rows: losses.map((loss) => [JSON.stringify(loss)]),
  });
}
