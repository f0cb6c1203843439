import type { RestoreOutcome } from "@/types/backup/backup.types";
import type { ImportOutcome } from "@/types/import/import.types";
import type { ErrorInfo } from "./error.types";

/** Cancellation and progress reporting for a long-running operation. */
export interface TaskControl {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Each kind of long task, with the value that it resolves to. */
export interface TaskResults {
  deletion: unknown;
  import: ImportOutcome;
  restore: RestoreOutcome;
}

export type TaskKind = keyof TaskResults;

export type TaskState<Result> =
  | { status: "running"; fraction: number; isCancelling: boolean }
  | { status: "finished"; result: Result }
  | { status: "cancelled" }
  | { status: "failed"; error: ErrorInfo };

/** The latest task of each kind, until it is dismissed. */
export type TaskStates = { [Kind in TaskKind]?: TaskState<TaskResults[Kind]> };
