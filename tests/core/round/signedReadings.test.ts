import { HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import {
  buildFridge,
  runRound,
  signRound,
} from "@/tests/support/core/roundFixtures";
import { downloadAfter } from "@/tests/support/core/runningLogger";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const NEWEST_RECORD_TIME = START_TIME - 60;
const FOLLOWING_HOUR = {
  from: NEWEST_RECORD_TIME,
  to: START_TIME + HOUR_SECONDS,
};

/** All of the log is at 5 °C. */
async function signReading(temperatureC) {
  const app = await runRound([buildFridge([5, 5, 5], { temperatureC })]);
  await signRound(app);
  return { app, fridge: accessPlace(app, app.getPlace().id) };
}

test("the hour after a signed reading of 8 °C is in range", async () => {
  const { fridge } = await signReading(8);
  skipTime(HOUR_SECONDS);
  expect((await fridge.readVerdict(FOLLOWING_HOUR)).status).toBe("inRange");
});

test("a signed reading of 8 °C adds no caveat to the report", async () => {
  const { app } = await signReading(8);
  expect((await printReport(app)).text).not.toContain("had a reading beyond");
});

describe("a signed reading of 12 °C that follows the newest record", () => {
  let app;
  let fridge;
  beforeEach(async () => {
    ({ app, fridge } = await signReading(12));
  });

  test("makes a report that is shared at once incomplete", async () => {
    expect((await fridge.readVerdict()).status).toBe("incomplete");
  });

  test("ends the allowance after a complete download", async () => {
    skipTime(HOUR_SECONDS);
    expect((await fridge.readVerdict(FOLLOWING_HOUR)).reasons).toMatchObject([
      { type: "notDownloaded", from: START_TIME, to: FOLLOWING_HOUR.to },
    ]);
  });

  test("leaves the time before it in range", async () => {
    const span = { from: NEWEST_RECORD_TIME, to: START_TIME - 1 };
    expect((await fridge.readVerdict(span)).status).toBe("inRange");
  });

  test("does not count once its check is withdrawn", async () => {
    await fridge.withdrawEntry({ type: "check" });
    expect((await fridge.readVerdict()).status).toBe("inRange");
  });

  test("leaves the verdict to the log once later records are stored", async () => {
    app.device.spec.temperatureC = 5;
    await downloadAfter(app, HOUR_SECONDS);
    expect((await fridge.readVerdict()).status).toBe("inRange");
  });

  test("is not covered by the last reading of a sensor that is then replaced", async () => {
    const swapTime = START_TIME + 1800;
    skipTime(HOUR_SECONDS);
    const spare = await addLogger(app, {
      name: "Spare",
      rows: buildRows(swapTime, FOLLOWING_HOUR.to),
      downloadedAt: FOLLOWING_HOUR.to,
    });
    await fridge.putSensor(spare, swapTime);
    expect((await fridge.readVerdict()).reasons).toMatchObject([
      { type: "notDownloaded", from: START_TIME, to: swapTime - 1 },
    ]);
  });

  test("is named beside the verdict once later records are in range", async () => {
    app.device.spec.temperatureC = 5;
    await downloadAfter(app, HOUR_SECONDS);
    const { pages } = await printReport(app);
    expect(pages[0]).toMatch(/In range.*1 check had a reading beyond a limit/s);
  });

  test("is marked in the report's table by day", async () => {
    const { rows } = await printReport(app);
    expect(rows.at(-1)).toContain("AB · 12.0 (5.0 to 12.0) · Too warm");
  });
});
