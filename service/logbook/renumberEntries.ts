import { ALL_TIME } from "@/constants/time";
import {
  readEntriesFrom,
  readMaxSequence,
} from "@/service/database/places/logbook.queries";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getCurrentTime, isFutureTime } from "@/utils/time/timeSpan";
import { mergeEntries } from "./logbookStore";

// An entry saved under a future date raises the sequence of every later entry on its phone. All of
// them would outrank another phone's edits, so both logbooks are renumbered before they are merged.
// That cannot be undone, and under a clock that is behind it would demote entries whose dates are right.

/**
 * Resolves to the time that the logbook has reached, if the clock is behind it but not behind the backup.
 * A date that was ahead then and one that is behind now leave the same data, so only the user can tell which.
 */
export async function findClockConflict(
  sql: SqlConnection,
  backupCreatedAt: UnixSeconds,
): Promise<UnixSeconds | null> {
  const logbookTime = Math.floor((await readMaxSequence(sql)) / 1000);
  return isFutureTime(logbookTime) && !isFutureTime(backupCreatedAt)
    ? logbookTime
    : null;
}

/** Resolves to the time after which a sequence is known to be wrong. A clock that is in doubt proves none wrong. */
export async function readTrustedTime(
  sql: SqlConnection,
  backupCreatedAt: UnixSeconds,
  isClockConfirmed: boolean,
): Promise<UnixSeconds> {
  const isInDoubt =
    isFutureTime(backupCreatedAt) ||
    (await findClockConflict(sql, backupCreatedAt)) !== null;
  return isInDoubt && !isClockConfirmed ? ALL_TIME.to : getCurrentTime();
}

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
