import { HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildLogLines,
  importFile,
  previewFile,
} from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";

registerVirtualTime();

/** Hourly rows, of which three hold `cell`. */
const buildRowsWith = (cell) =>
  buildRows(hoursAgo(30), hoursAgo(1), [[hoursAgo(20), hoursAgo(17), cell]], {
    stepSeconds: HOUR_SECONDS,
  });

async function importRows(rows) {
  const app = await launchApp();
  const [{ placeId }] = await importFile(app, buildLogLines(rows), [
    { name: "Van" },
  ]);
  const van = accessPlace(app, placeId);
  await van.setLimits(FRIDGE_LIMITS);
  return { app, van };
}

test.each(["NaN", "---", ">70", "-127", ""])(
  "three hours of %p are not In range",
  async (cell) => {
    const { van } = await importRows(buildRowsWith(cell));
    expect((await van.readVerdict()).status).toBe("incomplete");
  },
);

test("failed readings are left out of the coverage", async () => {
  const { van } = await importRows(buildRowsWith("NaN"));
  expect((await van.readView()).coverage).toBeCloseTo(0.9);
});

test.each([
  ["an empty cell between two readings", [hoursAgo(10.5), "", 50]],
  ["a failure in the second of a reading", [hoursAgo(10), "NaN", 50]],
  ["a dash between two readings", [hoursAgo(10.1), "-", 50]],
  ["an empty cell after the last reading", [hoursAgo(0.1), "", 50]],
])("%s leaves no unknown time", async (_description, row) => {
  const { van } = await importRows([...buildRowsWith(5), row]);
  expect((await van.readVerdict()).status).toBe("inRange");
});

test("a failure does not overwrite a reading of an earlier batch", async () => {
  const rows = buildRows(daysAgo(40), daysAgo(1));
  const { van } = await importRows([...rows, [daysAgo(39), "NaN", 50]]);
  expect((await van.readVerdict()).status).toBe("inRange");
});

test("a file with failed readings is recognized the second time", async () => {
  const rows = buildRowsWith("NaN");
  const { app, van } = await importRows(rows);
  const { preview } = await previewFile(app, buildLogLines(rows));
  expect(Object.values(preview.earlierPlaceIds)).toEqual([van.id]);
});

test.each([
  ["a failure before the first reading", [hoursAgo(31), ">70", 50]],
  ["a failure after the last reading", [hoursAgo(0), ">70", 50]],
  ["a second temperature for one time", [hoursAgo(10), 12, 50]],
])("%s is not In range", async (_description, row) => {
  const { van } = await importRows([...buildRowsWith(5), row]);
  expect((await van.readVerdict()).status).toBe("incomplete");
});

test("a file that starts with a failure is recognized the second time", async () => {
  const rows = [[hoursAgo(31), "NaN", 50], ...buildRowsWith(5)];
  const { app, van } = await importRows(rows);
  const { preview } = await previewFile(app, buildLogLines(rows));
  expect(Object.values(preview.earlierPlaceIds)).toEqual([van.id]);
});

test("failed readings do not count as added records", async () => {
  const lines = buildLogLines(buildRowsWith("NaN"));
  expect(
    await importFile(await launchApp(), lines, [{ name: "Van" }]),
  ).toMatchObject([{ recordCount: 27, addedRecordCount: 27 }]);
});

test("a longer export that adds only failures adds nothing", async () => {
  const { app, van } = await importRows(buildRowsWith(5));
  const lines = buildLogLines([...buildRowsWith(5), [hoursAgo(0), "NaN", 50]]);
  expect(await importFile(app, lines, [van.id])).toMatchObject([
    { addedRecordCount: 0 },
  ]);
});

test("another logger's file shows an excursion during a long failure", async () => {
  const { app, van } = await importRows(
    buildRows(daysAgo(4), daysAgo(1), [[daysAgo(3), daysAgo(2), "NaN"]]),
  );
  const rows = buildRows(daysAgo(4), daysAgo(1), [
    [daysAgo(2.5), daysAgo(2.25), 12],
  ]);
  await importFile(app, buildLogLines(rows), [van.id]);
  expect((await van.readVerdict()).status).toBe("outOfRange");
});
