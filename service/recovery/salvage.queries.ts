import * as v from "valibot";
import { queryValue } from "@/service/database/sqlHelpers";
import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import { getErrorCode } from "@/utils/async/appError";
import type { Direction } from "./probeKeys";

export type TableRow = Record<string, SqlValue>;

interface Column {
  name: string;
  type: string;
}

interface TableLayout {
  name: string;
  columns: Column[];
  /** The columns that order the table's own B-tree. */
  keyColumns: Column[];
}

/** Both bounds are exclusive. Null is the end of the table. */
export interface KeyRange {
  from: SqlValue[] | null;
  to: SqlValue[] | null;
  direction: Direction;
}

const ROWID_COLUMN = { name: "rowid", type: "INTEGER" };
const JSON_START_PATTERN = /^(\[?\{"|\[\[)/;
const JSON_SCHEMA = v.pipe(v.string(), v.parseJson());
const VALUE_TYPES: Partial<Record<string, string>> = {
  INTEGER: "number",
  REAL: "number",
  TEXT: "string",
};

/** A `catch` handler. Any other failure, such as a full disk, must not pass for lost data. */
export function ignoreDamage(error: unknown): null {
  if (getErrorCode(error) === "databaseDamaged") return null;
  throw error;
}

export async function readTableLayout(
  sql: SqlConnection,
  name: string,
): Promise<TableLayout> {
  const columns = await sql.queryRows<Column & { pk: number }>(
    "SELECT name, type, pk FROM pragma_table_info(?) ORDER BY pk",
    [name],
  );
  const isWithoutRowid = await queryValue<number>(
    sql,
    "SELECT wr FROM pragma_table_list(?)",
    [name],
  );
  return isWithoutRowid
    ? { name, columns, keyColumns: columns.filter(({ pk }) => pk > 0) }
    : { name, columns: [ROWID_COLUMN, ...columns], keyColumns: [ROWID_COLUMN] };
}

function listNames(columns: Column[]): string {
  return columns.map(({ name }) => `"${name}"`).join();
}

function listPlaceholders(values: unknown[]): string {
  return `(${values.map(() => "?").join()})`;
}

function isValidValue(value: SqlValue, columnType: string): boolean {
  if (value === null) return true;
  if (typeof value !== (VALUE_TYPES[columnType] ?? typeof value)) return false;
  return (
    typeof value !== "string" ||
    !JSON_START_PATTERN.test(value) ||
    v.is(JSON_SCHEMA, value)
  );
}

/** SQLite has no checksums, and can return an overwritten row without an error. */
function isWellFormed(
  row: TableRow,
  { columns, keyColumns }: TableLayout,
): boolean {
  return (
    keyColumns.every(({ name }) => row[name] !== null) &&
    columns.every(({ name, type }) => isValidValue(row[name], type))
  );
}

/** Resolves to null when the read meets damage. */
export async function readRows(
  sql: SqlConnection,
  table: TableLayout,
  { from, to, direction }: KeyRange,
  maxCount: number,
): Promise<TableRow[] | null> {
  const { name, columns, keyColumns } = table;
  const [lowerKey, upperKey] = direction > 0 ? [from, to] : [to, from];
  const buildBound = (operator: string, key: SqlValue[] | null) =>
    key
      ? `(${listNames(keyColumns.slice(0, key.length))}) ${operator} ${listPlaceholders(key)}`
      : "true";
  // Without an alias, SQLite names a rowid after its INTEGER PRIMARY KEY.
  const selection = columns.map(
    (column) => `"${column.name}" AS "${column.name}"`,
  );
  const order = keyColumns.map(
    (column) => `"${column.name}" ${direction > 0 ? "ASC" : "DESC"}`,
  );
  const rows = await sql
    .queryRows<TableRow>(
      `SELECT ${selection.join()} FROM "${name}"
       WHERE ${buildBound(">", lowerKey)} AND ${buildBound("<", upperKey)}
       ORDER BY ${order.join()} LIMIT ?`,
      [...(lowerKey ?? []), ...(upperKey ?? []), maxCount],
    )
    .catch(ignoreDamage);
  return rows?.every((row) => isWellFormed(row, table)) ? rows : null;
}

/** Skips rows that break a constraint. Resolves to the number inserted. */
export function writeRows(
  sql: SqlConnection,
  { name, columns }: TableLayout,
  rows: TableRow[],
): Promise<number> {
  const placeholders = listPlaceholders(columns);
  return sql.runStatement(
    `INSERT OR IGNORE INTO "${name}" (${listNames(columns)}) VALUES ${rows.map(() => placeholders).join()}`,
    rows.flatMap((row) => columns.map((column) => row[column.name])),
  );
}

export function countRows(
  sql: SqlConnection,
  tableName: string,
): Promise<number | null> {
  return queryValue<number>(
    sql,
    `SELECT count(*) FROM "${tableName}" NOT INDEXED`,
  ).catch(ignoreDamage);
}
