import { DAY_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import { launchFridgeDay } from "@/tests/support/core/placeFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const CLOCK_ERROR_SECONDS = 400 * DAY_SECONDS;

test("the newest limit still wins after a restore under a date that was behind", async () => {
  const first = await launchFridgeDay();
  const second = await launchFridgeDay();
  const oldBackup = await createBackup(first.app);
  skipTime(DAY_SECONDS);
  await second.fridge.setLimits({ temperatureHigh: 1200 });
  skipTime(DAY_SECONDS);
  await first.fridge.setLimits({ temperatureHigh: 700 });

  skipTime(-CLOCK_ERROR_SECONDS);
  await restoreText(first.app, oldBackup);
  skipTime(CLOCK_ERROR_SECONDS);
  await restoreText(first.app, await createBackup(second.app));

  expect(first.fridge.getOverview().limits.temperatureHigh).toBe(700);
});

describe("under a date that is behind the logbook, but not behind the backup", () => {
  let first;
  let backup;

  beforeEach(async () => {
    first = await launchFridgeDay();
    const second = await launchFridgeDay();
    skipTime(DAY_SECONDS);
    await second.fridge.setLimits({ temperatureHigh: 1200 });
    backup = await createBackup(second.app);
    skipTime(9 * DAY_SECONDS);
    await first.fridge.setLimits({ temperatureHigh: 700 });
    skipTime(-5 * DAY_SECONDS);
    first.app.files.pickFile = async () => createInputFile(Buffer.from(backup));
  });

  test("a restore keeps the newest limit", async () => {
    await restoreText(first.app, backup);
    expect(first.fridge.getOverview().limits.temperatureHigh).toBe(700);
  });

  test("picking the backup reports the logbook's time", async () => {
    const { conflictingTime } = await first.app.facade.backups.pickBackup();
    expect(conflictingTime).toBe(START_TIME + 10 * DAY_SECONDS);
  });

  test("there is no conflict once the date is corrected", async () => {
    skipTime(5 * DAY_SECONDS);
    const { conflictingTime } = await first.app.facade.backups.pickBackup();
    expect(conflictingTime).toBeNull();
  });
});
