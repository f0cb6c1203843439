import { LIMIT_KINDS } from "@/constants/limits";
import type { LimitChange } from "@/types/history/excursion.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { insertRows } from "./sqlHelpers";

const FIELDS = `recorded_at_ms AS recordedAtMs, effective_from AS effectiveFrom, source, backdate_reason AS backdateReason,
  temperature_low AS temperatureLow, temperature_high AS temperatureHigh, humidity_low AS humidityLow, humidity_high AS humidityHigh`;

/** Returns the changes in the order that they were recorded. */
export function readLimitChanges(sql: SqlConnection, sensorId: number) {
  return sql.queryRows<LimitChange>(
    `SELECT ${FIELDS} FROM limit_change WHERE sensor_id = ? ORDER BY recorded_at_ms`,
    [sensorId],
  );
}

/** Returns the most recent change of each sensor. */
export function readLatestLimitChanges(
  sql: SqlConnection,
  sensorIds: number[],
) {
  // With a single max(), SQLite takes the other columns from the maximal row.
  return sql.queryRows<LimitChange & { sensorId: number }>(
    `SELECT sensor_id AS sensorId, max(recorded_at_ms), ${FIELDS} FROM limit_change
     WHERE sensor_id IN (SELECT value FROM json_each(?)) GROUP BY sensor_id`,
    [JSON.stringify(sensorIds)],
  );
}

/** Resolves to the number of changes that were not already stored. */
export function insertLimitChanges(
  sql: SqlConnection,
  sensorId: number,
  changes: LimitChange[],
): Promise<number> {
  return insertRows(sql, {
    table: "limit_change",
    sensorId,
    columns: [
      "recorded_at_ms",
      "effective_from",
      "source",
      "backdate_reason",
      "temperature_low",
      "temperature_high",
      "humidity_low",
      "humidity_high",
    ],
    rows: changes.map((change) => [
      change.recordedAtMs,
      change.effectiveFrom,
      change.source,
      change.backdateReason,
      ...LIMIT_KINDS.map((kind) => change[kind]),
    ]),
  });
}
