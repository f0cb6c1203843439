import { least, max } from "d3-array";
import {
  CLOCK_TOLERANCE_SECONDS,
  MAX_STEP_SECONDS,
  MIN_VALID_TIMESTAMP,
} from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import type { PendingRecord } from "@/service/database/excludedRecord.queries";
import type { ClockObservation } from "@/types/history/download.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { computePercentile, computeSteps } from "@/utils/number/percentile";
import { getCurrentTime, getEnclosingSpan } from "@/utils/time/timeSpan";
import { CLOCK_READ_ERROR_SECONDS, findRunStartIndexes } from "./clockRuns";

const OUTLIER_LEAD_SECONDS = 366 * DAY_SECONDS;

interface OlderRun {
  timestamps: UnixSeconds[];
  /** True when the run may have begun before the first pending record. */
  hasUnknownStart: boolean;
  /** The UTC time by which a later run had begun. */
  maxEndTime: UnixSeconds;
}

function getPhoneTime({
  sensorTime,
  offsetSeconds,
}: ClockObservation): UnixSeconds {
  return sensorTime + offsetSeconds;
}

/** Tests whether the observation at `index` can have been made during the run. */
function isWithinRun(
  { timestamps, hasUnknownStart, maxEndTime }: OlderRun,
  marginSeconds: number,
  observations: ClockObservation[],
  index: number,
): boolean {
  const { sensorTime, clockShift } = observations[index];
  const { from, to } = getEnclosingSpan(timestamps);

  // Two consecutive readings of another shift prove that this clock setting had ended.
  const replacement = observations.find(
    (later, laterIndex) =>
      laterIndex > index &&
      later.clockShift !== clockShift &&
      later.clockShift === observations.at(laterIndex + 1)?.clockShift,
  );
  const endTime = Math.min(
    maxEndTime,
    replacement ? getPhoneTime(replacement) : Infinity,
  );
  return (
    getPhoneTime(observations[index]) <= maxEndTime &&
    to + clockShift <= endTime + 2 * CLOCK_TOLERANCE_SECONDS &&
    sensorTime <= to + marginSeconds &&
    (hasUnknownStart || sensorTime >= from - marginSeconds)
  );
}

/** An older run has a shift only if the clock was observed during it. */
function findObservedShift(
  run: OlderRun,
  observations: ClockObservation[],
): number | undefined {
  const marginSeconds =
    (computePercentile(computeSteps(run.timestamps), 0.9) ?? MAX_STEP_SECONDS) +
    CLOCK_TOLERANCE_SECONDS;
  const plausible = observations.filter((_observation, index) =>
    isWithinRun(run, marginSeconds, observations, index),
  );
  // An unconfirmed clock write leaves two observations of one moment. The run's start shows which holds.
  const latestPhoneTime = max(plausible, getPhoneTime) ?? 0;
  const simultaneous = plausible
    .slice(-2)
    .filter(
      (observation) =>
        latestPhoneTime - getPhoneTime(observation) <= CLOCK_READ_ERROR_SECONDS,
    );
  return least(simultaneous, ({ sensorTime }) =>
    Math.abs(run.timestamps[0] - sensorTime),
  )?.clockShift;
}

/** Runs after a restart overlap in sensor time. An observation belongs to the one that directly follows it. */
function isContinuedByFirstRun(
  { sensorTime }: ClockObservation,
  [first, second]: UnixSeconds[],
): boolean {
  return (
    Math.max(sensorTime, second) < MIN_VALID_TIMESTAMP &&
    Math.abs(first - sensorTime) <= second - first + CLOCK_READ_ERROR_SECONDS
  );
}

/** Returns the records' timestamps, followed by the sensor's present time. */
function buildTimeline(
  records: PendingRecord[],
  latest: ClockObservation,
): UnixSeconds[] {
  const timestamps = records.map((record) => record.timestamp);
  const newestTimestamp = timestamps[timestamps.length - 1];
  // The sensor may have logged again since the clock reading. Restarted clocks all count from
  // zero, so for them any larger lead belongs to an earlier run.
  const toleranceSeconds =
    latest.sensorTime < MIN_VALID_TIMESTAMP
      ? CLOCK_READ_ERROR_SECONDS
      : CLOCK_TOLERANCE_SECONDS;
  const elapsedSeconds = Math.min(
    getCurrentTime() - getPhoneTime(latest),
    CLOCK_TOLERANCE_SECONDS,
  );
  const wasLoggedAfterReading =
    newestTimestamp > latest.sensorTime &&
    newestTimestamp - latest.sensorTime <= elapsedSeconds + toleranceSeconds;
  timestamps.push(wasLoggedAfterReading ? newestTimestamp : latest.sensorTime);
  // A timestamp years ahead at the start is an outlier whose older neighbour has not arrived yet.
  if (
    timestamps[0] >
    Math.max(timestamps[1], getPhoneTime(latest)) + OUTLIER_LEAD_SECONDS
  )
    timestamps[0] = timestamps[1];
  return timestamps;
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
  const timestamps = buildTimeline(records, latest);
  // A resumed download skips stored records, so the step between two of them is not a logging step.
  const isSkipStep = (index: number) =>
    records[index].knownShift !== null &&
    typeof records.at(index + 1)?.knownShift === "number";

  const shifts = new Array<number>(timestamps.length);
  let endIndex = timestamps.length;
  let maxEndTime = getPhoneTime(latest);
  let candidates = observations;
  for (const startIndex of findRunStartIndexes(
    timestamps,
    observations,
    isSkipStep,
  ).reverse()) {
    const run = {
      timestamps: timestamps.slice(startIndex, endIndex),
      hasUnknownStart: startIndex === 0,
      maxEndTime,
    };
    const observedShift =
      endIndex === timestamps.length
        ? latest.clockShift
        : findObservedShift(
            run,
            candidates.filter(
              (observation) =>
                startIndex === 0 ||
                !isContinuedByFirstRun(observation, timestamps),
            ),
          );
    let shift = observedShift ?? 0;
    for (let index = endIndex - 1; index >= startIndex; index--) {
      shift = records.at(index)?.knownShift ?? shift;
      shifts[index] = shift;
    }
    if (shift === observedShift)
      maxEndTime = timestamps[startIndex] + shift + CLOCK_TOLERANCE_SECONDS;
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
