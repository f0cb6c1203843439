import { range } from "d3-array";
import { parseZoneText } from "@/service/import/zoneText";
import {
  buildTimeLines,
  inspectLog,
  readChannels,
  readLogRecords,
  readRefusal,
} from "@/tests/support/logFiles";

const TIME = "2025-01-20T10:00:00Z";
const LATER_TIME = "2025-01-20T10:05:00Z";

/** Resolves to `[temperature, humidity]` of each channel's first record. */
async function readFirstValues(names, cells, options) {
  const channels = await readChannels(
    [`Time;${names}`, `${TIME};${cells}`],
    options,
  );
  return channels.map(({ records }) => records[0].slice(1));
}

/** Builds rows that are five minutes apart. */
function buildLines(header, rows) {
  return [
    header,
    ...rows.map((row, index) => `2025-01-20 10:${10 + 5 * index};${row}`),
  ];
}

test.each([
  [
    "Temp (C);RH;Temp (C);RH",
    "4;40;5;50",
    [
      [400, 4000],
      [500, 5000],
    ],
  ],
  [
    "Air temp (C);Probe temp (C);RH",
    "4;5;40",
    [
      [400, 4000],
      [500, null],
    ],
  ],
  ["Temp (C);RH left;RH right", "4;40;50", [[400, 4000]]],
  [
    "T1 (C);T2 (C);T3 (C);RH left;RH right",
    "4;5;6;40;50",
    [
      [400, null],
      [500, null],
      [600, null],
    ],
  ],
  [
    "Average temp (C);Temp (C)",
    "4;5",
    [
      [500, null],
      [400, null],
    ],
  ],
  [
    "Glycol (°C);Air temp (°C)",
    "4;5",
    [
      [500, null],
      [400, null],
    ],
  ],
  [
    "Air temp (°C);Probe temp (°F)",
    "4;41",
    [
      [400, null],
      [500, null],
    ],
  ],
  [
    "Temp;Temp (°F)",
    "4 °C;41",
    [
      [400, null],
      [500, null],
    ],
  ],
  ["Temp (C);Temp accuracy (%)", "4;2", [[400, null]]],
  ["Temp (C);Shelf", "4;4C", [[400, null]]],
  ["Temp (C);Ch 2 (%)", "4;40", [[400, 4000]]],
  ["Temp (C);Humidity (%)", "4;0.5", [[400, 50]]],
  ["Temp (C);Humidity", "4;40 C", [[400, null]]],
  ["Temp (C)", "41 °F", [[500, null]]],
  ["Temp (0.1 °C)", "4.5", [[450, null]]],
  ["Temp (C)", "4,5;;", [[450, null]]],
  ["Temp (C);RH", "300;110", [[30_000, 10_000]]],
  ["Temp (C);RH", "-205;0 %", [[-20_500, 0]]],
])("%p above %p gives the channels %j", async (names, cells, expected) => {
  expect(await readFirstValues(names, cells)).toEqual(expected);
});

describe("a chosen unit", () => {
  test.each([
    ["Air temp;Probe temp (°C)", "41;4"],
    ["Air temp (K);Probe temp (°C)", "41;4"],
    ["Air temp;Probe temp", "41;4 °C"],
  ])(
    "applies only to the first column of %p above %p",
    async (names, cells) => {
      expect(await readFirstValues(names, cells, { unit: "F" })).toEqual([
        [500, null],
        [400, null],
      ]);
    },
  );

  test("is not offered when the rows state theirs", async () => {
    expect(await inspectLog(buildLines("Time;Temp", ["4 °C"]))).toMatchObject({
      unit: null,
      questions: [],
    });
  });
});

test.each([
  ["Time;Air temp (°C);Probe temp", ["4;41"]],
  ["Time;Temp", ["4 °C", "41"]],
])("the unit is asked for %p above %j", async (header, rows) => {
  expect((await inspectLog(buildLines(header, rows))).questions).toEqual([
    "unit",
  ]);
});

test("a column's unit outranks the title's", async () => {
  expect(
    await readLogRecords(["Alarm at 46 °F", "Time;Temp (°C)", `${TIME};4.5`]),
  ).toEqual([[TIME, 450, null]]);
});

