import { readFirstJob } from "@/service/database/job.queries";
import {
  MIGRATION_JOB_NAME,
  MIGRATION_QUEUE,
} from "@/service/database/schema/job.schema";
import { readSensorIds } from "@/service/database/sensors/sensor.queries";
import { JobRunner } from "@/service/jobs/JobRunner";
import type { Job } from "@/types/common/job.types";
import type { Database } from "@/types/platform/database.types";
import { HISTORY_MIGRATION_STEPS } from "./historySteps";
import { LOGBOOK_MIGRATION_STEPS } from "./logbookSteps";
import { LOG_MIGRATION_STEPS } from "./logSteps";

/** Converts version 1's rows. The schema script of version 2 enqueues it. */
const MIGRATION_JOB: Job<null> = {
  name: MIGRATION_JOB_NAME,
  steps: [
    ...HISTORY_MIGRATION_STEPS,
    ...LOG_MIGRATION_STEPS,
    ...LOGBOOK_MIGRATION_STEPS,
  ],
};

/** Must resolve before anything else reads the database. A file without sensors reports no progress. */
export async function finishMigration(
  database: Database,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const { runRead } = database;
  if (!(await runRead((sql) => readFirstJob(sql, MIGRATION_QUEUE)))) return;
  const sensorIds = await runRead((sql) => readSensorIds(sql, "device"));
  await new JobRunner(database, [MIGRATION_JOB]).runQueue(
    MIGRATION_QUEUE,
    sensorIds.length > 0 ? onProgress : undefined,
  );
}
