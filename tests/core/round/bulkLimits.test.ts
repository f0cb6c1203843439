import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  findPreset,
  GOVEE_ADVERT,
  launchRound,
} from "@/tests/support/core/roundFixtures";
import { runUntilSettled, waitUntil } from "@/tests/support/virtualTime";

registerVirtualTime();

describe("applying limits to several sensors", () => {
  async function applyToAll(app, limits) {
    const results = {};
    const sensorIds = app.core.registry.sensors.getValue().map(({ id }) => id);
    const onResult = (sensorId, result) =>
      (results[app.core.registry.getSensor(sensorId).deviceId] = result);
    await runUntilSettled(
      app.facade.round.applyLimits({
        sensorIds,
        limits,
        password: "",
        signal: new AbortController().signal,
        onResult,
      }),
    );
    return results;
  }

  test("each sensor gets its own result", async () => {
    const app = await launchRound(
      [{}, { family: "kbeacon" }, { faults: { ignoredWriteCount: 1 } }],
      [GOVEE_ADVERT],
    );
    expect(
      await applyToAll(app, { temperatureLow: 250, temperatureHigh: 800 }),
    ).toMatchObject({
      0: { storedOn: "sensor" },
      1: { error: { code: "limitsUnsupported" } },
      2: { error: { code: "readBackMismatch" } },
      govee: { storedOn: "phone" },
    });
  });

  test("a result says that the sensor's old limit judges the earlier records", async () => {
    const app = await launchRound([{ alarms: { tempHighC: 60 } }]);
    expect(await applyToAll(app, { temperatureHigh: 800 })).toMatchObject({
      0: { outcomes: [{ value: 800, earlierValue: 6000 }] },
    });
  });

  test("a limit outside a sensor's range is refused", async () => {
    const app = await launchRound([{ family: "kbeacon" }]);
    expect(await applyToAll(app, { humidityHigh: 10_000 })).toMatchObject({
      0: { error: { code: "limitsUnsupported" } },
    });
  });

  test("a sensor that is out of range is not blamed on the phone", async () => {
    const app = await launchRound([{}]);
    app.device.setPower(false);
    expect(await applyToAll(app, { temperatureHigh: 800 })).toMatchObject({
      0: { error: { code: "connectTimeout" } },
    });
  });

  test("a refused password is named as the cause", async () => {
    const app = await launchRound([{ password: "different" }]);
    expect(await applyToAll(app, { temperatureHigh: 800 })).toMatchObject({
      0: { error: { code: "wrongPassword" } },
    });
  });

  test("a sensor that cannot hold the limits is not contacted", async () => {
    const app = await launchRound([{ family: "kbeacon" }]);
    await applyToAll(app, { temperatureHigh: 850 });
    expect(app.bleClient.usage.connectionCount).toBe(0);
  });

  test("the last link is closed", async () => {
    const app = await launchRound([{}]);
    await applyToAll(app, { temperatureHigh: 800 });
    expect(app.bleClient.connections.size).toBe(0);
  });

  test("limits that are not part of the request stay", async () => {
    const app = await launchRound([{ alarms: { humHigh: 60 } }]);
    await applyToAll(app, { temperatureLow: 200, temperatureHigh: 800 });
    expect(app.device.spec.alarms).toEqual({
      tempLowC: 2,
      tempHighC: 8,
      humLow: null,
      humHigh: 60,
    });
  });

  describe("when only the sensor has a humidity limit, and temperatures are set", () => {
    let app;
    beforeEach(async () => {
      app = await launchRound([{ alarms: { humHigh: 60 } }], [], {
        setups: { 0: { preset: findPreset("chilledFood") } },
      });
      await applyToAll(app, { temperatureLow: 200, temperatureHigh: 800 });
    });

    test("the sensor keeps it", () => {
      expect(app.device.spec.alarms).toMatchObject({
        tempHighC: 8,
        humHigh: 60,
      });
    });

    test("the place does not take it as the user's", () => {
      expect(app.getPlace().limits).toMatchObject({
        temperatureHigh: 800,
        humidityHigh: null,
      });
    });
  });

  test.each([
    [{ bluetooth: "off" }, "bluetoothOff"],
    [{ permission: "denied" }, "permissionDenied"],
    [{ location: "off" }, "locationOff"],
  ])("on a phone with %j, the cause is %p", async (phone, code) => {
    const app = await (await launchRound([{}])).restartApp();
    app.simulation.updatePhone(phone);
    await app.scanSensors();
    expect(await applyToAll(app, { temperatureHigh: 800 })).toMatchObject({
      0: { error: { code } },
    });
  });

  test("Bluetooth that is switched off after the scan is named as the cause", async () => {
    const app = await launchRound([{}]);
    app.simulation.updatePhone({ bluetooth: "off" });
    expect(await applyToAll(app, { temperatureHigh: 800 })).toMatchObject({
      0: { error: { code: "bluetoothOff" } },
    });
  });
});

test("cancelling while a sensor is being connected writes nothing to it", async () => {
  const app = await launchRound([{ alarms: { tempHighC: 6 } }]);
  const abortController = new AbortController();
  const onResult = jest.fn();
  const completion = app.facade.round.applyLimits({
    sensorIds: [app.getStoredSensor().id],
    limits: { temperatureHigh: 800 },
    password: "",
    signal: abortController.signal,
    onResult,
  });
  await waitUntil(() => app.bleClient.connections.size > 0);
  abortController.abort();
  await runUntilSettled(completion);
  expect(app.device.spec.alarms.tempHighC).toBe(6);
  expect(onResult).not.toHaveBeenCalled();
});

test("cancelling after one result leaves the next sensor alone", async () => {
  const app = await launchRound([{}, { alarms: { tempHighC: 6 } }]);
  const abortController = new AbortController();
  await runUntilSettled(
    app.facade.round.applyLimits({
      sensorIds: ["0", "1"].map((deviceId) => app.getStoredSensor(deviceId).id),
      limits: { temperatureHigh: 800 },
      password: "",
      signal: abortController.signal,
      onResult: () => abortController.abort(),
    }),
  );
  expect(app.simulation.sensors[1].spec.alarms.tempHighC).toBe(6);
});
