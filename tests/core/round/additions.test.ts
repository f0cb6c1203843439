import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildFridge,
  findPreset,
  launchRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { runUntilSettled } from "@/tests/support/virtualTime";

registerVirtualTime();

test("the password for one added sensor is not stored beside another's remembered one", async () => {
  const app = await launchApp({
    sensors: [{ id: "known" }, { id: "new", password: "other" }],
  });
  await app.connectSensor({ password: TEST_PASSWORD, shouldRemember: true });
  await runUntilSettled(app.facade.session.disconnectSensor());
  await app.facade.round.addSensors(await app.scanSensors(), {
    password: "other",
  });
  expect([...app.passwords]).toEqual([["known", TEST_PASSWORD]]);
});

test("a preset that was sent from Details does not overwrite a colleague's later limit", async () => {
  const app = await launchRound(
    [buildFridge(undefined, { alarms: null })],
    [],
    {
      setups: { 0: { preset: findPreset("medicineFridge") } },
    },
  );
  await app.connectSensor();
  await runUntilSettled(
    app.facade.places.resolveLimitConflict(app.getPlace().id, "place"),
  );
  await runUntilSettled(app.facade.session.disconnectSensor());

  const colleague = await launchApp(undefined, {
    simulation: app.simulation.addPhone(),
  });
  await colleague.connectSensor();
  await runUntilSettled(
    colleague.facade.sensorSettings.saveAlarms(
      colleague.core.nearby.findSensor("0"),
      { temperatureHigh: 600 },
    ),
  );
  await runUntilSettled(colleague.facade.session.disconnectSensor());

  await walkRound(app);
  expect(app.getStoredSensor().settings.alarms.temperatureHigh).toBe(600);
});
