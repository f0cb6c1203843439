import { VERSION_1_LOG_TRAITS } from "@/constants/history";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace, FRIDGE_LIMITS } from "@/tests/support/core/placeFixtures";
import {
  CLIMATES,
  downloadAfter,
  expectTrueHistory,
  interruptBattery,
  launchSecondPhone,
  launchWithLogger,
  LOG_FAMILIES,
  readEvidence,
  readRows,
} from "@/tests/support/core/runningLogger";
import { convertRowToRecord } from "@/tests/support/logs";
import { runUntilSettled, skipTime } from "@/tests/support/virtualTime";
import { getEnclosingSpan, mergeAllSpans } from "@/utils/time/timeSpan";

registerVirtualTime();

const VISIT_INTERVAL_SECONDS = 4 * HOUR_SECONDS + 20;
/** Version 1 dated each record this much later than a download does now. */
const ERROR_SECONDS = 2;

/** Stores the chosen logged records as version 1 did, without positions. Resolves to their times. */
async function storeAsVersion1(
  app,
  isIncluded = (_index) => true,
  errorSeconds = ERROR_SECONDS,
) {
  await app.connectSensor();
  await runUntilSettled(app.core.session.disconnectSensor());
  const { id } = app.getStoredSensor();
  const records = app.device
    .listRetainedRecords()
    .filter((_record, index) => isIncluded(index))
    .map(({ trueTime, row }) => ({
      ...convertRowToRecord(row),
      timestamp: trueTime + errorSeconds,
      clockShift: trueTime + errorSeconds - row[0],
    }));
  await app.core.registry.updateHistory(id, (sql) =>
    mergeUnnumberedRecords(sql, id, records),
  );
  await app.core.jobs.runAllQueues();
  return records.map(({ timestamp }) => timestamp);
}

describe.each(LOG_FAMILIES)("version 1's records of a %s", (family) => {
  test("keep their times and get no copies from the next download", async () => {
    const app = await launchWithLogger({ family }, CLIMATES.constant);
    skipTime(VISIT_INTERVAL_SECONDS);
    const times = await storeAsVersion1(app);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    await expectTrueHistory(app);
    expect(
      (await readRows(app)).slice(0, times.length).map(([time]) => time),
    ).toEqual(times);
  });

  test("have the traits that the driver declares", async () => {
    const app = await launchWithLogger({ family });
    await app.connectSensor();
    const { connection } = app.core.connections.getActiveConnection();
    expect(VERSION_1_LOG_TRAITS[app.getStoredSensor().familyId]).toEqual(
      connection.history.traits,
    );
  });

  test("add no copies when they are restored after a download", async () => {
    const app = await launchWithLogger({ family }, CLIMATES.constant);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    await storeAsVersion1(app, (index) => index < 30);
    await expectTrueHistory(app);
  });

  test("take over the note of a downloaded excursion when they are restored", async () => {
    let loggedCount = 0;
    const app = await launchWithLogger({ family }, () => [
      ++loggedCount === 20 ? 12 : 5,
      50,
    ]);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    const fridge = accessPlace(app, app.getPlace().id);
    await fridge.setLimits(FRIDGE_LIMITS);
    await fridge.addNote(await fridge.readExcursions(), "Door open");

    const times = await storeAsVersion1(app);

    expect(await fridge.readExcursions()).toMatchObject([
      { firstAt: times[19], notes: [{ text: "Door open" }] },
    ]);
  });
});

test("a later restart that repeats version 1's stamps and values loses nothing", async () => {
  const app = await launchWithLogger(
    { family: "kbeacon", logCapacity: 48 },
    CLIMATES.constant,
  );
  interruptBattery(app, 60);
  skipTime(VISIT_INTERVAL_SECONDS);
  await storeAsVersion1(app);
  interruptBattery(app, DAY_SECONDS);
  await downloadAfter(app, VISIT_INTERVAL_SECONDS);
  await expectTrueHistory(app);
});

