import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLog } from "@/tests/support/logs";
import {
  runUntilSettled,
  START_TIME,
  waitUntil,
} from "@/tests/support/virtualTime";

registerVirtualTime();

function launchWithDrop(sensor) {
  return launchWithSensor({
    log: buildLog(600, START_TIME - 60),
    faults: { powerOffAfterRecords: 300 },
    ...sensor,
  });
}

test.each(["kbeacon", "pvvx", "ruuvi"])(
  "a %s download goes on by itself after a drop",
  async (family) => {
    const app = await launchWithDrop({ family });
    expect(await app.downloadHistory()).toMatchObject({
      state: "done",
      receivedCount: 600,
      outcome: { addedCount: 600 },
    });
  },
);

test("pvvx 5.9, which drops each link after 255 s, is downloaded in one job", async () => {
  const app = await launchWithSensor(
    { family: "pvvx", firmware: "5.9", log: buildLog(600, START_TIME - 60) },
    { bytesPerSecond: 13 },
  );
  expect(await app.downloadHistory()).toMatchObject({
    state: "done",
    outcome: { addedCount: 600 },
  });
  expect(app.bleClient.usage.connectionCount).toBeGreaterThanOrEqual(3);
});

test.each([
  ["the reference sensor", { family: "reference" }],
  [
    "a drop before any record",
    { family: "pvvx", faults: { powerOffAfterRecords: 0 } },
  ],
  [
    "a RuuviTag that the drop has erased",
    { family: "ruuvi", firmware: "3.28.0" },
  ],
])(
  "the job fails without reconnecting for %s",
  async (_description, sensor) => {
    const app = await launchWithDrop(sensor);
    await app.connectSensor();
    const { state } = await runUntilSettled(
      app.facade.downloads.downloadHistory({ hasConsent: true }),
    );
    expect([state, app.bleClient.usage.connectionCount]).toEqual(["failed", 1]);
  },
);

describe("while reconnecting to a sensor that stays away", () => {
  let app;
  let completion;
  beforeEach(async () => {
    app = await launchWithDrop({ family: "pvvx" });
    await app.connectSensor();
    completion = app.core.downloads.downloadHistory();
    app.device.spec.isBusy = true;
    await waitUntil(
      () => app.facade.session.state.getValue().status === "connecting",
    );
  });

  test("the job fails after the connect timeout", async () => {
    expect(await runUntilSettled(completion)).toMatchObject({
      state: "failed",
      error: { code: "connectTimeout" },
    });
  });

  test("Cancel ends the job and the attempt", async () => {
    await runUntilSettled(app.facade.downloads.cancelDownload());
    expect([
      (await completion).state,
      app.bleClient.countOpenResources(),
    ]).toEqual(["cancelled", 0]);
  });
});
