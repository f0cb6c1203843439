import { NO_LIMITS } from "@/constants/limits";
import { DAY_SECONDS } from "@/constants/time";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  getEntry,
  getOutcomes,
  GOVEE_ADVERT,
  launchRound,
  runRound,
} from "@/tests/support/core/roundFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
  START_TIME,
  waitUntil,
} from "@/tests/support/virtualTime";

registerVirtualTime();

test("a sensor lost midway is tried again", async () => {
  const app = await runRound([{ faults: { powerOffAfterRecords: 50 } }]);
  expect(getEntry(app).visit).toMatchObject({
    status: "read",
    addedCount: 100,
  });
});

test("attempts that store records do not count toward the limit of three", async () => {
  const app = await launchRound([
    {
      log: buildLog(300, START_TIME - 60),
      faults: { powerOffAfterRecords: 50 },
    },
  ]);
  app.simulation.addChangeListener(() => {
    app.device.spec.faults.powerOffAfterRecords = 50;
  });
  await runUntilSettled(app.core.round.startRound());
  expect(getOutcomes(app)).toEqual({ 0: "read" });
  expect(app.bleClient.usage.connectionCount).toBeGreaterThan(3);
});

test("a sensor that keeps failing does not stop the queue", async () => {
  expect(
    getOutcomes(
      await runRound([{ faults: { failedConnectCount: 99 }, rssi: -40 }, {}]),
    ),
  ).toEqual({ 0: "error", 1: "read" });
});

test("a sensor that only broadcasts gives its present reading", async () => {
  const app = await runRound([], [GOVEE_ADVERT]);
  expect(await app.readRecords("govee")).toMatchObject([{ temperature: 2050 }]);
});

test("spot readings have no coverage or mean kinetic temperature", async () => {
  const app = await runRound([], [GOVEE_ADVERT]);
  await app.core.sensorSettings.saveAlarms(
    app.core.nearby.findSensor("govee"),
    {
      ...NO_LIMITS,
      temperatureHigh: 800,
    },
  );
  expect(
    await app.core.reports.readReports({
      placeIds: [app.getPlace().id],
      period: "all",
    }),
  ).toMatchObject([
    {
      view: { coverage: null, statistics: { meanKineticTemperature: null } },
    },
  ]);
});

test("a finished round leaves no scan, link or wake lock", async () => {
  const app = await runRound([{}, { family: "pvvx" }]);
  expect([app.bleClient.countOpenResources(), app.wakeLocks.size]).toEqual([
    0, 0,
  ]);
});

test("a sensor that was not picked is never contacted", async () => {
  const app = await launchApp({
    sensors: [{ id: "picked", rssi: -40 }, { id: "other" }],
  });
  await app.core.round.addSensors((await app.scanSensors()).slice(0, 1), {
    password: TEST_PASSWORD,
  });
  await runUntilSettled(app.core.round.startRound());
  expect([getOutcomes(app), app.bleClient.usage.connectionCount]).toEqual([
    { picked: "read" },
    1,
  ]);
});

describe("a sensor with another password", () => {
  let app;
  beforeEach(async () => {
    app = await runRound([{ password: "different" }]);
  });

  test("is tried once", () => {
    expect([getOutcomes(app), app.bleClient.usage.connectionCount]).toEqual([
      { 0: "needsPassword" },
      1,
    ]);
  });

  test("does not count toward the lockout", () => {
    expect(app.getStoredSensor().failedAuthCount).toBe(0);
  });

  test("is not sent the refused password again", async () => {
    await runUntilSettled(app.core.round.startRound());
    expect(app.bleClient.usage.connectionCount).toBe(1);
  });

  test("is downloaded once its password is given", async () => {
    await runUntilSettled(
      app.core.round.retryWithPassword([app.getPlace().id], {
        password: "different",
      }),
    );
    expect(getOutcomes(app)).toEqual({ 0: "read" });
  });
});

