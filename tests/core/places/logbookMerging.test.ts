import { range } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { mergeLogbookLoss } from "@/service/logbook/logbookLoss";
import { appendEntries, mergeEntries } from "@/service/logbook/logbookStore";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  buildPlace,
  draftBackInUse,
  draftMove,
  draftNotInUse,
} from "@/tests/support/core/logbookDrafts";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { signCheck } from "@/tests/support/core/reportFixtures";
import {
  dumpTables,
  registerDevice,
} from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

let app;
let sensor;
let fridge;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridgeDay([
    [hoursAgo(9), hoursAgo(8), 12],
  ]));
});

const readEntryTypes = async (place) =>
  (await place.readItems()).map(({ entry }) => entry.type);

async function restoreOnNewPhone() {
  const other = await launchApp();
  await restoreText(other, await createBackup(app));
  return other;
}

/** Stores entries as a restore does. */
function mergeNotes(notes) {
  const entries = notes.map((note) => ({
    type: "note",
    placeId: fridge.id,
    enteredAt: START_TIME,
    text: "Defrost",
    ...note,
  }));
  return app.core.registry.updateSensors((sql) => mergeEntries(sql, entries));
}

test.each([[[5, 9]], [[9, 5]]])(
  "an entry that arrives with the sequences %j keeps the lower",
  async (sequences) => {
    for (const sequence of sequences) await mergeNotes([{ id: "a", sequence }]);
    expect((await fridge.readItems()).at(-1).entry).toMatchObject({
      id: "a",
      sequence: 5,
    });
  },
);

test("entries of one sequence that fill several lines of a backup are all restored", async () => {
  await mergeNotes(
    range(450).map((index) => ({ id: `note${index}`, sequence: 5 })),
  );
  const restored = accessPlace(await restoreOnNewPhone(), fridge.id);
  expect(await restored.readItems()).toEqual(await fridge.readItems());
});

test("a return to use at the very start of the span cancels it, whichever phone entered it", () => {
  const place = buildPlace([
    draftNotInUse(30),
    draftBackInUse(50),
    draftBackInUse(30),
  ]);
  expect(place.notInUseSpans).toEqual([]);
});

describe("the logbook of a place", () => {
  test("lists a name that was typed", async () => {
    await app.facade.places.renamePlace(fridge.id, "Vaccines");
    expect(await readEntryTypes(fridge)).toContain("name");
  });

  test("does not list a move between two other places", async () => {
    const room = await addLogger(app, { name: "Room" });
    await room.home.putSensor(
      await addLogger(app, { name: "Spare" }),
      START_TIME,
    );
    expect(await readEntryTypes(fridge)).not.toContain("move");
  });
});

describe("with a named site", () => {
  beforeEach(() => app.facade.places.renameSite("", "Pharmacy"));

  test("a restored place without a site stays in the unnamed one", async () => {
    const other = await launchApp();
    await addLogger(other, { name: "Van" });
    await restoreText(app, await createBackup(other));
    expect(app.getPlace("id of Van").site).toBe("");
  });

  test("a place's default site yields to the one that a colleague chose earlier", async () => {
    const other = await launchApp();
    const { home } = await addLogger(other, { name: "Van" });
    await other.facade.places.setSite([home.id], "Bakery");
    skipTime(HOUR_SECONDS);
    await addLogger(app, { name: "Van" });
    await restoreText(app, await createBackup(other));
    expect(app.getPlace("id of Van").site).toBe("Bakery");
  });

  test("new sensors still join it after the place that named it has left", async () => {
    await addLogger(app, { name: "Room" });
    await app.facade.places.setSite([fridge.id], "Bakery");
    const { home } = await addLogger(app, { name: "Van" });
    expect(home.getOverview().site).toBe("Pharmacy");
  });

  test("a place that a move creates joins it", async () => {
    const placeId = await fridge.putSensor(sensor, START_TIME, {
      destination: { name: "Van" },
    });
    expect(accessPlace(app, placeId).getOverview().site).toBe("Pharmacy");
  });

  test("a standby place joins it once it is named", async () => {
    await fridge.removeSensor(sensor, START_TIME);
    await app.facade.places.renamePlace(
      app.getPlace("id of Fridge").id,
      "Drawer",
    );
    expect(app.getPlace("id of Fridge").site).toBe("Pharmacy");
  });
});

describe("forgetting sensor 1", () => {
  test("leaves the entries of sensor 10", async () => {
    for (const index of range(2, 10))
      await registerDevice(app.core, `id ${index}`);
    const { home } = await addLogger(app, {
      name: "Tenth",
      limits: FRIDGE_LIMITS,
    });
    await app.facade.sensors.forgetSensor(sensor.id);
    expect(home.getOverview()).toMatchObject({
      sensorId: 10,
      limits: FRIDGE_LIMITS,
    });
  });

  test("deletes its checks and notes with its limits", async () => {
    await fridge.addNote(await fridge.readExcursions());
    await signCheck(app, fridge.id);
    await app.facade.sensors.forgetSensor(sensor.id);
    expect(await dumpTables(app.sql, ["logbook_entry", "note_target"])).toEqual(
      { logbook_entry: [], note_target: [] },
    );
  });
});

