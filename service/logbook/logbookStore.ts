import { difference } from "d3-array";
import * as v from "valibot";
import { ALL_TIME } from "@/constants/time";
import { lowerShownBefore } from "@/service/database/places/check.queries";
import {
  generateRandomIds,
  insertEntries,
  readMaxSequence,
  readStateEntries,
} from "@/service/database/places/logbook.queries";
import {
  getLogbookRevision,
  advanceLogbookRevision,
} from "@/service/database/places/logbookRevision";
import { readNotedDays } from "@/service/database/places/notedSpan.queries";
import {
  markPlaceChanged,
  markPlacesChanged,
} from "@/service/database/places/placeOverview.queries";
import type {
  EntryDraft,
  LogbookEntry,
  Signature,
} from "@/types/place/logbook.types";
import type { PlaceId } from "@/types/place/place.types";
import type { LogbookState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { AppError } from "@/utils/async/appError";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { entrySchema } from "@/utils/validation/logbookSchemas";
import { compareLogbookStates } from "./changedSpans";
import { filterEntries } from "./entryOrder";
import { buildLogbookState, getPlaceState } from "./logbookState";

const cachedStates = new WeakMap<
  SqlConnection,
  { revision: number; state: LogbookState }
>();

export async function readLogbookState(
  sql: SqlConnection,
): Promise<LogbookState> {
  const revision = getLogbookRevision();
  const cached = cachedStates.get(sql);
  if (cached?.revision === revision) return cached.state;
  const state = buildLogbookState(await readStateEntries(sql));
  cachedStates.set(sql, { revision, state });
  return state;
}

export async function readPlaceState(sql: SqlConnection, placeId: PlaceId) {
  return getPlaceState(await readLogbookState(sql), placeId);
}

/** Runs an operation that changes entry rows, and marks what it invalidates as stale. */
export async function changeEntries(
  sql: SqlConnection,
  operation: () => Promise<unknown>,
): Promise<void> {
  const oldState = await readLogbookState(sql);
  await operation();
  advanceLogbookRevision();

  for (const { before, after, changedSpans } of compareLogbookStates(
    oldState,
    await readLogbookState(sql),
  )) {
    const notedDays = await readNotedDays(sql, after.id, [
      ...difference(before.withdrawnIds, after.withdrawnIds),
      ...difference(after.withdrawnIds, before.withdrawnIds),
    ]);
    const staleSpans = [...changedSpans, ...notedDays];
    if (staleSpans.length > 0 || before.entries.length !== after.entries.length)
      await markPlaceChanged(sql, after.id, staleSpans);
  }
}

/** Stores the entries that are new or renumbered. */
export async function mergeEntries(
  sql: SqlConnection,
  entries: LogbookEntry[],
): Promise<void> {
  await markPlacesChanged(
    sql,
    entries.map((entry) => entry.placeId),
  );
  // A check can add signed time, and a withdrawal can cancel the check that showed an exceedance.
  await lowerShownBefore(
    sql,
    filterEntries(entries, "check", "withdrawal").map(({ placeId }) => placeId),
    ALL_TIME.from,
  );
  const affectsState = entries.some(
    ({ type }) => type !== "note" && type !== "check",
  );
  if (affectsState) await changeEntries(sql, () => insertEntries(sql, entries));
  else await insertEntries(sql, entries);
}

/** Completes drafts so that they sort after every stored entry. Rejects with `invalidEntry`. */
export async function createEntries(
  sql: SqlConnection,
  drafts: EntryDraft[],
  { initials, reason }: Signature = {},
): Promise<LogbookEntry[]> {
  const ids = await generateRandomIds(sql, drafts.length);
  const firstSequence = Math.max(Date.now(), (await readMaxSequence(sql)) + 1);
  return drafts.map((draft, index) => {
    const result = v.safeParse(entrySchema, {
      ...draft,
      id: ids[index],
      sequence: firstSequence + index,
      enteredAt: getCurrentTime(),
      initials: initials?.trim() || undefined,
      reason: reason?.trim() || undefined,
    });
    if (result.success) return result.output;
    throw new AppError(
      "invalidEntry",
      `${v.getDotPath(result.issues[0])} is invalid for type=${draft.type}`,
    );
  });
}

export async function appendEntries(
  sql: SqlConnection,
  drafts: EntryDraft[],
  signature?: Signature,
): Promise<LogbookEntry[]> {
  if (drafts.length === 0) return [];
  const entries = await createEntries(sql, drafts, signature);
  await mergeEntries(sql, entries);
  return entries;
}
