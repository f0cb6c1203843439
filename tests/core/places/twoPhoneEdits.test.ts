import { HOUR_SECONDS } from "@/constants/time";
import {
  createBackup,
  restoreText,
  swapBackups,
} from "@/tests/support/core/backupFixtures";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  buildRows,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { buildFridge, GOVEE_ADVERT } from "@/tests/support/core/roundFixtures";
import { launchSecondPhone } from "@/tests/support/core/runningLogger";
import { launchApp } from "@/tests/support/core/testApp";
import { skipTime } from "@/tests/support/virtualTime";
import { draftWithdrawal } from "@/utils/place/draftWithdrawal";

registerVirtualTime();

describe("when two phones state the same thing", () => {
  const episodes = [[hoursAgo(10), hoursAgo(9), 15]];
  let first;
  let second;

  beforeEach(async () => {
    first = await launchFridgeDay(episodes);
    second = await launchFridgeDay(episodes, { limits: undefined });
    await first.fridge.markNotInUse(hoursAgo(20));
    await swapBackups(first.app, second.app);
  });

  test.each([
    [5, 15],
    [15, 5],
  ])(
    "of returns to use %p and %p hours ago, the earlier applies",
    async (firstHours, secondHours) => {
      await first.fridge.applyChange({
        type: "backInUse",
        from: hoursAgo(firstHours),
      });
      skipTime(HOUR_SECONDS);
      await second.fridge.applyChange({
        type: "backInUse",
        from: hoursAgo(secondHours),
      });

      await swapBackups(first.app, second.app);

      expect((await first.fridge.readVerdict()).status).toBe("outOfRange");
    },
  );

  test("an entry that both withdrew is reinstated at once", async () => {
    await first.fridge.withdrawEntry({ value: 800 });
    await second.fridge.withdrawEntry({ value: 800 });
    await swapBackups(first.app, second.app);
    const items = await first.fridge.readItems();

    await first.fridge.applyChange(
      draftWithdrawal(items.find(({ entry }) => entry.value === 800)),
    );

    expect(first.fridge.getOverview().limits.temperatureHigh).toBe(800);
  });
});

describe("a backup of a sensor whose readings were kept", () => {
  let app;
  let nearby;
  let backup;

  beforeEach(async () => {
    app = await launchApp({ adverts: [GOVEE_ADVERT] });
    [nearby] = await app.scanSensors();
    await app.facade.sensors.setKeepsSpotReadings(nearby, true);
    backup = await createBackup(app);
  });

  test("does not switch that on again where the user has switched it off", async () => {
    await app.facade.sensors.setKeepsSpotReadings(nearby, false);
    await restoreText(app, backup);
    expect(app.getStoredSensor(GOVEE_ADVERT.id).keepsSpotReadings).toBe(false);
  });

  test("switches it on where the sensor was only registered", async () => {
    const other = await launchApp();
    await other.core.registry.registerSensor(nearby);
    await restoreText(other, backup);
    expect(other.getStoredSensor(GOVEE_ADVERT.id).keepsSpotReadings).toBe(true);
  });
});

test("a withdrawn file that was deleted stays withdrawn when a backup brings it back", async () => {
  const { app, fridge } = await launchFridgeDay([
    [hoursAgo(12), hoursAgo(4), undefined],
  ]);
  await importFile(app, buildLogLines(buildRows(hoursAgo(12), hoursAgo(4))), [
    fridge.id,
  ]);
  const backup = await createBackup(app);
  const [{ entry }] = await fridge.readItems();
  await fridge.withdrawEntry({ type: "import" });
  await app.facade.sensors.forgetSensor(entry.sensorId);

  await restoreText(app, backup);

  expect((await fridge.readVerdict()).status).toBe("incomplete");
});

describe("when two phones have taken a mistyped limit from the sensor", () => {
  let phones;
  let fridges;

  beforeEach(async () => {
    const app = await launchWithSensor(
      buildFridge([5, 15, 5], { alarms: { tempHighC: 80 } }),
    );
    phones = [app, await launchSecondPhone(app)];
    for (const phone of phones) await phone.downloadHistory();
    fridges = phones.map((phone) => accessPlace(phone, phone.getPlace().id));
  });

  test.each([0, 1])(
    "its correction on phone %p holds on both",
    async (index) => {
      await fridges[index].withdrawEntry({ value: 8000 });
      await fridges[index].setLimits({ temperatureHigh: 800 });

      await swapBackups(...phones);

      for (const fridge of fridges)
        expect((await fridge.readVerdict()).status).toBe("outOfRange");
    },
  );

  test("reinstating it cancels the withdrawals of both", async () => {
    for (const fridge of fridges) await fridge.withdrawEntry({ value: 8000 });
    await swapBackups(...phones);
    const [fridge] = fridges;
    const item = (await fridge.readItems()).find(
      ({ isWithdrawn }) => isWithdrawn,
    );

    await fridge.applyChange(draftWithdrawal(item));

    expect(fridge.getOverview().limits.temperatureHigh).toBe(8000);
  });
});
