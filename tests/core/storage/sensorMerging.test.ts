import { HOUR_SECONDS } from "@/constants/time";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import {
  accessHistory,
  registerDevice,
} from "@/tests/support/core/storageFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const RESTORED = { isFromBackup: true };
const SERIAL = "reference:F-001";

let app;

beforeEach(async () => {
  app = await launchWithSensor();
});

const listSensors = () => app.core.registry.sensors.getValue();

/** Shows that two loggers are one device. The older entry remains. */
function linkLoggers(name, otherName) {
  return registerDevice(app.core, `id of ${name}`, [`id of ${otherName}`]);
}

test.each([
  [HOUR_SECONDS - 1, {}, 2],
  [HOUR_SECONDS, {}, 1],
  [-HOUR_SECONDS, {}, 1],
  [0, RESTORED, 1],
])(
  "a second id with one serial number, seen %p s later with %j, leaves %p sensors",
  async (seconds, profile, count) => {
    await registerDevice(app.core, "ios-1", [SERIAL], {
      lastSeenAt: START_TIME,
    });
    await registerDevice(app.core, "ios-2", [SERIAL], {
      ...profile,
      lastSeenAt: START_TIME + seconds,
    });
    expect(listSensors()).toHaveLength(count);
  },
);

test("an id without an address does not join two entries whose addresses differ", async () => {
  await registerDevice(app.core, "ios-1", [DEVICE_ID]);
  await registerDevice(app.core, "C1:00:00:00:00:02", [SERIAL]);
  await registerDevice(app.core, "ios-1", [SERIAL]);
  expect(listSensors()).toHaveLength(2);
});

describe("an entry that is merged into an older one", () => {
  let older;
  let newer;

  async function mergeLoggers() {
    await linkLoggers("Newer", "Older");
    await app.core.registry.finishJobs([older.id]);
  }

  beforeEach(async () => {
    older = await addLogger(app, { name: "Older" });
    newer = await addLogger(app, {
      name: "Newer",
      rows: buildRows(hoursAgo(3), START_TIME - 1, [
        [hoursAgo(2), hoursAgo(1), 12],
      ]),
      limits: FRIDGE_LIMITS,
    });
  });

  test("brings its keys, records and spot readings", async () => {
    await accessHistory(app.core, newer.id).addSpotRows([[START_TIME, 5, 50]]);
    await mergeLoggers();
    expect(listSensors()).toMatchObject([
      {
        id: older.id,
        keys: expect.arrayContaining(["id of Older", "id of Newer"]),
        history: { recordCount: 36 },
        spotHistory: { recordCount: 1 },
      },
    ]);
  });

  test.each([
    ["one sensor", (nearby) => app.core.registry.registerSensor(nearby)],
    [
      "several sensors",
      (nearby) => app.core.registry.registerSensors([nearby]),
    ],
  ])(
    "has brought its records when the scan result of %s is stored",
    async (_description, storeScanResult) => {
      const [nearby] = await app.scanSensors();
      await storeScanResult({
        ...nearby,
        deviceId: "id of Newer",
        addressKey: "id of Older",
      });
      expect(older.getHistory().recordCount).toBe(36);
    },
  );

  test("leaves no row behind", async () => {
    await mergeLoggers();
    expect(
      await app.sql.queryRows(
        "SELECT id FROM sensor UNION SELECT sensor_id FROM record",
      ),
    ).toEqual([{ id: older.id }]);
  });

  test("brings its limits and notes", async () => {
    await newer.home.addNote(await newer.home.readExcursions());
    await mergeLoggers();
    expect(await older.home.readExcursions()).toMatchObject([
      { needsNote: false },
    ]);
  });

  test("has its notes deleted with the merged history", async () => {
    await newer.home.addNote(await newer.home.readExcursions());
    await mergeLoggers();
    await app.facade.sensors.deleteHistory(older.id);
    expect(await app.sql.queryRows("SELECT type FROM logbook_entry")).toEqual([
      { type: "limit" },
      { type: "limit" },
    ]);
  });

  test("stays in the place that it was moved to", async () => {
    const room = await addLogger(app, { name: "Room" });
    await room.home.putSensor(newer, daysAgo(1));
    await mergeLoggers();
    expect(room.home.getOverview()).toMatchObject({
      sensorId: older.id,
      recordCount: 36,
    });
  });

  test("stays out of the place that it was taken out of", async () => {
    const room = await addLogger(app, { name: "Room" });
    await room.home.putSensor(newer, daysAgo(1));
    await room.home.removeSensor(newer, hoursAgo(2));
    await mergeLoggers();
    expect(room.home.getOverview()).toMatchObject({
      sensorId: null,
      recordCount: 12,
    });
  });

  test("brings the records of a merge that it has not finished itself", async () => {
    await addLogger(app, { name: "Newest", rows: [[daysAgo(1), 5, 50]] });
    await linkLoggers("Newest", "Newer");
    await mergeLoggers();
    expect(older.getHistory().recordCount).toBe(37);
  });
});

