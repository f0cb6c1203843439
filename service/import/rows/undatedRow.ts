import { DATE_ORDERS } from "@/service/import/cells/dateText";
import { isNumberCell } from "@/service/import/cells/numberCell";
import { readRowTime } from "@/service/import/cells/timeCell";
import { normalizeWords, PAGE_WORDS } from "@/service/import/layout/vocabulary";
import { createRefusal } from "@/service/import/refusal";
import type { SkipCause } from "@/types/import/logFile.types";
import type { ReadPlan } from "@/types/import/logPreview.types";

export function hasTemperature(
  cells: string[],
  { channels }: ReadPlan,
): boolean {
  return channels.some(({ temperatureIndex }) =>
    isNumberCell(cells[temperatureIndex] ?? ""),
  );
}

/**
 * Tells a damaged reading from a total. Throws on a date that is valid in another
 * order, because the rows around it could then have their day and month swapped unnoticed.
 */
export function classifyUndatedRow(
  cells: string[],
  line: number,
  { time, dateOrder }: ReadPlan,
): SkipCause {
  const timeText = [time.index, time.clockIndex]
    .map((index) => (index === null ? "" : cells[index]))
    .join(" ")
    .trim();
  // A spreadsheet writes "#####" or "#VALUE!" for a time that it cannot show.
  const isLabel = /^(?!#)\D+$/.test(timeText || cells[0].trim());
  if (isLabel) return "notData";
  if (DATE_ORDERS.some((order) => readRowTime(cells, time, order)))
    throw createRefusal(
      "dateOrderMismatch",
      line,
      `"${timeText}" is valid, but not with dateOrder=${dateOrder}`,
    );
  return "unreadableTime";
}

/** Tests whether a row starts like a line above the first header but ends differently, as "Unit: °F" after "Unit: °C". */
export function contradictsPreamble(
  cells: string[],
  preambleWords: string[],
): boolean {
  const words = normalizeWords(cells.join());
  const [firstWord] = words.split(" ");
  return (
    !PAGE_WORDS.test(words) &&
    !preambleWords.includes(words) &&
    preambleWords.some((other) => other.startsWith(`${firstWord} `))
  );
}
