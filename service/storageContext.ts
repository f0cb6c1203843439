import type { Job } from "@/types/common/job.types";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import { openDatabase } from "./database/database.service";
import type { JobRunner } from "./jobs/JobRunner";
import { RECONCILE_LOGS_JOB } from "./log/reconcileLogsJob";
import { finishMigration } from "./migration/migrationJob";
import { NOTE_ALL_JOB } from "./notes/writeNotes";
import { createPlaceReader, type PlaceReader } from "./places/placeReader";
import { PlaceRegistry } from "./places/PlaceRegistry";
import { markTimeZoneChange } from "./places/updatePlaces";
import { PreferenceService } from "./preferences/PreferenceService";
import { RestoreTracker } from "./restores/RestoreTracker";
import { DELETE_HISTORY_JOB, FORGET_SENSOR_JOB } from "./sensors/deletionJobs";
import { MERGE_SENSORS_JOB } from "./sensors/mergeSensors";
import { SensorRegistry } from "./sensors/SensorRegistry";

/** Every job that can be stored, so that it can be resumed by name. */
const JOBS: Job<unknown>[] = [
  DELETE_HISTORY_JOB,
  FORGET_SENSOR_JOB,
  MERGE_SENSORS_JOB,
  NOTE_ALL_JOB,
  RECONCILE_LOGS_JOB,
];

/** The open database, with the in-memory views that must stay in step with it. */
export interface StorageContext {
  database: Database;
  jobs: JobRunner;
  registry: SensorRegistry;
  placeRegistry: PlaceRegistry;
  placeReader: PlaceReader;
  preferences: PreferenceService;
  restoreTracker: RestoreTracker;
}

export async function openStorage(
  sql: SqlConnection,
  onMigrationProgress?: (fraction: number) => void,
): Promise<StorageContext> {
  const database = await openDatabase(sql);
  const placeRegistry = new PlaceRegistry(database);
  const registry = new SensorRegistry(database, JOBS, (sql) =>
    placeRegistry.prepareCommit(sql),
  );
  const placeReader = createPlaceReader(database, registry, placeRegistry);
  const preferences = new PreferenceService(database);
  const restoreTracker = new RestoreTracker(database);
  try {
    await finishMigration(database, onMigrationProgress);
    await registry.loadSensors();
    await placeRegistry.loadPlaces(registry.sensors.getValue());
    // This transaction also publishes the places that a migration has marked.
    await registry.updateSensors(markTimeZoneChange);
    await preferences.loadPreferences();
    await restoreTracker.loadRestores();
  } catch (error) {
    await database.close();
    throw error;
  }
  return {
    database,
    jobs: registry.jobs,
    registry,
    placeRegistry,
    placeReader,
    preferences,
    restoreTracker,
  };
}
