import { range } from "d3-array";
import { ALL_TIME, HOUR_SECONDS } from "@/constants/time";
import { chooseWindow } from "@/service/excursions/detectRuns";
import { isMixedBucket } from "@/service/excursions/limitRuns";
import { readPlaceState } from "@/service/logbook/logbookStore";
import { readPlaceHistory } from "@/service/placeHistory/placeSources";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const FAILURE = [hoursAgo(9), hoursAgo(3), 12];
/** 12:20 UTC. */
const MIDDLE_TIME = hoursAgo(6) - 1800;

async function readExcursionSpans(place) {
  return (await place.readExcursions()).map(({ firstAt, endAt }) => [
    firstAt,
    endAt,
  ]);
}

/** Returns episodes of one reading each, an hour apart, all on the last local day. */
function buildSpikes(temperatures) {
  return temperatures.map((celsius, index) => [
    hoursAgo(12 - index),
    hoursAgo(12 - index) + 1,
    celsius,
  ]);
}

describe("six hours beyond the limit", () => {
  test("are one excursion, which peaks at the first of its equal readings", async () => {
    const { fridge } = await launchFridgeDay([FAILURE]);
    expect(await fridge.readExcursions()).toMatchObject([
      {
        lastAt: hoursAgo(3) - 300,
        durationSeconds: 6 * HOUR_SECONDS,
        readingCount: 72,
        peakAt: hoursAgo(9),
        isOpen: false,
      },
    ]);
  });

  test.each([
    ["missing values", null],
    ["a short gap", undefined],
    ["readings in range", 5],
  ])("are split by %s within an hour", async (_description, celsius) => {
    const episodes = [[MIDDLE_TIME, MIDDLE_TIME + 1200, celsius], FAILURE];
    const { fridge } = await launchFridgeDay(episodes);
    expect(await readExcursionSpans(fridge)).toEqual([
      [hoursAgo(9), MIDDLE_TIME],
      [MIDDLE_TIME + 1200, hoursAgo(3)],
    ]);
  });

  test("are split where the limit's value changes", async () => {
    const { fridge } = await launchFridgeDay([FAILURE]);
    await fridge.setLimits({ temperatureHigh: 900 }, { from: MIDDLE_TIME });
    expect(await fridge.readExcursions()).toMatchObject([
      { limitValue: 800, endAt: MIDDLE_TIME },
      { limitValue: 900, firstAt: MIDDLE_TIME },
    ]);
  });

  test("add only their time within the span to its total", async () => {
    const { fridge } = await launchFridgeDay([FAILURE]);
    const view = await fridge.readView({
      from: hoursAgo(7),
      to: hoursAgo(6) - 1,
    });
    expect(view.excursionTotals).toMatchObject({
      excursionCount: 1,
      secondsBeyond: { temperatureHigh: HOUR_SECONDS, temperatureLow: 0 },
    });
  });

  test("do not cross a span from their first reading to their last", async () => {
    const { fridge } = await launchFridgeDay([FAILURE]);
    expect(
      await fridge.readExcursions({ from: hoursAgo(9), to: hoursAgo(3) - 300 }),
    ).toMatchObject([{ startsBeforeSpan: false, endsAfterSpan: false }]);
  });

  test("list their notes oldest first", async () => {
    const { fridge } = await launchFridgeDay([FAILURE]);
    const texts = range(5).map((index) => `Note ${index}`);
    for (const text of texts)
      await fridge.addNote(await fridge.readExcursions(), text);
    const [{ notes }] = await fridge.readExcursions();
    expect(notes.map(({ text }) => text)).toEqual(texts);
  });
});

