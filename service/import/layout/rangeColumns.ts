import { parseTemperature } from "@/service/import/cells/numberCell";
import type { ChannelColumns } from "@/types/import/logPreview.types";
import { isConstantColumn, type Column } from "./findTables";
import { getQualifier } from "./quantityColumns";
import { findColumnUnits } from "./unitHints";
import {
  AVERAGE_WORDS,
  CURRENT_WORDS,
  HUMIDITY_WORDS,
  MAXIMUM_WORDS,
  MINIMUM_WORDS,
} from "./vocabulary";

/** In Dewline's own CSV, the column without "max" holds the lowest values. */
const OWN_HIGH_NAME = /^(temperature max [cf]|humidity max pct)\b/;
/** Without a quantity or a unit, such a column may hold minutes, flags or another quantity. */
const BARE_EXTREME_NAME = /^(min|max|lo|low|hi|high)$/;
/** The minutes in "Temp 10 min max". */
const INTERVAL_PATTERN = /\d min(?= .*\b(min|max))/;
/** One degree. The extremes may be rounded more coarsely than the average. */
export const ROUNDING_TOLERANCE = 100;
const STATISTIC_WORDS = [
  CURRENT_WORDS,
  AVERAGE_WORDS,
  MINIMUM_WORDS,
  MAXIMUM_WORDS,
];

type ValueColumns = Pick<
  ChannelColumns,
  "name" | "temperatureIndex" | "humidityIndex" | "highIndexes"
>;

interface ColumnRange {
  low: Column;
  high: Column;
}

function isOwnRange(column: Column, { low, high }: ColumnRange): boolean {
  return low === column && OWN_HIGH_NAME.test(high.words);
}

/** The result is equal for the average, minimum and maximum of one probe's quantity. */
function getSeriesKey(column: Column): string {
  const qualifiers = getQualifier(column)
    .split(" ")
    .filter(
      (word) => word && !STATISTIC_WORDS.some((pattern) => pattern.test(word)),
    );
  const isHumidity =
    HUMIDITY_WORDS.test(column.words) || column.words.includes("%");
  return JSON.stringify([qualifiers, isHumidity]);
}

/** `sign` is 1 for an upper bound and -1 for a lower one. Error codes are not compared. */
function isBound(bound: Column, column: Column, sign: number): boolean {
  return column.samples.every((cell, index) => {
    // A limit stays the same when it is crossed. A damaged cell does not.
    if (bound.samples[index] !== bound.samples[index - 1]) return true;
    const value = parseTemperature(cell, "C");
    const boundValue = parseTemperature(bound.samples[index], "C");
    return (
      typeof value !== "number" ||
      typeof boundValue !== "number" ||
      sign * (value - boundValue) <= ROUNDING_TOLERANCE
    );
  });
}

function isSameSeries(first: Column, second: Column): boolean {
  const units = [first, second].flatMap(({ headerCells }) =>
    findColumnUnits(headerCells),
  );
  return (
    new Set(units).size <= 1 && getSeriesKey(first) === getSeriesKey(second)
  );
}

/** Returns the columns with the extremes of `column`, which itself replaces a missing one. */
function findExtremes(column: Column, columns: Column[]): ColumnRange | null {
  // Probes whose columns have equal names are paired by position.
  const position = columns
    .filter(({ words }) => words === column.words)
    .indexOf(column);
  function findExtreme(pattern: RegExp, sign: number): Column | undefined {
    const extreme = columns
      .filter(
        (other) =>
          other !== column &&
          pattern.test(other.words.replace(INTERVAL_PATTERN, "")) &&
          !BARE_EXTREME_NAME.test(other.words) &&
          isSameSeries(other, column),
      )
      .at(position);
    return extreme && isBound(extreme, column, sign) ? extreme : undefined;
  }
  const low = findExtreme(MINIMUM_WORDS, -1);
  const high = findExtreme(MAXIMUM_WORDS, 1);
  return low || high ? { low: low ?? column, high: high ?? column } : null;
}

/** Extremes that are constant in the sample rows may be limits, or may change in a later row. */
function mayBeLimits(column: Column, range: ColumnRange): boolean {
  return (
    column.samples.length > 1 &&
    !isOwnRange(column, range) &&
    [range.low, range.high].every(
      (bound) => bound === column || isConstantColumn(bound),
    )
  );
}

/**
 * Returns the ways to read `temperature`. An interval's extremes replace its average, which can hide an
 * excursion. The user chooses between two channels where they may be limits beside an average, or may run
 * since a reset beside a plain reading.
 */
export function listValueColumns(
  temperature: Column,
  humidity: Column | undefined,
  columns: Column[],
): ValueColumns[] {
  const readings = {
    name: temperature.headerCells.join(" "),
    temperatureIndex: temperature.index,
    humidityIndex: humidity?.index ?? null,
    highIndexes: null,
  };
  const range = findExtremes(temperature, columns);
  if (!range) return [readings];

  const { low, high } = range;
  const humidityExtremes = humidity && findExtremes(humidity, columns);
  const humidityRange =
    humidityExtremes && !mayBeLimits(humidity, humidityExtremes)
      ? humidityExtremes
      : null;
  const ranges = {
    name: [low, high]
      .map(({ headerCells }) => headerCells.join(" "))
      .join(" / "),
    temperatureIndex: low.index,
    humidityIndex: (humidityRange?.low ?? humidity)?.index ?? null,
    highIndexes: {
      temperatureIndex: high.index,
      humidityIndex: (humidityRange?.high ?? humidity)?.index ?? null,
    },
  };
  const isAverage = AVERAGE_WORDS.test(temperature.words);
  if (mayBeLimits(temperature, range))
    return isAverage ? [readings, ranges] : [readings];
  return isAverage || isOwnRange(temperature, range)
    ? [ranges]
    : [readings, ranges];
}

/** Identifies a channel among those of one device. */
export function getColumnsKey({
  temperatureIndex,
  highIndexes,
}: ValueColumns): string {
  return highIndexes
    ? `${temperatureIndex}-${highIndexes.temperatureIndex}`
    : String(temperatureIndex);
}
