import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  downloadAfter,
  launchWithLogger,
  readEvidence,
} from "@/tests/support/core/runningLogger";
import { recoverWithout } from "@/tests/support/core/storageFixtures";

registerVirtualTime();

test("a drifting clock's records that left their log have one correction", async () => {
  const damaged = await launchWithLogger({
    clockOffsetS: HOUR_SECONDS,
    clockDriftPpm: 60,
  });
  await damaged.downloadHistory();
  await downloadAfter(damaged, 5 * DAY_SECONDS);

  const app = await recoverWithout(damaged, { segment: "true" });

  expect((await readEvidence(app)).corrections).toHaveLength(1);
});

test("ranges that left their log have no correction", async () => {
  const damaged = await launchWithLogger({
    family: "xiaomi",
    logIntervalS: HOUR_SECONDS,
  });
  await downloadAfter(damaged, DAY_SECONDS);

  const app = await recoverWithout(damaged, { segment: "true" });

  expect((await readEvidence(app)).corrections).toEqual([]);
});
