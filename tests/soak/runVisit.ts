import assert from "node:assert/strict";
import { setPhoneClockOffset } from "@/tests/support/core/phoneClock";
import { TOLERANCE_S } from "./expectedRecords";

/** A log can slide during a transfer, which may cost one attempt. */
const CLEAN_ATTEMPTS = [{ faults: {} }, { faults: {} }];

export const EMPTY_RANGE = { start: 0, end: 0 };

/**
 * Downloads as a visit event says, and returns what the oracle needs to know. `offered` spans the records
 * that were in the sensor at any moment. `delivered` spans those that were there throughout a finished download.
 * A deletion empties both, and leaves `retained`: the records that the visit's clock reading can still date.
 */
export async function runVisit(truth, phone, event) {
  const { phoneClockOffsetS, faultyAttempts, givesUp } = event;
  const attempts = [...faultyAttempts, ...(givesUp ? [] : CLEAN_ATTEMPTS)];
  // Drift that has put a stopping clock behind cannot be told from an outage.
  const resemblesOutage =
    truth.sensor.powerLoss === "clockStops" &&
    truth.getClockErrorS() <= -TOLERANCE_S;
  if (phoneClockOffsetS !== 0 || resemblesOutage) truth.hasFault = true;

  const rangeBeforeVisit = truth.getRetainedRange();
  let rangeBeforeAttempt;
  let job;
  let attemptCount = 0;
  setPhoneClockOffset(truth, phoneClockOffsetS);
  await phone.scanSensors();
  for (const attempt of attempts) {
    rangeBeforeAttempt = truth.getRetainedRange();
    attemptCount++;
    job = await phone.attemptDownload(attempt);
    if (job.state === "done") break;
  }
  setPhoneClockOffset(truth, 0);

  const isDone = job.state === "done";
  assert.ok(isDone || givesUp, `neverDone: error=${JSON.stringify(job.error)}`);
  const { start, end } = truth.getRetainedRange();
  return {
    isDone,
    attemptCount,
    frameFaultCount: faultyAttempts
      .flatMap(({ faults }) => Object.values(faults).filter(Array.isArray))
      .flat().length,
    isClockSet: truth.isClockSet(),
    phoneClockOffsetS,
    clockErrorS: truth.getClockErrorS(),
    clockRun: truth.getClockRun(),
    retained: { start: rangeBeforeVisit.start, end },
    offered: { start: rangeBeforeVisit.start, end },
    delivered: isDone ? { start, end: rangeBeforeAttempt.end } : EMPTY_RANGE,
  };
}
