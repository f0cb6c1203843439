import type { JobStep } from "@/types/common/job.types";
import type { SqlConnection } from "@/types/platform/database.types";

/** Returns a step for work that fits one slice. */
export function createSingleStep<Input>(
  operation: (sql: SqlConnection, input: Input) => Promise<unknown>,
): JobStep<Input> {
  return {
    async runSlice(sql, input) {
      await operation(sql, input);
      return null;
    },
  };
}
