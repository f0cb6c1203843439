import { ALL_TIME, HOUR_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { signCheck } from "@/tests/support/core/reportFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const CALIBRATION = {
  serialNumber: "A-1",
  certificateNumber: "",
  calibratedAt: null,
  dueAt: null,
};

let app;
let sensor;
let fridge;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridgeDay(
    [[hoursAgo(10), hoursAgo(8), undefined]],
    { limits: undefined },
  ));
});

async function readEntryTypes(place, span = ALL_TIME, filter = {}) {
  const items = await app.facade.logbook.readItems(place.id, span, filter);
  return items.map(({ entry }) => entry.type);
}

const noteGap = async () =>
  fridge.addNote((await fridge.readVerdict()).reasons);
const getHourSpan = (from) => ({ from, to: from + HOUR_SECONDS - 1 });

test.each([
  [{}, ["check", "notInUse", "note"]],
  [{ maxCount: 2 }, ["check", "notInUse"]],
])("the filter %j lists %j", async (filter, expected) => {
  await noteGap();
  await fridge.markNotInUse(hoursAgo(3), hoursAgo(2));
  await signCheck(app, fridge.id);
  expect(await readEntryTypes(fridge, ALL_TIME, filter)).toEqual(expected);
});

test.each([
  ["that it is about", ["notInUse"], hoursAgo(3)],
  ["of its entry", ["notInUse"], START_TIME],
  ["of its withdrawal", ["notInUse"], hoursAgo(-2)],
  ["in between", [], hoursAgo(-1)],
])(
  "for a withdrawn entry, the hour %s lists %j",
  async (_description, expected, from) => {
    await fridge.markNotInUse(hoursAgo(3), hoursAgo(2));
    skipTime(2 * HOUR_SECONDS);
    await fridge.withdrawEntry({ type: "notInUse" });
    expect(await readEntryTypes(fridge, getHourSpan(from))).toEqual(expected);
  },
);

test("a note has the span of what it is about", async () => {
  await noteGap();
  expect(await fridge.readItems(getHourSpan(hoursAgo(9)))).toMatchObject([
    {
      span: { from: hoursAgo(10), to: hoursAgo(8) - 1 },
      subjects: { count: 1 },
    },
  ]);
});

test("a move is listed in each place that it touches", async () => {
  const spare = await addLogger(app, { name: "Spare" });
  await fridge.putSensor(spare, hoursAgo(1));
  const standby = app.core.placeRegistry.getPlaceOfSensor(sensor.id);
  expect([
    await readEntryTypes(fridge),
    await readEntryTypes(spare.home),
    await readEntryTypes(standby),
  ]).toEqual([["move"], ["move"], ["move"]]);
});

test("a calibration is listed where its sensor is, and not where it was", async () => {
  const spare = await addLogger(app, { name: "Spare" });
  await fridge.putSensor(spare, hoursAgo(1));
  await app.facade.logbook.recordCalibration(spare.id, CALIBRATION);
  expect([
    await readEntryTypes(fridge),
    await readEntryTypes(spare.home),
  ]).toEqual([["calibration", "move"], ["move"]]);
});

test("another sensor's calibration is not listed", async () => {
  const spare = await addLogger(app, { name: "Spare" });
  await app.facade.logbook.recordCalibration(spare.id, CALIBRATION);
  expect(await readEntryTypes(fridge)).toEqual([]);
});

test("an entry has its time, and its trimmed initials and reason", async () => {
  await app.facade.logbook.recordCalibration(sensor.id, CALIBRATION, {
    initials: " AB ",
    reason: " Due ",
  });
  expect(await fridge.readItems()).toMatchObject([
    { entry: { enteredAt: START_TIME, initials: "AB", reason: "Due" } },
  ]);
});

test("an entry that a restore would refuse is not stored", async () => {
  await expect(fridge.markNotInUse(-1)).rejects.toMatchObject({
    code: "invalidEntry",
  });
});

test("deleting a history keeps its notes withdrawn against an older backup", async () => {
  await noteGap();
  const backup = await createBackup(app);
  await fridge.withdrawEntry({ type: "note" });
  await app.facade.sensors.deleteHistory(sensor.id);
  await restoreText(app, backup);
  expect(await fridge.readItems()).toMatchObject([
    { entry: { type: "note" }, isWithdrawn: true },
  ]);
});
