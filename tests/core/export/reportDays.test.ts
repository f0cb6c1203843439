import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildRows,
  daysAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport, signCheck } from "@/tests/support/core/reportFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";
import {
  getCurrentTime,
  getLocalDaySpan,
  splitIntoLocalDays,
} from "@/utils/time/timeSpan";

registerVirtualTime();

/** Takes a date and time of 2027 in Berlin. The tests start on Thursday 7 January. */
const parseTime = (text) => Date.parse(`2027-${text}+01:00`) / 1000;

let app;
let sensor;
let fridge;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridgeDay([], {
    rows: buildRows(daysAgo(2), START_TIME, [], { stepSeconds: HOUR_SECONDS }),
  }));
});

async function logDays(dayCount, values = {}) {
  const from = getCurrentTime() + HOUR_SECONDS;
  skipTime(dayCount * DAY_SECONDS);
  await sensor.insertRows(
    buildRows(from, getCurrentTime(), [], {
      ...values,
      stepSeconds: HOUR_SECONDS,
    }),
  );
}

/** Signs now, and again after each of `dayCounts`. */
async function signChecks(...dayCounts) {
  await signCheck(app, fridge.id);
  for (const dayCount of dayCounts) {
    await logDays(dayCount);
    await signCheck(app, fridge.id);
  }
}

/** Resolves to the row of a report that covers only that day. */
async function readDay(date) {
  const { days } = await fridge.readReport(
    getLocalDaySpan(parseTime(`${date}T12:00`)),
  );
  return days[0];
}

describe("no check is missed", () => {
  test("at a place that was never checked", async () => {
    expect((await readDay("01-06")).isCheckMissed).toBe(false);
  });

  test("before the first check", async () => {
    await signChecks();
    expect((await readDay("01-06")).isCheckMissed).toBe(false);
  });

  test("on a day that has not ended", async () => {
    await signChecks();
    await logDays(1);
    expect((await readDay("01-08")).isCheckMissed).toBe(false);
  });
});

test.each([
  ["00:00", false],
  ["00:01", true],
])(
  "a Friday that is not in use from %s misses its check: %p",
  async (time, expected) => {
    await signChecks(4);
    await fridge.markNotInUse(
      parseTime(`01-08T${time}`),
      parseTime("01-09T00:00"),
    );
    expect((await readDay("01-08")).isCheckMissed).toBe(expected);
  },
);

describe("a weekend day without a check", () => {
  const MISSED = { isCheckMissed: true, coveringCheckAt: undefined };

  test.each(["01-09", "01-10"])(
    "on %s refers to Monday's, also when the report ends before that",
    async (date) => {
      await signChecks(4);
      expect(await readDay(date)).toMatchObject({
        isCheckMissed: false,
        coveringCheckAt: parseTime("01-11T19:50"),
      });
    },
  );

  test("is missed if that weekday was checked four weeks before", async () => {
    await signChecks(2, 30);
    expect(await readDay("02-06")).toMatchObject(MISSED);
  });

  test("is covered if that weekday was last checked five weeks before", async () => {
    await signChecks(2, 37);
    expect((await readDay("02-13")).coveringCheckAt).toBe(
      parseTime("02-15T19:50"),
    );
  });

  test.each([
    [6, false],
    [7, true],
  ])(
    "is missed if the check after Thursday's comes %p days later: %p",
    async (dayCount, expected) => {
      await signChecks(dayCount);
      expect((await readDay("01-09")).isCheckMissed).toBe(expected);
    },
  );

  test.each([
    [3, 50],
    [7, 50],
    [5, 60],
  ])(
    "is missed if its record of %p °C and %p percent arrived after Monday's check",
    async (celsius, humidity) => {
      await signChecks(4);
      await sensor.insertRows([[parseTime("01-09T12:00"), celsius, humidity]]);
      expect(await readDay("01-09")).toMatchObject(MISSED);
    },
  );

  test("is missed if the figures of Monday's check start within it", async () => {
    await signChecks(2, 2);
    await fridge.withdrawEntry({ enteredAt: parseTime("01-09T19:50") });
    expect(await readDay("01-09")).toMatchObject(MISSED);
  });

  test("is covered by figures that are wider than its own", async () => {
    await signChecks();
    await sensor.insertRows([
      [START_TIME + 600, 3, 50],
      [START_TIME + 1200, 7, 50],
    ]);
    await logDays(4);
    await signChecks();
    expect((await readDay("01-09")).isCheckMissed).toBe(false);
  });

  test("is covered although its records have no humidity", async () => {
    await signChecks();
    await logDays(4, { humidity: null });
    await signChecks();
    expect((await readDay("01-09")).isCheckMissed).toBe(false);
  });

  test("is missed if it has no record", async () => {
    await signChecks();
    skipTime(4 * DAY_SECONDS);
    await signChecks();
    expect(await readDay("01-09")).toMatchObject(MISSED);
  });

  test("is missed if it has only a spot reading", async () => {
    await signChecks();
    skipTime(4 * DAY_SECONDS);
    await accessHistory(app.core, sensor.id).addSpotRows([
      [parseTime("01-09T12:00"), 5, 50],
    ]);
    await signChecks();
    expect(await readDay("01-09")).toMatchObject(MISSED);
  });
});

