import { MIGRATIONS } from "@/service/database/migrations";
import { queryValue } from "@/service/database/sqlHelpers";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Services } from "@/types/platform/services.types";
import { rebuildHeader } from "./rebuildHeader";
import { ignoreDamage } from "./salvage.queries";

interface SchemaEntry {
  type: string;
  name: string;
  sql: string;
}

export interface Schema {
  entries: SchemaEntry[];
  /** False when the schema's own pages are damaged. */
  isComplete: boolean;
}

/** Reads one entry at a time, to keep those before a damaged page. */
export async function readSchema(sql: SqlConnection): Promise<Schema> {
  const entries: SchemaEntry[] = [];
  for (;;) {
    const rows = await sql
      .queryRows<SchemaEntry>(
        "SELECT type, name, sql FROM sqlite_schema WHERE name NOT GLOB 'sqlite_*' LIMIT 1 OFFSET ?",
        [entries.length],
      )
      .catch(ignoreDamage);
    if (!rows?.length)
      return { entries, isComplete: rows !== null && entries.length > 0 };
    entries.push(rows[0]);
  }
}

/** The header holds the version. Without it, the newest migration whose table exists gives it. */
export async function readSchemaVersion(
  sql: SqlConnection,
  { entries }: Schema,
): Promise<number> {
  const versions = entries.map(
    ({ name }) =>
      MIGRATIONS.findIndex((script) =>
        script.includes(`CREATE TABLE ${name} `),
      ) + 1,
  );
  return (
    (await queryValue<number>(sql, "PRAGMA user_version")) ||
    Math.max(...versions)
  );
}

/** Runs `operation` on the current file or, if its header is damaged, on a copy with a new one. */
export async function readDamagedDatabase<Result>(
  { openSqlConnection, databaseFiles }: Services,
  operation: (sql: SqlConnection, schema: Schema) => Promise<Result>,
): Promise<Result | null> {
  const openCopy = () => databaseFiles.openCopyWithHeader(rebuildHeader);
  for (const openConnection of [openSqlConnection, openCopy]) {
    const sql = await openConnection();
    try {
      // Makes SQLite accept a truncated file and a partly readable schema.
      await sql
        .executeScript("PRAGMA writable_schema = ON")
        .catch(ignoreDamage);
      const schema = await readSchema(sql);
      if (schema.entries.length > 0) return await operation(sql, schema);
    } finally {
      await sql.close();
    }
  }
  return null;
}
