import {
  createStoredSensor,
  launchWithHistory,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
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

async function renderHtml(app, options) {
  return (await printReport(app, options)).html;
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
        .verdict.status,
    ).toBe(verdict);
  },
);

test("there is no verdict without limits", async () => {
  expect(
    (
      await (
        await launchFridge(IN_RANGE_DAY, { limits: {} })
      ).sensor.readReport()
    ).verdict.status,
  ).toBe("none");
});

test("names, notes and reasons stay text", async () => {
  const markup = `<img src="x" onerror='y'>`;
  const { app, sensor } = await launchFridge([5, 9, 5], { name: markup });
  await sensor.setLimits(
    { temperatureHigh: 700 },
    {
      from: START_TIME - 600,
      reason: markup,
    },
  );
  await app.core.logbook.addNote(
    sensor.placeId,
    await sensor.readExcursions(),
    {
      text: markup,
      initials: markup,
    },
  );
  await app.facade.places.renameSite("", markup);
  const html = await renderHtml(app);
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
    "Also applies to earlier records",
  );
});

test("the report prints a backdated change with its reason and what it replaced", async () => {
  const { app, sensor } = await launchFridge(IN_RANGE_DAY);
  await sensor.setLimits(
    { temperatureHigh: 600 },
    { from: START_TIME - 3600, reason: "First" },
  );
  skipTime(60);
  await sensor.setLimits(
    { temperatureHigh: 900 },
    { from: START_TIME - 7200, reason: "Wrong preset" },
  );
  expect((await printReport(app)).text).toMatch(
    /Backdated to 7 Jan 2027, 17:50 Replaces 8\.0 °C .* Replaces 6\.0 °C .* Reason: Wrong preset/,
  );
});

test("thousands of excursions are summed by day", async () => {
  const { text, pages } = await printReport(
    (await launchFridge(repeatValue([7.9, 8.1], 2000).flat())).app,
  );
  expect(text).toMatch(/Excursions \(2,000\).*summed by day/s);
  expect(pages.length).toBeLessThanOrEqual(3);
});

test("time above counts only the part of an excursion within the period", async () => {
  const { app } = await launchFridge([
    ...repeatValue(9, 100),
    ...repeatValue(5, 277),
  ]);
  expect((await printReport(app, { period: "24h" })).text).toContain(
    "| 59 min | 0 s",
  );
});

test("the report follows the language", async () => {
  expect(
    await renderHtml((await launchFridge(IN_RANGE_DAY)).app, {
      format: { language: "de" },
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

test("the rest of today does not count as a gap", async () => {
  const { sensor } = await launchFridge(IN_RANGE_DAY);
  const report = await sensor.readReport({
    from: START_TIME - 3600,
    to: START_TIME + 4 * 3600,
  });
  expect(report.verdict.status).toBe("inRange");
});

test.each([
  [900, "15 min ahead"],
  [-900, "15 min behind"],
])(
  "a clock that is %p s ahead is reported as %s",
  async (clockOffsetS, shiftText) => {
    const log = buildLogFromTemperatures([5, 5, 5], START_TIME + clockOffsetS);
    const app = await launchWithSensor({ log, clockOffsetS });
    await app.downloadHistory();
    expect(await renderHtml(app)).toContain(`clock was ${shiftText}.`);
  },
);

test("a clock that counts from zero is reported as a restart", async () => {
  const app = await launchWithSensor({
    log: buildLogFromTemperatures([5, 5, 5], 3600),
    clockOffsetS: 3600 - START_TIME,
  });
  await app.downloadHistory();
  expect((await printReport(app)).text).toContain(
    "dated by the phone's clock, because the sensor's had restarted.",
  );
});

test("a day's peak below a lower limit is its lowest reading", async () => {
  const { app } = await launchFridge([
    ...repeatValue([1.5, 5], 101).flat(),
    -3,
    5,
  ]);
  expect((await printReport(app)).rows).toContain(
    "7 Jan 2027 | Below 2.0 °C | 102 | 8 h 30 min | −3.00 °C | No note",
  );
});

describe("the tables of a report on two sensors", () => {
  let rows;
  beforeEach(async () => {
    const { app } = await launchFridge([
      3,
      9,
      10,
      6,
      ...repeatValue(undefined, 6),
      ...repeatValue(4, 20),
    ]);
    await createStoredSensor(app, { deviceId: "other", name: "Lab 2" });
    ({ rows } = await printReport(app));
  });

  test.each([
    [
      "overview",
      "Freezer A Limits: 2.0 °C to 8.0 °C | 3.00 | 4.50 | 10.00 | 79.3 % | 1 | 1 | Out of range Humidity: no limit, so not judged. Unknown time: 30 min.",
    ],
    [
      "excursion",
      "Above 8.0 °C | 7 Jan 2027, 17:29 | 7 Jan 2027, 17:39 | 10 min | 10.00 °C | No note",
    ],
    [
      "day",
      "Thu 7 Jan 2027 | 24 | 3.00 | 4.50 | 10.00 | 50.00 | 50.00 | 50.00 | Excursion · Unknown time",
    ],
    [
      "statistics",
      "Temperature | 3.00 °C 7 Jan 2027, 17:24 | 10.00 °C 7 Jan 2027, 17:34 | 4.50 °C | 4.68 °C | 10 min | 0 s",
    ],
  ])("hold the %s row", (_table, expectedRow) => {
    expect(rows).toContain(expectedRow);
  });
});
