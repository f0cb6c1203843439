import type { ErrorCode, ErrorInfo } from "@/types/common/error.types";
import type { LogRefusal } from "@/types/import/logFile.types";
import type { DeviceSettings } from "@/types/sensor/config.types";
import { createObservable } from "./observable";

/** `code` selects the text that the user sees. `message` is for developers. */
export class AppError extends Error {
  /** Set for `logRefused`. */
  refusal?: LogRefusal;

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
  /not a database|disk image is malformed|malformed database|unsupported file format/i;

/** Every error that is handled through `getErrorInfo` or `ignoreError`, with its message and stack. */
export const caughtErrors = createObservable<unknown>(null);

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  if (STORAGE_FULL_PATTERN.test(String(error))) return "storageFull";
  if (DATABASE_DAMAGED_PATTERN.test(String(error))) return "databaseDamaged";
  return "unexpected";
}

/** Publishes `error` to `caughtErrors`, since the result has no message or stack. */
export function getErrorInfo(error: unknown): ErrorInfo {
  caughtErrors.setValue(error);
  const code = getErrorCode(error);
  if (error instanceof AppError && error.refusal)
    return { code, refusal: error.refusal };
  const actualSettings = error instanceof AppError && error.actualSettings;
  return actualSettings ? { code, actualSettings } : { code };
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

/** A `catch` handler for best-effort operations. The error goes only to `caughtErrors`. */
export function ignoreError(error: unknown): undefined {
  caughtErrors.setValue(error);
}