describe("a round with an offline sensor", () => {
  let app;
  beforeEach(async () => {
    app = await launchRound([{}, {}]);
    app.simulation.sensors[1].setPower(false);
    app.core.round.startRound().catch(() => undefined);
    await waitUntil(() => getOutcomes(app)[0] === "read");
    await advanceTime(2000);
  });

  test("reports it as not heard when stopped", async () => {
    await runUntilSettled(app.core.round.stopRound());
    expect(getOutcomes(app)).toEqual({ 0: "read", 1: "notHeard" });
  });

  test("is not resumed a week later", async () => {
    const restarted = await app.restartApp();
    skipTime(7 * DAY_SECONDS);
    expect(restarted.facade.round.getRound()).toMatchObject({
      status: "idle",
      readCount: 0,
    });
  });

  test("ends with its day", async () => {
    app.device.setPower(false);
    skipTime(DAY_SECONDS);
    await advanceTime(60_000);
    expect([...app.wakeLocks]).toEqual([]);
  });

  test("finishes when that sensor is removed", async () => {
    await app.facade.round.removeSensor(app.getStoredSensor("1").id);
    await advanceTime(100);
    expect(app.facade.round.getRound().status).toBe("finished");
  });

  test("goes on after a restart without repeating finished sensors", async () => {
    const restarted = await app.restartApp();
    restarted.simulation.sensors[1].setPower(true);
    await runUntilSettled(restarted.core.round.continueRound());
    expect([
      getOutcomes(restarted),
      restarted.bleClient.usage.connectionCount,
    ]).toEqual([{ 0: "read", 1: "read" }, 1]);
  });
});

test("registering one sensor keeps the identity of the others", async () => {
  const { core } = await launchRound([{}, {}]);
  const [first, second] = core.registry.sensors.getValue();
  await core.registry.registerSensor(core.nearby.findSensor(first.deviceId));
  expect(core.registry.getSensor(second.id)).toBe(second);
});

test("stopping during a download leaves every sensor not read, and blames none", async () => {
  const log = buildLog(5000, START_TIME - 60);
  const app = await launchRound([{ log }, { log }]);
  void app.facade.round.startRound();
  await waitUntil(() => app.core.downloads.getRunningSensorId() !== null);
  await runUntilSettled(app.facade.round.stopRound());
  expect(getOutcomes(app)).toEqual({ 0: "notRead", 1: "notRead" });
});

test("with Bluetooth off, no sensor is called not heard", async () => {
  const app = await launchRound([{}]);
  app.simulation.updatePhone({ bluetooth: "off" });
  void app.facade.round.startRound();
  await advanceTime(20_000);
  await runUntilSettled(app.facade.round.stopRound());
  expect(getOutcomes(app)).toEqual({ 0: "notRead" });
});

test("a broadcast-only sensor with encrypted readings is not read", async () => {
  const app = await launchRound(
    [],
    [
      {
        id: "encrypted",
        serviceData: {
          "0000fe95-0000-1000-8000-00805f9b34fb":
            "5858870301665544332211a1b2c3d4e50000000a0b0c0d",
        },
      },
    ],
  );
  void app.facade.round.startRound();
  await advanceTime(5000);
  expect(getOutcomes(app)).toEqual({ encrypted: "noReading" });
});

describe("a sensor whose download needs consent", () => {
  let app;
  beforeEach(async () => {
    app = await runRound([{ family: "ruuvi", firmware: "3.28.0" }]);
  });

  test("is not downloaded without it", () => {
    expect(getOutcomes(app)).toEqual({ 0: "needsConsent" });
  });

  test("is downloaded once it is given", async () => {
    await runUntilSettled(app.facade.round.retryWithConsent(app.getPlace().id));
    expect(getOutcomes(app)).toEqual({ 0: "read" });
  });

  test("counts as read after a download from Details", async () => {
    await app.connectSensor();
    await runUntilSettled(
      app.core.downloads.downloadHistory({ hasConsent: true }),
    );
    expect(getOutcomes(app)).toEqual({ 0: "read" });
  });
});
