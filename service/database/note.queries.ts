import type { Note } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { insertRows, queryValue } from "./sqlHelpers";

export function countNotes(sql: SqlConnection): Promise<number> {
  return queryValue(sql, "SELECT count(*) FROM note");
}

/** Returns the notes that overlap the span, oldest first. */
export function readNotes(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
) {
  return sql.queryRows<Note>(
    `SELECT kind, first_at AS firstAt, last_at AS lastAt, created_at AS createdAt, initials, text FROM note
     WHERE sensor_id = ? AND last_at >= ? AND first_at <= ? ORDER BY created_at, first_at`,
    [sensorId, from, to],
  );
}

/** Resolves to the number of notes that were not already stored. */
export function insertNotes(
  sql: SqlConnection,
  sensorId: number,
  notes: Note[],
): Promise<number> {
  return insertRows(sql, {
    table: "note",
    sensorId,
    columns: ["kind", "first_at", "last_at", "created_at", "initials", "text"],
    rows: notes.map((note) => [
      note.kind,
      note.firstAt,
      note.lastAt,
      note.createdAt,
      note.initials,
      note.text,
    ]),
  });
}
