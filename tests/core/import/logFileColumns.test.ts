import { ALL_CSV_COLUMNS } from "@/constants/export";
import { createCsvEncoder } from "@/service/export/csvEncoder";
import {
  formatIsoTime,
  inspectLog,
  readChannels,
  readLogRecords,
  readRefusal,
} from "@/tests/support/logFiles";

const TIME = "2025-01-20T10:00:00Z";
const LATER_TIME = "2025-01-20T10:05:00Z";

test.each([
  ["Temperature (°F);Humidity", "41;55"],
  ["Temperatur [K];rel. Feuchte [%rF]", "278,15;55"],
  ["Température ℃;Humidité", "5,00;55"],
  ["Humedad (%);Temperatura (ºC)", "55;+5"],
  ['"Dew point\n(°F)";"Temp\n(°F)";"RH\n(%)"', "26;41;55"],
  ["°C;%RH", "5;55"],
  ["tempF;RH", "4.1E+01;55"],
  ["T/°C;RH/%;set/%", "5;55;50"],
  ["Fridge;Air", "41.0 °F;55 %RH"],
  ["Fahrenheit;Celsius;Humidity", "41.1;5;55"],
  ["TP357 Temperature (°C);TP357 Humidity", "5;55"],
  ["Unit 1 temperature;Unit 1 dew point;RH", "5.0 °C;1.0 °C;55"],
  ["Unit;Value;Humidity", "F;41;55"],
  ["Temperature;Humidity;Temperature unit", "41;55;Fahrenheit"],
  ["Value;Unit;Value;Unit", "5;Degree C;55;%RH"],
  ["Ch1_Value;Ch1_Unit;Ch2_Value;Ch2_Unit", "55;%RH;41;Degree F"],
  ["Temperature, *F, Lab;RH, %, Lab", "41;55"],
  ["High Res. Temp. (°C);U.R. (%)", "5;55"],
  ["Temp (°C) 10 min average;H.R. (%)", "5;55"],
  ["온도(°C);습도(%)", "5;55"],
  ["Dew point;Temperature;Humidity\n;°F;°F;%", "26;41;55"],
  ["Temp (C);Battery (%);Abs Humidity;Humidity", "5;90;3.7;55"],
])("%p above %p is 5 °C and 55 percent", async (names, cells) => {
  const channels = await readChannels([`Time;${names}`, `${TIME};${cells}`]);
  expect(channels.map(({ records }) => records)).toEqual([[[TIME, 500, 5500]]]);
});

test.each([
  "Dew Point (°C)",
  "DewPoint_C",
  "Taupunkttemperatur",
  "Point de rosée (°C)",
  "Punto de rocío (°C)",
  "Heat Index (°F)",
  "Feels like (°C)",
  "Min Temp (°C)",
  "TempMax",
  "High alarm (°C)",
  "Temperature threshold",
  "Solltemperatur",
  "Temperatursollwert",
  "Dauwpuntstemperatuur",
  "Temperatura massima",
  "Kanal 3 [°Ctd]",
  "TP [°C]",
])("%p is not a temperature", async (name) => {
  expect(await readRefusal([`Time,${name}`, `${TIME},4.5`])).toEqual({
    cause: "noTemperature",
    line: 1,
  });
});

test.each([
  ["UTF-8 with a byte-order mark", (text) => Buffer.from(`\ufeff${text}`)],
  ["UTF-16LE", (text) => Buffer.from(`\ufeff${text}`, "utf16le")],
  ["UTF-16BE", (text) => Buffer.from(`\ufeff${text}`, "utf16le").swap16()],
  ["Windows-1252", (text) => Buffer.from(text, "latin1")],
])("a file in %s is read", async (_name, encodeText) => {
  const text = `Heure;Point de rosée °F;Température °F\r\n${TIME};30;41\r\n`;
  const channels = await readChannels(encodeText(text));
  expect(channels.map(({ records }) => records)).toEqual([[[TIME, 500, null]]]);
});

test.each(["-1.5", "\u22121,5", "(1.5)", "1.5-", "-1.495"])(
  "%p is -1.5 °C",
  async (cell) => {
    expect(await readLogRecords(["Time;Temp (C)", `${TIME};${cell}`])).toEqual([
      [TIME, -150, null],
    ]);
  },
);

describe("the unit", () => {
  const buildLines = (title) => [title, "Time,Temp", `${TIME},41.0`];

  test("is taken from the lines above the header", async () => {
    expect(
      await inspectLog(buildLines("All values in Fahrenheit")),
    ).toMatchObject({ unit: "F", questions: [] });
  });

  test.each(["Report", "(c) Acme", "Range: 70 °C or 158 °F"])(
    "is asked below the title %p",
    async (title) => {
      expect((await inspectLog(buildLines(title))).questions).toEqual(["unit"]);
    },
  );

  test("can be changed although the file states one", async () => {
    expect(await readLogRecords(buildLines("Unit: C"), { unit: "F" })).toEqual([
      [TIME, 500, null],
    ]);
  });

  test("must be answered before the file is read", async () => {
    await expect(readLogRecords(buildLines("Report"))).rejects.toThrow(
      "questions=[unit]",
    );
  });
});

test.each(["Temperature (0.1°C)", "Temp x10 (°C)", "T [1/100 °C]"])(
  "whole numbers under %p are refused",
  async (name) => {
    expect(await readRefusal([`Time,${name}`, `${TIME},45`])).toEqual({
      cause: "unreadableValue",
      line: 2,
    });
  },
);

test.each([
  ["in quotes", (line) => `"${line}"`],
  ["before empty cells", (line) => `${line};;`],
])("lines that a spreadsheet saved %s are read", async (_name, resaveLine) => {
  const lines = ["Time,Temp (C),RH", `${TIME},4.5,55`].map(resaveLine);
  expect(await readLogRecords(lines)).toEqual([[TIME, 450, 5500]]);
});

