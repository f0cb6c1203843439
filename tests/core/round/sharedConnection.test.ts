import { NO_LIMITS } from "@/constants/limits";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildFridge,
  findPreset,
  getEntry,
  getOutcomes,
  launchRound,
  runRound,
  walkRound,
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

const RECORD_COUNT = 4000;

let app;

function buildLogger(family = "reference") {
  return { family, rssi: -40, log: buildLog(RECORD_COUNT, START_TIME - 60) };
}

function getJob() {
  return app.core.downloads.jobs.getValue()[app.getStoredSensor().id];
}

describe("a download that was started from Details", () => {
  let download;
  beforeEach(async () => {
    app = await launchRound([buildLogger()]);
    await app.connectSensor();
    download = app.core.downloads.downloadHistory();
  });

  test("does not delay stopping a round", async () => {
    await walkRound(app, 10);
    expect([app.facade.round.getRound().status, getJob().state]).toEqual([
      "stopped",
      "running",
    ]);
  });

  test("counts for a round that was stopped meanwhile", async () => {
    await walkRound(app, 10);
    await runUntilSettled(download);
    expect(getOutcomes(app)).toEqual({ 0: "read" });
  });

  test("does not delay cancelling Set limits", async () => {
    const abortController = new AbortController();
    const completion = app.facade.round.applyLimits({
      sensorIds: [app.getStoredSensor().id],
      limits: { temperatureHigh: 800 },
      password: "",
      signal: abortController.signal,
      onResult: jest.fn(),
    });
    await advanceTime(10);
    abortController.abort();
    await runUntilSettled(completion);
    expect(getJob().state).toBe("running");
  });
});

describe("during a round's download", () => {
  let completion;

  async function startDownload({ family, setups } = {}) {
    app = await launchRound([buildLogger(family), {}], [], { setups });
    completion = app.facade.round.startRound();
    await waitUntil(() => getJob()?.receivedCount > 0);
  }

  function saveHighLimit(temperatureHigh) {
    return app.core.sensorSettings.saveAlarms(app.core.nearby.findSensor("0"), {
      ...NO_LIMITS,
      temperatureHigh,
    });
  }

  function getHighLimits() {
    return {
      sensor: app.device.spec.alarms.tempHighC * 100,
      place: app.getPlace().limits.temperatureHigh,
    };
  }

  test("a limit that is saved reaches the sensor and its place", async () => {
    await startDownload();
    await runUntilSettled(Promise.all([saveHighLimit(600), completion]));
    expect(getHighLimits()).toEqual({ sensor: 600, place: 600 });
  });

  test("a limit that is saved is written although the round is stopped", async () => {
    await startDownload();
    const write = saveHighLimit(600);
    await advanceTime(1);
    await runUntilSettled(Promise.all([write, app.facade.round.stopRound()]));
    expect(getHighLimits()).toEqual({ sensor: 600, place: 600 });
  });

  test("a limit that is saved is not overwritten by an unsent preset", async () => {
    const preset = findPreset("frozenFood");
    await startDownload({ setups: { 0: { preset } } });
    await runUntilSettled(Promise.all([saveHighLimit(600), completion]));
    expect(getHighLimits()).toEqual({ sensor: 600, place: 600 });
  });

  test("a password that is changed works in the next round", async () => {
    await startDownload({ family: "kbeacon" });
    const write = app.core.sensorSettings.changePassword("0", "newsecret");
    await runUntilSettled(Promise.all([write, completion]));
    await walkRound(app);
    expect([app.device.spec.password, getOutcomes(app)]).toEqual([
      "newsecret",
      { 0: "read", 1: "read" },
    ]);
  });

  test.each([
    ["Cancel", () => app.core.downloads.cancelDownload()],
    ["Disconnect", () => app.facade.session.disconnectSensor()],
  ])("%s in Details is not undone by the round", async (_label, tapButton) => {
    await startDownload();
    await runUntilSettled(Promise.all([tapButton(), completion]));
    expect(getOutcomes(app)).toEqual({ 0: "cancelled", 1: "read" });
  });

  test("records that are deleted and fetched again count once as new", async () => {
    await startDownload();
    const deletion = app.core.sensors.deleteHistory(app.getStoredSensor().id);
    await runUntilSettled(Promise.all([deletion, completion]));
    await runUntilSettled(app.facade.round.continueRound());
    expect(getEntry(app, "0").visit.addedCount).toBe(RECORD_COUNT);
  });
});

test("the records of a restored sensor that a round identifies are not new", async () => {
  app = await runRound([buildFridge()]);
  const iphone = await launchApp(undefined, {
    simulation: app.simulation.addPhone({ platform: "ios" }),
  });
  await restoreText(iphone, await createBackup(app));
  skipTime(2 * app.device.spec.logIntervalS);
  await iphone.facade.round.addSensors(await iphone.scanSensors(), {
    password: TEST_PASSWORD,
  });
  await walkRound(iphone);
  expect(getEntry(iphone).visit).toMatchObject({
    status: "read",
    addedCount: 2,
  });
});
