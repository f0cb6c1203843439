import * as v from "valibot";
import { LIMIT_KINDS } from "@/constants/limits";
import { readEntryPage } from "@/service/database/logbook.queries";
import { readTargetPage } from "@/service/database/noteTarget.queries";
import { updateSensorKind } from "@/service/database/sensor.queries";
import { filterEntries } from "@/service/logbook/entryOrder";
import { mergeEntries } from "@/service/logbook/logbookStore";
import { mapSensorIds } from "@/service/logbook/sensorReferences";
import { mergeTargets } from "@/service/notes/noteAnchors";
import type { SharedSection } from "@/types/backup/section.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { NoteTarget } from "@/types/place/note.types";
import {
  entrySchema,
  idSchema,
  spanSchema,
} from "@/utils/validation/logbookSchemas";
import { recordAnchorSchema } from "@/utils/validation/logSchemas";
import { nullableIntegerSchema } from "@/utils/validation/storedDataSchemas";

const ENTRY_PAGE_SIZE = 200;

const targetsSchema = v.array(
  v.object({
    ...spanSchema.entries,
    placeId: idSchema,
    entryId: idSchema,
    kind: v.picklist([...LIMIT_KINDS, "gap", "uncertainTime"]),
    limitValue: nullableIntegerSchema,
    summedSeconds: nullableIntegerSchema,
    sensorId: nullableIntegerSchema,
    anchor: v.nullable(recordAnchorSchema),
  }),
);

const ENTRY_SECTION: SharedSection<LogbookEntry[], LogbookEntry> = {
  type: "entries",
  schema: v.array(entrySchema),
  async readPage(sql, _scope, cursor) {
    const page = await readEntryPage(sql, cursor, ENTRY_PAGE_SIZE);
    return page.length > 0 ? { page, cursor: page[page.length - 1] } : null;
  },
  async mergePage(sql, { getLocalSensorId }, page) {
    const entries = page.map((entry) => mapSensorIds(entry, getLocalSensorId));
    for (const { sensorId } of filterEntries(entries, "import"))
      await updateSensorKind(sql, sensorId, "file");
    await mergeEntries(sql, entries);
  },
  countItems: (page) => ({ entryCount: page.length }),
};

const NOTE_TARGET_SECTION: SharedSection<NoteTarget[], number> = {
  type: "noteTargets",
  schema: targetsSchema,
  async readPage(sql, _scope, cursor) {
    const targets = await readTargetPage(sql, cursor ?? 0);
    if (targets.length === 0) return null;
    // Parsing strips what this phone has derived.
    return {
      page: v.parse(targetsSchema, targets),
      cursor: targets[targets.length - 1].rowId,
    };
  },
  mergePage: (sql, { getLocalSensorId }, page) =>
    mergeTargets(
      sql,
      page.map((target) => mapSensorIds(target, getLocalSensorId)),
    ),
};

export const LOGBOOK_SECTIONS: SharedSection[] = [
  ENTRY_SECTION,
  NOTE_TARGET_SECTION,
];
