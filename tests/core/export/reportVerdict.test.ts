import { writeRecords } from "@/service/history/writeRecords";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { convertRowToRecord } from "@/tests/support/logs";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

async function printText(app, options) {
  return (await printReport(app, options)).text;
}

test("the verdict names what it judged and what it left out", async () => {
  const { app } = await launchFridge();
  expect(await printText(app)).toContain(
    "Judged: Temperature Limits: 2.0 °C to 8.0 °C Humidity: no limit, so not judged.",
  );
});

test("limits that change within the period are dated", async () => {
  const { app, fridge } = await launchFridge();
  await fridge.setLimits({ temperatureHigh: 700 }, { from: daysAgo(2) });
  expect(await printText(app)).toContain(
    "Limits from 5 Jan 2027, 19:50: 2.0 °C to 7.0 °C",
  );
});

test("counts are dashes without a verdict", async () => {
  const { app } = await launchFridge([], { limits: {} });
  expect(await printText(app)).toContain(
    "No verdict Excursions – Without a note –",
  );
});

test("a reason stands beside the verdict with its dates", async () => {
  const { app } = await launchFridge([[hoursAgo(6), hoursAgo(3), undefined]]);
  expect(await printText(app)).toMatch(
    /Incomplete .* 7 Jan 2027, 13:50 – 16:50 · 3 h · Gap in the log\./,
  );
});

test("many reasons are listed in a table", async () => {
  const { app } = await launchFridge(
    [2, 4, 6, 8, 10].map((hours) => [
      hoursAgo(hours),
      hoursAgo(hours - 1),
      undefined,
    ]),
  );
  const { rows } = await printReport(app);
  expect(
    rows.filter((row) => row.endsWith("| 1 h | Gap in the log.")),
  ).toHaveLength(5);
});

test("a period without records is incomplete, and names the last download", async () => {
  const { app } = await launchFridge();
  skipTime(30 * 86_400);
  expect(await printText(app, { period: "7d" })).toMatch(
    /Incomplete .* No records in this period\. .* Not downloaded\. Read only up to 7 Jan 2027, 19:50/,
  );
});

test("short runs take one line", async () => {
  const { app, fridge } = await launchFridge(
    [1, 2, 3].map((days) => [daysAgo(days), daysAgo(days) + 600, 12]),
  );
  await fridge.setLimits(
    { temperatureHigh: 800 },
    { delays: { temperatureHigh: 1800 }, from: daysAgo(10) },
  );
  expect(await printText(app)).toContain(
    "3 short runs beyond a limit, each within its delay: 30 min in all.",
  );
});

test("an excursion across the period's edges says so", async () => {
  const { app } = await launchFridge([[daysAgo(5), daysAgo(2), 12]]);
  expect(
    await printText(app, { period: { from: daysAgo(4), to: daysAgo(3) } }),
  ).toContain("Began before the period. Continues after the period.");
});

test("an unfinished download is named beside the verdict", async () => {
  const { app, sensor } = await launchFridge();
  await app.core.registry.updateProfile(sensor.id, {
    unfinishedJob: { state: "cancelled" },
  });
  expect(await printText(app)).toContain("A download was not finished");
});

test("a log of hourly extremes says so, and has no mean", async () => {
  const { app, sensor } = await launchFridge([], { rows: [] });
  const records = buildRows(hoursAgo(5), hoursAgo(1), [], {
    stepSeconds: 3600,
  }).map((row) => ({
    ...convertRowToRecord(row),
    high: { temperature: 700, humidity: 5000 },
  }));
  await app.core.registry.updateSensors((sql) =>
    writeRecords(sql, sensor.id, records),
  );
  expect(await printText(app)).toMatch(
    /each interval's lowest and highest .* Thu 7 Jan 2027 \| 5 \| 5\.00 \| – \| 7\.00/s,
  );
});

test("humidity takes no room where it is not measured", async () => {
  const { app } = await launchFridge([], {
    rows: buildRows(daysAgo(1), START_TIME, [], { humidity: null }),
  });
  expect(await printText(app)).not.toMatch(/humidity/i);
});
