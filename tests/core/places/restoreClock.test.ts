import { DAY_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { launchFridgeDay } from "@/tests/support/core/placeFixtures";
import { skipTime } from "@/tests/support/virtualTime";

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
