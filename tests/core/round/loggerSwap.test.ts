import { HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import {
  buildFridge,
  getEntry,
  runRound,
  signRound,
} from "@/tests/support/core/roundFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { LOGGERS } from "@/tests/support/loggers";
import {
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

const HOURLY = { stepSeconds: HOUR_SECONDS };

test.each(LOGGERS)(
  "$label, downloaded late in its interval and then replaced, is in range",
  async ({ sensor, intervalS }) => {
    const newestAt = START_TIME - Math.round(0.9 * intervalS);
    const log = buildRows(newestAt - 9 * intervalS, newestAt, [], {
      stepSeconds: intervalS,
    });
    const app = await runRound([
      {
        ...sensor,
        id: DEVICE_ID,
        temperatureC: 5,
        logIntervalS: intervalS,
        log,
      },
    ]);
    const fridge = accessPlace(app, app.getPlace().id);
    await fridge.setLimits(FRIDGE_LIMITS);
    const swapTime = START_TIME + Math.min(2 * intervalS, 15 * MINUTE_SECONDS);
    const downloadedAt = START_TIME + HOUR_SECONDS;
    skipTime(HOUR_SECONDS);
    const rows = buildRows(swapTime, downloadedAt);
    await fridge.putSensor(
      await addLogger(app, { name: "Spare", rows, downloadedAt }),
      swapTime,
    );
    expect(await fridge.readVerdict()).toMatchObject({
      status: "inRange",
      reasons: [],
    });
  },
);

describe("an hourly logger", () => {
  const LAST_RECORD_TIME = hoursAgo(9);
  let fridge;
  let sensor;
  let spare;

  beforeEach(async () => {
    const launched = await launchFridgeDay([], {
      rows: buildRows(daysAgo(1), LAST_RECORD_TIME, [], HOURLY),
      downloadedAt: LAST_RECORD_TIME,
    });
    ({ fridge, sensor } = launched);
    spare = await addLogger(launched.app, {
      name: "Spare",
      rows: buildRows(daysAgo(1), START_TIME),
    });
  });

  test.each([
    [75, "inRange"],
    [76, "incomplete"],
  ])(
    "replaced %p minutes after its last record is %s",
    async (minutes, expected) => {
      await fridge.putSensor(
        spare,
        LAST_RECORD_TIME + minutes * MINUTE_SECONDS,
      );
      expect((await fridge.readVerdict()).status).toBe(expected);
    },
  );

  test.each([
    [15, "inRange"],
    [16, "incomplete"],
  ])(
    "replaced %p minutes after its removal is %s",
    async (minutes, expected) => {
      const removalTime = LAST_RECORD_TIME + MINUTE_SECONDS;
      await fridge.removeSensor(sensor, removalTime);
      await fridge.putSensor(spare, removalTime + minutes * MINUTE_SECONDS);
      expect((await fridge.readVerdict()).status).toBe(expected);
    },
  );
});

describe("before a replacement's first record in the place,", () => {
  const SWAP_TIME = START_TIME - 30;

  /** Replaces a logger whose log ends at `logEnd`, and signs a round in which the spare reads `temperatureC`. */
  async function signAfterSwap(logEnd, temperatureC = 5) {
    const app = await runRound([buildFridge([5, 5, 5], { temperatureC })]);
    const spare = app.getStoredSensor();
    const { home } = await addLogger(app, {
      rows: buildRows(daysAgo(1), logEnd),
      downloadedAt: logEnd,
      limits: FRIDGE_LIMITS,
    });
    await home.putSensor(spare, SWAP_TIME);
    await runUntilSettled(app.facade.round.startRound());
    const { figures } = getEntry(app, "0").visit.check;
    await signRound(app);
    return { fridge: home, figures };
  }

  test("a check is in range", async () => {
    const { figures } = await signAfterSwap(SWAP_TIME);
    expect(figures.status).toBe("inRange");
  });

  test("a check is incomplete if the old log ends an hour earlier", async () => {
    const { figures } = await signAfterSwap(hoursAgo(1));
    expect(figures.status).toBe("incomplete");
  });

  test.each([
    [8, "inRange"],
    [12, "incomplete"],
  ])(
    "a signed reading of %p °C leaves the report %s, although the old log goes on",
    async (temperatureC, expected) => {
      const { fridge } = await signAfterSwap(START_TIME, temperatureC);
      expect((await fridge.readVerdict()).status).toBe(expected);
    },
  );

  test("a download from before its arrival excuses nothing", async () => {
    const rows = buildRows(daysAgo(1), hoursAgo(1));
    const logger = { rows, downloadedAt: hoursAgo(1) };
    const { app, fridge } = await launchFridgeDay([], logger);
    await fridge.putSensor(
      await addLogger(app, { ...logger, name: "Spare" }),
      hoursAgo(1) + 60,
    );
    expect((await fridge.readVerdict("24h")).status).toBe("incomplete");
  });
});
