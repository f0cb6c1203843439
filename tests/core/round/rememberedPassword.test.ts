import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";

registerVirtualTime();

test("Add sensors with Remember also stores the password of a sensor that has it only in memory", async () => {
  const app = await launchApp({
    sensors: [{ id: DEVICE_ID }, { id: "C1:00:00:00:00:02" }],
  });
  await app.core.passwords.storePassword(DEVICE_ID, TEST_PASSWORD, "launch");

  await app.facade.round.addSensors(await app.scanSensors(), {
    password: TEST_PASSWORD,
    shouldRemember: true,
  });

  const { core } = await app.restartApp();
  expect(await core.passwords.readCandidates(DEVICE_ID)).toEqual([
    TEST_PASSWORD,
  ]);
});
