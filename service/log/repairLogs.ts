import { refreshSetAsideCount } from "@/service/database/logs/segment.queries";
import { readSensorIds } from "@/service/database/sensors/sensor.queries";
import type { SqlConnection } from "@/types/platform/database.types";
import { getCurrentTime } from "@/utils/time/timeSpan";

const ROWS_OF_SEGMENT =
  "record.sensor_id = segment.sensor_id AND timestamp BETWEEN first_at AND last_at";

/**
 * Removes the segments of a salvaged database that are no longer whole, and has the next download ask for
 * everything. Their remaining rows become unnumbered records, or are set aside if their times were in doubt.
 */
export async function repairLogs(sql: SqlConnection): Promise<void> {
  await sql.executeScript(`
    CREATE TEMP TABLE damaged AS SELECT * FROM segment
      WHERE log_id NOT IN (SELECT log_id FROM clock_reading JOIN log ON log.id = log_id) OR iif(
        state = 'dated',
        record_count != (SELECT count(*) FROM record WHERE ${ROWS_OF_SEGMENT}),
        id NOT IN (SELECT segment_id FROM segment_payload));
    CREATE TEMP TABLE doubtful AS SELECT record.* FROM damaged AS segment JOIN record ON ${ROWS_OF_SEGMENT}
      WHERE state = 'dated' AND doubt_cause IS NOT NULL;
    INSERT OR IGNORE INTO excluded_record SELECT sensor_id, timestamp - clock_shift, temperature, humidity,
      battery_percent, clock_shift, 'undatable', ${getCurrentTime()} FROM doubtful;
    DELETE FROM record WHERE (sensor_id, timestamp) IN (SELECT sensor_id, timestamp FROM doubtful);
    DELETE FROM segment WHERE id IN (SELECT id FROM damaged);
    DROP TABLE damaged;
    DROP TABLE doubtful;

    DELETE FROM log WHERE id NOT IN (SELECT log_id FROM clock_reading);
    DELETE FROM clock_reading WHERE log_id NOT IN (SELECT id FROM log);
    DELETE FROM segment_payload WHERE segment_id NOT IN (SELECT id FROM segment);
    REPLACE INTO unnumbered_span SELECT sensor_id, clock_shift, min(timestamp), max(timestamp) FROM record
      WHERE sensor_id IN (SELECT id FROM sensor WHERE kind = 'device') AND ifnull((
        SELECT first_at > timestamp FROM segment
        WHERE sensor_id = record.sensor_id AND state = 'dated' AND last_at >= timestamp ORDER BY last_at LIMIT 1), 1)
      GROUP BY sensor_id, clock_shift;
    UPDATE log SET start_position = NULL, received_ranges = '[]';
    UPDATE sensor SET last_download_at = NULL, record_count = (SELECT count(*) FROM record WHERE sensor_id = sensor.id);
  `);
  for (const sensorId of await readSensorIds(sql, "device"))
    await refreshSetAsideCount(sql, sensorId);
}
