import type { SqlConnection } from "@/types/platform/database.types";

const IS_UNCERTAIN =
  "state IN ('dated', 'duplicate') AND doubt_cause IS NOT NULL";
const UNCERTAIN_COUNT = `(SELECT ifnull(sum(record_count), 0) FROM segment
  WHERE sensor_id = ?1 AND ${IS_UNCERTAIN})`;

/** Refreshes the cached counts of a sensor's set-aside and uncertain records. */
export async function refreshDoubtCounts(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  await sql.runStatement(
    `UPDATE sensor SET excluded_count =
       (SELECT ifnull(sum(record_count), 0) FROM segment WHERE sensor_id = ?1 AND state = 'setAside') +
       (SELECT count(*) FROM excluded_record WHERE sensor_id = ?1),
       uncertain_count = ${UNCERTAIN_COUNT}
     WHERE id = ?1`,
    [sensorId],
  );
}

/** True when the segments hold all the uncertain records that the sensor's row counts, and no job has outdated that count. */
export async function hasAllUncertainSegments(
  sql: SqlConnection,
  sensorId: number,
): Promise<boolean> {
  const rows = await sql.queryRows(
    `SELECT 1 FROM sensor WHERE id = ?1 AND uncertain_count = ${UNCERTAIN_COUNT}
     AND NOT EXISTS (SELECT 1 FROM job WHERE input ->> 'sensorId' = ?1)`,
    [sensorId],
  );
  return rows.length > 0;
}

/** Finds those of the sensors that have records of uncertain time. */
export async function findUncertainSensorIds(
  sql: SqlConnection,
  sensorIds: number[],
): Promise<number[]> {
  const rows = await sql.queryRows<{ id: number }>(
    `SELECT DISTINCT sensor_id AS id FROM segment
     WHERE sensor_id IN (SELECT value FROM json_each(?)) AND ${IS_UNCERTAIN}`,
    [JSON.stringify(sensorIds)],
  );
  return rows.map((row) => row.id);
}
