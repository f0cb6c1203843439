import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { setPhoneClockOffset } from "@/tests/support/core/phoneClock";
import {
  CLIMATES,
  CLOCKED_FAMILIES,
  downloadAfter,
  expectTrueHistory,
  interruptBattery,
  launchWithLogger,
  LOG_FAMILIES,
  readRows,
} from "@/tests/support/core/runningLogger";
import { buildLog } from "@/tests/support/logs";
import {
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

/** Visits fall between two records. */
const VISIT_INTERVAL_SECONDS = 8 * HOUR_SECONDS + 20;
const YEAR_SECONDS = 365 * DAY_SECONDS;

describe.each(["reference", "kbeacon"])(
  "a %s whose clock restarts from zero twice",
  (family) => {
    test.each(["steady", "constant"])(
      "keeps every %s record at its true time",
      async (climate) => {
        const app = await launchWithLogger({ family }, CLIMATES[climate]);
        await downloadAfter(app, VISIT_INTERVAL_SECONDS);
        for (const outageSeconds of [HOUR_SECONDS, DAY_SECONDS]) {
          interruptBattery(app, outageSeconds);
          await downloadAfter(app, VISIT_INTERVAL_SECONDS);
        }
        await expectTrueHistory(app);
      },
    );
  },
);

describe("a pvvx that logs five days and lies flat for two", () => {
  async function downloadAfterOutage(wasReadBefore) {
    const app = await launchWithLogger({
      family: "pvvx",
      logIntervalS: HOUR_SECONDS,
    });
    skipTime(VISIT_INTERVAL_SECONDS);
    if (wasReadBefore) await app.downloadHistory();
    skipTime(5 * DAY_SECONDS);
    interruptBattery(app, 2 * DAY_SECONDS);
    return { app, ...(await app.downloadHistory()) };
  }

  test.each([true, false])(
    "keeps its records where they were logged (read before: %p)",
    async (wasReadBefore) => {
      const { app } = await downloadAfterOutage(wasReadBefore);
      expect(await readRows(app)).toEqual(app.device.readLog());
    },
  );

  test("has the five days marked with the length of the outage", async () => {
    const { outcome } = await downloadAfterOutage(true);
    expect(outcome.uncertainSpans).toMatchObject([
      {
        recordCount: 120,
        doubt: {
          cause: "flatBattery",
          seconds: expect.closeTo(2 * DAY_SECONDS, -2),
        },
      },
    ]);
  });
});

describe.each(LOG_FAMILIES)(
  "a %s read by a phone that is wrong for the second download",
  (family) => {
    describe.each([YEAR_SECONDS, -HOUR_SECONDS])("by %p s", (errorSeconds) => {
      async function downloadWithWrongPhone() {
        const app = await launchWithLogger({ family });
        await downloadAfter(app, VISIT_INTERVAL_SECONDS);
        setPhoneClockOffset(app.simulation, errorSeconds);
        const { outcome } = await downloadAfter(app, VISIT_INTERVAL_SECONDS);
        setPhoneClockOffset(app.simulation, 0);
        return { app, outcome };
      }

      test("reports that the clocks disagree", async () => {
        const { outcome } = await downloadWithWrongPhone();
        expect(outcome.uncertainSpans).toMatchObject([
          { doubt: { seconds: expect.closeTo(Math.abs(errorSeconds), -1) } },
        ]);
      });

      test("has every record once and verified after the third", async () => {
        const { app } = await downloadWithWrongPhone();
        await downloadAfter(app, VISIT_INTERVAL_SECONDS);
        await expectTrueHistory(app);
      });
    });
  },
);

describe.each(CLOCKED_FAMILIES)("%s", (family) => {
  test("the warm hour after another app set the clock back is stored at its true time", async () => {
    const app = await launchWithLogger({ family }, CLIMATES.constant);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    app.device.setClock(app.device.readClock() - HOUR_SECONDS);
    app.device.climate = () => [15, 50];
    await downloadAfter(app, HOUR_SECONDS);
    await expectTrueHistory(app);
  });

  test.each([
    ["summer", HOUR_SECONDS],
    ["winter", -HOUR_SECONDS],
  ])(
    "another app's change to %s time leaves nothing uncertain",
    async (_season, changeSeconds) => {
      const app = await launchWithLogger({
        family,
        clockOffsetS: 2 * HOUR_SECONDS,
      });
      await downloadAfter(app, VISIT_INTERVAL_SECONDS);
      skipTime(VISIT_INTERVAL_SECONDS);
      app.device.setClock(app.device.readClock() + changeSeconds);
      await downloadAfter(app, VISIT_INTERVAL_SECONDS);
      await expectTrueHistory(app);
    },
  );

  test("a wrong clock is left as it is", async () => {
    const app = await launchWithLogger({ family, clockOffsetS: 900 });
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    expect(app.device.spec.clockOffsetS).toBe(900);
  });

  test("a record dated years ahead is set aside, and later records still arrive", async () => {
    const app = await launchWithLogger({ family });
    skipTime(VISIT_INTERVAL_SECONDS);
    app.device.readLog().at(-1)[0] += 9 * YEAR_SECONDS;
    await app.downloadHistory();
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    expect(app.getStoredSensor().history).toMatchObject({
      recordCount: 191,
      excludedCount: 1,
    });
  });

  test("records that are offered only after a later clock reading keep their stamps", async () => {
    const log = buildLog(200, START_TIME - 60);
    const app = await launchWithLogger({
      family,
      log: log.slice(0, 100),
      logIntervalS: undefined,
    });
    await app.downloadHistory();
    log.slice(100).forEach((row) => app.device.appendRecord(row));
    await app.downloadHistory();
    await expectTrueHistory(app, 0);
  });
});

test("a download that fails before its first record does not hide a pvvx's outage", async () => {
  const app = await launchWithLogger({ family: "pvvx" });
  await app.downloadHistory();
  skipTime(VISIT_INTERVAL_SECONDS);
  interruptBattery(app, DAY_SECONDS);
  app.device.spec.faults.silenceAfterRecords = 0;
  await app.downloadHistory();
  expect(
    (await downloadAfter(app, VISIT_INTERVAL_SECONDS)).outcome.uncertainSpans,
  ).toMatchObject([{ recordCount: 192, doubt: { cause: "flatBattery" } }]);
});

test("renaming a pvvx, which sets its clock back, leaves nothing uncertain", async () => {
  const app = await launchWithLogger({ family: "pvvx", logIntervalS: 1800 });
  skipTime(VISIT_INTERVAL_SECONDS + 1200);
  await app.connectSensor();
  await runUntilSettled(
    app.core.connections.writeSettings(app.device.id, { name: "Cellar" }),
  );
  await runUntilSettled(app.core.session.disconnectSensor());
  await downloadAfter(app, VISIT_INTERVAL_SECONDS);
  await expectTrueHistory(app);
});
