import { range } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { signCheck } from "@/tests/support/core/reportFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

/** The first check is signed before these records arrive. */
const MISSING_RECORDS = [hoursAgo(12), hoursAgo(4), undefined];

let app;
let sensor;
let fridge;

async function launchPlace(episodes = [], options = {}) {
  ({ app, sensor, fridge } = await launchFridgeDay(episodes, options));
}

const readCheck = () => app.facade.history.readPendingCheck(fridge.id);
const readCheckStart = async () => (await readCheck()).figures.span.from;

const setDelay = (seconds) =>
  fridge.setLimits(
    {},
    { delays: { temperatureHigh: seconds }, from: daysAgo(2) },
  );

const insertMissingRecords = (episodes, values = {}) =>
  sensor.insertRows(buildRows(hoursAgo(12), hoursAgo(4) - 1, episodes, values));

/** Returns single readings of 15 °C, ten minutes apart. */
const buildSpikes = (count) =>
  range(count).map((index) => [
    hoursAgo(10) + index * 600,
    hoursAgo(10) + index * 600 + 1,
    15,
  ]);

describe("when records arrive for signed time, the next check", () => {
  test("reaches back to a freeze that is colder than the signed lowest", async () => {
    await launchPlace([MISSING_RECORDS, [hoursAgo(3), hoursAgo(2), 1]]);
    await signCheck(app, fridge.id);
    await insertMissingRecords([[hoursAgo(10), hoursAgo(9), -5]]);
    expect(await readCheckStart()).toBe(hoursAgo(10));
  });

  test.each([10, 90])(
    "reaches back to a humidity of %p that the signed figures leave out",
    async (humidity) => {
      await launchPlace([MISSING_RECORDS, [hoursAgo(3), hoursAgo(2), 15]], {
        limits: { ...FRIDGE_LIMITS, humidityLow: 2000, humidityHigh: 8000 },
      });
      await signCheck(app, fridge.id);
      await insertMissingRecords([], { humidity });
      expect(await readCheckStart()).toBe(hoursAgo(12));
    },
  );

  test("does not reach back to a peak within figures that were signed as out of range", async () => {
    await launchPlace([MISSING_RECORDS, [hoursAgo(3), hoursAgo(2), 15]]);
    await signCheck(app, fridge.id);
    await insertMissingRecords([[hoursAgo(10), hoursAgo(9), 9]]);
    expect(await readCheckStart()).toBe(START_TIME + 1);
  });

  test("reaches back although a check of earlier time had a worse peak", async () => {
    await launchPlace([[hoursAgo(3), hoursAgo(2), 15]]);
    await signCheck(app, fridge.id);
    skipTime(DAY_SECONDS);
    await sensor.insertRows(buildRows(hoursAgo(-20), hoursAgo(-24)));
    await signCheck(app, fridge.id);
    await sensor.insertRows(
      buildRows(hoursAgo(-5), hoursAgo(-6), [], { celsius: 9 }),
    );
    expect(await readCheckStart()).toBe(hoursAgo(-5));
  });

  test.each([
    ["does not reach back to runs within the delay", 6, START_TIME + 1],
    ["reaches back to short runs that add up to an excursion", 7, hoursAgo(10)],
  ])("%s", async (_rule, runCount, expected) => {
    await launchPlace([MISSING_RECORDS]);
    await setDelay(300);
    await signCheck(app, fridge.id);
    await insertMissingRecords(buildSpikes(runCount));
    expect(await readCheckStart()).toBe(expected);
  });

  test.each([
    [11, 11],
    [8, 10],
  ])(
    "given a spot reading of %p hours ago and an excursion of 10, reaches back %p hours",
    async (spotHours, expectedHours) => {
      await launchPlace([MISSING_RECORDS]);
      await signCheck(app, fridge.id);
      await insertMissingRecords([[hoursAgo(10), hoursAgo(9), 15]]);
      await accessHistory(app.core, sensor.id).addSpotRows([
        [hoursAgo(spotHours), 12, null],
      ]);
      expect(await readCheckStart()).toBe(hoursAgo(expectedHours));
    },
  );
});

