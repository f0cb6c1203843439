import { range } from "d3-array";
import { listValueColumns } from "@/service/import/layout/rangeColumns";
import { batchCaches } from "@/service/import/readLogFile";
import {
  buildColumns,
  formatIsoTime,
  inspectLog,
  readRefusal,
} from "@/tests/support/logFiles";

/** The three columns under `names` hold 5, at least 1 and at most 12. */
async function readExtremes(names) {
  const { channels } = await inspectLog([
    `Time;${names}`,
    "2026-01-20 10:00;5.0;1.0;12.0",
    "2026-01-20 11:00;5.0;1.0;12.0",
    "2026-01-20 12:00;5.0;2.0;11.0",
  ]);
  return [channels[0].minTemperature, channels[0].maxTemperature];
}

test.each([
  "Avg Temp (°C);Min Temp (°C);Max Temp (°C)",
  "Temperatur Mittelwert °C;Temperatur Minimum °C;Temperatur Maximum °C",
  "temperature_mean_C;temperature_min_C;temperature_max_C",
  "Temperature avg (°C);Min (°C);Max (°C)",
  "Avg Temp;Min Temp (°C);Max Temp (°C)",
  "Temp 10 min avg (°C);Temp 10 min min (°C);Temp 10 min max (°C)",
  "Tavg (°C);Tmin (°C);Tmax (°C)",
  "AirTC_Avg Deg C Avg;AirTC_Min Deg C Min;AirTC_Max Deg C Max",
  "Durchschnittstemperatur °C;Tiefsttemperatur °C;Höchsttemperatur °C",
  "Temp. moy. (°C);Temp. mini (°C);Temp. maxi (°C)",
])("the extremes are read in place of the average in %s", async (names) => {
  expect(await readExtremes(names)).toEqual([100, 1200]);
});

test.each([
  ["a plain reading", "Temp (°C);Min Temp (°C);Max Temp (°C)"],
  ["another probe", "Avg Air Temp (°C);Min Core Temp (°C);Max Core Temp (°C)"],
  ["another unit", "Avg Temp (°C);Min Temp (°F);Max Temp (°F)"],
  ["another quantity", "Avg Temp (°C);Min RH;Max RH"],
  ["columns that do not bound it", "Avg Temp (°C);High (°C);Low (°C)"],
  ["columns that name no quantity", "Avg Temp (°C);Low;High"],
  ["limits", "Avg Temp (°C);Low Temp Limit (°C);High Temp Limit (°C)"],
])("the first column is read in a file with %s", async (_case, names) => {
  expect(await readExtremes(names)).toEqual([500, 500]);
});

test.each([
  ["Avg RH;Min RH;Max RH", 4, 5],
  ["Avg RH", 3, 3],
])(
  "beside a range, %s gives the humidity columns %p and %p",
  (names, lowIndex, highIndex) => {
    const columns = buildColumns(`Avg Temp;Min Temp;Max Temp;${names}`);
    expect(listValueColumns(columns[0], columns[3], columns)[0]).toMatchObject({
      humidityIndex: lowIndex,
      highIndexes: { humidityIndex: highIndex },
    });
  },
);

test("the preview keeps no ranges in memory", async () => {
  const { plan } = await inspectLog([
    "Time;Avg Temp (°C);Min Temp (°C);Max Temp (°C)",
    "2026-01-20 10:00;5.0;1.0;12.0",
  ]);
  expect(batchCaches.get(plan).isComplete).toBe(false);
});

test("a maximum is read beside an average that has no minimum", async () => {
  expect(await readExtremes("Avg Temp (°C);Voltage;Max Temp (°C)")).toEqual([
    500, 1200,
  ]);
});

test.each([
  "Temp (°C);Min Temp (°C);Max Temp (°C);Voltage",
  "Current (°C);Min Temp (°C);Max Temp (°C);Voltage",
  "Temp (°C);Min Temp (°C);Max Temp (°C);Avg Temp (°C)",
])("the extremes in %s are offered as a second channel", async (names) => {
  const { channels } = await inspectLog([
    `Time;${names}`,
    "2026-01-20 10:00;5.0;1.0;12.0;3.0",
  ]);
  expect(channels).toMatchObject([
    { maxTemperature: 500 },
    { maxTemperature: 1200, columnName: "Min Temp (°C) / Max Temp (°C)" },
  ]);
});

