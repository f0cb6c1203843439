import { sort } from "d3-array";
import { NO_LIMITS } from "@/constants/limits";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { registerVirtualTime } from "@/tests/support/coreFixtures";
import { buildLog, buildLogFromTemperatures } from "@/tests/support/logs";
import { launchApp } from "@/tests/support/testApp";
import {
  advanceTime,
  runUntilSettled,
  START_TIME,
  waitUntil,
} from "@/tests/support/virtualTime";
import {
  getAttentionRank,
  getVisitStatus,
  isOverdue,
  isRoundMember,
} from "@/utils/sensor/roundStatus";

registerVirtualTime();

const GOVEE_ADVERT = {
  id: "govee",
  manufacturerData: "88ec000208d20564020101",
};

/** Adds every device to the round. Sensors get the ids "0", "1" and so on. */
async function launchRound(sensors, adverts = []) {
  const app = await launchApp({
    adverts,
    sensors: sensors.map((sensor, index) => ({
      id: String(index),
      log: buildLog(100, START_TIME - 60),
      ...sensor,
    })),
  });
  await app.core.round.addSensors(await app.scanSensors(), {
    password: TEST_PASSWORD,
    shouldRemember: true,
  });
  return app;
}

function getStatuses({ core }) {
  return Object.fromEntries(
    core.registry.sensors
      .getValue()
      .map((sensor) => [
        sensor.deviceId,
        getVisitStatus(sensor, core.round.state.getValue()),
      ]),
  );
}

async function runRound(sensors, adverts) {
  const app = await launchRound(sensors, adverts);
  await runUntilSettled(app.core.round.startRound());
  return app;
}

test("a sensor lost midway is tried again", async () => {
  const app = await runRound([{ faults: { powerOffAfterRecords: 50 } }]);
  expect(app.core.round.state.getValue().results[1]).toMatchObject({
    status: "done",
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
  expect(getStatuses(app)).toEqual({ 0: "done" });
  expect(app.bleClient.usage.connectionCount).toBeGreaterThan(3);
});

test.each([
  [8 * 86_400, false],
  [8 * 86_400 + 1, true],
])("%p s after a download, overdue is %p", (elapsedSeconds, expected) => {
  const sensor = { lastDownloadAt: START_TIME, history: { isSpotData: false } };
  expect(isOverdue(sensor, START_TIME + elapsedSeconds)).toBe(expected);
});

test("a sensor that keeps failing does not stop the queue", async () => {
  expect(
    getStatuses(
      await runRound([{ faults: { failedConnectCount: 99 }, rssi: -40 }, {}]),
    ),
  ).toEqual({ 0: "failed", 1: "done" });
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

test("sensors that need attention rank first", async () => {
  const app = await runRound([
    {},
    { batteryPct: 5 },
    { password: "different" },
  ]);
  const entries = app.core.registry.sensors
    .getValue()
    .map((sensor) => ({ sensor, status: getStatuses(app)[sensor.deviceId] }));
  expect(
    sort(entries, getAttentionRank).map(({ sensor }) => sensor.deviceId),
  ).toEqual(["2", "1", "0"]);
});

test("a sensor whose download needs consent is left for Details", async () => {
  expect(
    getStatuses(await runRound([{ family: "ruuvi", firmware: "3.28.0" }])),
  ).toEqual({ 0: "needsConsent" });
});

test("new excursions are counted", async () => {
  const app = await runRound([
    {
      alarms: { tempHighC: 8 },
      log: buildLogFromTemperatures([9, 5, 9, 5], START_TIME),
    },
  ]);
  expect(app.core.round.state.getValue().results[1].newExcursionCount).toBe(2);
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
  expect([getStatuses(app), app.bleClient.usage.connectionCount]).toEqual([
    { picked: "done" },
    1,
  ]);
});

test("a sensor that leaves the round keeps its history", async () => {
  const app = await runRound([{}]);
  await app.core.round.removeSensor(1);
  expect([
    isRoundMember(app.getStoredSensor()),
    app.getStoredSensor().history.recordCount,
  ]).toEqual([false, 100]);
});

describe("a sensor with another password", () => {
  let app;
  beforeEach(async () => {
    app = await runRound([{ password: "different" }]);
  });

  test("is tried once", () => {
    expect([getStatuses(app), app.bleClient.usage.connectionCount]).toEqual([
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
      app.core.round.retryWithPassword([1], { password: "different" }),
    );
    expect(getStatuses(app)).toEqual({ 0: "done" });
  });
});

describe("a round with an offline sensor", () => {
  let app;
  beforeEach(async () => {
    app = await launchRound([{}, {}]);
    app.simulation.sensors[1].setPower(false);
    app.core.round.startRound().catch(() => undefined);
    await waitUntil(() => getStatuses(app)[0] === "done");
    await advanceTime(2000);
  });

  test("reports it as never heard when stopped", async () => {
    await runUntilSettled(app.core.round.stopRound());
    expect(getStatuses(app)).toEqual({ 0: "done", 1: "undiscovered" });
  });

  test("goes on after a restart without repeating finished sensors", async () => {
    const restarted = await app.restartApp();
    restarted.simulation.sensors[1].setPower(true);
    await runUntilSettled(
      restarted.core.round.retryWithPassword([2], { password: TEST_PASSWORD }),
    );
    expect([
      getStatuses(restarted),
      restarted.bleClient.usage.connectionCount,
    ]).toEqual([{ 0: "done", 1: "done" }, 1]);
  });
});

describe("applying limits to several sensors", () => {
  async function applyToAll(app, limits) {
    const results = {};
    const sensorIds = app.core.registry.sensors.getValue().map(({ id }) => id);
    const onResult = (sensorId, result) =>
      (results[app.core.registry.getSensor(sensorId).deviceId] = result);
    await runUntilSettled(
      app.core.applyLimits({
        sensorIds,
        limits,
        password: "",
        signal: new AbortController().signal,
        onResult,
      }),
    );
    return results;
  }

  test("each sensor gets its own result", async () => {
    const app = await launchRound(
      [{}, { family: "kbeacon" }, { faults: { ignoredWriteCount: 1 } }],
      [GOVEE_ADVERT],
    );
    expect(
      await applyToAll(app, { temperatureLow: 250, temperatureHigh: 800 }),
    ).toMatchObject({
      0: { storedOn: "sensor" },
      1: { error: { code: "limitsUnsupported" } },
      2: { error: { code: "readBackMismatch" } },
      govee: { storedOn: "phone" },
    });
  });

  test("a limit outside a sensor's range is refused", async () => {
    const app = await launchRound([{ family: "kbeacon" }]);
    expect(await applyToAll(app, { humidityHigh: 10_000 })).toMatchObject({
      0: { error: { code: "limitsUnsupported" } },
    });
  });

  test("limits that are not part of the request stay", async () => {
    const app = await launchRound([{ alarms: { humHigh: 60 } }]);
    await applyToAll(app, { temperatureLow: 200, temperatureHigh: 800 });
    expect(app.device.spec.alarms).toEqual({
      tempLowC: 2,
      tempHighC: 8,
      humLow: null,
      humHigh: 60,
    });
  });
});

test("registering one sensor keeps the identity of the others", async () => {
  const { core } = await launchRound([{}, {}]);
  const [first, second] = core.registry.sensors.getValue();
  await core.registry.registerSensor(core.nearby.findSensor(first.deviceId));
  expect(core.registry.getSensor(second.id)).toBe(second);
});
