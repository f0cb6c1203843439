import { DAY_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildFridge,
  getEntry,
  getOutcomes,
  launchRound,
  runRound,
  signRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
  waitUntil,
} from "@/tests/support/virtualTime";

registerVirtualTime();

/** Resolves to the device ids in the order of their connection attempts. */
async function listAttempts(app) {
  const deviceIds = [];
  app.core.connections.state.addListener(({ deviceId, status }) => {
    if (status === "connecting") deviceIds.push(deviceId);
  });
  await runUntilSettled(app.facade.round.startRound());
  return deviceIds;
}

test("the sensor with the strongest present signal is read first", async () => {
  const app = await launchRound([{ rssi: -40 }, { rssi: -59 }, { rssi: -60 }]);
  app.simulation.sensors[1].spec.rssi = -80;
  expect(await listAttempts(app)).toEqual(["0", "2", "1"]);
});

test("a sensor that failed waits for those that have not been tried", async () => {
  const app = await launchRound([
    { rssi: -40, faults: { failedConnectCount: 99 } },
    { rssi: -60 },
    { rssi: -70 },
    { rssi: -80 },
  ]);
  expect(await listAttempts(app)).toEqual(["0", "1", "2", "3", "0", "0"]);
});

test("a sensor that failed is not tried again until it advertises", async () => {
  const app = await launchRound([{ faults: { failedConnectCount: 99 } }]);
  app.core.connections.state.addListener(({ status }) => {
    if (status === "failed") app.device.setPower(false);
  });
  await walkRound(app, 120_000);
  expect(getEntry(app).visit.failedAttemptCount).toBe(1);
});

test("a round that hears no sensor stops at once", async () => {
  const app = await launchRound([{}]);
  app.device.setPower(false);
  const startedAtMs = Date.now();
  await walkRound(app, 5000);
  expect(Date.now() - startedAtMs).toBeLessThan(6000);
});

test("starting another site's round ends the running one", async () => {
  const app = await launchRound([{}, {}]);
  await app.facade.places.setSite([app.getPlace("1").id], "Bakery");
  app.device.setPower(false);
  void app.facade.round.startRound("");
  await advanceTime(5000);
  await runUntilSettled(app.facade.round.startRound("Bakery"));
  expect(
    ["", "Bakery"].map((site) => app.facade.round.getRound(site)),
  ).toMatchObject([
    { status: "stopped", entries: [{ visit: { cause: "notHeard" } }] },
    { status: "finished" },
  ]);
});

test("a logger whose log is empty counts as read", async () => {
  expect(getOutcomes(await runRound([{ log: [] }]))).toEqual({ 0: "read" });
});

test("continuing gives a failed sensor three more attempts", async () => {
  const app = await runRound([{ faults: { failedConnectCount: 99 } }]);
  await runUntilSettled(app.facade.round.continueRound());
  expect(getEntry(app).visit.failedAttemptCount).toBe(3);
});

test("a sensor that is queued again no longer shows its earlier failure", async () => {
  const app = await runRound([{ password: "different" }]);
  app.device.setPower(false);
  void app.facade.round.continueRound();
  await advanceTime(1000);
  expect(getEntry(app).visit).toMatchObject({
    status: "pending",
    cause: null,
    errorCode: null,
  });
});

test("continuing yesterday's round starts a new one", async () => {
  const app = await runRound([buildFridge()]);
  skipTime(DAY_SECONDS);
  await runUntilSettled(app.facade.round.continueRound());
  expect(getOutcomes(app)).toEqual({ 0: "read" });
});

test("the consent for one sensor does not download another", async () => {
  const sensor = { family: "ruuvi", firmware: "3.28.0" };
  const app = await runRound([sensor, sensor]);
  await runUntilSettled(app.facade.round.retryWithConsent(app.getPlace().id));
  expect(getOutcomes(app)).toEqual({ 0: "read", 1: "needsConsent" });
});

describe("while a round waits for its last sensor", () => {
  let app;

  beforeEach(async () => {
    app = await launchRound([{}, { password: "different" }, {}]);
    app.simulation.sensors[2].setPower(false);
    void app.facade.round.startRound();
    await advanceTime(20_000);
    app.device.setPower(false);
  });

  test("a second start keeps what has been read", async () => {
    void app.facade.round.startRound();
    await advanceTime(1000);
    expect(getOutcomes(app)[0]).toBe("read");
  });

  test("a sensor whose password is given joins the same run", async () => {
    void app.facade.round.retryWithPassword([app.getPlace("1").id], {
      password: "different",
    });
    await advanceTime(20_000);
    expect(getOutcomes(app)).toEqual({ 0: "read", 1: "read", 2: "waiting" });
  });
});

test("a finished round is still finished after a restart", async () => {
  const restarted = await (await runRound([buildFridge()])).restartApp();
  expect(restarted.facade.round.getRound().status).toBe("finished");
});

test("a round that is killed during its first download is interrupted, with no place being read", async () => {
  const app = await launchRound([{}]);
  app.facade.round.startRound().catch(() => undefined);
  await waitUntil(() => getEntry(app).status === "reading");
  expect((await app.restartApp()).facade.round.getRound()).toMatchObject({
    status: "interrupted",
    entries: [{ status: "waiting" }],
  });
});

test("a round that is signed cannot be signed again", async () => {
  const app = await runRound([buildFridge()]);
  await signRound(app);
  await expect(signRound(app)).rejects.toMatchObject({ code: "checkOutdated" });
});
