import { MINUTE_SECONDS } from "@/constants/time";
import { readHistoryInfo } from "@/service/database/sensor.queries";
import { setHistoryKind } from "@/service/history/historyKind";
import { insertRecords } from "@/service/history/insertRecords";
import {
  saveNearbySensor,
  type SensorRegistry,
} from "@/service/sensors/SensorRegistry";
import type { HistoryInfo } from "@/types/history/record.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { getLatestReading } from "@/utils/sensor/latestReading";

/** Spot readings are never mixed into a downloaded log. */
function acceptsSpotReading(
  history: HistoryInfo,
  nearby: NearbySensor,
): boolean {
  return (
    !history.span ||
    (history.isSpotData &&
      getLatestReading(nearby).timestamp - history.span.to >= MINUTE_SECONDS)
  );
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
    if (!acceptsSpotReading(await readHistoryInfo(sql, sensorId), nearby))
      return 0;
    await setHistoryKind(sql, sensorId, true);
    const record = {
      ...getLatestReading(nearby),
      batteryPercent,
      clockShift: 0,
    };
    return (await insertRecords(sql, sensorId, [record])).addedCount;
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
    if (outdated.length > 0) {
      await registry.updateSensors(async (sql) => {
        for (const nearby of outdated) await saveNearbySensor(sql, nearby);
      });
    }
    for (const nearby of batch) {
      const stored = registry.findByAdvert(nearby);
      if (
        stored?.keepsSpotReadings &&
        acceptsSpotReading(stored.history, nearby)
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
