import { STALE_SENSOR_SECONDS } from "@/constants/bluetooth";
import type {
  Measurement,
  Quantity,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";

/** Some families send each quantity in its own packet. Packets this close form one reading. */
const MAX_PACKET_DISTANCE_SECONDS = 120;

/** Returns the most recent advertised reading, without a quantity that is left over from an earlier one. */
export function getLatestMeasurement(
  sensor: NearbySensor,
): Measurement & { timestamp: UnixSeconds } {
  const timestamp = Math.max(
    sensor.measuredAt.temperature,
    sensor.measuredAt.humidity,
  );
  const getRecentValue = (quantity: Quantity) =>
    timestamp - sensor.measuredAt[quantity] <= MAX_PACKET_DISTANCE_SECONDS
      ? sensor[quantity]
      : null;
  return {
    timestamp,
    temperature: getRecentValue("temperature"),
    humidity: getRecentValue("humidity"),
  };
}

/** A connection brings no reading, so `lastSeenAt` applies only to a sensor that has never sent one. */
export function getReadingTime(sensor: NearbySensor): UnixSeconds {
  return (
    sensor.measuredAt.temperature ||
    sensor.measuredAt.humidity ||
    sensor.lastSeenAt
  );
}

export function isReadingOutdated(
  sensor: NearbySensor,
  now: UnixSeconds,
): boolean {
  return Math.abs(now - getReadingTime(sensor)) > STALE_SENSOR_SECONDS;
}
