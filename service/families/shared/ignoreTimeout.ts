import { hasErrorCode } from "@/utils/async/appError";

/** A `catch` handler for a read whose timeout means a lost notification rather than a dead link. */
export function ignoreTimeout(error: unknown): null {
  if (hasErrorCode(error, "responseTimeout")) return null;
  throw error;
}
