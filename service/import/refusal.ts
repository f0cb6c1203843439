import type { RefusalCause } from "@/types/import/logFile.types";
import { AppError } from "@/utils/async/appError";

/** `detail` is for developers. The user's text follows from `cause` and `line`. */
export function createRefusal(
  cause: RefusalCause,
  line: number | null,
  detail: string,
): AppError {
  const error = new AppError(
    "logRefused",
    `cause=${cause} line=${line}: ${detail}`,
  );
  error.refusal = { cause, line };
  return error;
}
