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

/** Finds the entry whose value an adopted or confirmed entry repeats. */
function findOriginal(
  copy: LogbookEntry<"limit">,
  effectiveEntries: LogbookEntry<"limit">[],
) {
  return effectiveEntries.findLast(
    (entry) =>
      entry.start !== "confirmed" &&
      entry.kind === copy.kind &&
      entry.value === copy.value &&
      compareEntries(entry, copy) < 0,
  );
}

/**
 * Takes one place's entries in order. An adopted limit can be a copy of another phone's entry.
 * Its withdrawal then applies to that entry, which would otherwise bring the mistake back.
 */
export function redirectCopyWithdrawals(
  entries: LogbookEntry[],
): LogbookEntry[] {
  const limitEntries = filterEntries(entries, "limit");
  const effectiveEntries = selectEffectiveEntries(limitEntries);
  const copies = limitEntries.filter(
    (entry) => entry.start === "adopted" && !effectiveEntries.includes(entry),
  );
  const originalIdsByCopyId = new Map(
    copies.map((copy) => [copy.id, findOriginal(copy, effectiveEntries)?.id]),
  );
  return entries.map((entry) => {
    if (entry.type !== "withdrawal") return entry;
    const originalId = originalIdsByCopyId.get(entry.entryId);
    return originalId ? { ...entry, entryId: originalId } : entry;
  });
}

function altersLatestLimit(
  { kind, value, delaySeconds }: LimitEntry,
  earlierEntries: LimitEntry[],
): boolean {
  const { limits, delays } = getLatestLimits(buildLimitPeriods(earlierEntries));
  return value !== limits[kind] || delaySeconds !== delays[kind];
}

/**
 * Lists the entries that count. A withdrawn one still outranks an adopted one, and cancels its
 * confirmations, since both may be copies of the same mistake.
 */
export function listLimitEntries({
  entries,
  withdrawnIds,
}: Pick<PlaceState, "entries" | "withdrawnIds">): LogbookEntry<"limit">[] {
  const limitEntries = selectEffectiveEntries(filterEntries(entries, "limit"));

  function confirmsWithdrawnEntry(confirmation: LogbookEntry<"limit">) {
    const original = findOriginal(confirmation, limitEntries);
    return original !== undefined && withdrawnIds.includes(original.id);
  }

  const countedEntries: LogbookEntry<"limit">[] = [];
  for (const entry of limitEntries) {
    if (withdrawnIds.includes(entry.id)) continue;
    if (
      entry.start !== "confirmed" ||
      (altersLatestLimit(entry, countedEntries) &&
        !confirmsWithdrawnEntry(entry))
    )
      countedEntries.push(entry);
  }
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