test.each(["constant", "steady"])(
  "an uncertain count from zero with %s values is not taken for a later one that version 1 stored",
  async (climate) => {
    const app = await launchWithLogger({}, CLIMATES[climate]);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    interruptBattery(app, 3 * HOUR_SECONDS);
    skipTime(VISIT_INTERVAL_SECONDS);
    interruptBattery(app, 3 * HOUR_SECONDS);
    const earlierCount = app.device.loggedRecords.length;
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);

    await storeAsVersion1(app, (index) => index >= earlierCount);

    expect(await readRows(app)).toHaveLength(app.device.loggedRecords.length);
  },
);

test("a clock that is set back over version 1's stamps and values loses nothing", async () => {
  const app = await launchWithLogger({ family: "kbeacon" }, CLIMATES.constant);
  skipTime(VISIT_INTERVAL_SECONDS);
  await storeAsVersion1(app);
  await downloadAfter(app, HOUR_SECONDS);
  app.device.setClock(app.device.readClock() - 2 * HOUR_SECONDS);
  await downloadAfter(app, VISIT_INTERVAL_SECONDS);
  await expectTrueHistory(app);
});

describe("records that version 1 moved by two days", () => {
  async function launchWithMovedRecords(family) {
    const app = await launchWithLogger({
      family,
      clockOffsetS: -2 * DAY_SECONDS,
    });
    skipTime(VISIT_INTERVAL_SECONDS);
    await storeAsVersion1(app);
    return app;
  }

  test("are charted as uncertain if the sensor's clock stops without power", async () => {
    const app = await launchWithMovedRecords("pvvx");
    const { span } = app.getStoredSensor().history;
    const view = await app.core.history.readView(app.getPlace().id, span, 195);
    expect(view.uncertainSpans).toMatchObject([
      { ...span, recordCount: 48, doubt: { cause: "flatBattery" } },
    ]);
  });

  test.each([
    ["pvvx", 0],
    ["kbeacon", 1],
  ])("give a %s %p corrections", async (family, expectedCount) => {
    const { corrections } = await readEvidence(
      await launchWithMovedRecords(family),
    );
    expect(corrections).toHaveLength(expectedCount);
  });
});

describe.each([HOUR_SECONDS, -HOUR_SECONDS])(
  "records that version 1 misdated by %p s",
  (errorSeconds) => {
    const UNCERTAIN_SPAN = {
      recordCount: 48,
      doubt: { cause: "clocksDisagree", seconds: HOUR_SECONDS },
    };

    async function restoreAfterDownload() {
      const app = await launchWithLogger({ family: "kbeacon" });
      await downloadAfter(app, VISIT_INTERVAL_SECONDS);
      const fridge = accessPlace(app, app.getPlace().id);
      await fridge.setLimits(FRIDGE_LIMITS);
      const trueSpan = app.getStoredSensor().history.span;
      await storeAsVersion1(app, undefined, errorSeconds);
      const storedSpan = app.getStoredSensor().history.span;
      return { app, fridge, trueSpan, storedSpan };
    }

    test("are charted as uncertain at their stored and their true times", async () => {
      const { fridge, trueSpan, storedSpan } = await restoreAfterDownload();
      const span = mergeAllSpans([trueSpan, storedSpan]);
      expect((await fridge.readView(span)).uncertainSpans).toEqual([
        { ...span, ...UNCERTAIN_SPAN },
      ]);
    });

    test("make their period incomplete", async () => {
      const { fridge, storedSpan } = await restoreAfterDownload();
      expect(await fridge.readVerdict(storedSpan)).toMatchObject({
        status: "incomplete",
        reasons: [{ type: "uncertainTime" }],
      });
    });

    test("stay uncertain in a backup", async () => {
      const { app } = await restoreAfterDownload();
      const second = await launchSecondPhone(app);
      await restoreText(second, await createBackup(app));
      expect((await readEvidence(second)).uncertainSpans).toMatchObject([
        UNCERTAIN_SPAN,
      ]);
    });

    test("are reported by the download that contradicts them, without the correct ones before them", async () => {
      const app = await launchWithLogger({ family: "kbeacon" });
      skipTime(2 * VISIT_INTERVAL_SECONDS);
      await storeAsVersion1(app, (index) => index < 48);
      await storeAsVersion1(app, (index) => index >= 48, errorSeconds);
      const { outcome } = await app.downloadHistory();
      expect(outcome.uncertainSpans).toMatchObject([UNCERTAIN_SPAN]);
    });
  },
);

