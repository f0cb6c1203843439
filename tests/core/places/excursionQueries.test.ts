import { range } from "d3-array";
import { ALL_TIME, HOUR_SECONDS } from "@/constants/time";
import {
  markPlaceChanged,
  writeStaleSpans,
} from "@/service/database/places/placeOverview.queries";
import { writeSetting } from "@/service/database/setting.queries";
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
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const WARM_HOUR = [hoursAgo(9), hoursAgo(8), 12];
/** The start of 7 January in Berlin, an hour before that of the UTC day. */
const LOCAL_MIDNIGHT = Date.parse("2027-01-06T23:00Z") / 1000;

/** Returns single readings of 12 °C, twenty minutes apart. */
const buildSpikes = (from, count) =>
  range(count).map((index) => [
    from + index * 1200,
    from + index * 1200 + 1,
    12,
  ]);

async function launchWithDelay(episodes, delaySeconds) {
  const launched = await launchFridgeDay([], {
    rows: buildRows(daysAgo(4), START_TIME, episodes),
    limits: undefined,
  });
  await launched.fridge.setLimits(FRIDGE_LIMITS, {
    delays: { temperatureHigh: delaySeconds },
  });
  return launched;
}

test.each([
  ["newest", [9500, -1000, 1200, 900]],
  ["oldest", [900, 1200, -1000, 9500]],
  ["longest", [900, -1000, 1200, 9500]],
  ["farthest", [-1000, 1200, 900, 9500]],
])(
  "in the order %p, the excursions have the peaks %j",
  async (order, expected) => {
    const rows = buildRows(daysAgo(1), START_TIME, [
      [hoursAgo(15), hoursAgo(12), 9],
      WARM_HOUR,
      [hoursAgo(5), hoursAgo(4), -10],
    ]).with(-1, [START_TIME, 5, 95]);
    const { fridge } = await launchFridgeDay([], {
      rows,
      limits: { ...FRIDGE_LIMITS, humidityHigh: 6000 },
    });
    const excursions = await fridge.readExcursions(ALL_TIME, { order });
    expect(excursions.map(({ peakValue }) => peakValue)).toEqual(expected);
  },
);

test.each([
  [0, "outOfRange"],
  [1, "inRange"],
])(
  "a period that ends %p s before an excursion starts is %s",
  async (seconds, expected) => {
    const { fridge } = await launchFridgeDay([WARM_HOUR]);
    const period = { from: hoursAgo(12), to: hoursAgo(9) - seconds };
    expect((await fridge.readVerdict(period)).status).toBe(expected);
  },
);

describe("short runs", () => {
  test.each([
    [6, "inRange"],
    [7, "outOfRange"],
  ])(
    "%p of which last as long as the delay leave a period %s",
    async (runCount, expected) => {
      const { fridge } = await launchWithDelay(
        buildSpikes(hoursAgo(9), runCount),
        300,
      );
      expect((await fridge.readVerdict()).status).toBe(expected);
    },
  );

  test.each([
    [6, 0],
    [7, 7],
  ])(
    "%p of which last as long as the delay have %p bands on the chart",
    async (runCount, bandCount) => {
      const { fridge } = await launchWithDelay(
        buildSpikes(hoursAgo(9), runCount),
        300,
      );
      const { excursionBands } = await fridge.readView({
        from: hoursAgo(12),
        to: START_TIME,
      });
      expect(excursionBands.map(({ from, to }) => to - from)).toEqual(
        Array(bandCount).fill(300),
      );
    },
  );

  test.each([
    [12, false],
    [13, true],
  ])(
    "whose noted sum grows by %p runs of five minutes need another note: %p",
    async (runCount, needsNote) => {
      const { sensor, fridge } = await launchWithDelay(
        [...buildSpikes(hoursAgo(9), 7), [hoursAgo(6), Infinity, undefined]],
        300,
      );
      await fridge.addNote(await fridge.readExcursions());
      await sensor.insertRows(
        buildRows(hoursAgo(6), START_TIME, buildSpikes(hoursAgo(6), runCount)),
      );
      expect(await fridge.readExcursions()).toMatchObject([{ needsNote }]);
    },
  );

  test("around a period do not count in it, although another limit's lie inside", async () => {
    const coldSpikes = buildSpikes(hoursAgo(9), 7).map((spike) =>
      spike.with(2, -1),
    );
    const { fridge } = await launchFridgeDay(
      [
        ...buildSpikes(hoursAgo(12), 4),
        ...coldSpikes,
        ...buildSpikes(hoursAgo(5), 4),
      ],
      { limits: undefined },
    );
    await fridge.setLimits(FRIDGE_LIMITS, {
      delays: { temperatureLow: 300, temperatureHigh: 300 },
    });
    expect(
      await fridge.readExcursions({ from: hoursAgo(10), to: hoursAgo(6) }),
    ).toMatchObject([{ kind: "temperatureLow" }]);
  });

  test("are summed again at a start in another time zone", async () => {
    const { app, fridge } = await launchWithDelay(
      buildSpikes(hoursAgo(9), 7),
      300,
    );
    await writeSetting(app.sql, "excursionTimeZone", "Pacific/Auckland");
    // Midnight in Auckland divides these runs.
    await app.sql.executeScript(
      "DELETE FROM limit_run WHERE role = 'sum'; UPDATE limit_run SET role = 'short'",
    );
    const restarted = accessPlace(await app.restartApp(), fridge.id);
    expect((await restarted.readVerdict()).status).toBe("outOfRange");
  });
});

