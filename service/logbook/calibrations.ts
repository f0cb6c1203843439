import { sort } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { LogbookState } from "@/types/place/placeState.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getOwnPlaceId } from "@/utils/place/placeId";
import { intersectSpans } from "@/utils/time/timeSpan";
import { filterEntries } from "./entryOrder";
import { getPlaceState } from "./logbookState";

/** Returns, oldest first, the calibrations that applied in `span`. Each applies from its date until the next one's. */
export function listCalibrations(
  logbook: LogbookState,
  sensorId: number,
  span: TimeSpan,
): LogbookEntry<"calibration">[] {
  const { activeEntries } = getPlaceState(logbook, getOwnPlaceId(sensorId));
  const calibrations = filterEntries(activeEntries, "calibration");

  /** A renewal extends the validity of another calibration, and was not entered after its own successor. */
  function isRenewal(entry: LogbookEntry<"calibration">): boolean {
    const dueAt = entry.dueAt ?? ALL_TIME.from;
    const earlierEntries = calibrations.slice(0, calibrations.indexOf(entry));
    return (
      calibrations.some((other) => (other.dueAt ?? dueAt) < dueAt) &&
      earlierEntries.every((other) => (other.dueAt ?? dueAt) <= dueAt)
    );
  }

  /** One without a date counts as the oldest, unless it is a renewal. */
  function getStart(entry: LogbookEntry<"calibration">): UnixSeconds {
    return (
      entry.calibratedAt ?? (isRenewal(entry) ? entry.enteredAt : ALL_TIME.from)
    );
  }

  return sort(calibrations, getStart).filter((entry, index, entries) => {
    const next = entries.at(index + 1);
    return intersectSpans(span, {
      from: getStart(entry),
      to: next ? getStart(next) - 1 : ALL_TIME.to,
    });
  });
}
