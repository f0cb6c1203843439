import { RECORD_PAGE_SIZE } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import { readExcludedPage } from "@/service/database/excludedRecord.queries";
import { readRecordPage } from "@/service/database/record.queries";
import type {
  ExcludedRecord,
  RecordColumns,
} from "@/types/history/record.types";
import type { Database } from "@/types/platform/database.types";

type PageHandler<Page> = (page: Page) => Promise<unknown>;

/** Passes a sensor's whole history to `handlePage`, holding one page in memory at a time. */
export async function forEachRecordPage(
  runRead: Database["runRead"],
  sensorId: number,
  handlePage: PageHandler<RecordColumns>,
): Promise<void> {
  let span = ALL_TIME;
  for (;;) {
    const page = await runRead((sql) => readRecordPage(sql, sensorId, span));
    const lastTimestamp = page.timestamps.at(-1);
    if (lastTimestamp === undefined) return;
    await handlePage(page);
    span = { from: lastTimestamp + 1, to: span.to };
  }
}

export async function forEachExcludedPage(
  runRead: Database["runRead"],
  sensorId: number,
  handlePage: PageHandler<ExcludedRecord[]>,
): Promise<void> {
  for (let offset = 0; ; offset += RECORD_PAGE_SIZE) {
    const page = await runRead((sql) =>
      readExcludedPage(sql, sensorId, offset, RECORD_PAGE_SIZE),
    );
    if (page.length === 0) return;
    await handlePage(page);
  }
}
