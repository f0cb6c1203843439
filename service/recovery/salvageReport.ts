import { queryValue } from "@/service/database/sqlHelpers";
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

/** Must run before the repair, while each sensor's cached count still includes the lost records. */
export async function buildSalvageReport(
  sql: SqlConnection,
  incompleteTables: string[] | null,
): Promise<SalvageReport> {
  return {
    recordCount: await queryValue<number>(sql, "SELECT count(*) FROM record"),
    incompleteCategories: incompleteTables && listCategories(incompleteTables),
    sensorLosses: await sql.queryRows(
      `SELECT ifnull(device.custom_name, device.device_name) AS name,
         sum(history.record_count - iif(history.kind = 'staged', 0, (SELECT count(*) FROM record WHERE sensor_id = history.id))) AS lostCount
       FROM sensor AS history JOIN sensor AS device ON device.id = ifnull(history.owner_id, history.id)
       WHERE device.kind <> 'removed' AND device.device_id <> '' GROUP BY device.id HAVING lostCount > 0`,
    ),
  };
}
