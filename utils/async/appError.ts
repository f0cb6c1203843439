import type { ErrorCode, ErrorInfo } from "@/types/common/error.types";
import type { DeviceSettings } from "@/types/sensor/config.types";

/** `code` selects the text that the user sees. `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly actualSettings?: DeviceSettings,
  ) {
    super(message);
    this.name = "AppError";
  }
}

// SQLite and the file system expose these conditions only through their messages.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|out of space|enough space/i;
const DATABASE_DAMAGED_PATTERN =
  /not a database|disk image is malformed|malformed database/i;

export function getErrorInfo(error: unknown): ErrorInfo {
  if (error instanceof AppError) {
    const { code, actualSettings } = error;
    return actualSettings ? { code, actualSettings } : { code };
  }
  if (STORAGE_FULL_PATTERN.test(String(error))) return { code: "storageFull" };
  if (DATABASE_DAMAGED_PATTERN.test(String(error)))
    return { code: "databaseDamaged" };
  return { code: "unexpected" };
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

export function createAbortError(): AppError {
  return new AppError("cancelled", "The operation's signal was aborted");
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createAbortError();
}

/** A `catch` handler for best-effort operations. */
export function ignoreError(): undefined {
  return undefined;
}
