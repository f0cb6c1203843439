import { groups } from "d3-array";
import type { HistoryChange, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { unionSpans } from "@/utils/time/spanSet";

/** Spot readings are reported under their device. */
const REPORTED_ID = "(SELECT ifnull(owner_id, id) FROM sensor WHERE id = ?1)";

export async function addHistoryChange(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
): Promise<void> {
  await sql.runStatement(
    `INSERT INTO history_change VALUES (${REPORTED_ID}, ?2, ?3) ON CONFLICT DO UPDATE SET to_at = max(to_at, ?3)`,
    [sensorId, from, to],
  );
}

/** Reads and clears the pending changes, and joins those that touch. The caller must act on them in the same transaction. */
export async function takeHistoryChanges(
  sql: SqlConnection,
): Promise<HistoryChange[]> {
  const changes = await sql.queryRows<HistoryChange>(
    `DELETE FROM history_change RETURNING sensor_id AS sensorId, from_at AS "from", to_at AS "to"`,
  );
  return groups(changes, ({ sensorId }) => sensorId).flatMap(
    ([sensorId, spans]) =>
      unionSpans(spans).map((span) => ({ ...span, sensorId })),
  );
}
