import type { PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";

/** Names, sites, withdrawn entries, and adopted or confirmed limits do not count. */
export async function hasStatedEntry(
  sql: SqlConnection,
  { id, withdrawnIds }: PlaceState,
): Promise<boolean> {
  const rows = await sql.queryRows(
    `SELECT 1 FROM logbook_entry WHERE place_id = ? AND type IN ('limit', 'note', 'check', 'move', 'notInUse')
       AND ifnull(content ->> 'start', '') NOT IN ('adopted', 'confirmed')
       AND id NOT IN (SELECT value FROM json_each(?)) LIMIT 1`,
    [id, JSON.stringify(withdrawnIds)],
  );
  return rows.length > 0;
}

export async function deletePlaceEntries(
  sql: SqlConnection,
  placeId: PlaceId,
): Promise<void> {
  for (const table of ["note_target", "logbook_entry"])
    await sql.runStatement(`DELETE FROM ${table} WHERE place_id = ?`, [
      placeId,
    ]);
}
