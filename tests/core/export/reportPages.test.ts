import { range } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { createSlicedRead } from "@/service/database/slicedRead";
import { addSpotReadings } from "@/service/history/spotReadings";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { printReport, signCheck } from "@/tests/support/core/reportFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { convertRowToRecord } from "@/tests/support/logs";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

test("a quiet month with daily checks takes two pages in every language, also on Letter paper", async () => {
  skipTime(-31 * DAY_SECONDS);
  const { app, sensor, fridge } = await launchFridge([], {
    rows: buildRows(daysAgo(31), START_TIME, [], { stepSeconds: 1800 }),
    limits: { ...FRIDGE_LIMITS, humidityLow: 2000, humidityHigh: 7000 },
  });
  await app.facade.logbook.recordCalibration(sensor.id, {
    serialNumber: "S-1",
    certificateNumber: "C-9",
    calibratedAt: daysAgo(100),
    dueAt: daysAgo(-265),
  });
  for (let day = 0; day < 31; day++) {
    skipTime(DAY_SECONDS);
    await signCheck(app, fridge.id);
  }
  const pageCounts = {};
  for (const language of ["en", "de", "fr", "es"]) {
    const { pages } = await printReport(app, {
      period: "30d",
      paperSize: "Letter",
      format: { language },
    });
    pageCounts[language] = pages.length;
  }
  expect(pageCounts).toEqual({ en: 2, de: 2, fr: 2, es: 2 });
});

test("numbers follow the report's language, not the phone's region", async () => {
  const { app } = await launchFridge();
  const { text } = await printReport(app, {
    format: { language: "de", decimalSeparator: "." },
  });
  expect(text).toMatch(/Datensätze 2\.881 .* 2,0 °C bis 8,0 °C/);
});

test("times in the hour that a clock change repeats carry their offset", async () => {
  const changeAt = Date.parse("2026-10-25T01:00Z") / 1000;
  const { app } = await launchFridge([], {
    rows: buildRows(changeAt - DAY_SECONDS, changeAt + DAY_SECONDS, [
      [changeAt - 1800, changeAt + 1800, 12],
    ]),
  });
  expect((await printReport(app)).text).toContain(
    "25 Oct 2026, 02:30 UTC+02:00 | 25 Oct 2026, 02:30 UTC+01:00 | 1 h",
  );
});

test("excursions that are read in pages are those of one query", async () => {
  const { fridge } = await launchFridge([], {
    rows: range(1200).map((index) => [
      hoursAgo(1200 - index),
      index % 2 ? 9 : 5,
      index % 7 ? 90 : 50,
    ]),
    limits: { ...FRIDGE_LIMITS, humidityHigh: 7000 },
  });
  expect((await fridge.readReport()).excursions).toEqual(
    await fridge.readExcursions(),
  );
});

test("a sliced read lets other reads pass, and makes writes wait", async () => {
  const { database } = (await launchApp()).core;
  const events = [];
  const runSlicedRead = createSlicedRead(
    database,
    () => new Promise(setImmediate),
  );
  await Promise.all([
    runSlicedRead((sql) =>
      sql.queryRows("SELECT 1").then(() => events.push("sliced read")),
    ),
    database.runTransaction(async () => events.push("write")),
    database.runRead(async () => events.push("read")),
  ]);
  expect(events).toEqual(["read", "sliced read", "write"]);
});

describe("a site with two logs and two places with spot readings", () => {
  let app;

  beforeEach(async () => {
    ({ app } = await launchFridge());
    await addLogger(app, {
      name: "Store",
      rows: buildRows(daysAgo(10), START_TIME, [], { celsius: 20 }),
    });
    for (const [name, celsius] of [
      ["Counter", 4],
      ["Display", 11],
    ]) {
      const { id } = await addLogger(app, { name, limits: FRIDGE_LIMITS });
      await app.core.registry.updateSensors((sql) =>
        addSpotReadings(sql, id, [
          convertRowToRecord([hoursAgo(1), celsius, null]),
        ]),
      );
    }
    await app.facade.places.renameSite("", "Depot");
  });

  test("names site, place and period on every page", async () => {
    const { pages } = await printReport(app);
    const subjects = pages.map(
      (page) =>
        /^Depot · (.*?) 28 Dec 2026, 19:50 – 7 Jan 2027, 19:50/.exec(page)?.[1],
    );
    expect([...new Set(subjects)]).toEqual([
      "4 places",
      "Fridge",
      "Store",
      "Spot readings",
    ]);
  });

  test("has the spot readings in one table on the first page", async () => {
    expect((await printReport(app)).pages[0]).toMatch(
      /Counter .* No verdict .* Display .* Out of range Above 8\.0 °C: a spot reading of 11\.00 °C on 7 Jan 2027, 18:50/,
    );
  });

  test("can open with a comparison that marks the warmest and the coldest", async () => {
    const { rows } = await printReport(app, { includesComparison: true });
    expect(rows.slice(0, 4)).toEqual([
      "A | Counter Spot readings | 4.00 | 4.00 | 4.00 | Coldest",
      "B | Display Spot readings | 11.00 | 11.00 | 11.00 |",
      "C | Fridge | 5.00 | 5.00 | 5.00 |",
      "D | Store | 20.00 | 20.00 | 20.00 | Warmest",
    ]);
  });

  test("gives each line of the comparison a letter", async () => {
    const { html } = await printReport(app, { includesComparison: true });
    const [plot] = html.match(/<svg.*?<\/svg>/s);
    expect(plot.match(/(?<=>)[A-L](?=<\/text>)/g)).toEqual([..."ABCD"]);
  });
});
