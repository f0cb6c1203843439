import { Database } from "node-sqlite3-wasm";

const idleDatabases = [];

/** Unlike the phone's connection, this one compiles each statement only once. */
function openDatabase() {
  const database = new Database();
  const statements = new Map();
  const appliedPragmas = new Set();

  function executeStatement(sql, method, parameters) {
    // This build of SQLite compiles `column = ?` again for each bound value. The unary plus changes no result.
    const statement =
      statements.get(sql) ?? database.prepare(sql.replaceAll("= ?", "= +?"));
    // A statement that has failed cannot be bound again.
    statements.set(sql, undefined);
    const result = statement[method](parameters);
    statements.set(sql, statement);
    return result;
  }
  return {
    async executeScript(sql) {
      // A repeated PRAGMA changes nothing, but would invalidate the compiled statements.
      if (appliedPragmas.has(sql)) return;
      if (sql.startsWith("PRAGMA")) appliedPragmas.add(sql);
      database.exec(sql);
    },
    runStatement: async (sql, parameters) =>
      executeStatement(sql, "run", parameters).changes,
    queryRows: async (sql, parameters) =>
      executeStatement(sql, "all", parameters),
  };
}

/** Reuses a database where it can: creating the schema costs more than a trial does. */
export function acquireDatabase() {
  return idleDatabases.pop() ?? openDatabase();
}

export async function releaseDatabase(sql) {
  const tables = await sql.queryRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC",
  );
  for (const { name } of tables)
    await sql.runStatement(`DELETE FROM "${name}"`);
  idleDatabases.push(sql);
}
