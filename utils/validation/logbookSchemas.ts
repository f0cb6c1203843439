import * as v from "valibot";
import { LIMIT_KINDS } from "@/constants/limits";
import { MAX_DELAY_SECONDS } from "@/constants/places";
import type { LogbookEntry } from "@/types/place/logbook.types";
import { mapLimitKinds } from "@/utils/sensor/limits";
import {
  integerSchema,
  measurementSchema,
  millisecondsSchema,
  nullableIntegerSchema,
  textSchema,
  unsignedSchema,
} from "./storedDataSchemas";

export const idSchema = v.pipe(v.string(), v.regex(/^[\w:]{1,64}$/));
export const limitsSchema = v.object(
  mapLimitKinds(() => nullableIntegerSchema),
);
export const spanSchema = v.object({
  from: unsignedSchema,
  to: unsignedSchema,
});

const requiredTextSchema = v.pipe(textSchema, v.trim(), v.nonEmpty());
const nullableUnsignedSchema = v.nullable(unsignedSchema);
const extremesSchema = v.nullable(
  v.object({ min: integerSchema, max: integerSchema }),
);

const checkFiguresSchema = v.object({
  span: spanSchema,
  newestRecordAt: nullableUnsignedSchema,
  limits: limitsSchema,
  presentReading: v.nullable(measurementSchema),
  temperature: extremesSchema,
  humidity: extremesSchema,
  status: v.picklist(["inRange", "outOfRange", "incomplete", "none"]),
  isAlsoIncomplete: v.optional(v.literal(true)),
  excursionCount: nullableUnsignedSchema,
  unnotedExcursionCount: nullableUnsignedSchema,
});

function defineEntry<Type extends string, Fields extends v.ObjectEntries>(
  type: Type,
  fields: Fields,
) {
  return v.object({
    type: v.literal(type),
    placeId: idSchema,
    id: idSchema,
    sequence: millisecondsSchema,
    enteredAt: unsignedSchema,
    initials: v.optional(textSchema),
    reason: v.optional(textSchema),
    ...fields,
  });
}

/** Checks new entries and restored ones alike, so that every backup can be restored. */
export const entrySchema: v.GenericSchema<unknown, LogbookEntry> = v.variant(
  "type",
  [
    defineEntry("name", { name: requiredTextSchema, isInherited: v.boolean() }),
    defineEntry("site", {
      site: v.pipe(textSchema, v.trim()),
      isDefault: v.boolean(),
      isInherited: v.boolean(),
    }),
    defineEntry("limit", {
      kind: v.picklist(LIMIT_KINDS),
      value: nullableIntegerSchema,
      delaySeconds: v.pipe(unsignedSchema, v.maxValue(MAX_DELAY_SECONDS)),
      from: unsignedSchema,
      start: v.picklist(["dated", "undated", "adopted", "confirmed"]),
      source: v.picklist(["sensor", "user"]),
      confirms: v.optional(
        v.object({ entryId: idSchema, includesDelay: v.boolean() }),
      ),
    }),
    defineEntry("limitsKept", {
      sensorId: unsignedSchema,
      sensorLimits: limitsSchema,
      placeLimits: limitsSchema,
    }),
    defineEntry("move", {
      sensorId: unsignedSchema,
      from: unsignedSchema,
      replacedSensorDestination: v.picklist(["home", "standby", "swap"]),
    }),
    defineEntry("removal", {
      sensorId: unsignedSchema,
      from: unsignedSchema,
      destination: v.picklist(["home", "standby"]),
    }),
    defineEntry("notInUse", {
      from: unsignedSchema,
      to: nullableUnsignedSchema,
    }),
    defineEntry("backInUse", { from: unsignedSchema }),
    defineEntry("note", { text: textSchema }),
    defineEntry("calibration", {
      sensorId: unsignedSchema,
      serialNumber: textSchema,
      certificateNumber: textSchema,
      calibratedAt: nullableUnsignedSchema,
      dueAt: nullableUnsignedSchema,
    }),
    defineEntry("check", { figures: v.nullable(checkFiguresSchema) }),
    defineEntry("import", {
      ...spanSchema.entries,
      sensorId: unsignedSchema,
      fileName: textSchema,
      recordCount: unsignedSchema,
      isUnverified: v.optional(v.boolean()),
    }),
    defineEntry("review", { recoveryTimes: v.array(unsignedSchema) }),
    defineEntry("withdrawal", { entryId: idSchema }),
  ],
);
