import { NOTE_TARGET_PAGE_SIZE } from "@/constants/places";
import { readSensorIds } from "@/service/database/sensors/sensor.queries";
import { queryValue } from "@/service/database/sqlHelpers";
import { createSingleStep } from "@/service/jobs/createSingleStep";
import { markAllPlacesStale } from "@/service/logbook/sensorEntries";
import type { JobStep } from "@/types/common/job.types";
import {
  mergeVersion1Notes,
  mergeVersion1Settings,
  type Version1LimitChange,
  type Version1Note,
} from "./version1Entries";

/** Converts one sensor in each slice. The cursor is the id of the last one. */
const convertSettings: JobStep<null, number> = {
  async runSlice(sql, _input, cursor) {
    const sensorIds = await readSensorIds(sql, "device");
    const index = sensorIds.findIndex((sensorId) => sensorId > (cursor ?? 0));
    if (index < 0) return null;
    const changes = await sql.queryRows<Version1LimitChange>(
      `SELECT recorded_at_ms AS recordedAtMs, effective_from AS effectiveFrom, source, backdate_reason AS backdateReason,
         temperature_low AS temperatureLow, temperature_high AS temperatureHigh, humidity_low AS humidityLow, humidity_high AS humidityHigh
       FROM limit_change WHERE sensor_id = ? ORDER BY recorded_at_ms`,
      [sensorIds[index]],
    );
    const siteName = await queryValue<string>(
      sql,
      "SELECT ifnull((SELECT value ->> 'siteName' FROM setting WHERE key = 'preferences'), '')",
    );
    await mergeVersion1Settings(sql, sensorIds[index], changes, siteName);
    return {
      cursor: sensorIds[index],
      fraction: (index + 1) / sensorIds.length,
    };
  },
};

const convertNotes: JobStep<null, null> = {
  async runSlice(sql) {
    const key =
      "sensor_id, kind, last_at, first_at, created_at, initials, text";
    const notes = await sql.queryRows<
      Version1Note & { sensorId: number; hasSensor: number }
    >(
      `DELETE FROM note WHERE (${key}) IN
         (SELECT ${key} FROM note WHERE sensor_id = (SELECT min(sensor_id) FROM note) LIMIT ${NOTE_TARGET_PAGE_SIZE})
       RETURNING sensor_id AS sensorId, sensor_id IN (SELECT id FROM sensor) AS hasSensor,
         kind, first_at AS firstAt, last_at AS lastAt, created_at AS createdAt, initials, text`,
    );
    if (notes.length === 0) return null;
    // A salvaged file can have lost the sensor's row.
    if (notes[0].hasSensor)
      await mergeVersion1Notes(sql, notes[0].sensorId, notes);
    return { cursor: null, fraction: 0 };
  },
};

const finishConversion = createSingleStep<null>(async (sql) => {
  await sql.executeScript(`
    DROP TABLE limit_change;
    DROP TABLE note;
    DROP TABLE excursion;
    UPDATE setting SET value = json_remove(value, '$.siteName') WHERE key = 'preferences'`);
  await markAllPlacesStale(sql);
});

export const LOGBOOK_MIGRATION_STEPS: JobStep<null>[] = [
  convertSettings,
  convertNotes,
  finishConversion,
];
