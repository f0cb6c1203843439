import { findChannelColumns } from "@/service/import/layout/channelColumns";
import { readLogFile } from "@/service/import/readLogFile";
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
