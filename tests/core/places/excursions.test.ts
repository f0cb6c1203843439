import {
  launchWithHistory,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const END_TIME = START_TIME - 3600;
const FRIDGE_LIMITS = { temperatureLow: 200, temperatureHigh: 800 };
const NOTE = { text: "Door closed", initials: "QA" };

function launchFridge(temperatures) {
  return launchWithHistory({
    rows: buildLogFromTemperatures(temperatures, END_TIME),
    limits: FRIDGE_LIMITS,
  });
}

test("a reading equal to a limit is in range", async () => {
  expect(await (await launchFridge([2, 8, 5])).sensor.readExcursions()).toEqual(
    [],
  );
});

test("stored values are compared, not rounded ones", async () => {
  const { sensor } = await launchFridge([8.01, 5, 1.99, 5]);
  expect(await sensor.readExcursions()).toMatchObject([
    { kind: "temperatureHigh", peakValue: 801 },
    { kind: "temperatureLow", peakValue: 199 },
  ]);
});

test("the peak below a low limit is the lowest reading", async () => {
  expect(
    await (await launchFridge([1, -3, 0, 5])).sensor.readExcursions(),
  ).toMatchObject([{ peakValue: -300, readingCount: 3 }]);
});

test("the peak of an excursion that lasts for hours is its lowest reading", async () => {
  const { sensor } = await launchFridge(repeatValue(1, 60).with(30, -3));
  expect(await sensor.readExcursions()).toMatchObject([{ peakValue: -300 }]);
});

test("a reading at the moment of a change is judged by the new limits", async () => {
  const { sensor } = await launchFridge([5, 9]);
  await sensor.setLimits(
    { temperatureHigh: 1200 },
    { from: END_TIME, reason: "New stock" },
  );
  expect(await sensor.readExcursions()).toEqual([]);
});

test("limits that are already in force can be backdated", async () => {
  const { sensor } = await launchFridge([5, 9]);
  await sensor.setLimits({ temperatureHigh: 1200 });
  await sensor.setLimits(
    { temperatureHigh: 1200 },
    { from: END_TIME - 600, reason: "Entered late" },
  );
  expect(await sensor.readExcursions()).toEqual([]);
});

test("a gap ends an excursion", async () => {
  const { sensor } = await launchFridge([
    ...repeatValue(9, 20),
    ...repeatValue(undefined, 10),
    ...repeatValue(9, 20),
  ]);
  expect(await sensor.readExcursions()).toHaveLength(2);
});

test("an open excursion does not grow with the clock", async () => {
  const { sensor } = await launchFridge([5, 5, 9]);
  skipTime(86_400);
  expect(await sensor.readExcursions()).toMatchObject([
    { isOpen: true, firstAt: END_TIME, endAt: END_TIME + 300 },
  ]);
});

test("widening a limit leaves past excursions as they were", async () => {
  const { sensor } = await launchFridge([5, 9, 5]);
  await sensor.setLimits({ temperatureHigh: 1200 });
  expect(await sensor.readExcursions()).toMatchObject([{ limitValue: 800 }]);
});

test("the first limits apply to earlier records, even after a time without limits", async () => {
  const { sensor } = await launchWithHistory({
    rows: buildLogFromTemperatures([5, 9, 5], END_TIME),
    limits: {},
  });
  await sensor.setLimits(FRIDGE_LIMITS);
  expect(await sensor.readExcursions()).toHaveLength(1);
});

test("backdated limits apply from their date only", async () => {
  const { sensor } = await launchFridge([9, 5, 9, 5]);
  await sensor.setLimits(
    { temperatureHigh: 1200 },
    { from: END_TIME - 600, reason: "Product changed" },
  );
  expect(await sensor.readExcursions()).toMatchObject([
    { firstAt: END_TIME - 900 },
  ]);
});

test("a note lowers the unnoted count", async () => {
  const { app, sensor } = await launchFridge([9, 5, 9, 5, 1, 5]);
  await app.core.logbook.addNote(
    sensor.placeId,
    (await sensor.readExcursions()).slice(0, 2),
    NOTE,
  );
  expect(sensor.getPlace().unnotedExcursionCount).toBe(1);
});

test("a note survives a download that lengthens its excursion", async () => {
  const { app, sensor } = await launchFridge([5, 9]);
  await app.core.logbook.addNote(
    sensor.placeId,
    await sensor.readExcursions(),
    NOTE,
  );
  await sensor.insertRows([[END_TIME + 300, 10, 50]]);
  expect(await sensor.readExcursions()).toMatchObject([
    { readingCount: 2, notes: [NOTE] },
  ]);
});

test("both notes survive a download that joins two excursions", async () => {
  const { app, sensor } = await launchFridge([
    ...repeatValue(9, 20),
    ...repeatValue(undefined, 10),
    ...repeatValue(9, 20),
  ]);
  const [first, second] = await sensor.readExcursions();
  await app.core.logbook.addNote(sensor.placeId, [first], NOTE);
  await app.core.logbook.addNote(sensor.placeId, [second], {
    ...NOTE,
    text: "Stock moved",
  });
  await sensor.insertRows(
    buildLogFromTemperatures(repeatValue(9, 50), END_TIME),
  );
  expect(await sensor.readExcursions()).toMatchObject([
    { readingCount: 50, notes: [NOTE, { text: "Stock moved" }] },
  ]);
});

test("setting limits on a history within them reads no records", async () => {
  const { app, sensor } = await launchWithHistory({
    rows: buildLogFromTemperatures(repeatValue(5, 10_000), END_TIME),
  });
  const statements = [];
  app.sqlFaults.beforeStatement = (statement) => statements.push(statement);
  await sensor.setLimits(FRIDGE_LIMITS);
  expect(
    statements.filter(
      (statement) => /FROM record/.test(statement) && !/LIMIT/.test(statement),
    ),
  ).toEqual([]);
});
