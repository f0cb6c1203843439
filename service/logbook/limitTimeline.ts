import { LIMIT_DEFINITIONS } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import type { EntryDraft, LogbookEntry } from "@/types/place/logbook.types";
import type { LimitPeriod } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { LimitKind, UnixSeconds } from "@/types/sensor/measurement.types";
import { mapLimitKinds } from "@/utils/sensor/limits";
import { sortSpans, subtractSpans } from "@/utils/time/spanSet";
import { containsTime } from "@/utils/time/timeSpan";
import { compareEntries, filterEntries } from "./entryOrder";

type LimitEntry = EntryDraft<"limit">;

/** Drops the adopted entries of a phone that did not know that the place already had limits for their quantity. */
export function selectEffectiveEntries<Entry extends LimitEntry>(
  entries: Entry[],
): Entry[] {
  return entries.filter(
    ({ start, kind }, index) =>
      start !== "adopted" ||
      entries
        .slice(0, index)
        .filter(
          (earlier) =>
            LIMIT_DEFINITIONS[earlier.kind].quantity ===
            LIMIT_DEFINITIONS[kind].quantity,
        )
        .every(
          (earlier) => earlier.start === "adopted" && earlier.kind !== kind,
        ),
  );
}

/** An adopted limit that has no effect can be a copy of another phone's entry. Maps each copy's id to that entry's. */
function indexOriginalIds(entries: LogbookEntry[]) {
  const limitEntries = filterEntries(entries, "limit");
  const effectiveEntries = selectEffectiveEntries(limitEntries);
  const copies = limitEntries.filter(
    (entry) => !effectiveEntries.includes(entry),
  );
  const findOriginal = (copy: LogbookEntry<"limit">) =>
    effectiveEntries.findLast(
      (entry) =>
        entry.start !== "confirmed" &&
        entry.kind === copy.kind &&
        entry.value === copy.value &&
        compareEntries(entry, copy) < 0,
    );
  return new Map(copies.map((copy) => [copy.id, findOriginal(copy)?.id]));
}

/** Takes one place's entries in order. A copy's withdrawal applies to its original, which would otherwise bring the mistake back. */
export function redirectCopyWithdrawals(
  entries: LogbookEntry[],
): LogbookEntry[] {
  const originalIds = indexOriginalIds(entries);
  return entries.map((entry) => {
    if (entry.type !== "withdrawal") return entry;
    const originalId = originalIds.get(entry.entryId);
    return originalId ? { ...entry, entryId: originalId } : entry;
  });
}

/**
 * Lists the entries that count. A withdrawn one still outranks an adopted one, and cancels its
 * confirmations, since both may be copies of the same mistake.
 */
export function listLimitEntries({
  entries,
  withdrawnIds,
}: Pick<PlaceState, "entries" | "withdrawnIds">): LogbookEntry<"limit">[] {
  const originalIds = indexOriginalIds(entries);
  const isWithdrawn = (id: string) =>
    withdrawnIds.includes(originalIds.get(id) ?? id);
  const countedEntries: LogbookEntry<"limit">[] = [];

  function hasEffect({ kind, value, delaySeconds, confirms }: LimitEntry) {
    if (!confirms) return true;
    if (isWithdrawn(confirms.entryId)) return false;
    const { limits, delays } = getLatestLimits(
      buildLimitPeriods(countedEntries),
    );
    return (
      value !== limits[kind] ||
      (confirms.includesDelay && delaySeconds !== delays[kind])
    );
  }

  for (const entry of selectEffectiveEntries(filterEntries(entries, "limit")))
    if (!isWithdrawn(entry.id) && hasEffect(entry)) countedEntries.push(entry);
  return countedEntries;
}

/** Returns the time from which `entry` applies when it follows the effective `earlierEntries`. */
export function getLimitStart(
  entry: LimitEntry,
  earlierEntries: LimitEntry[],
): UnixSeconds {
  const hasEarlierValue = earlierEntries.some(
    ({ kind, value }) => kind === entry.kind && value !== null,
  );
  const isFirstValue = entry.value !== null && !hasEarlierValue;
  return isFirstValue && entry.start !== "dated" ? ALL_TIME.from : entry.from;
}

/** Each entry, in logbook order, replaces its own limit from its start onward. A sensor holds no delay, so its value changes none. */
export function buildLimitPeriods(entries: LimitEntry[]): LimitPeriod[] {
  const timelines = mapLimitKinds((): LimitPeriod[] => []);
  selectEffectiveEntries(entries).forEach((entry, index, effectiveEntries) => {
    const { kind, value, source } = entry;
    const latest = findLimitPeriod(timelines[kind], kind, ALL_TIME.to);
    const delaySeconds =
      source === "sensor" ? (latest?.delaySeconds ?? 0) : entry.delaySeconds;
    const span = {
      from: getLimitStart(entry, effectiveEntries.slice(0, index)),
      to: ALL_TIME.to,
    };
    const timeline = subtractSpans(timelines[kind], [span]);
    const last = timeline.at(-1);
    const isContinuation =
      last?.to === span.from - 1 &&
      last.value === value &&
      last.delaySeconds === delaySeconds;
    if (isContinuation) last.to = span.to;
    else if (value !== null)
      timeline.push({ ...span, kind, value, delaySeconds });
    timelines[kind] = timeline;
  });
  return sortSpans(Object.values(timelines).flat());
}

export function findLimitPeriod(
  periods: LimitPeriod[],
  kind: LimitKind,
  time: UnixSeconds,
) {
  return periods.find(
    (period) => period.kind === kind && containsTime(period, time),
  );
}

/** Returns the limits and delays that apply from now on. */
export function getLatestLimits(periods: LimitPeriod[]) {
  const latest = mapLimitKinds((kind) =>
    findLimitPeriod(periods, kind, ALL_TIME.to),
  );
  return {
    limits: mapLimitKinds((kind) => latest[kind]?.value ?? null),
    delays: mapLimitKinds((kind) => latest[kind]?.delaySeconds ?? 0),
  };
}
