import { range } from "d3-array";
import { ChannelBuffer } from "@/service/import/rows/ChannelBuffer";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  daysAgo,
  FRIDGE_LIMITS,
} from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { inspectLog } from "@/tests/support/logFiles";

registerVirtualTime();

const getTime = (minute) => daysAgo(30) + minute * 60;
/** More than one batch. */
const ROWS = range(9000).map((minute) => [getTime(minute), 5, 50]);

test.each([
  ["at the seconds of its readings", 0, 15],
  ["one second before its readings", -1, 15],
  ["between its readings", 20, 15],
  ["that are beyond the probe's range", 20, ">70"],
])(
  "later rows %s leave an earlier batch's period unknown",
  async (_description, offsetSeconds, celsius) => {
    const app = await launchApp();
    const laterRows = range(100, 160).map((minute) => [
      getTime(minute) + offsetSeconds,
      celsius,
      50,
    ]);
    const [{ placeId }] = await importFile(
      app,
      buildLogLines([...ROWS, ...laterRows]),
      [{ name: "Van" }],
    );
    const van = accessPlace(app, placeId);
    await van.setLimits(FRIDGE_LIMITS);
    const verdict = await van.readVerdict({
      from: getTime(120),
      to: getTime(140),
    });
    expect(verdict.status).toBe("incomplete");
  },
);

test("two joined exports of one log differ from one only by duplicates", async () => {
  const { channels } = await inspectLog(
    buildLogLines([...ROWS.slice(0, 8000), ...ROWS]),
  );
  expect(channels).toMatchObject([
    { recordCount: 9000, skipped: [{ cause: "duplicate", count: 8000 }] },
  ]);
});

/** Releases `batchCount` batches of the times 100, 110 and 120, then 200, 210 and 220, and so on. */
function createReleasedBuffer(batchCount) {
  const buffer = new ChannelBuffer({ id: "1" });
  for (const batchNumber of range(1, batchCount + 1)) {
    for (const offset of [0, 10, 20])
      buffer.addRow(batchNumber * 100 + offset, 500, "noReading", 1);
    buffer.takeBatch();
  }
  return buffer;
}

test.each([
  [110, [111]],
  [109, [109]],
])(
  "the failure for an overlapping row at %p avoids the second of a reading",
  (time, expected) => {
    const buffer = createReleasedBuffer(1);
    buffer.addRow(time, 1500, "noReading", 2);
    expect(buffer.takeBatch().failedTimes).toEqual(expected);
  },
);

test.each([
  [20, []],
  [21, [111]],
])(
  "a row that repeats the first of %p batches gives the failures %j",
  (batchCount, expected) => {
    const buffer = createReleasedBuffer(batchCount);
    buffer.addRow(110, 500, "noReading", 2);
    expect(buffer.takeBatch().failedTimes).toEqual(expected);
  },
);

function releaseBatch(buffer, times) {
  for (const time of times) buffer.addRow(time, 500, "noReading", 1);
  return buffer.takeBatch();
}

test("an empty cell at the time of an earlier batch's reading is no failure", () => {
  const buffer = new ChannelBuffer({ id: "1" });
  releaseBatch(buffer, range(0, 1000, 10));
  buffer.addEmptyRow(500);
  expect(releaseBatch(buffer, [1000]).failedTimes).toEqual([]);
});

test("a row of the first batch is a duplicate in a file that is newest first", () => {
  const buffer = new ChannelBuffer({ id: "1" });
  releaseBatch(buffer, [210, 200]);
  releaseBatch(buffer, [110, 100]);
  expect(releaseBatch(buffer, [210]).columns.timestamps).toEqual([]);
});
