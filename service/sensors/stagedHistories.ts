import { readSensorIds } from "@/service/database/sensors/sensor.queries";
import type { Database } from "@/types/platform/database.types";
import { forgetSensor } from "./deleteSensorData";
import type { SensorRegistry } from "./SensorRegistry";

/** Deletes the records of files that got no logbook entry. No import or restore may be writing. */
export async function discardStagedHistories(storage: {
  database: Database;
  registry: SensorRegistry;
}): Promise<void> {
  const sensorIds = await storage.database.runRead((sql) =>
    readSensorIds(sql, "staged"),
  );
  // All lose their keys before the first is deleted, so that a restore which starts meanwhile reuses none.
  await Promise.all(
    sensorIds.map((sensorId) => forgetSensor(storage.registry, sensorId)),
  );
}
