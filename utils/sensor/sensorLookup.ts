import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";

const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function sortByName<Item extends { name: string; deviceId?: string }>(
  items: Item[],
): Item[] {
  return [...items].sort(
    (first, second) =>
      nameCollator.compare(first.name, second.name) ||
      nameCollator.compare(first.deviceId ?? "", second.deviceId ?? ""),
  );
}

/** Returns a function that finds the stored sensor for a scan result, by Bluetooth id or address. */
export function createSensorLookup(sensors: StoredSensor[]) {
  const sensorsByKey = new Map(
    sensors.flatMap((sensor) => sensor.keys.map((key) => [key, sensor])),
  );
  return ({ deviceId, addressKey }: NearbySensor) =>
    sensorsByKey.get(deviceId) ?? sensorsByKey.get(addressKey ?? deviceId);
}

/** Prefers the phone's own name for the sensor, then the advertised one, the stored one and the system's cache. */
export function getDisplayName(
  nearby: NearbySensor,
  stored: StoredSensor | undefined,
): string {
  if (!stored) return nearby.name;
  return (
    stored.customName ??
    (nearby.isNameAdvertised ? nearby.name : stored.deviceName)
  );
}
