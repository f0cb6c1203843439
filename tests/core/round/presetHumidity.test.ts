import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { swapBackups } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import {
  buildFridge,
  findPreset,
  launchRound,
  runRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { launchSecondPhone } from "@/tests/support/core/runningLogger";

registerVirtualTime();

const HUMID_FRIDGE = buildFridge([5, 5, 5], { alarms: { humHigh: 20 } });
const WITH_PRESET = { setups: { 0: { preset: findPreset("chilledFood") } } };

async function runRoundOnSecondPhone(app, options) {
  const phone = await launchSecondPhone(app);
  await phone.facade.round.addSensors(
    await phone.scanSensors(),
    { password: TEST_PASSWORD, shouldRemember: true },
    options,
  );
  await walkRound(phone);
  return phone;
}

test("a colleague's temperature preset leaves the humidity excursions in place", async () => {
  const app = await launchRound([HUMID_FRIDGE], [], WITH_PRESET);
  const other = await runRoundOnSecondPhone(app, {});

  await swapBackups(app, other);

  const verdict = await accessPlace(other, other.getPlace().id).readVerdict();
  expect(verdict.status).toBe("outOfRange");
});

test("a humidity limit that was taken with a preset yields to the one that a colleague had set", async () => {
  const app = await runRound([HUMID_FRIDGE]);
  await accessPlace(app, app.getPlace().id).setLimits({ humidityHigh: 1500 });
  const other = await runRoundOnSecondPhone(app, WITH_PRESET);

  await swapBackups(app, other);

  expect(app.getPlace().limits.humidityHigh).toBe(1500);
});
