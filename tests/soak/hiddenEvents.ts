// Events that leave the bytes of another trial, so that no app could pass both. docs/figures.md lists them.
import { range, sort } from "d3-array";
import { TOLERANCE_S } from "./expectedRecords";

/** A record can be logged this long after the clock was read, and still be counted. */
const READING_LATENCY_S = 10;

const listRecords = (truth, { start, end }) =>
  range(start, end).map((index) => truth.getRecord(index));

/** Where no command reads the clock, a visit learns only of the one that stamped the newest record. */
function getReadClockRun(truth, { clockRun, retained: { start, end } }) {
  if (!truth.profile.hidesClock) return clockRun;
  return start < end ? truth.getRecord(end - 1).clockRun : -1;
}

/**
 * True when a log without a counter has lost a restart or a setting back, and begins with the stamps and values
 * of records that a phone read before it. A full log that still holds those records gives the same bytes.
 */
function hidesRepetition(truth, visits, retained) {
  if (truth.profile.hasCounter) return false;
  const oldestClockRun = retained[0].clockRun;
  const canDateRestart =
    !truth.isClockSet() && oldestClockRun === truth.getClockRun();
  const hasReadChange = visits.some(
    (visit) => visit.isDone && getReadClockRun(truth, visit) >= oldestClockRun,
  );
  const hasShrunk = visits.every(
    ({ delivered }) => retained.length < delivered.end - delivered.start,
  );
  if (canDateRestart || hasReadChange || hasShrunk) return false;

  const { stampJitterS = 0 } = truth.profile;
  const findByStamp = (stamp) =>
    retained.find(
      (record) =>
        record.clockRun === oldestClockRun &&
        Math.abs(record.stamp - stamp) <= stampJitterS,
    );
  return visits.some(({ offered }) => {
    const repeated = listRecords(truth, offered).filter(
      ({ clockRun, stamp }) => clockRun < oldestClockRun && findByStamp(stamp),
    );
    return (
      repeated.length > 0 &&
      repeated.every(
        ({ stamp, values }) => findByStamp(stamp).values === values,
      )
    );
  });
}

/** True when a new count from zero has no record yet, and has reached the last stamp of an unread one. */
function hidesRestart(truth, visits, newest) {
  return (
    truth.sensor.powerLoss === "clockRestarts" &&
    !truth.isClockSet() &&
    newest.clockRun < truth.getClockRun() &&
    newest.stamp <= truth.sensor.readClock() + READING_LATENCY_S &&
    !visits.some(
      ({ isDone, clockRun }) => isDone && clockRun >= newest.clockRun,
    )
  );
}

/** True when outages have undone a forward setting that was overwritten or erased unread. */
function hidesOutage(truth, visits, oldest) {
  // A restore appends the other phone's visits, which may be older.
  const lastVisit = sort(visits, ({ clockRun }) => clockRun).findLast(
    ({ isDone }) => isDone,
  );
  const errorS = truth.getClockErrorS();
  return (
    truth.sensor.powerLoss === "clockStops" &&
    lastVisit?.clockRun < oldest.clockRun &&
    Math.abs(errorS - lastVisit.clockErrorS) <= TOLERANCE_S &&
    oldest.stamp - oldest.trueTime - errorS > TOLERANCE_S
  );
}

/** True when a phone with these visits would now receive the bytes of another trial. */
export function isLogAmbiguous(truth, visits) {
  if (truth.profile.dating !== "stamps") return false;
  const retained = listRecords(truth, truth.getRetainedRange());
  return (
    retained.length > 0 &&
    (hidesRepetition(truth, visits, retained) ||
      hidesRestart(truth, visits, retained.at(-1)) ||
      hidesOutage(truth, visits, retained[0]))
  );
}

/** Waits for one more record where an outage would otherwise leave no sign. */
export function interruptBatteryVisibly(truth, seconds) {
  const { end } = truth.getRetainedRange();
  const [newest, previous] = listRecords(truth, {
    start: Math.max(0, end - 2),
    end,
  }).reverse();
  // One long step, with no change of offset, looks like a new interval.
  const mayUndoSetting =
    truth.sensor.powerLoss === "clockStops" &&
    newest?.clockRun > previous?.clockRun &&
    newest.stamp - previous.stamp - newest.intervalS >
      Math.max(TOLERANCE_S, seconds - TOLERANCE_S);
  // After a count of a few minutes, the first stamp at a longer interval looks like the next record.
  const continuesCount =
    truth.sensor.powerLoss === "clockRestarts" &&
    newest?.stamp <= TOLERANCE_S &&
    newest.stamp < truth.sensor.spec.logIntervalS;
  if (mayUndoSetting || continuesCount) truth.waitIntervals(1);
  truth.interruptBattery(seconds);
}
