import { ALL_TIME } from "@/constants/time";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import {
  buildLoggerRow,
  buildLoggerSpec,
  LOGGERS,
  snapToExpectedTimes,
} from "@/tests/support/loggers";
import { convertRecordToRow } from "@/tests/support/logs";
import {
  runUntilSettled,
  skipTime,
  START_TIME,
  waitUntil,
} from "@/tests/support/virtualTime";

registerVirtualTime();

/** The sensor stays off, so that the download cannot reconnect. */
async function launchWithLastingPowerLoss(logger, powerOffAfterRecords) {
  const app = await launchLogger(logger, { faults: { powerOffAfterRecords } });
  app.device.interruptPower = () => app.device.setPower(false);
  return app;
}

const RECORD_COUNT = 600;
const END_TIME = START_TIME - 20;
const IOS_DEVICE_ID = "5B1F0C52-0000-4000-8000-000000000001";

function launchLogger(logger, sensor, phone) {
  return launchWithSensor(
    { ...buildLoggerSpec(logger, RECORD_COUNT, END_TIME), ...sensor },
    phone,
  );
}

/** Expects every record of the sensor once, verified, and at its true time. */
async function expectStoredLog(app, { toleranceS, convertRow = (row) => row }) {
  const expectedRows = app.device.readLog().map(convertRow);
  const rows = (await app.readRecords()).map(convertRecordToRow);
  expect(snapToExpectedTimes(rows, expectedRows, toleranceS)).toEqual(
    expectedRows,
  );
  expect(
    await readTimeEvidence(app.sql, app.getStoredSensor().id, ALL_TIME),
  ).toMatchObject({ uncertainSpans: [], setAsideSpans: [] });
}

function logNextRecord(app, { intervalS }) {
  skipTime(intervalS);
  app.device.appendRecord(buildLoggerRow(END_TIME + intervalS, RECORD_COUNT));
}

/** Starts a download and waits until a part of the log has arrived. */
async function startPartialDownload(logger) {
  const app = await launchLogger(logger, {}, { bytesPerSecond: 3000 });
  await app.connectSensor();
  const completion = app.core.downloads.downloadHistory();
  const { id } = app.getStoredSensor();
  await waitUntil(
    () => app.core.downloads.jobs.getValue()[id].receivedCount > 0,
  );
  return { app, completion };
}

describe.each(LOGGERS)("$label history", (logger) => {
  test.each([
    ["android", 23, DEVICE_ID],
    ["android", 517, DEVICE_ID],
    ["ios", 185, IOS_DEVICE_ID],
  ])("arrives complete on %s at MTU %p", async (platform, mtu, id) => {
    const app = await launchLogger(logger, { id }, { platform, mtu });
    expect((await app.downloadHistory()).state).toBe("done");
    await expectStoredLog(app, logger);
  });

  test("an empty log is a complete download", async () => {
    const app = await launchLogger(logger, { log: [] });
    expect(await app.downloadHistory()).toMatchObject({
      state: "done",
      outcome: { addedCount: 0 },
    });
  });

  test.each(["dropFrames", "repeatFrames", "reorderFrames", "truncateFrames"])(
    "%s is repaired within one job",
    async (fault) => {
      const app = await launchLogger(logger, {
        faults: { [fault]: [0, 3, 22] },
      });
      expect((await app.downloadHistory()).error).toBeNull();
      await expectStoredLog(app, logger);
    },
  );

  test("a second download adds only what is new", async () => {
    const app = await launchLogger(logger);
    await app.downloadHistory();
    logNextRecord(app, logger);
    expect((await app.downloadHistory()).outcome.addedCount).toBe(1);
    await expectStoredLog(app, logger);
  });

  test("a lasting power loss fails the job, and a retry completes the log", async () => {
    const app = await launchWithLastingPowerLoss(logger, 300);
    expect(await app.downloadHistory()).toMatchObject({ state: "failed" });
    app.device.setPower(true);
    await app.downloadHistory();
    await expectStoredLog(app, logger);
  });

  test("silence fails the job", async () => {
    const app = await launchLogger(logger, {
      faults: { silenceAfterRecords: 300 },
    });
    expect(await app.downloadHistory()).toMatchObject({
      state: "failed",
      error: { code: "responseTimeout" },
    });
  });

  test("a download after Cancel completes the log", async () => {
    const { app, completion } = await startPartialDownload(logger);
    await runUntilSettled(app.core.downloads.cancelDownload());
    expect((await completion).state).toBe("cancelled");
    await app.downloadHistory();
    await expectStoredLog(app, logger);
  });

  test("Cancel counts only the records that are stored", async () => {
    const { app, completion } = await startPartialDownload(logger);
    await runUntilSettled(app.core.downloads.cancelDownload());
    expect((await completion).receivedCount).toBe(
      app.getStoredSensor().history.recordCount,
    );
  });

  test("switching Bluetooth off is named as the cause", async () => {
    const { app, completion } = await startPartialDownload(logger);
    app.simulation.updatePhone({ bluetooth: "off" });
    expect((await runUntilSettled(completion)).error).toEqual({
      code: "bluetoothOff",
    });
  });

  test("a deleted history is downloaded again in full", async () => {
    const app = await launchLogger(logger);
    await app.downloadHistory();
    await runUntilSettled(
      app.core.sensors.deleteHistory(app.getStoredSensor().id),
    );
    await app.downloadHistory();
    await expectStoredLog(app, logger);
  });
});

test.each(LOGGERS.filter(({ sendsWholeLog }) => !sendsWholeLog))(
  "a second download from $label transfers a fraction of the bytes",
  async (logger) => {
    const app = await launchLogger(logger);
    await app.downloadHistory();
    const firstByteCount = app.bleClient.usage.notifiedByteCount;
    logNextRecord(app, logger);
    await app.downloadHistory();
    expect(app.bleClient.usage.notifiedByteCount - firstByteCount).toBeLessThan(
      firstByteCount / 5,
    );
  },
);

test.each(LOGGERS.filter(({ isAtomic }) => !isAtomic))(
  "a power loss keeps what $label has sent",
  async (logger) => {
    const app = await launchWithLastingPowerLoss(logger, 310);
    await app.downloadHistory();
    expect(app.getStoredSensor().history.recordCount).toBeGreaterThanOrEqual(
      300,
    );
  },
);

describe("a download in progress", () => {
  const [logger] = LOGGERS;

  test("keeps the screen on", async () => {
    expect((await startPartialDownload(logger)).app.wakeLocks.size).toBe(1);
  });

  test("names a full disk as the cause", async () => {
    const { app, completion } = await startPartialDownload(logger);
    await app.sql.executeScript("PRAGMA max_page_count = 1");
    expect((await runUntilSettled(completion)).error).toEqual({
      code: "storageFull",
    });
  });

  test("shows as failed after the app is killed", async () => {
    const restarted = await (
      await startPartialDownload(logger)
    ).app.restartApp();
    expect(restarted.getStoredSensor().unfinishedJob).toMatchObject({
      state: "failed",
      error: { code: "interrupted" },
    });
  });
});
