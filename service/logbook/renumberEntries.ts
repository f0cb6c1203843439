import { readEntriesFrom } from "@/service/database/places/logbook.queries";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { isFutureTime } from "@/utils/time/timeSpan";
import { mergeEntries } from "./logbookStore";

// An entry saved under a future date raises the sequence of every later entry on its phone. All of
// them would outrank another phone's edits, so both logbooks are renumbered before they are merged.

/**
 * Returns a function that takes one phone's entries in order, and lowers each sequence that lies
 * after `now`. Their order stays. An entry whose own time is wrong directly follows the one before it.
 */
export function createEntryRenumberer(now: UnixSeconds) {
  let previousSequence = 0;

  function chooseSequence({ sequence, enteredAt }: LogbookEntry): number {
    if (!isFutureTime(sequence / 1000, now)) return sequence;
    const enteredAtMs = isFutureTime(enteredAt, now) ? 0 : enteredAt * 1000;
    return Math.max(enteredAtMs, previousSequence + 1);
  }

  return function renumberEntry(entry: LogbookEntry): LogbookEntry {
    previousSequence = chooseSequence(entry);
    return { ...entry, sequence: previousSequence };
  };
}

export async function renumberStoredEntries(
  sql: SqlConnection,
  now: UnixSeconds,
): Promise<void> {
  const entries = await readEntriesFrom(sql, now * 1000);
  const lowered = entries
    .map(createEntryRenumberer(now))
    .filter(({ sequence }, index) => sequence < entries[index].sequence);
  await mergeEntries(sql, lowered);
}
