import * as v from "valibot";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";

type Bounds = readonly [min: number, max: number];

const SIGNED_BOUNDS: Bounds = [-ALL_TIME.to, ALL_TIME.to];
const UNSIGNED_BOUNDS: Bounds = [0, ALL_TIME.to];
const TEMPERATURE_BOUNDS: Bounds = [-32_767, 32_767];
const HUMIDITY_BOUNDS: Bounds = [0, 65_534];

function createIntegerSchema([min, max]: Bounds) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const integerSchema = createIntegerSchema(SIGNED_BOUNDS);
export const unsignedSchema = createIntegerSchema(UNSIGNED_BOUNDS);
export const millisecondsSchema = createIntegerSchema([0, ALL_TIME.to * 1000]);
export const nullableIntegerSchema = v.nullable(integerSchema);
export const textSchema = v.pipe(v.string(), v.maxLength(4000));

/** Checks a whole column in one step, since a schema per element is too slow for millions of records. */
function isIntegerColumn(
  input: unknown,
  [min, max]: Bounds,
  allowsNull: boolean,
): boolean {
  if (!Array.isArray(input) || input.length > RECORD_PAGE_SIZE) return false;
  for (let index = 0; index < input.length; index++) {
    const value = input[index];
    const isValid =
      value === null
        ? allowsNull
        : Number.isInteger(value) && value >= min && value <= max;
    if (!isValid) return false;
  }
  return true;
}

function createColumnSchema(bounds: Bounds) {
  return v.custom<number[]>((input) => isIntegerColumn(input, bounds, false));
}

function createNullableColumnSchema(bounds: Bounds) {
  return v.custom<(number | null)[]>((input) =>
    isIntegerColumn(input, bounds, true),
  );
}

const integerColumnSchema = createColumnSchema(SIGNED_BOUNDS);
const nullableColumnSchema = createNullableColumnSchema(SIGNED_BOUNDS);

export const measurementSchema = v.object({
  temperature: nullableIntegerSchema,
  humidity: nullableIntegerSchema,
});

function createValueColumns(temperatureBounds: Bounds, humidityBounds: Bounds) {
  return {
    temperatures: createNullableColumnSchema(temperatureBounds),
    humidities: createNullableColumnSchema(humidityBounds),
    batteryPercents: nullableColumnSchema,
    highs: v.exactOptional(v.array(v.nullable(measurementSchema))),
  };
}

function haveEqualLengths(columns: Record<string, unknown[]>): boolean {
  return new Set(Object.values(columns).map(({ length }) => length)).size === 1;
}

export const logColumnsSchema = v.pipe(
  v.object({
    stamps: v.pipe(integerColumnSchema, v.minLength(1)),
    ...createValueColumns(TEMPERATURE_BOUNDS, HUMIDITY_BOUNDS),
  }),
  v.check((columns) => haveEqualLengths(columns)),
);

function createRecordColumnsSchema(
  temperatureBounds: Bounds,
  humidityBounds: Bounds,
) {
  return v.pipe(
    v.object({
      timestamps: createColumnSchema(UNSIGNED_BOUNDS),
      ...createValueColumns(temperatureBounds, humidityBounds),
      clockShifts: integerColumnSchema,
    }),
    v.check((columns) => haveEqualLengths(columns)),
    v.check(({ timestamps }) =>
      timestamps.every(
        (timestamp, index) => index === 0 || timestamp > timestamps[index - 1],
      ),
    ),
  );
}

export const recordColumnsSchema = createRecordColumnsSchema(
  TEMPERATURE_BOUNDS,
  HUMIDITY_BOUNDS,
);

/** Version 1 stored whatever value a sensor sent. */
export const version1ColumnsSchema = createRecordColumnsSchema(
  SIGNED_BOUNDS,
  SIGNED_BOUNDS,
);
