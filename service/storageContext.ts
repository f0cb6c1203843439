import type { Database, SqlConnection } from "@/types/platform/database.types";
import { openDatabase } from "./database/database.service";
import { PreferenceService } from "./preferences/PreferenceService";
import { SensorRegistry } from "./sensors/SensorRegistry";

/** The open database, with the two in-memory views that must stay in step with it. */
export interface StorageContext {
  database: Database;
  registry: SensorRegistry;
  preferences: PreferenceService;
}

export async function openStorage(sql: SqlConnection): Promise<StorageContext> {
  const database = await openDatabase(sql);
  const registry = new SensorRegistry(database);
  const preferences = new PreferenceService(database);
  try {
    await registry.loadSensors();
    await preferences.loadPreferences();
  } catch (error) {
    await database.close();
    throw error;
  }
  return { database, registry, preferences };
}
