import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import {
  createRecordAnchors,
  resolveRecordAnchors,
} from "@/service/log/recordAnchors";
import {
  createBackup,
  restoreText,
  swapBackups,
} from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { setPhoneClockOffset } from "@/tests/support/core/phoneClock";
import {
  CLIMATES,
  downloadAfter,
  expectTrueHistory,
  interruptBattery,
  launchSecondPhone,
  launchWithLogger,
  LOG_FAMILIES,
  readRows,
} from "@/tests/support/core/runningLogger";

registerVirtualTime();

const VISIT_INTERVAL_SECONDS = 4 * HOUR_SECONDS + 20;
const WRONG_CLOCK = { clockOffsetS: 3 * HOUR_SECONDS };

async function anchorRecord(app, index) {
  const { timestamp } = (await app.readRecords())[index];
  return createRecordAnchors(app.sql, app.getStoredSensor().id, [timestamp]);
}

const resolveAnchors = (app, anchors) =>
  resolveRecordAnchors(app.sql, app.getStoredSensor().id, anchors);

describe.each(LOG_FAMILIES)("a %s with a wrong clock", (family) => {
  test("has the same times after its history is deleted and downloaded again", async () => {
    const app = await launchWithLogger({
      family,
      ...WRONG_CLOCK,
      clockDriftPpm: 80,
    });
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    const rows = await readRows(app);
    await app.core.sensors.deleteHistory(app.getStoredSensor().id);
    await downloadAfter(app, DAY_SECONDS);
    expect((await readRows(app)).slice(0, rows.length)).toEqual(rows);
  });

  test("gives a second phone the true times too", async () => {
    const app = await launchWithLogger({ family, ...WRONG_CLOCK });
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    const second = await launchSecondPhone(app);
    await downloadAfter(second, VISIT_INTERVAL_SECONDS);
    await expectTrueHistory(second);
  });

  test("leaves two phones with the same constant records after they swap backups", async () => {
    const app = await launchWithLogger(
      { family, ...WRONG_CLOCK, logCapacity: 60 },
      CLIMATES.constant,
    );
    const second = await launchSecondPhone(app);
    for (const phone of [app, second, app])
      await downloadAfter(phone, VISIT_INTERVAL_SECONDS);
    await swapBackups(app, second);
    await expectTrueHistory(app);
    expect(await readRows(second)).toEqual(await readRows(app));
  });
});

test("another phone's clock reading dates records that were set aside", async () => {
  const app = await launchWithLogger({ family: "kbeacon" });
  const second = await launchSecondPhone(app);
  for (const phone of [app, second]) {
    interruptBattery(app, DAY_SECONDS);
    await downloadAfter(phone, VISIT_INTERVAL_SECONDS);
  }
  expect(second.getStoredSensor().history.excludedCount).toBe(48);
  await restoreText(second, await createBackup(app));
  await expectTrueHistory(second);
});

test("a restored download that was interrupted is finished without copies", async () => {
  const app = await launchWithLogger({
    ...WRONG_CLOCK,
    faults: { silenceAfterRecords: 100 },
  });
  await downloadAfter(app, DAY_SECONDS + 20);
  const second = await launchSecondPhone(app);
  await restoreText(second, await createBackup(app));
  await second.downloadHistory();
  await expectTrueHistory(second);
});

test("restoring a copy of an erased log does not join it to the next, whose values repeat its cycle", async () => {
  let index = 0;
  const app = await launchWithLogger({ family: "ruuvi" }, () => [
    [4.5, 5, 5.5, 5][index++ % 4],
    50,
  ]);
  await downloadAfter(app, 21 * 300 + 20);
  const backup = await createBackup(app);
  interruptBattery(app, HOUR_SECONDS);
  await downloadAfter(app, 22 * 300 + 20);
  await restoreText(app, backup);
  await expectTrueHistory(app);
});

describe("a record anchor", () => {
  test("follows its record when that is dated again", async () => {
    const app = await launchWithLogger({});
    setPhoneClockOffset(app.simulation, DAY_SECONDS);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    const anchors = await anchorRecord(app, 10);
    setPhoneClockOffset(app.simulation, 0);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    expect(await resolveAnchors(app, anchors)).toEqual([
      app.device.loggedRecords[10].trueTime,
    ]);
  });

  test.each(["pvvx", "ruuvi"])(
    "names the same %s record on a phone that downloaded it itself",
    async (family) => {
      const app = await launchWithLogger({ family });
      const second = await launchSecondPhone(app);
      for (const phone of [app, second])
        await downloadAfter(phone, VISIT_INTERVAL_SECONDS);
      const anchors = await anchorRecord(second, 10);
      await swapBackups(app, second);
      expect(await resolveAnchors(app, anchors)).toEqual([
        (await app.readRecords())[10].timestamp,
      ]);
    },
  );
});
