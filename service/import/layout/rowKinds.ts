import { DATE_ORDERS } from "@/service/import/cells/dateText";
import { isNumberCell } from "@/service/import/cells/numberCell";
import {
  parseTimeCell,
  PLAUSIBLE_TIMES,
  type RowTime,
} from "@/service/import/cells/timeCell";
import type { TimeFormat } from "@/types/import/logPreview.types";
import { containsTime } from "@/utils/time/timeSpan";
import { findColumnUnits } from "./unitHints";
import {
  HUMIDITY_WORDS,
  normalizeWords,
  TEMPERATURE_WORDS,
  TIME_WORDS,
} from "./vocabulary";

export const TIME_FORMATS: TimeFormat[] = [
  "text",
  "epochSeconds",
  "epochMilliseconds",
  "serialDays",
];

const LETTER_PATTERN = /[a-z\u00c0-\ud7ff]/i;

/** Parses a time before the date order is known. A number counts only when it gives a plausible year. */
export function probeTimeCell(
  cell: string,
  format: TimeFormat,
): RowTime | null {
  for (const order of DATE_ORDERS) {
    const time = parseTimeCell(cell, format, order);
    if (!time) continue;
    return format === "text" || containsTime(PLAUSIBLE_TIMES, time.wallTime)
      ? time
      : null;
  }
  return null;
}

/** A data row has a date in one cell and a number in another. */
export function isDataRow(cells: string[]): boolean {
  if (cells.length < 2) return false;
  const timeIndex = cells.findIndex((cell) =>
    TIME_FORMATS.some((format) => probeTimeCell(cell, format)),
  );
  return (
    timeIndex >= 0 &&
    cells.some((cell, index) => index !== timeIndex && isNumberCell(cell))
  );
}

export function hasDate(cells: string[]): boolean {
  return cells.some((cell) => probeTimeCell(cell, "text"));
}

function isWordCell(cell = ""): boolean {
  return LETTER_PATTERN.test(cell) && !isNumberCell(cell);
}

/** A row that could name columns: mostly words, and no date. */
export function isWordRow(cells: string[]): boolean {
  const numberCount = cells.filter(isNumberCell).length;
  const wordCount = cells.filter(isWordCell).length;
  return wordCount >= 2 && wordCount > numberCount && !hasDate(cells);
}

/** Tests whether `cells` is an entry of the log, not a header: it repeats a word of `dataCells`, and names none of its numbers. */
export function isUndatedEntry(cells: string[], dataCells: string[]): boolean {
  return (
    dataCells.some(
      (cell, index) => cell === cells[index] && isWordCell(cell),
    ) &&
    !dataCells.some(
      (cell, index) => isWordCell(cells[index]) && isNumberCell(cell),
    )
  );
}

export function containsWords(cells: string[], words: RegExp): boolean {
  return cells.some((cell) => words.test(normalizeWords(cell)));
}

/** A row of words that names a time and a quantity. */
export function isHeaderRow(cells: string[]): boolean {
  return (
    isWordRow(cells) &&
    containsWords(cells, TIME_WORDS) &&
    (containsWords(cells, TEMPERATURE_WORDS) ||
      containsWords(cells, HUMIDITY_WORDS) ||
      findColumnUnits(cells).length > 0)
  );
}
