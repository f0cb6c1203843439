import { min, sort } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { LogbookState } from "@/types/place/placeState.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getOwnPlaceId } from "@/utils/place/placeId";
import { intersectSpans } from "@/utils/time/timeSpan";
import { filterEntries } from "./entryOrder";
import { getPlaceState } from "./logbookState";

type CalibrationEntry = LogbookEntry<"calibration">;

/**
 * Takes entries in logbook order. One without a date counts as the oldest, unless it is a renewal:
 * it extends the validity of another, and was not entered after its own successor.
 */
function addStartTimes(entries: CalibrationEntry[]) {
  const earliestDueAt = min(entries, ({ dueAt }) => dueAt) ?? ALL_TIME.to;
  let latestDueAt: UnixSeconds = ALL_TIME.from;
  return entries.map((entry) => {
    const dueAt = entry.dueAt ?? ALL_TIME.from;
    latestDueAt = Math.max(latestDueAt, dueAt);
    const isRenewal = dueAt > earliestDueAt && dueAt === latestDueAt;
    const undatedStart = isRenewal ? entry.enteredAt : ALL_TIME.from;
    return { entry, from: entry.calibratedAt ?? undatedStart };
  });
}

/** Returns, oldest first, the calibrations that applied in `span`. Each applies from its date until the next one's. */
export function listCalibrations(
  logbook: LogbookState,
  sensorId: number,
  span: TimeSpan,
): CalibrationEntry[] {
  const { activeEntries } = getPlaceState(logbook, getOwnPlaceId(sensorId));
  const calibrations = sort(
    addStartTimes(filterEntries(activeEntries, "calibration")),
    ({ from }) => from,
  );
  return calibrations.flatMap(({ entry, from }, index) => {
    const next = calibrations.at(index + 1);
    const to = next ? next.from - 1 : ALL_TIME.to;
    return intersectSpans(span, { from, to }) ? entry : [];
  });
}
