import { range, sort } from "d3-array";
import {
  formatIsoTime,
  inspectLog,
  readRefusal,
} from "@/tests/support/logFiles";

const START_TIME = Date.parse("2026-01-20T00:00Z") / 1000;
/** More than the rows from which the layout is detected. */
const ROW_COUNT = 150;

function buildDeviceRows(
  label,
  celsius,
  { offsetSeconds = 0, stepSeconds = 300 } = {},
) {
  return range(ROW_COUNT).map((index) => [
    START_TIME + offsetSeconds + index * stepSeconds,
    label,
    celsius,
  ]);
}

function buildLines(columnName, rows) {
  return [
    `Time,${columnName},Temp (°C)`,
    ...rows.map(([time, ...cells]) => [formatIsoTime(time), ...cells].join()),
  ];
}

const sortByTime = (rows) => sort(rows, ([time]) => time);

const ARRANGEMENTS = {
  "share their times": (first, second) =>
    sortByTime([...buildDeviceRows(first, 4), ...buildDeviceRows(second, -18)]),
  "take turns at the same temperature": (first, second) =>
    sortByTime([
      ...buildDeviceRows(first, 4),
      ...buildDeviceRows(second, 4, { offsetSeconds: 7 }),
    ]),
  "log at different intervals": (first, second) =>
    sortByTime([
      ...buildDeviceRows(first, 4),
      ...buildDeviceRows(second, -18, { offsetSeconds: 7, stepSeconds: 900 }),
    ]),
  "cover one period in two blocks": (first, second) => [
    ...buildDeviceRows(first, 4),
    ...buildDeviceRows(second, 4, { offsetSeconds: 7 }),
  ],
};

describe.each([
  ["Kühlgerät", "Links", "Rechts"],
  ["Enhet", "17", "23"],
  ["Cabinet", "Fridge", "-80 ULT"],
  ["Cabinet", "1.2.13", "1.2.14"],
  ["Temperature sensor", "T1", "T2"],
  ["Temp probe ID", "17", "23"],
  ["Humidity sensor", "A", "B"],
  ["Enhet", "1.1", "1.2"],
  ["Sensor", "1.1", "1.2"],
  ["Type", "Fridge", "Freezer"],
])("a column named %s, with %s and %s", (name, first, second) => {
  test.each(Object.keys(ARRANGEMENTS))(
    "is asked about when its devices %s",
    async (arrangement) => {
      const rows = ARRANGEMENTS[arrangement](first, second);
      expect(await inspectLog(buildLines(name, rows))).toMatchObject({
        questions: ["deviceColumn"],
        doubtfulColumn: { index: 1, name, examples: [first, second] },
      });
    },
  );
});

describe("two names that follow each other in time", () => {
  const lines = buildLines("Cabinet", [
    ...buildDeviceRows("Left", 4),
    ...buildDeviceRows("Right", 5, { offsetSeconds: 86_400 }),
  ]);

  test("are asked about", async () => {
    expect((await inspectLog(lines)).questions).toEqual(["deviceColumn"]);
  });

  test.each([
    [true, [{ deviceLabels: ["Left"] }, { deviceLabels: ["Right"] }]],
    [false, [{ deviceLabels: [], recordCount: 2 * ROW_COUNT }]],
  ])("follow the answer %p", async (isDevice, channels) => {
    expect(
      await inspectLog(lines, { deviceColumns: { 1: isDevice } }),
    ).toMatchObject({ questions: [], channels });
  });
});

test.each([
  ["Enhet", ["17", "23"]],
  ["Enhet", ["0", "1"]],
  ["Enhet", ["2.1", "2.10"]],
  ["Room", ["-1.04", "-1.05"]],
  ["Enhet", ["1", "2", "1"]],
  ["Unit", ["1", "2"]],
  ["Unit", ["Left", "Right"]],
])(
  "a column %s is asked about when %j follow each other at one temperature",
  async (name, labels) => {
    const rows = labels.flatMap((label, index) =>
      buildDeviceRows(label, 4, { offsetSeconds: index * ROW_COUNT * 300 }),
    );
    expect(await inspectLog(buildLines(name, rows))).toMatchObject({
      questions: ["deviceColumn"],
      doubtfulColumn: { name },
    });
  },
);

test("a column named like a status is asked about when the temperature jumps between its values", async () => {
  const lines = buildLines("Type", [
    ...buildDeviceRows("Fridge", 4),
    ...buildDeviceRows("Freezer", -18, { offsetSeconds: 86_400 }),
  ]);
  expect((await inspectLog(lines)).questions).toEqual(["deviceColumn"]);
});

test("devices that share their times are refused as one sensor", async () => {
  const lines = buildLines(
    "Cabinet",
    ARRANGEMENTS["share their times"]("Left", "Right"),
  );
  expect(
    await readRefusal(lines, { deviceColumns: { 1: false } }),
  ).toMatchObject({ cause: "conflict" });
});

