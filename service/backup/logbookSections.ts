import * as v from "valibot";
import { LIMIT_KINDS } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import { readLimitChanges } from "@/service/database/limit.queries";
import { readNotes } from "@/service/database/note.queries";
import { storeNotes } from "@/service/excursions/storeNotes";
import { importLimitChanges } from "@/service/limits/importLimitChanges";
import type { SensorSection } from "@/types/backup/section.types";
import type { LimitChange, Note } from "@/types/history/excursion.types";
import { mapLimitKinds } from "@/utils/sensor/limits";
import {
  nullableIntegerSchema,
  textSchema,
  unsignedSchema,
} from "@/utils/validation/storedDataSchemas";

const NOTES_PER_PAGE = 200;

export const LIMIT_SECTION: SensorSection<LimitChange[], true> = {
  type: "limits",
  schema: v.array(
    v.object({
      ...mapLimitKinds(() => nullableIntegerSchema),
      recordedAtMs: v.pipe(
        v.number(),
        v.integer(),
        v.minValue(0),
        v.maxValue(ALL_TIME.to * 1000),
      ),
      effectiveFrom: unsignedSchema,
      source: v.picklist(["sensor", "user"]),
      backdateReason: v.nullable(textSchema),
    }),
  ),
  readPage: async (sql, { sensorId }, isRead) =>
    isRead
      ? null
      : { page: await readLimitChanges(sql, sensorId), cursor: true },
  async mergePage(sql, { sensorId }, page) {
    await importLimitChanges(sql, sensorId, page);
    return page.length;
  },
};

export const NOTE_SECTION: SensorSection<Note[], number> = {
  type: "notes",
  schema: v.array(
    v.object({
      kind: v.picklist(LIMIT_KINDS),
      firstAt: unsignedSchema,
      lastAt: unsignedSchema,
      createdAt: unsignedSchema,
      initials: textSchema,
      text: textSchema,
    }),
  ),
  async readPage(sql, { sensorId }, cursor) {
    const start = cursor ?? 0;
    const end = start + NOTES_PER_PAGE;
    const page = (await readNotes(sql, sensorId, ALL_TIME)).slice(start, end);
    return page.length > 0 ? { page, cursor: end } : null;
  },
  async mergePage(sql, { sensorId }, page) {
    await storeNotes(sql, sensorId, page);
    return page.length;
  },
  countItems: (page) => ({ entryCount: page.length }),
};
