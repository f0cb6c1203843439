import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import { readPlaceState } from "@/service/logbook/logbookStore";
import { readPlaceHistory } from "@/service/placeHistory/placeSources";
import { readSourceSummaries } from "@/service/placeHistory/sourceSummaries";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  addLogger,
  buildRows,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const addSpotRows = (app, sensor, rows) =>
  accessHistory(app.core, sensor.id).addSpotRows(rows);

describe("a place with only spot readings", () => {
  const SPAN = { from: hoursAgo(3), to: START_TIME };
  let app;
  let fridge;

  beforeEach(async () => {
    const launched = await launchFridgeDay([], { rows: [] });
    ({ app, fridge } = launched);
    await addSpotRows(app, launched.sensor, [[hoursAgo(1), 7, 50]]);
  });

  test("has their statistics, without MKT or coverage", async () => {
    expect(await fridge.readView(SPAN)).toMatchObject({
      isSpotData: true,
      coverage: null,
      statistics: { temperature: { max: 700 }, meanKineticTemperature: null },
    });
  });

  test("marks their day as spot data", async () => {
    expect(await app.core.history.readDays(fridge.id, SPAN)).toMatchObject([
      { isSpotData: true },
    ]);
  });

  test("does not mark a day without any", async () => {
    expect(
      await app.core.history.readDays(fridge.id, {
        from: hoursAgo(3),
        to: hoursAgo(2),
      }),
    ).toMatchObject([{ isSpotData: false }]);
  });
});

test("a spot reading of a time not in use is left out of the statistics", async () => {
  const { app, sensor, fridge } = await launchFridgeDay([], { rows: [] });
  await addSpotRows(app, sensor, [
    [hoursAgo(3), 4, 50],
    [hoursAgo(2), 20, 50],
    [hoursAgo(1), 6, 50],
  ]);
  await fridge.markNotInUse(hoursAgo(2.5), hoursAgo(1.5));
  const { statistics } = await fridge.readView({
    from: hoursAgo(4),
    to: START_TIME,
  });
  expect(statistics.temperature).toMatchObject({ min: 400, max: 600 });
});

test("each of two gaps shows only its own note", async () => {
  const { fridge } = await launchFridgeDay([
    [hoursAgo(10), hoursAgo(8), undefined],
    [hoursAgo(4), hoursAgo(2), undefined],
  ]);
  const [first, second] = (await fridge.readVerdict()).reasons;
  await fridge.addNote([first], "Battery");
  await fridge.addNote([second], "Cleaning");
  expect((await fridge.readVerdict()).reasons).toMatchObject([
    { notes: [{ text: "Battery" }] },
    { notes: [{ text: "Cleaning" }] },
  ]);
});

test("one known value does not hide the missing ones around it", async () => {
  const rows = buildRows(
    hoursAgo(1),
    START_TIME,
    [[START_TIME - 600, START_TIME - 300, 5]],
    { celsius: null },
  );
  const { fridge } = await launchFridgeDay([], { rows });
  expect((await fridge.readVerdict()).reasons).toMatchObject([
    { type: "missingValues", from: hoursAgo(1), to: START_TIME - 601 },
    { type: "missingValues", from: START_TIME - 300, to: START_TIME },
  ]);
});

test("a replaced sensor's later download does not make its successor's time a gap", async () => {
  const { app, fridge } = await launchFridgeDay();
  const spare = await addLogger(app, { name: "Spare", downloadedAt: null });
  await fridge.putSensor(spare, hoursAgo(2));
  expect((await fridge.readVerdict("24h")).reasons).toMatchObject([
    { type: "notDownloaded", from: hoursAgo(2), to: START_TIME },
  ]);
});

test("use that resumes between two sensors' readings is incomplete until the second", async () => {
  const { app, fridge } = await launchFridgeDay();
  const spare = await addLogger(app, {
    name: "Spare",
    rows: buildRows(hoursAgo(5), START_TIME),
  });
  await fridge.markNotInUse(hoursAgo(6), hoursAgo(5) - 100);
  await fridge.putSensor(spare, hoursAgo(5) - 50);
  expect((await fridge.readVerdict()).reasons).toMatchObject([
    { from: hoursAgo(5) - 99, to: hoursAgo(5) - 51 },
    { from: hoursAgo(5) - 50, to: hoursAgo(5) - 1 },
  ]);
});

