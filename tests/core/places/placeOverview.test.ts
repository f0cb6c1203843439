import { DAY_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { advanceTime, START_TIME } from "@/tests/support/virtualTime";
import { labelPlaces } from "@/utils/place/distinctNames";
import { findLastDownload, hasStoredHistory } from "@/utils/place/savedPlaces";

registerVirtualTime();

const SPOT_ROW = [hoursAgo(2), 5, null];

const importRows = (app, place, from, to, options = {}) =>
  importFile(app, buildLogLines(buildRows(from, to, [], options)), [place.id]);

test.each([
  ["no records", [], [], false],
  ["only spot readings", [], [SPOT_ROW], true],
  ["a log and spot readings", [[hoursAgo(3), 5, 50]], [SPOT_ROW], false],
])(
  "a place with %s says whether it holds spot data",
  async (_records, rows, spotRows, expected) => {
    const { app, sensor, fridge } = await launchFridgeDay([], { rows });
    for (const row of spotRows)
      await accessHistory(app.core, sensor.id).addSpotRows([row]);
    expect(fridge.getOverview().isSpotData).toBe(expected);
  },
);

describe("a place is read up to", () => {
  test("its newest spot reading, if it has no log", async () => {
    const { app, sensor, fridge } = await launchFridgeDay([], {
      rows: [],
      downloadedAt: null,
    });
    await accessHistory(app.core, sensor.id).addSpotRows([SPOT_ROW]);
    expect(fridge.getOverview().lastDownloadAt).toBe(hoursAgo(2));
  });

  test("the end of its latest file", async () => {
    const { app, fridge } = await launchFridgeDay([], {
      rows: [],
      downloadedAt: null,
    });
    await importRows(app, fridge, hoursAgo(4), hoursAgo(3));
    await importRows(app, fridge, hoursAgo(9), hoursAgo(8));
    expect(fridge.getOverview().lastDownloadAt).toBe(hoursAgo(3));
  });

  test("the download of its latest sensor", async () => {
    const { app, fridge } = await launchFridgeDay();
    const spare = await addLogger(app, {
      name: "Spare",
      downloadedAt: hoursAgo(1),
    });
    await fridge.putSensor(spare, hoursAgo(5));
    expect(fridge.getOverview().lastDownloadAt).toBe(hoursAgo(1));
  });

  test("the removal of a sensor that was downloaded later", async () => {
    const { sensor, fridge } = await launchFridgeDay();
    await fridge.removeSensor(sensor, hoursAgo(5));
    expect(fridge.getOverview().lastDownloadAt).toBe(hoursAgo(5) - 1);
  });
});

test.each([
  [100, 100, 100],
  [100, 200, 100],
  [200, 100, null],
  [null, 100, null],
])(
  "a download at %p, in a place that is read up to %p, is shown as %p",
  (sensorTime, placeTime, expected) => {
    expect(
      findLastDownload(
        { lastDownloadAt: placeTime },
        { lastDownloadAt: sensorTime },
      ),
    ).toBe(expected);
  },
);

test("a place's step is the shortest of its sources", async () => {
  const { app, fridge } = await launchFridgeDay();
  await importRows(app, fridge, hoursAgo(30), hoursAgo(29), {
    stepSeconds: 60,
  });
  expect(fridge.getOverview().stepSeconds).toBe(60);
});

test("a place's last change is that of its latest entry's date", async () => {
  const { fridge } = await launchFridgeDay();
  await fridge.markNotInUse(hoursAgo(5));
  expect(fridge.getOverview().lastChangeAt).toBe(hoursAgo(5));
});

test("a sensor's own place cannot be deleted", async () => {
  const { app, fridge } = await launchFridgeDay();
  await expect(app.facade.places.deletePlace(fridge.id)).rejects.toMatchObject({
    code: "invalidEntry",
  });
});

test("a withdrawn file is still a stored history of its place", async () => {
  const { app, fridge } = await launchFridgeDay([], { rows: [] });
  await importRows(app, fridge, hoursAgo(4), hoursAgo(3));
  await fridge.withdrawEntry({ type: "import" });
  expect(hasStoredHistory(fridge.getOverview(), undefined)).toBe(true);
});

test("records that are all set aside are a stored history", () => {
  expect(
    hasStoredHistory(
      { recordCount: 0, hasImports: false },
      { history: { excludedCount: 3 } },
    ),
  ).toBe(true);
});

test("a year's excursions are worked out although nothing reads them", async () => {
  const rows = buildRows(
    daysAgo(365),
    START_TIME,
    [[daysAgo(2), daysAgo(1), 12]],
    { stepSeconds: DAY_SECONDS },
  );
  const { fridge } = await launchFridgeDay([], { rows, limits: null });
  await fridge.setLimits(FRIDGE_LIMITS);
  await advanceTime(1);
  expect(fridge.getOverview()).toMatchObject({
    refreshProgress: null,
    unnotedExcursionCount: 1,
  });
});

test.each([
  ["a new record", ({ sensor }) => sensor.insertRows([[daysAgo(2), 5, 50]])],
  ["a new entry", ({ fridge }) => fridge.markNotInUse(hoursAgo(5))],
  [
    "new evidence about its times",
    ({ app, sensor }) =>
      app.core.registry.updateHistory(sensor.id, async () => undefined),
  ],
])("a place is announced as changed after %s", async (_change, applyChange) => {
  const fixture = await launchFridgeDay();
  const onChange = jest.fn();
  fixture.app.facade.places.changes.addListener(onChange);
  await applyChange(fixture);
  expect(onChange.mock.calls.flat(2)).toContain(fixture.fridge.id);
});

test.each([
  [
    ["Bakery", ""],
    ["Van · Bakery", "Van"],
  ],
  [
    ["Bakery", "Bakery"],
    ["Van · 00A1", "Van · 00B2"],
  ],
])(
  "two places of one name in the sites %j are labelled %j",
  (sites, expected) => {
    const places = sites.map((site, id) => ({
      id,
      name: "Van",
      site,
      sensorId: id,
    }));
    const sensors = ["A1", "B2"].map((suffix, id) => ({
      id,
      deviceId: `C1:00:00:00:00:${suffix}`,
    }));
    expect([...labelPlaces(places, sensors).values()]).toEqual(expected);
  },
);
