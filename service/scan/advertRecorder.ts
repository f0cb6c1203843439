import { MINUTE_SECONDS } from "@/constants/time";
import { readSpotHistoryInfo } from "@/service/database/historyInfo.queries";
import { addSpotReadings } from "@/service/history/spotReadings";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { HistoryInfo } from "@/types/history/record.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { getLatestReading } from "@/utils/sensor/latestReading";

function acceptsSpotReading(
  spotHistory: HistoryInfo | null,
  nearby: NearbySensor,
): boolean {
  const lastAt = spotHistory?.span?.to ?? 0;
  return getLatestReading(nearby).timestamp - lastAt >= MINUTE_SECONDS;
}

/** Stores a sensor's advertised reading, at most one a minute. Resolves to the number of records added. */
export function storeSpotReading(
  registry: SensorRegistry,
  sensorId: number,
  nearby: NearbySensor,
): Promise<number> {
  const { battery } = nearby;
  const batteryPercent =
    battery && !battery.isEstimate ? battery.percent : null;
  return registry.updateHistory(sensorId, async (sql) => {
    if (!acceptsSpotReading(await readSpotHistoryInfo(sql, sensorId), nearby))
      return 0;
    const record = {
      ...getLatestReading(nearby),
      batteryPercent,
      clockShift: 0,
    };
    return addSpotReadings(sql, sensorId, [record]);
  });
}

/** Returns a listener that stores, for known sensors, the last-seen time, battery and spot readings. */
export function createAdvertRecorder(
  registry: SensorRegistry,
  onError: (error: unknown) => void,
) {
  const queuedSensors = new Map<string, NearbySensor>();
  let isWriting = false;

  async function storeBatch(batch: NearbySensor[]): Promise<void> {
    const outdated = batch.filter((nearby) => {
      const stored = registry.findByAdvert(nearby);
      return (
        stored &&
        (stored.deviceId !== nearby.deviceId ||
          nearby.lastSeenAt - (stored.lastSeenAt ?? 0) >= MINUTE_SECONDS)
      );
    });
    if (outdated.length > 0) await registry.registerSensors(outdated);
    for (const nearby of batch) {
      const stored = registry.findByAdvert(nearby);
      if (
        stored?.keepsSpotReadings &&
        acceptsSpotReading(stored.spotHistory, nearby)
      ) {
        await storeSpotReading(registry, stored.id, nearby);
      }
    }
  }

  async function drainQueue(): Promise<void> {
    isWriting = true;
    while (queuedSensors.size > 0) {
      const batch = [...queuedSensors.values()];
      queuedSensors.clear();
      await storeBatch(batch).catch(onError);
    }
    isWriting = false;
  }

  return (sensors: NearbySensor[]): void => {
    for (const sensor of sensors) queuedSensors.set(sensor.deviceId, sensor);
    if (!isWriting) void drainQueue();
  };
}
