import { Database, type Statement } from "node-sqlite3-wasm";
import type { SqlConnection } from "@/types/platform/database.types";

export function openNodeSqlite(filePath = ":memory:"): SqlConnection {
  const database = new Database(filePath);
  // This build has no shared memory, so WAL needs exclusive locking.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  // Statements stay prepared, as they do on a phone.
  const statementsBySql = new Map<string, Statement>();

  async function executeStatement<Result>(
    sql: string,
    execute: (statement: Statement) => Result,
  ): Promise<Result> {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    try {
      return execute(statement);
    } catch (error) {
      statementsBySql.delete(sql);
      // Throws the same error again when it came from SQLite.
      statement.finalize();
      throw error;
    }
  }

  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: (sql, parameters) =>
      executeStatement(sql, (statement) => statement.run(parameters).changes),
    queryRows: <Row>(sql: string, parameters = []) =>
      executeStatement(sql, (statement) => statement.all(parameters) as Row[]),
    async close() {
      for (const statement of statementsBySql.values()) statement.finalize();
      statementsBySql.clear();
      database.close();
    },
  };
}
