export type SqlValue = string | number | null;

export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Resolves to the number of changed rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export type SqlOperation<Result> = (sql: SqlConnection) => Promise<Result>;

export interface TransactionOptions {
  /**
   * False skips the wait for the disk, for work that is resumed or repeated. A kill then loses nothing, but
   * a power failure can roll back all such transactions since the last durable one. The default is true.
   */
  isDurable?: boolean;
}

/** Serializes all access, so that transactions never overlap and reads see committed data. */
export interface Database {
  runRead<Result>(operation: SqlOperation<Result>): Promise<Result>;
  runTransaction<Result>(
    operation: SqlOperation<Result>,
    options?: TransactionOptions,
  ): Promise<Result>;
  /** Delays transactions until `operation` has ended, so that all its reads see one state. */
  runWithoutWrites<Result>(operation: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
