import { NO_LIMITS } from "@/constants/limits";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import { buildFridge, launchRound } from "@/tests/support/core/roundFixtures";
import { runUntilSettled, waitUntil } from "@/tests/support/virtualTime";
import { getEditableLimits } from "@/utils/place/editableLimits";

registerVirtualTime();

let app;
let fridge;

const keepPlaceLimits = () =>
  runUntilSettled(app.facade.places.resolveLimitConflict(fridge.id, "place"));

beforeEach(async () => {
  app = await launchRound([buildFridge(undefined, { family: "kbeacon" }), {}]);
  fridge = accessPlace(app, app.getPlace().id);
});

test("a sensor's limits are unread before its first connection", () => {
  expect(fridge.getOverview().hasUnreadLimits).toBe(true);
});

describe("with a connected sensor that holds 2 to 8 °C in whole degrees", () => {
  beforeEach(() => app.connectSensor());

  test("a limit that it cannot hold is kept without a write", async () => {
    await fridge.setLimits({ temperatureHigh: 650 });
    await keepPlaceLimits();
    expect(app.device.spec.alarms.tempHighC).toBe(8);
    expect(fridge.getOverview().conflictingSensorLimits).toBeNull();
  });

  test("a limit is kept without a write once another sensor is connected", async () => {
    await fridge.setLimits({ temperatureHigh: 600 });
    await app.connectSensor(undefined, "1");
    await keepPlaceLimits();
    expect(fridge.getOverview().conflictingSensorLimits).toBeNull();
  });

  test("a limit is kept without a write once the link is lost", async () => {
    await fridge.setLimits({ temperatureHigh: 600 });
    app.device.setPower(false);
    await waitUntil(
      () => app.core.connections.state.getValue().status === "failed",
    );
    await keepPlaceLimits();
    expect(fridge.getOverview().conflictingSensorLimits).toBeNull();
  });

  test("a second conflict is answered by the second choice", async () => {
    for (const temperatureHigh of [650, 750]) {
      await fridge.setLimits({ temperatureHigh });
      await keepPlaceLimits();
    }
    expect(fridge.getOverview().conflictingSensorLimits).toBeNull();
  });

  test("an answer without a conflict adds no entry", async () => {
    const expected = await fridge.readItems();
    await keepPlaceLimits();
    expect(await fridge.readItems()).toEqual(expected);
  });

  test("the alarm form starts from the limits that were kept", async () => {
    await fridge.setLimits({ temperatureHigh: 650 });
    await keepPlaceLimits();
    expect(
      getEditableLimits(fridge.getOverview(), app.getStoredSensor()),
    ).toMatchObject({ temperatureHigh: 650 });
  });

  test("alarms that it cannot hold are refused", async () => {
    const saving = app.facade.sensorSettings.saveAlarms(
      app.core.nearby.findSensor("0"),
      { ...NO_LIMITS, temperatureHigh: 650 },
    );
    await expect(runUntilSettled(saving)).rejects.toMatchObject({
      code: "limitsUnsupported",
    });
  });

  test("taking its limits is recorded as the sensor's, and keeps the delay", async () => {
    await fridge.setLimits(
      { temperatureHigh: 600 },
      { delays: { temperatureHigh: 1800 } },
    );
    await app.facade.places.resolveLimitConflict(fridge.id, "sensor");
    expect((await fridge.readItems())[0].entry).toMatchObject({
      value: 800,
      source: "sensor",
      delaySeconds: 0,
    });
    expect(fridge.getOverview().delays.temperatureHigh).toBe(1800);
  });
});