describe("a scan of a restored sensor", () => {
  let nearby;

  beforeEach(async () => {
    [nearby] = await app.scanSensors();
    await registerDevice(app.core, DEVICE_ID, [], {
      ...RESTORED,
      modelName: "M1",
      battery: { percent: 40, isEstimate: false },
    });
  });

  test("recognizes it by its advertised address, under this phone's id", async () => {
    await app.core.registry.registerSensor({
      ...nearby,
      deviceId: "ios-1",
      addressKey: DEVICE_ID,
    });
    expect(listSensors()).toMatchObject([
      { deviceId: "ios-1", deviceName: "Freezer A", isFromBackup: false },
    ]);
  });

  test("takes the model that the advert names", async () => {
    await app.core.registry.registerSensor({
      ...nearby,
      model: { name: "M2" },
    });
    expect(listSensors()).toMatchObject([{ modelName: "M2" }]);
  });

  test("keeps what the advert does not say", async () => {
    await app.core.registry.registerSensor({
      ...nearby,
      name: "Cached",
      isNameAdvertised: false,
      battery: null,
      model: { name: null },
    });
    expect(listSensors()).toMatchObject([
      { deviceName: "Fridge", modelName: "M1", battery: { percent: 40 } },
    ]);
  });
});

test("a forgotten sensor that other places depend on keeps no setting", async () => {
  const logger = await addLogger(app);
  await logger.home.removeSensor(logger, hoursAgo(1));
  await app.core.registry.updateProfile(logger.id, {
    isRoundMember: true,
    keepsSpotReadings: true,
    settings: { name: "A" },
  });
  await app.facade.sensors.forgetSensor(logger.id);
  expect(listSensors()).toMatchObject([
    { isRoundMember: null, keepsSpotReadings: false, settings: null },
  ]);
});

test("a history update is published although it writes no record", async () => {
  const { registry } = app.core;
  const { id } = await addLogger(app, { name: "Fridge" });
  const listener = jest.fn();
  registry.historyChanges.addListener(listener);
  await registry.updateHistory(id, async () => undefined);
  expect(listener.mock.calls).toEqual([[id]]);
});

test("two addresses with one serial number stay two sensors, however long apart they are seen", async () => {
  await registerDevice(app.core, DEVICE_ID, [SERIAL], { lastSeenAt: 10 });
  await registerDevice(app.core, "C1:00:00:00:00:02", [SERIAL], {
    lastSeenAt: START_TIME,
  });
  expect(listSensors()).toHaveLength(2);
});

test("a sensor whose serial number turns out to be shared keeps its other keys", async () => {
  await registerDevice(app.core, "ios-1", [DEVICE_ID, SERIAL]);
  await registerDevice(app.core, "C1:00:00:00:00:02", [SERIAL]);
  expect(app.getStoredSensor("ios-1").keys.toSorted()).toEqual([
    DEVICE_ID,
    "ios-1",
  ]);
});

test("a scan updates the stored name and battery", async () => {
  await registerDevice(app.core, DEVICE_ID);
  const [nearby] = await app.scanSensors();
  const battery = { percent: 12, isEstimate: false };
  expect(
    await app.core.registry.registerSensor({
      ...nearby,
      battery,
      hasLowBatteryFlag: true,
    }),
  ).toMatchObject({
    deviceName: "Freezer A",
    battery,
    hasLowBatteryFlag: true,
  });
});

test("a write that changes no sensor publishes no new list", async () => {
  const sensorId = await registerDevice(app.core, DEVICE_ID);
  const sensors = listSensors();
  await app.core.registry.updateProfile(sensorId, { deviceName: "Fridge" });
  expect(listSensors()).toBe(sensors);
});

test("a merged sensor is found by the serial number of the entry that was removed", async () => {
  const sensorId = await registerDevice(app.core, "ios-1");
  await registerDevice(app.core, "ios-2", [SERIAL]);
  await registerDevice(app.core, "ios-1", ["ios-2"]);
  expect(await registerDevice(app.core, "ios-3", [SERIAL], RESTORED)).toBe(
    sensorId,
  );
});