describe("a table with one quantity a row", () => {
  test("gives only the entities that are temperatures", async () => {
    const lines = [
      "entity_id,state,last_changed",
      `sensor.fridge_humidity,55,${TIME}`,
      `sensor.fridge_temperature,4.5,${TIME}`,
      `sensor.temperature_humidity_sensor_signal,-60,${TIME}`,
    ];
    expect(await readChannels(lines, { unit: "C" })).toMatchObject([
      {
        deviceLabels: ["sensor.fridge_temperature"],
        records: [[TIME, 450, null]],
      },
    ]);
  });

  test("gives no dew point, although that is in °C", async () => {
    const lines = [
      "Time,Measurement,Value,Unit",
      `${TIME},Dew point,1.5,°C`,
      `${LATER_TIME},Air,4.5,°C`,
    ];
    expect(await readLogRecords(lines)).toEqual([[LATER_TIME, 450, null]]);
  });
});

test("row numbers under a logger's name are not a temperature", async () => {
  const { channels } = await inspectLog([
    "Temp 1,Time,Celsius",
    `1,${TIME},4.5`,
    `2,${LATER_TIME},4.5`,
  ]);
  expect(channels.map(({ columnName }) => columnName)).toEqual(["Celsius"]);
});

test("names above a row of units tell a dew point from a temperature", async () => {
  const { channels } = await inspectLog([
    ",Dew point,Air",
    "Time,°C,°C",
    `${TIME},1.5,4.5`,
  ]);
  expect(channels.map(({ columnName }) => columnName)).toEqual(["Air °C"]);
});

test("columns that only their cells' units identify may have an empty cell", async () => {
  expect(
    await readLogRecords([
      "Time,Fridge,Air",
      `${TIME},4.5 °C,`,
      `${LATER_TIME},5.0 °C,55 %RH`,
      "2025-01-20T10:10:00Z,,55 %RH",
    ]),
  ).toEqual([
    [TIME, 450, null],
    [LATER_TIME, 500, 5500],
  ]);
});

test.each([
  ["no quote", ["Site A;Lab"]],
  ["a quote 21 lines above", ['Rack 19";Lab', ...Array(20).fill("")]],
])(
  "an inch mark in the header does not join it to a title with %s",
  async (_description, titleLines) => {
    expect(
      await readLogRecords([
        ...titleLines,
        'Time;Temp (C);Shelf 19"',
        `${TIME};4.5;2`,
      ]),
    ).toEqual([[TIME, 450, null]]);
  },
);

test("a column without a name is not listed as ignored", async () => {
  const { ignoredColumns } = await inspectLog([
    "Time,,Temp (C),Door",
    `${TIME},,4.5,closed`,
  ]);
  expect(ignoredColumns).toEqual(["Door"]);
});

test("humidity that may be a fraction is left out", async () => {
  expect(
    (await inspectLog(["Time,Temp (C),Humidity", `${TIME},4.5,0.55`]))
      .ignoredColumns,
  ).toEqual(["Humidity"]);
});

test("each temperature column is a channel, with the humidity of the same name", async () => {
  const channels = await readChannels([
    "Time,Indoor Temp (C),Outdoor Temp (C),Outdoor Humidity,Indoor Humidity",
    `${TIME},21.5,3.5,90,40`,
  ]);
  expect(channels).toMatchObject([
    { columnName: "Indoor Temp (C)", records: [[TIME, 2150, 4000]] },
    { columnName: "Outdoor Temp (C)", records: [[TIME, 350, 9000]] },
  ]);
});

test("neither a row id nor a status splits a log into devices", async () => {
  const { channels } = await inspectLog([
    "Id,Time,Temp (C),Sensor status",
    `7,${TIME},4.5,OK`,
    `9,${LATER_TIME},9.5,Alarm`,
  ]);
  expect(channels).toMatchObject([{ deviceLabels: [], recordCount: 2 }]);
});

test.each([
  ["C", null],
  ["F", null],
  ["C", { decimalSeparator: "," }],
  ["F", { decimalSeparator: "." }],
])(
  "Dewline's CSV of two devices in °%s (spreadsheet: %j) is read back across a clock change",
  async (unit, spreadsheet) => {
    const encoder = createCsvEncoder({
      unit,
      spreadsheet,
      columns: ALL_CSV_COLUMNS,
    });
    const devices = [
      { name: '-80, "east"', deviceId: "A1" },
      { name: "Lab; 2", deviceId: "B2" },
    ];
    const times = [0, 1800, 3600, 5400].map(
      (seconds) => Date.parse("2026-10-25T00:00Z") / 1000 + seconds,
    );
    const rows = times.flatMap((time) =>
      devices.map((device, index) =>
        encoder.createRowEncoder(device)(time, index - 1851, 4620, 90),
      ),
    );
    const channels = await readChannels(
      [encoder.header, ...rows, ""].join(encoder.newline),
    );
    expect(channels).toMatchObject(
      devices.map(({ name, deviceId }, index) => ({
        deviceLabels: [name, deviceId],
        records: times.map((time) => [formatIsoTime(time), index - 1851, 4620]),
      })),
    );
  },
);

test("the spreadsheet format of version 1.0 is read", async () => {
  const text =
    "\ufefftimestamp_iso;device_name;device_id;temperature_C;humidity_pct;battery_pct\r\n2025-01-20T05:00:00-05:00;Freezer A;C1:00:00:00:00:01;-18,50;;\r\n";
  expect(await readLogRecords(text)).toEqual([[TIME, -1850, null]]);
});
