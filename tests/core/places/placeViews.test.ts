import { ALL_TIME, HOUR_SECONDS } from "@/constants/time";
import { readPlaceState } from "@/service/logbook/logbookStore";
import { readNearestRecord } from "@/service/placeHistory/historyView";
import { readDeletableHistories } from "@/service/placeHistory/sourceSummaries";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildCount } from "@/tests/support/core/logDescriptions";
import {
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { storeDatedLogs } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";
import { getOwnPlaceId } from "@/utils/place/placeId";
import { floorTime } from "@/utils/time/timeSpan";

registerVirtualTime();

const HOURLY = { stepSeconds: HOUR_SECONDS };

async function launchWithReplacement(firstRows, spareRows, replacedAt) {
  const launched = await launchFridgeDay([], { rows: firstRows });
  const spare = await addLogger(launched.app, {
    name: "Spare",
    rows: spareRows,
  });
  await launched.fridge.putSensor(spare, replacedAt);
  return launched;
}

test("an hourly logger's last reading stands for up to 75 minutes, until a faster one's first", async () => {
  const { fridge } = await launchWithReplacement(
    buildRows(hoursAgo(15.25), hoursAgo(2.25), [], HOURLY),
    buildRows(hoursAgo(1), START_TIME),
    hoursAgo(1),
  );
  expect((await fridge.readVerdict()).reasons).toEqual([]);
});

test("a chart of years has the day of a change of sensor among the others, in order", async () => {
  const rows = buildRows(daysAgo(6), START_TIME, [], HOURLY);
  const { app, fridge } = await launchWithReplacement(rows, rows, daysAgo(3));
  const { columns } = await app.core.history.readView(
    fridge.id,
    { from: daysAgo(400), to: START_TIME },
    100,
  );
  const times = columns.flatMap(({ firstAt, lastAt }) => [firstAt, lastAt]);
  expect(times).toEqual(times.toSorted((first, second) => first - second));
  expect([times[0], times.at(-1)]).toEqual([daysAgo(6), START_TIME]);
});

test("a reading after local midnight belongs to the new day, although it is in the old UTC day", async () => {
  const halfPastMidnight = Date.parse("2027-01-05T00:30+01:00") / 1000;
  const rows = buildRows(
    daysAgo(4),
    START_TIME,
    [[halfPastMidnight, halfPastMidnight + 1800, 7]],
    HOURLY,
  );
  const { app, fridge } = await launchFridgeDay([], { rows });
  const days = await app.core.history.readDays(fridge.id, {
    from: daysAgo(4),
    to: START_TIME,
  });
  expect(days.map(({ temperature }) => temperature.max)).toEqual([
    500, 500, 700, 500, 500,
  ]);
});

test("the cursor finds a record although the place's first sensor has none", async () => {
  const { app, fridge } = await launchWithReplacement(
    [],
    buildRows(hoursAgo(1), START_TIME),
    hoursAgo(1),
  );
  expect(
    await app.core.history.readNearestRecord(
      fridge.id,
      ALL_TIME,
      hoursAgo(1) + 300,
    ),
  ).toMatchObject({ timestamp: hoursAgo(1) + 300 });
});

test.each([
  ["first", 0],
  ["last", 3],
])(
  "an hour of four readings whose %s is missing is covered for three quarters",
  async (_position, index) => {
    const from = floorTime(hoursAgo(3), HOUR_SECONDS);
    const missing = [from + index * 900, from + (index + 1) * 900, null];
    const { app, fridge } = await launchFridgeDay([], {
      rows: buildRows(from, START_TIME, [missing], { stepSeconds: 900 }),
    });
    const view = await app.core.history.readView(
      fridge.id,
      { from, to: from + 3599 },
      1,
    );
    expect(view.coverage).toBe(0.75);
  },
);

test("a history that is wholly set aside can be deleted, under the sensor's own name", async () => {
  const { sql, storage, sensorId } = await storeDatedLogs(buildCount(5, 0));
  await storage.registry.updateProfile(sensorId, { customName: "Logger 7" });
  const state = await readPlaceState(sql, getOwnPlaceId(sensorId));
  expect(await readDeletableHistories(sql, state)).toMatchObject([
    { recordCount: 5, name: "Logger 7" },
  ]);
});

test("a log that is wholly set aside does not give way to spot readings", async () => {
  const { storage, sensorId } = await storeDatedLogs(buildCount(5, 0));
  await accessHistory(storage, sensorId).addSpotRows([[START_TIME, 5, 50]]);
  expect(storage.registry.getSensor(sensorId).history).toMatchObject({
    isSpotData: false,
    excludedCount: 5,
  });
});

test("a missing value that stands past a period's end takes only its time in the period from the coverage", async () => {
  const from = hoursAgo(2);
  const { app, fridge } = await launchFridgeDay([
    [from + 900, from + 1200, null],
  ]);
  const view = await app.facade.history.readView(
    fridge.id,
    { from, to: from + 999 },
    1,
  );
  expect(view.coverage).toBe(0.9);
});

test("the cursor does not call a logged record imported", async () => {
  const { app, fridge } = await launchFridgeDay();
  const record = await app.core.placeReader.readRecords(
    fridge.id,
    ALL_TIME,
    (sql, place) => readNearestRecord(sql, place, ALL_TIME, hoursAgo(2)),
  );
  expect(record).not.toHaveProperty("isImported");
});

test.each([
  [
    "only a spot reading is in use",
    hoursAgo(3),
    { from: hoursAgo(6), to: START_TIME },
    true,
  ],
  [
    "neither the log nor a spot reading is in use",
    hoursAgo(1),
    { from: hoursAgo(6), to: START_TIME },
    false,
  ],
  [
    "its only record is a spot reading not in use",
    hoursAgo(1),
    { from: hoursAgo(3), to: START_TIME },
    true,
  ],
])(
  "a period says whether it shows spot data when %s",
  async (_case, unusedUntil, span, expected) => {
    const { app, sensor, fridge } = await launchFridgeDay([], {
      rows: buildRows(hoursAgo(6), hoursAgo(5)),
    });
    await accessHistory(app.core, sensor.id).addSpotRows([
      [hoursAgo(2), 7, null],
    ]);
    await fridge.markNotInUse(hoursAgo(6), unusedUntil);
    expect((await fridge.readView(span)).isSpotData).toBe(expected);
  },
);

test("a log of one record has no interval", async () => {
  const { fridge } = await launchFridgeDay([], {
    rows: [[hoursAgo(1), 5, 50]],
  });
  expect((await fridge.readReport()).sources).toMatchObject([
    { recordCount: 1, meanStepSeconds: null },
  ]);
});

describe("of two sensors that each gave a spot reading", () => {
  async function readSourceKinds(from) {
    const { app, sensor, fridge } = await launchFridgeDay();
    const spare = await addLogger(app, { name: "Spare" });
    await fridge.putSensor(spare, hoursAgo(6));
    await accessHistory(app.core, sensor.id).addSpotRows([
      [hoursAgo(12), 5, null],
    ]);
    await accessHistory(app.core, spare.id).addSpotRows([
      [hoursAgo(2), 5, null],
    ]);
    const { sources } = await fridge.readReport({ from, to: START_TIME });
    return sources.map(({ kind }) => kind);
  }

  test("the sources are listed in time order", async () => {
    expect(await readSourceKinds(hoursAgo(20))).toEqual([
      "log",
      "spot",
      "log",
      "spot",
    ]);
  });

  test("only the spot readings of the period are a source", async () => {
    expect(await readSourceKinds(hoursAgo(10))).toEqual(["log", "log", "spot"]);
  });
});

test("deleting a history is known to affect a later place of its spot readings", async () => {
  const { app, sensor, fridge } = await launchFridgeDay([], {
    rows: buildRows(hoursAgo(6), hoursAgo(5)),
  });
  const { home: van } = await addLogger(app, { name: "Van" });
  await van.putSensor(sensor, hoursAgo(3));
  await accessHistory(app.core, sensor.id).addSpotRows([
    [hoursAgo(2), 5, null],
  ]);
  expect(
    await app.facade.history.readDeletableHistories(fridge.id),
  ).toMatchObject([{ otherPlaceIds: [van.id] }]);
});
