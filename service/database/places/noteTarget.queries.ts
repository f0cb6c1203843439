import { NOTE_TARGET_PAGE_SIZE } from "@/constants/places";
import { insertRows } from "@/service/database/sqlHelpers";
import type { TimeSpan } from "@/types/history/record.types";
import type { NoteTarget } from "@/types/place/note.types";
import type { PlaceId } from "@/types/place/place.types";
import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

/** Small, since restoring a target can read a whole segment of records. */
const BACKUP_PAGE_SIZE = 50;

/** The length of the longest target of place ?1. It bounds the index range of an overlap search. */
export const LONGEST_TARGET =
  "(SELECT max(length_seconds) FROM note_target WHERE place_id = ?1)";

/** Selects the targets of place ?1 that now overlap the span from ?2 to ?3. */
export const TARGET_OVERLAP_FILTER = `place_id = ?1 AND from_at BETWEEN ?2 - ${LONGEST_TARGET} AND ?3 AND from_at + length_seconds >= ?2`;

export const SUBJECT_FIELDS =
  "entry_id AS entryId, kind, limit_value AS limitValue, peak_value AS peakValue, summed_seconds AS summedSeconds";

/** `from` and `to` are as written. `currentFrom` is where re-dating has moved `from`. */
export interface StoredTarget extends NoteTarget {
  rowId: number;
  currentFrom: UnixSeconds;
  isUnresolved: 0 | 1;
}

async function queryTargets(
  sql: SqlConnection,
  filter: string,
  parameters: SqlValue[],
): Promise<StoredTarget[]> {
  const rows = await sql.queryRows<
    Omit<StoredTarget, "anchor"> & { anchor: string | null }
  >(
    `SELECT ${SUBJECT_FIELDS}, noted_from AS "from", noted_from + length_seconds AS "to", from_at AS currentFrom,
       place_id AS placeId, sensor_id AS sensorId, anchor, is_unresolved AS isUnresolved, rowid AS rowId
     FROM note_target WHERE ${filter}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    anchor: JSON.parse(row.anchor ?? "null"),
  }));
}

export function readTargetPage(sql: SqlConnection, afterRowId: number) {
  return queryTargets(
    sql,
    `rowid > ? ORDER BY rowid LIMIT ${BACKUP_PAGE_SIZE}`,
    [afterRowId],
  );
}

/** The unresolved targets of sensor ?1 whose anchors lie in the segments that end from ?2 to ?3. */
const ANCHORED_IN_SPAN = `SELECT note_target.rowid FROM
    (SELECT log_id, min(first_position) AS first_position, max(last_position) AS last_position FROM segment
     WHERE sensor_id = ?1 AND last_at BETWEEN ?2 AND ?3 GROUP BY +log_id) AS dated
  CROSS JOIN clock_reading USING (log_id) CROSS JOIN note_target INDEXED BY note_target_unresolved
  WHERE sensor_id = ?1 AND is_unresolved AND anchor ->> 'readingId' = +phone_time_ms
    AND anchor ->> 'distance' BETWEEN first_position - position AND last_position - position`;

/**
 * Reads a sensor's targets that start in the span, and those whose anchor has no time. While the sensor
 * is being re-dated, the latter can be all of its targets, so only those anchored in the span are read.
 */
export function readMovableTargets(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
) {
  return queryTargets(
    sql,
    `rowid IN (SELECT rowid FROM note_target WHERE sensor_id = ?1 AND from_at BETWEEN ?2 AND ?3
       UNION ${ANCHORED_IN_SPAN}
       UNION SELECT rowid FROM note_target WHERE sensor_id = ?1 AND is_unresolved
         AND NOT EXISTS (SELECT 1 FROM segment WHERE sensor_id = ?1 AND planned_runs IS NOT NULL))`,
    [sensorId, from, to],
  );
}

/** A stored target whose file was deleted regains it from a restored copy. Resolves to the number of new or changed targets. */
export function insertTargets(
  sql: SqlConnection,
  targets: Omit<StoredTarget, "rowId">[],
): Promise<number> {
  return insertRows(sql, {
    table: "note_target",
    columns: [
      "place_id",
      "entry_id",
      "kind",
      "limit_value",
      "peak_value",
      "summed_seconds",
      "noted_from",
      "length_seconds",
      "sensor_id",
      "anchor",
      "from_at",
      "is_unresolved",
    ],
    rows: targets.map((target) => [
      target.placeId,
      target.entryId,
      target.kind,
      target.limitValue,
      target.peakValue,
      target.summedSeconds,
      target.from,
      target.to - target.from,
      target.sensorId,
      target.anchor && JSON.stringify(target.anchor),
      target.currentFrom,
      target.isUnresolved,
    ]),
    onConflict: `DO UPDATE SET sensor_id = excluded.sensor_id
      WHERE sensor_id IS NULL AND excluded.sensor_id IS NOT NULL`,
  });
}

export async function updateTargetTimes(
  sql: SqlConnection,
  targets: StoredTarget[],
): Promise<void> {
  await sql.runStatement(
    `UPDATE note_target SET from_at = moved.value ->> 1, is_unresolved = moved.value ->> 2
     FROM json_each(?) AS moved WHERE note_target.rowid = moved.value ->> 0`,
    [
      JSON.stringify(
        targets.map(({ rowId, currentFrom, isUnresolved }) => [
          rowId,
          currentFrom,
          isUnresolved,
        ]),
      ),
    ],
  );
}

/** Deletes one page of a sensor's targets. Resolves to the notes that have none left, or to null when there was no target. */
export async function deleteTargetPage(sql: SqlConnection, sensorId: number) {
  const deleted = await sql.queryRows(
    `DELETE FROM note_target WHERE rowid IN (SELECT rowid FROM note_target WHERE sensor_id = ? LIMIT ${NOTE_TARGET_PAGE_SIZE})
     RETURNING place_id, entry_id`,
    [sensorId],
  );
  if (deleted.length === 0) return null;
  return sql.queryRows<{ placeId: PlaceId; id: string }>(
    `SELECT DISTINCT value ->> 'place_id' AS placeId, value ->> 'entry_id' AS id FROM json_each(?) WHERE NOT EXISTS
       (SELECT 1 FROM note_target WHERE place_id = value ->> 'place_id' AND entry_id = value ->> 'entry_id')`,
    [JSON.stringify(deleted)],
  );
}

/** Moves a place's targets to `newPlaceId`, without copies. Null deletes them. */
export async function reassignPlaceTargets(
  sql: SqlConnection,
  placeId: PlaceId,
  newPlaceId: PlaceId | null,
): Promise<void> {
  if (newPlaceId)
    await sql.runStatement(
      "UPDATE OR IGNORE note_target SET place_id = ? WHERE place_id = ?",
      [newPlaceId, placeId],
    );
  await sql.runStatement("DELETE FROM note_target WHERE place_id = ?", [
    placeId,
  ]);
}

export async function reassignSensorTargets(
  sql: SqlConnection,
  sensorId: number,
  newSensorId: number,
): Promise<void> {
  await sql.runStatement(
    "UPDATE note_target SET sensor_id = ? WHERE sensor_id = ?",
    [newSensorId, sensorId],
  );
}
