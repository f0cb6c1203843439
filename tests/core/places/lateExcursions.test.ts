import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { swapBackups } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { signCheck } from "@/tests/support/core/reportFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";
import { getCurrentTime } from "@/utils/time/timeSpan";

registerVirtualTime();

const FAILURE = [hoursAgo(10), hoursAgo(8), 15];
const MISSING_RECORDS = [hoursAgo(12), hoursAgo(4), undefined];

let app;
let sensor;
let fridge;

const readFigures = async () =>
  (await app.facade.history.readPendingCheck(fridge.id)).figures;

async function launchAndSign(episodes, options) {
  ({ app, sensor, fridge } = await launchFridgeDay(episodes, options));
  await signCheck(app, fridge.id);
}

async function logNextDay(episodes) {
  const from = getCurrentTime() + 300;
  skipTime(DAY_SECONDS);
  await sensor.insertRows(buildRows(from, getCurrentTime(), episodes));
}

async function signNextWeek() {
  for (let day = 0; day < 7; day++) {
    await logNextDay();
    await signCheck(app, fridge.id);
  }
}

const insertMissingRecords = () =>
  sensor.insertRows(buildRows(hoursAgo(12), hoursAgo(4) - 1, [FAILURE]));

describe.each([
  [
    "a backdated move",
    async () => {
      await launchAndSign();
      const spare = await addLogger(app, {
        name: "Spare",
        rows: buildRows(daysAgo(1), START_TIME, [FAILURE]),
      });
      await fridge.putSensor(spare, hoursAgo(12));
    },
  ],
  [
    "a backdated limit",
    async () => {
      await launchAndSign([FAILURE], { limits: { temperatureHigh: 8000 } });
      await fridge.setLimits({ temperatureHigh: 800 }, { from: daysAgo(1) });
    },
  ],
  [
    "a withdrawn span not in use",
    async () => {
      ({ app, sensor, fridge } = await launchFridgeDay([FAILURE]));
      await fridge.markNotInUse(hoursAgo(12), hoursAgo(4));
      await signCheck(app, fridge.id);
      await fridge.withdrawEntry({ type: "notInUse" });
    },
  ],
  [
    "the limits of another phone",
    async () => {
      const other = await launchFridgeDay([FAILURE]);
      await launchAndSign([FAILURE], { limits: undefined });
      await swapBackups(app, other.app);
    },
  ],
  [
    "a download that follows a later failure's check",
    async () => {
      await launchAndSign([MISSING_RECORDS]);
      await logNextDay([[hoursAgo(-2), hoursAgo(-3), 15]]);
      await signCheck(app, fridge.id);
      await insertMissingRecords();
    },
  ],
  [
    "a download that follows the check of a milder failure",
    async () => {
      await launchAndSign([MISSING_RECORDS, [hoursAgo(3), hoursAgo(2), 9]]);
      await insertMissingRecords();
    },
  ],
  [
    "a download a week of checks later",
    async () => {
      await launchAndSign([MISSING_RECORDS]);
      await signNextWeek();
      await insertMissingRecords();
    },
  ],
  [
    "the withdrawal of its check a week of checks later",
    async () => {
      await launchAndSign([[hoursAgo(12), Infinity, undefined]]);
      await sensor.insertRows(buildRows(hoursAgo(12), START_TIME, [FAILURE]));
      skipTime(300);
      await signCheck(app, fridge.id);
      await signNextWeek();
      await fridge.withdrawEntry({
        type: "check",
        enteredAt: START_TIME + 300,
      });
    },
  ],
])("an excursion in signed time that comes from %s", (_cause, addExcursion) => {
  beforeEach(addExcursion);

  test("is shown by the next check", async () => {
    expect(await readFigures()).toMatchObject({
      span: { from: hoursAgo(10) },
      temperature: { max: 1500 },
      status: "outOfRange",
    });
  });

  test("is shown only once", async () => {
    await signCheck(app, fridge.id);
    expect((await readFigures()).span.from).toBe(getCurrentTime() + 1);
  });
});

test("a signed excursion below a limit is not shown again", async () => {
  await launchAndSign([[hoursAgo(10), hoursAgo(8), -1]]);
  expect((await readFigures()).span.from).toBe(START_TIME + 1);
});

test("a signed excursion of humidity is not shown again", async () => {
  await launchAndSign([], { limits: { humidityHigh: 4000 } });
  expect((await readFigures()).span.from).toBe(START_TIME + 1);
});

test("a check does not reach back to a signed excursion that has worsened since", async () => {
  await launchAndSign([[hoursAgo(2), Infinity, 9]]);
  await logNextDay([[START_TIME, START_TIME + HOUR_SECONDS, 15]]);
  expect((await readFigures()).span.from).toBe(START_TIME + 1);
});

test("a check does not reach back to the time before the first check's", async () => {
  await launchAndSign();
  await sensor.insertRows(
    buildRows(daysAgo(9), daysAgo(8), [], { celsius: 15 }),
  );
  expect((await readFigures()).span.from).toBe(START_TIME + 1);
});
