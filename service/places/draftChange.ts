import { PHONE_ALARM_RULE } from "@/constants/limits";
import {
  generateRandomIds,
  readEntriesById,
} from "@/service/database/places/logbook.queries";
import { draftDefaultSite } from "@/service/logbook/draftDefaultSite";
import { filterEntries } from "@/service/logbook/entryOrder";
import {
  buildLogbookState,
  getPlaceState,
} from "@/service/logbook/logbookState";
import {
  createEntries,
  readLogbookState,
  readPlaceState,
} from "@/service/logbook/logbookStore";
import { findStatedName } from "@/service/logbook/placeLabels";
import type { PlaceChange } from "@/types/place/change.types";
import type {
  EntryDraft,
  LogbookEntry,
  Signature,
} from "@/types/place/logbook.types";
import type {
  NewPlace,
  Place,
  PlaceId,
  Relocation,
} from "@/types/place/place.types";
import type { LogbookState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { AppError } from "@/utils/async/appError";
import { canStoreLimits } from "@/utils/validation/limitForm";
import { draftLimitEntries } from "./limitEntries";

/** Resolves to the destination's id, and to the entries that create it when it is new. */
export async function draftDestination(
  sql: SqlConnection,
  destination: PlaceId | NewPlace,
): Promise<{ placeId: PlaceId; drafts: EntryDraft[] }> {
  if (typeof destination === "string")
    return { placeId: destination, drafts: [] };
  const { name, site } = destination;
  const [placeId] = await generateRandomIds(sql, 1);
  const drafts: EntryDraft[] = [
    { type: "name", placeId, name, isInherited: false },
  ];
  if (site === undefined)
    drafts.push(...(await draftDefaultSite(sql, placeId)));
  else
    drafts.push({
      type: "site",
      placeId,
      site,
      isDefault: false,
      isInherited: false,
    });
  return { placeId, drafts };
}

/** Two phones can each withdraw an entry. Reinstating it cancels all of those withdrawals. */
async function draftWithdrawals(
  sql: SqlConnection,
  change: EntryDraft<"withdrawal">,
): Promise<EntryDraft[]> {
  const { placeId, entryId } = change;
  const { entries, activeEntries } = await readPlaceState(sql, placeId);
  // The state has redirected withdrawals, but no notes or checks.
  const target =
    entries.find(({ id }) => id === entryId) ??
    (await readEntriesById(sql, placeId, [entryId])).at(0);
  if (!target)
    throw new AppError(
      "invalidEntry",
      `placeId=${placeId} has no entryId=${entryId}`,
    );
  if (target.type !== "withdrawal") return [change];
  const others = filterEntries(activeEntries, "withdrawal").filter(
    (other) => other.entryId === target.entryId && other.id !== target.id,
  );
  return [change, ...others.map(({ id }) => ({ ...change, entryId: id }))];
}

async function draftChange(
  sql: SqlConnection,
  change: PlaceChange,
): Promise<EntryDraft[]> {
  switch (change.type) {
    case "limits":
      if (!canStoreLimits(change.limits, PHONE_ALARM_RULE))
        throw new AppError(
          "invalidEntry",
          `limits=${JSON.stringify(change.limits)} are outside the allowed range`,
        );
      return draftLimitEntries(sql, change);
    case "move": {
      const {
        destination,
        sensorId,
        from,
        replacedSensorDestination = "home",
      } = change;
      const { placeId, drafts } = await draftDestination(sql, destination);
      return [
        ...drafts,
        { type: "move", placeId, sensorId, from, replacedSensorDestination },
      ];
    }
    case "notInUse":
      if (change.to !== null && change.to < change.from)
        throw new AppError(
          "invalidEntry",
          `to=${change.to} is before from=${change.from}`,
        );
      return [change];
    case "withdrawal":
      return draftWithdrawals(sql, change);
    default:
      return [change];
  }
}

/** Returns the state that the logbook would have with `entries`, and the relocations that they cause. */
export function simulateEntries(
  logbook: LogbookState,
  entries: LogbookEntry[],
) {
  const newState = buildLogbookState([...logbook.entries, ...entries]);
  return {
    newState,
    relocations: entries.flatMap(
      (entry) => newState.relocationsByEntry.get(entry) ?? [],
    ),
  };
}

/** Works out a change's entries and their effect, without storing them. */
export async function planChange(
  sql: SqlConnection,
  change: PlaceChange,
  signature?: Signature,
) {
  const oldState = await readLogbookState(sql);
  const entries = await createEntries(
    sql,
    await draftChange(sql, change),
    signature,
  );
  return { entries, oldState, ...simulateEntries(oldState, entries) };
}

/** Once a sensor has come or gone, renaming that sensor must no longer rename the place. */
export function draftInheritedNames(
  logbook: LogbookState,
  places: Place[],
  relocations: Relocation[],
): EntryDraft[] {
  const placeIds = relocations.flatMap(({ originId, destinationId }) => [
    originId,
    destinationId,
  ]);
  return places
    .filter(
      ({ id, isStandby }) =>
        placeIds.includes(id) &&
        !isStandby &&
        findStatedName(getPlaceState(logbook, id)) === null,
    )
    .map(({ id, name }) => ({
      type: "name",
      placeId: id,
      name,
      isInherited: true,
    }));
}
