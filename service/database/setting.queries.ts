import type { BackupIdentity } from "@/types/backup/backup.types";
import type { Preferences } from "@/types/common/preferences.types";
import type { SalvageReport } from "@/types/common/recovery.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { RoundState } from "@/types/round/round.types";
import { queryJsonRows, replaceJsonRows } from "./sqlHelpers";

interface Settings {
  /** The number of records that complete downloads have added. Only differences of it are used. */
  downloadTotal: number;
  excursionTimeZone: string;
  finishedRestores: BackupIdentity[];
  /** Random, and created with the first backup, or the first after a loss of logbook entries. */
  installationId: string | null;
  preferences: Partial<Preferences>;
  round: RoundState;
  salvageReport: SalvageReport | null;
}

export async function readSetting<Key extends keyof Settings>(
  sql: SqlConnection,
  key: Key,
): Promise<Settings[Key] | null> {
  const rows = await sql.queryRows<{ value: string }>(
    "SELECT value FROM setting WHERE key = ?",
    [key],
  );
  return rows.length > 0 ? JSON.parse(rows[0].value) : null;
}

export async function writeSetting<Key extends keyof Settings>(
  sql: SqlConnection,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  await sql.runStatement("REPLACE INTO setting VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
}

export function readUnfinishedRestores(
  sql: SqlConnection,
): Promise<BackupIdentity[]> {
  return queryJsonRows(sql, "SELECT content AS json FROM unfinished_restore");
}

export function replaceUnfinishedRestores(
  sql: SqlConnection,
  backups: BackupIdentity[],
): Promise<void> {
  return replaceJsonRows(sql, "unfinished_restore", backups);
}
