import { findValueIndexes } from "@/service/import/layout/rangeColumns";
import { batchCaches } from "@/service/import/readLogFile";
import { buildColumns, inspectLog } from "@/tests/support/logFiles";

/** Each row holds 5, 1 and 12 under `names`. */
async function readExtremes(names) {
  const { channels } = await inspectLog([
    `Time;${names}`,
    "2026-01-20 10:00;5.0;1.0;12.0",
    "2026-01-20 11:00;5.0;1.0;12.0",
  ]);
  return [channels[0].minTemperature, channels[0].maxTemperature];
}

test.each([
  "Avg Temp (°C);Min Temp (°C);Max Temp (°C)",
  "Temperatur Mittelwert °C;Temperatur Minimum °C;Temperatur Maximum °C",
  "temperature_mean_C;temperature_min_C;temperature_max_C",
])("the extremes are read in place of the average in %s", async (names) => {
  expect(await readExtremes(names)).toEqual([100, 1200]);
});

test.each([
  ["a plain reading", "Temp (°C);Min Temp (°C);Max Temp (°C)"],
  ["another probe", "Avg Air Temp (°C);Min Core Temp (°C);Max Core Temp (°C)"],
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
    expect(findValueIndexes(columns[0], columns[3], columns)).toMatchObject({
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
