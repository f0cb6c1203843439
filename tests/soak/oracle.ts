import assert from "node:assert/strict";
import { range, sum } from "d3-array";
import {
  findUnalignableVisits,
  findUncontradictedVisits,
  findUnobservedOutages,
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

/** `errorsS` lists the exempt errors that the record's time may have. */
function buildExpectedRecord(truth, index, errorsS, isRequired) {
  const { trueTime, values, intervalS } = truth.getRecord(index);
  const toleranceS = Math.max(
    TOLERANCE_S,
    truth.profile.dating === "order" ? intervalS : 0,
  );
  return {
    trueTime,
    values,
    isRequired,
    from: trueTime - toleranceS + Math.min(0, ...errorsS),
    to: trueTime + toleranceS + Math.max(0, ...errorsS),
  };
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
          visit.clockRun === clockRun || containsIndex(visit.offered, index),
      )
      .map(({ phoneClockOffsetS }) => phoneClockOffsetS);
    const stoppedS = sum(unobservedOutages, (outage) =>
      clockRun <= outage.endedClockRun ? outage.lostSeconds : 0,
    );
    const errorsS = [0, ...phoneErrorsS].flatMap((errorS) => [
      errorS,
      errorS + stoppedS,
    ]);
    return buildExpectedRecord(truth, index, errorsS, deliveries.length > 0);
  });
}

/**
 * Among flat values, a log with neither ages nor a counter cannot tell whether 9.5 intervals held 9 records or 10.
 * Returns the record at the end of each download, which may therefore be missing or be stored twice.
 */
function listAmbiguousRecords(truth, visits) {
  const isCountKnown =
    truth.profile.dating !== "order" ||
    truth.hasDistinctiveValues ||
    truth.isCounterValid();
  const endIndexes = visits.flatMap(({ offered, attemptCount }) =>
    offered.end > offered.start
      ? new Array(attemptCount).fill(offered.end - 1)
      : [],
  );
  return isCountKnown
    ? []
    : endIndexes.map((index) => buildExpectedRecord(truth, index, [], false));
}

/** The soak's oracle. It knows the simulated world and the visits, and nothing of how the app dates records. */
export function assertHistoryIsTrue(truth, visits, storedRecords) {
  const expectedRecords = listExpectedRecords(truth, visits);
  // Each record of such a visit may be stored again at its wrong time, or be mistaken for an equal one there.
  const copies = findUnalignableVisits(truth, visits).flatMap(
    ({ offered, phoneClockOffsetS }) =>
      range(offered.start, offered.end).map((index) =>
        buildExpectedRecord(truth, index, [phoneClockOffsetS], false),
      ),
  );
  const ambiguousRecords = listAmbiguousRecords(truth, visits);
  const maxMissingCount =
    (truth.hasDistinctiveValues ? 0 : copies.length) + ambiguousRecords.length;
  assertRecordsMatch(
    [...expectedRecords, ...copies, ...ambiguousRecords],
    storedRecords,
    maxMissingCount,
  );

  // The records that an abandoned download left out could hide a clock change.
  const hasHole =
    visits.some(({ isDone }) => !isDone) &&
    expectedRecords.some(({ isRequired }) => !isRequired);
  const markedCount = storedRecords.filter(({ isMarked }) => isMarked).length;
  assert.ok(
    truth.hasFault || hasHole || markedCount === 0,
    `markedWithoutFault: markedCount=${markedCount}`,
  );
}
