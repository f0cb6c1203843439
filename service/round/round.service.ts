import { Mutex } from "async-mutex";
import type { LogbookService } from "@/service/commands/logbook.service";
import type { PlaceService } from "@/service/commands/place.service";
import type { RadioContext } from "@/service/radioContext";
import { getCapabilities } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { PlaceId } from "@/types/place/place.types";
import type { Round, Visit } from "@/types/round/round.types";
import type { Credentials } from "@/types/sensor/password.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { ignoreError } from "@/utils/async/appError";
import { exposeReadOnly } from "@/utils/async/observable";
import { addSensors, type AdditionOptions } from "./addSensors";
import { applyLimits, type BulkLimitRequest } from "./applyLimits";
import {
  followManualDownloads,
  followPlaceRemovals,
  followResolvedPresets,
} from "./followOtherChanges";
import { RoundController } from "./RoundController";
import { RoundStore } from "./RoundStore";
import { sendPreset } from "./sendPreset";
import { signCheck } from "./signCheck";
import { trackChecks } from "./trackChecks";

interface RoundDependencies {
  storage: StorageContext;
  radio: RadioContext;
  places: PlaceService;
  logbook: LogbookService;
  onBackgroundError(error: unknown): void;
}

/** The daily check. A command that starts reading resolves when the round has finished or was stopped. */
export async function createRoundService({
  storage,
  radio,
  places,
  logbook,
  onBackgroundError,
}: RoundDependencies) {
  const { registry, placeRegistry } = storage;
  const store = new RoundStore(storage);
  await store.loadState();
  const checks = trackChecks(storage, store, onBackgroundError);
  const controller = new RoundController({
    registry,
    placeRegistry,
    radio,
    store,
    checks,
    // A preset that fails stays unsent, and does not fail the download.
    onDownloaded: () => sendPreset(storage, radio, store).catch(ignoreError),
  });
  const signingMutex = new Mutex();

  const saveInBackground = () =>
    void store.saveState().catch(onBackgroundError);
  followPlaceRemovals(storage, store, saveInBackground);
  followResolvedPresets(storage, store, saveInBackground);
  followManualDownloads(storage, radio, store, (placeId) => {
    checks.markStale([placeId]);
    saveInBackground();
  });

  /** A sensor with a different known password keeps only that one, with its own lifetime. */
  async function addPassword(
    deviceIds: string[],
    { password, shouldRemember }: Credentials,
  ): Promise<void> {
    if (!password) return;
    const lifetime = shouldRemember ? "remembered" : "launch";
    for (const deviceId of deviceIds) {
      const candidates = await radio.passwords.readCandidates(deviceId);
      if (candidates.length === 0 || candidates.includes(password))
        await radio.passwords.addCandidate(deviceId, password, lifetime);
    }
  }

  function retryPlaces(placeIds: PlaceId[], changes?: Partial<Visit>) {
    const round = store.getRound(placeRegistry.getPlace(placeIds[0]).site);
    const entries = round.unreadEntries.filter(({ place }) =>
      placeIds.includes(place.id),
    );
    return controller.retryEntries(round, entries, changes);
  }

  return {
    state: exposeReadOnly(store.state),
    getRound: (site?: string) => store.getRound(site),
    startRound: (site?: string) => controller.startRound(site),
    stopRound: () => controller.stopRound(),

    /** Reads the places that today's round has not. */
    continueRound(site?: string): Promise<void> {
      const round = store.getRound(site);
      return controller.retryEntries(round, round.unreadEntries);
    },

    async retryWithPassword(
      placeIds: PlaceId[],
      credentials: Credentials,
    ): Promise<void> {
      const sensors = registry.getSensors(
        placeRegistry
          .getPlaces(placeIds)
          .flatMap(({ sensorId }) => sensorId ?? []),
      );
      await addPassword(
        sensors.map(({ deviceId }) => deviceId),
        credentials,
      );
      return retryPlaces(placeIds);
    },

    /** Downloads a sensor that erases its log when the link drops. The consent lasts for this round. */
    retryWithConsent: async (placeId: PlaceId) =>
      retryPlaces([placeId], { hasConsent: true }),

    signCheck: (shown: Round, initials: string) =>
      signingMutex.runExclusive(async () => {
        await storage.preferences.updatePreferences({ initials });
        await checks.waitUntilFresh();
        await signCheck(store, logbook, shown, initials);
      }),

    async addSensors(
      sensors: NearbySensor[],
      credentials: Credentials,
      options: AdditionOptions = {},
    ): Promise<void> {
      const withPassword = sensors.filter(
        (sensor) => getCapabilities(sensor, undefined)?.password,
      );
      await addPassword(
        withPassword.map(({ deviceId }) => deviceId),
        credentials,
      );
      await addSensors({ ...storage, places, store }, sensors, options);
    },

    /** The sensor's history is kept. */
    removeSensor: (sensorId: number) =>
      registry.updateProfile(sensorId, { isRoundMember: false }),

    applyLimits: (request: BulkLimitRequest) =>
      applyLimits(storage, radio, request),
  };
}
