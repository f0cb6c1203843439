import type { SqlConnection } from "./database.types";

/** The file operations that salvage a damaged database. None of them changes the damaged file. */
export interface DatabaseFiles {
  /** Opens a temporary copy of the current file, whose first bytes are replaced by `header`. */
  openCopyWithHeader(header: Uint8Array): Promise<SqlConnection>;
  /** Opens an empty database beside the current one. */
  openReplacement(): Promise<SqlConnection>;
  /** Makes the closed replacement the current database, in one atomic step. */
  activateReplacement(): Promise<void>;
}
