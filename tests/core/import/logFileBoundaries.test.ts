import { BatchCache } from "@/service/import/BatchCache";
import { parseClockCell } from "@/service/import/cells/clockText";
import { parseDay } from "@/service/import/cells/dateText";
import {
  parseHumidity,
  parseTemperature,
} from "@/service/import/cells/numberCell";
import { parseTimeCell } from "@/service/import/cells/timeCell";
import { inspectLogFile } from "@/service/import/inspectLogFile";
import { findChannelColumns } from "@/service/import/layout/channelColumns";
import { findDeviceCandidates } from "@/service/import/layout/deviceCandidates";
import { assertReadable } from "@/service/import/preview/summarizeLog";
import { HeadingTracker } from "@/service/import/rows/HeadingTracker";
import { createTaskControl } from "@/tests/support/core/coreFixtures";
import {
  buildColumns,
  formatIsoTime,
  inspectLog,
  readRefusal,
  readTimes,
} from "@/tests/support/logFiles";
import { repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

const TIME = "2025-01-20 10:00";
const LATER_TIME = "2025-01-20 10:05";
const HEADER = "Time;Temp (°C)";

test.each([
  ["31/12/68", "2068-12-31"],
  ["01/01/69", "1969-01-01"],
])("the date %s is %s", (text, expected) => {
  expect(parseDay(text, "dmy")).toBe(Date.parse(expected) / 1000);
});

test.each([
  "October",
  "Oktober",
  "octobre",
  "octubre",
  "ottobre",
  "okt",
  "outubro",
])("the month %p is the tenth", (month) => {
  expect(parseDay(`5 ${month} 2025`, "dmy")).toBe(
    Date.parse("2025-10-05") / 1000,
  );
});

test.each(["about 14:30", "14:30 in room +2", "114h30", "14h30 late"])(
  "the time of day %p is unreadable",
  (cell) => {
    expect(parseClockCell(cell)).toBeNull();
  },
);

test("a day number that was rounded down still gives its minute", () => {
  expect(parseTimeCell("45730.333333", "serialDays", "ymd").wallTime).toBe(
    Date.parse("2025-03-14T08:00Z") / 1000,
  );
});

test.each([
  ["8.004", "C", 800],
  ["8.005", "C", 801],
  ["46.41", "F", 801],
  ["-196", "C", -19_600],
  ["500", "F", 26_000],
])("%p °%s is rounded to %p hundredths", (cell, unit, expected) => {
  expect(parseTemperature(cell, unit)).toBe(expected);
});

test("a humidity is rounded to hundredths", () => {
  expect(parseHumidity("45.678")).toBe(4568);
});

test("a file of exactly 500 MB is not too large", async () => {
  const file = {
    byteLength: 500_000_000,
    readBytes: async () => Buffer.from("%PDF-"),
  };
  await expect(
    inspectLogFile(file, {}, createTaskControl()),
  ).rejects.toMatchObject({ refusal: { cause: "pdf" } });
});

test.each([
  [95_000, null],
  [130_000, { cause: "noReadings", line: null }],
])(
  "a table below a report of %p bytes gives the refusal %j",
  async (byteCount, expected) => {
    const report = repeatValue("x".repeat(999), byteCount / 1000);
    expect(
      await readRefusal([...report, HEADER, ...repeatValue(`${TIME};4.5`, 10)]),
    ).toEqual(expected);
  },
);

test.each([
  ["a column named reason", ["Time;Temp (°C);reason", `${TIME};4.5;`]],
  ["whole degrees and a trailing semicolon", [HEADER, `${TIME};4;`]],
  [
    "whole degrees beside an unnamed column of labels",
    [`${HEADER};`, `${TIME};4;1A1`],
  ],
])("a file with %s is not refused", async (_description, lines) => {
  expect(await readRefusal(lines)).toBeNull();
});

test("a file whose only temperature is another quantity's has no readings", async () => {
  expect(await readRefusal([HEADER, `${TIME};45%`])).toEqual({
    cause: "noReadings",
    line: null,
  });
});

describe("beside one reading", () => {
  const assertTolerated = (skipped) =>
    assertReadable({
      channels: [{ rowCount: 1 }],
      skipped: skipped.map(([cause, count]) => ({ cause, count, lines: [2] })),
    });

  test.each(["notData", "noReading", "duplicate", "missingHour"])(
    "any number of rows may be skipped as %s",
    (cause) => {
      expect(() => assertTolerated([[cause, 99]])).not.toThrow();
    },
  );

  test("the skipped rows of different causes do not add up to a refusal", () => {
    expect(() =>
      assertTolerated([
        ["conflict", 3],
        ["unreadableTime", 3],
      ]),
    ).not.toThrow();
  });
});

test.each([
  ["Temp (°C);RH", "4.5;50"],
  ["Value;Unit", "4.5;°C"],
  ["temperature_C;temperature_max_C", "4.5;6.5"],
])("none of the columns %p is listed as not read", async (names, cells) => {
  expect(
    (await inspectLog([`Time;${names}`, `${TIME};${cells}`])).ignoredColumns,
  ).toEqual([]);
});

test("the unit is asked when the first temperature follows the sampled rows", async () => {
  const lines = [
    "Time;Temp;RH",
    ...repeatValue(`${TIME};;50`, 100),
    `${LATER_TIME};41.0;50`,
  ];
  expect((await inspectLog(lines)).questions).toEqual(["unit"]);
});

test("a Unix time's column is not read as a temperature, although it is named t", async () => {
  expect(
    await inspectLog(["t (unix);Air (°C)", "1741962600;4.5"]),
  ).toMatchObject({ questions: [], channels: [{ columnName: "Air (°C)" }] });
});

test.each([
  [
    "the time column's offset outranks a zone above it",
    ["Zone: Asia/Tokyo", "Time (UTC+2);Temp (°C)"],
    { offsetSeconds: 7200 },
  ],
  [
    "a zone's name outranks an offset beside it",
    ["UTC+9 Asia/Tokyo", HEADER],
    { name: "Asia/Tokyo" },
  ],
  [
    "the first of two offsets is suggested",
    ["Logger UTC+3", "Report UTC+2", HEADER],
    { offsetSeconds: 10_800 },
  ],
])("%s", async (_rule, lines, expected) => {
  expect((await inspectLog([...lines, `${TIME};4.5`])).timeZone).toMatchObject(
    expected,
  );
});

test("a Unix time that counts local time follows the chosen zone", async () => {
  expect(
    await readTimes(["1741962600"], { timeZone: { kind: "phone" } }),
  ).toEqual(["2025-03-14T13:30:00Z"]);
});

test("a file with a skipped hour is previewed at the offset of the device that started first", async () => {
  const lines = [
    "Time;Sensor;Temp (°C)",
    "2025-03-29 12:00;Van;4.5",
    "2025-03-30 02:30;Van;4.5",
    "2024-07-01 12:00;Room;4.5",
  ];
  expect((await inspectLog(lines)).timeZone).toEqual({
    kind: "fixed",
    offsetSeconds: 7200,
  });
});

test("each device passes through the repeated hour by itself", async () => {
  const rows = ["Van", "Room"].flatMap((name) =>
    ["02:40", "02:50", "02:00", "02:10"].map(
      (time) => `2025-10-26 ${time};${name};4.5`,
    ),
  );
  const { channels } = await inspectLog(["Time;Sensor;Temp (°C)", ...rows]);
  expect(formatIsoTime(channels[1].span.from)).toBe("2025-10-26T00:40:00Z");
});

test.each([
  ["'=Van", "=Van"],
  ["'+4 room", "+4 room"],
  ["'@home", "@home"],
  ["'t Hoekje", "'t Hoekje"],
  ["Rack 5'-6'", "Rack 5'-6'"],
])("the device name %p is read as %p", async (name, expected) => {
  const { channels } = await inspectLog([
    "Time;Sensor;Temp (°C)",
    `${TIME};${name};4.5`,
  ]);
  expect(channels[0].deviceLabels).toEqual([expected]);
});

test("two devices whose labels join to the same text stay apart", async () => {
  const lines = [
    "Time;Room;Sensor;Temp (°C)",
    `${TIME};A;BC;4.5`,
    `${LATER_TIME};AB;C;4.5`,
  ];
  expect((await inspectLog(lines)).channels).toHaveLength(2);
});

test.each([
  ["Batch", ["2025-01-20"], { isStatus: true }],
  ["Batch", ["Left"], { isStatus: false }],
])(
  "a column named %p that holds %j is a candidate with %j",
  (name, cells, expected) => {
    expect(findDeviceCandidates(buildColumns(name, ...cells))).toMatchObject([
      expected,
    ]);
  },
);

test("a column of times that starts empty cannot name devices", () => {
  expect(findDeviceCandidates(buildColumns("Opened", "", "14:30"))).toEqual([]);
});

test.each([
  [
    "a unit follows its value although one value is missing",
    ["Value;Unit;Value;Unit", "4.5;°C;50;%", ";°C;50;%"],
    { unitIndex: 1, humidityIndex: 2 },
  ],
  [
    "a column in percent is a humidity, although it is named like a probe",
    ["Temp;Humidity probe (%)", "4.5;unplugged"],
    { humidityIndex: 1 },
  ],
  [
    "a remark that quotes a humidity is none",
    ["Temp;Info", "4.5;50 %RH exceeded"],
    { humidityIndex: null },
  ],
  [
    "a name with two units states none",
    ["Temp (°C/°F)", "4.5"],
    { unit: null },
  ],
])("%s", (_rule, lines, expected) => {
  expect(findChannelColumns(buildColumns(...lines), [])).toMatchObject([
    expected,
  ]);
});

test("a summary row does not start a second table below an unnamed time column", async () => {
  const lines = [
    ";Temp (°C);RH",
    `${TIME};4.5;50`,
    ";4.5;50",
    `${LATER_TIME};4.5;50`,
  ];
  expect(await readRefusal(lines)).toBeNull();
});

test("a summary row's label is no heading for the rows below it", async () => {
  const lines = [
    "Time;Logger;Temp (°C)",
    `${TIME};Van;4.5`,
    "Day;Average;4.5",
    `${LATER_TIME};;4.5`,
  ];
  const { channels } = await inspectLog(lines, { deviceColumns: { 1: true } });
  expect(channels).toMatchObject([{ deviceLabels: ["Van"], recordCount: 2 }]);
});

test("a batch without ranges does not make the cache complete again", () => {
  const cache = new BatchCache();
  const columns = {
    timestamps: [START_TIME],
    temperatures: [450],
    humidities: [null],
  };
  const highs = [{ temperature: 900, humidity: null }];
  cache.addBatch({ columns: { ...columns, highs }, failedTimes: [] });
  cache.addBatch({ columns, failedTimes: [] });
  expect(cache.isComplete).toBe(false);
});

test.each([
  ["a minimum alone", ["Avg Temp;Min Temp", "5;1"], 0],
  [
    "extremes of which only one is constant",
    ["Avg Temp;Min Temp;Max Temp", "5;1;9", "7;1;12"],
    2,
  ],
  [
    "extremes that one damaged row contradicts",
    ["Avg Temp;Min Temp;Max Temp", "5;1;9", "7;2;12", "7;2;0"],
    2,
  ],
])("an average gives way to %s", (_description, lines, highIndex) => {
  expect(findChannelColumns(buildColumns(...lines), [])).toMatchObject([
    { temperatureIndex: 1, highIndexes: { temperatureIndex: highIndex } },
  ]);
});

test.each([
  [501, []],
  [500, [0]],
  [300, [0]],
  [299, []],
])(
  "a lone name at %p among rows at 400 leaves the heading columns %j",
  (temperature, expected) => {
    const tracker = new HeadingTracker([0]);
    for (const [index, cell] of ["", "", "Van", ""].entries())
      tracker.addReading(
        [cell],
        START_TIME + index * 300,
        cell ? temperature : 400,
      );
    expect(tracker.listConfirmedIndexes()).toEqual(expected);
  },
);

test.each([
  ["Max", ["5;6", "7;8", "9;8"], true],
  ["Max", ["5;6", "7;8", "9.01;8"], false],
  ["Min", ["5;4", "3;2", "0.99;2"], false],
])(
  "a %s that stays the same in the rows %j is an extreme, not a limit: %p",
  (name, rows, expected) => {
    const [{ highIndexes }] = findChannelColumns(
      buildColumns(`Avg Temp;${name} Temp`, ...rows),
      [],
    );
    expect(highIndexes !== null).toBe(expected);
  },
);

test("a file is refused for its most frequent damage", () => {
  const skipped = [
    { cause: "extraCells", count: 1, lines: [2] },
    { cause: "unreadableValue", count: 50, lines: [3] },
  ];
  expect(() =>
    assertReadable({ channels: [{ rowCount: 100 }], skipped }),
  ).toThrow("cause=unreadableValue");
});

test("a remark among the rows does not make a later page a second table", async () => {
  const lines = [
    "Logger: A1",
    HEADER,
    `${TIME};4.5`,
    "Logger checked",
    `${LATER_TIME};4.5`,
    HEADER,
    "2025-01-20 10:10;4.5",
  ];
  expect(await readRefusal(lines)).toBeNull();
});
