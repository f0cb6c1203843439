import { QUANTITIES } from "@/constants/limits";
import { MINUTE_SECONDS } from "@/constants/time";
import { readSpotHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { readRecordPage } from "@/service/database/records/record.queries";
import { addSpotReadings } from "@/service/history/spotReadings";
import { saveNearbySensor } from "@/service/sensors/saveNearbySensor";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type {
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { getLatestMeasurement } from "@/utils/sensor/latestMeasurement";
import { convertColumnsToRecords } from "@/utils/sensor/recordColumns";
import { widenSpan } from "@/utils/time/spanSet";

/** Either time can be the later one, since the phone's clock may have been set back. */
function isWithinMinute(time: UnixSeconds, otherTime: UnixSeconds): boolean {
  return Math.abs(time - otherTime) < MINUTE_SECONDS;
}

function addsQuantity(reading: Measurement, kept: Measurement): boolean {
  return QUANTITIES.some(
    (quantity) => kept[quantity] === null && reading[quantity] !== null,
  );
}

async function findSpotReading(
  sql: SqlConnection,
  sensorId: number,
  span: TimeSpan,
): Promise<HistoryRecord | undefined> {
  const history = await readSpotHistoryInfo(sql, sensorId);
  if (!history) return undefined;
  const page = await readRecordPage(sql, history.sensorId, span);
  return convertColumnsToRecords(page).at(0);
}

/**
 * Stores a sensor's advertised reading, at most one in `minStepSeconds`, and resolves to that record.
 * Some families send each quantity in its own packet, so a later packet adds what the record lacks.
 */
export function storeSpotReading(
  registry: SensorRegistry,
  sensorId: number,
  nearby: NearbySensor,
  { minStepSeconds = MINUTE_SECONDS } = {},
): Promise<HistoryRecord> {
  const { battery } = nearby;
  const reading = getLatestMeasurement(nearby);
  const { timestamp } = reading;
  const span = widenSpan(
    { from: timestamp, to: timestamp },
    minStepSeconds - 1,
  );
  return registry.updateHistory(sensorId, async (sql) => {
    const kept = (await findSpotReading(sql, sensorId, span)) ?? {
      timestamp,
      temperature: null,
      humidity: null,
      batteryPercent: battery && !battery.isEstimate ? battery.percent : null,
      clockShift: 0,
    };
    const record = {
      ...kept,
      temperature: kept.temperature ?? reading.temperature,
      humidity: kept.humidity ?? reading.humidity,
    };
    if (addsQuantity(reading, kept))
      await addSpotReadings(sql, sensorId, [record]);
    return record;
  });
}

/** Checks inside the transaction, so that a sensor that was forgotten just before it is not stored again. */
async function updateKnownSensors(
  registry: SensorRegistry,
  sensors: NearbySensor[],
): Promise<void> {
  const sensorIds: number[] = [];
  await registry.updateSensors(async (sql) => {
    for (const nearby of sensors)
      if (registry.findByAdvert(nearby))
        sensorIds.push(await saveNearbySensor(sql, nearby));
  });
  await registry.finishJobs(sensorIds);
}

/** Returns a listener that stores, for known sensors, the last-seen time, battery and spot readings. */
export function createAdvertRecorder(
  registry: SensorRegistry,
  onError: (error: unknown) => void,
) {
  const queuedSensors = new Map<string, NearbySensor>();
  /** Avoids a transaction for each advert that would add nothing. */
  const lastKeptReadings = new Map<
    number,
    ReturnType<typeof getLatestMeasurement>
  >();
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
    if (outdated.length > 0) await updateKnownSensors(registry, outdated);
    for (const nearby of batch) {
      const stored = registry.findByAdvert(nearby);
      if (!stored?.keepsSpotReadings) continue;
      const reading = getLatestMeasurement(nearby);
      const kept = lastKeptReadings.get(stored.id);
      if (
        kept &&
        isWithinMinute(reading.timestamp, kept.timestamp) &&
        !addsQuantity(reading, kept)
      )
        continue;
      // A write that fails is not repeated for each advert.
      lastKeptReadings.set(stored.id, reading);
      lastKeptReadings.set(
        stored.id,
        await storeSpotReading(registry, stored.id, nearby),
      );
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
