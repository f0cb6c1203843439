import { ALL_TIME } from "@/constants/time";
import { enqueueJob } from "@/service/database/job.queries";
import { refreshDoubtCounts } from "@/service/database/logs/doubt.queries";
import { advanceLogbookRevision } from "@/service/database/places/logbookRevision";
import { addHistoryChange } from "@/service/database/records/historyChange.queries";
import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import { createSummaryRebuildStep } from "@/service/history/rebuildSummaries";
import { JobRunner } from "@/service/jobs/JobRunner";
import { filterEntries } from "@/service/logbook/entryOrder";
import {
  appendEntries,
  readLogbookState,
} from "@/service/logbook/logbookStore";
import { findStatedName } from "@/service/logbook/placeLabels";
import { markAllPlacesStale } from "@/service/logbook/sensorEntries";
import { finishMigration } from "@/service/migration/migrationJob";
import type { Job } from "@/types/common/job.types";
import type { TaskControl } from "@/types/common/task.types";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import { parseOwnPlaceId } from "@/utils/place/placeId";
import { RANGE_CLOCK_SHIFT } from "@/utils/time/recordSpan";
import { repairLogs } from "./repairLogs";
import { runSlice } from "./runSlice";
import {
  countSalvagedRecords,
  listCategories,
  readSensorTotals,
  type RecordCounts,
} from "./salvageReport";

const LOG_REPAIR_SHARE = 0.3;

const IMPORTED_IDS =
  "SELECT content ->> 'sensorId' FROM logbook_entry WHERE type = 'import'";
const ORPHAN_KIND = `iif(id IN (${IMPORTED_IDS}), 'file', 'device')`;

const REBUILD_JOB: Job<null> = {
  name: "rebuildSummaries",
  steps: [createSummaryRebuildStep()],
};

/**
 * Gives the rows of a lost sensor a placeholder, which also keeps its id from being reused.
 * A sensor whose deletion or merge was lost is listed again.
 */
async function adoptOrphanRows(sql: SqlConnection): Promise<void> {
  const tables = await sql.queryRows<{ name: string }>(
    `SELECT entry.name FROM sqlite_schema AS entry, pragma_table_info(entry.name) AS field
     WHERE entry.type = 'table' AND field.name = 'sensor_id'`,
  );
  const references = tables.map(
    ({ name }) => `UNION SELECT DISTINCT sensor_id FROM ${name}`,
  );
  await sql.executeScript(`
    INSERT INTO sensor (id, kind, is_from_backup, uncertain_count)
      SELECT id, ${ORPHAN_KIND}, 1, NULL
      FROM (SELECT owner_id AS id FROM sensor ${references.join(" ")}
        UNION SELECT content ->> 'sensorId' FROM logbook_entry
        UNION SELECT CAST(replace(place_id, 'sensor:', '') AS INTEGER) FROM logbook_entry WHERE place_id GLOB 'sensor:*')
      WHERE id IS NOT NULL ON CONFLICT DO NOTHING;
    UPDATE sensor SET kind = ${ORPHAN_KIND}
      WHERE kind = 'removed' AND NOT EXISTS (SELECT 1 FROM job WHERE input ->> 'sensorId' = sensor.id);
    UPDATE sensor SET device_id = ifnull((SELECT min(key) FROM sensor_key WHERE sensor_id = sensor.id), hex(randomblob(6)))
      WHERE kind IN ('device', 'file') AND device_id = '';
    UPDATE sensor SET device_name = device_id WHERE device_name = '';
    INSERT OR IGNORE INTO sensor_key (key, sensor_id) SELECT device_id, id FROM sensor WHERE kind IN ('device', 'file');
  `);
}