describe("lost logbook entries", () => {
  function mergeLoss(span, sensorIds = null) {
    return app.core.registry.updateSensors((sql) =>
      mergeLogbookLoss(sql, {
        ...span,
        installationId: "phone",
        sensorIds,
      }),
    );
  }

  test("of two recoveries are one reason, within the period", async () => {
    await mergeLoss({ from: 0, to: hoursAgo(4) });
    await mergeLoss({ from: 0, to: hoursAgo(3) });
    const { reasons } = await fridge.readVerdict({
      from: hoursAgo(6),
      to: START_TIME,
    });
    expect(reasons).toMatchObject([
      { type: "logbookLost", from: hoursAgo(6), to: hoursAgo(3) },
    ]);
  });

  test("are dated in a report by the latest recovery", async () => {
    await mergeLoss({ from: 0, to: hoursAgo(9) });
    await mergeLoss({ from: 0, to: hoursAgo(3) });
    const report = await fridge.readReport({
      from: hoursAgo(6),
      to: START_TIME,
    });
    expect(report.logbookLostAt).toBe(hoursAgo(3));
  });

  test("do not concern a report of a later period", async () => {
    await mergeLoss({ from: 0, to: hoursAgo(4) });
    expect(
      await fridge.readReport({ from: hoursAgo(3), to: START_TIME }),
    ).toMatchObject({
      verdict: { status: "inRange" },
      logbookLostAt: null,
    });
  });

  test("have a verdict that is on screen read again", async () => {
    const listener = jest.fn();
    app.facade.places.changes.addListener(listener);
    await mergeLoss({ from: 0, to: hoursAgo(4) });
    expect(listener.mock.calls).toEqual([[[fridge.id]]]);
  });

  test("follow their sensor into an older entry", async () => {
    const copy = await addLogger(app, { name: "Copy" });
    await mergeLoss({ from: 0, to: hoursAgo(4) }, [copy.id]);
    await registerDevice(app.core, "id of Copy", ["id of Fridge"]);
    await app.core.registry.finishJobs([sensor.id]);
    expect((await fridge.readVerdict()).reasons).toMatchObject([
      { type: "logbookLost" },
    ]);
  });

  test("concern a place of imported records on a second phone too", async () => {
    const [{ placeId }] = await importFile(
      app,
      buildLogLines(buildRows(hoursAgo(6), START_TIME)),
      [{ name: "Van" }],
    );
    await mergeLoss({ from: 0, to: hoursAgo(4) });
    const van = accessPlace(await restoreOnNewPhone(), placeId);
    expect((await van.readVerdict()).reasons).toMatchObject([
      { type: "logbookLost" },
    ]);
  });
});

test("a restore does not ask about a clock that is behind the backup too", async () => {
  const backup = await createBackup(app);
  skipTime(-DAY_SECONDS);
  app.files.pickFile = async () => createInputFile(Buffer.from(backup));
  expect((await app.facade.backups.pickBackup()).conflictingTime).toBeNull();
});

test("a colleague's entry from a date that was ahead yields without a question", async () => {
  const other = await restoreOnNewPhone();
  skipTime(365 * DAY_SECONDS);
  await other.facade.places.renamePlace(fridge.id, "Earlier name");
  skipTime(-364 * DAY_SECONDS);
  await app.facade.places.renamePlace(fridge.id, "Later name");
  await restoreText(app, await createBackup(other));
  expect(fridge.getOverview().name).toBe("Later name");
});

test("a note on uncertain times is restored as one", async () => {
  await fridge.addNote([
    { type: "uncertainTime", doubt: {}, from: hoursAgo(3), to: hoursAgo(2) },
  ]);
  const [note] = await accessPlace(
    await restoreOnNewPhone(),
    fridge.id,
  ).readItems();
  expect(note.subjects).toMatchObject({
    first: { kind: "uncertainTime", from: hoursAgo(3) },
  });
});

test("a note comes with its entry, although the older one has the same records and limits", async () => {
  const { home } = await addLogger(app, {
    name: "Copy",
    rows: buildRows(daysAgo(1), START_TIME, [[hoursAgo(9), hoursAgo(8), 12]]),
    limits: FRIDGE_LIMITS,
  });
  await home.addNote(await home.readExcursions());
  await registerDevice(app.core, "id of Copy", ["id of Fridge"]);
  await app.core.registry.finishJobs([sensor.id]);
  expect(fridge.getOverview().unnotedExcursionCount).toBe(0);
});

describe("a place cannot be deleted with its logbook", () => {
  test("if it is a sensor's own", () => {
    expect(fridge.getOverview().isDeletable).toBe(false);
  });

  test("while it holds a file", async () => {
    const [{ placeId }] = await importFile(
      app,
      buildLogLines([[START_TIME, 5, 50]]),
      [{ name: "Van" }],
    );
    expect(accessPlace(app, placeId).getOverview().isDeletable).toBe(false);
  });
});

test("no entry can name a sensor that is being merged away", async () => {
  const copy = await addLogger(app, { name: "Copy" });
  await registerDevice(app.core, "id of Copy", ["id of Fridge"]);
  await expect(
    app.core.registry.updateSensors((sql) =>
      appendEntries(sql, [draftMove(copy.id, fridge.id, START_TIME)]),
    ),
  ).rejects.toMatchObject({ code: "invalidEntry" });
});

test("deleted time is still named as deleted once its entry is merged", async () => {
  const period = { from: daysAgo(3), to: daysAgo(2) };
  const copy = await addLogger(app, {
    name: "Copy",
    rows: buildRows(period.from, period.to),
  });
  await app.facade.sensors.deleteHistory(copy.id);
  await registerDevice(app.core, "id of Copy", ["id of Fridge"]);
  await app.core.registry.finishJobs([sensor.id]);
  expect((await fridge.readVerdict(period)).reasons).toMatchObject([
    { type: "deleted", ...period },
  ]);
});
