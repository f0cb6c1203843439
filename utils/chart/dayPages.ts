import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import type { TimeSpan } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import { mergeAllSpans } from "@/utils/time/timeSpan";

const FIRST_PAGE_DAY_COUNT = 7;
const PAGE_DAY_COUNT = 28;

/** Splits the time from the view's first record to its last into pages of local days, newest first. */
export function listDayPages(
  { columns, spotColumns }: HistoryView,
  maxPageCount: number,
): TimeSpan[] {
  const recordSpan = mergeAllSpans(
    [...columns, ...spotColumns].map(({ firstAt, lastAt }) => ({
      from: firstAt,
      to: lastAt,
    })),
  );
  if (!recordSpan) return [];
  const pages: TimeSpan[] = [];
  let { to } = recordSpan;
  while (to >= recordSpan.from && pages.length < maxPageCount) {
    const dayCount = pages.length === 0 ? FIRST_PAGE_DAY_COUNT : PAGE_DAY_COUNT;
    const from = getUnixTime(
      startOfDay(subDays(fromUnixTime(to), dayCount - 1)),
    );
    pages.push({ from: Math.max(from, recordSpan.from), to });
    to = from - 1;
  }
  return pages;
}
