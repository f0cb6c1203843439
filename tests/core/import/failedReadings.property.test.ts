import { range, sort } from "d3-array";
import fc from "fast-check";
import { ChannelBuffer } from "@/service/import/rows/ChannelBuffer";

/** Two hours before midnight, so that batches span two days. */
const START_TIME = Date.parse("2025-01-20T22:00Z") / 1000;
const STEP_SECONDS = 300;
const SLOT_COUNT = 200;

const logArbitrary = fc.record({
  emptySlots: fc.uniqueArray(fc.integer({ min: 1, max: SLOT_COUNT - 2 }), {
    maxLength: 12,
  }),
  eventDelays: fc.array(fc.option(fc.integer({ min: 1, max: 200 })), {
    minLength: SLOT_COUNT,
    maxLength: SLOT_COUNT,
  }),
  batchSize: fc.integer({ min: 40, max: 200 }),
  isNewestFirst: fc.boolean(),
});

const getSlotTime = (slot) => START_TIME + slot * STEP_SECONDS;

/** An event follows only a reading whose successor is present too. */
function buildRows({ emptySlots, eventDelays }) {
  return range(SLOT_COUNT).flatMap((slot) => {
    const row = { time: getSlotTime(slot), isEmpty: emptySlots.includes(slot) };
    const hasEvent =
      eventDelays[slot] && !row.isEmpty && !emptySlots.includes(slot + 1);
    return hasEvent
      ? [row, { time: row.time + eventDelays[slot], isEmpty: true }]
      : [row];
  });
}

function readFailedTimes(log) {
  const rows = buildRows(log);
  const buffer = new ChannelBuffer({ id: "1" });
  const failedTimes = [];
  for (const { time, isEmpty } of log.isNewestFirst
    ? rows.toReversed()
    : rows) {
    if (isEmpty) buffer.addEmptyRow(time);
    else buffer.addRow(time, 450, "noReading", 1);
    if (buffer.pendingCount >= log.batchSize)
      failedTimes.push(...buffer.takeBatch().failedTimes);
  }
  return sort([...failedTimes, ...buffer.takeBatch().failedTimes]);
}

test("no reading stands through an empty slot, wherever batches end", () => {
  fc.assert(
    fc.property(logArbitrary, (log) => {
      const firstSlots = log.emptySlots.filter(
        (slot) => !log.emptySlots.includes(slot - 1),
      );
      expect(readFailedTimes(log)).toEqual(
        expect.arrayContaining(firstSlots.map(getSlotTime)),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("no event is a failure, wherever batches end", () => {
  fc.assert(
    fc.property(logArbitrary, (log) => {
      expect(log.emptySlots.map(getSlotTime)).toEqual(
        expect.arrayContaining(readFailedTimes(log)),
      );
    }),
    { seed: 2, numRuns: 300 },
  );
});
