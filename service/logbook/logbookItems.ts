import { index } from "d3-array";
import { readNotesAndChecks } from "@/service/database/places/logbook.queries";
import { readSubjectSummaries } from "@/service/database/places/notedSpan.queries";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type {
  LogbookFilter,
  LogbookItem,
} from "@/types/place/logbookItem.types";
import type { PlaceId } from "@/types/place/place.types";
import type { LogbookState, PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { containsTime, intersectSpans } from "@/utils/time/timeSpan";
import { describeEntry } from "./describeEntry";
import { compareEntries } from "./entryOrder";
import { listLimitEntries } from "./limitTimeline";
import { getPlaceState } from "./logbookState";
import { readLogbookState } from "./logbookStore";

/** A move concerns every place that it touches, and a calibration the place that its sensor was in. */
function concernsPlace(
  logbook: LogbookState,
  { id, placements }: PlaceState,
  entry: LogbookEntry,
): boolean {
  if ("isInherited" in entry && entry.isInherited) return false;
  if (entry.type === "calibration")
    return placements.some(
      (placement) =>
        placement.sensorId === entry.sensorId &&
        placement.to >= entry.enteredAt,
    );
  const relocations = logbook.relocationsByEntry.get(entry) ?? [];
  return (
    entry.placeId === id ||
    relocations.some(
      ({ originId, destinationId }) => originId === id || destinationId === id,
    )
  );
}

function listChangeItems(
  logbook: LogbookState,
  placeId: PlaceId,
  span: TimeSpan,
): LogbookItem[] {
  const state = getPlaceState(logbook, placeId);
  const countedLimits = listLimitEntries(state);
  const isRedundantConfirmation = ({ entry, withdrawals }: LogbookItem) =>
    entry.type === "limit" &&
    entry.start === "confirmed" &&
    withdrawals.length === 0 &&
    !countedLimits.includes(entry);
  return logbook.entries
    .filter((entry) => entry.type !== "withdrawal")
    .filter((entry) => concernsPlace(logbook, state, entry))
    .map((entry) => describeEntry(logbook, entry))
    .filter((item) => !isRedundantConfirmation(item))
    .filter(
      (item) =>
        intersectSpans(item.span, span) ||
        [item.entry, ...item.withdrawals].some(({ enteredAt }) =>
          containsTime(span, enteredAt),
        ),
    );
}

/** Reads, newest first, the entries that are about the span, or were entered or withdrawn in it. */
export async function readLogbookItems(
  sql: SqlConnection,
  placeId: PlaceId,
  span: TimeSpan,
  { category = "all", maxCount }: LogbookFilter = {},
): Promise<LogbookItem[]> {
  const logbook = await readLogbookState(sql);
  const changeItems =
    category === "notes" ? [] : listChangeItems(logbook, placeId, span);
  const entries =
    category === "changes"
      ? []
      : await readNotesAndChecks(sql, placeId, span, {
          includesChecks: category === "all",
          maxCount,
        });
  const summaries = index(
    await readSubjectSummaries(
      sql,
      placeId,
      entries.map(({ id }) => id),
    ),
    ({ entryId }) => entryId,
  );
  const otherItems = entries.map((entry): LogbookItem => {
    const item = describeEntry(logbook, entry);
    const summary = summaries.get(entry.id);
    if (!summary) return item;
    return {
      ...item,
      span: { from: summary.from, to: summary.lastTo },
      subjects: { first: summary, count: summary.count },
    };
  });
  return [...changeItems, ...otherItems]
    .sort((first, second) => compareEntries(second.entry, first.entry))
    .slice(0, maxCount);
}