describe("beside a place with an excursion", () => {
  let other;

  beforeEach(async () => {
    await launchPlace();
    other = await addLogger(app, {
      name: "Other",
      rows: buildRows(hoursAgo(2), hoursAgo(1), [], { celsius: 15 }),
      limits: FRIDGE_LIMITS,
    });
  });

  test("that place's check covers nothing here", async () => {
    await signCheck(app, other.home.id);
    expect(await readCheckStart()).toBe(daysAgo(1));
  });

  test("that place's check is not this one's last", async () => {
    await signCheck(app, other.home.id);
    await fridge.setLimits({ temperatureHigh: 700 });
    expect(fridge.getOverview().lastCheckedAt).toBeNull();
  });

  test("a check does not reach back to that excursion", async () => {
    await signCheck(app, fridge.id);
    expect(await readCheckStart()).toBe(START_TIME + 1);
  });
});

test.each([
  [300, START_TIME - 299],
  [301, daysAgo(1)],
])(
  "after a check that lies %p s ahead of the clock, the next starts at %p",
  async (seconds, expected) => {
    await launchPlace();
    await signCheck(app, fridge.id);
    skipTime(-seconds);
    expect(await readCheckStart()).toBe(expected);
  },
);

test("a check covers no record that is dated after its signature", async () => {
  await launchPlace();
  skipTime(-HOUR_SECONDS);
  await signCheck(app, fridge.id);
  expect(await readCheckStart()).toBe(hoursAgo(1) + 1);
});

test("a check in the second of the last one does not end before it starts", async () => {
  await launchPlace();
  await signCheck(app, fridge.id);
  expect((await readCheck()).figures.span).toEqual({
    from: START_TIME + 1,
    to: START_TIME + 1,
  });
});

describe("a check's longest excursions", () => {
  const readKinds = async () =>
    (await readCheck()).longestExcursions.map(({ kind }) => kind);

  test("leave out a run within the delay", async () => {
    await launchPlace(buildSpikes(1));
    await setDelay(300);
    expect(await readKinds()).toEqual([]);
  });

  test("leave out one that the last check has shown", async () => {
    await launchPlace(buildSpikes(1));
    await signCheck(app, fridge.id);
    expect(await readKinds()).toEqual([]);
  });

  test("start with the longest, whatever its limit", async () => {
    await launchPlace([...buildSpikes(1), [hoursAgo(3), hoursAgo(2), 1]]);
    expect(await readKinds()).toEqual(["temperatureLow", "temperatureHigh"]);
  });
});

describe("an hour after a check, the time of the last check", () => {
  beforeEach(async () => {
    await launchPlace();
    await signCheck(app, fridge.id);
    skipTime(HOUR_SECONDS);
  });

  test("moves to a second one", async () => {
    await signCheck(app, fridge.id);
    expect(fridge.getOverview().lastCheckedAt).toBe(START_TIME + HOUR_SECONDS);
  });

  test("stays when the place is signed as not read", async () => {
    await app.facade.logbook.signChecks(
      [{ placeId: fridge.id, figures: null }],
      "AB",
    );
    expect(fridge.getOverview().lastCheckedAt).toBe(START_TIME);
  });

  test("is gone once that check is withdrawn", async () => {
    await fridge.withdrawEntry({ type: "check" });
    expect(fridge.getOverview().lastCheckedAt).toBeNull();
  });
});

test("a check without initials is refused", async () => {
  await launchPlace();
  await expect(
    app.facade.logbook.signChecks([{ placeId: fridge.id, figures: null }], " "),
  ).rejects.toMatchObject({ code: "invalidEntry" });
});

test("a check that reached back past an earlier one has shown that time's spot readings", async () => {
  await launchPlace([], { rows: [] });
  const { addSpotRows } = accessHistory(app.core, sensor.id);
  const arrivals = [
    [
      [hoursAgo(9), 5, null],
      [START_TIME, 5, null],
    ],
    [[START_TIME + HOUR_SECONDS, 12, null]],
    [[hoursAgo(5), 12, null]],
  ];
  for (const rows of arrivals) {
    await addSpotRows(rows);
    await signCheck(app, fridge.id);
    skipTime(HOUR_SECONDS);
  }
  expect(await readCheckStart()).toBe(START_TIME + HOUR_SECONDS + 1);
});