test.each([
  ["Ergebnis", (index) => (index % 2 ? "OK" : "Alarm")],
  ["Event", (index) => (index % 50 ? "Logged" : "Door opened")],
  ["Compressor", (index) => Math.floor(index / 6) % 2],
  ["PM2.5", (index) => Math.round(5 + 3 * Math.sin(index ** 2))],
  ["Page", (index) => Math.floor(index / 50)],
  ["Defrost", (index) => Math.floor(index / 50) % 2],
  ["Pressure", (index) => 1012 + Math.floor(index / 50)],
  ["Bewegungen", (index) => (index < 6 ? Math.floor(index / 2) : "-")],
  ["Level", (index) => 10 + (Math.floor(index / 10) % 3)],
  ["Mode", (index) => (index < 75 ? "Day" : "Night")],
  ["Weekday", (index) => (index < 100 ? "Tue" : "Wed")],
  ["Reference", (index) => `row-${index}`],
  ["Host Connected", (index) => (index === 40 ? "Logged" : "")],
  ["Action taken", (index) => ({ 30: "Defrosted", 110: "Restocked" })[index]],
  ["Charge (%)", (index) => 90 - Math.floor(index / 50)],
  ["Akku", (index) => 90 - Math.floor(index / 50)],
  ["Elapsed", (index) => Math.floor(index / 50)],
  ["Result", (index) => (index < 100 ? "Pass" : "Fail")],
])("one sensor's column %s raises no question", async (name, getCell) => {
  const rows = buildDeviceRows("", 0).map(([time], index) => [
    time,
    getCell(index),
    (5 + Math.sin(index / 2)).toFixed(1),
  ]);
  expect((await inspectLog(buildLines(name, rows))).questions).toEqual([]);
});

test("a column that only describes each known device raises no question", async () => {
  const rows = ARRANGEMENTS["share their times"]("A,Model X", "B,Model Y");
  expect(
    (await inspectLog(buildLines("Sensor,Product", rows))).questions,
  ).toEqual([]);
});

test.each([
  ["by 1 °C", [4, 5]],
  ["and back", [4, 12, 4]],
])(
  "a status with which the temperature steps %s raises no question",
  async (_description, temperatures) => {
    const rows = temperatures.flatMap((celsius, index) =>
      buildDeviceRows(celsius === 4 ? "Cooling" : "Idle", celsius, {
        offsetSeconds: index * ROW_COUNT * 300,
      }),
    );
    expect((await inspectLog(buildLines("Mode", rows))).questions).toEqual([]);
  },
);

test("of two columns, the one whose values take turns is asked about first", async () => {
  const rows = ARRANGEMENTS["share their times"]("17", "23").map(
    ([time, ...cells], index) => [
      time,
      index < ROW_COUNT ? "Ann" : "Bo",
      ...cells,
    ],
  );
  expect(
    (await inspectLog(buildLines("Operator,", rows))).doubtfulColumn,
  ).toMatchObject({ name: "3" });
});

