import type { Hundredths } from "@/types/sensor/measurement.types";
import { roundToInteger } from "./rounding";

export type DecimalError =
  "empty" | "grouping" | "tooManyDecimals" | "notANumber";

type DecimalResult = { value: Hundredths } | { error: DecimalError };

/** The minus sign, and the dashes that keyboards substitute for a hyphen. */
const MINUS_PATTERN = /^[\u2010-\u2015\u2212]/;
/** Invisible marks that come along when a number is copied from right-to-left text. */
const DIRECTION_MARK_PATTERN =
  /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = "\u066b";
const DECIMAL_PATTERN = /^([+-]?) ?(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,\s'’]\d{3})+([.,]\d*)?$/;

/** Formats hundredths with 0 to 2 decimals, rounding half away from zero. */
export function formatDecimal(
  hundredths: number,
  decimalCount: number,
  decimalSeparator: string,
): string {
  const scaled = roundToInteger(hundredths / 10 ** (2 - decimalCount));
  return (scaled / 10 ** decimalCount)
    .toFixed(decimalCount)
    .replace(".", decimalSeparator);
}

function normalizeDigits(text: string): string {
  return text
    .normalize("NFKC")
    .replace(DIRECTION_MARK_PATTERN, "")
    .trim()
    .replace(MINUS_PATTERN, "-")
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, ".");
}

/** Parses typed text. A comma and a point are both decimal separators, in every locale. */
export function parseDecimal(text: string): DecimalResult {
  const normalized = normalizeDigits(text);
  if (normalized === "") return { error: "empty" };
  if (GROUPED_PATTERN.test(normalized)) return { error: "grouping" };
  const [, sign, integerDigits = "", fractionDigits = ""] =
    DECIMAL_PATTERN.exec(normalized) ?? [];
  if (integerDigits + fractionDigits === "") return { error: "notANumber" };
  if (fractionDigits.length > 2) return { error: "tooManyDecimals" };
  const magnitude = Number(integerDigits + fractionDigits.padEnd(2, "0"));
  return { value: sign === "-" ? 0 - magnitude : magnitude };
}

export function toggleSign(text: string): string {
  const trimmed = text
    .replace(DIRECTION_MARK_PATTERN, "")
    .trim()
    .replace(MINUS_PATTERN, "-");
  return trimmed.startsWith("-")
    ? trimmed.slice(1)
    : `-${trimmed.replace(/^\+/, "")}`;
}
