import type { Database, SqlConnection } from "@/types/platform/database.types";

export interface SliceResult<Cursor> {
  /** Where the next slice starts. It is stored as JSON. */
  cursor: Cursor;
  /** The finished part of the step, from 0 to 1. */
  fraction: number;
}

export interface JobStep<Input, Cursor = unknown> {
  /** The step's share of the job's progress. The default is 1. */
  weight?: number;
  /** Computes the first slice's cursor outside a transaction. Writes can intervene, so the slice must check it. */
  prepareCursor?(
    runRead: Database["runRead"],
    input: Input,
  ): Promise<Cursor | null>;
  /**
   * Does a bounded amount of work in one transaction. `cursor` is null in the first slice, unless prepared.
   * Resolves to null when the step has finished.
   */
  runSlice(
    sql: SqlConnection,
    input: Input,
    cursor: Cursor | null,
  ): Promise<SliceResult<Cursor> | null>;
}

/** Long database work that lets other access through, and resumes after a restart. */
export interface Job<Input> {
  name: string;
  steps: JobStep<Input>[];
  /** Starts each step in the transaction that finishes the one before, unless it has `prepareCursor`. */
  chainsSteps?: boolean;
  /** Runs after each slice, outside its transaction. */
  afterCommit?(sql: SqlConnection, isFinished: boolean): Promise<void>;
}
