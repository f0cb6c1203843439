import { range } from "d3-array";
import { ALL_TIME, DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import {
  createBackup,
  restoreText,
  swapBackups,
} from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridge,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { advanceTime, skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const WARM_HOUR = [hoursAgo(9), hoursAgo(8), 12];
const NOTE = { text: "Defrost", initials: "QA" };

test("a note on the wrong excursion can be withdrawn", async () => {
  const { fridge } = await launchFridge([WARM_HOUR]);
  await fridge.addNote(await fridge.readExcursions());
  await fridge.withdrawEntry({ type: "note" });
  expect(await fridge.readExcursions()).toMatchObject([
    { needsNote: true, notes: [] },
  ]);
});

test.each([
  [60, false],
  [65, true],
])(
  "an excursion that grows by %p min after its note needs another: %p",
  async (minutes, needsNote) => {
    const { sensor, fridge } = await launchFridge([
      [hoursAgo(1), START_TIME + 1, 12],
    ]);
    await fridge.addNote(await fridge.readExcursions());
    skipTime(DAY_SECONDS);
    await sensor.insertRows(
      buildRows(START_TIME + 300, START_TIME + minutes * 60, [], {
        celsius: 12,
      }),
    );
    expect(await fridge.readExcursions()).toMatchObject([
      { needsNote, notes: [{ text: "Door closed" }] },
    ]);
  },
);

test("an excursion that proves to have begun two hours earlier needs another note", async () => {
  const { sensor, fridge } = await launchFridge([
    [hoursAgo(11), hoursAgo(9), undefined],
    WARM_HOUR,
  ]);
  await fridge.addNote(await fridge.readExcursions());
  await sensor.insertRows(
    buildRows(hoursAgo(11), hoursAgo(9), [], { celsius: 12 }),
  );
  expect(await fridge.readExcursions()).toMatchObject([{ needsNote: true }]);
});

test("a note does not pass to the excursion of another limit value", async () => {
  const { fridge } = await launchFridge([WARM_HOUR]);
  await fridge.addNote(await fridge.readExcursions());
  await fridge.setLimits({ temperatureHigh: 700 }, { from: daysAgo(2) });
  expect(await fridge.readExcursions()).toMatchObject([
    { needsNote: true, notes: [] },
  ]);
});

describe("a note on an excursion", () => {
  async function launchNotedFridge() {
    const { app, fridge } = await launchFridge([
      [hoursAgo(30), hoursAgo(2), 21],
    ]);
    await fridge.addNote(await fridge.readExcursions(), "Logger on the desk");
    const rows = buildRows(daysAgo(2), START_TIME, [WARM_HOUR]);
    return { fridge, spare: await addLogger(app, { name: "Spare", rows }) };
  }

  test("does not pass to the excursion of a sensor whose move is backdated", async () => {
    const { fridge, spare } = await launchNotedFridge();
    await fridge.putSensor(spare, hoursAgo(29));
    expect(await fridge.readExcursions()).toMatchObject([
      { peakValue: 2100, needsNote: false },
      { peakValue: 1200, needsNote: true, notes: [] },
    ]);
  });

  test("returns with it when that move is withdrawn", async () => {
    const { fridge, spare } = await launchNotedFridge();
    await fridge.putSensor(spare, hoursAgo(30));
    await fridge.withdrawEntry({ type: "move" });
    expect(await fridge.readExcursions()).toMatchObject([
      { peakValue: 2100, needsNote: false },
    ]);
  });

  test("does not pass from a withdrawn file to the next", async () => {
    const { app, fridge } = await launchFridge([
      [hoursAgo(12), hoursAgo(4), undefined],
    ]);
    const importEpisode = (episode) =>
      importFile(
        app,
        buildLogLines(buildRows(hoursAgo(11), hoursAgo(5), [episode])),
        [fridge.id],
      );
    await importEpisode([hoursAgo(11), hoursAgo(5), 21]);
    await fridge.addNote(await fridge.readExcursions(), "Wrong file");
    await fridge.withdrawEntry({ type: "import" });
    await importEpisode(WARM_HOUR);
    expect(await fridge.readExcursions()).toMatchObject([
      { needsNote: true, notes: [] },
    ]);
  });
});

test("a gap can be noted", async () => {
  const { fridge } = await launchFridge([
    [hoursAgo(9), hoursAgo(5), undefined],
  ]);
  await fridge.addNote((await fridge.readVerdict()).reasons, "Battery changed");
  expect(await fridge.readVerdict()).toMatchObject({
    status: "incomplete",
    reasons: [{ type: "gap", notes: [{ text: "Battery changed" }] }],
  });
});

test("deleting a history deletes its notes and keeps the limits", async () => {
  const { app, sensor, fridge } = await launchFridge([WARM_HOUR]);
  await fridge.addNote(await fridge.readExcursions());
  await app.facade.sensors.deleteHistory(sensor.id);
  expect((await fridge.readItems()).map(({ entry }) => entry.type)).toEqual([
    "limit",
    "limit",
  ]);
});

test("deleting a replaced sensor's history leaves its notes in the place", async () => {
  const { app, sensor, fridge } = await launchFridge([WARM_HOUR]);
  await fridge.addNote(await fridge.readExcursions(), "40 doses destroyed");
  await fridge.putSensor(await addLogger(app, { name: "Spare" }), hoursAgo(1));
  await app.facade.sensors.deleteHistory(sensor.id);
  const report = await printReport(app, {
    placeIds: [fridge.id],
    period: { from: hoursAgo(10), to: hoursAgo(7) },
  });
  expect(report.text).toContain("40 doses destroyed");
});

describe("a year with 1,460 excursions", () => {
  const BACKDATE = {
    type: "limits",
    limits: { temperatureHigh: 1000 },
    from: daysAgo(200),
  };
  let app;
  let fridge;

  beforeEach(async () => {
    const rows = range(365 * 24).map((hour) => [
      hoursAgo(365 * 24 - hour),
      hour % 6 === 1 ? 9 : 5,
      50,
    ]);
    ({ app, fridge } = await launchFridge([], { rows }));
  });

  function failAfterCommits(commitCount) {
    let remainingCount = commitCount;
    app.sqlFaults.beforeStatement = (statement) => {
      if (statement === "COMMIT" && remainingCount-- <= 0)
        throw new Error("The process was killed");
    };
  }

  async function readOverviewAfterRestart() {
    const restarted = await app.restartApp();
    await advanceTime(1);
    return accessPlace(restarted, fridge.id).getOverview();
  }

  const noteAll = async () =>
    app.facade.logbook.noteAllExcursions(
      fridge.id,
      await app.facade.history.summarizeUnnoted(fridge.id, ALL_TIME),
      NOTE,
    );

  test("is noted with one entry", async () => {
    await noteAll();
    expect((await fridge.readItems())[0]).toMatchObject({
      entry: NOTE,
      subjects: { count: 1460 },
    });
  });

  test("is noted in full after a kill halfway", async () => {
    failAfterCommits(2);
    await expect(noteAll()).rejects.toThrow("killed");
    expect((await readOverviewAfterRestart()).unnotedExcursionCount).toBe(0);
  });

  test("shows no count while a backdated limit is being worked out", async () => {
    failAfterCommits(1);
    await fridge.applyChange(BACKDATE);
    expect([
      fridge.getOverview().unnotedExcursionCount,
      (await fridge.readView()).excursionTotals,
    ]).toEqual([null, null]);
  });

  test("has its verdict only once that is finished", async () => {
    await fridge.applyChange(BACKDATE);
    expect((await fridge.readVerdict()).excursionTotals.excursionCount).toBe(
      660,
    );
  });

  test("is worked out at the next start after a kill halfway", async () => {
    failAfterCommits(1);
    await fridge.applyChange(BACKDATE);
    expect((await readOverviewAfterRestart()).unnotedExcursionCount).toBe(660);
  });
});

test("a note for all is refused when an excursion has arrived since they were shown", async () => {
  const missingHour = [hoursAgo(20), hoursAgo(19), undefined];
  const { app, sensor, fridge } = await launchFridge([missingHour, WARM_HOUR]);
  const shown = await app.facade.history.summarizeUnnoted(fridge.id, ALL_TIME);
  await sensor.insertRows([[hoursAgo(20), 25, 50]]);

  await expect(
    app.facade.logbook.noteAllExcursions(fridge.id, shown, NOTE),
  ).rejects.toMatchObject({ code: "noteOutdated" });
});

test.each([
  ["the longest", 20, 9],
  ["the worst", 0.25, 25],
])(
  "a note for all is refused when an open excursion has since become %s",
  async (_name, hourCount, celsius) => {
    const { app, sensor, fridge } = await launchFridge([
      WARM_HOUR,
      [hoursAgo(0.25), START_TIME + 1, 9],
    ]);
    skipTime(DAY_SECONDS);
    const shown = await app.facade.history.summarizeUnnoted(
      fridge.id,
      ALL_TIME,
    );
    await sensor.insertRows(
      buildRows(START_TIME + 300, START_TIME + hourCount * HOUR_SECONDS, [], {
        celsius,
      }),
    );

    await expect(
      app.facade.logbook.noteAllExcursions(fridge.id, shown, NOTE),
    ).rejects.toMatchObject({ code: "noteOutdated" });
  },
);

test("an excursion lists its notes in the order of their entry", async () => {
  const { fridge } = await launchFridgeDay([WARM_HOUR]);
  const texts = [
    "Door open",
    "Door shut",
    "Maker called",
    "Stock held",
    "Stock released",
  ];
  for (const text of texts)
    await fridge.addNote(await fridge.readExcursions(), text);
  const [{ notes }] = await fridge.readExcursions();
  expect(notes.map(({ text }) => text)).toEqual(texts);
});

test("an excursion in an imported file can be noted", async () => {
  const { app, fridge } = await launchFridgeDay([], { rows: [] });
  const rows = buildRows(hoursAgo(10), hoursAgo(7), [WARM_HOUR]);
  await importFile(app, buildLogLines(rows), [fridge.id]);
  await fridge.addNote(await fridge.readExcursions());
  expect(await fridge.readExcursions()).toMatchObject([
    { needsNote: false, notes: [{ text: "Door closed" }] },
  ]);
});

test("a restored note covers an excursion that the phone already had", async () => {
  const { app, fridge } = await launchFridgeDay([WARM_HOUR]);
  const colleague = await launchFridgeDay([WARM_HOUR]);
  await swapBackups(app, colleague.app);
  await colleague.fridge.addNote(await colleague.fridge.readExcursions());
  await swapBackups(app, colleague.app);
  expect(fridge.getOverview().unnotedExcursionCount).toBe(0);
});

test("a note covers its excursion again once a restore brings the records back", async () => {
  const { app, sensor, fridge } = await launchFridgeDay([WARM_HOUR]);
  await fridge.addNote(await fridge.readExcursions());
  await fridge.removeSensor(sensor, hoursAgo(1));
  const backup = await createBackup(app);
  await app.facade.sensors.deleteHistory(sensor.id);
  await restoreText(app, backup);
  expect(await fridge.readExcursions()).toMatchObject([{ needsNote: false }]);
});

describe("a note for all", () => {
  let app;
  let fridge;

  beforeEach(async () => {
    ({ app, fridge } = await launchFridgeDay([
      [hoursAgo(20), hoursAgo(19), 12],
      WARM_HOUR,
    ]));
  });

  async function noteSpan(span) {
    const shown = await app.facade.history.summarizeUnnoted(fridge.id, span);
    await app.facade.logbook.noteAllExcursions(fridge.id, shown, NOTE);
  }

  test("leaves out an excursion before its period", async () => {
    await noteSpan({ from: hoursAgo(12), to: START_TIME });
    expect(await fridge.readExcursions()).toMatchObject([
      { notes: [] },
      { notes: [NOTE] },
    ]);
  });

  test("leaves out an excursion that has its own note", async () => {
    await fridge.addNote((await fridge.readExcursions()).slice(0, 1));
    await noteSpan(ALL_TIME);
    expect(await fridge.readExcursions()).toMatchObject([
      { notes: [{ text: "Door closed" }] },
      { notes: [NOTE] },
    ]);
  });

  test("that has failed is finished before the next verdict", async () => {
    app.sqlFaults.beforeStatement = (statement) => {
      if (statement.includes("INTO note_target"))
        throw new Error("Injected write failure");
    };
    await expect(noteSpan(ALL_TIME)).rejects.toThrow("Injected");
    app.sqlFaults.beforeStatement = undefined;
    expect((await fridge.readVerdict()).excursionTotals.unnotedCount).toBe(0);
  });

  test("resolves only when no excursion is left unnoted", async () => {
    await noteSpan(ALL_TIME);
    expect(fridge.getOverview().unnotedExcursionCount).toBe(0);
  });
});
