import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import { resolveOverlaps } from "@/service/dating/resolveOverlaps";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { setPhoneClockOffset } from "@/tests/support/core/phoneClock";
import {
  downloadAfter,
  expectTrueHistory,
  interruptBattery,
  launchWithLogger,
  readRows,
} from "@/tests/support/core/runningLogger";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

/** Visits fall between two records. */
const VISIT_INTERVAL_SECONDS = 8 * HOUR_SECONDS + 20;

async function launchAndDownload(sensor) {
  const app = await launchWithLogger({ logIntervalS: HOUR_SECONDS, ...sensor });
  await downloadAfter(app, VISIT_INTERVAL_SECONDS);
  return app;
}

async function downloadDoubtCauses(app) {
  const { outcome } = await downloadAfter(app, VISIT_INTERVAL_SECONDS);
  return outcome.uncertainSpans.map(({ doubt }) => doubt.cause);
}

test("a month's drift does not explain an outage of 20 minutes", async () => {
  const app = await launchAndDownload({ family: "pvvx" });
  skipTime(30 * DAY_SECONDS);
  interruptBattery(app, 20 * MINUTE_SECONDS);
  expect(await downloadDoubtCauses(app)).toEqual(["flatBattery"]);
});

test("an outage stays uncertain when another app then sets summer time", async () => {
  const app = await launchAndDownload({ family: "pvvx" });
  interruptBattery(app, DAY_SECONDS);
  skipTime(VISIT_INTERVAL_SECONDS);
  app.device.setClock(app.device.readClock() + DAY_SECONDS + HOUR_SECONDS);
  expect(await downloadDoubtCauses(app)).toEqual(["flatBattery"]);
});

test("a stopping clock that was never set is not taken for one that stopped", async () => {
  await expectTrueHistory(
    await launchAndDownload({ family: "pvvx", clockOffsetS: -START_TIME }),
  );
});

test("a restart 100 days after a reading leaves the drift of those days uncertain", async () => {
  const app = await launchAndDownload({ family: "kbeacon" });
  skipTime(100 * DAY_SECONDS);
  interruptBattery(app, HOUR_SECONDS);
  expect(await downloadDoubtCauses(app)).toEqual(["clockRestarted"]);
});

test("a forward step that may undo a change among overwritten records is uncertain", async () => {
  const app = await launchAndDownload({ family: "kbeacon", logCapacity: 16 });
  app.device.setClock(app.device.readClock() - 3 * HOUR_SECONDS);
  skipTime(2 * DAY_SECONDS);
  app.device.setClock(app.device.readClock() + 3 * HOUR_SECONDS);
  expect(await downloadDoubtCauses(app)).toEqual(["missingRecords"]);
});

test("a reading at which both clocks agree is kept between two that are wrong alike", async () => {
  const app = await launchWithLogger({ family: "kbeacon" });
  for (const errorSeconds of [DAY_SECONDS, 0, DAY_SECONDS]) {
    setPhoneClockOffset(app.simulation, errorSeconds);
    await downloadAfter(app, VISIT_INTERVAL_SECONDS);
  }
  expect(await readRows(app)).toEqual(app.device.readLog());
});

test("an uncertain run that overlaps the run before it moves behind that run", () => {
  const buildRun = (position, doubt) => ({
    first: { position, sensorTime: 1000 },
    last: { position: position + 1, sensorTime: 1600 },
    span: { from: 1000, to: 1600 },
    doubt,
  });
  const runs = [
    buildRun(0, null),
    buildRun(2, { cause: "clockChanged", seconds: 600 }),
  ];
  expect(resolveOverlaps(runs, 9000)[1]).toMatchObject({
    span: { from: 1601, to: 2201 },
    isSetAside: false,
  });
});
