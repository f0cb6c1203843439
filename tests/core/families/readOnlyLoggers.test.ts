import { ALL_TIME } from "@/constants/time";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  buildLoggerRow,
  buildLoggerSpec,
  snapToExpectedTimes,
} from "@/tests/support/loggers";
import { convertRecordToRow } from "@/tests/support/logs";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

function buildSpec(sensor, recordCount, endTime = START_TIME - 20) {
  return buildLoggerSpec({ sensor, intervalS: 60 }, recordCount, endTime);
}

async function downloadFrom(spec, phone) {
  const app = await launchWithSensor(spec, phone);
  await app.downloadHistory();
  return app;
}

async function expectStoredRows(app, expectedRows) {
  const rows = (await app.readRecords()).map(convertRecordToRow);
  expect(snapToExpectedTimes(rows, expectedRows, 60)).toEqual(expectedRows);
}

async function countUncertainRecords(app) {
  const { uncertainSpans } = await readTimeEvidence(
    app.sql,
    app.getStoredSensor().id,
    ALL_TIME,
  );
  return uncertainSpans.reduce((sum, { recordCount }) => sum + recordCount, 0);
}

describe.each([
  { family: "govee", model: "H5102" },
  { family: "thermopro" },
  { family: "switchbot", model: "Meter" },
  { family: "sensirion" },
])("the unconfirmed protocol of %j", (sensor) => {
  test("is verified when the newest sample matches the live reading", async () => {
    expect(
      await countUncertainRecords(await downloadFrom(buildSpec(sensor, 100))),
    ).toBe(0);
  });

  test("is uncertain when the newest sample contradicts the live reading", async () => {
    const app = await downloadFrom({
      ...buildSpec(sensor, 100),
      temperatureC: 35,
    });
    expect(await countUncertainRecords(app)).toBe(100);
  });
});

describe("Govee", () => {
  test.each(["H5074", "H5100", "H5177"])(
    "an %s is downloaded",
    async (model) => {
      const spec = buildSpec({ family: "govee", model }, 20);
      await expectStoredRows(
        await downloadFrom({ ...spec, name: undefined }),
        spec.log,
      );
    },
  );

  test("keep-alive messages carry a transfer that takes half a minute", async () => {
    const spec = buildSpec({ family: "govee" }, 900);
    await expectStoredRows(
      await downloadFrom(spec, { bytesPerSecond: 100 }),
      spec.log,
    );
  });

  test("an impossible sample is stored as no reading", async () => {
    const spec = buildSpec({ family: "govee" }, 20);
    spec.log[5] = [spec.log[5][0], null, null];
    await expectStoredRows(await downloadFrom(spec), spec.log);
  });

  test("an empty slot does not move the samples after it", async () => {
    const spec = buildLoggerSpec(
      { sensor: { family: "govee" }, intervalS: 300 },
      20,
      START_TIME - 20,
    );
    const app = await launchWithSensor(spec);
    expect((await app.downloadHistory()).state).toBe("done");
    await expectStoredRows(app, spec.log);
  });

  test("three downloads of constant values at different phases invent no record", async () => {
    const app = await launchWithSensor({ family: "govee", logIntervalS: 60 });
    for (const seconds of [896, 266, 454]) {
      skipTime(seconds);
      await app.downloadHistory();
    }
    expect(await app.readRecords()).toHaveLength(app.device.readLog().length);
  });

  test("encrypted firmware is named as the cause", async () => {
    const app = await launchWithSensor({ family: "govee", isEncrypted: true });
    await expect(app.connectSensor()).rejects.toMatchObject({
      code: "logEncrypted",
    });
  });
});

describe("ThermoPro", () => {
  test("a TP357 gives its last 24 hours", async () => {
    const spec = buildSpec({ family: "thermopro", model: "TP357" }, 1500);
    await expectStoredRows(await downloadFrom(spec), spec.log.slice(-1440));
  });

  test("a response whose checksum never holds stores nothing", async () => {
    const app = await launchWithSensor({
      family: "thermopro",
      replay: ["cccc0104000000320028006666"],
    });
    expect((await app.downloadHistory()).error).toEqual({
      code: "transferIncomplete",
    });
    expect(await app.readRecords()).toEqual([]);
  });

  test("swapped pieces are detected although the checksum holds", async () => {
    const spec = buildSpec({ family: "thermopro" }, 100);
    const app = await downloadFrom({ ...spec, faults: { reorderFrames: [3] } });
    await expectStoredRows(app, spec.log);
  });

  test("an impossible temperature that the sensor repeats is stored as no reading", async () => {
    const spec = buildSpec({ family: "thermopro" }, 20);
    spec.log[5][1] = 327.67;
    const records = await (await downloadFrom(spec)).readRecords();
    expect(records[5].temperature).toBeNull();
  });

  test("−0.1 °C is a reading", async () => {
    const log = [[START_TIME - 20, -0.1, 40]];
    await expectStoredRows(
      await downloadFrom({ family: "thermopro", log, temperatureC: 0 }),
      log,
    );
  });
});

