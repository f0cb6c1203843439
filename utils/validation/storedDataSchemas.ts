import * as v from "valibot";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import type { MeasurementColumns } from "@/types/history/record.types";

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

/** Checks a whole column in one loop, since a schema per element is too slow for millions of records. */
function findInvalidIndex(
  values: (number | null)[],
  [min, max]: Bounds,
  allowsNull: boolean,
): number {
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    const isValid =
      value === null
        ? allowsNull
        : Number.isInteger(value) && value >= min && value <= max;
    if (!isValid) return index;
  }
  return -1;
}

function isIntegerColumn(
  input: unknown,
  bounds: Bounds,
  allowsNull: boolean,
): boolean {
  return (
    Array.isArray(input) &&
    input.length <= RECORD_PAGE_SIZE &&
    findInvalidIndex(input, bounds, allowsNull) < 0
  );
}

/** Throws for a value that would make every later backup fail. */
export function assertStorableValues({
  temperatures,
  humidities,
}: MeasurementColumns): void {
  for (const [values, bounds] of [
    [temperatures, TEMPERATURE_BOUNDS],
    [humidities, HUMIDITY_BOUNDS],
  ] as const) {
    const index = findInvalidIndex(values, bounds, true);
    if (index >= 0)
      throw new RangeError(
        `value=${values[index]} is not an integer from ${bounds.join(" to ")}`,
      );
  }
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
