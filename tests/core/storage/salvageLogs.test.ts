import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { readSegments } from "@/service/database/logs/segment.queries";
import { withdrawSegment } from "@/service/log/storing/writeSegments";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { readRecordsWithCertainty } from "@/tests/support/core/certainty";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  downloadAfter,
  expectTrueHistory,
  interruptBattery,
  launchWithLogger,
  readEvidence,
} from "@/tests/support/core/runningLogger";
import { recoverWithout } from "@/tests/support/core/storageFixtures";
import { skipTime } from "@/tests/support/virtualTime";
import { getCurrentTime } from "@/utils/time/timeSpan";

registerVirtualTime();

const NEWEST_READING =
  "phone_time_ms = (SELECT max(phone_time_ms) FROM clock_reading)";

async function readVerifiedTimes(app) {
  return (await readRecordsWithCertainty(app))
    .filter(({ isUncertain }) => !isUncertain)
    .map(({ timestamp }) => timestamp);
}

test.each(["reference", "pvvx", "ruuvi"])(
  "a %s log that lost its newest clock reading keeps its times when an older backup is restored",
  async (family) => {
    const damaged = await launchWithLogger({ family });
    await downloadAfter(damaged, 4 * HOUR_SECONDS);
    const backup = await createBackup(damaged);
    await downloadAfter(damaged, 4 * HOUR_SECONDS);
    const app = await recoverWithout(damaged, {
      clock_reading: NEWEST_READING,
    });

    await restoreText(app, backup);

    await expectTrueHistory(app);
  },
);

test("an undamaged log that arrives newest first stays verified", async () => {
  const damaged = await launchWithLogger({ family: "pvvx", logCapacity: 10 });
  await downloadAfter(damaged, 4 * HOUR_SECONDS);
  const backup = await createBackup(damaged);
  await downloadAfter(damaged, 4 * HOUR_SECONDS);
  const app = await recoverWithout(damaged, { record: "false" });

  await restoreText(app, backup);

  expect(await readSegments(app.sql, app.getStoredSensor().id)).toMatchObject([
    { state: "dated", doubt: null },
    { state: "dated", doubt: null },
  ]);
});

describe("records from before a clock was put right", () => {
  test.each([
    ["their segment", "doubt_cause IS NOT NULL"],
    ["the segment that shows the change", "doubt_cause IS NULL"],
  ])("do not become verified when %s is lost", async (_loss, filter) => {
    const damaged = await launchWithLogger({ clockOffsetS: HOUR_SECONDS });
    skipTime(4 * HOUR_SECONDS);
    damaged.device.setClock(getCurrentTime());
    await downloadAfter(damaged, 4 * HOUR_SECONDS);
    const expected = await readVerifiedTimes(damaged);

    const app = await recoverWithout(damaged, { segment: filter });

    expect(await readVerifiedTimes(app)).toEqual(expected);
  });
});

test("verified records of a wrong clock keep their times when their segment is lost", async () => {
  const damaged = await launchWithLogger({ clockOffsetS: HOUR_SECONDS });
  await downloadAfter(damaged, 4 * HOUR_SECONDS);

  await expectTrueHistory(await recoverWithout(damaged, { segment: "true" }));
});

test("the next download still knows of an outage that only earlier clock readings show", async () => {
  const damaged = await launchWithLogger({ family: "pvvx" });
  await downloadAfter(damaged, 4 * HOUR_SECONDS);
  interruptBattery(damaged, 20_000);
  await downloadAfter(damaged, 4 * HOUR_SECONDS);
  const app = await recoverWithout(damaged, { record: "true" });
  app.device.setClock(getCurrentTime());

  await downloadAfter(app, 4 * HOUR_SECONDS);

  expect((await readEvidence(app)).uncertainSpans).toMatchObject([
    { doubt: { cause: "flatBattery" } },
  ]);
});

test("records are dated although their job was lost", async () => {
  const damaged = await launchWithLogger();
  await downloadAfter(damaged, 4 * HOUR_SECONDS);
  const [segment] = await readSegments(
    damaged.sql,
    damaged.getStoredSensor().id,
  );
  await withdrawSegment(damaged.sql, segment);

  await expectTrueHistory(await recoverWithout(damaged, { job: "true" }));
});

test("a log without ages that is downloaded again adds at most one copy", async () => {
  const damaged = await launchWithLogger({ family: "govee", logIntervalS: 60 });
  await downloadAfter(damaged, HOUR_SECONDS + 5);
  const app = await recoverWithout(damaged, { log: "true" });

  await downloadAfter(app, HOUR_SECONDS + 40);

  expect((await app.readRecords()).length).toBeLessThanOrEqual(
    app.device.loggedRecords.length + 1,
  );
});

describe("an hour's range", () => {
  let damaged;

  beforeEach(async () => {
    damaged = await launchWithLogger({
      family: "xiaomi",
      logIntervalS: HOUR_SECONDS,
    });
    await downloadAfter(damaged, DAY_SECONDS);
  });

  test("that lost both its segment and its highest values is dropped", async () => {
    const app = await recoverWithout(damaged, {
      segment: "true",
      record_high: "true",
    });

    expect(await app.readRecords()).toEqual([]);
  });

  test("that is set aside keeps its highest values, also in a backup", async () => {
    await damaged.sql.runStatement(
      "UPDATE segment SET doubt_cause = 'clocksDisagree'",
    );
    const expected = await damaged.readRecords();
    const app = await recoverWithout(damaged, { log: "true" });
    const other = await launchWithLogger();

    await restoreText(other, await createBackup(app));

    expect(await other.readSetAsideRecords()).toMatchObject(expected);
  });
});
