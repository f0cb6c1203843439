import {
  createStoredSensor,
  createTaskControl,
  launchWithHistory,
  registerVirtualTime,
} from "@/tests/support/coreFixtures";
import { createLocalization } from "@/tests/support/localization";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { launchApp } from "@/tests/support/testApp";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const LIMITS = { temperatureLow: 200, temperatureHigh: 800 };
const IN_RANGE_DAY = repeatValue(5, 300);
const OUTAGE = repeatValue(undefined, 12);

function launchFridge(temperatures, options) {
  return launchWithHistory({
    rows: buildLogFromTemperatures(temperatures, START_TIME - 60),
    limits: LIMITS,
    ...options,
  });
}

async function renderHtml(
  app,
  { siteName = "Depot", language = "en", period = "all" } = {},
) {
  const sensorIds = app.core.registry.sensors.getValue().map(({ id }) => id);
  await app.core.reports.shareReport(
    { sensorIds, period, siteName, paperSize: "A4" },
    createLocalization({ language }),
    createTaskControl(),
  );
  return app.files.sharedFiles.at(-1).text;
}

test.each([
  ["a complete period within limits", "inRange", IN_RANGE_DAY, "24h"],
  [
    "an excursion, whatever the gaps",
    "outOfRange",
    [...IN_RANGE_DAY, ...OUTAGE, -5],
    "all",
  ],
  ["a gap", "incomplete", [...IN_RANGE_DAY, ...OUTAGE, 5], "all"],
  [
    "a gap across the start of the period",
    "incomplete",
    [5, ...repeatValue(undefined, 100), ...repeatValue(5, 250)],
    "24h",
  ],
  [
    "a gap before the period",
    "inRange",
    [5, ...OUTAGE, ...IN_RANGE_DAY],
    "24h",
  ],
  ["a missing value", "incomplete", [...IN_RANGE_DAY, null, 5], "all"],
  ["an uncovered start", "incomplete", IN_RANGE_DAY, "7d"],
])(
  "%s has the verdict %s",
  async (_description, verdict, temperatures, period) => {
    expect(
      (await (await launchFridge(temperatures)).sensor.readReport(period))
        .verdict,
    ).toBe(verdict);
  },
);

test("there is no verdict without limits", async () => {
  expect(
    (
      await (
        await launchFridge(IN_RANGE_DAY, { limits: {} })
      ).sensor.readReport()
    ).verdict,
  ).toBe("none");
});

test("names, notes and reasons stay text", async () => {
  const markup = `<img src="x" onerror='y'>`;
  const { app, sensor } = await launchFridge([5, 9, 5], { name: markup });
  await sensor.setLimits(LIMITS, {
    effectiveFrom: START_TIME - 600,
    reason: markup,
  });
  await app.core.history.addNote(sensor.id, await sensor.readExcursions(), {
    text: markup,
    initials: markup,
  });
  const html = await renderHtml(app, { siteName: markup });
  expect(html).toContain("&lt;img");
  expect(html).not.toContain("<img");
});

test("the report refers to nothing outside itself", async () => {
  expect(await renderHtml((await launchFridge(IN_RANGE_DAY)).app)).not.toMatch(
    /https?:|src=|href=|url\(|@import/,
  );
});

test("the report says that first limits apply to earlier records", async () => {
  expect(await renderHtml((await launchFridge(IN_RANGE_DAY)).app)).toContain(
    "they also apply to earlier records",
  );
});

test("the report prints a backdated change with its reason and what it replaced", async () => {
  const { app, sensor } = await launchFridge(IN_RANGE_DAY);
  await sensor.setLimits(
    { temperatureHigh: 600 },
    { effectiveFrom: START_TIME - 3600, reason: "First" },
  );
  skipTime(60);
  await sensor.setLimits(
    { temperatureHigh: 900 },
    { effectiveFrom: START_TIME - 7200, reason: "Wrong preset" },
  );
  expect(await renderHtml(app)).toMatch(
    /Backdated to 7 Jan 2027, 17:50\. Reason: Wrong preset.*Replaced by backdating: Up to 6\.0\s°C/s,
  );
});

test("thousands of excursions are summed by day", async () => {
  const html = await renderHtml(
    (await launchFridge(repeatValue([7.9, 8.1], 2000).flat())).app,
  );
  expect(html).toMatch(/Excursions \(2,000\).*summed by day/s);
  expect(html.match(/<tr>/g).length).toBeLessThan(50);
});

test("time above counts only the part of an excursion within the period", async () => {
  const { app } = await launchFridge([
    ...repeatValue(9, 100),
    ...repeatValue(5, 277),
  ]);
  expect(await renderHtml(app, { period: "24h" })).toContain(
    "<td>1 h</td><td>0 s</td>",
  );
});

test("the report follows the language", async () => {
  expect(
    await renderHtml((await launchFridge(IN_RANGE_DAY)).app, {
      language: "de",
    }),
  ).toContain("Temperatur- und Feuchtebericht");
});

test("a report past the size limit is refused", async () => {
  const app = await launchApp();
  for (const deviceId of ["a", "b", "c"])
    await createStoredSensor(app, {
      deviceId,
      rows: [
        [1_270_000_000, 5, 50],
        [START_TIME, 5, 50],
      ],
    });
  await expect(renderHtml(app)).rejects.toMatchObject({
    code: "reportTooLarge",
  });
});
