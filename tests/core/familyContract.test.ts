import { NO_LIMITS } from "@/constants/limits";
import { SOAK_FAMILIES } from "@/tests/soak/soakCase";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/coreFixtures";
import {
  buildLog,
  convertRecordToRow,
  removeJitter,
} from "@/tests/support/logs";
import { DEVICE_ID } from "@/tests/support/testApp";
import {
  runUntilSettled,
  skipTime,
  START_TIME,
  waitUntil,
} from "@/tests/support/virtualTime";

registerVirtualTime();

const LOG = buildLog(1200, START_TIME - 60);

describe.each(SOAK_FAMILIES)("%s history", (family) => {
  const launchFamily = (sensor, phone) =>
    launchWithSensor(
      { family, log: LOG, ...sensor },
      { bytesPerSecond: 3000, ...phone },
    );

  async function expectStoredLog(app, expectedRows = LOG) {
    const rows = (await app.readRecords()).map(convertRecordToRow);
    expect(
      family === "ruuvi" ? removeJitter(rows, expectedRows) : rows,
    ).toEqual(expectedRows);
  }

  /** Starts a download and waits until its first batch is stored. */
  async function startPartialDownload() {
    const app = await launchFamily();
    await app.connectSensor();
    const completion = app.core.downloads.downloadHistory();
    await waitUntil(() => app.getStoredSensor().history.recordCount > 0);
    return { app, completion };
  }

  test.each([
    ["android", 23],
    ["android", 517],
    ["ios", 185],
  ])("arrives complete on %s at MTU %p", async (platform, mtu) => {
    const app = await launchFamily(
      {
        id:
          platform === "ios"
            ? "5B1F0C52-0000-4000-8000-000000000001"
            : DEVICE_ID,
      },
      { platform, mtu },
    );
    await app.downloadHistory();
    await expectStoredLog(app);
  });

  test("an empty log is a complete download", async () => {
    expect(
      await (await launchFamily({ log: [] })).downloadHistory(),
    ).toMatchObject({ state: "done", outcome: { addedCount: 0 } });
  });

  test.each(["dropFrames", "repeatFrames", "reorderFrames", "truncateFrames"])(
    "%s is repaired within one job",
    async (fault) => {
      const app = await launchFamily({ faults: { [fault]: [0, 3, 22] } });
      await app.downloadHistory();
      await expectStoredLog(app);
    },
  );

  test("a second download transfers only what is new", async () => {
    const app = await launchFamily();
    await app.downloadHistory();
    const firstByteCount = app.bleClient.usage.notifiedByteCount;
    skipTime(300);
    app.device.appendRecord([START_TIME + 240, 5, 50]);
    expect((await app.downloadHistory()).outcome.addedCount).toBe(1);
    expect(app.bleClient.usage.notifiedByteCount - firstByteCount).toBeLessThan(
      firstByteCount / 10,
    );
  });

  test("a power loss fails the job and keeps the partial records", async () => {
    const app = await launchFamily({ faults: { powerOffAfterRecords: 600 } });
    expect(await app.downloadHistory()).toMatchObject({
      state: "failed",
      error: { code: "disconnected" },
    });
    expect(app.getStoredSensor().history.recordCount).toBeGreaterThanOrEqual(
      590,
    );
  });

  test("a retry after a power loss completes the log", async () => {
    const app = await launchFamily({ faults: { powerOffAfterRecords: 600 } });
    await app.downloadHistory();
    await app.downloadHistory();
    await expectStoredLog(app);
  });

  test("silence fails the job", async () => {
    const app = await launchFamily({ faults: { silenceAfterRecords: 600 } });
    expect(await app.downloadHistory()).toMatchObject({
      state: "failed",
      error: { code: "responseTimeout" },
    });
  });

  test("Cancel keeps what was received", async () => {
    const { app, completion } = await startPartialDownload();
    await runUntilSettled(app.core.downloads.cancelDownload());
    expect(await completion).toMatchObject({
      state: "cancelled",
      receivedCount: app.getStoredSensor().history.recordCount,
    });
  });

  test("the screen stays on during the job", async () => {
    expect((await startPartialDownload()).app.wakeLocks.size).toBe(1);
  });

  test("switching Bluetooth off is named as the cause", async () => {
    const { app, completion } = await startPartialDownload();
    app.simulation.updatePhone({ bluetooth: "off" });
    expect((await runUntilSettled(completion)).error).toEqual({
      code: "bluetoothOff",
    });
  });

  test("a full disk is named as the cause", async () => {
    const { app, completion } = await startPartialDownload();
    await app.sql.executeScript("PRAGMA max_page_count = 1");
    expect((await runUntilSettled(completion)).error).toEqual({
      code: "storageFull",
    });
  });

  test("a killed app shows the job as failed after the restart", async () => {
    const restarted = await (await startPartialDownload()).app.restartApp();
    expect(restarted.getStoredSensor().unfinishedJob).toMatchObject({
      state: "failed",
      error: { code: "interrupted" },
    });
  });

  test("a deleted history is downloaded again in full", async () => {
    const app = await launchFamily();
    await app.downloadHistory();
    await app.core.sensors.deleteHistory(app.getStoredSensor().id);
    await app.downloadHistory();
    await expectStoredLog(app);
  });
});

describe.each(["reference", "kbeacon", "pvvx"])("%s settings", (family) => {
  const SUPPORTED_SETTINGS = [
    { name: "Kühlraum 1" },
    { radio: { intervalMs: 2000, txPowerDbm: -8 } },
    ...(family === "kbeacon" ? [] : [{ unit: "F" }]),
    ...(family === "pvvx"
      ? []
      : [
          {
            alarms: {
              ...NO_LIMITS,
              temperatureLow: -2500,
              temperatureHigh: -1500,
              lowBatteryEnabled: false,
            },
          },
        ]),
  ];

  test.each(SUPPORTED_SETTINGS)(
    "%j is still there on the next connection",
    async (settings) => {
      const app = await launchWithSensor({ family }, { mtu: 23 });
      await app.connectSensor();
      await runUntilSettled(
        app.core.connections.writeSettings(DEVICE_ID, settings),
      );
      await app.connectSensor();
      expect(app.core.connections.state.getValue().config).toMatchObject(
        settings,
      );
    },
  );

  test("a read-back that differs reports what the sensor holds", async () => {
    const app = await launchWithSensor({
      family,
      faults: { ignoredWriteCount: 1 },
    });
    await app.connectSensor();
    const write = runUntilSettled(
      app.core.connections.writeSettings(DEVICE_ID, { name: "Cellar" }),
    );
    await expect(write).rejects.toMatchObject({
      code: "readBackMismatch",
      actualSettings: { name: "Freezer A" },
    });
  });
});
