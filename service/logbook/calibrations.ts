import { extent, sort } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { Calibration } from "@/types/place/place.types";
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
): Calibration[] {
  const { activeEntries } = getPlaceState(logbook, getOwnPlaceId(sensorId));
  const calibrations = filterEntries(activeEntries, "calibration");
  const [earliestDueAt, latestDueAt] = extent(
    calibrations,
    ({ dueAt }) => dueAt,
  );

  /** One without a date counts as the oldest, unless the latest due date shows that it is a renewal. */
  function getStart({
    calibratedAt,
    dueAt,
    enteredAt,
  }: LogbookEntry<"calibration">): UnixSeconds {
    const isRenewal = dueAt === latestDueAt && dueAt !== earliestDueAt;
    return calibratedAt ?? (isRenewal ? enteredAt : ALL_TIME.from);
  }

  return sort(calibrations, getStart).filter((entry, index, entries) => {
    const next = entries.at(index + 1);
    return intersectSpans(span, {
      from: getStart(entry),
      to: next ? getStart(next) - 1 : ALL_TIME.to,
    });
  });
}