describe.each(["Logger", "Cabinet"])("a mostly empty column %s", (name) => {
  /** Two devices at one temperature, the second a day after the first. */
  function buildBlocks(getCell) {
    return ["Left", "Right"].flatMap((label, block) =>
      buildDeviceRows(label, 4, { offsetSeconds: block * 86_400 }).map(
        ([time], index) => [time, getCell(label, index), 4],
      ),
    );
  }
  const emptyLines = buildLines(
    name,
    buildBlocks(() => ""),
  );

  describe.each([
    [
      "each device in its first row",
      buildLines(
        name,
        buildBlocks((label, index) => (index ? "" : label)),
      ),
      ["Left", "Right"],
    ],
    [
      "the device at the top of each page",
      buildLines(
        name,
        buildBlocks((label, index) => (index % 50 ? "" : label)),
      ),
      ["Left", "Right"],
    ],
    [
      "only the second device",
      buildLines(
        name,
        buildBlocks((label) => (label === "Left" ? "" : label)),
      ),
      ["", "Right"],
    ],
    [
      "a device in a row of its own",
      emptyLines.toSpliced(1 + ROW_COUNT, 0, ",Right,"),
      ["", "Right"],
    ],
  ])("that names %s", (_description, lines, labels) => {
    test("is asked about", async () => {
      expect((await inspectLog(lines)).questions).toEqual(["deviceColumn"]);
    });

    test("gives each device all of its rows", async () => {
      const { channels } = await inspectLog(lines, {
        deviceColumns: { 1: true },
      });
      expect(channels).toMatchObject(
        labels.map((label) => ({
          deviceLabels: [label],
          recordCount: ROW_COUNT,
        })),
      );
    });
  });

  test("keeps a named hourly device apart from an unnamed one between its rows", async () => {
    const rows = sortByTime([
      ...buildDeviceRows("Left", -18, { stepSeconds: 3600 }),
      ...buildDeviceRows("", 4, { offsetSeconds: 7 }),
    ]);
    expect((await inspectLog(buildLines(name, rows))).channels).toMatchObject([
      { deviceLabels: ["Left"], maxTemperature: -1800 },
      { deviceLabels: [""], minTemperature: 400 },
    ]);
  });

  test("does so when the named device starts after the sampled rows", async () => {
    const rows = sortByTime([
      ...buildDeviceRows("", 4),
      ...buildDeviceRows("Left", -18, { offsetSeconds: 110 * 300 + 7 }),
    ]);
    expect((await inspectLog(buildLines(name, rows))).channels).toMatchObject([
      { deviceLabels: [""], recordCount: ROW_COUNT },
      { deviceLabels: ["Left"], maxTemperature: -1800 },
    ]);
  });

  describe.each([
    [
      "at times of its own",
      "Left",
      sortByTime([
        ...buildDeviceRows("", 4),
        ...buildDeviceRows("Left", 4, {
          offsetSeconds: 3007,
          stepSeconds: 15_000,
        }).slice(0, 3),
      ]),
    ],
    ...[
      ["from the first row", "Left", 0],
      ["from a later row", "Left", 10],
      ["by a number", "17", 10],
    ].map(([description, label, firstIndex]) => [
      description,
      label,
      buildDeviceRows("", 4).map((row, index) =>
        index % 50 === firstIndex ? [row[0], label, -18] : row,
      ),
    ]),
  ])("that names a rare device %s", (_description, label, rows) => {
    test("is asked about", async () => {
      expect((await inspectLog(buildLines(name, rows))).questions).toEqual([
        "deviceColumn",
      ]);
    });

    test("gives that device only its own rows", async () => {
      const { channels } = await inspectLog(buildLines(name, rows), {
        deviceColumns: { 1: true },
      });
      expect(
        channels.find(({ deviceLabels }) => deviceLabels[0] === label)
          .recordCount,
      ).toBe(3);
    });
  });

  test("is asked about when the temperature jumps at its only name", async () => {
    const rows = [
      ...buildDeviceRows("", 4),
      [START_TIME + 86_100, "Right", -18],
      ...buildDeviceRows("", -18, { offsetSeconds: 86_400 }),
    ];
    expect((await inspectLog(buildLines(name, rows))).questions).toEqual([
      "deviceColumn",
    ]);
  });
});

test("names in rows of their own are headings however often they change", async () => {
  const [header, ...rowLines] = buildLines("Cabinet", buildDeviceRows("", 4));
  const lines = rowLines.flatMap((line, index) =>
    index % 5 ? line : [index % 10 ? ",Right," : ",Left,", line],
  );
  expect((await inspectLog([header, ...lines])).questions).toEqual([
    "deviceColumn",
  ]);
});

test("a column that would give too many channels is still asked about", async () => {
  const rows = range(600).map((index) => [
    START_TIME + index * 300,
    index % 150,
    4,
    5,
  ]);
  const lines = buildLines("Enhet,Core temp (°C)", rows);
  expect((await inspectLog(lines)).questions).toEqual(["deviceColumn"]);
});

test("devices are asked about although the first temperature column is empty", async () => {
  const rows = ARRANGEMENTS["log at different intervals"]("Left,", "Right,");
  const lines = buildLines("Cabinet,Probe temp (°C)", rows);
  expect((await inspectLog(lines)).questions).toEqual(["deviceColumn"]);
});

test("spaces around a device's name do not make a second device", async () => {
  const rows = buildDeviceRows("Fridge", 4).with(0, [START_TIME, "Fridge ", 4]);
  expect((await inspectLog(buildLines("Sensor", rows))).channels).toMatchObject(
    [{ deviceLabels: ["Fridge"], recordCount: ROW_COUNT }],
  );
});

test("devices that are named like temperatures are kept apart", async () => {
  const rows = ARRANGEMENTS["log at different intervals"]("4°C", "-20 °C");
  expect(
    (await inspectLog(buildLines("Location", rows))).channels,
  ).toMatchObject([
    { deviceLabels: ["4°C"], minTemperature: 400 },
    { deviceLabels: ["-20 °C"], maxTemperature: -1800 },
  ]);
});

test("a location named WEST is no time zone", async () => {
  const lines = ["Time,Location,Temp (°C)", "2026-07-20 10:00,WEST,4.5"];
  expect((await inspectLog(lines)).timeZone).toEqual({ kind: "phone" });
});

test("a no-break space in a device's name does not make a second device", async () => {
  const rows = buildDeviceRows("Van 1", 4).with(0, [
    START_TIME,
    "Van\u00a01",
    4,
  ]);
  expect((await inspectLog(buildLines("Sensor", rows))).channels).toHaveLength(
    1,
  );
});

test("a column named like a device is asked about for one rare number", async () => {
  const rows = sortByTime([
    ...buildDeviceRows("", 4),
    [START_TIME + 3007, "17", 4],
  ]);
  expect((await inspectLog(buildLines("Logger", rows))).questions).toEqual([
    "deviceColumn",
  ]);
});
