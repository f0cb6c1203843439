import type {
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";

/** A record's identity: its timestamp in the sensor's clock, and its values. */
export function getRecordKey(
  record: Measurement & { timestamp: UnixSeconds },
): string {
  return `${record.timestamp}/${record.temperature}/${record.humidity}`;
}
