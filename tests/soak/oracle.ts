import assert from "node:assert/strict";
import { sum } from "d3-array";
import {
  findUncontradictedVisits,
  findUnobservedOutages,
  isIdentityHidden,
} from "./exemptions";
import { assertRecordsMatch } from "./matchRecords";

export const TOLERANCE_S = 300;

const containsIndex = ({ start, end }, index) => start <= index && index < end;

/** Yields the indexes in the union of the ranges, ascending. */
function* generateIndexes(ranges) {
  let index = 0;
  for (const { start, end } of ranges.toSorted((a, b) => a.start - b.start))
    for (index = Math.max(index, start); index < end; index++) yield index;
}

/** Lists what a phone may hold after `visits`: each record's values, the window for its time, and whether it must be there. */
export function listExpectedRecords(truth, visits) {
  const uncontradictedVisits = findUncontradictedVisits(truth, visits);
  const unobservedOutages = findUnobservedOutages(truth, visits);
  const indexes = generateIndexes(visits.map(({ offered }) => offered));

  return Array.from(indexes, (index) => {
    const { trueTime, values, clockRun, intervalS } = truth.getRecord(index);
    const toleranceS = Math.max(
      TOLERANCE_S,
      truth.profile.dating === "order" ? intervalS : 0,
    );
    const deliveries = visits.filter(({ delivered }) =>
      containsIndex(delivered, index),
    );
    const hasRightReading = deliveries.some(
      (visit) => visit.clockRun === clockRun && visit.phoneClockOffsetS === 0,
    );
    const phoneErrorsS = uncontradictedVisits
      .filter(
        (visit) =>
          !hasRightReading &&
          (visit.clockRun === clockRun || containsIndex(visit.offered, index)),
      )
      .map(({ phoneClockOffsetS }) => phoneClockOffsetS);
    const stoppedS = sum(unobservedOutages, (outage) =>
      clockRun <= outage.endedClockRun ? outage.lostSeconds : 0,
    );
    return {
      trueTime,
      values,
      isRequired: deliveries.length > 0,
      from: trueTime - toleranceS + Math.min(0, ...phoneErrorsS),
      to: trueTime + toleranceS + Math.max(0, ...phoneErrorsS) + stoppedS,
    };
  });
}

/** The soak's oracle. It knows the simulated world and the visits, and nothing of how the app dates records. */
export function assertHistoryIsTrue(truth, visits, storedRecords) {
  if (isIdentityHidden(truth, visits)) return;
  assertRecordsMatch(listExpectedRecords(truth, visits), storedRecords);
  const markedCount = storedRecords.filter(({ isMarked }) => isMarked).length;
  assert.ok(
    truth.hasFault || markedCount === 0,
    `markedWithoutFault: markedCount=${markedCount}`,
  );
}
