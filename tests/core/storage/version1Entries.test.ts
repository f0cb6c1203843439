import { NO_LIMITS } from "@/constants/limits";
import { HOUR_SECONDS } from "@/constants/time";
import { readTargetPage } from "@/service/database/places/noteTarget.queries";
import { readPlaceState } from "@/service/logbook/logbookStore";
import {
  mergeVersion1Notes,
  mergeVersion1Settings,
} from "@/service/migration/version1Entries";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  daysAgo,
  FRIDGE_LIMITS,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";

registerVirtualTime();

let app;
let sensor;
let fridge;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridgeDay([], {
    rows: [],
    limits: null,
  }));
});

const buildChange = (recordedAt, fields = {}) => ({
  ...NO_LIMITS,
  ...FRIDGE_LIMITS,
  recordedAtMs: recordedAt * 1000,
  effectiveFrom: recordedAt,
  source: "user",
  backdateReason: null,
  ...fields,
});
const BACKDATING = { effectiveFrom: daysAgo(8), backdateReason: "Audit" };

const mergeSettings = (changes, site = "") =>
  app.core.registry.updateSensors((sql) =>
    mergeVersion1Settings(sql, sensor.id, changes, site),
  );
const readEntries = async () =>
  (await readPlaceState(app.sql, fridge.id)).entries;

test.each([
  ["sensor", "adopted"],
  ["user", "undated"],
])("first limits from the %s become %s entries", async (source, start) => {
  await mergeSettings([buildChange(daysAgo(9), { source })]);
  const expected = { start, source, enteredAt: daysAgo(9) };
  expect(await readEntries()).toMatchObject([expected, expected]);
});

test.each([
  [{ temperatureHigh: 900 }, ["temperatureHigh"]],
  [{ temperatureHigh: 900, ...BACKDATING }, ["temperatureHigh"]],
  [BACKDATING, ["temperatureHigh", "temperatureLow"]],
  [{}, []],
])("a later change of %j has entries for %j", async (fields, expected) => {
  await mergeSettings([
    buildChange(daysAgo(9)),
    buildChange(daysAgo(2), fields),
  ]);
  const kinds = (await readEntries()).slice(2).map(({ kind }) => kind);
  expect(kinds.toSorted()).toEqual(expected);
});

test("a backdated change keeps its date and its reason", async () => {
  await mergeSettings([
    buildChange(daysAgo(9)),
    buildChange(daysAgo(2), { humidityHigh: 6000, ...BACKDATING }),
  ]);
  expect((await readEntries()).at(-1)).toMatchObject({
    start: "dated",
    from: daysAgo(8),
    reason: "Audit",
  });
});

describe("the phone's site name", () => {
  beforeEach(() => mergeSettings([], "Pharmacy"));

  test("is the site of a new sensor too", async () => {
    const { home } = await addLogger(app, { name: "Van" });
    expect(home.getOverview().site).toBe("Pharmacy");
  });

  test("is not listed as a change", async () => {
    expect(await fridge.readItems()).toEqual([]);
  });
});

describe("with limits of 8 °C nine days ago, and of 9 °C backdated two days ago", () => {
  beforeEach(() =>
    mergeSettings([
      buildChange(daysAgo(9)),
      buildChange(daysAgo(2), { temperatureHigh: 900, ...BACKDATING }),
    ]),
  );

  /** The note is about the hour before it was written. */
  function mergeNote(createdAt) {
    const note = {
      kind: "temperatureHigh",
      firstAt: createdAt - HOUR_SECONDS,
      lastAt: createdAt,
      createdAt,
      initials: "QA",
      text: "Door",
    };
    return app.core.registry.updateSensors((sql) =>
      mergeVersion1Notes(sql, sensor.id, [note]),
    );
  }

  test.each([
    [10, 800],
    [5, 800],
    [1, 900],
  ])(
    "a note of %p days ago is about the limit value %p",
    async (dayCount, limitValue) => {
      await mergeNote(daysAgo(dayCount));
      expect(await readTargetPage(app.sql, 0)).toMatchObject([{ limitValue }]);
    },
  );

  test("a note stands among the changes by its date", async () => {
    await mergeNote(daysAgo(5));
    expect((await fridge.readItems()).map(({ entry }) => entry.type)).toEqual([
      "limit",
      "note",
      "limit",
      "limit",
    ]);
  });
});
