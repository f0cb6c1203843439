import { findChannelColumns } from "@/service/import/layout/channelColumns";
import { getColumnsKey } from "@/service/import/layout/rangeColumns";
import { readLogFile } from "@/service/import/readLogFile";
import { createHighReader } from "@/service/import/rows/valueReaders";
import { createTaskControl } from "@/tests/support/core/coreFixtures";
import {
  buildColumns,
  createLogFile,
  inspectLog,
} from "@/tests/support/logFiles";

test.each([
  [
    "temperature_C;temperature_max_C;humidity_pct;humidity_max_pct",
    { temperatureIndex: 1, humidityIndex: 3 },
  ],
  ["Temp (°C);Max temp (°C);RH;Max RH", null],
  ["air_temperature_C;air_temperature_max_C;RH;Max RH", null],
])(
  "under the names %p, the main channel's highest values are in %j",
  (header, highIndexes) => {
    expect(
      findChannelColumns(buildColumns(header, "4.5;9.5;40;60"), [])[0],
    ).toMatchObject({ temperatureIndex: 0, highIndexes });
  },
);

test("each row keeps the highest values that it has", async () => {
  const lines = [
    "timestamp_iso;device_name;device_id;temperature_C;temperature_max_C;humidity_pct;humidity_max_pct",
    "2025-01-20T10:00Z;Van;A1;4.5;9.5;40;60",
    "2025-01-20T11:00Z;Van;A1;4.5;9.5;40;",
    "2025-01-20T12:00Z;Van;A1;4.5;;40;",
  ];
  const highs = [];
  await readLogFile(
    createLogFile(lines),
    await inspectLog(lines),
    createTaskControl(),
    ({ columns }) => void highs.push(...columns.highs),
  );
  expect(highs).toEqual([
    { temperature: 950, humidity: 6000 },
    { temperature: 950, humidity: null },
    null,
  ]);
});

test.each([
  [
    "a reading and a changing maximum",
    ["Temp (°C);Max temp (°C)", "4.5;6.5", "5.5;7.5"],
    ["0", "0-1"],
  ],
  [
    "a reading and a constant maximum",
    ["Temp (°C);Max temp (°C)", "4.5;8.0", "5.5;8.0"],
    ["0"],
  ],
  [
    "an average and a constant maximum",
    ["Avg temp (°C);Max temp (°C)", "4.5;8.0", "5.5;8.0"],
    ["0", "0-1"],
  ],
  [
    "a reading and both extremes under names like Dewline's",
    [
      "temperature_C;temperature_min_C;temperature_max_C",
      "4.5;3.5;6.5",
      "5.5;2.5;7.5",
    ],
    ["0", "1-2"],
  ],
  [
    "a maximum of ten minutes before its minimum",
    [
      "Temp 10 min avg (°C);Temp 10 min max (°C);Temp 10 min min (°C)",
      "4.5;6.5;3.5",
      "5.5;7.5;2.5",
    ],
    ["2-1"],
  ],
  [
    "an average and the maximum of a percentage",
    ["Avg temp (°C);Max (%)", "4.5;60", "5.5;70"],
    ["0"],
  ],
])("the channels for %s", (_columns, [header, ...rows], expected) => {
  expect(
    findChannelColumns(buildColumns(header, ...rows), []).map(getColumnsKey),
  ).toEqual(expected);
});

test("constant humidity extremes may be limits, and do not replace the average", () => {
  const columns = buildColumns(
    "Avg temp (°C);Max temp (°C);Avg RH;Min RH;Max RH",
    "4.5;6.5;50;30;70",
    "5.5;7.5;55;30;70",
  );
  expect(findChannelColumns(columns, [])).toMatchObject([
    { humidityIndex: 2, highIndexes: { humidityIndex: 2 } },
  ]);
});

test.each([
  ["8", { temperature: 840, humidity: null }],
  ["NaN", "impossibleValue"],
])(
  "beside a lowest value of 8.4 °C, the highest %p is read as %j",
  (cell, expected) => {
    const [columns] = findChannelColumns(
      buildColumns("temperature_C;temperature_max_C", "4.5;9.5"),
      [],
    );
    const readHigh = createHighReader(columns, true);
    expect(readHigh(["8.4", cell], 840)).toEqual(expected);
  },
);
