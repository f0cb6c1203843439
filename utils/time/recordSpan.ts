import { HOUR_SECONDS } from "@/constants/time";
import type { HistoryRecord, TimeSpan } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

/** The `clockShift` of a range record whose time needed no correction, since a range is stamped at its end. */
export const RANGE_CLOCK_SHIFT = -HOUR_SECONDS;

/** Returns the hour of a sensor's range record, or else an instant. A file does not state the length of its ranges. */
export function getRecordSpan({
  timestamp,
  high,
  isImported,
}: HistoryRecord): TimeSpan {
  const seconds = high && !isImported ? HOUR_SECONDS : 0;
  return { from: timestamp, to: timestamp + seconds };
}

export function getRecordMidpoint(record: HistoryRecord): UnixSeconds {
  const { from, to } = getRecordSpan(record);
  return (from + to) / 2;
}
