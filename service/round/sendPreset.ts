import { assertLimitsFit } from "@/service/commands/saveLimits";
import { adoptSensorLimits } from "@/service/places/limitEntries";
import type { RadioContext } from "@/service/radioContext";
import { getLimitStorage } from "@/service/sensors/capabilities";
import type { StorageContext } from "@/service/storageContext";
import type { RoundStore } from "./RoundStore";

/** Writes its place's limits to the connected sensor, if its preset is unsent. After a rejection, it still is. */
export async function sendPreset(
  { registry, placeRegistry }: StorageContext,
  { connections }: RadioContext,
  store: RoundStore,
): Promise<void> {
  // Limits that were saved during the download replace the preset.
  await connections.waitForPendingWrites();
  const { sensorId, deviceId, connection } = connections.getActiveConnection();
  const getUnsentIds = () => store.state.getValue().unsentPresetIds;
  if (!getUnsentIds().includes(deviceId)) return;

  const sensor = registry.getSensor(sensorId);
  const alarms = sensor.settings?.alarms;
  const place = placeRegistry.getPlaceOfSensor(sensorId);
  // Every preset has a high limit, unless it was withdrawn or cleared meanwhile.
  const isInForce = place.limits.temperatureHigh !== null;
  if (alarms && place.conflictingSensorLimits && isInForce) {
    // A preset states only temperatures, and must not clear the sensor's other alarms.
    const { humidityLow, humidityHigh } = alarms;
    await registry.updateSensors((sql) =>
      adoptSensorLimits(sql, sensorId, { humidityLow, humidityHigh }),
    );
    const { limits } = placeRegistry.getPlace(place.id);
    assertLimitsFit(limits, getLimitStorage(connection.advert, sensor).rule);
    await connections.writeSettings(deviceId, {
      alarms: { ...alarms, ...limits },
    });
  }
  store.updateState({
    unsentPresetIds: getUnsentIds().filter((id) => id !== deviceId),
  });
}
