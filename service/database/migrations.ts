import { HISTORY_SCHEMA } from "./schema/history.schema";
import { JOB_SCHEMA } from "./schema/job.schema";
import { LOG_SCHEMA } from "./schema/log.schema";
import { LOGBOOK_SCHEMA } from "./schema/logbook.schema";
import { SENSOR_SCHEMA } from "./schema/sensor.schema";
import { VERSION_1_SCHEMA } from "./schema/version1.schema";

const VERSION_2_SCHEMAS = [
  SENSOR_SCHEMA,
  HISTORY_SCHEMA,
  JOB_SCHEMA,
  LOG_SCHEMA,
  LOGBOOK_SCHEMA,
];

/**
 * Script N upgrades schema version N to N + 1. Temperatures and humidities are integer
 * hundredths and times are integer UTC seconds. docs/file-formats.md describes the tables.
 * A script runs in one transaction, so work that grows with the history belongs in `migrationJob`.
 */
export const MIGRATIONS: readonly string[] = [
  VERSION_1_SCHEMA,
  VERSION_2_SCHEMAS.join(";\n"),
];
