import { DAY_SECONDS } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { DateOrder } from "@/types/import/logFile.types";
import type { TimeColumns, TimeFormat } from "@/types/import/logPreview.types";
import { floorTime } from "@/utils/time/timeSpan";
import { parseClock, parseClockCell, type StatedOffset } from "./clockText";
import { parseDay } from "./dateText";
import { memoizeParser } from "./memoizeParser";
import { parseOffset } from "./offsetText";

/** The years 2001 to 2099. A clock that was never set starts in 1970 or 2000. */
export const PLAUSIBLE_TIMES: TimeSpan = {
  from: 978_307_200,
  to: 4_102_444_799,
};

/** A spreadsheet's day number for 1970-01-01. */
const UNIX_EPOCH_SERIAL_DAY = 25_569;
/** No exponent: a spreadsheet that writes one has dropped the last digits. */
const NUMERIC_TIME_PATTERN = /^\s*\d+([.,]\d+)?\s*$/;
/** "14.30.00" or "14h30" after a date. */
const COLONLESS_CLOCK_PATTERN =
  /(\d,?\s+(?:\D{1,4} )?\d\d?)[.h](\d\d)(?:\.(\d\d))?\s*$/;
const MAX_CACHED_OFFSETS = 16;

export interface RowTime {
  /** The date and time as written, counted in seconds as if they were UTC. */
  wallTime: number;
  offset: StatedOffset;
}

const parseOffsetCell = memoizeParser<StatedOffset>(
  (cell) => parseOffset(cell) ?? "unknown",
  MAX_CACHED_OFFSETS,
);

function parseColonlessTime(cell: string, order: DateOrder): RowTime | null {
  const rewritten = cell.replace(
    COLONLESS_CLOCK_PATTERN,
    (_text, start, minutes, seconds = "00") => `${start}:${minutes}:${seconds}`,
  );
  if (rewritten !== cell) return parseTextTime(rewritten, order);
  // Some programs leave out the time at midnight.
  const wallTime = parseDay(cell, order);
  return wallTime === null ? null : { wallTime, offset: null };
}

function parseTextTime(cell: string, order: DateOrder): RowTime | null {
  const colonIndex = cell.indexOf(":");
  if (colonIndex < 0) return parseColonlessTime(cell, order);
  const tensDigit = cell.charAt(colonIndex - 2);
  const hourIndex = colonIndex - (tensDigit >= "0" && tensDigit <= "9" ? 2 : 1);
  const clock = parseClock(cell.slice(hourIndex));
  if (!clock) return null;
  const day = parseDay(cell.slice(0, hourIndex) + clock.remainder, order);
  if (day === null) return null;
  return { wallTime: day + clock.secondOfDay, offset: clock.offset };
}

const NUMERIC_TIME_CONVERTERS = {
  epochSeconds: (value: number) => Math.floor(value),
  epochMilliseconds: (value: number) => Math.floor(value / 1000),
  serialDays: (value: number) =>
    Math.round((value - UNIX_EPOCH_SERIAL_DAY) * DAY_SECONDS),
};

export function parseTimeCell(
  cell: string,
  format: TimeFormat,
  order: DateOrder,
): RowTime | null {
  if (format === "text") return parseTextTime(cell, order);
  if (!NUMERIC_TIME_PATTERN.test(cell)) return null;
  const value = Number(cell.replace(",", "."));
  return { wallTime: NUMERIC_TIME_CONVERTERS[format](value), offset: null };
}

/** Joins a row's date, time of day and offset, from one to four columns. */
export function readRowTime(
  cells: string[],
  { format, index, clockIndex, dayPeriodIndex, offsetIndex }: TimeColumns,
  order: DateOrder,
): RowTime | null {
  let clockText = cells[clockIndex ?? index] ?? "";
  if (dayPeriodIndex !== null) clockText += ` ${cells[dayPeriodIndex] ?? ""}`;
  const dateText = clockIndex === null ? clockText : (cells[index] ?? "");
  const time = parseTimeCell(dateText, format, order);
  if (!time) return null;
  if (clockIndex !== null) {
    const clock = parseClockCell(clockText);
    if (!clock) return null;
    time.wallTime = floorTime(time.wallTime, DAY_SECONDS) + clock.secondOfDay;
    time.offset = clock.offset;
  }
  if (offsetIndex !== null)
    time.offset ??= parseOffsetCell(cells[offsetIndex] ?? "");
  return time;
}
