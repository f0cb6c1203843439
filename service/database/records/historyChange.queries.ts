import type { HistoryChange, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { mergeAllSpans } from "@/utils/time/timeSpan";

/** Spot readings are reported under their device. */
const REPORTED_ID = "(SELECT ifnull(owner_id, id) FROM sensor WHERE id = ?1)";

/** Adds a changed span, joined with the pending ones that it overlaps or touches. */
export async function addHistoryChange(
  sql: SqlConnection,
  sensorId: number,
  span: TimeSpan,
): Promise<void> {
  const overlapping = await sql.queryRows<TimeSpan>(
    `DELETE FROM history_change WHERE sensor_id = ${REPORTED_ID} AND to_at >= ?2 - 1 AND from_at <= ?3 + 1
     RETURNING from_at AS "from", to_at AS "to"`,
    [sensorId, span.from, span.to],
  );
  const { from, to } = mergeAllSpans([span, ...overlapping]) ?? span;
  await sql.runStatement(
    `INSERT INTO history_change VALUES (${REPORTED_ID}, ?2, ?3)`,
    [sensorId, from, to],
  );
}

/** Reads and clears the pending changes. The caller must act on them in the same transaction. */
export function takeHistoryChanges(sql: SqlConnection) {
  return sql.queryRows<HistoryChange>(
    `DELETE FROM history_change RETURNING sensor_id AS sensorId, from_at AS "from", to_at AS "to"`,
  );
}
