import { range } from "d3-array";
import { readLogs } from "@/service/database/logs/log.queries";
import { storeClockReading } from "@/service/log/appendToLog";
import { movePoint, selectLandmarks } from "@/service/log/logPoints";
import {
  countLogRecords,
  findMissingRanges,
  isJustDownloaded,
  isLogComplete,
  mergeCheckpoints,
} from "@/service/log/receivedRanges";
import { openEmptyHistory } from "@/tests/support/core/storageFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

/** Pairs up bounds: `[0, 5, 7, 9]` is the ranges 0 to 5 and 7 to 9. */
function buildRanges(bounds) {
  return range(0, bounds.length, 2).map((index) => ({
    from: bounds[index],
    to: bounds[index + 1],
  }));
}

function buildCheckpoint(startPosition, bounds = []) {
  return { startPosition, receivedRanges: buildRanges(bounds) };
}

test.each([
  [[0, 5], [0, 5], 10, [0, 5, 10, 15]],
  [[0, 5], [0, 5], 5, [0, 10]],
  [[0, 20], [5, 10], 0, [0, 20]],
  [[0, 5, 10, 15], [12, 20], 0, [0, 5, 10, 20]],
  [[10, 15], [0, 5], 0, [0, 5, 10, 15]],
  [[0, 5], [8, 8], 0, [0, 5]],
])(
  "the received ranges %j and %j, at an offset of %p, give %j",
  (stored, added, offset, expected) => {
    expect(
      mergeCheckpoints(
        buildCheckpoint(null, stored),
        buildCheckpoint(null, added),
        offset,
      ).receivedRanges,
    ).toEqual(buildRanges(expected));
  },
);

test.each([
  [null, null, null],
  [5, null, 5],
  [null, -20, -10],
  [5, 0, 10],
  [15, 0, 15],
])(
  "the starts %p and %p, at an offset of 10, give the start %p",
  (stored, added, expected) => {
    expect(
      mergeCheckpoints(buildCheckpoint(stored), buildCheckpoint(added), 10)
        .startPosition,
    ).toBe(expected);
  },
);

test.each([
  [null, [0, 20], [-Infinity, 0]],
  [0, [5, 10], [0, 5, 10, 20]],
  [10, [0, 5], [10, 20]],
  [0, [0, 10, 30, 40], [10, 20]],
])(
  "from the start %p to position 20, the received ranges %j lack %j",
  (startPosition, received, expected) => {
    expect(
      findMissingRanges(buildCheckpoint(startPosition, received), 20),
    ).toEqual(buildRanges(expected));
  },
);

test.each([
  [[1, 2], false],
  [[2, 1], true],
])(
  "with readings at 10 and 20 that were made in the order %j, ten records are a complete log: %p",
  ([first, second], expected) => {
    const readings = [
      { position: 10, sequence: first },
      { position: 20, sequence: second },
    ];
    expect(isLogComplete({ ...buildCheckpoint(0, [0, 10]), readings })).toBe(
      expected,
    );
  },
);

test("a complete log with old and new segments has just been downloaded", () => {
  const log = {
    ...buildCheckpoint(0, [0, 10]),
    readings: [{ position: 10, sequence: 1 }],
    segments: [{ isNew: false }, { isNew: true }],
  };
  expect(isJustDownloaded(log)).toBe(true);
});

test("copies of unnumbered records do not count among a log's records", () => {
  const segments = [
    { state: "dated", recordCount: 1 },
    { state: "setAside", recordCount: 10 },
    { state: "duplicate", recordCount: 100 },
  ];
  expect(countLogRecords([{ segments }])).toBe(11);
});

test("a log's landmarks are its newest 16 positions, each once", () => {
  const points = [19, ...range(20)].map((position) => ({
    position,
    sensorTime: 0,
  }));
  expect(selectLandmarks(points).map(({ position }) => position)).toEqual(
    range(4, 20),
  );
});

test.each([
  ["index", 600],
  ["seconds", 610],
])(
  "moving a point that is numbered by %s leaves the stamp %p",
  (numbering, sensorTime) => {
    expect(movePoint({ position: 5, sensorTime: 600 }, 10, numbering)).toEqual({
      position: 15,
      sensorTime,
    });
  },
);

test.each([
  [9000, 9000, 9000],
  [0, 1, 1],
  [-9000, -9000, 1],
])(
  "a reading %p ms after another has an id %p and a sequence %p above it",
  async (elapsedMs, id, sequence) => {
    const {
      sql,
      history: { sensorId },
    } = await openEmptyHistory();
    const log = {
      traits: { powerLoss: "clockRestarts", numbering: "index" },
      landmarks: [],
    };
    const firstMs = START_TIME * 1000;
    for (const readAtMs of [firstMs, firstMs + elapsedMs])
      await storeClockReading(sql, sensorId, log, {
        readAtMs,
        sensorTime: START_TIME,
        endPosition: 0,
      });
    expect((await readLogs(sql, sensorId))[1].readings).toMatchObject([
      { id: firstMs + id, sequence: firstMs + sequence, precisionSeconds: 5 },
    ]);
  },
);
