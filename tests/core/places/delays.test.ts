import { range } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";

registerVirtualTime();

const buildDefrost = (from, minutes = 20) => [from, from + minutes * 60, 9];
const buildHourlyRuns = (count, firstHoursAgo) =>
  range(count).map((index) =>
    buildDefrost(hoursAgo(firstHoursAgo - index), 30),
  );

async function launchChiller(episodes) {
  const { app, sensor, fridge } = await launchFridge(episodes, {
    limits: undefined,
  });
  await fridge.setLimits(
    { temperatureHigh: 500 },
    { delays: { temperatureHigh: 1800 } },
  );
  return { app, sensor, chiller: fridge };
}

test.each([
  [30, 0],
  [35, 1],
])(
  "with a delay of 30 min, a run of %p min gives %p excursions",
  async (minutes, count) => {
    const { chiller } = await launchChiller([
      buildDefrost(hoursAgo(5), minutes),
    ]);
    expect(await chiller.readExcursions()).toHaveLength(count);
  },
);

test("defrosts are totalled, and only the failure needs a note", async () => {
  const defrosts = range(1, 37).map((index) =>
    buildDefrost(hoursAgo(6 * index)),
  );
  const { chiller } = await launchChiller([
    ...defrosts,
    [hoursAgo(4), hoursAgo(1), 12],
  ]);
  expect((await chiller.readVerdict()).excursionTotals).toMatchObject({
    excursionCount: 1,
    unnotedCount: 1,
    shortRunCount: 36,
    shortRunSeconds: 36 * 1200,
  });
});

test("short runs of exactly six times the delay in a day are no excursion", async () => {
  const { chiller } = await launchChiller(buildHourlyRuns(6, 10));
  expect(await chiller.readExcursions()).toEqual([]);
});

test("more are one excursion, whose length is their sum", async () => {
  const { chiller } = await launchChiller(buildHourlyRuns(7, 10));
  expect(await chiller.readExcursions()).toMatchObject([
    { runCount: 7, durationSeconds: 7 * 1800 },
  ]);
});

test("short runs on both sides of local midnight are not added up", async () => {
  const { chiller } = await launchChiller(buildHourlyRuns(7, 25));
  expect(await chiller.readExcursions()).toEqual([]);
});

test("a note on a day's short runs does not cover a failure between them", async () => {
  const { chiller } = await launchChiller([
    ...buildHourlyRuns(4, 15),
    [hoursAgo(10), hoursAgo(8), 12],
    ...buildHourlyRuns(4, 6),
  ]);
  await chiller.addNote((await chiller.readExcursions()).slice(0, 1));
  expect(
    await chiller.readExcursions(ALL_TIME, { isUnnotedOnly: true }),
  ).toMatchObject([{ peakValue: 1200, notes: [] }]);
});

describe("a day's sum of morning and evening runs", () => {
  const RUNS = [...buildHourlyRuns(4, 15), ...buildHourlyRuns(4, 6)];
  const BETWEEN_RUNS = { from: hoursAgo(11.5), to: hoursAgo(6) - 1 };

  test.each([
    ["none of them", "inRange", BETWEEN_RUNS],
    [
      "a morning run",
      "outOfRange",
      { ...BETWEEN_RUNS, from: BETWEEN_RUNS.from - 1 },
    ],
    [
      "an evening run",
      "outOfRange",
      { ...BETWEEN_RUNS, to: BETWEEN_RUNS.to + 1 },
    ],
  ])("leaves a period with %s %s", async (_name, status, period) => {
    const { chiller } = await launchChiller(RUNS);
    expect(await chiller.readVerdict(period)).toMatchObject({ status });
  });

  test("is not listed between them", async () => {
    const { chiller } = await launchChiller(RUNS);
    expect(await chiller.readExcursions(BETWEEN_RUNS)).toEqual([]);
  });

  test("is not said to have gone beside its note in a report between them", async () => {
    const { app, chiller } = await launchChiller(RUNS);
    await chiller.addNote(await chiller.readExcursions());
    const { text } = await printReport(app, { period: BETWEEN_RUNS });
    expect(text).not.toContain("no longer listed");
  });

  test("is noted with all the excursions of a period that starts between them", async () => {
    const { app, chiller } = await launchChiller([
      ...RUNS,
      [hoursAgo(10), hoursAgo(8), 12],
    ]);
    const summary = await app.facade.history.summarizeUnnoted(chiller.id, {
      ...ALL_TIME,
      from: BETWEEN_RUNS.from,
    });
    await app.facade.logbook.noteAllExcursions(chiller.id, summary, {
      text: "Door seal replaced",
    });
    expect(chiller.getOverview().unnotedExcursionCount).toBe(0);
  });
});

test("changing the delay during a run does not split it", async () => {
  const { chiller } = await launchChiller([buildDefrost(hoursAgo(5), 50)]);
  await chiller.setLimits(
    {},
    { delays: { temperatureHigh: 2400 }, from: hoursAgo(5) + 1500 },
  );
  expect(await chiller.readExcursions()).toMatchObject([
    { durationSeconds: 3000 },
  ]);
});

test("shortening the delay during a run makes it an excursion", async () => {
  const { chiller } = await launchChiller([buildDefrost(hoursAgo(5), 25)]);
  await chiller.setLimits(
    {},
    { delays: { temperatureHigh: 0 }, from: hoursAgo(5) + 300 },
  );
  expect(await chiller.readExcursions()).toMatchObject([
    { durationSeconds: 1500 },
  ]);
});

test("a later delay does not excuse earlier excursions", async () => {
  const { fridge } = await launchFridge([buildDefrost(hoursAgo(5))]);
  await fridge.setLimits({}, { delays: { temperatureHigh: 1800 } });
  expect(await fridge.readExcursions()).toHaveLength(1);
});

describe("a list of excursions", () => {
  const EPISODES = [
    [daysAgo(6), daysAgo(5), 9],
    [hoursAgo(30), hoursAgo(29), 20],
    buildDefrost(hoursAgo(5)),
  ];

  test("can put the worst first", async () => {
    const { fridge } = await launchFridge(EPISODES);
    const excursions = await fridge.readExcursions(ALL_TIME, {
      order: "longest",
    });
    expect(excursions.map(({ durationSeconds }) => durationSeconds)).toEqual([
      86_400, 3600, 1200,
    ]);
  });

  test("says which cross the period's edge", async () => {
    const { fridge } = await launchFridge(EPISODES);
    expect(
      await fridge.readExcursions({ from: daysAgo(5.5), to: hoursAgo(29.5) }),
    ).toMatchObject([
      { startsBeforeSpan: true, endsAfterSpan: false },
      { startsBeforeSpan: false, endsAfterSpan: true },
    ]);
  });

  test("names the longest and the farthest before all are noted", async () => {
    const { app, fridge } = await launchFridge(EPISODES);
    expect(
      await app.facade.history.summarizeUnnoted(fridge.id, ALL_TIME),
    ).toMatchObject({
      count: 3,
      longest: { durationSeconds: 86_400 },
      farthest: { peakValue: 2000 },
    });
  });
});

test("a day's sum stays one excursion while the next days are downloaded", async () => {
  const { sensor, chiller } = await launchChiller(buildHourlyRuns(7, 10));

  for (const day of range(3))
    await sensor.insertRows(buildRows(daysAgo(-day), daysAgo(-day - 1)));

  expect(await chiller.readExcursions()).toMatchObject([{ runCount: 7 }]);
});
