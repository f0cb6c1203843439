import assert from "node:assert/strict";
import { findAmbiguousRecords } from "./ambiguousIdentity";
import { listExpectedRecords } from "./expectedRecords";
import { assertRecordsMatch } from "./matchRecords";

/** The soak's oracle. It knows the simulated world and the visits, and nothing of how the app dates records. */
export function assertHistoryIsTrue(truth, visits, storedRecords) {
  const expectedRecords = listExpectedRecords(truth, visits);
  const { copies, maxMissingCount } = findAmbiguousRecords(truth, visits);
  assertRecordsMatch(
    [...expectedRecords, ...copies],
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