test.each([
  [7, false],
  [8, true],
])(
  "a check %p days after the last one prints its start date: %p",
  async (dayCount, expected) => {
    await signChecks(dayCount);
    const { text } = await printReport(app, { period: "24h" });
    expect(text.includes("Since 7 Jan 2027")).toBe(expected);
  },
);

test.each([
  ["01-05T00:00", [true, true, false]],
  ["01-05T00:05", [true, true, true]],
])(
  "an excursion from 3 January until %s marks the days %j",
  async (end, expected) => {
    const period = {
      from: parseTime("01-03T00:00"),
      to: parseTime("01-05T12:00"),
    };
    await sensor.insertRows(
      buildRows(period.from, period.to, [
        [parseTime("01-03T23:55"), parseTime(end), 12],
      ]),
    );
    const { days } = await fridge.readReport(period);
    expect(days.map(({ hasExcursion }) => hasExcursion)).toEqual(expected);
  },
);

test.each([
  [100, []],
  [101, [600, ...Array(9).fill(300)]],
])(
  "a report of %p excursions puts those of %j s first",
  async (count, expected) => {
    const temperatures = [9, ...repeatValue([9, 5], count).flat()];
    await sensor.insertRows(buildLogFromTemperatures(temperatures, daysAgo(3)));
    const { longestExcursions } = await fridge.readReport();
    expect(
      longestExcursions.map(({ durationSeconds }) => durationSeconds),
    ).toEqual(expected);
  },
);

test("a report of 200 days has each day once, from the first record on", async () => {
  skipTime(200 * DAY_SECONDS);
  const to = getCurrentTime();
  const { days } = await fridge.readReport({ from: daysAgo(30), to });
  expect(days.map(({ span }) => span)).toEqual(
    splitIntoLocalDays({ from: parseTime("01-05T00:00"), to }),
  );
});

test("a short excursion does not end the marks of a longer one around it", async () => {
  await fridge.setLimits({ humidityHigh: 4000 });
  await sensor.insertRows([[parseTime("01-06T12:00"), 12, 50]]);
  const { days } = await fridge.readReport();
  expect(days.map(({ hasExcursion }) => hasExcursion)).toEqual([
    true,
    true,
    true,
  ]);
});

test("only a day that is wholly out of use is marked so", async () => {
  await fridge.markNotInUse(parseTime("01-06T00:00"), parseTime("01-07T12:00"));
  const { days } = await fridge.readReport();
  expect(days.map(({ isInUse }) => isInUse)).toEqual([true, false, true]);
});
