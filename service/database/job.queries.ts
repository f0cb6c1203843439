import type { Job } from "@/types/common/job.types";
import type { SqlConnection } from "@/types/platform/database.types";

export interface StoredJob {
  id: number;
  name: string;
  input: unknown;
  stepIndex: number;
  cursor: unknown;
}

/** Returns the queue of the jobs that move or delete a sensor's data. */
export function getSensorQueue(sensorId: number): string {
  return `sensor:${sensorId}`;
}

/** The jobs of one queue run in the order that they were added. `input` is stored as JSON. */
export async function enqueueJob<Input>(
  sql: SqlConnection,
  queue: string,
  job: Job<Input>,
  input: Input,
): Promise<void> {
  await sql.runStatement(
    "INSERT INTO job (queue, name, input) VALUES (?, ?, ?)",
    [queue, job.name, JSON.stringify(input)],
  );
}

/** Like `enqueueJob`, unless the same job is already last in the queue and still in its first step. */
export async function enqueueJobOnce<Input>(
  sql: SqlConnection,
  queue: string,
  job: Job<Input>,
  input: Input,
): Promise<void> {
  await sql.runStatement(
    `INSERT INTO job (queue, name, input) SELECT ?1, ?2, ?3 WHERE NOT EXISTS (
       SELECT 1 FROM job WHERE id = (SELECT max(id) FROM job WHERE queue = ?1)
         AND name = ?2 AND input = ?3 AND step_index = 0)`,
    [queue, job.name, JSON.stringify(input)],
  );
}

export async function readPendingQueues(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.queryRows<{ queue: string }>(
    "SELECT queue FROM job GROUP BY queue ORDER BY min(id)",
  );
  return rows.map((row) => row.queue);
}

export async function isJobPending(
  sql: SqlConnection,
  { name }: Job<unknown>,
): Promise<boolean> {
  const rows = await sql.queryRows("SELECT 1 FROM job WHERE name = ?", [name]);
  return rows.length > 0;
}

export async function readFirstJob(
  sql: SqlConnection,
  queue: string,
): Promise<StoredJob | null> {
  const [row] = await sql.queryRows<
    StoredJob & { input: string; cursor: string }
  >(
    "SELECT id, name, input, step_index AS stepIndex, cursor FROM job WHERE queue = ? ORDER BY id LIMIT 1",
    [queue],
  );
  if (!row) return null;
  return {
    ...row,
    input: JSON.parse(row.input),
    cursor: JSON.parse(row.cursor),
  };
}

export async function updateJobPosition(
  sql: SqlConnection,
  jobId: number,
  stepIndex: number,
  cursor: unknown,
): Promise<void> {
  await sql.runStatement(
    "UPDATE job SET step_index = ?, cursor = ? WHERE id = ?",
    [stepIndex, JSON.stringify(cursor), jobId],
  );
}

export async function restartJobs(
  sql: SqlConnection,
  { name }: Job<unknown>,
): Promise<void> {
  await sql.runStatement(
    "UPDATE job SET step_index = 0, cursor = 'null' WHERE name = ?",
    [name],
  );
}

export async function deleteJob(
  sql: SqlConnection,
  jobId: number,
): Promise<void> {
  await sql.runStatement("DELETE FROM job WHERE id = ?", [jobId]);
}

export async function cancelJobs(
  sql: SqlConnection,
  queue: string,
  { name }: Job<unknown>,
): Promise<void> {
  await sql.runStatement("DELETE FROM job WHERE queue = ? AND name = ?", [
    queue,
    name,
  ]);
}

export async function moveJobs(
  sql: SqlConnection,
  sourceQueue: string,
  targetQueue: string,
): Promise<void> {
  await sql.runStatement("UPDATE job SET queue = ? WHERE queue = ?", [
    targetQueue,
    sourceQueue,
  ]);
}
