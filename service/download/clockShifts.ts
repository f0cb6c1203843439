import { least, max } from "d3-array";
import {
  CLOCK_TOLERANCE_SECONDS,
  MAX_GAP_THRESHOLD_SECONDS,
} from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import type { PendingRecord } from "@/service/database/excludedRecord.queries";
import type { ClockObservation } from "@/types/history/download.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { CLOCK_READ_ERROR_SECONDS, findRunStartIndexes } from "./clockRuns";

const MAX_OBSERVATION_COUNT = 16;

/** Appends a clock reading. The previous shift is reused while it stays within the tolerance. */
export function addClockObservation(
  observations: ClockObservation[],
  sensorTime: UnixSeconds,
  phoneTime: UnixSeconds,
): ClockObservation[] {
  const offsetSeconds = phoneTime - sensorTime;
  const reusableShifts = [0, observations.at(-1)?.clockShift ?? 0];
  const clockShift =
    reusableShifts.find(
      (shift) => Math.abs(offsetSeconds - shift) <= CLOCK_TOLERANCE_SECONDS,
    ) ?? offsetSeconds;
  // Only the first and last reading under one clock setting carry information.
  const isRedundant =
    observations.length >= 2 &&
    observations
      .slice(-2)
      .every((earlier) => earlier.clockShift === clockShift);
  const retained = isRedundant ? observations.slice(0, -1) : observations;
  return [...retained, { sensorTime, offsetSeconds, clockShift }].slice(
    -MAX_OBSERVATION_COUNT,
  );
}

interface OlderRun extends TimeSpan {
  /** True when the run may have begun before the first pending record. */
  hasUnknownStart: boolean;
  /** The UTC time at which the following run began. */
  maxEndTime: UnixSeconds;
}

function getPhoneTime({
  sensorTime,
  offsetSeconds,
}: ClockObservation): UnixSeconds {
  return sensorTime + offsetSeconds;
}

/** An older run has a shift only if the clock was observed during it. */
function findObservedShift(
  run: OlderRun,
  observations: ClockObservation[],
): number | undefined {
  const plausible = observations.filter(
    ({ sensorTime, offsetSeconds, clockShift }) =>
      sensorTime + offsetSeconds <= run.maxEndTime + CLOCK_READ_ERROR_SECONDS &&
      run.to + clockShift <= run.maxEndTime + 2 * CLOCK_TOLERANCE_SECONDS &&
      sensorTime <= run.to + MAX_GAP_THRESHOLD_SECONDS &&
      (run.hasUnknownStart ||
        sensorTime >= run.from - MAX_GAP_THRESHOLD_SECONDS),
  );
  // An unconfirmed clock write leaves two observations of one moment. The run's start shows which holds.
  const latestPhoneTime = max(plausible, getPhoneTime) ?? 0;
  const simultaneous = plausible.filter(
    (observation) =>
      latestPhoneTime - getPhoneTime(observation) <= CLOCK_READ_ERROR_SECONDS,
  );
  return least(simultaneous, ({ sensorTime }) =>
    Math.abs(run.from - sensorTime),
  )?.clockShift;
}

/**
 * Returns the clock shift of each record, given in logging order. The newest run takes the shift
 * of the last observation. Within a run, a stored record passes its shift on to older ones.
 */
export function assignClockShifts(
  records: PendingRecord[],
  observations: ClockObservation[],
): number[] {
  const latest = observations[observations.length - 1];
  const timestamps = records.map((record) => record.timestamp);
  const newestTimestamp = timestamps[timestamps.length - 1];
  // The sensor may have logged again between the clock reading and the end of the transfer.
  const wasLoggedAfterReading =
    newestTimestamp > latest.sensorTime &&
    newestTimestamp - latest.sensorTime <= CLOCK_TOLERANCE_SECONDS;
  timestamps.push(wasLoggedAfterReading ? newestTimestamp : latest.sensorTime);

  const shifts = new Array<number>(timestamps.length);
  let endIndex = timestamps.length;
  let maxEndTime = getPhoneTime(latest);
  let candidates = observations;
  for (const startIndex of findRunStartIndexes(
    timestamps,
    observations,
  ).reverse()) {
    const run = {
      from: timestamps[startIndex],
      to: timestamps[endIndex - 1],
      hasUnknownStart: startIndex === 0,
      maxEndTime,
    };
    const observedShift =
      endIndex === timestamps.length
        ? latest.clockShift
        : findObservedShift(run, candidates);
    // A lone future timestamp at the start is an outlier whose older neighbour has not arrived yet.
    const isLeadingOutlier =
      endIndex === 1 && run.to > getPhoneTime(latest) + DAY_SECONDS;
    let shift = observedShift ?? (isLeadingOutlier ? shifts[1] : 0);
    for (let index = endIndex - 1; index >= startIndex; index--) {
      shift = records.at(index)?.knownShift ?? shift;
      shifts[index] = shift;
    }
    if (shift === observedShift)
      maxEndTime = run.from + shift + CLOCK_TOLERANCE_SECONDS;
    // Observations of this run's clock setting say nothing about older runs.
    candidates = candidates.slice(
      0,
      candidates.findLastIndex(
        ({ clockShift }) => clockShift !== observedShift,
      ) + 1,
    );
    endIndex = startIndex;
  }
  return shifts.slice(0, records.length);
}
