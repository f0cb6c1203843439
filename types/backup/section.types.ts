import type { GenericSchema } from "valibot";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { SqlConnection } from "@/types/platform/database.types";

export interface ItemCounts {
  recordCount: number;
  /** Logbook entries. */
  entryCount: number;
}

/** One kind of stored data that can be read in pages, and merged into other data as a union. */
export interface Section<Scope, Page = unknown, Cursor = unknown> {
  /** The `type` of this section's lines in a backup. */
  type: string;
  schema: GenericSchema<unknown, Page>;
  /** Resolves to null after the last page. Both values are JSON, and a page is under 1 MB. */
  readPage(
    sql: SqlConnection,
    scope: Scope,
    cursor: Cursor | null,
  ): Promise<{ page: Page; cursor: Cursor } | null>;
  /** Must be idempotent. */
  mergePage(sql: SqlConnection, scope: Scope, page: Page): Promise<unknown>;
  countItems?(page: Page): Partial<ItemCounts>;
}

export interface SensorScope {
  sensorId: number;
}

export interface SharedScope {
  getLocalSensorId(idInFile: number): number;
  /** Must be called for each of the file's entries, in order. */
  renumberEntry(entry: LogbookEntry): LogbookEntry;
}

/** Data of one sensor. */
export type SensorSection<Page = unknown, Cursor = unknown> = Section<
  SensorScope,
  Page,
  Cursor
>;

/** Data that can refer to any sensor. */
export type SharedSection<Page = unknown, Cursor = unknown> = Section<
  SharedScope,
  Page,
  Cursor
>;
