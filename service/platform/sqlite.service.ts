import {
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from "expo-sqlite";
import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import { ignoreError } from "@/utils/async/appError";

/** Each salvage starts a new generation, and leaves the damaged file under its name. */
export function getDatabaseName(generation: number): string {
  return generation === 1 ? "dewline.db" : `dewline-${generation}.db`;
}

/** The inverse of `getDatabaseName`. Returns null for any other file. */
export function parseGeneration(fileName: string): number | null {
  const match = /^dewline(?:-(\d+))?\.db$/.exec(fileName);
  return match && Number(match[1] ?? 1);
}

/** Calls must not overlap, because prepared statements are reused. `openDatabase` guarantees that. */
export async function openSqliteConnection(
  fileName = getDatabaseName(1),
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  // The app has a fixed set of statements. Keeping them prepared saves two native round trips per call.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function finalizeStatement(sql: string): Promise<void> {
    // Finalizing repeats the error of a statement's last run.
    await statementsBySql.get(sql)?.finalizeAsync().catch(ignoreError);
    statementsBySql.delete(sql);
  }

  async function executeStatement<Row, Result>(
    sql: string,
    parameters: SqlValue[],
    readResult: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ): Promise<Result> {
    const statement =
      statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      return await readResult(await statement.executeAsync<Row>(parameters));
    } catch (error) {
      await finalizeStatement(sql);
      throw error;
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: (sql, parameters = []) =>
      executeStatement(sql, parameters, async ({ changes }) => changes),
    queryRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      executeStatement<Row, Row[]>(sql, parameters, (result) =>
        result.getAllAsync(),
      ),
    async close() {
      for (const sql of statementsBySql.keys()) await finalizeStatement(sql);
      await database.closeAsync();
    },
  };
}
