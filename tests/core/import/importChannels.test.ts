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
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";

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

test("new places with one name in two sites stay apart", async () => {
  await importFile(app, DEVICE_LINES, [
    { name: "A", site: "North" },
    { name: "A", site: "South" },
  ]);
  expect(getPlaces()).toMatchObject([{ site: "North" }, { site: "South" }]);
});

test("the outcome adds up the devices of one place", async () => {
  expect(
    await importFile(app, DEVICE_LINES, [{ name: "A" }, { name: "A" }]),
  ).toMatchObject([{ recordCount: 4, addedRecordCount: 4 }]);
});

describe("after both devices of a file were imported into one place", () => {
  let placeId;

  async function listSuggestedPlaces(lines, fileProperties) {
    const { preview } = await previewFile(app, lines, fileProperties);
    return Object.values(preview.earlierPlaceIds);
  }

  beforeEach(async () => {
    [{ placeId }] = await importFile(app, DEVICE_LINES, [
      { name: "A" },
      { name: "A" },
    ]);
  });

  test("that place is suggested for both", async () => {
    expect(await listSuggestedPlaces(DEVICE_LINES)).toEqual([placeId, placeId]);
  });

  test("it is not suggested for a file of another name", async () => {
    expect(
      await listSuggestedPlaces(DEVICE_LINES, { name: "other.csv" }),
    ).toEqual([undefined, undefined]);
  });

  test.each([
    [
      "another lowest value",
      DEVICE_LINES.with(1, "2026-12-20T10:00Z,Fridge,3"),
    ],
    [
      "another highest value",
      DEVICE_LINES.with(2, "2026-12-20T10:05Z,Fridge,6"),
    ],
    ["one more row", [...DEVICE_LINES, "2026-12-20T10:10Z,Fridge,5"]],
  ])(
    "it is not suggested for a device with %s",
    async (_description, lines) => {
      expect(await listSuggestedPlaces(lines)).toEqual([undefined, placeId]);
    },
  );

  test("it is not suggested for a device whose import was withdrawn", async () => {
    await accessPlace(app, placeId).withdrawEntry({ type: "import" });
    expect(await listSuggestedPlaces(DEVICE_LINES)).toEqual([
      undefined,
      placeId,
    ]);
  });
});
