import { sum } from "d3-array";
import { findUncontradictedVisits, findUnobservedOutages } from "./exemptions";

export const TOLERANCE_S = 300;
/** Both clocks are read in whole seconds. */
const ROUNDING_S = 2;

const containsIndex = ({ start, end }, index) => start <= index && index < end;

/** Yields the indexes in the union of the ranges, ascending. */
function* generateIndexes(ranges) {
  let index = 0;
  for (const { start, end } of ranges.toSorted((a, b) => a.start - b.start))
    for (index = Math.max(index, start); index < end; index++) yield index;
}

/** `errorsS` lists the exempt errors that the record's time may have. */
export function buildExpectedRecord(truth, index, errorsS, isRequired) {
  const { trueTime, values, intervalS } = truth.getRecord(index);
  // The unknown phase of a log without ages also hides its drift.
  const phaseErrorS =
    truth.profile.dating === "order"
      ? intervalS + Math.min(TOLERANCE_S, truth.computeDriftSince(trueTime))
      : 0;
  const toleranceS = ROUNDING_S + Math.max(TOLERANCE_S, phaseErrorS);
  return {
    trueTime,
    values,
    isRequired,
    from: trueTime - toleranceS + Math.min(0, ...errorsS),
    to: trueTime + toleranceS + Math.max(0, ...errorsS),
  };
}

/** True when no finished visit with a right phone clock read a later clock run, up to `clockRun`. */
function isLastReadingBefore(visit, clockRun, visits) {
  const isRightReadingBetween = (other) =>
    other.isDone &&
    other.phoneClockOffsetS === 0 &&
    visit.clockRun < other.clockRun &&
    other.clockRun <= clockRun;
  return visit.clockRun <= clockRun && !visits.some(isRightReadingBetween);
}

/** Lists what a phone may hold after `visits`: each record's values, the window for its time, and whether it must be there. */
export function listExpectedRecords(truth, visits) {
  const uncontradictedVisits = findUncontradictedVisits(truth, visits);
  const unobservedOutages = findUnobservedOutages(truth, visits);
  const indexes = generateIndexes(visits.map(({ offered }) => offered));

  return Array.from(indexes, (index) => {
    const { clockRun } = truth.getRecord(index);
    const deliveries = visits.filter(({ delivered }) =>
      containsIndex(delivered, index),
    );
    const hasRightReading = deliveries.some(
      (visit) => visit.clockRun === clockRun && visit.phoneClockOffsetS === 0,
    );
    const phoneErrorsS = (hasRightReading ? [] : uncontradictedVisits)
      .filter(
        (visit) =>
          isLastReadingBefore(visit, clockRun, visits) ||
          containsIndex(visit.retained, index),
      )
      .map(({ phoneClockOffsetS }) => phoneClockOffsetS);
    const stoppedS = sum(unobservedOutages, (outage) =>
      clockRun <= outage.endedClockRun ? outage.lostSeconds : 0,
    );
    // A later setting hides the outages that had made this record's stamp slow.
    const lagS =
      hasRightReading || truth.lastSetClockRun <= clockRun
        ? 0
        : sum(unobservedOutages, (outage) => outage.lostSeconds) - stoppedS;
    const errorsS = [0, ...phoneErrorsS].flatMap((errorS) => [
      errorS - lagS,
      errorS + stoppedS,
    ]);
    return buildExpectedRecord(truth, index, errorsS, deliveries.length > 0);
  });
}
