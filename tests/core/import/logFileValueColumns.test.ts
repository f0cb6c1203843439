import { range } from "d3-array";
import { findChannelColumns } from "@/service/import/layout/channelColumns";
import {
  findTemperatureColumns,
  mayHoldLateReadings,
} from "@/service/import/layout/quantityColumns";
import { isTemperatureLabel } from "@/service/import/layout/rowLabels";
import { createValueReaders } from "@/service/import/rows/valueReaders";
import {
  buildColumns,
  formatIsoTime,
  inspectLog,
  readRefusal,
} from "@/tests/support/logFiles";

const findChannels = (...lines) =>
  findChannelColumns(buildColumns(...lines), []);

test.each([
  "Frost point",
  "Dauwpunt",
  "Humidex",
  "Wind chill",
  "Wet bulb",
  "MKT",
  "Highest",
  "Delta",
  "Target",
  "Calibration",
  "CPU",
])("a column named %p in °C is no reading", (name) => {
  expect(findChannels(`${name} (°C)`, "4.5")).toEqual([]);
});

test.each(
  "Value Reading State Wert Messwert Valeur Valor Valore Waarde".split(" "),
)("a column named %p is read beside a unit", (name) => {
  expect(findChannels(`${name};Unit`, "277.5;K")).toMatchObject([
    { temperatureIndex: 0, unitIndex: 1 },
  ]);
});

test.each([
  ["Raw value;Unit", "4.5;°C"],
  ["Value before;Unit", "4.5;°C"],
  ["Value;Unit", "4.5;4C"],
  ["Temp/Humidity", "4.5"],
  ["Level", "45.5%"],
])("the columns %p with %p hold no temperature", (header, row) => {
  expect(findChannels(header, row)).toEqual([]);
});

test.each([
  "entity_id",
  "Field",
  "Metric",
  "Parameter",
  "Quantity",
  "Variable",
])("a column named %p says what each value is", (name) => {
  expect(findChannels(`${name};Value`, "pressure;990")).toMatchObject([
    { quantityIndex: 0 },
  ]);
});

test.each([
  [
    "a column that names temperatures says what each value is",
    ["Oil field;Field notes;Kind;Value", "a;b;temperature;4.5"],
    [{ quantityIndex: 2 }],
  ],
  [
    "a named temperature leaves a Value column unread",
    ["Temp (°C);Note;Value;Unit", "4.5;a;8;°C"],
    [{ temperatureIndex: 0, unitIndex: null }],
  ],
  [
    "a unit column applies if any of its rows is a temperature",
    ["Value;Unit", "50;%", "4.5;°C"],
    [{ unitIndex: 1, humidityIndex: null }],
  ],
  [
    "a unit column on the left overrides the header",
    ["Unit;Temp (°C)", "F;40"],
    [{ unitIndex: 0 }],
  ],
  [
    "a unit column on the right overrides the header",
    ["Note;Temp (°C);Unit", "a;40;F"],
    [{ unitIndex: 2 }],
  ],
  [
    "units can precede their values",
    ["Note;Unit;Value;Unit;Value", "a;°C;4.5;%;50"],
    [{ temperatureIndex: 2, unitIndex: 1, humidityIndex: 4 }],
  ],
  [
    "a second value in volts is no humidity",
    ["Value;Unit;Value;Unit", "4.5;°C;3.1;V"],
    [{ humidityIndex: null }],
  ],
  [
    "a humidity goes only with the temperature of its name",
    ["Indoor temp;Outdoor temp;Outdoor humidity", "20.5;4.5;50"],
    [{ humidityIndex: null }, { humidityIndex: 2 }],
  ],
  [
    "whole degrees are no row numbers",
    ["Temp 1;Temp 2", "4;4.5", "6;4.6"],
    [{ temperatureIndex: 0 }, { temperatureIndex: 1 }],
  ],
  [
    "fractions that rise by one are no row numbers",
    ["Temp 1;Temp 2", "4.5;4.5", "5.5;4.6"],
    [{ temperatureIndex: 0 }, { temperatureIndex: 1 }],
  ],
  [
    "the only temperature is read although it counts up",
    ["Temp", "4", "5"],
    [{ temperatureIndex: 0 }],
  ],
  [
    "kelvins beside degrees are a conversion",
    ["Temp (K);Temp (°C)", "277.65;4.5"],
    [{ temperatureIndex: 1 }],
  ],
  ["a unit can be spelled out", ["Temp Kelvin", "277.65"], [{ unit: "K" }]],
  [
    "a column known only by its unit comes last",
    ["Shelf (°C);°C", "9.5;4.5"],
    [{ temperatureIndex: 1 }, { temperatureIndex: 0 }],
  ],
])("%s", (_rule, lines, expected) => {
  expect(findChannels(...lines)).toMatchObject(expected);
});

