import { assertReadable } from "@/service/import/preview/summarizeLog";
import { isTruncatedRow } from "@/service/import/rows/truncatedRow";
import {
  buildTimeLines,
  formatIsoTime,
  inspectLog,
  readRefusal,
} from "@/tests/support/logFiles";
import { repeatValue } from "@/tests/support/logs";

const HEADER = "Time,Temperature (°C)";
const FIRST_TIME = Date.parse("2025-01-20T00:00Z") / 1000;

const buildRow = (minute, cells = "21.5") =>
  `${formatIsoTime(FIRST_TIME + minute * 60)},${cells}`;
const inspectChannel = async (content, options) =>
  (await inspectLog(content, options)).channels[0];

test.each(["<?xml version='1.0'?>", " <!DOCTYPE html>", "<TABLE>"])(
  "a file that starts with %p is refused as a workbook",
  async (text) => {
    expect(await readRefusal(text)).toEqual({ cause: "workbook", line: null });
  },
);

test.each([
  [
    "a title that mentions other formats",
    [
      "Also as <html> and %PDF-1.7",
      HEADER,
      buildRow(0),
      buildRow(1),
      buildRow(2),
    ],
  ],
  [
    "tabs",
    [HEADER, buildRow(0), buildRow(1), buildRow(2)].map((line) =>
      line.replace(",", "\t"),
    ),
  ],
  [
    "vertical bars",
    [HEADER, buildRow(0), buildRow(1), buildRow(2)].map((line) =>
      line.replace(",", "|"),
    ),
  ],
  [
    "stray quotes around its only rows",
    [HEADER, '"door', buildRow(0), buildRow(1), buildRow(2), 'shut"'],
  ],
  [
    "a table of one row above it",
    [
      "Start time,Temp (°C)",
      buildRow(9),
      HEADER,
      buildRow(0),
      buildRow(1),
      buildRow(2),
    ],
  ],
  [
    "a repeated header, newest first",
    [HEADER, buildRow(2), buildRow(1), HEADER, buildRow(0)],
  ],
  [
    "a row repeated after a repeated header",
    [HEADER, buildRow(0), buildRow(1), HEADER, buildRow(1), buildRow(2)],
  ],
  [
    "a late row long after a repeated header",
    [HEADER, buildRow(0), HEADER, buildRow(2), buildRow(1)],
  ],
  [
    "blank cells beyond the header",
    [HEADER, buildRow(0), buildRow(1, "21.5, "), buildRow(2)],
  ],
])(
  "all three rows are read from a file with %s",
  async (_description, lines) => {
    expect((await inspectChannel(lines)).recordCount).toBe(3);
  },
);

test("a name that wraps below a title keeps its unit", async () => {
  const lines = [
    "Title",
    'Time,"Air',
    "temperature",
    '(°F)",RH',
    buildRow(0, "41,50"),
  ];
  expect(await inspectChannel(lines)).toMatchObject({
    columnName: "Air temperature (°F)",
    maxTemperature: 500,
    hasHumidity: true,
  });
});

test.each([
  [1998, null],
  [2000, { cause: "noReadings", line: null }],
])(
  "a table below %p empty lines gives the refusal %j",
  async (lineCount, expected) => {
    expect(
      await readRefusal([...repeatValue("", lineCount), HEADER, buildRow(0)]),
    ).toEqual(expected);
  },
);

test.each([
  ["Serial,17", "Serial,23", { cause: "secondTable", line: 6 }],
  ["Unit: °C", "Unit: °F", { cause: "secondTable", line: 6 }],
  ["Serial,17", "Serial,17", null],
  ["Page 1 of 2", "Page 2 of 2", null],
])(
  "a header below %p that repeats below %p gives the refusal %j",
  async (first, second, expected) => {
    const lines = [
      first,
      HEADER,
      buildRow(0),
      buildRow(1),
      second,
      HEADER,
      buildRow(2),
    ];
    expect(await readRefusal(lines)).toEqual(expected);
  },
);

test.each(["Time,Pressure", "Date,Humidity"])(
  "a second table under %p is refused",
  async (header) => {
    const lines = [HEADER, buildRow(0), buildRow(1), header, buildRow(2)];
    expect(await readRefusal(lines)).toEqual({ cause: "secondTable", line: 4 });
  },
);

test.each([
  [
    ["Serial,7", HEADER, "noon,4.5", "night,4.5"],
    { cause: "unreadableTime", line: 3 },
  ],
  [["Apples,7", "Pears,8"], { cause: "noReadings", line: null }],
])(
  "the lines %j, which have no date, give the refusal %j",
  async (lines, expected) => {
    expect(await readRefusal(lines)).toEqual(expected);
  },
);

