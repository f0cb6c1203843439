import { Database } from "node-sqlite3-wasm";
import type { SqlConnection } from "@/types/platform/database.types";

export function openNodeSqlite(filePath = ":memory:"): SqlConnection {
  const database = new Database(filePath);
  // This build has no shared memory, so WAL needs exclusive locking.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters) =>
      database.run(sql, parameters).changes,
    queryRows: async <Row>(sql: string, parameters = []) =>
      database.all(sql, parameters) as Row[],
    close: async () => database.close(),
  };
}