test("a humidity excursion is split by records that have only a temperature", async () => {
  const rows = buildRows(hoursAgo(9), hoursAgo(3)).map(([time, celsius]) => [
    time,
    celsius,
    time >= MIDDLE_TIME && time < MIDDLE_TIME + 1200 ? null : 90,
  ]);
  const { fridge } = await launchFridgeDay([], { rows });
  await fridge.setLimits({ humidityHigh: 8000 }, { from: daysAgo(1) });
  expect(await fridge.readExcursions()).toMatchObject([
    { endAt: MIDDLE_TIME },
    { firstAt: MIDDLE_TIME + 1200 },
  ]);
});

test("an excursion at the end of a replaced sensor's log is not open", async () => {
  const rows = buildRows(hoursAgo(12), hoursAgo(5), [FAILURE]);
  const { app, fridge } = await launchFridgeDay([], { rows });
  await fridge.putSensor(await addLogger(app, { name: "Spare" }), hoursAgo(4));
  expect(await fridge.readExcursions()).toMatchObject([{ isOpen: false }]);
});

describe("the summary of the excursions without a note", () => {
  let fridge;
  let summarizeUnnoted;

  beforeEach(async () => {
    const launched = await launchFridgeDay(buildSpikes([9, 10, 20]));
    ({ fridge } = launched);
    summarizeUnnoted = () =>
      launched.app.facade.history.summarizeUnnoted(fridge.id, ALL_TIME);
  });

  test("leaves out a noted one", async () => {
    await fridge.addNote((await fridge.readExcursions()).slice(2));
    expect(await summarizeUnnoted()).toMatchObject({
      count: 2,
      farthest: { peakValue: 1000 },
      span: { to: hoursAgo(11) },
    });
  });

  test("is null when all are noted", async () => {
    await fridge.addNote(await fridge.readExcursions());
    expect(await summarizeUnnoted()).toBeNull();
  });
});

describe("eight runs in a day, each as long as the delay", () => {
  const DELAY_CHANGE = {
    type: "limits",
    limits: {},
    delays: { temperatureHigh: 300, temperatureLow: 300 },
    from: daysAgo(1),
  };

  async function launchWithSpikes(temperatures = Array(8).fill(12)) {
    return (await launchFridgeDay(buildSpikes(temperatures))).fridge;
  }

  test("are predicted to become one excursion", async () => {
    const fridge = await launchWithSpikes();
    expect(await fridge.previewChange(DELAY_CHANGE)).toMatchObject({
      addedCount: 0,
      removedCount: 7,
    });
  });

  test("count their time once, and not as short runs", async () => {
    const fridge = await launchWithSpikes();
    await fridge.applyChange(DELAY_CHANGE);
    expect((await fridge.readView()).excursionTotals).toMatchObject({
      excursionCount: 1,
      shortRunCount: 0,
      secondsBeyond: { temperatureHigh: 2400 },
    });
  });

  test("are not added up when half are too cold", async () => {
    const fridge = await launchWithSpikes([12, 0, 12, 0, 12, 0, 12, 0]);
    await fridge.applyChange(DELAY_CHANGE);
    expect(await fridge.readExcursions()).toEqual([]);
  });

  test.each([
    ["limit", { temperatureHigh: 900 }, {}],
    ["delay", {}, { temperatureHigh: 310 }],
  ])(
    "are not added up when half have another %s",
    async (_name, limits, delays) => {
      const fridge = await launchWithSpikes();
      await fridge.applyChange(DELAY_CHANGE);
      await fridge.setLimits(limits, { delays, from: hoursAgo(8) });
      expect(await fridge.readExcursions()).toEqual([]);
    },
  );
});

