import { openDatabase } from "@/service/database/database.service";
import { queryValue } from "@/service/database/sqlHelpers";
import { finishMigration } from "@/service/migration/migrationJob";
import type { SqlConnection } from "@/types/platform/database.types";
import { ignoreError } from "@/utils/async/appError";
import { copyTable } from "./copyTable";
import { readSchema, readSchemaVersion, type Schema } from "./damagedDatabase";
import { ignoreDamage } from "./salvage.queries";
import { isDerivedTable } from "./salvageReport";

interface DatabaseCopy {
  source: SqlConnection;
  sourceSchema: Schema;
  target: SqlConnection;
  onProgress(fraction: number): void;
}

/** Prefers the source's own schema, which may be of an older version or in the middle of a migration. */
async function createSchema({
  source,
  sourceSchema,
  target,
}: DatabaseCopy): Promise<void> {
  if (sourceSchema.isComplete) {
    const version = await readSchemaVersion(source, sourceSchema);
    const statements = sourceSchema.entries.map(({ sql }) => sql);
    await target.executeScript(
      [
        "PRAGMA auto_vacuum = FULL",
        "BEGIN",
        ...statements,
        `PRAGMA user_version = ${version}`,
        "COMMIT",
      ].join(";\n"),
    );
  } else {
    await finishMigration(await openDatabase(target));
  }
}

/** Keeps the id of a lost row from being given to a new one, which would inherit its logbook entries. */
async function copySequences({ source, target }: DatabaseCopy): Promise<void> {
  const sequences = await source
    .queryRows<{ name: string; seq: number }>(
      "SELECT name, seq FROM sqlite_sequence",
    )
    .catch(ignoreError);
  for (const { name, seq } of sequences ?? []) {
    await target.runStatement("DELETE FROM sqlite_sequence WHERE name = ?", [
      name,
    ]);
    await target.runStatement(
      "INSERT INTO sqlite_sequence VALUES (?, CAST(? AS INTEGER))",
      [name, seq],
    );
  }
}

function countPages(sql: SqlConnection): Promise<number> {
  return queryValue<number>(sql, "PRAGMA page_count");
}

/** Fills the empty `target` with all that reads. Resolves to the tables that lost rows. */
export async function copyDatabase(copy: DatabaseCopy): Promise<string[]> {
  const { source, sourceSchema, target, onProgress } = copy;
  await createSchema(copy);
  // An interrupted copy starts again, and so needs no durability.
  await target.executeScript(
    "PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF",
  );
  const pageCount = (await countPages(source).catch(ignoreDamage)) ?? Infinity;
  const onBatch = async () =>
    onProgress(Math.min(1, (await countPages(target)) / pageCount));

  const incompleteTables: string[] = [];
  for (const { type, name, sql } of (await readSchema(target)).entries) {
    if (type !== "table" || isDerivedTable(name)) continue;
    const isComplete =
      sourceSchema.entries.some((entry) => entry.sql === sql) &&
      (await copyTable({ source, target, tableName: name, onBatch }));
    if (!isComplete) incompleteTables.push(name);
  }
  await copySequences(copy);
  return incompleteTables;
}
