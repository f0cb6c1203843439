import { range } from "d3-array";
import { HOUR_SECONDS } from "@/constants/time";
import { BatchCache } from "@/service/import/BatchCache";
import { ChannelSummary } from "@/service/import/preview/ChannelSummary";
import { batchCaches, readLogFile } from "@/service/import/readLogFile";
import { ChannelBuffer } from "@/service/import/rows/ChannelBuffer";
import { splitLine } from "@/service/import/text/rowChunks";
import { forEachTextChunk } from "@/service/import/text/textChunks";
import { createTaskControl } from "@/tests/support/core/coreFixtures";
import {
  buildTimeLines,
  createLogFile,
  formatIsoTime,
  inspectLog,
} from "@/tests/support/logFiles";

/** 2025-01-20T00:00:00Z */
const MIDNIGHT = 1_737_331_200;

describe("a channel's batches", () => {
  /** Takes and returns hours after `MIDNIGHT`. A row's line is its hour. */
  function releaseBatches(batches) {
    const buffer = new ChannelBuffer({ id: "1" });
    const releasedHours = batches.map((hours) => {
      for (const hour of hours)
        buffer.addRow(MIDNIGHT + hour * HOUR_SECONDS, 450, "noReading", hour);
      return buffer
        .takeBatch()
        .columns.timestamps.map((time) => (time - MIDNIGHT) / HOUR_SECONDS);
    });
    return {
      lastHours: releasedHours.at(-1),
      skipped: buffer.skips.listSkippedRows(),
    };
  }

  test.each([
    [
      "leave out the span of an earlier batch",
      [
        [2, 14],
        [1, 2, 3, 13, 14, 15],
      ],
      [1, 15],
    ],
    [
      "leave out the spans of all earlier batches",
      [
        [2, 4],
        [6, 8],
        [3, 5, 7],
      ],
      [5],
    ],
    [
      "fill the night between an earlier batch's days",
      [
        [22, 24, 26, 48, 50],
        [23, 24, 25, 47, 48, 49],
      ],
      [23, 47],
    ],
  ])("%s", (_rule, batches, expected) => {
    expect(releaseBatches(batches).lastHours).toEqual(expected);
  });

  test("count a row within an earlier batch as an overlap", () => {
    expect(releaseBatches([[2, 4], [3]]).skipped).toEqual([
      { cause: "overlap", count: 1, lines: [3] },
    ]);
  });
});

describe("a channel's preview", () => {
  /** Each batch lists seconds after `MIDNIGHT`. */
  function summarizeBatches(batches, getTemperature = () => 450) {
    const summary = new ChannelSummary();
    for (const seconds of batches)
      summary.addColumns({
        timestamps: seconds.map((second) => MIDNIGHT + second),
        temperatures: seconds.map(getTemperature),
        humidities: seconds.map((second) => (second === 0 ? 5000 : null)),
      });
    return summary.getFigures();
  }

  test("adds up all of its batches", () => {
    expect(
      summarizeBatches(
        [
          [0, 1],
          [2, 3],
        ],
        (second) => [400, 900, 100, 500][second],
      ),
    ).toMatchObject({
      recordCount: 4,
      hasHumidity: true,
      span: { from: MIDNIGHT, to: MIDNIGHT + 3 },
      minTemperature: 100,
      maxTemperature: 900,
    });
  });

  test.each([
    [240, 240],
    [241, 121],
  ])("of %p records has %p points", (recordCount, expected) => {
    expect(summarizeBatches([range(recordCount)]).series).toHaveLength(
      expected,
    );
  });

  test.each([
    ["oldest first", [range(958), [958, 959]]],
    [
      "newest first",
      range(957, -1, -3).map((start) => range(start, start + 3)),
    ],
  ])(
    "keeps the times and extremes of each point when batches come %s",
    (_order, batches) => {
      const { series } = summarizeBatches(
        batches,
        (second) => second + [0, 50, -50, 0][second % 4],
      );
      expect(series).toEqual(
        range(0, 960, 4).map((second) => ({
          from: MIDNIGHT + second,
          to: MIDNIGHT + second + 3,
          min: second - 48,
          max: second + 51,
        })),
      );
    },
  );
});

