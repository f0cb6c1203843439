import { LIMIT_PRESETS, NO_LIMITS } from "@/constants/limits";
import { DAY_SECONDS } from "@/constants/time";
import { adoptSensorLimits } from "@/service/places/limitEntries";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  ADOPTED,
  buildPlace,
  draftLimit,
  draftWithdrawal,
  LOW,
} from "@/tests/support/core/logbookDrafts";
import {
  addLogger,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { START_TIME } from "@/tests/support/virtualTime";
import { requiresReason } from "@/utils/place/requiresReason";

registerVirtualTime();

test("the presets have their documented limits and delays", () => {
  expect(
    LIMIT_PRESETS.map(
      ({ id, temperatureLow, temperatureHigh, delaySeconds }) => [
        id,
        temperatureLow,
        temperatureHigh,
        delaySeconds,
      ],
    ),
  ).toEqual([
    ["medicineFridge", 200, 800, 0],
    ["pharmacyFreezer", -2500, -1000, 0],
    ["vaccineFreezer", -5000, -1500, 0],
    ["ultraLowFreezer", -9000, -6000, 0],
    ["chilledFood", null, 500, 1800],
    ["frozenFood", null, -1800, 3600],
    ["room", 1500, 2500, 0],
  ]);
});

test.each([
  [{ type: "limits" }, false],
  [{ type: "backInUse" }, false],
  [{ type: "limits", from: 0 }, true],
  [{ type: "move" }, true],
  [{ type: "removal" }, true],
  [{ type: "notInUse" }, true],
  [{ type: "review" }, true],
  [{ type: "withdrawal" }, true],
])("the change %j needs a reason: %p", (change, expected) => {
  expect(requiresReason(change)).toBe(expected);
});

describe("on a place", () => {
  let fridge;

  beforeEach(async () => {
    ({ fridge } = await launchFridgeDay([], { rows: [[hoursAgo(5), 5, 50]] }));
  });

  test.each([
    [{ type: "limits", limits: { temperatureHigh: 15_001 } }],
    [{ type: "limits", limits: { humidityHigh: 10_001 } }],
    [
      {
        type: "limits",
        limits: {},
        delays: { temperatureHigh: DAY_SECONDS + 1 },
      },
    ],
    [{ type: "notInUse", from: 20, to: 19 }],
    [{ type: "withdrawal", entryId: "unknown" }],
  ])("the change %j is refused", async (change) => {
    await expect(fridge.applyChange(change)).rejects.toMatchObject({
      code: "invalidEntry",
    });
  });

  test("the widest limits and the longest delay are accepted", async () => {
    const limits = { temperatureLow: -10_000, temperatureHigh: 15_000 };
    const delays = { temperatureHigh: DAY_SECONDS };
    await fridge.setLimits(limits, { delays });
    expect(fridge.getOverview()).toMatchObject({ limits, delays });
  });

  test("a new value keeps its limit's delay", async () => {
    await fridge.setLimits({}, { delays: { temperatureHigh: 600 } });
    await fridge.setLimits({ temperatureHigh: 700 });
    expect(fridge.getOverview().delays).toMatchObject({
      temperatureLow: 0,
      temperatureHigh: 600,
    });
  });

  test("saving the limits in force adds no entry", async () => {
    const expected = await fridge.readItems();
    await fridge.setLimits(fridge.getOverview().limits);
    expect(await fridge.readItems()).toEqual(expected);
  });

  test("backdating without a change is recorded for all limits that are set", async () => {
    await fridge.setLimits(fridge.getOverview().limits, { from: daysAgo(1) });
    const entries = (await fridge.readItems()).map(({ entry }) => entry);
    expect(entries.filter(({ start }) => start === "dated")).toMatchObject([
      { value: 800 },
      { value: 200 },
    ]);
  });

  test("backdating one limit's delay leaves the other limit's start", async () => {
    await fridge.setLimits({ temperatureLow: 600 });
    await fridge.setLimits(fridge.getOverview().limits, {
      delays: { temperatureHigh: 600 },
      from: daysAgo(1),
    });
    expect(await fridge.readExcursions()).toEqual([]);
  });

  test("a later value applies from now, and not from the last download", async () => {
    await fridge.setLimits({ temperatureHigh: 1200 });
    expect((await fridge.readItems())[0].span.from).toBe(START_TIME);
  });
});

describe("the limits that a sensor holds", () => {
  const SENSOR_LIMITS = { ...NO_LIMITS, temperatureHigh: 3000 };
  let app;
  let sensor;
  let fridge;

  beforeEach(async () => {
    ({ app, sensor, fridge } = await launchFridgeDay([], {
      rows: [],
      limits: { temperatureHigh: 800 },
    }));
    await storeAlarms(sensor, SENSOR_LIMITS);
  });

  function storeAlarms({ id }, alarms) {
    return app.core.registry.updateProfile(id, { settings: { alarms } });
  }

  const adoptLimits = () =>
    app.core.registry.updateSensors((sql) =>
      adoptSensorLimits(sql, sensor.id, SENSOR_LIMITS),
    );

  test("are not taken by its standby place", async () => {
    await fridge.removeSensor(sensor, START_TIME);
    await adoptLimits();
    expect(app.core.placeRegistry.getPlaceOfSensor(sensor.id)).toMatchObject({
      limits: NO_LIMITS,
      conflictingSensorLimits: null,
    });
  });

  test("are no conflict when they equal the place's", async () => {
    await fridge.setLimits(SENSOR_LIMITS);
    expect(fridge.getOverview().conflictingSensorLimits).toBeNull();
  });

  test("add no entry where the place's limit was withdrawn", async () => {
    await fridge.withdrawEntry({ value: 800 });
    await adoptLimits();
    expect(await fridge.readItems()).toMatchObject([{ entry: { value: 800 } }]);
  });

  describe("after the place's were kept, are asked about again", () => {
    const getConflict = () => fridge.getOverview().conflictingSensorLimits;

    beforeEach(() =>
      app.facade.places.resolveLimitConflict(fridge.id, "place"),
    );

    test("when they change", async () => {
      await storeAlarms(sensor, NO_LIMITS);
      expect(getConflict()).toEqual(NO_LIMITS);
    });

    test("when the place's change", async () => {
      await fridge.setLimits({ temperatureHigh: 700 });
      expect(getConflict()).toEqual(SENSOR_LIMITS);
    });

    test("when another sensor holds the same", async () => {
      const spare = await addLogger(app, { name: "Spare" });
      await storeAlarms(spare, SENSOR_LIMITS);
      await fridge.putSensor(spare, START_TIME);
      expect(getConflict()).toEqual(SENSOR_LIMITS);
    });

    test("when that choice is withdrawn", async () => {
      await fridge.withdrawEntry({ type: "limitsKept" });
      expect(getConflict()).toEqual(SENSOR_LIMITS);
    });
  });
});

test.each([
  [
    "withdrawing an ignored limit of another value leaves the place's",
    [draftLimit(8, 10), draftLimit(9, 20, ADOPTED), draftWithdrawal(1)],
    [8],
  ],
  [
    "withdrawing a copy withdraws the latest value of its limit",
    [
      draftLimit(7, 10),
      draftLimit(8, 20),
      draftLimit(8, 30, ADOPTED),
      draftWithdrawal(2),
    ],
    [7],
  ],
  [
    "an equal value of the other limit is no copy",
    [draftLimit(8, 10, LOW), draftLimit(8, 20, ADOPTED), draftWithdrawal(1)],
    [8],
  ],
  [
    "a third phone's copy stands for the original too",
    [
      draftLimit(8, 10, ADOPTED),
      draftLimit(8, 20, ADOPTED),
      draftLimit(8, 30, ADOPTED),
      draftWithdrawal(2),
    ],
    [],
  ],
  [
    "a value that the user entered twice is no copy",
    [draftLimit(8, 10), draftLimit(8, 20), draftWithdrawal(1)],
    [8],
  ],
  [
    "a humidity limit is adopted beside the user's temperature limit",
    [
      draftLimit(8, 10),
      draftLimit(60, 20, { ...ADOPTED, kind: "humidityHigh" }),
    ],
    [8, 60],
  ],
])("%s", (_rule, drafts, expected) => {
  expect(buildPlace(drafts).limitPeriods.map(({ value }) => value)).toEqual(
    expected,
  );
});
