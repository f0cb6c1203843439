import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { signCheck } from "@/tests/support/core/reportFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const AFTER_LAST_READING = daysAgo(1) + 1;
const TOO_WARM = { temperatureHigh: 600 };
const TOO_COLD = { temperatureLow: 400 };

let app;
let fridge;
let history;

beforeEach(async () => {
  const launched = await launchFridgeDay([], { rows: [] });
  ({ app, fridge } = launched);
  history = accessHistory(app.core, launched.sensor.id);
  await history.addSpotRows([
    [daysAgo(3), 7, null],
    [daysAgo(3) + 600, 7, null],
    [daysAgo(2), 3, null],
    [daysAgo(1), 7, null],
  ]);
});

const backdateLimits = (limits) =>
  fridge.setLimits(limits, { from: daysAgo(5) });

async function findStart() {
  return (await app.facade.history.readPendingCheck(fridge.id)).figures.span
    .from;
}

test.each([
  [TOO_WARM, daysAgo(3)],
  [TOO_COLD, daysAgo(2)],
  [{ ...TOO_COLD, ...TOO_WARM }, daysAgo(3)],
  [{ temperatureHigh: 700 }, AFTER_LAST_READING],
])(
  "backdating %j behind a check makes the next one reach back to %p",
  async (limits, expected) => {
    await signCheck(app, fridge.id);
    await backdateLimits(limits);
    expect(await findStart()).toBe(expected);
  },
);

test.each([TOO_WARM, TOO_COLD])(
  "readings beyond %j that a check has shown are not shown again",
  async (limits) => {
    await backdateLimits(limits);
    await signCheck(app, fridge.id);
    expect(await findStart()).toBe(AFTER_LAST_READING);
  },
);

test("a check that was too cold has not shown a warm reading that arrives later", async () => {
  await backdateLimits(TOO_COLD);
  await signCheck(app, fridge.id);
  await history.addSpotRows([[hoursAgo(30), 12, null]]);
  expect(await findStart()).toBe(hoursAgo(30));
});

test("a reading after the last check was not missed by it", async () => {
  await signCheck(app, fridge.id);
  skipTime(HOUR_SECONDS);
  await history.addSpotRows([[START_TIME + HOUR_SECONDS, 12, null]]);
  expect(await findStart()).toBe(AFTER_LAST_READING);
});

test("a check that lies five minutes ahead of the clock still counts", async () => {
  await signCheck(app, fridge.id);
  await backdateLimits(TOO_WARM);
  skipTime(-300);
  expect(await findStart()).toBe(daysAgo(3));
});

test("a reading that arrives several checks late is shown", async () => {
  for (let day = 1; day <= 3; day++) {
    skipTime(DAY_SECONDS);
    await history.addSpotRows([[daysAgo(-day), 5, null]]);
    await signCheck(app, fridge.id);
  }
  await history.addSpotRows([[hoursAgo(1), 12, null]]);
  expect(await findStart()).toBe(hoursAgo(1));
});

test.each([
  [TOO_WARM, 7.1, hoursAgo(30)],
  [TOO_WARM, 7, AFTER_LAST_READING],
  [TOO_COLD, 2.9, hoursAgo(30)],
  [TOO_COLD, 3, AFTER_LAST_READING],
])(
  "after a check of 3 to 7 °C against %j, a late reading of %p °C starts the next at %p",
  async (limits, celsius, expected) => {
    await backdateLimits(limits);
    await signCheck(app, fridge.id);
    await history.addSpotRows([[hoursAgo(30), celsius, null]]);
    expect(await findStart()).toBe(expected);
  },
);

test("a worse reading that arrived late is shown only once", async () => {
  await backdateLimits(TOO_WARM);
  await signCheck(app, fridge.id);
  await history.addSpotRows([[hoursAgo(30), 19, null]]);
  await signCheck(app, fridge.id);
  expect(await findStart()).toBe(AFTER_LAST_READING);
});

test("a worse peak that was signed for a later time does not hide a late reading", async () => {
  await signCheck(app, fridge.id);
  await history.addSpotRows([[hoursAgo(1), 19, null]]);
  await signCheck(app, fridge.id);
  await history.addSpotRows([[hoursAgo(30), 12, null]]);
  expect(await findStart()).toBe(hoursAgo(30));
});

test("a late reading above the signed highest but within the limits is not shown", async () => {
  await backdateLimits(TOO_COLD);
  await signCheck(app, fridge.id);
  await history.addSpotRows([[hoursAgo(30), 7.5, null]]);
  expect(await findStart()).toBe(AFTER_LAST_READING);
});
