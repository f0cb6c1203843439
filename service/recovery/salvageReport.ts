import { readRecordTotal } from "@/service/database/records/historyInfo.queries";
import { MERGE_SENSORS_JOB } from "@/service/sensors/mergeSensors";
import type {
  DataCategory,
  SalvageReport,
} from "@/types/common/recovery.types";
import type { SqlConnection } from "@/types/platform/database.types";

/** Null marks a table that is rebuilt from the others. A table that is not listed counts as logbook. */
const CATEGORIES_BY_TABLE: Partial<Record<string, DataCategory | null>> = {
  record: "records",
  record_high: "records",
  excluded_record: "records",
  pending_record: "records",
  clock_correction: "records",
  log: "records",
  clock_reading: "records",
  segment: "records",
  segment_payload: "records",
  unnumbered_span: "records",
  sensor: "sensors",
  sensor_key: "sensors",
  job: "sensors",
  setting: "settings",
  summary: null,
  step_histogram: null,
  history_change: null,
  excursion: null,
  limit_run: null,
  boundary_day: null,
  place_overview: null,
};

export function isDerivedTable(tableName: string): boolean {
  return CATEGORIES_BY_TABLE[tableName] === null;
}

export function listCategories(tableNames: string[]): DataCategory[] {
  const categories = tableNames.flatMap((name) =>
    name in CATEGORIES_BY_TABLE ? (CATEGORIES_BY_TABLE[name] ?? []) : "logbook",
  );
  return [...new Set(categories)];
}

export type RecordCounts = Pick<SalvageReport, "recordCount" | "sensorLosses">;

interface SensorTotal {
  id: number;
  name: string;
  isStaged: number;
  /** Includes spot readings and records set aside. */
  recordCount: number;
}

/** Reads the cached total of each device, imported file and source of an unfinished merge. */
export function readSensorTotals(sql: SqlConnection): Promise<SensorTotal[]> {
  return sql.queryRows(
    `SELECT device.id, ifnull(device.custom_name, device.device_name) AS name, device.kind = 'staged' AS isStaged,
       sum(history.record_count + history.excluded_count) AS recordCount
     FROM sensor AS history JOIN sensor AS device ON device.id = ifnull(history.owner_id, history.id)
     WHERE device.device_id <> ''
       AND (device.kind <> 'removed' OR device.id IN (SELECT input ->> 'sensorId' FROM job WHERE name = ?))
     GROUP BY device.id`,
    [MERGE_SENSORS_JOB.name],
  );
}

/** Must run after the repair, so that the records which it dropped count as lost. */
export async function countSalvagedRecords(
  sql: SqlConnection,
  expectedTotals: SensorTotal[],
): Promise<RecordCounts> {
  const keptCounts = new Map(
    (await readSensorTotals(sql))
      .filter(({ isStaged }) => !isStaged)
      .map(({ id, recordCount }) => [id, recordCount]),
  );
  return {
    recordCount: await readRecordTotal(sql),
    sensorLosses: expectedTotals
      .map(({ id, name, recordCount }) => ({
        name,
        lostCount: recordCount - (keptCounts.get(id) ?? 0),
      }))
      .filter(({ lostCount }) => lostCount > 0),
  };
}