test.each([
  ["Sensor", ["A", "B", "A", "B"], 2],
  ["Sensor", ["7", "9", "7", "9"], 2],
  ["Sensor", ["1.5", "2.5", "1.6", "2.4"], 1],
  ["Serial number", ["123", "", "", ""], 1],
])(
  "a column %s with %j gives %p channels without a question",
  async (name, cells, count) => {
    const lines = buildLines(
      `Time;Temp (C);${name}`,
      cells.map((cell) => `4.5;${cell}`),
    );
    expect(await inspectLog(lines)).toMatchObject({
      questions: [],
      channels: { length: count },
    });
  },
);

test.each([
  [
    "a table of details",
    ["Start time;Serial", `${TIME};12`, `${TIME};13`, `${TIME};14`],
  ],
  ["a summary of one row", ["Start time;Temp (°C)", `${TIME};9.5`]],
  ["a row of words", ["Cold room;Second floor"]],
])("%s above the log is not read", async (_description, preamble) => {
  const lines = [
    ...preamble,
    "Time;Temp (°C)",
    `${TIME};4.5`,
    `${LATER_TIME};5.5`,
  ];
  expect(await readLogRecords(lines)).toEqual([
    [TIME, 450, null],
    [LATER_TIME, 550, null],
  ]);
});

test.each([
  ["noReadings", null, ["Time;Temp (C);RH", `${TIME};;50`]],
  ["impossibleValue", 2, ["Time;Temp (C)", `${TIME};999`]],
  ["extraCells", 2, ["Time;Temp (C);", `${TIME};9;83`]],
  ["workbook", null, ["<html><table>"]],
  [
    "tooManyChannels",
    1,
    [`Time;Temp (C)${";Other".repeat(499)}`, `${TIME};4.5`],
  ],
  [
    "unreadableTime",
    3,
    buildTimeLines([TIME, ...range(4).map(() => "2025-02-30 10:00")]),
  ],
  ["clockUnset", 2, buildTimeLines(["31/01/70 10:00"])],
])("a file is refused as %s at line %p", async (cause, line, lines) => {
  expect(await readRefusal(lines)).toEqual({ cause, line });
});

test.each([
  ["three unreadable rows", [">70", ">70", ">70"]],
  ["a probe that has failed since", ["-127", "-127", "-127", "-127"]],
])("one reading is accepted beside %s", async (_description, rows) => {
  expect(
    await readRefusal(buildLines("Time;Temp (C)", ["4.5", ...rows])),
  ).toBeNull();
});

test.each([
  ["21;50", "21;5", 2],
  ["21;50", "21", 2],
  ["21;50", "21;51", 3],
  ["21;50;Normal", "21;50;N", 3],
])(
  "after rows of %p, an unterminated %p leaves %p records",
  async (row, lastRow, recordCount) => {
    const text = buildLines("Time;Temp (C);RH;Remark", [
      row,
      row,
      lastRow,
    ]).join("\n");
    expect((await inspectLog(text)).channels).toMatchObject([{ recordCount }]);
  },
);

test.each([
  ["2025-01-20;25:00", "unreadableTime"],
  ["2025-01-20;13:00 AM", "unreadableTime"],
  ["2025-01-20;", "unreadableTime"],
  ["2025-01-20;10:30 approx", "unreadableTime"],
  ["225-01-20;10:30", "unreadableTime"],
])("a row at %p is skipped as %s", async (cells, cause) => {
  const { channels } = await inspectLog([
    "Date;Time;Temp (C)",
    "2025-01-20;10:00;4.5",
    "2025-01-20;10:05;4.5",
    `${cells};4.5`,
  ]);
  expect(channels[0].skipped).toEqual([{ cause, count: 1, lines: [4] }]);
});

test.each(["2025-01-20 24:00", "2025-01-21"])(
  "%p is the midnight after 23:00",
  async (text) => {
    const records = await readLogRecords(
      buildTimeLines(["2025-01-20 23:00", text]),
    );
    expect(records[1][0]).toBe("2025-01-20T23:00:00Z");
  },
);

test.each([
  ["Printed;Time", "2025-01-25 08:00"],
  ["Serial;Time", "1741962600"],
])("the first column of %p, with %p, is not the time", async (names, cell) => {
  const lines = [
    `${names};Temp (C)`,
    `${cell};2025-01-20 11:00;4.5`,
    `${cell};2025-01-20 11:05;4.5`,
  ];
  expect((await readLogRecords(lines)).map(([time]) => time)).toEqual([
    TIME,
    LATER_TIME,
  ]);
});

