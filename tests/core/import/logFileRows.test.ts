import { range } from "d3-array";
import { BatchCache } from "@/service/import/BatchCache";
import { inspectLogFile } from "@/service/import/inspectLogFile";
import { readLogFile } from "@/service/import/readLogFile";
import { createTaskControl } from "@/tests/support/core/coreFixtures";
import { createLocalization } from "@/tests/support/localization";
import {
  createLogFile,
  formatIsoTime,
  inspectLog,
  readLogRecords,
  readRefusal,
} from "@/tests/support/logFiles";
import { getErrorInfo } from "@/utils/async/appError";
import { describeError } from "@/utils/format/errorText";

const HEADER = "Time,Temperature (°C)";
const FIRST_TIME = Date.parse("2025-01-20T00:00Z") / 1000;

const buildRow = (minute, cells = "21.5") =>
  `${formatIsoTime(FIRST_TIME + minute * 60)},${cells}`;
const buildRows = (count, cells) =>
  range(count).map((minute) => buildRow(minute, cells));
const inspectChannel = async (content, options) =>
  (await inspectLog(content, options)).channels[0];

test.each([
  ["notData", "Average,21.5"],
  ["notData", 'Note,"door open'],
  ["notData", "Page 1 of 2,"],
  ["notData", HEADER],
  ["noReading", buildRow(2, "")],
  ["noReading", buildRow(2, "---")],
  ["noReading", buildRow(2, "#DIV/0!")],
  ["unreadableValue", buildRow(2, ">70")],
  ["impossibleValue", buildRow(2, "-888.88")],
  ["impossibleValue", buildRow(2, "-127")],
  ["unreadableTime", "2025-02-30 10:00,21.5"],
  ["clockUnset", "2000-01-01 00:10,21.5"],
  ["futureTime", buildRow(11)],
  ["duplicate", buildRow(1)],
  ["conflict", buildRow(0, "22.5")],
  ["extraCells", buildRow(2, "21,5")],
])("a row is skipped as %s: %p", async (cause, row) => {
  const lines = [HEADER, ...buildRows(2), "", row, buildRow(3)];
  expect(
    await inspectChannel(lines, { latestTime: FIRST_TIME + 600 }),
  ).toMatchObject({
    recordCount: 3,
    skipped: [{ cause, count: 1, lines: [5] }],
  });
});

test("an impossible humidity is counted, and its temperature is kept", async () => {
  expect(
    await inspectChannel([`${HEADER},RH`, buildRow(0, "4.5,655.35")]),
  ).toMatchObject({
    recordCount: 1,
    hasHumidity: false,
    invalidHumidityCount: 1,
  });
});

test.each([
  ["2", ["truncated"]],
  ["21", ["truncated"]],
  ["21.5", []],
  ["9.5", []],
])(
  "a last line that ends in %p with no line ending is skipped as %j",
  async (cell, expectedCauses) => {
    const { skipped } = await inspectChannel(
      [HEADER, ...buildRows(3), buildRow(3, cell)].join("\n"),
    );
    expect(skipped.map(({ cause }) => cause)).toEqual(expectedCauses);
  },
);

test.each([
  ["workbook", null, "PK\x03\x04\x14\0"],
  ["workbook", null, Buffer.from("d0cf11e0a1b11ae10000", "hex")],
  ["pdf", null, "%PDF-1.7\n"],
  ["notText", null, Buffer.from(HEADER, "utf16le")],
  ["noReadings", null, ""],
  ["noReadings", null, [HEADER]],
  ["noHeader", 1, buildRows(2)],
  ["unreadableTime", 2, [HEADER, "2025-01-20,4.5", "2025-01-21,4.5"]],
  ["clockUnset", 2, [HEADER, "1970-01-01 00:10,4.5"]],
  ["extraCells", 2, [`${HEADER},Humidity`, buildRow(0, "9,83,68,33")]],
  ["extraCells", 2, [`${HEADER},Event`, buildRow(0, "9,83,")]],
  ["conflict", 12, [HEADER, ...buildRows(10), ...buildRows(10, "4.5")]],
  [
    "secondTable",
    4,
    [HEADER, ...buildRows(2), "Time,Temperature (°F)", buildRow(2)],
  ],
  ["secondTable", 4, [HEADER, ...buildRows(2), HEADER, buildRow(0.5)]],
  ["lineTooLong", 4, [HEADER, ...buildRows(2), "x".repeat(64_001)]],
  ["lineTooLong", 4, [HEADER, ...buildRows(2), "x".repeat(64_001)].join("\n")],
  [
    "tooManyChannels",
    202,
    [
      `${HEADER},Sensor`,
      ...range(201).map((index) => buildRow(index, `4.5,S${index}`)),
    ],
  ],
])(
  "a file is refused as %s at line %p (case %#)",
  async (cause, line, content) => {
    expect(await readRefusal(content)).toEqual({ cause, line });
  },
);