test.each([
  ["Humidity", ["1", "0.45"], null],
  ["Humidity", ["1.01", "0.45"], 1],
  ["Humidity", [""], 1],
  ["Humidity pct", ["0.45"], 1],
  ["Humidity percent", ["0.45"], 1],
  ["Max humidity", ["50"], null],
  ["Temp/Humidity", ["50"], null],
  ["Channel 2 (%)", ["50"], 1],
  ["No 2 (%)", ["50"], 1],
  ["% open", ["50"], null],
  ["B", ["45 %rh"], 1],
])(
  "a column named %p with the cells %j gives the humidity index %p",
  (name, cells, humidityIndex) => {
    const rows = cells.map((cell) => `4.5;${cell}`);
    expect(findChannels(`Temp;${name}`, ...rows)).toMatchObject([
      { humidityIndex },
    ]);
  },
);

test.each([
  ["temperature", true],
  ["sensor.temperature_humidity_sensor_temperature", true],
  ["sensor.temperature_humidity_sensor_signal", false],
  ["humidity_at_temperature", false],
  ["target_temperature", false],
])(
  "without a unit, a row labelled %p is a temperature: %p",
  (label, expected) => {
    expect(isTemperatureLabel(label, false)).toBe(expected);
  },
);

test.each([
  "0.1 °C",
  "Temp_x10",
  "Temp tenths",
  "Temp Hundredths",
  "Temp Zehntel",
  "Temp milli°C",
  "Temp centi°C",
])(
  "whole numbers under %p are refused, also in a second column",
  async (name) => {
    const lines = [`Time;Air temp (°C);${name}`, "2025-03-14 14:30;4.5;45"];
    expect(await readRefusal(lines)).toEqual({
      cause: "unreadableValue",
      line: 2,
    });
  },
);

test("whole degrees centigrade are read", async () => {
  expect(
    await readRefusal(["Time;Temp centigrade", "2025-03-14 14:30;4"]),
  ).toBeNull();
});

test("one unquoted decimal comma among whole numbers refuses the file", async () => {
  const lines = [
    "Time,Temp (°C)",
    "2025-03-14 14:30,4",
    "2025-03-14 14:40,4,5",
  ];
  expect(await readRefusal(lines)).toEqual({ cause: "extraCells", line: 2 });
});

test("only the columns that give no time, device or value are listed as not read", async () => {
  const lines = [
    "Date;Time;AM/PM;Time zone;Sensor;Temp (°C); Note",
    "2025-03-14;02:30;PM;+01:00;Van;4.5;none",
  ];
  expect((await inspectLog(lines)).ignoredColumns).toEqual(["Note"]);
});

test.each(["ID", "name", "serial", "number", "no", "nr"])(
  "a column named Temp probe %s holds no temperature",
  (suffix) => {
    expect(findChannels(`Temp probe ${suffix}`, "7")).toEqual([]);
  },
);

test.each([
  ["Temp probe no 2", ["7"]],
  ["Temp probe ID (°C)", ["7"]],
  ["Temp serial", ["7"]],
  ["Temp probe", ["N/A"]],
  ["Temp probe", ["unplugged", "7"]],
])("a column named %p with the cells %j holds temperatures", (name, cells) => {
  expect(findChannels(name, ...cells)).toHaveLength(1);
});

test("a chosen unit applies only to the column that states none", async () => {
  const lines = ["Time;Temp 1 (°F);Temp 2", "2025-03-14 14:30;41.0;41.0"];
  expect((await inspectLog(lines, { unit: "C" })).channels).toMatchObject([
    { maxTemperature: 500 },
    { maxTemperature: 4100 },
  ]);
});

