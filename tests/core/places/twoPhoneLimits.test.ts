import { NO_LIMITS } from "@/constants/limits";
import { HOUR_SECONDS } from "@/constants/time";
import { swapBackups } from "@/tests/support/core/backupFixtures";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import { buildFridge } from "@/tests/support/core/roundFixtures";
import { launchSecondPhone } from "@/tests/support/core/runningLogger";
import { runUntilSettled, skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

const accessFridge = (phone) => accessPlace(phone, phone.getPlace().id);

async function launchPhones(tempHighC) {
  const first = await launchWithSensor(
    buildFridge([5, 15, 5], { alarms: { tempHighC } }),
  );
  await first.downloadHistory();
  return [first, await launchSecondPhone(first)];
}

async function saveHighAlarm(phone, temperatureHigh, delaySeconds) {
  skipTime(HOUR_SECONDS);
  await phone.connectSensor();
  await runUntilSettled(
    phone.facade.sensorSettings.saveAlarms(
      phone.core.nearby.sensors.getValue()[0],
      { ...NO_LIMITS, temperatureHigh, lowBatteryEnabled: false },
      { delays: { temperatureHigh: delaySeconds } },
    ),
  );
  await runUntilSettled(phone.core.session.disconnectSensor());
}

async function takeSensorLimits(phone) {
  skipTime(HOUR_SECONDS);
  await phone.downloadHistory();
  await phone.facade.places.resolveLimitConflict(phone.getPlace().id, "sensor");
}

test.each([
  [3600, 0],
  [0, 1800],
])(
  "a delay that was changed from %p to %p s stays when a colleague takes the sensor's limit",
  async (oldDelaySeconds, newDelaySeconds) => {
    const [first, second] = await launchPhones(8);
    await saveHighAlarm(first, 800, oldDelaySeconds);
    await swapBackups(first, second);
    await saveHighAlarm(first, 600, newDelaySeconds);
    await takeSensorLimits(second);

    await swapBackups(first, second);

    expect(first.getPlace().delays.temperatureHigh).toBe(newDelaySeconds);
  },
);

describe("on a phone with a delay that has taken the sensor's new limit", () => {
  let phone;

  beforeEach(async () => {
    const [first, second] = await launchPhones(8);
    await saveHighAlarm(first, 800, 1800);
    await saveHighAlarm(second, 600, 0);
    await takeSensorLimits(first);
    phone = first;
  });

  test("the delay applies to that limit", () => {
    expect(phone.getPlace()).toMatchObject({
      limits: { temperatureHigh: 600 },
      delays: { temperatureHigh: 1800 },
    });
  });

  test("withdrawing the delay removes it from that limit", async () => {
    await accessFridge(phone).withdrawEntry({ delaySeconds: 1800 });

    expect(phone.getPlace().delays.temperatureHigh).toBe(0);
  });
});

test("withdrawing the copy of a mistyped limit covers the original, also when that was since replaced", async () => {
  const [first, second] = await launchPhones(80);
  await accessFridge(first).setLimits({ temperatureHigh: 800 });
  skipTime(HOUR_SECONDS);
  await second.downloadHistory();
  await accessFridge(second).withdrawEntry({ value: 8000 });
  await accessFridge(second).setLimits({ temperatureHigh: 800 });

  await swapBackups(first, second);

  expect((await accessFridge(second).readVerdict()).status).toBe("outOfRange");
});
