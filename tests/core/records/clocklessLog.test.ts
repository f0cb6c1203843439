import { range } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { runDownload } from "@/service/download/runDownload";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import {
  launchWithHistory,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLoggerSpec, LOGGERS } from "@/tests/support/loggers";
import {
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";
import { waitForDelay } from "@/utils/async/timeout";

registerVirtualTime();

const STATE = { sensorTime: 0, endPosition: 1, precisionSeconds: 60 };
const CONSTANT = range(600).map(() => 500);
const VARIED = range(600).map((index) => 500 + ((index * index) % 13));

/** Returns a function that downloads a log of one-minute samples, the last of which is said to be from now. */
async function createDownloader() {
  const { app, sensor } = await launchWithHistory();
  function downloadSamples(temperatures, liveTemperature = 500) {
    const records = temperatures.map((temperature, index) => {
      const position = 60 * (index + 1 - temperatures.length);
      return {
        position,
        sensorTime: position,
        temperature,
        humidity: null,
        batteryPercent: null,
      };
    });
    const history = {
      traits: { powerLoss: "logErased", numbering: "seconds" },
      isUnconfirmed: true,
      async requestRecords(request) {
        request.beginTransfer(STATE);
        await request.writeRecords(records, { from: -Infinity, to: 1 });
      },
    };
    const advert = {
      temperature: liveTemperature,
      measuredAt: { temperature: START_TIME },
    };
    return runDownload(app.core, {
      sensorId: sensor.id,
      connection: { history, advert },
      signal: new AbortController().signal,
      onProgress: () => undefined,
    });
  }
  return { app, sensor, downloadSamples };
}

describe.each([
  ["constant", CONSTANT],
  ["varied", VARIED],
])("600 %s samples", (_description, temperatures) => {
  test.each([31, 59])(
    "that come again %p s out of phase are stored once",
    async (phaseSeconds) => {
      const { app, downloadSamples } = await createDownloader();
      await downloadSamples(temperatures);
      skipTime(phaseSeconds);
      await downloadSamples(temperatures);
      expect(app.getStoredSensor().history).toMatchObject({
        recordCount: 600,
        excludedCount: 0,
      });
    },
  );
});

describe("an unconfirmed log whose newest sample is far from the live reading", () => {
  test("is stored as uncertain", async () => {
    const { downloadSamples } = await createDownloader();
    expect((await downloadSamples(VARIED, 2100)).uncertainSpans).toMatchObject([
      { recordCount: 600, doubt: { cause: "failedCheck" } },
    ]);
  });

  test("is verified by a later download that passes the check", async () => {
    const { app, sensor, downloadSamples } = await createDownloader();
    await downloadSamples(VARIED, 2100);
    await downloadSamples(VARIED);
    expect(
      (await readTimeEvidence(app.sql, sensor.id, ALL_TIME)).uncertainSpans,
    ).toEqual([]);
  });
});

test.each(LOGGERS.filter(({ toleranceS }) => toleranceS > 0))(
  "a backup that holds writes for six minutes does not shift the records of $label",
  async (logger) => {
    const spec = buildLoggerSpec(logger, 50, START_TIME);
    const app = await launchWithSensor(spec);
    await app.connectSensor();
    let writeHold;
    app.sqlFaults.beforeStatement = () => {
      writeHold ??= app.core.database.runWithoutWrites(() =>
        waitForDelay(360_000),
      );
    };

    await runUntilSettled(app.core.downloads.downloadHistory());

    const [{ timestamp }] = await app.readRecords();
    expect(Math.abs(timestamp - spec.log[0][0])).toBeLessThanOrEqual(
      logger.toleranceS,
    );
  },
);