describe("SwitchBot", () => {
  test("sections with different intervals are joined in order", async () => {
    const older = buildLoggerSpec({ intervalS: 120 }, 47, START_TIME - 9000);
    const spec = buildSpec({ family: "switchbot" }, 100);
    const log = [...older.log, ...spec.log];
    await expectStoredRows(await downloadFrom({ ...spec, log }), log);
  });

  test("a refused last page arrives once it is full", async () => {
    const app = await downloadFrom({
      ...buildSpec({ family: "switchbot" }, 64),
      refusesPartialPage: true,
      logIntervalS: 60,
    });
    expect(await app.readRecords()).toHaveLength(60);
    skipTime(120);
    await app.downloadHistory();
    await expectStoredRows(app, app.device.readLog());
    expect(await countUncertainRecords(app)).toBe(0);
  });

  test("indexes that slide during the transfer misplace no sample", async () => {
    const spec = buildSpec({ family: "switchbot" }, 1200, START_TIME - 55);
    const app = await downloadFrom(
      { ...spec, logCapacity: 1200, logIntervalS: 60 },
      { bytesPerSecond: 300 },
    );
    await expectStoredRows(
      app,
      app.device.loggedRecords.map(({ row }) => row),
    );
  });

  test("stamps that move by five seconds add no copies", async () => {
    const spec = buildSpec({ family: "switchbot" }, 300);
    const app = await downloadFrom(spec);
    skipTime(60);
    app.device.appendRecord(buildLoggerRow(START_TIME + 40, 300));
    for (const row of app.device.readLog()) row[0] += 5;
    await app.downloadHistory();
    await expectStoredRows(app, app.device.readLog());
    expect(await countUncertainRecords(app)).toBe(0);
  });

  test("a log that stopped two days ago is uncertain", async () => {
    const app = await downloadFrom(
      buildSpec({ family: "switchbot" }, 100, START_TIME - 2 * 86_400),
    );
    expect(await countUncertainRecords(app)).toBe(100);
  });

  test("a clock that was never set is corrected", async () => {
    const spec = buildSpec({ family: "switchbot" }, 100, 6000);
    const app = await downloadFrom({
      ...spec,
      clockOffsetS: 6020 - START_TIME,
    });
    await expectStoredRows(app, buildSpec({}, 100).log);
  });

  test("an encrypted meter is named as the cause", async () => {
    const app = await launchWithSensor({
      family: "switchbot",
      isEncrypted: true,
    });
    await expect(app.connectSensor()).rejects.toMatchObject({
      code: "logEncrypted",
    });
  });
});

describe("Sensirion DemoBoard firmware 1.0.0", () => {
  const DEMO_BOARD = { family: "sensirion", firmware: "1.0.0" };

  test("gives all of a log under one page", async () => {
    const spec = buildSpec(DEMO_BOARD, 1018);
    await expectStoredRows(await downloadFrom(spec), spec.log);
  });

  test("gives a longer log without a repeated page, less its two oldest samples", async () => {
    const spec = buildSpec(DEMO_BOARD, 3000);
    await expectStoredRows(await downloadFrom(spec), spec.log.slice(2));
  });

  test("gives an unpaired newest sample at the next download", async () => {
    const app = await downloadFrom({
      ...buildSpec(DEMO_BOARD, 101),
      logIntervalS: 60,
    });
    skipTime(60);
    await app.downloadHistory();
    await expectStoredRows(app, app.device.readLog());
  });

  test("waits for the system's pairing dialog", async () => {
    const spec = buildSpec(DEMO_BOARD, 10);
    await expectStoredRows(
      await downloadFrom({ ...spec, pinEntrySeconds: 30 }),
      spec.log,
    );
  });
});

test.each([
  [{ family: "govee" }, 3],
  [{ family: "thermopro" }, 4],
  [{ family: "thermopro", model: "TP357" }, 287],
  [{ family: "sensirion" }, 6],
])(
  "the lost last frame of %j is requested again",
  async (sensor, lastFrameIndex) => {
    const spec = buildSpec(sensor, 24);
    const app = await downloadFrom({
      ...spec,
      faults: { dropFrames: [lastFrameIndex] },
    });
    expect(app.device.spec.faults.dropFrames).toEqual([]);
    await expectStoredRows(app, spec.log);
  },
);