describe.each([
  [
    "a day's sum that starts before the UTC day",
    buildSpikes(LOCAL_MIDNIGHT, 7),
  ],
  ["an excursion of three days", [[daysAgo(3.5), daysAgo(0.5), 12]]],
  [
    "a warm and a cold excursion across midnights",
    [
      [daysAgo(3), daysAgo(2.5), 12],
      [daysAgo(2), daysAgo(1.5), 0],
    ],
  ],
  [
    "an excursion whose last reading starts a UTC day",
    [[LOCAL_MIDNIGHT, LOCAL_MIDNIGHT + HOUR_SECONDS + 1, 12]],
  ],
])("%s", (_description, episodes) => {
  test("keeps its totals when any one day is worked out again", async () => {
    const { app, fridge } = await launchWithDelay(episodes, 300);
    const expected = await fridge.readVerdict();
    for (const time of range(5).map(daysAgo)) {
      await app.core.registry.updateSensors(async (sql) => {
        await writeStaleSpans(sql, fridge.id, [{ from: time, to: time }]);
        await markPlaceChanged(sql, fridge.id);
      });
      expect(await fridge.readVerdict()).toEqual(expected);
    }
  });
});

test("a run is judged by the delay that applied at its start", async () => {
  const { fridge } = await launchWithDelay([WARM_HOUR], 300);
  await fridge.setLimits(
    {},
    { delays: { temperatureHigh: 2 * HOUR_SECONDS }, from: hoursAgo(8.5) },
  );
  expect((await fridge.readVerdict()).status).toBe("outOfRange");
});

describe("a note", () => {
  const listNoteCounts = async (place) =>
    (await place.readExcursions()).map(({ notes }) => notes.length);

  test("covers neither the excursion before its own nor the one after", async () => {
    const { fridge } = await launchFridgeDay([
      [hoursAgo(20), hoursAgo(15), 12],
      ...buildSpikes(hoursAgo(9), 3),
    ]);
    const [long, , middle] = await fridge.readExcursions();
    await fridge.addNote([long, middle]);
    expect(await listNoteCounts(fridge)).toEqual([1, 0, 1, 0]);
  });

  test("does not cover an equal excursion of another place", async () => {
    const { app, fridge } = await launchFridgeDay([
      WARM_HOUR,
      [hoursAgo(3), hoursAgo(2), 12],
    ]);
    const { home } = await addLogger(app, {
      name: "Other",
      rows: buildRows(daysAgo(1), START_TIME, [WARM_HOUR]),
      limits: FRIDGE_LIMITS,
    });
    await home.addNote(await home.readExcursions());
    await fridge.addNote((await fridge.readExcursions()).slice(1));
    expect(await fridge.readExcursions()).toMatchObject([
      { needsNote: true },
      { needsNote: false },
    ]);
  });

  test("does not cover the other quantity's excursion beyond an equal value", async () => {
    const { fridge } = await launchFridgeDay([], {
      rows: [[START_TIME, 45, 50]],
      limits: { temperatureHigh: 4000, humidityHigh: 4000 },
    });
    await fridge.addNote((await fridge.readExcursions()).slice(1));
    expect(await listNoteCounts(fridge)).toEqual([0, 1]);
  });

  test("counts again once it is reinstated", async () => {
    const { fridge } = await launchFridgeDay([WARM_HOUR]);
    await fridge.addNote(await fridge.readExcursions());
    await fridge.withdrawEntry({ type: "note" });
    const [{ withdrawals }] = await fridge.readItems();
    await fridge.applyChange({
      type: "withdrawal",
      entryId: withdrawals[0].id,
    });
    expect(fridge.getOverview().unnotedExcursionCount).toBe(0);
  });

  test("without text is refused", async () => {
    const { fridge } = await launchFridgeDay([WARM_HOUR]);
    await expect(
      fridge.addNote(await fridge.readExcursions(), " "),
    ).rejects.toMatchObject({ code: "invalidEntry" });
  });

  test("for all excursions leaves out one that began after they were counted", async () => {
    const { app, sensor, fridge } = await launchFridgeDay([WARM_HOUR]);
    const summary = await app.facade.history.summarizeUnnoted(
      fridge.id,
      ALL_TIME,
    );
    await sensor.insertRows([[START_TIME + 300, 12, 50]]);
    await app.facade.logbook.noteAllExcursions(fridge.id, summary, {
      text: "Defrost",
    });
    expect(await listNoteCounts(fridge)).toEqual([1, 0]);
  });

  test("on uncertain times does not explain a gap of that time", async () => {
    const { fridge } = await launchFridgeDay([
      [hoursAgo(9), hoursAgo(5), undefined],
    ]);
    await fridge.addNote([
      { type: "uncertainTime", doubt: {}, from: hoursAgo(9), to: hoursAgo(5) },
    ]);
    expect((await fridge.readVerdict()).reasons).toMatchObject([
      { type: "gap", notes: [] },
    ]);
  });
});