test("a change that is dated in the future puts the whole period in doubt", async () => {
  const { fridge } = await launchFridgeDay();
  skipTime(DAY_SECONDS);
  await fridge.markNotInUse(START_TIME + DAY_SECONDS);
  skipTime(-DAY_SECONDS);
  const period = { from: hoursAgo(9), to: hoursAgo(3) };
  expect((await fridge.readVerdict(period)).reasons).toMatchObject([
    { type: "futureChange", ...period },
  ]);
});

test("an excursion that reaches the newest record is open", async () => {
  const { fridge } = await launchFridgeDay([[hoursAgo(1), Infinity, 9]]);
  expect(await fridge.readExcursions()).toMatchObject([{ isOpen: true }]);
});

describe("an excursion of three hours", () => {
  const EPISODE = [hoursAgo(6), hoursAgo(3), 9];

  test("ends after a span that ends within it", async () => {
    const { fridge } = await launchFridgeDay([EPISODE]);
    expect(
      await fridge.readExcursions({ from: hoursAgo(7), to: hoursAgo(5) }),
    ).toMatchObject([{ startsBeforeSpan: false, endsAfterSpan: true }]);
  });

  test.each([
    ["its last reading", hoursAgo(7), START_TIME, hoursAgo(3) - 300],
    ["the end of a shorter span", hoursAgo(5), hoursAgo(4), hoursAgo(4)],
    [
      "the start of a span in which its last reading stands",
      hoursAgo(3) - 60,
      START_TIME,
      hoursAgo(3) - 60,
    ],
  ])("is noted until %s", async (_name, from, to, expectedTo) => {
    const { app, fridge } = await launchFridgeDay([EPISODE]);
    const summary = await app.core.history.summarizeUnnoted(fridge.id, {
      from,
      to,
    });
    expect(summary.span).toEqual({ from, to: expectedTo });
  });
});

describe("the sources of a report", () => {
  async function readSources({ sql }, placeId) {
    const place = await readPlaceHistory(
      sql,
      await readPlaceState(sql, placeId),
      ALL_TIME,
    );
    return readSourceSummaries(sql, place, ALL_TIME);
  }

  test.each([
    [5, null],
    [null, 50],
  ])(
    "describe a logger whose records hold %p °C and %p %%",
    async (celsius, humidity) => {
      const rows = buildRows(hoursAgo(1), START_TIME, [], {
        celsius,
        humidity,
      });
      const { app, sensor, fridge } = await launchFridgeDay([], { rows });
      await app.core.registry.updateProfile(sensor.id, {
        customName: "Logger 7",
      });
      expect(await readSources(app, fridge.id)).toMatchObject([
        {
          kind: "log",
          sensorId: sensor.id,
          deviceId: "id of Fridge",
          familyId: "reference",
          name: "Logger 7",
          recordCount: 13,
          recordSpan: { from: hoursAgo(1), to: START_TIME },
          meanStepSeconds: 300,
        },
      ]);
    },
  );

  test("have a file between the parts of a log whose short gap it fills", async () => {
    const gap = [hoursAgo(2) - 1800, hoursAgo(2) - 900, undefined];
    const buildMinutes = (episodes) =>
      buildRows(hoursAgo(4), START_TIME, episodes, { stepSeconds: 60 });
    const { app, fridge } = await launchFridgeDay([], {
      rows: buildMinutes([gap]),
    });
    await importFile(app, buildLogLines(buildMinutes([])), [fridge.id]);
    expect(await readSources(app, fridge.id)).toMatchObject([
      { kind: "log", to: gap[0] - 1 },
      { kind: "file", recordCount: 15 },
      { kind: "log", from: gap[1] },
    ]);
  });
});

describe("after a change of sensor, a check with a newer spot reading", () => {
  test.each([
    ["reaches that reading if the new sensor has no log", [], START_TIME],
    [
      "ends with the new sensor's log",
      buildRows(hoursAgo(2), hoursAgo(1)),
      hoursAgo(1),
    ],
  ])("%s", async (_rule, rows, expected) => {
    const { app, fridge } = await launchFridgeDay();
    const spare = await addLogger(app, { name: "Spare", rows });
    await fridge.putSensor(spare, hoursAgo(2));
    await addSpotRows(app, spare, [[START_TIME, 5, 50]]);
    const { figures } = await app.facade.history.readPendingCheck(fridge.id);
    expect(figures.newestRecordAt).toBe(expected);
  });
});
