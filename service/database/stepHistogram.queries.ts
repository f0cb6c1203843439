import type { SqlConnection } from "@/types/platform/database.types";
import { insertRows, queryValue } from "./sqlHelpers";

/** Pairs of step length and occurrence count, in ascending order of length. */
export type StepHistogram = [stepSeconds: number, stepCount: number][];

/** Applies count deltas and resolves to the updated histogram. */
export async function updateStepHistogram(
  sql: SqlConnection,
  sensorId: number,
  deltas: Map<number, number>,
): Promise<StepHistogram> {
  await insertRows(sql, {
    table: "step_histogram",
    sensorId,
    columns: ["step_seconds", "step_count"],
    rows: [...deltas],
    onConflict: "DO UPDATE SET step_count = step_count + excluded.step_count",
  });
  const json = await queryValue<string>(
    sql,
    `SELECT json_group_array(json_array(step_seconds, step_count) ORDER BY step_seconds)
     FROM step_histogram WHERE sensor_id = ? AND step_count > 0`,
    [sensorId],
  );
  return JSON.parse(json);
}
