import { HOUR_SECONDS } from "@/constants/time";
import { START_TIME } from "@/tests/support/virtualTime";
import { TOLERANCE_S } from "./expectedRecords";

/** Enough for a log to show its interval. */
const REGULAR_RECORD_COUNT = 3;
/** A smaller change can pass for the wait for the next record. */
const MIN_OBVIOUS_CHANGE_S = 2.5 * HOUR_SECONDS;

/**
 * Sets the sensor's clock as another app would. Until a phone has read a clock, only the log can show that it
 * was changed. Where the bytes would equal those of a trial without the change, no app could pass both trials,
 * so the soak avoids that one. docs/figures.md lists these limits.
 */
export function setClockVisibly(truth, users, offsetS) {
  const errorS = truth.getClockErrorS();
  const changeS = offsetS - errorS;
  // A clock that has drifted and is put right looks like a right one with an early or late record.
  const hidesDrift =
    Math.abs(errorS) > TOLERANCE_S &&
    Math.abs(offsetS) <= TOLERANCE_S &&
    Math.abs(changeS) <= TOLERANCE_S + truth.computeDriftSince(START_TIME);
  if (hidesDrift) return;

  const hasReadClock = ({ visits }) =>
    visits.some(
      ({ isDone, clockRun, phoneClockOffsetS }) =>
        isDone && phoneClockOffsetS === 0 && clockRun === truth.getClockRun(),
    );
  const hasRegularRecords =
    truth.sensor.readLog().length >= REGULAR_RECORD_COUNT;
  if (hasRegularRecords && users.every(hasReadClock))
    return truth.setClockError(offsetS);

  // A slow clock that is put right before its first reading looks like a right one with a pause in logging.
  const resemblesPause =
    truth.isClockSet() &&
    changeS > 0 &&
    Math.abs(offsetS) <= TOLERANCE_S &&
    users.some(
      ({ visits }) =>
        !visits.some(
          ({ isDone, phoneClockOffsetS }) => isDone && phoneClockOffsetS === 0,
        ),
    );
  // Among flat values, only a reading tells a second count from zero from the first one.
  const hidesRestart =
    !truth.isClockSet() &&
    !truth.hasDistinctiveValues &&
    users.some(({ visits }) => visits.some(({ isClockSet }) => !isClockSet));
  if (resemblesPause || hidesRestart) return;

  truth.waitIntervals(REGULAR_RECORD_COUNT);
  truth.setClockError(offsetS);
  if (Math.abs(changeS) < MIN_OBVIOUS_CHANGE_S)
    truth.waitIntervals(REGULAR_RECORD_COUNT);
}