test.each([
  ["is set", false, -3 * DAY_SECONDS],
  ["counts from zero", true, 2 * HOUR_SECONDS],
])(
  "varied records of a clock that %s are not doubled by version 1's wrong times",
  async (_clock, hasRestarted, errorSeconds) => {
    const app = await launchWithLogger({ family: "kbeacon" });
    if (hasRestarted) interruptBattery(app, 60);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);

    const times = await storeAsVersion1(app, undefined, errorSeconds);

    expect((await readRows(app)).map(([time]) => time)).toEqual(times);
  },
);

test("the time between misdated records and their true times stays certain", async () => {
  const app = await launchWithLogger({ family: "kbeacon" });
  await downloadAfter(app, VISIT_INTERVAL_SECONDS);
  const trueSpan = app.getStoredSensor().history.span;

  const times = await storeAsVersion1(app, undefined, 365 * DAY_SECONDS);

  expect((await readEvidence(app)).uncertainSpans).toMatchObject([
    trueSpan,
    getEnclosingSpan(times),
  ]);
});

test.each([
  [600, 0],
  [601, 1],
])(
  "version 1's records that lie %p s from their verified copies give %p uncertain spans",
  async (errorSeconds, expectedCount) => {
    const app = await launchWithLogger({ family: "kbeacon" });
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
    await storeAsVersion1(app, undefined, errorSeconds);
    expect((await readEvidence(app)).uncertainSpans).toHaveLength(
      expectedCount,
    );
  },
);

test("an uncertain copy casts no doubt on a time of version 1 that it allows", async () => {
  const app = await launchWithLogger({ family: "pvvx" });
  skipTime(VISIT_INTERVAL_SECONDS);
  const times = await storeAsVersion1(app, undefined, -HOUR_SECONDS);
  interruptBattery(app, 2 * DAY_SECONDS);

  await downloadAfter(app, VISIT_INTERVAL_SECONDS);

  const evidence = await readEvidence(app, getEnclosingSpan(times));
  expect(evidence.uncertainSpans).toEqual([]);
});

describe("records that version 1 lost", () => {
  async function downloadAfterLoss() {
    const app = await launchWithLogger({ family: "kbeacon" });
    skipTime(VISIT_INTERVAL_SECONDS);
    await storeAsVersion1(app, (index) => index % 8 !== 3);
    await app.downloadHistory();
    return app;
  }

  test("are filled in by the next download", async () => {
    await expectTrueHistory(await downloadAfterLoss());
  });

  test("travel in a backup together with those around them", async () => {
    const app = await downloadAfterLoss();
    const second = await launchSecondPhone(app);
    await restoreText(second, await createBackup(app));
    expect(await readRows(second)).toEqual(await readRows(app));
  });
});

test("an outage that resembles a time zone doubles none of version 1's records", async () => {
  const app = await launchWithLogger({ family: "pvvx" });
  skipTime(VISIT_INTERVAL_SECONDS);
  await storeAsVersion1(app);
  interruptBattery(app, HOUR_SECONDS);

  await downloadAfter(app, VISIT_INTERVAL_SECONDS);

  expect(await readRows(app)).toHaveLength(app.device.loggedRecords.length);
});