test.each([
  [5, null],
  [6, { cause: "unreadableValue", line: 22 }],
])(
  "%p unreadable rows beside 20 good ones give the refusal %j",
  async (count, refusal) => {
    expect(
      await readRefusal([HEADER, ...buildRows(20), ...buildRows(count, ">70")]),
    ).toEqual(refusal);
  },
);

test("a line of exactly 64,000 characters is accepted", async () => {
  expect(
    await readRefusal([HEADER, ...buildRows(2), "x".repeat(64_000)]),
  ).toBeNull();
});

test("a file over 500 MB is refused without being read", async () => {
  await expect(
    inspectLogFile({ byteLength: 500_000_001 }, {}, createTaskControl()),
  ).rejects.toMatchObject({ refusal: { cause: "fileTooLarge" } });
});

test("a cancellation during the last chunk gives no preview", async () => {
  const control = createTaskControl((_fraction, controller) =>
    controller.abort(),
  );
  await expect(
    inspectLogFile(createLogFile([HEADER, ...buildRows(2)]), {}, control),
  ).rejects.toMatchObject({ code: "cancelled" });
});

test("a cancellation also stops the reading of lines without data", async () => {
  const handleProgress = jest.fn((_fraction, controller) => controller.abort());
  const lines = [HEADER, ...buildRows(2), ...range(20_000).map(() => "Remark")];
  await expect(
    inspectLogFile(createLogFile(lines), {}, createTaskControl(handleProgress)),
  ).rejects.toThrow();
  expect(handleProgress).toHaveBeenCalledTimes(1);
});

test("a refusal is shown with its line, in the user's language", async () => {
  const errorInfo = await inspectLog(buildRows(2)).catch(getErrorInfo);
  expect(
    describeError(errorInfo, createLocalization({ language: "de" })),
  ).toMatch(/^Zeile 1: Die Spalten haben keine Namen/);
});

describe("a file of several chunks and batches", () => {
  const rows = buildRows(12_000);

  test("gives the same records newest first", async () => {
    expect(await readLogRecords([HEADER, ...rows.toReversed()])).toEqual(
      await readLogRecords([HEADER, ...rows]),
    );
  });

  test("keeps a single peak in its thinned series", async () => {
    const { series } = await inspectChannel([
      HEADER,
      ...rows.with(7000, buildRow(7000, "35.0")),
    ]);
    expect(series.length).toBeLessThanOrEqual(240);
    expect(series.filter(({ max }) => max === 3500)).toHaveLength(1);
  });

  test("counts a CRLF that a chunk boundary splits as one line ending", async () => {
    const text = ["x".repeat(63_999), HEADER, buildRow(0), "End", ""].join(
      "\r\n",
    );
    expect((await inspectChannel(text)).skipped[0].lines).toEqual([4]);
  });

  test("gives the same batches from its cache as from a second pass", async () => {
    const lines = [`${HEADER},RH`, ...rows.with(9, buildRow(9, "-196,0"))];
    const preview = await inspectLog(lines);
    const readBatches = async (file, plan) => {
      const batches = [];
      await readLogFile(
        file,
        { ...preview, plan },
        createTaskControl(),
        (batch) => void batches.push(batch),
      );
      return batches;
    };
    // A copy of the plan has no cache, and the cache needs no file.
    const parsed = await readBatches(createLogFile(lines), { ...preview.plan });
    expect(parsed.length).toBeGreaterThan(1);
    expect(await readBatches(null, preview.plan)).toEqual(parsed);
  });

  test("hands out no batch after the import is cancelled", async () => {
    const lines = [HEADER, ...rows];
    const handleBatch = jest.fn();
    const control = createTaskControl((_fraction, controller) =>
      controller.abort(),
    );
    await expect(
      readLogFile(
        createLogFile(lines),
        await inspectLog(lines),
        control,
        handleBatch,
      ),
    ).rejects.toMatchObject({ code: "cancelled" });
    expect(handleBatch).toHaveBeenCalledTimes(1);
  });

  test("stops reading when it is cancelled", async () => {
    const fractions = [];
    const control = createTaskControl((fraction, controller) => {
      fractions.push(fraction);
      controller.abort();
    });
    await expect(
      inspectLogFile(createLogFile([HEADER, ...rows]), {}, control),
    ).rejects.toMatchObject({ code: "cancelled" });
    expect(fractions).toEqual([expect.closeTo(0.2, 1)]);
  });
});

test("the cache of batches is incomplete beyond 1.1 million records", () => {
  const cache = new BatchCache();
  cache.addBatch({
    columns: { timestamps: new Array(1_100_001) },
    failedTimes: [],
  });
  expect(cache.isComplete).toBe(false);
});
