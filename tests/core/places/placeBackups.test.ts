import { readFileSync } from "node:fs";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { FRIDGE } from "@/tests/fixtures/version1Site";
import {
  createBackup,
  restoreText,
  swapBackups,
} from "@/tests/support/core/backupFixtures";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { setPhoneClockOffset } from "@/tests/support/core/phoneClock";
import {
  accessPlace,
  addLogger,
  FRIDGE_LIMITS,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { registerDatabaseFile } from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { skipTime } from "@/tests/support/virtualTime";
import { getOwnPlaceId } from "@/utils/place/placeId";
import {
  listDefaultMatches,
  proposeSensorMatches,
} from "@/utils/sensor/sensorMatches";

registerVirtualTime();

const accessHome = (app, deviceId) =>
  accessPlace(app, getOwnPlaceId(app.getStoredSensor(deviceId).id));

/** The fridge is too warm for twenty minutes in every six hours. */
async function launchPhones(sensor = {}, platform = "android") {
  const first = await launchWithSensor({ logIntervalS: 600, ...sensor });
  first.device.climate = (time) => [
    time % (6 * HOUR_SECONDS) < 1200 ? 12 : 5,
    50,
  ];
  const second = await launchApp(undefined, {
    simulation: first.simulation.addPhone({ platform }),
  });
  skipTime(DAY_SECONDS);
  return [first, second];
}

describe.each(["android", "ios"])(
  "colleagues who have each downloaded, the second on %s",
  (platform) => {
    let phones;
    let places;
    beforeEach(async () => {
      phones = await launchPhones(
        {
          clockOffsetS: 3 * HOUR_SECONDS,
          alarms: { tempLowC: 2, tempHighC: 8 },
        },
        platform,
      );
      for (const phone of phones) {
        await phone.downloadHistory();
        skipTime(DAY_SECONDS);
      }
      places = phones.map((phone) => accessHome(phone));
    });

    test("end with every note on its excursion", async () => {
      await places[0].addNote(await places[0].readExcursions(), "First");
      await places[1].addNote(
        (await places[1].readExcursions()).slice(4),
        "Second",
      );
      await swapBackups(...phones);
      for (const place of places)
        expect(
          (await place.readExcursions()).map(({ notes }) =>
            notes.map(({ text }) => text).join(),
          ),
        ).toEqual([...Array(4).fill("First"), ...Array(4).fill("Second")]);
    });

    test("keep each other's limits", async () => {
      await places[0].setLimits({ temperatureHigh: 700 });
      await places[1].setLimits({ ...FRIDGE_LIMITS, humidityHigh: 6000 });
      await swapBackups(...phones);
      for (const place of places)
        expect(place.getOverview().limits).toMatchObject({
          temperatureHigh: 700,
          humidityHigh: 6000,
        });
    });
  },
);

test("limits that a new phone took from the sensor do not replace the place's", async () => {
  const [first, second] = await launchPhones({ alarms: { tempHighC: 30 } });
  await first.downloadHistory();
  await accessHome(first).setLimits({ temperatureHigh: 800 });
  skipTime(HOUR_SECONDS);
  await second.downloadHistory();
  await swapBackups(first, second);
  expect(accessHome(second).getOverview().limits.temperatureHigh).toBe(800);
});

test("limits entered on two phones in the same millisecond end the same on both", async () => {
  const phones = [
    await launchFridge([], { rows: [] }),
    await launchFridge([], { rows: [] }),
  ];
  await phones[0].fridge.setLimits({ temperatureHigh: 700 });
  await phones[1].fridge.setLimits({ temperatureHigh: 900 });
  await swapBackups(phones[0].app, phones[1].app);
  expect(phones[1].fridge.getOverview().limits).toEqual(
    phones[0].fridge.getOverview().limits,
  );
});

test("notes stay on their excursions when two phones had dated a clockless log differently", async () => {
  const phones = await launchPhones({ family: "thermobeacon" });
  for (const phone of phones) {
    await phone.downloadHistory();
    const place = accessHome(phone);
    await place.setLimits(FRIDGE_LIMITS);
    await place.addNote(await place.readExcursions());
    skipTime(251);
  }
  await swapBackups(...phones);
  for (const phone of phones)
    expect(
      (await accessHome(phone).readExcursions()).map(
        ({ notes }) => notes.length,
      ),
    ).toEqual([2, 2, 2, 2]);
});

test("a restored note outlasts the history of the sensor that has its id from the backup", async () => {
  const [first, second] = await launchPhones({ alarms: { tempHighC: 8 } });
  await first.downloadHistory();
  await accessHome(first).addNote(await accessHome(first).readExcursions());
  const room = await addLogger(second, { name: "Room" });
  expect(room.id).toBe(first.getStoredSensor().id);
  await swapBackups(first, second);
  await second.facade.sensors.deleteHistory(room.id);
  const excursions = await accessHome(second).readExcursions();
  expect(excursions.map(({ notes }) => notes.length)).toEqual([1, 1, 1, 1]);
});

test("notes move with records that are dated again", async () => {
  const [app] = await launchPhones({
    clockOffsetS: 9 * HOUR_SECONDS,
    alarms: { tempHighC: 8 },
  });
  setPhoneClockOffset(app.simulation, 2 * HOUR_SECONDS);
  await app.downloadHistory();
  const fridge = accessHome(app);
  const misdated = await fridge.readExcursions();
  await fridge.addNote(misdated);
  setPhoneClockOffset(app.simulation, 0);
  for (let visit = 0; visit < 3; visit++) {
    skipTime(DAY_SECONDS);
    await app.downloadHistory();
  }
  const noted = (await fridge.readExcursions()).filter(
    ({ needsNote }) => !needsNote,
  );
  const shifts = noted.map(({ firstAt }, index) =>
    Math.round((firstAt - misdated[index].firstAt) / HOUR_SECONDS),
  );
  expect(shifts).toEqual([-2, -2, -2, -2]);
});

describe("a restored sensor without an address, on an iPhone", () => {
  let iphone;
  let nearby;
  const proposeMatches = (nearbySensors) =>
    listDefaultMatches(
      proposeSensorMatches(
        iphone.core.registry.sensors.getValue(),
        nearbySensors,
      ),
    );

  beforeEach(async () => {
    const phones = await launchPhones(
      { family: "pvvx", advertFormat: "bthome" },
      "ios",
    );
    await phones[0].downloadHistory();
    iphone = phones[1];
    await restoreText(iphone, await createBackup(phones[0]));
    [nearby] = await iphone.scanSensors();
  });

  test("is recognized once the proposed match is confirmed", async () => {
    await iphone.facade.sensors.confirmMatches(proposeMatches([nearby]));
    expect(iphone.core.registry.sensors.getValue()).toMatchObject([
      { deviceId: nearby.deviceId, isFromBackup: false },
    ]);
  });

  test.each([
    [
      "two sensors bear its name",
      () => [nearby, { ...nearby, deviceId: "another" }],
    ],
    [
      "the namesake has another address",
      () => [{ ...nearby, addressKey: "C1:00:00:00:00:99" }],
    ],
    [
      "the namesake is of another family",
      () => [{ ...nearby, familyId: "govee" }],
    ],
  ])("is not matched by default when %s", (_description, listNearby) => {
    expect(proposeMatches(listNearby())).toEqual([]);
  });
});

describe("version 1's limits, notes and site name", () => {
  const file = registerDatabaseFile();
  let migrated;
  let restored;

  beforeEach(async () => {
    file.copyFixture("version-1-site.db");
    migrated = await launchApp({}, { sql: openNodeSqlite(file.path) });
    restored = await launchApp();
    await restoreText(
      restored,
      readFileSync("tests/fixtures/version-1-site.dewline", "utf8"),
    );
  });

  test.each([
    ["a migration", () => migrated],
    ["a restore", () => restored],
  ])("become entries in %s", async (_description, getApp) => {
    const { place, excursions } = await accessHome(
      getApp(),
      FRIDGE.id,
    ).readReport();
    expect({ place, excursions }).toMatchObject({
      place: {
        site: "Depot",
        limits: { temperatureLow: 200, temperatureHigh: 900 },
      },
      excursions: [false, false, true, true, true].map((needsNote) => ({
        needsNote,
        limitValue: 800,
      })),
    });
  });

  test("gain no copies when two phones have converted them", async () => {
    const expected = await accessHome(migrated, FRIDGE.id).readItems();
    await swapBackups(migrated, restored);
    expect(await accessHome(migrated, FRIDGE.id).readItems()).toEqual(expected);
  });
});
