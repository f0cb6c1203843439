import {
  insertRows,
  NO_ROW_LIMIT,
  queryJsonRows,
  queryValue,
} from "@/service/database/sqlHelpers";
import type { TimeSpan } from "@/types/history/record.types";
import type { EntryType, LogbookEntry } from "@/types/place/logbook.types";
import type { PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import { AppError } from "@/utils/async/appError";
import { parseOwnPlaceId } from "@/utils/place/placeId";
import { TARGET_OVERLAP_FILTER } from "./noteTarget.queries";

function queryEntries<Type extends EntryType = EntryType>(
  sql: SqlConnection,
  filter: string,
  parameters?: SqlValue[],
): Promise<LogbookEntry<Type>[]> {
  return queryJsonRows(
    sql,
    `SELECT content AS json FROM logbook_entry WHERE ${filter}`,
    parameters,
  );
}

export async function generateRandomIds(
  sql: SqlConnection,
  count: number,
): Promise<string[]> {
  const rows = await sql.queryRows<{ id: string }>(
    "SELECT lower(hex(randomblob(16))) AS id FROM json_each(?)",
    [JSON.stringify(Array(count).fill(0))],
  );
  return rows.map((row) => row.id);
}

export function readMaxSequence(sql: SqlConnection): Promise<number> {
  return queryValue(sql, "SELECT ifnull(max(sequence), 0) FROM logbook_entry");
}

/** Reads, in order, the last entry at or before `sequence` and all that follow it. */
export function readEntriesFrom(sql: SqlConnection, sequence: number) {
  return queryEntries(
    sql,
    "sequence >= (SELECT ifnull(max(sequence), 0) FROM logbook_entry WHERE sequence <= ?) ORDER BY sequence, id, place_id",
    [sequence],
  );
}

/** An entry that names a forgotten or merged sensor would make every later backup unreadable. */
async function assertSensorsExist(
  sql: SqlConnection,
  entries: LogbookEntry[],
): Promise<void> {
  const sensorIds = entries.flatMap((entry) => [
    parseOwnPlaceId(entry.placeId)?.sensorId,
    "sensorId" in entry ? entry.sensorId : null,
  ]);
  const [missing] = await sql.queryRows<{ id: number }>(
    "SELECT value AS id FROM json_each(?) WHERE value IS NOT NULL EXCEPT SELECT id FROM sensor WHERE kind != 'removed'",
    [JSON.stringify(sensorIds)],
  );
  if (missing)
    throw new AppError("invalidEntry", `No sensor has sensorId=${missing.id}`);
}

/** An entry that is already stored keeps the lower of its two sequences. Resolves to the number of changed rows. */
export async function insertEntries(
  sql: SqlConnection,
  entries: LogbookEntry[],
): Promise<number> {
  await assertSensorsExist(sql, entries);
  return insertRows(sql, {
    table: "logbook_entry",
    columns: ["place_id", "id", "sequence", "type", "entered_at", "content"],
    rows: entries.map((entry) => [
      entry.placeId,
      entry.id,
      entry.sequence,
      entry.type,
      entry.enteredAt,
      JSON.stringify(entry),
    ]),
    onConflict:
      "DO UPDATE SET sequence = excluded.sequence, content = json_set(content, '$.sequence', excluded.sequence) WHERE excluded.sequence < sequence",
  });
}

export async function deleteEntries(
  sql: SqlConnection,
  entries: Pick<LogbookEntry, "placeId" | "id">[],
): Promise<void> {
  await sql.runStatement(
    "DELETE FROM logbook_entry WHERE (place_id, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))",
    [JSON.stringify(entries.map(({ placeId, id }) => [placeId, id]))],
  );
}

/** Reads all entries but notes and checks, which can number thousands. The ranges let the index skip those. */
export function readStateEntries(sql: SqlConnection) {
  return queryEntries(
    sql,
    `rowid IN (SELECT rowid FROM logbook_entry WHERE type < 'check'
       UNION ALL SELECT rowid FROM logbook_entry WHERE type > 'check' AND type < 'note'
       UNION ALL SELECT rowid FROM logbook_entry WHERE type > 'note')`,
  );
}

/** Reads the entries that follow `previous` in the order of all places. */
export function readEntryPage(
  sql: SqlConnection,
  previous: LogbookEntry | null,
  pageSize: number,
) {
  return queryEntries(
    sql,
    "(sequence, id, place_id) > (?, ?, ?) ORDER BY sequence, id, place_id LIMIT CAST(? AS INTEGER)",
    [
      previous?.sequence ?? -1,
      previous?.id ?? "",
      previous?.placeId ?? "",
      pageSize,
    ],
  );
}

export async function readEntriesById<Type extends EntryType>(
  sql: SqlConnection,
  placeId: PlaceId,
  ids: string[],
) {
  if (ids.length === 0) return [];
  return queryEntries<Type>(
    sql,
    "place_id = ? AND id IN (SELECT value FROM json_each(?)) ORDER BY +sequence, id",
    [placeId, JSON.stringify([...new Set(ids)])],
  );
}

/** Reads, newest first, the notes about the span, and the notes and checks entered in it. */
export function readNotesAndChecks(
  sql: SqlConnection,
  placeId: PlaceId,
  { from, to }: TimeSpan,
  { includesChecks = true, maxCount = NO_ROW_LIMIT },
) {
  const typeFilter = includesChecks
    ? "type IN ('note', 'check')"
    : "type = 'note'";
  return queryEntries<"note" | "check">(
    sql,
    `place_id = ?1 AND id IN (
       SELECT id FROM logbook_entry WHERE ${typeFilter} AND place_id = ?1 AND entered_at BETWEEN ?2 AND ?3
       UNION SELECT entry_id FROM note_target WHERE ${TARGET_OVERLAP_FILTER})
     ORDER BY +sequence DESC, id DESC LIMIT CAST(?4 AS INTEGER)`,
    [placeId, from, to, maxCount],
  );
}

/** Reads, oldest first, the checks entered in the span that are not withdrawn. */
export function readChecks(
  sql: SqlConnection,
  { id, withdrawnIds }: PlaceState,
  { from, to }: TimeSpan,
  maxCount = NO_ROW_LIMIT,
) {
  return queryEntries<"check">(
    sql,
    `type = 'check' AND place_id = ? AND entered_at BETWEEN ? AND ? AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY entered_at LIMIT CAST(? AS INTEGER)`,
    [id, from, to, JSON.stringify(withdrawnIds), maxCount],
  );
}

/** Reads all entries of a sensor's home and standby places. */
export function readOwnPlaceEntries(sql: SqlConnection, sensorId: number) {
  return queryEntries(sql, "place_id GLOB ?", [`sensor:${sensorId}:*`]);
}
