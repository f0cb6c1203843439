import type { SqlConnection, SqlValue } from "@/types/platform/database.types";

export const NO_ROW_LIMIT = -1;

/** Runs a query that returns exactly one row with one column. */
export async function queryValue<Value>(
  sql: SqlConnection,
  query: string,
  parameters?: SqlValue[],
): Promise<Value> {
  const [row] = await sql.queryRows<Record<string, Value>>(query, parameters);
  return Object.values(row)[0];
}

/** Runs a query whose column `json` holds JSON. The rows cross the native boundary as one value, or none when there are none. */
export async function queryJsonRows<Row>(
  sql: SqlConnection,
  query: string,
  parameters?: SqlValue[],
): Promise<Row[]> {
  const [row] = await sql.queryRows<{ items: string }>(
    `SELECT group_concat(json) AS items FROM (${query}) HAVING count(*) > 0`,
    parameters,
  );
  return row ? JSON.parse(`[${row.items}]`) : [];
}

interface BulkInsert {
  table: string;
  /** When given, fills the column `sensor_id` of every row. */
  sensorId?: number;
  columns: string[];
  rows: SqlValue[][];
  /** An upsert action. The default skips the conflicting row. */
  onConflict?: string;
}

/**
 * Inserts rows with one statement and one JSON parameter, since each call
 * costs several native round trips. Resolves to the number of changed rows.
 */
export async function insertRows(
  sql: SqlConnection,
  { table, sensorId, columns, rows, onConflict = "DO NOTHING" }: BulkInsert,
): Promise<number> {
  if (rows.length === 0) return 0;
  const names = [...columns];
  const values = columns.map((_column, index) => `value ->> ${index}`);
  const parameters: SqlValue[] = [JSON.stringify(rows)];
  if (sensorId !== undefined) {
    names.push("sensor_id");
    values.push("?2");
    parameters.push(sensorId);
  }
  // OFFSET keeps SQLite from flattening the subquery, which would render each row again for every column.
  // Without "WHERE true", SQLite parses ON CONFLICT as a join constraint.
  return sql.runStatement(
    `INSERT INTO ${table} (${names.join()})
     SELECT ${values.join()} FROM (SELECT value FROM json_each(?1) LIMIT -1 OFFSET 0) WHERE true ON CONFLICT ${onConflict}`,
    parameters,
  );
}

/** Replaces all rows of a table whose only column, `content`, holds JSON. */
export async function replaceJsonRows(
  sql: SqlConnection,
  table: string,
  items: object[],
): Promise<void> {
  await sql.runStatement(`DELETE FROM ${table}`);
  await insertRows(sql, {
    table,
    columns: ["content"],
    rows: items.map((item) => [JSON.stringify(item)]),
  });
}