/** No place can show a file whose import entry is lost. A staged one is reported as missing, and deleted without its notes. */
async function stageUnattachedFiles(sql: SqlConnection): Promise<void> {
  await sql.executeScript(`
    UPDATE sensor SET kind = 'staged' WHERE kind = 'file'
      AND id NOT IN (${IMPORTED_IDS});
    UPDATE note_target SET sensor_id = NULL WHERE sensor_id IN (SELECT id FROM sensor WHERE kind = 'staged');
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

/** A created place exists only while it has a name. One that lost it takes that of its first sensor or file. */
async function nameUnnamedPlaces(sql: SqlConnection): Promise<void> {
  for (const place of (await readLogbookState(sql)).places.values()) {
    const source = filterEntries(place.entries, "move", "removal", "import").at(
      0,
    );
    if (!source || parseOwnPlaceId(place.id) || findStatedName(place)) continue;
    const [sensor] = await readSensorRows(sql, [source.sensorId]);
    const name = sensor.customName ?? sensor.deviceName;
    await appendEntries(sql, [
      { type: "name", placeId: place.id, name, isInherited: true },
    ]);
  }
}

/** An excursion whose note was lost needs one again. */
async function resetPlaces(sql: SqlConnection): Promise<void> {
  await sql.runStatement(
    "DELETE FROM note_target WHERE (place_id, entry_id) NOT IN (SELECT place_id, id FROM logbook_entry)",
  );
  advanceLogbookRevision();
  await nameUnnamedPlaces(sql);
  await markAllPlacesStale(sql);
}

/** Counts a history's records again, and clears what the rebuild of its summaries derives. */
async function resetHistory(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  for (const statement of [
    "DELETE FROM summary WHERE sensor_id = ?1",
    // The lowest values of a file's range must not pass for a reading.
    `DELETE FROM record WHERE sensor_id = (SELECT id FROM sensor WHERE id = ?1 AND kind = 'file')
       AND clock_shift = ${RANGE_CLOCK_SHIFT}
       AND NOT EXISTS (SELECT 1 FROM record_high WHERE sensor_id = ?1 AND timestamp = record.timestamp)`,
    `DELETE FROM record_high WHERE sensor_id = ?1 AND NOT EXISTS
       (SELECT 1 FROM record WHERE sensor_id = ?1 AND timestamp = record_high.timestamp)`,
    `UPDATE sensor SET first_record_at = NULL, last_record_at = NULL,
       record_count = (SELECT count(*) FROM record WHERE sensor_id = ?1) WHERE id = ?1`,
  ])
    await sql.runStatement(statement, [sensorId]);
  await refreshDoubtCounts(sql, sensorId);
  await addHistoryChange(sql, sensorId, ALL_TIME);
}

/** Makes the rows that were copied from a damaged database consistent with each other. */
export async function repairSalvagedData(
  database: Database,
  incompleteTables: string[],
  onProgress: TaskControl["onProgress"],
): Promise<RecordCounts> {
  const hasLostRows = listCategories(incompleteTables).some(
    (category) => category === "records" || category === "sensors",
  );
  await runSlice(database, async (sql) => {
    await stageUnattachedFiles(sql);
    await adoptOrphanRows(sql);
    if (hasLostRows) await discardVersion1Clocks(sql);
  });
  // Until the repair counts again, the cached totals include the lost records.
  const expectedTotals = await database.runRead(readSensorTotals);
  await finishMigration(database);
  if (hasLostRows)
    await repairLogs(database, incompleteTables, (fraction) =>
      onProgress(fraction * LOG_REPAIR_SHARE),
    );

  const histories = await database.runRead((sql) =>
    sql.queryRows<{ id: number }>("SELECT id FROM sensor"),
  );
  for (const { id } of histories)
    await runSlice(database, (sql) => resetHistory(sql, id));
  await runSlice(database, (sql) =>
    enqueueJob(sql, REBUILD_JOB.name, REBUILD_JOB, null),
  );
  await new JobRunner(database, [REBUILD_JOB]).runQueue(
    REBUILD_JOB.name,
    (fraction) =>
      onProgress(LOG_REPAIR_SHARE + fraction * (1 - LOG_REPAIR_SHARE)),
  );
  await database.runTransaction(resetPlaces);
  return database.runRead((sql) => countSalvagedRecords(sql, expectedTotals));
}
