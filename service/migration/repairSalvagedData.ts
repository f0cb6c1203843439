import { ALL_TIME } from "@/constants/time";
import { enqueueJob } from "@/service/database/job.queries";
import { advanceLogbookRevision } from "@/service/database/places/logbookRevision";
import { createSummaryRebuildStep } from "@/service/history/rebuildSummaries";
import { JobRunner } from "@/service/jobs/JobRunner";
import { repairLogs } from "@/service/log/repairLogs";
import { markAllPlacesStale } from "@/service/logbook/sensorEntries";
import type { Job } from "@/types/common/job.types";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import { finishMigration } from "./migrationJob";

const REBUILD_JOB: Job<null> = {
  name: "rebuildSummaries",
  steps: [createSummaryRebuildStep()],
};

/** Gives the rows of a lost sensor a placeholder, which also keeps its id from being reused. */
async function adoptOrphanRows(sql: SqlConnection): Promise<void> {
  const tables = await sql.queryRows<{ name: string }>(
    `SELECT entry.name FROM sqlite_schema AS entry, pragma_table_info(entry.name) AS field
     WHERE entry.type = 'table' AND field.name = 'sensor_id'`,
  );
  const references = tables.map(
    ({ name }) => `UNION SELECT DISTINCT sensor_id FROM ${name}`,
  );
  await sql.executeScript(`
    INSERT INTO sensor (id, kind, is_from_backup)
      SELECT id, 'device', 1 FROM (SELECT owner_id AS id FROM sensor ${references.join(" ")}
        UNION SELECT content ->> 'sensorId' FROM logbook_entry
        UNION SELECT CAST(replace(place_id, 'sensor:', '') AS INTEGER) FROM logbook_entry WHERE place_id GLOB 'sensor:*')
      WHERE id IS NOT NULL ON CONFLICT DO NOTHING;
    UPDATE sensor SET device_id = ifnull((SELECT min(key) FROM sensor_key WHERE sensor_id = sensor.id), hex(randomblob(6)))
      WHERE kind = 'device' AND device_id = '';
    UPDATE sensor SET device_name = device_id WHERE device_name = '';
    INSERT OR IGNORE INTO sensor_key (key, sensor_id) SELECT device_id, id FROM sensor WHERE kind IN ('device', 'file');
  `);
}

/** The migration places version 1's clock reading after the newest record, which may be lost. */
async function discardVersion1Clocks(sql: SqlConnection): Promise<void> {
  const columns = await sql.queryRows(
    "SELECT 1 FROM pragma_table_info('sensor') WHERE name = 'clock_observations'",
  );
  if (columns.length > 0)
    await sql.runStatement("UPDATE sensor SET clock_observations = NULL");
}

/** An excursion whose note was lost needs one again. */
async function resetPlaces(sql: SqlConnection): Promise<void> {
  await sql.executeScript(`
    DELETE FROM note_target WHERE (place_id, entry_id) NOT IN (SELECT place_id, id FROM logbook_entry);
    DELETE FROM limit_run;
    DELETE FROM boundary_day;
    DELETE FROM place_overview;
  `);
  advanceLogbookRevision();
  await markAllPlacesStale(sql);
}

/** Makes the rows that were copied from a damaged database consistent with each other. */
export async function repairSalvagedData(
  database: Database,
  hasLostRows: boolean,
): Promise<void> {
  await database.runTransaction(async (sql) => {
    await adoptOrphanRows(sql);
    if (hasLostRows) await discardVersion1Clocks(sql);
  });
  await finishMigration(database);
  await database.runTransaction(async (sql) => {
    await sql.executeScript(`
      DELETE FROM summary;
      DELETE FROM record_high WHERE NOT EXISTS
        (SELECT 1 FROM record WHERE sensor_id = record_high.sensor_id AND timestamp = record_high.timestamp);
      UPDATE sensor SET first_record_at = NULL, last_record_at = NULL,
        record_count = (SELECT count(*) FROM record WHERE sensor_id = sensor.id);
      REPLACE INTO history_change SELECT id, ${ALL_TIME.from}, ${ALL_TIME.to} FROM sensor WHERE owner_id IS NULL;
    `);
    if (hasLostRows) await repairLogs(sql);
    await enqueueJob(sql, REBUILD_JOB.name, REBUILD_JOB, null);
  });
  await new JobRunner(database, [REBUILD_JOB]).runQueue(REBUILD_JOB.name);
  await database.runTransaction(resetPlaces);
}
