import { ascending } from "d3-array";
import type { EntryType, LogbookEntry } from "@/types/place/logbook.types";

/** The logbook's order, which is the same on every phone. */
export function compareEntries(
  first: LogbookEntry,
  second: LogbookEntry,
): number {
  return first.sequence - second.sequence || ascending(first.id, second.id);
}

export function filterEntries<Type extends EntryType>(
  entries: LogbookEntry[],
  ...types: Type[]
) {
  return entries.filter(
    (entry): entry is Extract<LogbookEntry, { type: Type }> =>
      types.some((type) => type === entry.type),
  );
}

/** Takes one place's entries in order. A withdrawal that is itself withdrawn has no effect. */
export function findWithdrawnIds(entries: LogbookEntry[]): Set<string> {
  const withdrawnIds = new Set<string>();
  for (const { id, entryId } of filterEntries(entries, "withdrawal").reverse())
    if (!withdrawnIds.has(id)) withdrawnIds.add(entryId);
  return withdrawnIds;
}

/** Takes one place's entries in order. Returns those that withdraw an entry, or one of its withdrawals. */
export function listWithdrawals(
  entries: LogbookEntry[],
  entryId: string,
): LogbookEntry<"withdrawal">[] {
  const withdrawals: LogbookEntry<"withdrawal">[] = [];
  for (const entry of filterEntries(entries, "withdrawal"))
    if (
      entry.entryId === entryId ||
      withdrawals.some(({ id }) => id === entry.entryId)
    )
      withdrawals.push(entry);
  return withdrawals;
}
