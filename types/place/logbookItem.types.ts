import type { TimeSpan } from "@/types/history/record.types";
import type { EntryType, LogbookEntry } from "./logbook.types";
import type { NoteSubject } from "./note.types";
import type { LimitPeriod, Relocation } from "./place.types";

/** An entry with all that is needed to show or print it. */
export interface LogbookItem {
  entry: LogbookEntry<Exclude<EntryType, "withdrawal">>;
  /** The time that the entry is about. A bound of `ALL_TIME` means that it has none. */
  span: TimeSpan;
  isWithdrawn: boolean;
  /** Oldest first. One whose `entryId` is another withdrawal's id reinstated the entry. */
  withdrawals: LogbookEntry<"withdrawal">[];
  /** For a limit: what had been in force from its start. */
  replacedLimits?: LimitPeriod[];
  /** For a limit: true when it was adopted from a sensor although the place already had limits. */
  isIgnored?: boolean;
  /** For a move or removal. Empty when the sensor was already there, or already gone. */
  relocations?: Relocation[];
  /** For a note: its earliest subject, and how many it has. */
  subjects?: { first: NoteSubject; count: number };
}

/** `changes` are all entries but notes and checks. */
export type LogbookCategory = "all" | "notes" | "changes";

export interface LogbookFilter {
  category?: LogbookCategory;
  maxCount?: number;
}
