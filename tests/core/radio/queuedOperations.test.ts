import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import { buildFreezer, buildLab } from "@/tests/support/scenarios";
import {
  advanceTime,
  runUntilSettled,
  START_TIME,
  waitUntil,
} from "@/tests/support/virtualTime";

registerVirtualTime();

const RECORD_COUNT = 2000;

let app;

async function launchAndConnect(family) {
  const log = buildLog(RECORD_COUNT, START_TIME);
  app = await launchApp({
    sensors: [buildFreezer({ family, log }), buildLab()],
  });
  await app.connectSensor();
}

const startDownload = () => app.core.downloads.downloadHistory();

/** Resolves to "saved" or to the error code. */
function renameFreezer() {
  return app.facade.sensorSettings
    .saveName(app.core.nearby.findSensor(DEVICE_ID), "Cold Room 1")
    .then(
      () => "saved",
      (error) => error.code,
    );
}

describe("during a change of password", () => {
  let change;

  beforeEach(async () => {
    await launchAndConnect("kbeacon");
    await app.facade.round.addSensors(
      [app.core.nearby.findSensor(DEVICE_ID)],
      {},
    );
    change = app.facade.sensorSettings
      .changePassword(DEVICE_ID, "new password")
      .catch((error) => error.code);
  });

  test.each([
    [0, "changed"],
    [1, "passwordUnchanged"],
  ])(
    "with ignoredWriteCount=%p, a download waits for the result %p",
    async (ignoredWriteCount, expectedResult) => {
      app.device.spec.faults.ignoredWriteCount = ignoredWriteCount;

      const job = await runUntilSettled(startDownload());

      expect(job).toMatchObject({ state: "done", receivedCount: RECORD_COUNT });
      expect(await runUntilSettled(change)).toBe(expectedResult);
    },
  );

  test("a download fails with the cause of a failed reconnection", async () => {
    const download = startDownload();
    await waitUntil(() => app.bleClient.connections.size === 0);
    app.device.setPower(false);

    expect(await runUntilSettled(download)).toMatchObject({
      state: "failed",
      error: { code: "connectTimeout" },
    });
  });

  test("a round waits for the login that confirms it", async () => {
    await waitUntil(() => app.bleClient.connections.size === 0);

    await runUntilSettled(app.facade.round.startRound());

    expect(await runUntilSettled(change)).toBe("changed");
  });
});

test.each(["reference", "kbeacon", "pvvx"])(
  "forgetting a %s sensor does not send a write that waits for its download",
  async (family) => {
    await launchAndConnect(family);
    void startDownload();
    await advanceTime(50);
    const rename = renameFreezer();

    await runUntilSettled(
      app.facade.sensors.forgetSensor(app.getStoredSensor().id),
    );
    await advanceTime(2000);

    expect([await rename, app.device.name]).toEqual(["writeLost", "Freezer A"]);
  },
);

test("connecting to another sensor waits for a running write", async () => {
  await launchAndConnect("kbeacon");
  const download = startDownload();
  const rename = renameFreezer();
  await runUntilSettled(download);

  await app.connectSensor({ password: TEST_PASSWORD }, buildLab().id);

  expect(await runUntilSettled(rename)).toBe("saved");
});
