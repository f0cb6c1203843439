import { DAY_SECONDS } from "@/constants/time";
import { compareEntries } from "@/service/logbook/entryOrder";
import { readLogbookItems } from "@/service/logbook/logbookItems";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { getLocalDaySpan } from "@/utils/time/timeSpan";

const WINDOW_SECONDS = 183 * DAY_SECONDS;

/** Reads the span's entries, oldest first. Half a year is read at a time, since notes and checks add up. */
export async function readReportLogbook(
  sql: SqlConnection,
  placeId: PlaceId,
  span: TimeSpan,
): Promise<LogbookItem[]> {
  const itemsByKey = new Map<string, LogbookItem>();
  const addItem = (item: LogbookItem) =>
    itemsByKey.set(`${item.entry.placeId} ${item.entry.id}`, item);
  for (let from = span.from; from <= span.to; from += WINDOW_SECONDS) {
    const to = Math.min(span.to, from + WINDOW_SECONDS - 1);
    for (const item of await readLogbookItems(sql, placeId, { from, to }))
      addItem(item);
  }
  // The table by day has the checks of whole days, and none may be withdrawn unseen.
  for (const day of [getLocalDaySpan(span.from), getLocalDaySpan(span.to)])
    for (const item of await readLogbookItems(sql, placeId, day))
      if (item.entry.type === "check") addItem(item);
  return [...itemsByKey.values()].sort((first, second) =>
    compareEntries(first.entry, second.entry),
  );
}
