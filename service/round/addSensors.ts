import { union } from "d3-array";
import type { PlaceService } from "@/service/commands/place.service";
import {
  recordRename,
  updateSensorProfile,
} from "@/service/database/sensors/sensorProfile.queries";
import { appendEntries } from "@/service/logbook/logbookStore";
import { draftPreset } from "@/service/places/limitEntries";
import { getLimitStorage } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { EntryDraft } from "@/types/place/logbook.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { hasSiteHistory } from "@/utils/place/sites";
import type { LimitPreset } from "@/utils/validation/limitForm";
import type { RoundStore } from "./RoundStore";

export interface AdditionOptions {
  /** A place that already has a history stays in its own site. */
  site?: string;
  /** Keyed by device id. A name is kept on the phone. */
  setups?: Partial<Record<string, { name?: string; preset?: LimitPreset }>>;
}

/** Needs no connection. A preset is in force at once, and reaches the sensor in the next round. */
export async function addSensors(
  {
    registry,
    placeRegistry,
    places,
    store,
  }: StorageContext & { places: PlaceService; store: RoundStore },
  nearbySensors: NearbySensor[],
  { site, setups = {} }: AdditionOptions,
): Promise<void> {
  await registry.registerSensors(nearbySensors);
  const additions = nearbySensors.flatMap((nearby) => {
    const sensor = registry.findByAdvert(nearby);
    if (!sensor) return [];
    const place = placeRegistry.getPlaceOfSensor(sensor.id);
    const { isOnSensor } = getLimitStorage(nearby, sensor);
    return { ...setups[nearby.deviceId], sensor, place, isOnSensor };
  });
  if (site !== undefined)
    await places.setSite(
      additions.flatMap(({ place }) => (hasSiteHistory(place) ? [] : place.id)),
      site,
    );

  await registry.updateSensors(async (sql) => {
    const drafts: EntryDraft[] = [];
    for (const { sensor, place, name, preset } of additions) {
      await updateSensorProfile(sql, sensor.id, { isRoundMember: true });
      if (name) await recordRename(sql, sensor.id, name);
      if (preset) drafts.push(...(await draftPreset(sql, place.id, preset)));
    }
    await appendEntries(sql, drafts);
  });

  const unsentIds = additions.flatMap(({ sensor, preset, isOnSensor }) =>
    preset && isOnSensor ? sensor.deviceId : [],
  );
  store.updateState({
    unsentPresetIds: [
      ...union(store.state.getValue().unsentPresetIds, unsentIds),
    ],
  });
  await store.saveState();
}
