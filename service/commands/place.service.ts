import { deletePlaceEntries } from "@/service/database/places/placeEntry.queries";
import { truncateLog } from "@/service/database/reclaimSpace";
import { draftDefaultSite } from "@/service/logbook/draftDefaultSite";
import {
  appendEntries,
  changeEntries,
  readLogbookState,
} from "@/service/logbook/logbookStore";
import {
  draftLimitEntries,
  draftSensorLimits,
} from "@/service/places/limitEntries";
import type { RadioContext } from "@/service/radioContext";
import { getCapabilities } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { EntryDraft } from "@/types/place/logbook.types";
import type { Place, PlaceId } from "@/types/place/place.types";
import type { SqlOperation } from "@/types/platform/database.types";
import type { Limits } from "@/types/sensor/measurement.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { AppError } from "@/utils/async/appError";
import { exposeReadOnly } from "@/utils/async/observable";
import { listDifferingKinds } from "@/utils/sensor/limits";
import { canStoreLimits } from "@/utils/validation/limitForm";

function draftSites(
  places: Place[],
  site: string,
  isDefault: boolean,
): EntryDraft[] {
  return places
    .filter((place) => place.site !== site.trim())
    .map(({ id }) => ({
      type: "site",
      placeId: id,
      site,
      isDefault,
      isInherited: false,
    }));
}

export type PlaceService = ReturnType<typeof createPlaceService>;

export function createPlaceService(
  { database, registry, placeRegistry }: StorageContext,
  { connections, nearby }: RadioContext,
) {
  async function writeEntries(
    createDrafts: SqlOperation<EntryDraft[]>,
  ): Promise<void> {
    await registry.updateSensors(async (sql) =>
      appendEntries(sql, await createDrafts(sql)),
    );
  }

  function canWriteLimits(sensor: StoredSensor, limits: Limits): boolean {
    const { deviceId, status } = connections.state.getValue();
    const advertised = nearby.findSensor(sensor.deviceId);
    const rule = advertised && getCapabilities(advertised, sensor)?.alarms;
    return (
      deviceId === sensor.deviceId &&
      status === "connected" &&
      !!rule &&
      canStoreLimits(limits, rule)
    );
  }

  return {
    current: exposeReadOnly(placeRegistry.places),
    changes: exposeReadOnly(placeRegistry.changes),

    renamePlace: (placeId: PlaceId, name: string) =>
      writeEntries(async (sql) => {
        const place = placeRegistry.getPlace(placeId);
        if (place.name === name.trim()) return [];
        return [
          { type: "name", placeId, name, isInherited: false },
          ...(place.isStandby ? await draftDefaultSite(sql, placeId) : []),
        ];
      }),

    /** Deletes a place that `isDeletable`, with its logbook. */
    async deletePlace(placeId: PlaceId): Promise<void> {
      await registry.updateSensors(async (sql) => {
        if (!placeRegistry.getPlace(placeId).isDeletable)
          throw new AppError(
            "invalidEntry",
            `A history depends on placeId=${placeId}`,
          );
        await changeEntries(sql, () => deletePlaceEntries(sql, placeId));
      });
      await database.runRead(truncateLog);
    },

    /** A site exists while it has a place, so a new name creates one. */
    setSite: (placeIds: PlaceId[], site: string) =>
      writeEntries(async () =>
        draftSites(placeRegistry.getPlaces(placeIds), site, false),
      ),

    /** New sensors join the default site, whose name is empty until it is renamed. */
    renameSite: (site: string, newName: string) =>
      writeEntries(async (sql) => {
        const members = placeRegistry.places
          .getValue()
          .filter((place) => place.site === site && !place.isStandby);
        return draftSites(
          members,
          newName,
          site === (await readLogbookState(sql)).defaultSite,
        );
      }),

    /**
     * Answers `conflictingSensorLimits`. Keeping the place's limits writes them to the sensor if it
     * is connected and can hold them. Otherwise the logbook records that the two differ.
     */
    async resolveLimitConflict(
      placeId: PlaceId,
      choice: "place" | "sensor",
    ): Promise<void> {
      const { sensorId, limits, conflictingSensorLimits } =
        placeRegistry.getPlace(placeId);
      if (sensorId === null || !conflictingSensorLimits) return;
      if (choice === "sensor")
        return writeEntries((sql) =>
          draftSensorLimits(sql, placeId, conflictingSensorLimits),
        );
      const sensor = registry.getSensor(sensorId);
      const alarms = sensor.settings?.alarms;
      const shouldWrite = alarms && canWriteLimits(sensor, limits);
      if (shouldWrite)
        await connections.writeSettings(sensor.deviceId, {
          alarms: { ...alarms, ...limits },
        });
      return writeEntries(async (sql) => {
        const confirmations = await draftLimitEntries(sql, {
          placeId,
          limits: {},
          confirmedKinds: listDifferingKinds(limits, conflictingSensorLimits),
        });
        if (shouldWrite) return confirmations;
        return [
          ...confirmations,
          {
            type: "limitsKept",
            placeId,
            sensorId,
            sensorLimits: conflictingSensorLimits,
            placeLimits: limits,
          },
        ];
      });
    },
  };
}
