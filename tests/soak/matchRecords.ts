import assert from "node:assert/strict";
import { bisectLeft, group } from "d3-array";

function formatStoredValues({ temperature, humidity, high }) {
  const hundredths = high
    ? [temperature, humidity, high.temperature, high.humidity]
    : [temperature, humidity];
  return hundredths.map((value) => value / 100).join("/");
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
function assertEqualValuesMatch(values, expected, stored) {
  const required = expected.filter(({ isRequired }) => isRequired);
  const counts = `values=${values}, stored=${stored.length}, required=${required.length}, possible=${expected.length}`;
  assert.ok(stored.length >= required.length, `lost: ${counts}`);
  assert.ok(stored.length <= expected.length, `duplicated: ${counts}`);

  const unmarkedTimes = stored
    .filter(({ isMarked }) => !isMarked)
    .map(({ timestamp }) => timestamp);
  const { unmatchedTimes } = matchWindows(expected, unmarkedTimes);
  assert.ok(
    unmatchedTimes.length === 0,
    `misdated: ${unmatchedTimes.length} unmarked, first at timestamp=${unmatchedTimes[0]}, ${counts}`,
  );
  const { unmatchedRecords } = matchWindows(required, unmarkedTimes);
  assert.ok(
    unmatchedRecords.length <= stored.length - unmarkedTimes.length,
    `misdated: none stored near trueTime=${unmatchedRecords[0]?.trueTime}, ${counts}`,
  );
}

/** Asserts that each record is stored once, and inside its window or marked. */
export function assertRecordsMatch(expectedRecords, storedRecords) {
  const expectedByValues = group(expectedRecords, ({ values }) => values);
  const storedByValues = group(storedRecords, formatStoredValues);
  for (const values of new Set([
    ...expectedByValues.keys(),
    ...storedByValues.keys(),
  ]))
    assertEqualValuesMatch(
      values,
      expectedByValues.get(values) ?? [],
      storedByValues.get(values) ?? [],
    );
}
