import { range } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import { createRandom } from "@/dev/simulator/random";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildFridge,
  GOVEE_ADVERT,
  launchRound,
  signRound,
} from "@/tests/support/core/roundFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
} from "@/tests/support/virtualTime";
import { getCurrentTime, getLocalDaySpan } from "@/utils/time/timeSpan";

registerVirtualTime();

const SEEDS = range(1, 21);
const STEP_COUNT = 60;
const MAX_UNSIGNED_AGE_SECONDS = 2 * HOUR_SECONDS + MINUTE_SECONDS;

/** A restart rejects the commands of the killed process. */
function ignoreKill(error) {
  if (error.message !== "The process was killed") throw error;
}

class RoundScenario {
  /** Null before the first round. */
  startedAt = null;
  /** For each logger, the number of records that it held when the round started. */
  loggedCounts = {};
  /** The device ids from which this phone has received a reading since then. */
  heardIds = new Set();

  constructor(app, seed) {
    this.getRandom = createRandom(seed);
    this.attachApp(app);
  }

  attachApp(app) {
    this.app = app;
    app.core.nearby.readings.addListener((sensors) => {
      for (const { deviceId } of sensors) this.heardIds.add(deviceId);
    });
  }

  pickItem(items) {
    return items[Math.floor(this.getRandom() * items.length)];
  }

  hasRoundToday() {
    return this.startedAt >= getLocalDaySpan(getCurrentTime()).from;
  }

  beginRound() {
    this.startedAt = getCurrentTime();
    this.heardIds.clear();
    for (const sensor of this.app.simulation.sensors)
      this.loggedCounts[sensor.id] = sensor.readLog().length;
  }

  startRound() {
    const { round } = this.app.facade;
    if (round.getRound().status !== "running") this.beginRound();
    round.startRound().catch(ignoreKill);
  }

  continueRound() {
    if (!this.hasRoundToday()) this.beginRound();
    this.app.facade.round.continueRound().catch(ignoreKill);
  }

  stopRound() {
    return runUntilSettled(this.app.facade.round.stopRound());
  }

  async restartApp() {
    this.attachApp(await this.app.restartApp());
  }

  walkOn() {
    return advanceTime(this.pickItem([300, 700, 1500, 6000]));
  }

  passTime() {
    skipTime(this.pickItem([HOUR_SECONDS, 3 * HOUR_SECONDS, DAY_SECONDS]));
  }

  togglePower() {
    const sensor = this.pickItem(this.app.simulation.sensors);
    sensor.setPower(!sensor.isPowered);
  }

  toggleBusy() {
    this.pickItem(this.app.simulation.sensors).spec.isBusy =
      this.getRandom() < 0.4;
  }

  async signCheck() {
    if (this.app.facade.round.getRound().unsignedEntries.length > 0)
      await signRound(this.app);
  }

  listReadEntries() {
    return this.app.facade.round
      .getRound()
      .entries.filter(
        ({ status }) =>
          !["idle", "waiting", "reading", "notRead"].includes(status),
      );
  }

  describeEvidence({ deviceId, visit }) {
    const { history } = this.app.getStoredSensor(deviceId);
    const isLogger = deviceId in this.loggedCounts;
    return {
      deviceId,
      isToday: this.hasRoundToday(),
      wasHeard: this.heardIds.has(deviceId),
      isStored: isLogger
        ? !history.isSpotData &&
          history.recordCount + history.excludedCount >=
            this.loggedCounts[deviceId]
        : history.span.to > this.startedAt - MINUTE_SECONDS,
      isRecentOrSigned:
        visit.signature !== null ||
        getCurrentTime() - visit.readout.readAt <= MAX_UNSIGNED_AGE_SECONDS,
    };
  }
}

// prettier-ignore
const ACTIONS = [
  "startRound", "startRound", "continueRound", "continueRound", "stopRound", "restartApp",
  "walkOn", "walkOn", "walkOn", "walkOn", "walkOn", "passTime", "togglePower", "toggleBusy", "signCheck",
];

test.each(SEEDS)(
  "scenario %p shows a place as read only when it was fetched in that round",
  async (seed) => {
    const sensors = ["reference", "kbeacon", "pvvx"].map((family) =>
      buildFridge(undefined, { family }),
    );
    const scenario = new RoundScenario(
      await launchRound(sensors, [GOVEE_ADVERT]),
      seed,
    );
    let readCount = 0;
    for (const step of range(STEP_COUNT)) {
      await scenario[scenario.pickItem(ACTIONS)]();
      await advanceTime(10);
      for (const entry of scenario.listReadEntries()) {
        readCount++;
        expect({ step, ...scenario.describeEvidence(entry) }).toEqual({
          step,
          deviceId: entry.deviceId,
          isToday: true,
          wasHeard: true,
          isStored: true,
          isRecentOrSigned: true,
        });
      }
    }
    await scenario.stopRound();
    expect(readCount).toBeGreaterThan(0);
  },
);

test("a colleague's later download, once restored, does not count as read", async () => {
  const app = await launchRound([
    buildFridge(undefined, { password: "different" }),
  ]);
  await runUntilSettled(app.facade.round.startRound());
  skipTime(10 * MINUTE_SECONDS);
  const colleague = await launchApp({
    sensors: [buildFridge(undefined, { id: "0" })],
  });
  await colleague.downloadHistory();
  await restoreText(app, await createBackup(colleague));
  expect(app.facade.round.getRound().readCount).toBe(0);
});
