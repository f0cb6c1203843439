import * as v from "valibot";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { readExcludedPage } from "@/service/database/excludedRecord.queries";
import {
  importExcludedRecords,
  importRecords,
} from "@/service/history/importHistory";
import {
  createRecordSection,
  SPOT_READING_SECTION,
} from "@/service/history/recordSections";
import type { SensorSection } from "@/types/backup/section.types";
import type { ExcludedRecord } from "@/types/history/record.types";
import {
  integerSchema,
  nullableIntegerSchema,
} from "@/utils/validation/storedDataSchemas";

export const EXCLUDED_RECORD_SECTION: SensorSection<ExcludedRecord[], number> =
  {
    type: "excluded",
    schema: v.array(
      v.object({
        timestamp: integerSchema,
        temperature: nullableIntegerSchema,
        humidity: nullableIntegerSchema,
        batteryPercent: nullableIntegerSchema,
        clockShift: integerSchema,
        reason: v.picklist(["undatable", "conflict", "pending"]),
      }),
    ),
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
      importExcludedRecords(sql, sensorId, page),
  };

export const LOG_RECORD_SECTION = createRecordSection("records", importRecords);

/** All measurements of a device, in the order in which they are merged. */
export const DEVICE_SECTIONS: SensorSection[] = [
  EXCLUDED_RECORD_SECTION,
  LOG_RECORD_SECTION,
  SPOT_READING_SECTION,
];
