import { DOWNLOAD_GRACE_SECONDS } from "@/constants/places";
import { MINUTE_SECONDS } from "@/constants/time";
import type { Place } from "@/types/place/place.types";
import type { Readout, RoundState, Visit } from "@/types/round/round.types";
import type {
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import {
  getLatestMeasurement,
  isReadingOutdated,
} from "@/utils/sensor/latestMeasurement";
import {
  containsTime,
  floorTime,
  getCurrentTime,
  getLocalDaySpan,
} from "@/utils/time/timeSpan";

export function createVisit(
  { sensorId }: Place,
  startedAt: UnixSeconds,
): Visit {
  return {
    sensorId,
    startedAt,
    status: sensorId === null ? "failed" : "pending",
    cause: sensorId === null ? "noSensor" : null,
    errorCode: null,
    failedAttemptCount: 0,
    addedCount: 0,
    hasConsent: false,
    readout: null,
    check: null,
    signature: null,
  };
}

/** A place that was signed as not read has to be signed again. */
export function completeVisit(
  visit: Visit,
  readout: Readout,
  addedCount = 0,
): Visit {
  return {
    ...visit,
    readout,
    addedCount,
    status: "read",
    cause: null,
    errorCode: null,
    check: null,
    signature: null,
  };
}

/** Returns the advertised reading, unless it is old. */
export function findPresentReading(nearby: NearbySensor): Measurement | null {
  const { temperature, humidity } = getLatestMeasurement(nearby);
  const isPresent =
    temperature !== null && !isReadingOutdated(nearby, getCurrentTime());
  return isPresent ? { temperature, humidity } : null;
}

export function isReadoutOutdated(
  { readAt }: Readout,
  now: UnixSeconds,
): boolean {
  return Math.abs(now - readAt) > DOWNLOAD_GRACE_SECONDS;
}

/**
 * Returns a function that finds a place's visit in today's round. A visit lapses with its day and
 * with its sensor. An unsigned readout lapses once it is too old to be signed as the present state.
 */
export function createVisitLookup({ visits }: RoundState, now: UnixSeconds) {
  const today = getLocalDaySpan(now);
  // Screens update once a minute, and must agree with commands.
  const minute = floorTime(now, MINUTE_SECONDS);
  return (place: Place): Visit | null => {
    const visit = visits[place.id];
    if (!visit || visit.sensorId !== place.sensorId) return null;
    if (!containsTime(today, visit.startedAt)) return null;
    const isOutdated =
      visit.readout !== null &&
      visit.signature === null &&
      isReadoutOutdated(visit.readout, minute);
    if (!isOutdated) return visit;
    return { ...createVisit(place, visit.startedAt), cause: "outdated" };
  };
}
