import { group } from "d3-array";
import type { Place } from "@/types/place/place.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";

type NamedPlace = Pick<Place, "id" | "name" | "site" | "sensorId">;

/** Returns the last four digits of a Bluetooth id, with its channel if it has one. */
export function abbreviateDeviceId(deviceId: string): string {
  return deviceId.replace(/[:-]/g, "").replace(/^[^#]*([^#]{4})/, "$1");
}

/** Appends to each duplicate name the first qualifier that is unique among its items, or else a number. */
function labelItems<Item extends { name: string }>(
  items: Item[],
  qualifiers: ((item: Item) => string)[],
): [Item, string][] {
  return [...group(items, ({ name }) => name)].flatMap(
    ([name, sameNameItems]): [Item, string][] => {
      if (sameNameItems.length === 1) return [[sameNameItems[0], name]];
      const suffixes =
        qualifiers
          .map((getQualifier) => sameNameItems.map(getQualifier))
          .find(
            (candidates) => new Set(candidates).size === sameNameItems.length,
          ) ?? sameNameItems.map((_item, index) => String(index + 1));
      return sameNameItems.map((item, index) => [
        item,
        suffixes[index] ? `${name} · ${suffixes[index]}` : name,
      ]);
    },
  );
}

/** Maps each sensor to a name that no other has. */
export function labelSensors<Sensor extends { name: string; deviceId: string }>(
  sensors: Sensor[],
) {
  return new Map(
    labelItems(sensors, [
      ({ deviceId }) => abbreviateDeviceId(deviceId),
      ({ deviceId }) => deviceId,
    ]),
  );
}

/** Maps each place id to a name that no other place has. */
export function labelPlaces(
  places: NamedPlace[],
  sensors: Pick<StoredSensor, "id" | "deviceId">[],
) {
  const findDeviceId = ({ sensorId }: NamedPlace) =>
    sensors.find(({ id }) => id === sensorId)?.deviceId ?? "";
  const labels = labelItems(places, [
    ({ site }) => site,
    (place) => abbreviateDeviceId(findDeviceId(place)),
  ]);
  return new Map(labels.map(([{ id }, label]) => [id, label]));
}