describe("a file's text", () => {
  async function readChunks(content, shouldContinue = true) {
    const chunks = [];
    await forEachTextChunk(
      createLogFile(content),
      createTaskControl(),
      (chunk) => {
        chunks.push(chunk);
        return shouldContinue;
      },
    );
    return chunks;
  }

  /** Leaves ten bytes of the first chunk. */
  const LONG_LINE = "x".repeat(63_989);

  test.each([
    ["a character", "123456789°C\n", ["123456789°C"]],
    ["a line from its line feed", "1234567890\nnext\n", ["1234567890", "next"]],
    [
      "a line feed from an earlier CRLF",
      "1\r\n4567890\nnext\n",
      ["1", "4567890", "next"],
    ],
    [
      "a carriage return from the next line",
      "123456789\rnext\nlast\n",
      ["123456789", "next", "last"],
    ],
  ])(
    "is read whole when a chunk boundary splits %s",
    async (_description, text, expected) => {
      const chunks = await readChunks(`${LONG_LINE}\n${text}`);
      expect(
        chunks.flatMap((chunk) => chunk.text.split("\n")).slice(1),
      ).toEqual(expected);
    },
  );

  test("counts an empty first line, and marks only an unterminated last one", async () => {
    expect(await readChunks("\na\nb")).toEqual([
      { text: "\na", firstLine: 1, lineCount: 2, isUnterminated: false },
      { text: "b", firstLine: 3, lineCount: 1, isUnterminated: true },
    ]);
  });

  test("is read no further once its handler declines", async () => {
    expect(await readChunks("a\nb", false)).toHaveLength(1);
  });
});

test.each([
  ['1, "4,5"', ",", ["1", "4,5"]],
  ["1;4.5;;", ";", ["1", "4.5", "", ""]],
])(
  "the line %p, split at %p, has the cells %j",
  (line, delimiter, expected) => {
    expect(splitLine(line, delimiter)).toEqual(expected);
  },
);

test("the cache counts the records of all batches towards its limit", () => {
  const cache = new BatchCache();
  cache.addBatch({
    columns: {
      timestamps: [MIDNIGHT],
      temperatures: [450],
      humidities: [null],
    },
    failedTimes: [],
  });
  cache.addBatch({
    columns: { timestamps: new Array(1_100_000) },
    failedTimes: [],
  });
  expect(cache.isComplete).toBe(false);
});

test("a file whose cache has overflowed is read a second time", async () => {
  const lines = buildTimeLines(["2025-01-20 00:00Z"]);
  const preview = await inspectLog(lines);
  batchCaches.get(preview.plan).addBatch({
    columns: { timestamps: new Array(1_100_001) },
    failedTimes: [],
  });
  const times = [];
  await readLogFile(
    createLogFile(lines),
    preview,
    createTaskControl(),
    ({ columns }) => void times.push(...columns.timestamps),
  );
  expect(times).toEqual([MIDNIGHT]);
});

test("the preview of several batches counts all records and lines", async () => {
  const times = range(8000).map((minute) =>
    formatIsoTime(MIDNIGHT + minute * 60),
  );
  const lines = [
    "Time,Temp (°C)",
    ...times.map((time) => `${time},21.5`),
    "End",
  ];
  expect((await inspectLog(lines)).channels).toMatchObject([
    { recordCount: 8000, skipped: [{ lines: [8002] }] },
  ]);
});

test("a short value in a later chunk is not taken for a truncated row", async () => {
  const rows = range(3000).map(
    (minute) =>
      `${formatIsoTime(MIDNIGHT + minute * 60)},${minute === 2900 ? "2" : "21.5"}`,
  );
  expect(
    (await inspectLog(["Time,Temp (°C)", ...rows])).channels,
  ).toMatchObject([{ recordCount: 3000 }]);
});

test.each([
  ["starts", (minute) => minute < 12_000, 0],
  ["ends", (minute) => minute >= 3000, 14_999],
])(
  "a run of failures that %s the file and fills whole batches keeps its outermost row",
  async (_position, isFailure, outermostMinute) => {
    const lines = [
      "Time,Temperature (°C)",
      ...range(15_000).map(
        (minute) =>
          `${formatIsoTime(MIDNIGHT + minute * 60)},${isFailure(minute) ? "-127" : "4.5"}`,
      ),
    ];
    const failedTimes = [];
    await readLogFile(
      createLogFile(lines),
      await inspectLog(lines),
      createTaskControl(),
      (batch) => void failedTimes.push(...batch.failedTimes),
    );
    expect(failedTimes).toContain(MIDNIGHT + outermostMinute * 60);
  },
);
