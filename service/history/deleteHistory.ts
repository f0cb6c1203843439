import {
  updateSensorProfile,
  writeSensorColumn,
} from "@/service/database/sensor.queries";
import { deleteSensorRows } from "@/service/database/sqlHelpers";
import type { SqlConnection } from "@/types/platform/database.types";

const HISTORY_TABLES = [
  "record",
  "excluded_record",
  "pending_record",
  "note",
  "summary",
  "step_histogram",
  "clock_correction",
  "excursion",
];

/** Deletes records, notes and the checkpoint. The sensor's name and limits stay. */
export async function deleteHistory(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  await deleteSensorRows(sql, sensorId, HISTORY_TABLES);
  await writeSensorColumn(sql, sensorId, "history_info", null);
  await writeSensorColumn(sql, sensorId, "checkpoint", null);
  await updateSensorProfile(sql, sensorId, {
    lastDownloadAt: null,
    unfinishedJob: null,
  });
}
