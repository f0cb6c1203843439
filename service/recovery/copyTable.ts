import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import { generateProbeKeys } from "./probeKeys";
import {
  countRows,
  readRows,
  readTableLayout,
  writeRows,
  type KeyRange,
  type TableRow,
} from "./salvage.queries";

const MAX_BATCH_SIZE = 512;

interface PendingRange extends KeyRange {
  /** Whether the scan from the other end has already stopped at damage. */
  isOtherEndBlocked: boolean;
}

interface TableCopy {
  source: SqlConnection;
  target: SqlConnection;
  tableName: string;
  onBatch(): Promise<void>;
}

/** Copies every row that reads, also between damaged pages. Resolves to whether that was all of them. */
export async function copyTable({
  source,
  target,
  tableName,
  onBatch,
}: TableCopy): Promise<boolean> {
  const table = await readTableLayout(target, tableName);
  const getKey = (row: TableRow) =>
    table.keyColumns.map(({ name }) => row[name]);
  const lowestLikelyKey = table.keyColumns.map(({ type }) =>
    type === "TEXT" ? " " : 1,
  );

  /** Resolves to null on damage. Rows that add nothing are damage too, or a scan could loop. */
  async function copyBatch(
    range: KeyRange,
    batchSize: number,
  ): Promise<TableRow[] | null> {
    const rows = await readRows(source, table, range, batchSize);
    if (!rows?.length) return rows;
    const insertedCount = await writeRows(target, table, rows);
    await onBatch();
    return insertedCount > 0 ? rows : null;
  }

  /** Resolves to the part of `range` that is left, or to null at its end. */
  async function copyUntilDamage(range: KeyRange): Promise<KeyRange | null> {
    let remainder = range;
    let batchSize = MAX_BATCH_SIZE;
    while (batchSize >= 1) {
      const rows = await copyBatch(remainder, batchSize);
      if (!rows) batchSize /= 2;
      else if (rows.length < batchSize) return null;
      else remainder = { ...range, from: getKey(rows[batchSize - 1]) };
    }
    return remainder;
  }

  /** Copies one row from beyond the damage at the start of `range`, and resolves to its key. */
  async function copyRowBeyondDamage(
    range: KeyRange,
  ): Promise<SqlValue[] | null> {
    for (const from of generateProbeKeys(
      range.from ?? lowestLikelyKey,
      range.direction,
    )) {
      const rows = await copyBatch({ ...range, from }, 1);
      if (rows) return rows.length > 0 ? getKey(rows[0]) : null;
    }
    return null;
  }

  const pendingRanges: PendingRange[] = [
    { from: null, to: null, direction: 1, isOtherEndBlocked: false },
  ];
  for (const range of pendingRanges) {
    const remainder = await copyUntilDamage(range);
    if (!remainder) continue;
    const key = await copyRowBeyondDamage(remainder);
    if (key) pendingRanges.push({ ...range, from: key });
    if (key || !range.isOtherEndBlocked) {
      pendingRanges.push({
        from: key ?? range.to,
        to: remainder.from,
        direction: range.direction > 0 ? -1 : 1,
        isOtherEndBlocked: true,
      });
    }
  }
  return (
    (await countRows(source, tableName)) ===
    (await countRows(target, tableName))
  );
}