test.each([
  ["notData", "Average,,4.5,4.5"],
  ["notData", "7,Average,4.5,4.5"],
  ["unreadableTime", "7,,4.5,4.5"],
  ["unreadableTime", "Van,day 5,4.5,"],
  ["unreadableTime", "Van,5th day,,4.5"],
  ["extraCells", `3,${buildRow(2)},4.5,,7`],
])(
  "under two temperatures and a row number, a row is skipped as %s: %p",
  async (cause, row) => {
    const lines = [
      "#,Time,Temp 1 (°C),Temp 2 (°C)",
      `1,${buildRow(0)},4.5`,
      `2,${buildRow(1)},4.5`,
      row,
    ];
    expect((await inspectChannel(lines)).skipped).toEqual([
      { cause, count: 1, lines: [4] },
    ]);
  },
);

test("the first second of 2001 and the latest allowed time are both read", async () => {
  const lines = [HEADER, "2001-01-01T00:00:00Z,4.5", buildRow(0)];
  expect(await inspectChannel(lines, { latestTime: FIRST_TIME })).toMatchObject(
    { recordCount: 2, invalidHumidityCount: 0 },
  );
});

test("a last line of text without a line ending is not called truncated", async () => {
  const { skipped } = await inspectChannel(
    [HEADER, buildRow(0), "End"].join("\n"),
  );
  expect(skipped).toMatchObject([{ cause: "notData" }]);
});

test("a remark does not hide that the last row is truncated", async () => {
  const { skipped } = await inspectChannel(
    [HEADER, buildRow(0), "Remark", buildRow(1, "2")].join("\n"),
  );
  expect(skipped).toMatchObject([{ cause: "notData" }, { cause: "truncated" }]);
});

test.each([
  ["21.5", ["21.55"], true],
  ["21.5", ["21.55", "21.5"], false],
  ["21.5 ", ["21.55 "], true],
  [" 2", ["21"], true],
  ["21", [" 21"], false],
  ["2", [], false],
])(
  "a last cell %p after %j is truncated: %p",
  (cell, previousCells, expected) => {
    const previousRows = previousCells.map((previous) => [previous]);
    expect(isTruncatedRow([cell], previousRows, 0)).toBe(expected);
  },
);

describe("times whose hours go back", () => {
  const readTimeRefusal = (times) =>
    readRefusal(buildTimeLines(times.map((time) => `2025-03-${time}`)));

  test.each([14, 15])(
    "by eight hours, on day %p of a month, have lost their AM and PM",
    async (day) => {
      const times = ["11:00", "12:00", "04:00", "05:00"].map(
        (time) => `${day} ${time}`,
      );
      expect(await readTimeRefusal(times)).toEqual({
        cause: "missingDayPeriod",
        line: 4,
      });
    },
  );

  test.each([
    [
      "by less than eight hours",
      ["14 11:00", "14 12:00", "14 04:01", "14 05:00"],
    ],
    ["by over twelve hours", ["13 10:00", "14 01:00", "13 12:59", "14 02:00"]],
    ["to hour 0", ["14 11:00", "14 12:00", "14 00:30", "14 01:00"]],
    ["from hour 13", ["14 12:00", "14 13:00", "14 02:00", "14 03:00"]],
  ])("%s are only out of order", async (_description, times) => {
    expect(await readTimeRefusal(times)).toBeNull();
  });
});

describe("skipped rows", () => {
  function assertSkipsTolerable(rowCount, cause, count) {
    const skipped = [
      { cause, count: count - 1, lines: [9] },
      { cause, count: 1, lines: [7] },
    ];
    assertReadable({ channels: [{ rowCount }], skipped });
  }

  test.each([
    [4, "extraCells", 1],
    [4, "unreadableTime", 1],
    [4, "overlap", 1],
    [2, "unreadableValue", 0],
    [2, "futureTime", 0],
    [2, "impossibleValue", 0],
  ])("refuse a file if %p are %s and %p are read", (count, cause, rowCount) => {
    expect(() => assertSkipsTolerable(rowCount, cause, count)).toThrow(
      `cause=${cause} line=7`,
    );
  });

  test("are tolerated up to a quarter of the rows of all channels", () => {
    const channels = [{ rowCount: 4 }, { rowCount: 36 }];
    const skipped = [{ cause: "unreadableValue", count: 10, lines: [7] }];
    expect(() => assertReadable({ channels, skipped })).not.toThrow();
  });

  test.each([
    [3, "overlap"],
    [99, "futureTime"],
    [99, "clockUnset"],
    [99, "impossibleValue"],
  ])("are tolerated if %p are %s and one is read", (count, cause) => {
    expect(() => assertSkipsTolerable(1, cause, count)).not.toThrow();
  });
});
