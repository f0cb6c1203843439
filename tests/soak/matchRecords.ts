import assert from "node:assert/strict";
import { bisectLeft, group, min, sum, union } from "d3-array";

function formatStoredValues({ temperature, humidity, high }) {
  const hundredths = high
    ? [temperature, humidity, high.temperature, high.humidity]
    : [temperature, humidity];
  return hundredths.map((value) => value / 100).join("/");
}

/** An unfinished download may have stored only one quantity of a record whose quantities arrive separately. */
function isPartOfUnfinishedRecord(stored, expectedRecords) {
  const { timestamp, temperature, humidity, isMarked } = stored;
  if (temperature !== null && humidity !== null) return false;
  const hasStoredValues = (values) =>
    [temperature, humidity].every(
      (value, index) =>
        value === null || value / 100 === Number(values.split("/")[index]),
    );
  return expectedRecords.some(
    ({ isRequired, values, from, to }) =>
      !isRequired &&
      hasStoredValues(values) &&
      (isMarked || (from <= timestamp && timestamp <= to)),
  );
}

/** Pairs as many records as possible with a time inside their window: earliest deadline first. */
function matchWindows(expectedRecords, ascendingTimes) {
  const unmatchedTimes = [...ascendingTimes];
  const unmatchedRecords = [];
  for (const record of expectedRecords.toSorted((a, b) => a.to - b.to)) {
    const index = bisectLeft(unmatchedTimes, record.from);
    if (unmatchedTimes[index] <= record.to) unmatchedTimes.splice(index, 1);
    else unmatchedRecords.push(record);
  }
  return { unmatchedTimes, unmatchedRecords };
}

/**
 * Records with equal values cannot be told apart, so any one-to-one pairing will do. If one pairing covers
 * the stored records and another the required ones, a third covers both (Mendelsohn and Dulmage).
 */
function matchEqualValues(expected, stored) {
  const unmarkedTimes = stored
    .filter(({ isMarked }) => !isMarked)
    .map(({ timestamp }) => timestamp);
  const markedCount = stored.length - unmarkedTimes.length;
  const required = expected.filter(({ isRequired }) => isRequired);
  return {
    surplusCount: Math.max(0, stored.length - expected.length),
    misdatedTimes: matchWindows(expected, unmarkedTimes).unmatchedTimes,
    missingRecords: matchWindows(
      required,
      unmarkedTimes,
    ).unmatchedRecords.slice(markedCount),
  };
}

/** Asserts that each record is stored once, and inside its window or marked. */
export function assertRecordsMatch(
  expectedRecords,
  storedRecords,
  maxMissingCount = 0,
) {
  const expectedByValues = group(expectedRecords, ({ values }) => values);
  const storedByValues = group(
    storedRecords.filter(
      (record) => !isPartOfUnfinishedRecord(record, expectedRecords),
    ),
    formatStoredValues,
  );
  const matches = Array.from(
    union(expectedByValues.keys(), storedByValues.keys()),
    (values) =>
      matchEqualValues(
        expectedByValues.get(values) ?? [],
        storedByValues.get(values) ?? [],
      ),
  );
  const surplusCount = sum(matches, (match) => match.surplusCount);
  const misdatedTimes = matches.flatMap((match) => match.misdatedTimes);
  const missingCount = sum(matches, (match) => match.missingRecords.length);
  assert.ok(surplusCount === 0, `duplicated: count=${surplusCount}`);
  assert.ok(
    misdatedTimes.length === 0,
    `misdated: count=${misdatedTimes.length}, timestamp=${min(misdatedTimes)}`,
  );
  assert.ok(missingCount <= maxMissingCount, `lost: count=${missingCount}`);
}
