import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  launchWithLogger,
  readEvidence,
} from "@/tests/support/core/runningLogger";
import { skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

const INTERVAL_SECONDS = 600;

/** Downloads while the sensor advertises 41 °C, though its log holds about 5 °C. */
async function downloadContradictedLog(app, newRecordCount, faults = {}) {
  const { device } = app;
  const usualFaults = device.spec.faults;
  skipTime(newRecordCount * INTERVAL_SECONDS + 20);
  device.readLog();
  device.spec.temperatureC = 41;
  device.spec.faults = { ...usualFaults, ...faults };
  await app.scanSensors();
  const job = await app.downloadHistory();
  device.spec.faults = usualFaults;
  return job;
}

describe.each(["sensirion", "thermobeacon"])(
  "a failed check of a %s",
  (family) => {
    const launchLogger = () =>
      launchWithLogger({ family, logIntervalS: INTERVAL_SECONDS });

    test("also marks the records of an interrupted attempt before it", async () => {
      const app = await launchLogger();
      await downloadContradictedLog(app, 200, { silenceAfterRecords: 100 });

      await downloadContradictedLog(app, 0);

      expect((await readEvidence(app)).uncertainSpans).toMatchObject([
        { recordCount: 200, doubt: { cause: "failedCheck" } },
      ]);
    });

    test("is not lifted by an interrupted attempt after it", async () => {
      const app = await launchLogger();
      await downloadContradictedLog(app, 200);

      const job = await downloadContradictedLog(app, 100, {
        silenceAfterRecords: 60,
      });

      expect(job.state).toBe("failed");
      expect((await readEvidence(app)).uncertainSpans).toMatchObject([
        {
          recordCount: (await app.readRecords()).length,
          doubt: { cause: "failedCheck" },
        },
      ]);
    });
  },
);
