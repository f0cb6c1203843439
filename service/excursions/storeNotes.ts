import { insertNotes } from "@/service/database/note.queries";
import type { Note } from "@/types/history/excursion.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { mergeAllSpans } from "@/utils/time/timeSpan";
import { refreshExcursions } from "./refreshExcursions";

/** Stores the notes that are new, and updates which excursions count as noted. */
export async function storeNotes(
  sql: SqlConnection,
  sensorId: number,
  notes: Note[],
): Promise<void> {
  const addedCount = await insertNotes(sql, sensorId, notes);
  const span = mergeAllSpans(
    notes.map(({ firstAt, lastAt }) => ({ from: firstAt, to: lastAt })),
  );
  if (addedCount > 0 && span) await refreshExcursions(sql, sensorId, span);
}
