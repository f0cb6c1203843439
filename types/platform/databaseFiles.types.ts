import type { SqlConnection } from "./database.types";

/** The file operations that salvage a damaged database. Salvaging never changes the damaged file. */
export interface DatabaseFiles {
  /** Opens a temporary copy of the current file, with the header that `buildHeader` makes from its first 512 bytes. */
  openCopyWithHeader(
    buildHeader: (firstBytes: Uint8Array) => Uint8Array,
  ): Promise<SqlConnection>;
  /** Opens an empty database beside the current one. */
  openReplacement(): Promise<SqlConnection>;
  /** Makes the closed replacement the current database, in one atomic step. */
  activateReplacement(): Promise<void>;
  /** True while a database that was replaced is still stored. */
  hasDamagedFiles(): boolean;
  deleteDamagedFiles(): Promise<void>;
}
