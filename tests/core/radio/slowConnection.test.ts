import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLog } from "@/tests/support/logs";
import { advanceTime, START_TIME } from "@/tests/support/virtualTime";
import { waitForDelay } from "@/utils/async/timeout";

registerVirtualTime();

function delayBleMethod({ bleClient }, method, delayMs) {
  const callOriginal = bleClient[method].bind(bleClient);
  bleClient[method] = (...args) =>
    waitForDelay(delayMs).then(() => callOriginal(...args));
}

/** Resolves to "connected" or the error code, and the whole seconds that it took. */
async function timeConnection(app) {
  const startedAtMs = Date.now();
  const result = await app.connectSensor().then(
    () => "connected",
    (error) => error.code,
  );
  return [result, Math.floor((Date.now() - startedAtMs) / 1000)];
}

test.each([
  ["reference", ["connectTimeout", 10]],
  ["kbeacon", ["connected", 14]],
  ["pvvx", ["connected", 14]],
])(
  "a %s sensor that advertises every 10 s gives %j",
  async (family, expected) => {
    const app = await launchWithSensor({ family, advertIntervalMs: 10_000 });
    await app.scanSensors();
    expect(await timeConnection(app)).toEqual(expected);
  },
);

test.each([
  ["kbeacon", 20],
  ["pvvx", 40],
])("an absent %s sensor times out after %p s", async (family, seconds) => {
  const app = await launchWithSensor({ family });
  await app.scanSensors();
  app.device.setPower(false);
  expect(await timeConnection(app)).toEqual(["connectTimeout", seconds]);
});

test.each([
  [8000, ["connected", 16]],
  [60_000, ["connectTimeout", 23]],
])(
  "after 8 s of connecting, a discovery of %p ms gives %j",
  async (delayMs, expected) => {
    const app = await launchWithSensor({}, { connectDelayMs: 8000 });
    delayBleMethod(
      app,
      "discoverAllServicesAndCharacteristicsForDevice",
      delayMs,
    );
    expect(await timeConnection(app)).toEqual(expected);
  },
);

test.each([
  "requestMTUForDevice",
  "discoverAllServicesAndCharacteristicsForDevice",
])("a RuuviTag keeps its log when %s takes 13 s", async (method) => {
  const app = await launchWithSensor({
    family: "ruuvi",
    log: buildLog(50, START_TIME - 60),
  });
  delayBleMethod(app, method, 13_000);
  await timeConnection(app);
  await advanceTime(20_000);
  await app.facade.session.disconnectSensor();
  expect(app.device.readLog()).toHaveLength(50);
});

test.each([
  ["kbeacon", "intervalsMs", 5000],
  ["pvvx", "intervalsMs", 5000],
  ["pvvx", "txPowersDbm", 0],
])("a %s sensor is offered %s up to %p", async (family, option, expected) => {
  const app = await launchWithSensor({ family });
  await app.connectSensor();
  expect(
    Math.max(
      ...app.facade.session.state.getValue().config.radioOptions[option],
    ),
  ).toBe(expected);
});
