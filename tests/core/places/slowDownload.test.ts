import { HOUR_SECONDS } from "@/constants/time";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import { CLIMATES, downloadAfter } from "@/tests/support/core/runningLogger";
import { runUntilSettled, skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

async function downloadMinutes(family, recordCount, bytesPerSecond) {
  const app = await launchWithSensor(
    { family, logIntervalS: 60, temperatureC: 5 },
    { bytesPerSecond, mtu: 23 },
  );
  app.device.climate = CLIMATES.steady;
  await downloadAfter(app, recordCount * 60 + 17);
  await accessPlace(app, app.getPlace().id).setLimits({
    temperatureLow: 200,
    temperatureHigh: 800,
  });
  return app;
}

async function readPendingVerdict(app) {
  const check = app.core.history.readPendingCheck(app.getPlace().id);
  return (await runUntilSettled(check)).verdict;
}

test("the minutes that a download takes are no gap", async () => {
  const app = await downloadMinutes("switchbot", 4000, 12);

  expect(await readPendingVerdict(app)).toMatchObject({
    status: "inRange",
    reasons: [],
  });
});

test("all the time since a running log's newest record is not downloaded", async () => {
  const app = await downloadMinutes("govee", 600, 2000);

  skipTime(3 * HOUR_SECONDS);

  expect((await readPendingVerdict(app)).reasons).toMatchObject([
    { type: "notDownloaded" },
  ]);
});

test("the hour that a Xiaomi has yet to log is no gap", async () => {
  const app = await launchWithSensor({
    family: "xiaomi",
    logIntervalS: HOUR_SECONDS,
  });
  await downloadAfter(app, 10.75 * HOUR_SECONDS);

  skipTime(3 * HOUR_SECONDS);

  expect((await readPendingVerdict(app)).reasons).toMatchObject([
    { type: "notDownloaded" },
  ]);
});