describe("a Probe temperature column with one word in its first 150 rows", () => {
  const firstTime = Date.parse("2025-03-14T00:00Z") / 1000;
  const inspectProbe = (word, laterCell) =>
    inspectLog(
      [
        "Time;Air temperature;Probe temperature",
        ...range(200).map(
          (index) =>
            `${formatIsoTime(firstTime + index * 60)};20.5;${index < 150 ? word : laterCell}`,
        ),
      ],
      { unit: "C" },
    );

  test("is read if readings follow", async () => {
    expect(await inspectProbe("Unplugged", "4.5")).toMatchObject({
      questions: [],
      channels: [
        { recordCount: 200, maxTemperature: 2050 },
        { recordCount: 50, maxTemperature: 450 },
      ],
    });
  });

  test.each(["Right", "17", "St. Anne"])(
    "is asked about if %p follows",
    async (name) => {
      expect((await inspectProbe("Left", name)).questions).toEqual([
        "deviceColumn",
      ]);
    },
  );
});

test.each([
  ["Value", "Door openings;12;"],
  ["Value", "Supply;207.6;mV"],
  ["Data", "Supply;207.6;mV"],
])("in a column named %p, %p is no temperature", async (name, cells) => {
  const { channels } = await inspectLog([
    "Alarm above 8 °C",
    `Time;Description;${name};Unit`,
    "2025-03-14 14:00;Temperature;4.5;°C",
    ...range(1, 6).map((minute) => `2025-03-14 14:0${minute};${cells}`),
  ]);
  expect(channels).toMatchObject([
    { maxTemperature: 450, skipped: [{ cause: "noReading", count: 5 }] },
  ]);
});

test.each([
  [
    ["Temp (°C);Probe", "4.5;5.5 °C"],
    [0, 1],
  ],
  [["Probe", "5 °C"], [0]],
])(
  "in %j, the column named like a device holds temperatures",
  ([header, row], expected) => {
    expect(
      findTemperatureColumns(buildColumns(header, row)).map(
        ({ index }) => index,
      ),
    ).toEqual(expected);
  },
);

test("a temperature column that is named like a device does not split the log", async () => {
  const { channels } = await inspectLog([
    "Time;Probe",
    "2025-01-20 10:00;4.5 °C",
    "2025-01-20 10:05;5.5 °C",
  ]);
  expect(channels).toMatchObject([{ recordCount: 2 }]);
});

test.each([
  ["Probe temperature", true],
  ["Probe humidity", true],
  ["Temp probe ID", false],
  ["Probe", false],
])("a word under %p may be followed by readings: %p", (name, expected) => {
  expect(mayHoldLateReadings(buildColumns(name, "Unplugged")[0])).toBe(
    expected,
  );
});

describe("after 3,000 rows of two unplugged probes", () => {
  const formatMinute = (minute) =>
    formatIsoTime(Date.parse("2025-01-20T00:00Z") / 1000 + minute * 60);
  const inspectLastLine = (line) =>
    inspectLog(
      [
        "Time;Air temperature;Left probe temperature;Right probe temperature",
        ...range(3000).map(
          (minute) => `${formatMinute(minute)};20.5;Unplugged;Unplugged`,
        ),
        line,
      ],
      { unit: "C" },
    );

  test("a reading of the second one is found", async () => {
    const { channels } = await inspectLastLine(
      `${formatMinute(3000)};20.5;Unplugged;4.5`,
    );
    expect(channels).toMatchObject([{ recordCount: 3001 }, { recordCount: 1 }]);
  });

  test("a number in a summary is no reading", async () => {
    const { ignoredColumns } = await inspectLastLine("Average;20.5;0.0;0.0");
    expect(ignoredColumns).toEqual([
      "Left probe temperature",
      "Right probe temperature",
    ]);
  });
});

test("a row of values that says unavailable and has no unit is a failed reading", () => {
  const { classifyMissingValue } = createValueReaders({
    quantityIndex: 0,
    temperatureIndex: 1,
    unitIndex: 2,
    humidityIndex: null,
    unit: null,
  });
  expect(
    classifyMissingValue(["sensor.fridge", "unavailable", ""], "noReading"),
  ).toBe("failed");
});
