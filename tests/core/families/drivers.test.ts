import { MAX_RECORDS_PER_DOWNLOAD } from "@/constants/history";
import { DownloadProgress } from "@/service/download/DownloadProgress";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { snapToExpectedTimes } from "@/tests/support/loggers";
import { buildLog, convertRecordToRow } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";
import { startTimeout } from "@/utils/async/timeout";

registerVirtualTime();

async function launchConnected(sensor, phone) {
  const app = await launchWithSensor(sensor, phone);
  await app.connectSensor();
  return {
    ...app,
    writeSettings: (settings) =>
      runUntilSettled(app.core.connections.writeSettings(DEVICE_ID, settings)),
  };
}

describe("reference sensor", () => {
  test("the sequence number wraps after 65,535 frames without a second request", async () => {
    const app = await launchWithSensor(
      { log: buildLog(131_200, START_TIME, 60) },
      { mtu: 23, bytesPerSecond: 2e6 },
    );
    expect((await app.downloadHistory()).outcome.addedCount).toBe(131_200);
    expect(app.bleClient.usage.notifiedByteCount).toBeLessThan(
      65_600 * 19 + 30,
    );
  });

  test("a lost last frame is requested again", async () => {
    const app = await launchWithSensor({
      log: buildLog(90, START_TIME),
      faults: { dropFrames: [2] },
    });
    expect((await app.downloadHistory()).outcome.addedCount).toBe(90);
  });

  test("silence fails the job after 10 s", async () => {
    const app = await launchConnected({
      log: buildLog(90, START_TIME),
      faults: { silenceAfterRecords: 30 },
    });
    const startedAtMs = Date.now();
    await runUntilSettled(app.core.downloads.downloadHistory());
    expect(Math.round((Date.now() - startedAtMs) / 1000)).toBe(10);
  });

  test("an absurd announced count is refused", async () => {
    const app = await launchWithSensor({ faults: { announcedCount: 4e9 } });
    expect((await app.downloadHistory()).error).toEqual({
      code: "tooManyRecords",
    });
  });

  test("a missing quantity is stored as null", async () => {
    const log = [
      [START_TIME - 600, null, 50],
      [START_TIME - 300, 4.31, null],
    ];
    const app = await launchWithSensor({ log });
    await app.downloadHistory();
    expect((await app.readRecords()).map(convertRecordToRow)).toEqual(log);
  });

  test("the outcome counts a gap since the previous download", async () => {
    const app = await launchWithSensor({
      log: buildLog(50, START_TIME - 86_400),
    });
    await app.downloadHistory();
    buildLog(50, START_TIME).forEach((row) => app.device.appendRecord(row));
    expect((await app.downloadHistory()).outcome.gapCount).toBe(1);
  });
});

describe("KBeacon", () => {
  const ALL_ALARMS = {
    temperatureLow: 200,
    temperatureHigh: 800,
    humidityLow: 2000,
    humidityHigh: 8000,
    lowBatteryEnabled: false,
  };

  test("a wrong password is detected from the challenge", async () => {
    const app = await launchWithSensor({ family: "kbeacon" });
    await expect(
      app.connectSensor({ password: "incorrect" }),
    ).rejects.toMatchObject({ code: "wrongPassword" });
  });

  test("writing four alarms preserves an unrelated trigger", async () => {
    const app = await launchConnected({
      family: "kbeacon",
      alarms: { humHigh: 60 },
    });
    await app.writeSettings({ alarms: ALL_ALARMS });
    expect(app.device.firmware.config.triggers[0]).toEqual({
      trIdx: 0,
      trType: 4,
      trAct: 2,
    });
  });

  test("more alarms than trigger slots are refused", async () => {
    const app = await launchConnected({
      family: "kbeacon",
      maxTriggerCount: 3,
    });
    await expect(
      app.writeSettings({ alarms: ALL_ALARMS }),
    ).rejects.toMatchObject({ code: "alarmSlotsFull" });
  });

  test("a log that is renumbered during a download loses nothing", async () => {
    const app = await launchConnected(
      {
        family: "kbeacon",
        log: buildLog(1000, START_TIME - 900),
        logCapacity: 1000,
      },
      { bytesPerSecond: 3000 },
    );
    const completion = app.core.downloads.downloadHistory();
    await advanceTime(1000);
    buildLog(3, START_TIME).forEach((row) => app.device.appendRecord(row));
    expect((await runUntilSettled(completion)).outcome.addedCount).toBe(1003);
  });
});

