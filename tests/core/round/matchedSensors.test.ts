import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace, FRIDGE_LIMITS } from "@/tests/support/core/placeFixtures";
import {
  buildFridge,
  getEntry,
  launchRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { advanceTime, runUntilSettled } from "@/tests/support/virtualTime";

registerVirtualTime();

/** An iPhone sees no address in this format. */
const WARM_FRIDGE = buildFridge([5, 12, 5], {
  id: "C1:00:00:00:00:01",
  family: "pvvx",
  advertFormat: "bthome",
});

async function launchIphoneWithBackup() {
  const colleague = await launchRound([WARM_FRIDGE]);
  const { place } = getEntry(colleague);
  await accessPlace(colleague, place.id).setLimits(FRIDGE_LIMITS);
  const simulation = colleague.simulation.addPhone({ platform: "ios" });
  return {
    app: await launchApp(undefined, { simulation }),
    backup: await createBackup(colleague),
  };
}

// A merge keeps the sensor that was stored first.
test.each(["before", "after"])(
  "an unsigned readout survives a match with a sensor that was restored %s it was added",
  async (restoreOrder) => {
    const { app, backup } = await launchIphoneWithBackup();
    const [nearby] = await app.scanSensors();
    if (restoreOrder === "before") await restoreText(app, backup);
    await app.facade.round.addSensors([nearby], { password: "" });
    if (restoreOrder === "after") await restoreText(app, backup);
    await walkRound(app, 30_000);

    const restored = app.core.registry.sensors
      .getValue()
      .find(({ isFromBackup }) => isFromBackup);
    await runUntilSettled(
      app.facade.sensors.confirmMatches([{ restored, nearby }]),
    );
    await advanceTime(1000);

    expect(getEntry(app).status).toBe("temperatureHigh");
  },
);
