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

test.each(["NaN", "---", ">70", "-127"])(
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
  ["a failure before the first reading", [hoursAgo(31), "NaN", 50]],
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
