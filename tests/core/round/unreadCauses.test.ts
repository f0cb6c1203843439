import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildFridge,
  getEntry,
  getOutcomes,
  launchRound,
  runRound,
  signRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

/** Broadcasts 5 °C, and has no driver. */
const BEACON_ADVERT = { id: "beacon", manufacturerData: "9a08010301f42e" };
/** The same model at 327.67 °C, without a humidity. */
const FAILED_PROBE_PACKET = "9a0801817fff64";

async function deleteHistory(app) {
  await runUntilSettled(
    app.facade.sensors.deleteHistory(app.getStoredSensor().id),
  );
  await advanceTime(1000);
}

describe("a logger whose history is deleted after it was read", () => {
  let app;
  beforeEach(async () => {
    app = await runRound([buildFridge([5, 12, 12, 5])]);
  });

  test("is no longer read", async () => {
    await deleteHistory(app);
    expect(getOutcomes(app)).toEqual({ 0: "deleted" });
  });

  test("shows its excursion again once the round is continued", async () => {
    await deleteHistory(app);
    await runUntilSettled(app.facade.round.continueRound());
    expect(getEntry(app).status).toBe("temperatureHigh");
  });

  test("keeps the figures that were signed", async () => {
    await signRound(app);
    await deleteHistory(app);
    expect(getEntry(app).status).toBe("temperatureHigh");
  });
});

test("a broadcast-only sensor whose reading is deleted is no longer read", async () => {
  const app = await runRound([], [BEACON_ADVERT]);
  await deleteHistory(app);
  expect(getOutcomes(app)).toEqual({ beacon: "deleted" });
});

test("a sensor that was left behind during a long download is not said to send no temperature", async () => {
  const app = await launchRound(
    [{ rssi: -40, log: buildLog(4000, START_TIME - 60) }],
    [BEACON_ADVERT],
  );
  app.simulation.updatePhone({ bytesPerSecond: 300 });
  const beacon = app.simulation.peripherals.find(({ id }) => id === "beacon");
  setTimeout(() => (beacon.isPowered = false), 5000);
  await walkRound(app, 300_000);
  expect(getOutcomes(app)).toEqual({ 0: "read", beacon: "notRead" });
});

describe("a broadcast-only sensor whose probe has failed", () => {
  let app;
  beforeEach(async () => {
    app = await launchRound([], [BEACON_ADVERT]);
    app.simulation.peripherals[0].firmware.buildAdvert = () => ({
      manufacturerSections: [Buffer.from(FAILED_PROBE_PACKET, "hex")],
      serviceData: {},
    });
  });

  test("is said to send no temperature", async () => {
    await walkRound(app);
    expect(getOutcomes(app)).toEqual({ beacon: "noReading" });
  });

  test("is still heard after a restart", async () => {
    const restarted = await app.restartApp();
    await walkRound(restarted);
    expect(getOutcomes(restarted)).toEqual({ beacon: "noReading" });
  });
});

describe("a sensor whose link always drops during service discovery", () => {
  let app;
  beforeEach(async () => {
    app = await launchRound([buildFridge()]);
    app.bleClient.discoverAllServicesAndCharacteristicsForDevice = () => {
      app.device.interruptPower();
      return new Promise(() => undefined);
    };
  });

  test("is given up by the round after three attempts", async () => {
    await walkRound(app, 120_000);
    expect(getEntry(app).visit).toMatchObject({
      status: "failed",
      errorCode: "disconnected",
      failedAttemptCount: 3,
    });
  });

  test("gets a failure as its result of Set limits", async () => {
    const results = [];
    await runUntilSettled(
      app.facade.round.applyLimits({
        sensorIds: [app.getStoredSensor().id],
        limits: { temperatureHigh: 800 },
        password: "",
        signal: new AbortController().signal,
        onResult: (_sensorId, result) => results.push(result),
      }),
    );
    expect(results).toMatchObject([{ error: { code: "disconnected" } }]);
  });
});
