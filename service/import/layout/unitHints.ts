import type { LogUnit } from "@/types/import/logFile.types";

const UNIT_NAMES: [LogUnit, string][] = [
  ["C", "celsius|centigrade|цельси"],
  ["F", "fahrenheit|фаренгейт"],
  ["K", "kelvin|кельвин"],
];

const UNIT_PATTERNS = UNIT_NAMES.map(([unit, names]) => ({
  unit,
  // "Celsius", "°C", "*C", "deg C" or "Unit: C". A legacy encoding's degree sign is U+FFFD.
  explicit: new RegExp(
    `${names}|(?:[°\\u030a\\ufffd] ?|\\*|(?:deg|degrees?|grad)[ ._]?|(?:units?|einheit|unité|unidad)[ :=]+)${unit}(?![a-z])`,
    "i",
  ),
  // "(C)", "temperature_C", "T/C" or a bare "C". Outside a column's name, "(c)" is a copyright.
  abbreviated: new RegExp(
    `[([] ?[o?*]?${unit} ?[)\\]]|(?:^|[_/,]|(?:\\bt|temp\\S*) ?)[o?*]?${unit}$`,
    "i",
  ),
}));

function findUnits(texts: string[], form: "explicit" | "abbreviated") {
  const normalized = texts.map((text) => text.normalize("NFKC").trim());
  return UNIT_PATTERNS.filter((patterns) =>
    normalized.some((text) => patterns[form].test(text)),
  ).map(({ unit }) => unit);
}

/** Returns every temperature unit that a column's header cells state. */
export function findColumnUnits(headerCells: string[]): LogUnit[] {
  const units = findUnits(headerCells, "explicit");
  return units.length > 0 ? units : findUnits(headerCells, "abbreviated");
}

/** Returns every temperature unit that the rows above the header state. */
export function findPreambleUnits(preamble: string[][]): LogUnit[] {
  return findUnits(
    preamble.map((cells) => cells.join(" ")),
    "explicit",
  );
}
