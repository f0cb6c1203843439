import { registerVirtualTime } from "@/tests/support/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/importFixtures";
import {
  accessPlace,
  buildRows,
  daysAgo,
  hoursAgo,
} from "@/tests/support/placeFixtures";
import { launchApp } from "@/tests/support/testApp";

registerVirtualTime();

const DEVICE_LINES = [
  "Time,Sensor,Temperature (°C)",
  "2026-12-20T10:00Z,Fridge,4",
  "2026-12-20T10:05Z,Fridge,5",
  "2026-12-21T10:00Z,Freezer,-18",
  "2026-12-21T10:05Z,Freezer,-19",
];

let app;

beforeEach(async () => {
  app = await launchApp();
});

async function readStatistics({ placeId }) {
  return (await accessPlace(app, placeId).readView()).statistics;
}

const getPlaces = () => app.facade.places.current.getValue();

test("each device of a file goes into its own place", async () => {
  const places = await importFile(app, DEVICE_LINES, [
    { name: "A" },
    { name: "B" },
  ]);
  expect(await Promise.all(places.map(readStatistics))).toMatchObject([
    { temperature: { min: 400, max: 500 } },
    { temperature: { min: -1900, max: -1800 } },
  ]);
});

test("a device can be left out", async () => {
  await importFile(app, DEVICE_LINES, [null, { name: "B" }]);
  expect(getPlaces()).toMatchObject([{ name: "B", recordCount: 2 }]);
});

test("two devices can follow each other in one new place", async () => {
  await importFile(app, DEVICE_LINES, [{ name: "A" }, { name: "A" }]);
  expect(getPlaces()).toMatchObject([{ name: "A", recordCount: 4 }]);
});

test("a file with an open question is not imported", async () => {
  const lines = ["Time,Temperature", "2026-12-20T10:00Z,40"];
  await expect(importFile(app, lines, [{ name: "A" }])).rejects.toThrow(
    "questions=[unit]",
  );
});

test("rows that are dated in the future are not imported", async () => {
  const lines = buildLogLines([
    [hoursAgo(1), 5, 50],
    [hoursAgo(-1), 5, 50],
  ]);
  await importFile(app, lines, [{ name: "A" }]);
  expect(getPlaces()).toMatchObject([{ span: { to: hoursAgo(1) } }]);
});

test("a file of several batches gives the same statistics when it is newest first", async () => {
  const rows = buildRows(daysAgo(50), daysAgo(1), [
    [daysAgo(30), daysAgo(28), undefined],
    [daysAgo(20), daysAgo(19), 11],
  ]);
  const [ascending] = await importFile(app, buildLogLines(rows), [
    { name: "A" },
  ]);
  const [descending] = await importFile(app, buildLogLines(rows.toReversed()), [
    { name: "B" },
  ]);
  expect(await readStatistics(descending)).toEqual(
    await readStatistics(ascending),
  );
});