describe("the preview of a change", () => {
  test("counts a split excursion as one more", async () => {
    const { fridge } = await launchFridgeDay([FAILURE]);
    expect(
      await fridge.previewChange({
        type: "notInUse",
        from: hoursAgo(7),
        to: hoursAgo(6),
      }),
    ).toMatchObject({ addedCount: 1, removedCount: 0 });
  });

  test("counts two joined excursions as one fewer", async () => {
    const { fridge } = await launchFridgeDay([
      [hoursAgo(7), hoursAgo(6), 7],
      FAILURE,
    ]);
    expect(
      await fridge.previewChange({
        type: "limits",
        limits: { temperatureHigh: 600 },
        from: daysAgo(1),
      }),
    ).toMatchObject({ addedCount: 0, removedCount: 1 });
  });

  test.each([12, 2])(
    "does not offset an excursion that goes with one that comes %p hours ago",
    async (hourCount) => {
      const { app, fridge } = await launchFridgeDay([FAILURE]);
      const rows = buildRows(daysAgo(1), START_TIME, [
        [hoursAgo(hourCount), hoursAgo(hourCount - 1), 12],
      ]);
      const { id } = await addLogger(app, { name: "Spare", rows });
      expect(
        await fridge.previewChange({
          type: "move",
          sensorId: id,
          destination: fridge.id,
          from: daysAgo(1),
        }),
      ).toMatchObject({ addedCount: 1, removedCount: 1 });
    },
  );
});

describe("an excursion that is longer than one search window", () => {
  let fridge;

  beforeEach(async () => {
    const rows = buildRows(
      daysAgo(130),
      START_TIME,
      [[daysAgo(120), daysAgo(10), 12]],
      { stepSeconds: 6 * HOUR_SECONDS },
    );
    ({ fridge } = await launchFridgeDay([], { rows }));
  });

  test("is found whole", async () => {
    expect(await readExcursionSpans(fridge)).toEqual([
      [daysAgo(120), daysAgo(10)],
    ]);
  });

  test("keeps both ends when a day in its middle is not in use", async () => {
    await fridge.markNotInUse(daysAgo(60), daysAgo(59) - 1);
    expect(await readExcursionSpans(fridge)).toEqual([
      [daysAgo(120), daysAgo(60)],
      [daysAgo(59), daysAgo(10)],
    ]);
  });

  test.each([
    [
      0,
      0,
      { type: "limits", limits: { temperatureHigh: 900 }, from: daysAgo(130) },
    ],
    [
      0,
      1,
      { type: "limits", limits: { temperatureHigh: 1500 }, from: daysAgo(130) },
    ],
    [1, 0, { type: "notInUse", from: daysAgo(60), to: daysAgo(59) }],
  ])(
    "is counted once: %p come and %p go with %j",
    async (addedCount, removedCount, change) => {
      expect(await fridge.previewChange(change)).toMatchObject({
        addedCount,
        removedCount,
      });
    },
  );
});

test.each([
  [5, ALL_TIME.to],
  [12, Date.parse("2027-01-05T23:59:59Z") / 1000],
])(
  "with a daily peak of %p °C in six days of minutes, the first search window ends at %p",
  async (celsius, expectedEnd) => {
    const peaks = range(1, 7).map((dayCount) => [
      daysAgo(dayCount),
      daysAgo(dayCount) + 1,
      celsius,
    ]);
    const rows = buildRows(daysAgo(6), START_TIME, peaks, { stepSeconds: 60 });
    const { app, fridge } = await launchFridgeDay([], { rows });
    const place = await readPlaceHistory(
      app.sql,
      await readPlaceState(app.sql, fridge.id),
      ALL_TIME,
    );
    expect((await chooseWindow(app.sql, place, ALL_TIME)).to).toBe(expectedEnd);
  },
);

test.each([
  [{ from: 0, to: 99 }, false],
  [{ from: 0, to: 100 }, true],
  [{ from: 100, to: 200 }, false],
  [{ from: 200, to: 300 }, true],
  [{ from: 201, to: 300 }, false],
])(
  "under a limit in %j, warm records from 100 to 200 must be read singly: %p",
  (span, expected) => {
    const bucket = {
      firstAt: 100,
      lastAt: 200,
      recordCount: 2,
      innerGapCount: 0,
      temperature: { count: 2, min: 900, max: 1000 },
    };
    expect(
      isMixedBucket(bucket, { ...span, kind: "temperatureHigh", value: 800 }),
    ).toBe(expected);
  },
);
