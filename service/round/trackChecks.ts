import { readEntriesById } from "@/service/database/places/logbook.queries";
import { readPlaceState } from "@/service/logbook/logbookStore";
import type { StorageContext } from "@/service/storageContext";
import { readPendingCheck } from "@/service/verdict/checkFigures";
import type { Place, PlaceId } from "@/types/place/place.types";
import type { Readout, Visit } from "@/types/round/round.types";
import { getErrorInfo } from "@/utils/async/appError";
import { hasStoredRecords } from "@/utils/sensor/storedRecords";
import { buildCheck } from "./buildCheck";
import type { RoundStore } from "./RoundStore";

export type CheckTracker = ReturnType<typeof trackChecks>;

const NOT_READ = { status: "failed", readout: null, check: null } as const;

/** Keeps each visit's figures in step with its place until it is signed. A withdrawn or lost check is unsigned again. */
export function trackChecks(
  { database, registry, placeRegistry, placeReader }: StorageContext,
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

  function isReadoutStored({ sensorId }: Place, { source }: Readout): boolean {
    if (sensorId === null) return false;
    const sensor = registry.getSensor(sensorId);
    return source === "log"
      ? sensor.lastDownloadAt !== null
      : hasStoredRecords(sensor);
  }

  /** A place whose records were deleted, or whose figures cannot be worked out, is not read. */
  async function readCheck(
    place: Place,
    readout: Readout,
  ): Promise<Partial<Visit>> {
    try {
      const pending = await placeReader.readSettled(place.id, (sql, state) =>
        readPendingCheck(sql, state, readout.readAt),
      );
      return isReadoutStored(place, readout)
        ? { check: buildCheck(pending, readout) }
        : { ...NOT_READ, cause: "deleted" };
    } catch (error) {
      return {
        ...NOT_READ,
        cause: "error",
        errorCode: getErrorInfo(error).code,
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

    const changes = readout && (await readCheck(place, readout));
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
