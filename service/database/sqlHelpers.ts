import type { SqlConnection, SqlValue } from "@/types/platform/database.types";

/** Runs a query that returns exactly one row with one column. */
export async function queryValue<Value>(
  sql: SqlConnection,
  query: string,
  parameters?: SqlValue[],
): Promise<Value> {
  const [row] = await sql.queryRows<Record<string, Value>>(query, parameters);
  return Object.values(row)[0];
}

interface BulkInsert {
  table: string;
  sensorId: number;
  columns: string[];
  rows: SqlValue[][];
  /** An upsert action. The default skips the conflicting row. */
  onConflict?: string;
}

/**
 * Inserts a sensor's rows with one statement and one JSON parameter, since each call
 * costs several native round trips. Resolves to the number of changed rows.
 */
export async function insertRows(
  sql: SqlConnection,
  { table, sensorId, columns, rows, onConflict = "DO NOTHING" }: BulkInsert,
): Promise<number> {
  if (rows.length === 0) return 0;
  const values = columns.map((_column, index) => `value ->> ${index}`);
  // Without "WHERE true", SQLite parses ON CONFLICT as a join constraint.
  return sql.runStatement(
    `INSERT INTO ${table} (sensor_id, ${columns.join()})
     SELECT ?, ${values.join()} FROM json_each(?) WHERE true ON CONFLICT ${onConflict}`,
    [sensorId, JSON.stringify(rows)],
  );
}

export async function deleteSensorRows(
  sql: SqlConnection,
  sensorId: number,
  tables: readonly string[],
): Promise<void> {
  for (const table of tables)
    await sql.runStatement(`DELETE FROM ${table} WHERE sensor_id = ?`, [
      sensorId,
    ]);
}
