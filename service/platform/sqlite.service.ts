import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import { ignoreError } from "@/utils/async/appError";

/** Calls must not overlap, because prepared statements are reused. `openDatabase` guarantees that. */
export async function openSqliteConnection(
  fileName = "dewline.db",
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  // The app has a fixed set of statements. Keeping them prepared saves two native round trips per call.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function finalizeStatement(sql: string): Promise<void> {
    // Finalizing repeats the error of a statement's last run.
    await statementsBySql.get(sql)?.finalizeAsync().catch(ignoreError);
    statementsBySql.delete(sql);
  }

  async function executeStatement<Row>(
    sql: string,
    parameters: SqlValue[] = [],
  ) {
    const statement =
      statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      return await statement.executeAsync<Row>(parameters);
    } catch (error) {
      await finalizeStatement(sql);
      throw error;
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) =>
      (await executeStatement(sql, parameters)).changes,
    queryRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await executeStatement<Row>(sql, parameters)).getAllAsync(),
    async close() {
      for (const sql of statementsBySql.keys()) await finalizeStatement(sql);
      await database.closeAsync();
    },
  };
}
