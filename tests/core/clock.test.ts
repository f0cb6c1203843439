import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/coreFixtures";
import { buildLog, convertRecordToRow } from "@/tests/support/logs";
import {
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

const TRUE_LOG = buildLog(200, START_TIME - 60);
const RESTART_OFFSET = 100 - TRUE_LOG[100][0];

function shiftRows(rows, offsetSeconds) {
  return rows.map(([time, ...values]) => [time + offsetSeconds, ...values]);
}

async function readRows(app) {
  return (await app.readRecords()).map(convertRecordToRow);
}

describe.each(["reference", "kbeacon", "pvvx"])("%s clock", (family) => {
  /** The clock has `clockOffsetS` from the record at `jumpIndex` on. */
  function launchWithOffset(clockOffsetS, jumpIndex = 0, faults = {}) {
    const log = [
      ...TRUE_LOG.slice(0, jumpIndex),
      ...shiftRows(TRUE_LOG.slice(jumpIndex), clockOffsetS),
    ];
    return launchWithSensor({ family, log, clockOffsetS, faults });
  }

  test.each([
    [900, 0],
    [-301, 0],
    [RESTART_OFFSET, 100],
    [-5000, 100],
    [5000, 100],
    [400 * 86_400, 100],
  ])(
    "an offset of %p s from record %p on is corrected",
    async (offsetSeconds, jumpIndex) => {
      const app = await launchWithOffset(offsetSeconds, jumpIndex);
      await app.downloadHistory();
      expect(await readRows(app)).toEqual(TRUE_LOG);
    },
  );

  test("an offset of five minutes is left alone", async () => {
    const { outcome } = await (await launchWithOffset(-300)).downloadHistory();
    expect(outcome).toMatchObject({
      correctedCount: 0,
      clockStatus: "accurate",
    });
  });

  test("the outcome reports the clock's error", async () => {
    const { outcome } = await (await launchWithOffset(900)).downloadHistory();
    expect(outcome).toMatchObject({
      correctedCount: 200,
      clockOffsetSeconds: -900,
      clockStatus: "set",
    });
  });

  test("the clock is set after a complete download", async () => {
    const app = await launchWithOffset(RESTART_OFFSET, 100);
    await app.downloadHistory();
    expect(app.device.spec.clockOffsetS).toBe(0);
  });

  test("a record logged between the transfer and the clock write is downloaded", async () => {
    const app = await launchWithOffset(900);
    const setClock = app.device.setClock.bind(app.device);
    app.device.setClock = (time) => {
      app.device.appendRecord([app.device.readClock(), 7, 52]);
      setClock(time);
    };
    await app.downloadHistory();
    expect((await readRows(app)).at(-1)).toEqual([
      expect.closeTo(START_TIME, -1),
      7,
      52,
    ]);
  });

  test("the clock is not set after a failed download", async () => {
    const app = await launchWithOffset(900, 0, { powerOffAfterRecords: 100 });
    await app.downloadHistory();
    expect(app.device.spec.clockOffsetS).toBe(900);
  });

  test("corrected records add no copies once the clock is right", async () => {
    const app = await launchWithOffset(RESTART_OFFSET, 100);
    await app.downloadHistory();
    await app.sql.runStatement("UPDATE sensor SET checkpoint = NULL");
    expect((await app.downloadHistory()).outcome).toMatchObject({
      addedCount: 0,
      excludedCount: 0,
    });
  });

  test("a record dated years ahead does not block later records", async () => {
    const app = await launchWithSensor({
      family,
      log: [...TRUE_LOG, [START_TIME + 3e8, 5, 50]],
    });
    await app.downloadHistory();
    skipTime(7 * 86_400);
    app.device.appendRecord([START_TIME + 86_400, 6, 51]);
    expect((await app.downloadHistory()).outcome).toMatchObject({
      addedCount: 1,
      excludedCount: 0,
    });
  });

  test.each([
    ["before 2010", [1_262_303_999, 5, 50], "undatable"],
    ["over a day ahead", [START_TIME + 86_500, 5, 50], "undatable"],
    [
      "at a stored time with another temperature",
      TRUE_LOG[0].with(1, 5),
      "conflict",
    ],
    [
      "at a stored time with another humidity",
      TRUE_LOG[0].with(2, 50),
      "conflict",
    ],
  ])("a record dated %s is set aside", async (_description, row, reason) => {
    const app = await launchWithSensor({ family, log: [row, ...TRUE_LOG] });
    await app.downloadHistory();
    expect(await app.readExcludedRecords()).toMatchObject([
      { timestamp: row[0], reason },
    ]);
  });

  test("an irregular log under one wrong clock is shifted as a whole", async () => {
    const trueLog = buildLog(900, START_TIME - 60, 600).filter(
      (_row, index) => index % 7 === 0 || index % 11 === 0,
    );
    const app = await launchWithSensor({
      family,
      log: shiftRows(trueLog, 1800),
      clockOffsetS: 1800,
    });
    await app.downloadHistory();
    expect(await readRows(app)).toEqual(trueLog);
  });
});

test("a pvvx on local time has its records corrected and its clock left alone", async () => {
  const app = await launchWithSensor({
    family: "pvvx",
    log: shiftRows(TRUE_LOG, 3600),
    clockOffsetS: 3600,
  });
  await app.downloadHistory();
  expect([await readRows(app), app.device.spec.clockOffsetS]).toEqual([
    TRUE_LOG,
    3600,
  ]);
});

test("a run's shift is used again although the clock has drifted", async () => {
  const app = await launchWithSensor({
    family: "pvvx",
    log: shiftRows(TRUE_LOG, 3600),
    clockOffsetS: 3600,
    faults: { powerOffAfterRecords: 100 },
  });
  await app.downloadHistory();
  app.device.spec.clockOffsetS += 7;
  await app.downloadHistory();
  expect(await readRows(app)).toEqual(TRUE_LOG);
});

describe.each([0, 3600])(
  "renaming a pvvx whose clock is %p s ahead, which sets it back",
  (clockOffsetS) => {
    const trueLog = buildLog(50, START_TIME - 1200, 1800);
    let app;
    let outcome;

    beforeEach(async () => {
      app = await launchWithSensor({
        family: "pvvx",
        log: shiftRows(trueLog, clockOffsetS),
        clockOffsetS,
      });
      await app.connectSensor();
      await runUntilSettled(
        app.core.connections.writeSettings(app.device.id, { name: "Cellar" }),
      );
      ({ outcome } = await app.downloadHistory());
    });

    test("does not shift the records logged before", async () => {
      expect(await readRows(app)).toEqual(trueLog);
    });

    test("leads to the clock being set only if it was on UTC", () => {
      expect(outcome.clockStatus).toBe(
        clockOffsetS === 0 ? "set" : "localTime",
      );
    });
  },
);
