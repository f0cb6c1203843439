import * as v from "valibot";
import { LIMIT_KINDS } from "@/constants/limits";
import { readEntryPage } from "@/service/database/places/logbook.queries";
import { readLogbookLosses } from "@/service/database/places/logbookLoss.queries";
import { readTargetPage } from "@/service/database/places/noteTarget.queries";
import {
  readSensorIds,
  updateSensorKind,
} from "@/service/database/sensors/sensor.queries";
import { filterEntries } from "@/service/logbook/entryOrder";
import { mergeLogbookLoss } from "@/service/logbook/logbookLoss";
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
import {
  nullableIntegerSchema,
  unsignedSchema,
} from "@/utils/validation/storedDataSchemas";

const ENTRY_PAGE_SIZE = 200;

const targetsSchema = v.array(
  v.object({
    ...spanSchema.entries,
    placeId: idSchema,
    entryId: idSchema,
    kind: v.picklist([...LIMIT_KINDS, "gap", "noSensor", "uncertainTime"]),
    limitValue: nullableIntegerSchema,
    peakValue: nullableIntegerSchema,
    summedSeconds: nullableIntegerSchema,
    sensorId: nullableIntegerSchema,
    anchor: v.nullable(recordAnchorSchema),
  }),
);

const lossesSchema = v.array(
  v.object({
    ...spanSchema.entries,
    installationId: v.nullable(idSchema),
    sensorIds: v.array(unsignedSchema),
  }),
);

const LOSS_SECTION: SharedSection<v.InferOutput<typeof lossesSchema>, true> = {
  type: "logbookLosses",
  schema: lossesSchema,
  async readPage(sql, _scope, isRead) {
    const losses = isRead ? [] : await readLogbookLosses(sql);
    if (losses.length === 0) return null;
    const idsInFile = [
      ...(await readSensorIds(sql, "device")),
      ...(await readSensorIds(sql, "file")),
    ];
    const page = losses.map(({ sensorIds, ...loss }) => ({
      ...loss,
      sensorIds: idsInFile.filter((id) => sensorIds?.includes(id) ?? true),
    }));
    return { page, cursor: true };
  },
  async mergePage(sql, { getLocalSensorId }, page) {
    for (const { sensorIds, ...loss } of page)
      await mergeLogbookLoss(sql, {
        ...loss,
        sensorIds: sensorIds.map(getLocalSensorId),
      });
  },
};

const ENTRY_SECTION: SharedSection<LogbookEntry[], LogbookEntry> = {
  type: "entries",
  schema: v.array(entrySchema),
  async readPage(sql, _scope, cursor) {
    const page = await readEntryPage(sql, cursor, ENTRY_PAGE_SIZE);
    return page.length > 0 ? { page, cursor: page[page.length - 1] } : null;
  },
  async mergePage(sql, { getLocalSensorId, renumberEntry }, page) {
    const entries = page.map((entry) =>
      mapSensorIds(renumberEntry(entry), getLocalSensorId),
    );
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

/** Losses follow the entries, so that an interrupted restore narrows none whose entries are missing. */
export const LOGBOOK_SECTIONS: SharedSection[] = [
  ENTRY_SECTION,
  LOSS_SECTION,
  NOTE_TARGET_SECTION,
];
