import { DAY_SECONDS } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { NoteSubject, NoteTarget } from "@/types/place/note.types";
import type { PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { SUBJECT_FIELDS, TARGET_OVERLAP_FILTER } from "./noteTarget.queries";

/** Reads the time that these entries' targets cover, as one span for each UTC day on which any starts. */
export async function readNotedDays(
  sql: SqlConnection,
  placeId: PlaceId,
  entryIds: string[],
): Promise<TimeSpan[]> {
  if (entryIds.length === 0) return [];
  return sql.queryRows<TimeSpan>(
    `SELECT min(from_at) AS "from", max(from_at + length_seconds) AS "to" FROM note_target
     WHERE place_id = ? AND entry_id IN (SELECT value FROM json_each(?)) GROUP BY from_at / ${DAY_SECONDS}`,
    [placeId, JSON.stringify(entryIds)],
  );
}

/** Reads, at their present times, the noted gaps and uncertain spans that overlap the span. */
export function readNotedSpans(
  sql: SqlConnection,
  placeId: PlaceId,
  { from, to }: TimeSpan,
) {
  return sql.queryRows<NoteSubject & Pick<NoteTarget, "entryId" | "sensorId">>(
    `SELECT ${SUBJECT_FIELDS}, from_at AS "from", from_at + length_seconds AS "to", sensor_id AS sensorId FROM note_target
     WHERE ${TARGET_OVERLAP_FILTER} AND kind IN ('gap', 'noSensor', 'uncertainTime')`,
    [placeId, from, to],
  );
}

/** Reads each note's earliest subject, its number of subjects, and the end of the last one. */
export function readSubjectSummaries(
  sql: SqlConnection,
  placeId: PlaceId,
  entryIds: string[],
) {
  // With a single min(), SQLite takes the other columns from the minimal row.
  return sql.queryRows<
    NoteSubject & { entryId: string; count: number; lastTo: UnixSeconds }
  >(
    `SELECT ${SUBJECT_FIELDS}, min(from_at) AS "from", from_at + length_seconds AS "to", count(*) AS count,
       (SELECT max(from_at + length_seconds) FROM note_target WHERE place_id = ?1 AND entry_id = target.entry_id) AS lastTo
     FROM note_target AS target WHERE place_id = ?1 AND entry_id IN (SELECT value FROM json_each(?2)) GROUP BY entry_id`,
    [placeId, JSON.stringify(entryIds)],
  );
}