test.each([
  [["timeZone"], ["Time;Time zone;Temp (C)", "2025-01-20 11:00;Eastern;4.5"]],
  [
    ["timeZone"],
    ["Time zone: Europe/Nowhere", "Time;Temp (C)", "2025-01-20 11:00;4.5"],
  ],
  [
    ["timeZone"],
    ["Printed 12:00 UTC+2", "Time;Temp (C)", "2025-01-20 11:00;4.5"],
  ],
  [[], ["Time (CET);Temp (C)", "2025-07-20 11:00;4.5"]],
  [[], ["Time zone: Eastern", "Time;Temp (C)", `${TIME};4.5`]],
])("%j is asked about %j", async (questions, lines) => {
  expect((await inspectLog(lines)).questions).toEqual(questions);
});

test("a chosen zone outranks the header's, but not a row's own offset", async () => {
  const lines = [
    "Time (UTC+5);Temp (C)",
    "2025-01-20 10:00;4.5",
    "2025-01-20 12:05+02:00;4.5",
  ];
  const records = await readLogRecords(lines, {
    timeZone: { kind: "fixed", offsetSeconds: 0 },
  });
  expect(records.map(([time]) => time)).toEqual([TIME, LATER_TIME]);
});

test("no zone is offered when every row has an offset", async () => {
  expect((await inspectLog(buildTimeLines([TIME]))).timeZone).toBeNull();
});

test.each([
  ["utc-3:30", { kind: "fixed", offsetSeconds: -12_600 }],
  [" America/New York ", { kind: "named", name: "America/New_York" }],
  ["BST", null],
  ["Europe/Nowhere", null],
])("the typed zone %p is %j", (text, expected) => {
  expect(parseZoneText(text)).toEqual(expected);
});

describe("an ambiguous date", () => {
  const lines = ["Date;Time;Temp (C)", "01/12/2025;10:00;4.5"];

  test("is shown as written, with the orders that fit", async () => {
    expect(await inspectLog(lines)).toMatchObject({
      firstTimeText: "01/12/2025 10:00",
      possibleDateOrders: ["dmy", "mdy"],
    });
  });

  test("is suggested in the order that keeps it out of the future", async () => {
    const latestTime = Date.parse(TIME) / 1000;
    expect(await inspectLog(lines, { latestTime })).toMatchObject({
      dateOrder: "mdy",
      questions: ["dateOrder"],
    });
  });

  test("follows the answer", async () => {
    expect(await readLogRecords(lines, { dateOrder: "mdy" })).toEqual([
      ["2025-01-12T09:00:00Z", 450, null],
    ]);
  });
});

test.each([
  [["13:00", "14:00", "15:00", "12:30", "01:30"], null],
  [
    ["03:30", "02:30", "01:30", "12:30"],
    { cause: "missingDayPeriod", line: 5 },
  ],
])("the times %j give the refusal %j", async (clockTexts, refusal) => {
  const lines = buildTimeLines(clockTexts.map((text) => `2025-01-20 ${text}`));
  expect(await readRefusal(lines)).toEqual(refusal);
});

test("a preview sums up rows that are out of order, and keeps the first of a second", async () => {
  const { channels } = await inspectLog([
    "Time;Temp (C);RH",
    `${LATER_TIME};3.5;50`,
    `${TIME};6.5;`,
    `${TIME};9.5;`,
  ]);
  expect(channels).toMatchObject([
    {
      rowCount: 3,
      recordCount: 2,
      span: {
        from: Date.parse(TIME) / 1000,
        to: Date.parse(LATER_TIME) / 1000,
      },
      minTemperature: 350,
      maxTemperature: 650,
      hasHumidity: true,
      invalidHumidityCount: 0,
    },
  ]);
});

test("all skipped rows are counted, and the first ten are listed", async () => {
  const { channels } = await inspectLog([
    ...buildTimeLines([TIME]),
    ...range(12).map(() => "Remark"),
  ]);
  expect(channels[0].skipped).toEqual([
    { cause: "notData", count: 12, lines: range(3, 13) },
  ]);
});

test("a table of two rows is found below a long report", async () => {
  const { channels } = await inspectLog([
    ...new Array(199).fill("A line of the report"),
    "Time;Temp (°C)",
    "2026-01-20 10:00;4,5",
    "2026-01-20 10:10;4,6",
  ]);
  expect(channels).toMatchObject([{ recordCount: 2 }]);
});
