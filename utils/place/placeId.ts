import type { PlaceId } from "@/types/place/place.types";

const OWN_PLACE_PATTERN = /^sensor:(\d+):(\d+)$/;

/**
 * A sensor's own places are its home, at index 0, and then its standby places. They are
 * derived from the sensor, so they are the same places on every phone.
 */
export function getOwnPlaceId(sensorId: number, index = 0): PlaceId {
  return `sensor:${sensorId}:${index}`;
}

/** Returns null for a place that a user created. */
export function parseOwnPlaceId(placeId: PlaceId) {
  const match = OWN_PLACE_PATTERN.exec(placeId);
  return match && { sensorId: Number(match[1]), index: Number(match[2]) };
}
