import * as v from "valibot";
import { getCurrentTime } from "@/utils/time/timeSpan";
import {
  integerSchema,
  logColumnsSchema,
  measurementSchema,
  millisecondsSchema,
  nullableIntegerSchema,
  unsignedSchema,
} from "./storedDataSchemas";

const numberingSchema = v.picklist(["counter", "index", "seconds"]);
const pointSchema = v.object({
  position: integerSchema,
  sensorTime: integerSchema,
});
const referenceSchema = v.object({
  readingId: millisecondsSchema,
  position: integerSchema,
});

export const recordAnchorSchema = v.object({
  timestamp: unsignedSchema,
  readingId: v.nullable(millisecondsSchema),
  distance: integerSchema,
});

export const readingPageSchema = v.object({
  /** Absent on the first page of a log. */
  reference: v.optional(referenceSchema),
  traits: v.object({
    powerLoss: v.picklist(["clockRestarts", "clockStops", "logErased"]),
    numbering: numberingSchema,
    rangeSeconds: v.optional(unsignedSchema),
  }),
  landmarks: v.array(pointSchema),
  readings: v.pipe(
    v.array(
      v.object({
        ...pointSchema.entries,
        id: millisecondsSchema,
        sequence: millisecondsSchema,
        sensorPosition: integerSchema,
        precisionSeconds: unsignedSchema,
        precedesRestart: v.boolean(),
        hasFailedCheck: v.nullable(v.boolean()),
      }),
    ),
    v.minLength(1),
  ),
});

export const segmentPageSchema = v.object({
  reference: referenceSchema,
  numbering: numberingSchema,
  firstPosition: integerSchema,
  isDated: v.boolean(),
  columns: logColumnsSchema,
});

export const checkpointPageSchema = v.object({
  reference: referenceSchema,
  startPosition: nullableIntegerSchema,
  receivedRanges: v.array(v.object({ from: integerSchema, to: integerSchema })),
});

export const excludedRecordSchema = v.object({
  timestamp: integerSchema,
  temperature: nullableIntegerSchema,
  humidity: nullableIntegerSchema,
  batteryPercent: nullableIntegerSchema,
  clockShift: integerSchema,
  high: v.exactOptional(measurementSchema),
  reason: v.picklist(["undatable", "conflict", "pending"]),
  // A version 1 backup does not say when it received the record.
  receivedBy: v.optional(unsignedSchema, getCurrentTime),
});
