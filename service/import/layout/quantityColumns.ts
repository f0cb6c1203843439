import { sort } from "d3-array";
import {
  hasTemperatureUnit,
  isNumberCell,
  parseNumberCell,
} from "@/service/import/cells/numberCell";
import { isConstantColumn, type Column } from "./findTables";
import { findColumnUnits } from "./unitHints";
import {
  AVERAGE_WORDS,
  DEVICE_COLUMN_NAME,
  HUMIDITY_WORDS,
  IDENTIFIER_SUFFIX,
  NON_READING_WORDS,
  normalizeWords,
  PROBE_WORDS,
  STATUS_VALUE,
  TEMPERATURE_WORDS,
  UNIT_WORDS,
} from "./vocabulary";

const UNIT_PREFERENCE = ["C", "F", "K"];
/** A percentage that has no name but a channel number. */
const BARE_PERCENT_NAME = /^((ch|channel|no) \d+ )*%$/;

/** Returns what tells a column from others of its quantity, such as "outdoor" or "2". */
export function getQualifier({ words }: Column): string {
  const genericWords = [TEMPERATURE_WORDS, HUMIDITY_WORDS, UNIT_WORDS];
  return words
    .split(" ")
    .filter((word) => !genericWords.some((pattern) => pattern.test(word)))
    .join(" ");
}

/** Some loggers put their own name, such as "Temp 1", above the row numbers. */
function isRowCounter({ samples }: Column): boolean {
  return (
    samples.length > 1 &&
    Number.isInteger(Number(samples[0])) &&
    samples.every((cell, index) => cell === String(Number(samples[0]) + index))
  );
}

/** Appliances are often named after their set point, such as "37°C". */
function holdsDeviceNames({ words, samples }: Column): boolean {
  return (
    DEVICE_COLUMN_NAME.test(words) && !samples.some((cell) => /[.,]/.test(cell))
  );
}

/** True for a column that says which probe measured, although its name may have a quantity's word. */
export function identifiesProbe({
  words,
  headerCells,
  samples,
}: Column): boolean {
  if (words.includes("%") || findColumnUnits(headerCells).length > 0)
    return false;
  const isName = (cell: string) =>
    !isNumberCell(cell) && !STATUS_VALUE.test(normalizeWords(cell));
  return (
    PROBE_WORDS.test(words) &&
    (IDENTIFIER_SUFFIX.test(words) || samples.every(isName))
  );
}

/** True for a column that would be a quantity if one of its samples were a number. */
export function mayHoldLateReadings(column: Column): boolean {
  const { words } = column;
  return (
    (TEMPERATURE_WORDS.test(words) || HUMIDITY_WORDS.test(words)) &&
    !IDENTIFIER_SUFFIX.test(words) &&
    identifiesProbe(column)
  );
}

function isTemperatureColumn(column: Column): boolean {
  const { words, headerCells, samples } = column;
  if (
    NON_READING_WORDS.test(words) ||
    words.includes("%") ||
    identifiesProbe(column)
  )
    return false;
  return (
    (TEMPERATURE_WORDS.test(words) && !HUMIDITY_WORDS.test(words)) ||
    findColumnUnits(headerCells).length > 0 ||
    // Without a decimal or a degree sign, "4C" is as likely a room.
    samples.some((cell) => /[.,°℃℉]/.test(cell) && hasTemperatureUnit(cell))
  );
}

/** Tests whether `column` repeats `other` in a less preferred unit. */
function isConversion(column: Column, other: Column): boolean {
  const [rank, otherRank] = [column, other].map(({ headerCells }) =>
    UNIT_PREFERENCE.indexOf(findColumnUnits(headerCells)[0]),
  );
  return (
    otherRank >= 0 &&
    otherRank < rank &&
    getQualifier(column) === getQualifier(other)
  );
}

function isKnownOnlyByUnit(column: Column): boolean {
  return !TEMPERATURE_WORDS.test(column.words) && getQualifier(column) !== "";
}

/** Returns the measured temperatures. Averages, and columns known only by their unit, come last. */
export function findTemperatureColumns(columns: Column[]): Column[] {
  const candidates = columns.filter(isTemperatureColumn);
  const hasNamedColumn = candidates.some(({ words }) =>
    TEMPERATURE_WORDS.test(words),
  );
  const matches = candidates.filter(
    (column) => !hasNamedColumn || !holdsDeviceNames(column),
  );
  const measured = matches.every(isRowCounter)
    ? matches
    : matches.filter((column) => !isRowCounter(column));
  return sort(
    measured.filter(
      (column) => !measured.some((other) => isConversion(column, other)),
    ),
    ({ words }) => AVERAGE_WORDS.test(words),
    isKnownOnlyByUnit,
    // Such a column may be a limit or a set point.
    (column) => isKnownOnlyByUnit(column) && isConstantColumn(column),
  );
}

/** 0.45 with no percent sign could be 45 % as well as 0.45 %. */
function holdsFractions({ samples }: Column): boolean {
  const numbers = samples.flatMap((cell) => parseNumberCell(cell) ?? []);
  return (
    numbers.length > 0 &&
    numbers.every(({ hundredths, unit }) => unit === null && hundredths <= 100)
  );
}

export function isHumidityColumn(column: Column): boolean {
  const { words, samples } = column;
  if (NON_READING_WORDS.test(words) || identifiesProbe(column)) return false;
  if (!HUMIDITY_WORDS.test(words))
    return (
      BARE_PERCENT_NAME.test(words) ||
      samples.some((cell) => /\d ?% ?RH$/i.test(cell))
    );
  return (
    /%|pct|percent/.test(words) ||
    (!TEMPERATURE_WORDS.test(words) && !holdsFractions(column))
  );
}
