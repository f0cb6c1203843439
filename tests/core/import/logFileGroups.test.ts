import { range } from "d3-array";
import { findDeviceIndexes } from "@/service/import/layout/channelColumns";
import { findDeviceCandidates } from "@/service/import/layout/deviceCandidates";
import { GroupDetector } from "@/service/import/rows/GroupDetector";
import {
  buildColumns,
  inspectLog,
  readRefusal,
} from "@/tests/support/logFiles";
import { repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

/** Adds one row for each of `values`. By default they are a minute apart, at 4 °C. */
function detectGroups(
  values,
  { temperatures = [], minutes = [], direction = 1, isStatus = false } = {},
) {
  const detector = new GroupDetector(
    { index: 0, name: "Unit", isStatus, minGroupSize: 2 },
    direction,
  );
  for (const [index, value] of [...values].entries())
    detector.addRow(
      [value],
      START_TIME + 60 * (minutes[index] ?? index),
      temperatures[index] ?? 400,
    );
  return detector;
}

describe("groups are separate series", () => {
  test.each([
    [[0, 1, 2, 3, 4, 5], 1, false],
    [[0, 1, 2, 2, 3, 4], 1, true],
    [[0, 1, 2, 1, 2, 3], 1, true],
    [[5, 4, 3, 2, 1, 0], -1, false],
    [[2, 1, 0, 2, 1, 0], -1, true],
  ])(
    "as two blocks at the minutes %j, read in the direction %p: %p",
    (minutes, direction, expected) => {
      expect(
        detectGroups("AAABBB", { minutes, direction }).hasSeparateSeries,
      ).toBe(expected);
    },
  );

  test.each([
    ["ABAB", true],
    ["ABABB", false],
  ])("by taking the turns %s: %p", (values, expected) => {
    expect(detectGroups(values).hasSeparateSeries).toBe(expected);
  });

  test.each([
    ["ABAAA", [400, 801, 500], true],
    ["ABAAA", [400, 800, 500], false],
    ["ABAAA", [500, 99, 400], true],
    ["ABAAA", [500, 100, 400], false],
    ["AABAA", [100, 400, 900, 400], true],
    ["ABAAAA", [400, 900, 400], false],
    ["ABAACA", [400, 900, 600, 600, 1000, 600], true],
    ["ABAACA", [400, 700, 600, 600, 1000, 600], false],
  ])(
    "in the order %s with the temperatures %j: %p",
    (values, temperatures, expected) => {
      expect(detectGroups(values, { temperatures }).hasSeparateSeries).toBe(
        expected,
      );
    },
  );
});

describe("a column may name devices", () => {
  test.each([
    ["AABB", [400, 400, 501, 501], true],
    ["AABB", [501, 501, 400, 400], true],
    ["AABB", [400, 400, 500, 500], false],
    ["AABB", [100, 400, 700, 700], false],
    ["AABBCC", [400, 400, 400, 400, 900, 900], false],
  ])(
    "with the statuses %s and the temperatures %j: %p",
    (values, temperatures, expected) => {
      expect(
        detectGroups(values, { temperatures, isStatus: true }).mayNameDevices,
      ).toBe(expected);
    },
  );

  test.each([
    ["121", 20, true],
    ["121", 19, false],
    ["010", 20, false],
  ])(
    "with the numbers %s in blocks of %p rows: %p",
    (digits, rowCount, expected) => {
      const values = [...digits].flatMap((digit) =>
        repeatValue(digit, rowCount),
      );
      expect(detectGroups(values).mayNameDevices).toBe(expected);
    },
  );

  test.each([
    ["AA11AA", true],
    ["221122", false],
    ["1122", true],
    ["AAB", true],
    ["AABC", false],
  ])("with the values %s: %p", (values, expected) => {
    expect(detectGroups(values).mayNameDevices).toBe(expected);
  });

  test("with one name among empty cells", () => {
    const values = repeatValue("", 50).with(20, "Van");
    expect(detectGroups(values).mayNameDevices).toBe(true);
  });

  test.each([
    [200, true],
    [201, false],
  ])("with %p names: %p", (count, expected) => {
    const values = range(count).flatMap((index) =>
      repeatValue(`Van ${index}`, 3),
    );
    expect(detectGroups(values).mayNameDevices).toBe(expected);
  });
});

test.each(
  "OK Normal Good Alarm Alert Warning Error High Low On Off Open Closed Pass Fail Y N Yes No True False NaN N/A Null None".split(
    " ",
  ),
)("%p names no device, although it takes turns with empty cells", (value) => {
  expect(detectGroups([value, "", value, ""]).mayNameDevices).toBe(false);
});

test.each(["Lower", "Salon"])(
  "%p is a name, although it contains a status",
  (value) => {
    expect(detectGroups([value, "", value, ""]).mayNameDevices).toBe(true);
  },
);

test("rows without a temperature form no group", async () => {
  const rows = ["A;4.5", "A;4.5", "B;", "B;"].map(
    (cells, minute) => `2025-01-20 10:0${minute};${cells}`,
  );
  expect(
    (await inspectLog(["Time;Shelf;Temp (°C)", ...rows])).questions,
  ).toEqual([]);
});

test("the question shows a column's first three names", () => {
  expect(
    detectGroups(["", " A ", "A", "B", "C", "D"]).describeColumn().examples,
  ).toEqual(["A", "B", "C"]);
});

test.each([
  ["At", "14:30"],
  ["At", "2025-03-14 14:30"],
  ["Due date", "2025-03-14"],
  ["Shelf (°C)", "4"],
  ["Battery", "87 %"],
  ["RSSI", "-70"],
  ["Pressure", "990"],
  ["Voltage", "3.1"],
])("a column named %p that holds %p cannot name devices", (name, cell) => {
  expect(findDeviceCandidates(buildColumns(name, cell))).toEqual([]);
});

test.each([
  ["Pressure", ["A1"], 2],
  ["Pressure", ["1A"], 2],
  ["Pressure", ["1", "A"], 2],
  ["Radio", ["C1:00:AB"], 2],
  ["Sensor", ["1.5"], 2],
  ["Wing", ["A1.5"], 2],
  ["Wing", ["1.5 north wing"], 2],
  ["Wing", ["1", "1.5"], 20],
])(
  "in a column named %p that holds %j, a device needs %p rows",
  (name, cells, minGroupSize) => {
    expect(findDeviceCandidates(buildColumns(name, ...cells))).toMatchObject([
      { name, minGroupSize },
    ]);
  },
);

test("a column without a name is called by its number", () => {
  expect(findDeviceCandidates(buildColumns("Hour;", "14;Van"))).toMatchObject([
    { name: "2" },
  ]);
});

test.each([
  ["Gerätename", ["Van"], [0]],
  ["Nombre del sensor", ["Van"], [0]],
  ["Sensor", ["1", "Van"], [0]],
  ["Sensor", ["1A", "2A"], [0]],
  ["Sensor", ["4", "4", "4.5", "4.5"], []],
])(
  "a column named %p that holds %j gives the device columns %j",
  (name, cells, expected) => {
    expect(findDeviceIndexes(buildColumns(name, ...cells))).toEqual(expected);
  },
);

describe("beside a known device column", () => {
  const buildLines = (name) => [
    `Time;Site;${name};Temp (°C)`,
    ...["10:00", "10:10"].flatMap((time) =>
      [" North ;A", " North ;B", "South;A"].map(
        (labels) => `2025-01-20 ${time};${labels};4.5`,
      ),
    ),
  ];
  const LABELS = [
    ["North", "A"],
    ["North", "B"],
    ["South", "A"],
  ];

  test.each(["Sensor", "Shelf"])(
    "a column named %p splits each of its devices",
    async (name) => {
      const { channels } = await inspectLog(buildLines(name));
      expect(channels.map(({ deviceLabels }) => deviceLabels)).toEqual(LABELS);
    },
  );

  test("the column in question is not listed as unread", async () => {
    expect((await inspectLog(buildLines("Shelf"))).ignoredColumns).toEqual([]);
  });
});

test("an unplugged second probe does not hide a device column", async () => {
  const rows = ["10:00", "10:10"].flatMap((time) =>
    ["A", "B"].map((shelf) => `2025-01-20 ${time};${shelf};4.5;`),
  );
  expect(
    (await inspectLog(["Time;Shelf;Temp 1 (°C);Temp 2 (°C)", ...rows]))
      .questions,
  ).toEqual(["deviceColumn"]);
});

describe("with two unknown columns that name a device together", () => {
  const LINES = [
    "Time;Building;Shelf;Temp (°C)",
    ...range(5).flatMap((minute) =>
      ["North;A;4.5", "North;B;5.5", "South;A;6.5", "South;B;7.5"].map(
        (cells) => `2025-01-20 10:0${minute};${cells}`,
      ),
    ),
  ];

  test.each([
    [{}, "Shelf"],
    [{ 2: true }, "Building"],
  ])(
    "the answers %j lead to a question about %p",
    async (deviceColumns, name) => {
      const { doubtfulColumn } = await inspectLog(LINES, { deviceColumns });
      expect(doubtfulColumn).toMatchObject({ name });
    },
  );

  test("rows that conflict after the last answer refuse the file", async () => {
    const deviceColumns = { 1: true, 2: false };
    expect(await readRefusal(LINES, { deviceColumns })).toMatchObject({
      cause: "conflict",
    });
  });
});

test("the question is about the column that changes whenever the times start again", async () => {
  const rows = ["North;A", "North;B", "South;C"].flatMap((labels) =>
    range(3).map((minute) => `2025-01-20 10:0${minute};${labels};4.5`),
  );
  const { doubtfulColumn } = await inspectLog([
    "Time;Building;Shelf;Temp (°C)",
    ...rows,
  ]);
  expect(doubtfulColumn).toMatchObject({ name: "Shelf" });
});

test.each([
  ["most rows", true, [..."11111", ...repeatValue("", 3)]],
  ["a few rows", false, [..."11111", ...repeatValue("", 30)]],
  [
    "a block and a few rows",
    true,
    [...repeatValue("1", 20), ..."22", ...repeatValue("", 30)],
  ],
])("numbers that fill %s may name devices: %p", (_rows, expected, values) => {
  expect(detectGroups(values).mayNameDevices).toBe(expected);
});

test("the question is about the column whose values take turns", async () => {
  const { doubtfulColumn } = await inspectLog([
    "Time,Temp (°C),Crew,Box",
    ...range(8).map(
      (minute) =>
        `2025-01-20 10:0${minute},4.5,${minute < 4 ? "Ann" : "Bob"},${minute % 2 ? "Red" : "Blue"}`,
    ),
  ]);
  expect(doubtfulColumn.name).toBe("Box");
});
