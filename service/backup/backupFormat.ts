// The format is documented in docs/file-formats.md.
import * as v from "valibot";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { LIMIT_KINDS } from "@/constants/limits";
import { LANGUAGE_OPTIONS, THEME_OPTIONS } from "@/constants/preferences";
import { ALL_TIME } from "@/constants/time";
import { mapLimitKinds } from "@/utils/sensor/limits";

export const BACKUP_FORMAT = "dewline-backup";
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 2_000_000_000;
export const MAX_LINE_BYTES = 4_000_000;

const MAX_INTEGER = ALL_TIME.to;

const integerSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(-MAX_INTEGER),
  v.maxValue(MAX_INTEGER),
);
const unsignedSchema = v.pipe(integerSchema, v.minValue(0));
const nullableIntegerSchema = v.nullable(integerSchema);
const textSchema = v.pipe(v.string(), v.maxLength(4000));

function isBoundedInteger(value: unknown): boolean {
  return (
    typeof value === "number" &&
    value % 1 === 0 &&
    value >= -MAX_INTEGER &&
    value <= MAX_INTEGER
  );
}

/** Checks a whole column in one step, since a schema per element is too slow for millions of records. */
function createColumnSchema<Value>(isValid: (value: unknown) => boolean) {
  return v.custom<Value[]>(
    (input) =>
      Array.isArray(input) &&
      input.length <= RECORD_PAGE_SIZE &&
      input.every(isValid),
  );
}

const integerColumnSchema = createColumnSchema<number>(isBoundedInteger);
const nullableColumnSchema = createColumnSchema<number | null>(
  (value) => value === null || isBoundedInteger(value),
);

export const signatureSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: unsignedSchema,
});

/** Parsing strips every other key, so password ids and device state never enter a backup. */
export const preferencesSchema = v.partial(
  v.object({
    displayUnit: v.picklist(["C", "F"]),
    theme: v.picklist(THEME_OPTIONS),
    language: v.picklist(LANGUAGE_OPTIONS),
    siteName: textSchema,
    initials: textSchema,
  }),
);

export const profileSchema = v.object({
  deviceId: textSchema,
  familyId: textSchema,
  deviceName: textSchema,
  customName: v.nullable(textSchema),
  firmware: v.nullable(textSchema),
  lacksService: v.boolean(),
  keepsSpotReadings: v.boolean(),
  isRoundMember: v.nullable(v.boolean()),
  lastSeenAt: v.nullable(unsignedSchema),
  lastDownloadAt: v.nullable(unsignedSchema),
  battery: v.nullable(
    v.object({
      percent: v.pipe(unsignedSchema, v.maxValue(100)),
      isEstimate: v.boolean(),
    }),
  ),
});

export const headerSchema = v.object({
  type: v.literal("header"),
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: unsignedSchema,
  sensorCount: unsignedSchema,
  recordCount: unsignedSchema,
  noteCount: unsignedSchema,
  preferences: preferencesSchema,
});

const limitChangeSchema = v.object({
  ...mapLimitKinds(() => nullableIntegerSchema),
  recordedAtMs: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(MAX_INTEGER * 1000),
  ),
  effectiveFrom: unsignedSchema,
  source: v.picklist(["sensor", "user"]),
  backdateReason: v.nullable(textSchema),
});

const sensorSchema = v.object({
  type: v.literal("sensor"),
  keys: v.pipe(v.array(textSchema), v.minLength(1)),
  profile: profileSchema,
  isSpotData: v.boolean(),
  limitChanges: v.array(limitChangeSchema),
});

const notesSchema = v.object({
  type: v.literal("notes"),
  notes: v.array(
    v.object({
      kind: v.picklist(LIMIT_KINDS),
      firstAt: unsignedSchema,
      lastAt: unsignedSchema,
      createdAt: unsignedSchema,
      initials: textSchema,
      text: textSchema,
    }),
  ),
});

const recordsSchema = v.object({
  type: v.literal("records"),
  columns: v.pipe(
    v.object({
      timestamps: integerColumnSchema,
      temperatures: nullableColumnSchema,
      humidities: nullableColumnSchema,
      batteryPercents: nullableColumnSchema,
      clockShifts: integerColumnSchema,
    }),
    v.check((columns) =>
      Object.values(columns).every(
        (column) => column.length === columns.timestamps.length,
      ),
    ),
  ),
});

const excludedSchema = v.object({
  type: v.literal("excluded"),
  records: v.array(
    v.object({
      timestamp: integerSchema,
      temperature: nullableIntegerSchema,
      humidity: nullableIntegerSchema,
      batteryPercent: nullableIntegerSchema,
      clockShift: integerSchema,
      reason: v.picklist(["undatable", "conflict", "pending"]),
    }),
  ),
});

/** `byteLength` and `crc32` cover everything before this line. */
export const trailerSchema = v.object({
  type: v.literal("trailer"),
  byteLength: unsignedSchema,
  crc32: unsignedSchema,
});

export const entrySchema = v.variant("type", [
  headerSchema,
  sensorSchema,
  notesSchema,
  recordsSchema,
  excludedSchema,
  trailerSchema,
]);

export type BackupHeader = v.InferOutput<typeof headerSchema>;
export type BackupEntry = v.InferOutput<typeof entrySchema>;
