import { ALL_TIME } from "@/constants/time";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { LogbookState, PlaceState } from "@/types/place/placeState.types";
import { clipSpans } from "@/utils/time/spanSet";
import { compareEntries, filterEntries, listWithdrawals } from "./entryOrder";
import {
  buildLimitPeriods,
  getLimitStart,
  listLimitEntries,
  selectEffectiveEntries,
} from "./limitTimeline";
import { getPlaceState } from "./logbookState";
import { getNotInUseSpan } from "./notInUseSpans";

type ItemDetails = Pick<
  LogbookItem,
  "span" | "replacedLimits" | "isIgnored" | "relocations"
>;

/** A limit is about all the time that it ever judged, also where a later entry has replaced it. */
function describeLimit(
  state: PlaceState,
  entry: LogbookEntry<"limit">,
): ItemDetails {
  const limitEntries = listLimitEntries(state);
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
    isIgnored: !selectEffectiveEntries(
      filterEntries(state.entries, "limit"),
    ).includes(entry),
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
      const { from, to } = getNotInUseSpan(entry, state.activeEntries);
      return { span: { from, to: Math.max(from, to) } };
    }
    case "review":
      return {
        span: {
          from: ALL_TIME.from,
          to: Math.max(ALL_TIME.from, ...entry.recoveryTimes),
        },
      };
    case "import":
      return { span: { from: entry.from, to: entry.to } };
    default:
      return { span: { from: enteredAt, to: enteredAt } };
  }
}

export function describeEntry(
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
