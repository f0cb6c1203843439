import { range } from "d3-array";
import { findTables } from "@/service/import/layout/findTables";
import { isUndatedEntry } from "@/service/import/layout/rowKinds";
import { inspectLog, readRefusal } from "@/tests/support/logFiles";

const ROW = "2025-03-14 14:30;4.5;4.5";

test.each([
  ["names a time, above other words", ["Time;Probe", "local;air"], 0],
  ["names a temperature, above other words", ["When;Temp", "local;air"], 0],
  ["has a row of one unit below it", ["When;Probe", "local;°C"], 0],
  [
    "is the nearer of two that name columns",
    ["Start time;Temp range", "Time;Temp"],
    1,
  ],
  [
    "has more names than a padded title",
    ["Report time;Temp log;;", "When;Probe 1;Probe 2"],
    1,
  ],
  ["has a unit with no name above it", ["Logger;Van;", "When;°C;°F"], 1],
  ["has a name that only starts like a unit", ["Logger;Van", "When;Fridge"], 1],
  [
    "is the last if only the fourth from last names columns",
    ["Time;Temp", "a;b", "d;e", "When;Probe"],
    3,
  ],
])("the header is the row that %s", (_rule, lines, headerIndex) => {
  const rows = [...lines, ROW].map((line) => line.split(";"));
  expect(findTables(rows)[0].headerRows[0]).toEqual(rows[headerIndex]);
});

test("a second table of temperatures is refused, and does not replace the first", async () => {
  const lines = [
    "Time;Temp 1 (°C);Temp 2 (°C)",
    ROW,
    ROW,
    "Time;Temp 3 (°C);Temp 4 (°C)",
    ROW,
    ROW,
  ];
  expect(await readRefusal(lines)).toEqual({ cause: "secondTable", line: 4 });
});

test("without a temperature, the refusal names the longest table", async () => {
  const lines = ["Start time;Speed;Load", ROW, "Time;Pressure;Flow", ROW, ROW];
  expect(await readRefusal(lines)).toEqual({ cause: "noTemperature", line: 3 });
});

test.each([
  [500, null],
  [501, { cause: "tooManyChannels", line: 1 }],
])(
  "a table of %p columns gives the refusal %j",
  async (columnCount, expected) => {
    const header = `Time;Temp (°C)${";".repeat(columnCount - 2)}`;
    expect(await readRefusal([header, "2025-03-14 14:30;4.5"])).toEqual(
      expected,
    );
  },
);

test("each temperature column of each device counts towards the 200 channels", async () => {
  const rows = range(101).map((index) => `${ROW};Van ${index}`);
  expect(
    await readRefusal(["Time;Temp 1 (°C);Temp 2 (°C);Sensor", ...rows]),
  ).toEqual({ cause: "tooManyChannels", line: 102 });
});

test("entries without a date below the header are skipped and counted", async () => {
  const { channels } = await inspectLog([
    "Time;Sensor;Type;Temp (°C)",
    ...range(4).map(() => "undefined;Van;Power up;"),
    "9s after start (time not set);Van;Temperature;22.5",
    "2025-03-14 14:30;Van;Temperature;4.5",
  ]);
  expect(channels).toMatchObject([
    {
      columnName: "Temp (°C)",
      maxTemperature: 450,
      skipped: [
        { cause: "notData", count: 4 },
        { cause: "unreadableTime", count: 1 },
      ],
    },
  ]);
});

test.each([
  ["only states a zone", "UTC;name;"],
  ["repeats a device beside a unit", "local;Van;°F"],
])("a row that %s stays in the header", (_rule, line) => {
  const rows = ["Time;Sensor;Temp", line, "2025-03-14 14:30;Van;4.5"].map(
    (text) => text.split(";"),
  );
  expect(findTables(rows)[0].headerRows).toEqual(rows.slice(0, 2));
});

test.each([
  ["Date;Temp (°C);Light", "1;2025-03-14 14:30;4.5;20.5"],
  ["Date;Light;Temp (°C);Note", "1;2025-03-14 14:30;20.5;4.5;"],
  ["Date;Time;Light;Temp (°C);Note", "1;2025-03-14;14:30;20.5;4.5;"],
])("the header %p is refused above the numbered row %p", async (...lines) => {
  expect(await readRefusal(lines)).toEqual({ cause: "extraCells", line: 2 });
});

test.each([
  ["Time zone;When;Temp (°C)", "UTC;2025-03-14 14:30;4.5"],
  ["Time zone;Time;Temp (°C)", "UTC;2025-03-14 14:30;4.5;"],
  ["No;When;Temp (°C)", "1;2025-03-14 14:30;4.5;"],
])("the header %p fits the row %p", async (...lines) => {
  expect(await readRefusal(lines)).toBeNull();
});

test("an empty cell that a row shares with the data does not make it an entry", () => {
  expect(isUndatedEntry(["UTC", "", ""], ["2025-03-14 14:30", "4.5", ""])).toBe(
    false,
  );
});