describe("pvvx", () => {
  const DEFAULT_LOGGING_PERIOD_MS = 1_800_000;

  test.each([125, 250, 500, 1000, 2000, 5000])(
    "an interval of %p ms keeps the logging period",
    async (intervalMs) => {
      const app = await launchConnected({ family: "pvvx" });
      await app.writeSettings({ radio: { intervalMs, txPowerDbm: 0 } });
      expect(app.device.firmware.getLoggingPeriodMs()).toBe(
        DEFAULT_LOGGING_PERIOD_MS,
      );
    },
  );

  test("an interval that old firmware cannot compensate for is rolled back", async () => {
    const app = await launchConnected({ family: "pvvx", firmware: "4.2" });
    await expect(
      app.writeSettings({ radio: { intervalMs: 125, txPowerDbm: 0 } }),
    ).rejects.toMatchObject({ code: "intervalUnsupported" });
    expect(app.device.firmware.getLoggingPeriodMs()).toBe(
      DEFAULT_LOGGING_PERIOD_MS,
    );
  });

  test("a PIN typed within 60 s connects", async () => {
    const app = await launchConnected({ family: "pvvx", pinEntrySeconds: 55 });
    expect(app.core.connections.state.getValue().status).toBe("connected");
  });

  test("a PIN that takes longer fails as a pairing error", async () => {
    await expect(
      launchConnected({ family: "pvvx", pinEntrySeconds: 65 }),
    ).rejects.toMatchObject({ code: "pairingFailed" });
  });

  test("a lost oldest record is found although the end marker has no number", async () => {
    const app = await launchWithSensor({
      family: "pvvx",
      log: buildLog(50, START_TIME),
      faults: { dropFrames: [49] },
    });
    expect((await app.downloadHistory()).outcome.addedCount).toBe(50);
  });

  test("records keep their battery value", async () => {
    const app = await launchWithSensor({
      family: "pvvx",
      log: buildLog(1, START_TIME),
      batteryPct: 64,
    });
    await app.downloadHistory();
    expect(await app.readRecords()).toMatchObject([{ batteryPercent: 64 }]);
  });

  test("progress has no total", async () => {
    const app = await launchWithSensor({
      family: "pvvx",
      log: buildLog(50, START_TIME),
    });
    expect(await app.downloadHistory()).toMatchObject({
      receivedCount: 50,
      expectedCount: null,
    });
  });

  test("only harmless opcodes are sent", async () => {
    const app = await launchWithSensor({
      family: "pvvx",
      log: buildLog(5, START_TIME),
    });
    await app.downloadHistory();
    expect(app.device.firmware.receivedOpcodes).toEqual(
      new Set([0x01, 0x23, 0x35, 0x55]),
    );
  });
});

describe("RuuviTag", () => {
  test.each([6, 300])(
    "samples %p s apart are neither merged nor doubled by a shifted repeat",
    async (stepSeconds) => {
      const log = buildLog(200, START_TIME - 10, stepSeconds).map(([time]) => [
        time,
        21.39,
        42.57,
      ]);
      const app = await launchWithSensor({ family: "ruuvi", log });
      await app.downloadHistory();
      await app.downloadHistory();
      expect(
        snapToExpectedTimes(
          (await app.readRecords()).map(convertRecordToRow),
          log,
          3,
        ),
      ).toEqual(log);
    },
  );

  test("an interrupted download of a wrapped log loses no older block", async () => {
    const app = await launchWithSensor({
      family: "ruuvi",
      log: buildLog(3600, START_TIME - 10),
      faults: { powerOffAfterRecords: 900 },
    });
    app.device.lifetimeRecordCount = 4600;
    await app.downloadHistory();
    await app.downloadHistory();
    expect(app.getStoredSensor().history.recordCount).toBe(3600);
  });

  test.each([
    ["3.29.2", true],
    ["3.28.13", true],
    ["3.29.3", false],
    ["3.30.0", false],
  ])("firmware %s requires consent: %p", async (firmware, expected) => {
    const app = await launchConnected({ family: "ruuvi", firmware });
    const errorCode = await runUntilSettled(
      app.core.downloads.downloadHistory(),
    ).catch((error) => error.code);
    expect(errorCode === "consentRequired").toBe(expected);
  });

  test("on old firmware, disconnecting runs on to the end marker so that the log survives", async () => {
    const app = await launchConnected({
      family: "ruuvi",
      firmware: "3.28.0",
      log: buildLog(1000, START_TIME - 10),
    });
    app.core.downloads.downloadHistory({ hasConsent: true });
    await advanceTime(100);
    await runUntilSettled(app.core.session.disconnectSensor());
    expect(app.device.spec.log).toHaveLength(1000);
  });
});

test("a sensor that sends without end meets the record limit", () => {
  const progress = new DownloadProgress(() => undefined);
  progress.countRecords(MAX_RECORDS_PER_DOWNLOAD);
  expect(() => progress.countRecords(1)).toThrow(
    expect.objectContaining({ code: "tooManyRecords" }),
  );
});

test("a timeout that expired while the app was suspended restarts", async () => {
  const handleTimeout = jest.fn();
  startTimeout(10_000, handleTimeout);
  skipTime(60);
  await advanceTime(15_000);
  expect(handleTimeout).not.toHaveBeenCalled();
  await advanceTime(5000);
  expect(handleTimeout).toHaveBeenCalledTimes(1);
});
