import { isValid } from "date-fns/isValid";
import { it } from "date-fns/locale/it";
import { nl } from "date-fns/locale/nl";
import { pt } from "date-fns/locale/pt";
import { parse } from "date-fns/parse";
import type { DateOrder } from "@/types/import/logFile.types";
import { DATE_LOCALES } from "@/utils/format/formatter";
import { memoizeParser } from "./memoizeParser";

export const DATE_ORDERS: DateOrder[] = ["dmy", "mdy", "ymd"];

/** Makes two-digit years run from 1969 to 2068, so that an unset clock's "70" stays 1970. */
const REFERENCE_DATE = new Date(2019, 0, 1);
const MAX_CACHED_DAYS = 64;
const MONTH_LOCALES = [...Object.values(DATE_LOCALES), it, nl, pt];
const TOKEN_PATTERN = /\d+|[^\d\s.,/_-]+/g;
/** Any other unknown word makes a date unreadable, because it could mean "afternoon". */
const FILLER_PATTERN =
  /^(t|st|nd|rd|th|at|um|er|à|de|a|las?|às|alle|om|klo?|г|年|月|日)$/;

function isDigits(token: string): boolean {
  return /^\d/.test(token);
}

function splitDateFields(text: string): string[] {
  const tokens = text.normalize("NFKC").toLowerCase().match(TOKEN_PATTERN);
  const fields = (tokens ?? []).filter((token) => !FILLER_PATTERN.test(token));
  const hasWeekday = fields.length === 4 && !isDigits(fields[0]);
  return hasWeekday ? fields.slice(1) : fields;
}

function parseUncachedDay(text: string, order: DateOrder): number | null {
  const fields = splitDateFields(text);
  if (fields.length !== 3) return null;
  const [day, month, year] = ["d", "m", "y"].map(
    (letter) => fields[order.indexOf(letter)],
  );
  if (year.length !== 2 && year.length !== 4) return null;

  const pattern = `${"y".repeat(year.length)} d ${isDigits(month) ? "M" : "MMMM"}`;
  const locales = isDigits(month) ? [DATE_LOCALES.en] : MONTH_LOCALES;
  for (const locale of locales) {
    // The Dutch locale expects a character after an abbreviated month.
    const date = parse(`${year} ${day} ${month} `, pattern, REFERENCE_DATE, {
      locale,
    });
    if (isValid(date))
      return (
        Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / 1000
      );
  }
  return null;
}

function createDayParser(order: DateOrder) {
  return memoizeParser(
    (text) => parseUncachedDay(text, order),
    MAX_CACHED_DAYS,
  );
}

const DAY_PARSERS = {
  dmy: createDayParser("dmy"),
  mdy: createDayParser("mdy"),
  ymd: createDayParser("ymd"),
};

/** Returns the wall time of a date's midnight. date-fns runs once for each distinct day, not for each row. */
export function parseDay(text: string, order: DateOrder): number | null {
  return DAY_PARSERS[order](text);
}
