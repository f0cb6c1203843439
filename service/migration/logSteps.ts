import { UNKNOWN_POSITION, VERSION_1_LOG_TRAITS } from "@/constants/history";
import { createSingleStep } from "@/service/jobs/createSingleStep";
import { storeClockReading } from "@/service/log/appendToLog";
import type { JobStep } from "@/types/common/job.types";
import type { LogPoint } from "@/types/history/log.types";
import { getCurrentTime } from "@/utils/time/timeSpan";

const LANDMARK_COUNT = 3;

/** Version 1's rows stay as they are: they become unnumbered records, and its pending ones are set aside. */
const convertRecordTables = createSingleStep<null>(async (sql) => {
  await sql.executeScript(`
    INSERT INTO unnumbered_span
      SELECT sensor_id, clock_shift, first_at, last_at FROM clock_correction WHERE sensor_id IN (SELECT id FROM sensor)
      UNION ALL
      SELECT id, 0, first_record_at, last_record_at FROM sensor WHERE kind = 'device' AND first_record_at IS NOT NULL;
    INSERT OR IGNORE INTO excluded_record (sensor_id, sensor_time, temperature, humidity, battery_percent, clock_shift, reason)
      SELECT sensor_id, sensor_time, temperature, humidity, battery_percent, 0, 'pending'
      FROM pending_record WHERE known_shift IS NULL;
    UPDATE sensor SET excluded_count = (SELECT count(*) FROM excluded_record WHERE sensor_id = sensor.id);
    DROP TABLE clock_correction;
    DROP TABLE pending_record;
  `);
  await sql.runStatement("UPDATE excluded_record SET received_by = ?", [
    getCurrentTime(),
  ]);
});

interface Observation {
  sensorId: number;
  familyId: string;
  sensorTime: number;
  offsetSeconds: number;
}

/**
 * After a complete download, version 1's last look at the clock directly follows its newest record.
 * If their shifts differ, it had set the clock in between, and that look dates no record.
 */
const convertClockObservations = createSingleStep<null>(async (sql) => {
  const observations = await sql.queryRows<Observation>(
    `SELECT id AS sensorId, family_id AS familyId, clock_observations ->> '$[#-1].sensorTime' AS sensorTime,
       clock_observations ->> '$[#-1].offsetSeconds' AS offsetSeconds
     FROM sensor WHERE unfinished_job IS NULL AND clock_observations ->> '$[#-1].clockShift' = (
       SELECT clock_shift FROM record WHERE sensor_id = sensor.id ORDER BY timestamp DESC LIMIT 1)`,
  );
  for (const {
    sensorId,
    familyId,
    sensorTime,
    offsetSeconds,
  } of observations) {
    const traits = VERSION_1_LOG_TRAITS[familyId];
    const landmarks = await sql.queryRows<LogPoint>(
      `SELECT ${UNKNOWN_POSITION} - row_number() OVER (ORDER BY timestamp DESC) AS position, timestamp - clock_shift AS sensorTime
       FROM (SELECT * FROM record WHERE sensor_id = ? ORDER BY timestamp DESC LIMIT ${LANDMARK_COUNT}) ORDER BY position`,
      [sensorId],
    );
    if (!traits || landmarks.length === 0) continue;
    const readAtMs = (sensorTime + offsetSeconds) * 1000;
    await storeClockReading(
      sql,
      sensorId,
      { traits, landmarks },
      { sensorTime, readAtMs, endPosition: UNKNOWN_POSITION },
    );
  }
  await sql.executeScript("ALTER TABLE sensor DROP COLUMN clock_observations");
});

export const LOG_MIGRATION_STEPS: JobStep<null>[] = [
  convertRecordTables,
  convertClockObservations,
];