test("a constant minimum and maximum are limits, and do not hide the average", async () => {
  const { channels } = await inspectLog([
    "Time;Avg Temp (°C);Min Temp (°C);Max Temp (°C)",
    "2026-01-20 10:00;5.0;2.0;8.0",
    "2026-01-20 11:00;12.0;2.0;8.0",
  ]);
  expect(channels[0].maxTemperature).toBe(1200);
});

describe("after 200 rows with constant extremes", () => {
  async function readMaxima(buildCells, lastCells) {
    const firstTime = Date.parse("2026-01-20T00:00Z") / 1000;
    const { channels } = await inspectLog([
      "Time;Avg Temp (°C);Low (°C);High (°C)",
      ...[...range(200).map(buildCells), lastCells].map(
        (cells, minute) => `${formatIsoTime(firstTime + minute * 60)};${cells}`,
      ),
    ]);
    return channels.map(({ maxTemperature }) => maxTemperature);
  }

  test("limits do not hide the excursion of an average that was constant too", async () => {
    expect(await readMaxima(() => "5;2;8", "12;2;8")).toEqual([1200, 800]);
  });

  test("an excursion of the maximum shows in a second channel", async () => {
    expect(
      await readMaxima((index) => `5.${index % 2};4;6`, "5.5;4;14"),
    ).toEqual([550, 1400]);
  });
});

test.each(["SP", "Desired temperature", "Temperature setting", "Upper"])(
  "a constant column named %p is not the main temperature",
  async (name) => {
    const { channels } = await inspectLog([
      `Time;${name} (°C);Actual (°C)`,
      "2026-01-20 10:00;5.0;4.5",
      "2026-01-20 11:00;5.0;12.0",
    ]);
    expect(channels[0].columnName).toBe("Actual (°C)");
  },
);

test("a daily summary is not dated by the time of its minimum", async () => {
  const lines = [
    "Date;Avg Temp (°C);Min Temp (°C);Time of min;Max Temp (°C);Time of max",
    "2026-01-20;5.0;1.0;03:10;12.0;15:20",
  ];
  expect(await readRefusal(lines)).toEqual({
    cause: "unreadableTime",
    line: 2,
  });
});

test("two probes with equal column names keep their own extremes", async () => {
  const { channels } = await inspectLog([
    "Time;Avg (°C);Min (°C);Max (°C);Avg (°C);Min (°C);Max (°C)",
    "2026-01-20 10:00;5.0;4.0;6.0;5.0;1.0;12.0",
  ]);
  expect(channels).toMatchObject([
    { maxTemperature: 600 },
    { maxTemperature: 1200 },
  ]);
});

test.each([
  ["a rounded minimum above the average", "4.6;5;5"],
  ["an error code", "-127;4;6"],
])("the extremes are read despite %s", async (_case, cells) => {
  const { channels } = await inspectLog([
    "Time;Avg Temp (°C);Min Temp (°C);Max Temp (°C)",
    `2026-01-20 09:00;${cells}`,
    `2026-01-20 10:00;${cells}`,
    "2026-01-20 11:00;5.0;1.0;12.0",
  ]);
  expect(channels).toMatchObject([{ minTemperature: 100 }]);
});

test.each([
  ["maximum is rounded below", "Max", "4.53;4.5"],
  ["minimum is rounded above", "Min", "4.47;4.5"],
])("a row whose %s its average is read", async (_case, extreme, cells) => {
  const { channels } = await inspectLog([
    `Time;Avg Temp (°C);${extreme} Temp (°C)`,
    "2026-01-20 09:00;4.00;4.0",
    `2026-01-20 10:00;${cells}`,
  ]);
  expect(channels).toMatchObject([{ recordCount: 2, skipped: [] }]);
});

test("the time of a maximum is no temperature, although it is named like one", async () => {
  const { channels } = await inspectLog([
    "TIMESTAMP,Temp_C_Avg,Temp_C_Max,Temp_C_TMx",
    "TS,Deg C,Deg C,",
    ...[1, 2, 3, 4].map(
      (hour) => `2026-01-20 0${hour}:30,5.0,6.${hour},2026-01-20 0${hour}:12`,
    ),
  ]);
  expect(channels).toMatchObject([{ recordCount: 4, maxTemperature: 640 }]);
});
