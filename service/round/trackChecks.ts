import { readEntriesById } from "@/service/database/places/logbook.queries";
import { readPlaceState } from "@/service/logbook/logbookStore";
import type { StorageContext } from "@/service/storageContext";
import { readPendingCheck } from "@/service/verdict/checkFigures";
import type { PlaceId } from "@/types/place/place.types";
import type { Readout, Visit } from "@/types/round/round.types";
import { getErrorInfo } from "@/utils/async/appError";
import { buildCheck } from "./buildCheck";
import type { RoundStore } from "./RoundStore";

export type CheckTracker = ReturnType<typeof trackChecks>;

/** Keeps each visit's figures in step with its place until it is signed. A withdrawn or lost check is unsigned again. */
export function trackChecks(
  { database, placeRegistry, placeReader }: StorageContext,
  store: RoundStore,
  onError: (error: unknown) => void,
) {
  const staleIds = new Set<PlaceId>();
  let refresh: Promise<void> | null = null;

  async function isSigned(
    placeId: PlaceId,
    { signature }: Visit,
  ): Promise<boolean> {
    if (!signature) return false;
    const { entryId } = signature;
    return database.runRead(async (sql) => {
      const { withdrawnIds } = await readPlaceState(sql, placeId);
      const entries = await readEntriesById(sql, placeId, [entryId]);
      return entries.length > 0 && !withdrawnIds.includes(entryId);
    });
  }

  /** A place whose figures cannot be worked out is not read, so that its older ones cannot be signed. */
  async function readCheck(
    placeId: PlaceId,
    readout: Readout,
  ): Promise<Partial<Visit>> {
    try {
      const pending = await placeReader.readSettled(placeId, (sql, state) =>
        readPendingCheck(sql, state, readout.readAt),
      );
      return { check: buildCheck(pending, readout) };
    } catch (error) {
      return {
        status: "failed",
        cause: "error",
        errorCode: getErrorInfo(error).code,
        readout: null,
        check: null,
      };
    }
  }

  async function refreshCheck(placeId: PlaceId): Promise<void> {
    const place = placeRegistry.places
      .getValue()
      .find(({ id }) => id === placeId);
    const visit = place && store.findVisit(place);
    if (!visit || (await isSigned(placeId, visit))) return;
    const { readout, signature } = visit;
    if (!readout && !signature) return;

    const changes = readout && (await readCheck(placeId, readout));
    // Meanwhile the visit may have been signed, or replaced by that of a new round.
    if (store.findVisit(place) !== visit) return;
    store.updateVisits({
      [placeId]: { ...visit, ...changes, signature: null },
    });
    if (signature) await store.saveState();
  }

  async function refreshStaleChecks(): Promise<void> {
    for (const placeId of staleIds) {
      staleIds.delete(placeId);
      await refreshCheck(placeId).catch(onError);
    }
    refresh = null;
  }

  function markStale(placeIds: PlaceId[]): void {
    const { visits } = store.state.getValue();
    for (const placeId of placeIds) if (visits[placeId]) staleIds.add(placeId);
    if (staleIds.size > 0) refresh ??= refreshStaleChecks();
  }

  placeRegistry.dataChanges.addListener(markStale);
  markStale(Object.keys(store.state.getValue().visits));

  return { markStale, waitUntilFresh: async () => void (await refresh) };
}
