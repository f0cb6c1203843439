import { HOUR_SECONDS } from "@/constants/time";
import type { SensorRecord, TimeSpan } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

/** Returns the hour of a range record, or the instant of a sample. */
export function getRecordSpan({ timestamp, high }: SensorRecord): TimeSpan {
  return { from: timestamp, to: timestamp + (high ? HOUR_SECONDS : 0) };
}

export function getRecordMidpoint(record: SensorRecord): UnixSeconds {
  const { from, to } = getRecordSpan(record);
  return (from + to) / 2;
}
