import { MINUTE_SECONDS } from "@/constants/time";
import { readSpotHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { findPageSpan } from "@/service/database/records/record.queries";
import { addSpotReadings } from "@/service/history/spotReadings";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { getLatestReading } from "@/utils/sensor/latestReading";
import { widenSpan } from "@/utils/time/spanSet";

/** Either time can be the later one, since the phone's clock may have been set back. */
function isWithinMinute(time: UnixSeconds, otherTime: UnixSeconds): boolean {
  return Math.abs(time - otherTime) < MINUTE_SECONDS;
}

async function hasSpotReadingNear(
  sql: SqlConnection,
  sensorId: number,
  time: UnixSeconds,
): Promise<boolean> {
  const history = await readSpotHistoryInfo(sql, sensorId);
  const span = widenSpan({ from: time, to: time }, MINUTE_SECONDS - 1);
  return (
    history !== null &&
    (await findPageSpan(sql, history.sensorId, span)) !== null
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
    const record = {
      ...getLatestReading(nearby),
      batteryPercent,
      clockShift: 0,
    };
    if (await hasSpotReadingNear(sql, sensorId, record.timestamp)) return 0;
    return addSpotReadings(sql, sensorId, [record]);
  });
}

/** Returns a listener that stores, for known sensors, the last-seen time, battery and spot readings. */
export function createAdvertRecorder(
  registry: SensorRegistry,
  onError: (error: unknown) => void,
) {
  const queuedSensors = new Map<string, NearbySensor>();
  const lastKeptTimes = new Map<number, UnixSeconds>();
  let isWriting = false;

  async function storeBatch(batch: NearbySensor[]): Promise<void> {
    const outdated = batch.filter((nearby) => {
      const stored = registry.findByAdvert(nearby);
      return (
        stored &&
        (stored.deviceId !== nearby.deviceId ||
          !isWithinMinute(nearby.lastSeenAt, stored.lastSeenAt ?? 0))
      );
    });
    if (outdated.length > 0) await registry.registerSensors(outdated);
    for (const nearby of batch) {
      const stored = registry.findByAdvert(nearby);
      if (!stored?.keepsSpotReadings) continue;
      const { timestamp } = getLatestReading(nearby);
      const lastKeptAt =
        lastKeptTimes.get(stored.id) ?? stored.spotHistory?.span?.to ?? 0;
      if (isWithinMinute(timestamp, lastKeptAt)) continue;
      lastKeptTimes.set(stored.id, timestamp);
      await storeSpotReading(registry, stored.id, nearby);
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
