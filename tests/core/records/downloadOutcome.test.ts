import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import {
  createTaskControl,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  downloadAfter,
  interruptBattery,
  launchWithLogger,
  readEvidence,
} from "@/tests/support/core/runningLogger";
import { createLocalization } from "@/tests/support/localization";
import {
  buildLog,
  buildLogFromTemperatures,
  repeatValue,
} from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { describeDoubt, describeTimeEvidence } from "@/utils/format/doubtText";
import { describeOutcome } from "@/utils/format/outcomeText";

registerVirtualTime();

const localization = createLocalization();

describe.each([
  [
    "a wrong clock",
    {
      family: "kbeacon",
      clockOffsetS: 900,
      log: buildLog(600, START_TIME + 840),
    },
  ],
  [
    "no humidity",
    {
      family: "ruuvi",
      log: buildLog(600, START_TIME - 60).map((row) => row.with(2, null)),
    },
  ],
])("an interrupted download with %s", (_description, sensor) => {
  const launchFaulty = () =>
    launchWithSensor({ ...sensor, faults: { silenceAfterRecords: 250 } });

  test("counts its rows as stored", async () => {
    const app = await launchFaulty();
    const { receivedCount } = await app.downloadHistory();
    expect(receivedCount).toBeGreaterThanOrEqual(199);
    expect(app.getStoredSensor().history.recordCount).toBe(receivedCount);
  });

  test("has both attempts in the outcome of the retry", async () => {
    const app = await launchFaulty();
    await app.downloadHistory();
    expect((await app.downloadHistory()).outcome).toMatchObject({
      addedCount: 600,
      uncertainSpans: [],
    });
  });
});

test("the outcome of a retry counts a gap that the first attempt fetched", async () => {
  const log = buildLog(600, START_TIME - 60).toSpliced(50, 100);
  const app = await launchWithSensor({
    log,
    faults: { silenceAfterRecords: 250 },
  });
  await app.downloadHistory();
  expect((await app.downloadHistory()).outcome.gapCount).toBe(1);
});

test("a RuuviTag's second pass is reported as a check", async () => {
  const app = await launchWithSensor({
    family: "ruuvi",
    log: buildLog(50, START_TIME - 60),
  });
  const jobs = [];
  app.core.downloads.jobs.addListener((jobsById) =>
    jobs.push(...Object.values(jobsById)),
  );
  await app.downloadHistory();
  expect(jobs.find((job) => job.isChecking)).toMatchObject({
    receivedCount: 50,
    expectedCount: null,
  });
});

test("a logged value that the sensor cannot measure is stored as null", async () => {
  const log = buildLogFromTemperatures([5, 327.67, 5], START_TIME - 60);
  const app = await launchWithSensor({ family: "pvvx", log });
  await app.downloadHistory();
  expect(
    (await app.readRecords()).map(({ temperature }) => temperature),
  ).toEqual([500, null, 500]);
});

test("a record that is set aside is exported with its cause and the span that it must belong to", async () => {
  const log = buildLog(9, START_TIME - 60).with(4, [2_100_000_000, 4.2, 51]);
  const app = await launchWithSensor({ log });
  await app.downloadHistory();
  await app.core.csv.shareSetAsideCsv(
    app.getStoredSensor().id,
    createTaskControl(),
  );
  expect(app.files.sharedFiles[0].text.split("\n")[1]).toBe(
    "2036-07-18T13:20:00Z,Freezer A,C1:00:00:00:00:01,4.20,51.00,,invalidStamp,2027-01-07T18:24:01Z,2027-01-07T18:33:59Z",
  );
});

test.each([
  [-900, "The sensor's clock is 15 min behind this phone's."],
  [900, "The sensor's clock is 15 min ahead of this phone's."],
  [
    -START_TIME,
    "The sensor's clock counts from its last restart, such as a battery change.",
  ],
])("a clock that is %p s off reads %p", async (clockOffsetS, expected) => {
  const { outcome } = await (
    await launchWithSensor({ clockOffsetS })
  ).downloadHistory();
  expect(describeOutcome(outcome, localization)).toBe(
    `No new records.\n${expected}`,
  );
});

test("a clock that is within the tolerance is not mentioned", async () => {
  const app = await launchWithSensor({ clockOffsetS: 60 });
  const { outcome } = await app.downloadHistory();
  expect(describeOutcome(outcome, localization)).toBe("No new records.");
});

test.each([
  [
    { cause: "flatBattery", seconds: 2 * DAY_SECONDS + 900 },
    "The battery may have been flat for about 2 days.",
  ],
  [
    { cause: "clockChanged", seconds: HOUR_SECONDS },
    "The sensor's clock may have been changed by another app. Times may be off by about 1 hour.",
  ],
])("%j reads %p", (doubt, expected) => {
  expect(describeDoubt(doubt, localization)).toBe(expected);
});

describe("the correction after a restart", () => {
  async function downloadAfterRestart() {
    const app = await launchWithLogger({});
    await downloadAfter(app, HOUR_SECONDS + 20);
    interruptBattery(app, DAY_SECONDS);
    await downloadAfter(app, HOUR_SECONDS + 20);
    return app;
  }

  test("reads as a restart", async () => {
    const evidence = await readEvidence(await downloadAfterRestart());
    expect(describeTimeEvidence(evidence, localization)).toEqual([
      expect.stringMatching(
        /: dated by the phone's clock, because the sensor's had restarted\.$/,
      ),
    ]);
  });

  test("is not named for an earlier period", async () => {
    const period = { from: START_TIME, to: START_TIME + DAY_SECONDS };
    expect(
      (await readEvidence(await downloadAfterRestart(), period)).corrections,
    ).toEqual([]);
  });
});

describe("a fridge whose clock another app set back an hour before its first download", () => {
  async function readVerdict(celsiusAfterChange) {
    const app = await launchWithSensor({
      alarms: { tempLowC: 2, tempHighC: 8 },
      clockOffsetS: -HOUR_SECONDS,
      log: [
        ...buildLogFromTemperatures(
          repeatValue(5, 100),
          START_TIME - HOUR_SECONDS,
        ),
        ...buildLogFromTemperatures(
          repeatValue(celsiusAfterChange, 12),
          START_TIME - HOUR_SECONDS,
        ),
      ],
    });
    await app.downloadHistory();
    const [report] = await app.core.reports.readReports({
      placeIds: [app.getPlace().id],
      period: "all",
    });
    return report.verdict.status;
  }

  test("is out of range when the next twelve readings are warm", async () => {
    expect(await readVerdict(15)).toBe("outOfRange");
  });

  test("is incomplete otherwise, because the earlier times are uncertain", async () => {
    expect(await readVerdict(5)).toBe("incomplete");
  });
});
