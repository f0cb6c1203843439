import * as v from "valibot";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import { readSegments } from "@/service/database/logs/segment.queries";
import { readUnnumberedSpans } from "@/service/database/logs/unnumberedSpan.queries";
import { readExcludedPage } from "@/service/database/records/excludedRecord.queries";
import { readRecordPage } from "@/service/database/records/record.queries";
import { createRecordSection } from "@/service/history/recordSections";
import type { SensorSection } from "@/types/backup/section.types";
import type {
  ExcludedRecord,
  RecordColumns,
} from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { mergeAllSpans } from "@/utils/time/timeSpan";
import { excludedRecordSchema } from "@/utils/validation/logSchemas";
import {
  mergeExcludedRecords,
  mergeUnnumberedRecords,
} from "./mergeUnnumberedRecords";

/** Reads the rows that lie between the dated segments. */
export const UNNUMBERED_RECORD_SECTION: SensorSection<
  RecordColumns,
  UnixSeconds
> = {
  ...createRecordSection("records", mergeUnnumberedRecords),
  async readPage(sql, { sensorId }, cursor) {
    const fullSpan = mergeAllSpans(await readUnnumberedSpans(sql, sensorId));
    if (!fullSpan) return null;
    let from = cursor ?? fullSpan.from;
    const segments = await readSegments(sql, sensorId, {
      from,
      to: fullSpan.to,
    });
    const ownedSpans = segments.flatMap(({ state, span }) =>
      state === "dated" ? span : [],
    );
    for (const owned of [
      ...ownedSpans,
      { from: fullSpan.to + 1, to: ALL_TIME.to },
    ]) {
      const page = await readRecordPage(sql, sensorId, {
        from,
        to: owned.from - 1,
      });
      const lastAt = page.timestamps.at(-1);
      if (lastAt !== undefined) return { page, cursor: lastAt + 1 };
      from = owned.to + 1;
    }
    return null;
  },
};

export const EXCLUDED_RECORD_SECTION: SensorSection<ExcludedRecord[], number> =
  {
    type: "excluded",
    schema: v.array(excludedRecordSchema),
    async readPage(sql, { sensorId }, cursor) {
      const offset = cursor ?? 0;
      const page = await readExcludedPage(
        sql,
        sensorId,
        offset,
        RECORD_PAGE_SIZE,
      );
      return page.length > 0 ? { page, cursor: offset + page.length } : null;
    },
    mergePage: (sql, { sensorId }, page) =>
      mergeExcludedRecords(sql, sensorId, page),
  };
