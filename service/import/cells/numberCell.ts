import type { LogUnit } from "@/types/import/logFile.types";
import type { Hundredths } from "@/types/sensor/measurement.types";
import { convertToCelsius, roundToInteger } from "@/utils/number/rounding";
import { sanitizeMeasurement } from "@/utils/sensor/plausibility";

/** A degree sign can arrive as "o", or as U+FFFD from a legacy encoding. */
const NUMBER_PATTERN =
  /^(?:\+|([\u2010-\u2015\u2212-]))? ?(\d+(?:[.,]\d+)?|[.,]\d+)(?:E([+-]?\d\d?))? ?(?:(?:[°O\ufffd]|DEG(?:REES?)?|GRAD)? ?([CFK])(?:ELSIUS|AHRENHEIT|ELVIN)?|(%) ?(?:RH|RF|HR)?)?$/;
/** A spreadsheet can write -1.5 as "(1.5)" or "1.5-". */
const ACCOUNTING_NEGATIVE_PATTERN = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;
/** An empty cell, a dash, a word such as "NaN", a spreadsheet error, or an error code such as "E01". */
const NO_READING_PATTERN = /^\D*$|^\s*(#|E(rr(or)?)?[ .:-]?\d+\s*$)/i;

const ZERO_CELSIUS_IN_KELVIN = 27_315;
/** A file names no model, so this spans liquid nitrogen to a sterilizing oven. */
const MEASURING_RANGE = {
  temperatureRange: [-20_500, 30_000],
  maxHumidity: 11_000,
} as const;
/** Values that loggers write for a failed probe, and that the range alone would let through. */
const PROBE_ERROR_VALUES = [-32_768, -19_660, -12_700, -9999, -9990, 32_767];

interface NumberCell {
  /** Not rounded. */
  hundredths: number;
  unit: LogUnit | "%" | null;
}

export type CellValue =
  Hundredths | "noReading" | "unreadableValue" | "impossibleValue";

/** A comma and a point are both decimal marks: no reading is large enough to be grouped. */
export function parseNumberCell(cell: string): NumberCell | null {
  const text = cell.normalize("NFKC").trim().toUpperCase();
  const match = NUMBER_PATTERN.exec(
    text.replace(ACCOUNTING_NEGATIVE_PATTERN, "-$1$2"),
  );
  if (!match) return null;
  const [, minus, digits, exponent = "0", unit, percentSign] = match;
  return {
    // Shifting the exponent is exact where multiplying by 100 is not.
    hundredths: Number(
      `${minus ? "-" : ""}${digits.replace(",", ".")}e${Number(exponent) + 2}`,
    ),
    unit: (unit ?? percentSign ?? null) as NumberCell["unit"],
  };
}

export function isNumberCell(cell: string): boolean {
  return parseNumberCell(cell) !== null;
}

export function hasTemperatureUnit(cell: string): boolean {
  const unit = parseNumberCell(cell)?.unit;
  return Boolean(unit) && unit !== "%";
}

function classifyNonNumber(cell: string): CellValue {
  return NO_READING_PATTERN.test(cell) ? "noReading" : "unreadableValue";
}

/** Returns hundredths of °C. A unit in the cell takes precedence over `columnUnit`. */
export function parseTemperature(
  cell: string,
  columnUnit: LogUnit | null,
): CellValue {
  const number = parseNumberCell(cell);
  if (!number) return classifyNonNumber(cell);
  const { hundredths } = number;
  const unit = number.unit ?? columnUnit;
  if (unit === null) return "unreadableValue";
  if (unit === "%") return "noReading";
  if (PROBE_ERROR_VALUES.includes(hundredths)) return "impossibleValue";
  const temperature = roundToInteger(
    unit === "K"
      ? hundredths - ZERO_CELSIUS_IN_KELVIN
      : convertToCelsius(hundredths, unit),
  );
  return (
    sanitizeMeasurement({ temperature }, MEASURING_RANGE).temperature ??
    "impossibleValue"
  );
}

export function parseHumidity(cell: string): CellValue {
  const number = parseNumberCell(cell);
  if (!number) return classifyNonNumber(cell);
  if ((number.unit ?? "%") !== "%") return "unreadableValue";
  const humidity = roundToInteger(number.hundredths);
  return (
    sanitizeMeasurement({ humidity }, MEASURING_RANGE).humidity ??
    "impossibleValue"
  );
}
