import type { NearbySensor } from "@/types/sensor/sensor.types";

/** A card overtakes another only when its smoothed signal is stronger by more than this. */
const HYSTERESIS_DB = 6;
const UNKNOWN_RSSI = -200;

type RankedSensor = Pick<NearbySensor, "rssi">;

function getSignal(sensor: RankedSensor): number {
  return sensor.rssi ?? UNKNOWN_RSSI;
}

export function sortBySignal<Sensor extends RankedSensor>(
  sensors: Sensor[],
): Sensor[] {
  return [...sensors].sort(
    (first, second) => getSignal(second) - getSignal(first),
  );
}

/** Reorders listed sensors with hysteresis, and inserts new ones by signal strength. */
export function updateSignalOrder<Sensor extends RankedSensor>(
  listedSensors: Sensor[],
  newSensors: Sensor[],
): Sensor[] {
  const ordered: Sensor[] = [];
  function insertSensor(sensor: Sensor, marginDb: number) {
    const weakerIndex = ordered.findIndex(
      (other) => getSignal(sensor) > getSignal(other) + marginDb,
    );
    ordered.splice(weakerIndex < 0 ? ordered.length : weakerIndex, 0, sensor);
  }
  for (const sensor of listedSensors) insertSensor(sensor, HYSTERESIS_DB);
  for (const sensor of newSensors) insertSensor(sensor, 0);
  return ordered;
}
