// The format is documented in docs/file-formats.md.
import * as v from "valibot";
import { idSchema } from "@/utils/validation/logbookSchemas";
import {
  millisecondsSchema,
  textSchema,
  unsignedSchema,
} from "@/utils/validation/storedDataSchemas";

export const BACKUP_FORMAT = "dewline-backup";
export const BACKUP_VERSION = 2;
export const MAX_BACKUP_BYTES = 2_000_000_000;
export const MAX_LINE_BYTES = 4_000_000;

export const signatureSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: unsignedSchema,
});

const identitySchema = v.object({
  installationId: v.nullable(idSchema),
  createdAt: unsignedSchema,
  crc32: unsignedSchema,
});

export const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.picklist([1, BACKUP_VERSION]),
  type: v.literal("header"),
  createdAt: unsignedSchema,
  sensorCount: unsignedSchema,
  recordCount: unsignedSchema,
  /** Absent in version 1. */
  installationId: v.nullish(idSchema, null),
  /** The backups of which the phone held only a part. Absent in version 1. */
  unfinishedRestores: v.optional(v.array(identitySchema), []),
  /** Version 1 only. */
  noteCount: v.optional(unsignedSchema),
  /** Version 1 only. Parsing strips its personal settings. */
  preferences: v.optional(v.object({ siteName: v.optional(textSchema) })),
});

/** Parsing strips every other key, so that device state never enters a backup. */
const profileSchema = v.object({
  deviceId: textSchema,
  familyId: textSchema,
  modelName: v.nullish(textSchema, null),
  deviceName: textSchema,
  customName: v.nullable(textSchema),
  renamedAtMs: v.optional(millisecondsSchema, 0),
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

export const sensorSchema = v.object({
  type: v.literal("sensor"),
  /** Valid within the file only. */
  id: unsignedSchema,
  kind: v.picklist(["device", "file"]),
  keys: v.array(textSchema),
  profile: profileSchema,
  hasUnfinishedDownload: v.optional(v.boolean(), false),
});

/** `byteLength` and `crc32` cover everything before this line, as it was written. */
export const trailerSchema = v.object({
  type: v.literal("trailer"),
  /** Absent in version 1. */
  entryCount: v.optional(unsignedSchema),
  byteLength: unsignedSchema,
  crc32: unsignedSchema,
});

export type BackupHeader = v.InferOutput<typeof headerSchema>;
export type BackupSensor = v.InferOutput<typeof sensorSchema>;
export type BackupTrailer = v.InferOutput<typeof trailerSchema>;

/** Returns null for a line that is not valid JSON of that schema. */
export function parseLine<Output>(
  line: string,
  schema: v.GenericSchema<unknown, Output>,
): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), line, {
    abortEarly: true,
  });
  return result.success ? result.output : null;
}
