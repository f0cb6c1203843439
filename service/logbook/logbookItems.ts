import { index } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { readNotesAndChecks } from "@/service/database/logbook.queries";
import { readSubjectSummaries } from "@/service/database/noteTarget.queries";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type {
  LogbookFilter,
  LogbookItem,
} from "@/types/place/logbookItem.types";
import type { PlaceId } from "@/types/place/place.types";
import type { LogbookState, PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { clipSpans } from "@/utils/time/spanSet";
import { containsTime, intersectSpans } from "@/utils/time/timeSpan";
import { compareEntries, filterEntries, listWithdrawals } from "./entryOrder";
import {
  buildLimitPeriods,
  getLimitStart,
  selectEffectiveEntries,
} from "./limitTimeline";
import { getPlaceState } from "./logbookState";
import { readLogbookState } from "./logbookStore";

type ItemDetails = Pick<
  LogbookItem,
  "span" | "replacedLimits" | "isIgnored" | "relocations"
>;

/** A limit is about all the time that it ever judged, also where a later entry has replaced it. */
function describeLimit(
  { activeEntries }: PlaceState,
  entry: LogbookEntry<"limit">,
): ItemDetails {
  const limitEntries = filterEntries(activeEntries, "limit");
  const earlier = limitEntries.filter(
    (other) => compareEntries(other, entry) < 0,
  );
  const next = limitEntries.find(
    (other) =>
      other.kind === entry.kind &&
      other.start !== "adopted" &&
      compareEntries(other, entry) > 0,
  );
  const from = getLimitStart(entry, earlier);
  const replacedLimits = clipSpans(buildLimitPeriods(earlier), {
    from,
    to: ALL_TIME.to,
  });
  return {
    span: {
      from,
      to: next ? Math.max(entry.from, next.from, next.enteredAt) : ALL_TIME.to,
    },
    replacedLimits: replacedLimits.filter(({ kind }) => kind === entry.kind),
    isIgnored: !selectEffectiveEntries([...earlier, entry]).includes(entry),
  };
}

function describeDetails(
  logbook: LogbookState,
  state: PlaceState,
  entry: LogbookEntry,
): ItemDetails {
  const { enteredAt } = entry;
  switch (entry.type) {
    case "limit":
      return describeLimit(state, entry);
    case "move":
    case "removal":
    case "backInUse": {
      // The entry, and each withdrawal of it, alters all the time from its date until it was entered.
      const entryTimes = [
        entry,
        ...listWithdrawals(state.entries, entry.id),
      ].map((other) => other.enteredAt);
      return {
        span: { from: entry.from, to: Math.max(entry.from, ...entryTimes) },
        relocations: logbook.relocationsByEntry.get(entry),
      };
    }
    case "notInUse": {
      const end = filterEntries(state.activeEntries, "backInUse").find(
        (other) => compareEntries(other, entry) > 0,
      );
      return {
        span: {
          from: entry.from,
          to:
            entry.to ?? Math.max(entry.from, end ? end.from - 1 : ALL_TIME.to),
        },
      };
    }
    case "import":
      return { span: { from: entry.from, to: entry.to } };
    default:
      return { span: { from: enteredAt, to: enteredAt } };
  }
}

function describeEntry(
  logbook: LogbookState,
  entry: LogbookItem["entry"],
): LogbookItem {
  const state = getPlaceState(logbook, entry.placeId);
  return {
    ...describeDetails(logbook, state, entry),
    entry,
    isWithdrawn: state.withdrawnIds.includes(entry.id),
    withdrawals: listWithdrawals(state.entries, entry.id),
  };
}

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
  return logbook.entries
    .filter((entry) => entry.type !== "withdrawal")
    .filter((entry) => concernsPlace(logbook, state, entry))
    .map((entry) => describeEntry(logbook, entry))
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
