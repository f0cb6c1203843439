import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { draftWithdrawal } from "@/utils/place/draftWithdrawal";

registerVirtualTime();

let app;
let sensor;
let fridge;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridgeDay());
});

describe("without a reason", () => {
  test.each([
    { type: "limits", limits: { temperatureHigh: 900 }, from: hoursAgo(5) },
    { type: "notInUse", from: hoursAgo(5), to: null },
  ])("a dated change of type $type is refused", async (change) => {
    await expect(fridge.applyChange(change, " ")).rejects.toMatchObject({
      code: "invalidEntry",
    });
  });

  test("a limit applies from now on", async () => {
    await fridge.applyChange(
      { type: "limits", limits: { temperatureHigh: 900 } },
      "",
    );
    expect(fridge.getOverview().limits.temperatureHigh).toBe(900);
  });
});

describe("a place that no longer exists", () => {
  const PLACE_ID = "0".repeat(32);

  test("takes no sensor", async () => {
    await expect(
      app.facade.logbook.applyChange(
        {
          type: "move",
          sensorId: sensor.id,
          destination: PLACE_ID,
          from: hoursAgo(1),
        },
        { reason: "Test" },
      ),
    ).rejects.toThrow("No place has");
  });

  test("takes no limit", async () => {
    await expect(
      accessPlace(app, PLACE_ID).setLimits(FRIDGE_LIMITS),
    ).rejects.toThrow("No place has");
  });

  test("takes no check", async () => {
    await expect(
      app.facade.logbook.signChecks(
        [{ placeId: PLACE_ID, figures: null }],
        "AB",
      ),
    ).rejects.toThrow("No place has");
  });
});

test("saving a place's name unchanged adds no entry", async () => {
  const expected = await fridge.readItems();
  await app.facade.places.renamePlace(fridge.id, "Fridge ");
  expect(await fridge.readItems()).toEqual(expected);
});

test("saving a place's site unchanged adds no entry", async () => {
  await app.facade.places.setSite([fridge.id], "Bakery");
  const expected = await fridge.readItems();
  await app.facade.places.setSite([fridge.id], "Bakery ");
  expect(await fridge.readItems()).toEqual(expected);
});

test("reinstating one entry leaves another withdrawn", async () => {
  await fridge.withdrawEntry({ kind: "temperatureLow" });
  await fridge.withdrawEntry({ kind: "temperatureHigh" });
  const lowItem = (await fridge.readItems()).find(
    ({ entry }) => entry.kind === "temperatureLow",
  );
  await fridge.applyChange(draftWithdrawal(lowItem));
  expect(fridge.getOverview().limits).toMatchObject({
    temperatureLow: 200,
    temperatureHigh: null,
  });
});

test("after a removal, only the vacated place stops following its sensor's name", async () => {
  const other = await addLogger(app, { name: "Other" });
  await fridge.removeSensor(sensor, hoursAgo(1));
  await app.core.registry.updateProfile(sensor.id, { customName: "Spare" });
  await app.core.registry.updateProfile(other.id, { customName: "Van" });
  const names = app.facade.places.current.getValue().map(({ name }) => name);
  expect(names.toSorted()).toEqual(["Fridge", "Spare (2)", "Van"]);
});

test("a sensor that is put into a place outside the round does not join it", async () => {
  await app.facade.round.removeSensor(sensor.id);
  const spare = await addLogger(app, { name: "Spare", downloadedAt: null });
  await fridge.putSensor(spare, hoursAgo(1));
  expect(app.facade.round.getRound().entries).toEqual([]);
});

describe("a backdated form", () => {
  beforeEach(() => fridge.setLimits({ temperatureHigh: 1000 }));

  test.each([
    [
      "the edited limit",
      { temperatureHigh: 1000, humidityHigh: 6000 },
      "humidityHigh",
    ],
    [
      "the limit whose start moves",
      { temperatureLow: 200, temperatureHigh: 1000 },
      "temperatureHigh",
    ],
    [
      "its reason when no limit has a value",
      { humidityHigh: null },
      "humidityHigh",
    ],
  ])("records only %s", async (_subject, limits, kind) => {
    await fridge.setLimits(limits, { from: hoursAgo(5) });
    const items = await fridge.readItems();
    expect(items.filter(({ entry }) => entry.start === "dated")).toMatchObject([
      { entry: { kind } },
    ]);
  });
});

test("a withdrawal cancels the confirmation of its own limit, although another was set since", async () => {
  await fridge.setLimits({ temperatureLow: -2000 });
  await fridge.setLimits({ temperatureHigh: 900 });
  await fridge.setLimits({}, { confirmedKinds: ["temperatureLow"] });
  await fridge.withdrawEntry({ value: -2000 });
  expect(fridge.getOverview().limits.temperatureLow).toBe(200);
});

test("a created place's logbook lists its name and its site", async () => {
  const placeId = await fridge.putSensor(sensor, hoursAgo(1), {
    destination: { name: "Van", site: "Depot" },
  });
  const items = await accessPlace(app, placeId).readItems();
  expect(items.map(({ entry }) => entry.type)).toEqual([
    "move",
    "site",
    "name",
  ]);
});

test("a preview counts the excursions of a place that is not the phone's first", async () => {
  const { home } = await addLogger(app, {
    name: "Van",
    rows: buildRows(hoursAgo(2), hoursAgo(1)),
  });
  expect(
    await home.previewChange({
      type: "limits",
      limits: { temperatureHigh: 400 },
    }),
  ).toMatchObject({ addedCount: 1 });
});

test("a forgotten sensor leaves the list although its deletion has failed", async () => {
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement.includes("DELETE FROM record"))
      throw new Error("Injected write failure");
  };
  await expect(app.facade.sensors.forgetSensor(sensor.id)).rejects.toThrow(
    "Injected",
  );
  expect(app.core.registry.sensors.getValue()).toEqual([]);
});
