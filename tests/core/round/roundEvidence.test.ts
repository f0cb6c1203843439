import { HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import { signCheck } from "@/service/round/signCheck";
import { findPresentReading } from "@/service/round/visits";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import {
  buildFridge,
  getEntry,
  getOutcomes,
  GOVEE_ADVERT,
  launchRound,
  runRound,
  signRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
  START_TIME,
  waitUntil,
} from "@/tests/support/virtualTime";

registerVirtualTime();

const OLD_RUUVI = { family: "ruuvi", firmware: "3.28.0" };

describe("a download from Details does not count as read", () => {
  test("before a round has started", async () => {
    const app = await launchRound([buildFridge()]);
    await app.downloadHistory();
    expect(getOutcomes(app)).toEqual({ 0: "idle" });
  });

  test("when it is cancelled", async () => {
    const app = await runRound([{ password: "different" }]);
    await app.connectSensor({ password: "different" });
    const download = app.core.downloads.downloadHistory();
    await runUntilSettled(
      Promise.all([app.core.downloads.cancelDownload(), download]),
    );
    expect(getOutcomes(app)).toEqual({ 0: "needsPassword" });
  });
});

test("a download from Details leaves a signed round signed", async () => {
  const app = await runRound([buildFridge()]);
  await signRound(app);
  await app.downloadHistory();
  expect(app.facade.round.getRound().status).toBe("signed");
});

test("a reading from before midnight does not count after it", async () => {
  const app = await launchRound([buildFridge()]);
  skipTime(4 * HOUR_SECONDS);
  await runUntilSettled(app.facade.round.startRound());
  skipTime(20 * MINUTE_SECONDS);
  expect(getOutcomes(app)).toEqual({ 0: "idle" });
});

test("a second round of the day does not reuse the first one's reading", async () => {
  const app = await runRound([buildFridge()]);
  app.device.setPower(false);
  skipTime(HOUR_SECONDS);
  await walkRound(app, 1000);
  expect(getOutcomes(app)).toEqual({ 0: "notHeard" });
});

test("the consent to a download does not carry over to the next round", async () => {
  const app = await runRound([OLD_RUUVI]);
  await runUntilSettled(app.facade.round.retryWithConsent(app.getPlace().id));
  await runUntilSettled(app.facade.round.startRound());
  expect(getOutcomes(app)).toEqual({ 0: "needsConsent" });
});

test("a place that is not in use gets no check when the round is signed", async () => {
  const app = await launchRound([buildFridge(), buildFridge()]);
  const unused = accessPlace(app, app.getPlace("0").id);
  await unused.markNotInUse(START_TIME);
  await runUntilSettled(app.facade.round.startRound());
  await signRound(app);
  expect((await unused.readItems()).map(({ entry }) => entry.type)).toEqual([
    "notInUse",
  ]);
});

test("a sensor that only broadcasts is said to give a spot reading", async () => {
  const app = await runRound([], [GOVEE_ADVERT]);
  expect(getEntry(app).visit.readout.source).toBe("spot");
});

test("a round closes each link before it waits for the next sensor", async () => {
  const app = await launchRound([buildFridge(), buildFridge()]);
  app.simulation.sensors[1].setPower(false);
  void app.facade.round.startRound();
  await waitUntil(() => getOutcomes(app)[0] === "read");
  expect(app.bleClient.connections.size).toBe(0);
  await runUntilSettled(app.facade.round.stopRound());
});

test.each([
  [60, 60, { temperature: 500, humidity: 5000 }],
  [61, 0, null],
  [0, 120, { temperature: 500, humidity: 5000 }],
  [0, 121, { temperature: 500, humidity: null }],
])(
  "a temperature of %p s ago and a humidity of %p s ago give the present reading %j",
  (temperatureAge, humidityAge, expected) => {
    const measuredAt = {
      temperature: START_TIME - temperatureAge,
      humidity: START_TIME - humidityAge,
    };
    expect(
      findPresentReading({
        temperature: 500,
        humidity: 5000,
        measuredAt,
        lastSeenAt: START_TIME,
      }),
    ).toEqual(expected);
  },
);

test("a round does not write a place's limits to its sensor unless a preset was chosen", async () => {
  const app = await runRound([buildFridge()]);
  await accessPlace(app, app.getPlace().id).setLimits({ temperatureHigh: 600 });
  await runUntilSettled(app.facade.round.startRound());
  expect(app.device.spec.alarms.tempHighC).toBe(8);
});

describe("the second of two sensors with records, once removed from the round,", () => {
  let app;

  beforeEach(async () => {
    app = await runRound([buildFridge(), buildFridge()]);
    await app.facade.round.removeSensor(2);
  });

  test("does not return when its history is deleted", async () => {
    await runUntilSettled(app.facade.sensors.deleteHistory(2));
    expect(app.facade.round.getRound().entries).toMatchObject([
      { place: { sensorId: 1 } },
    ]);
  });

  test("stays in its site when it is added at another", async () => {
    await app.facade.round.addSensors(
      await app.scanSensors(),
      {},
      { site: "Bakery" },
    );
    expect(app.getPlace("1").site).toBe("");
  });
});

test("a download from Details counts for its own place, and not for one downloaded before the round", async () => {
  const app = await launchRound([buildFridge(), buildFridge()]);
  await app.downloadHistory("0");
  await app.facade.passwords.forgetAllPasswords();
  await runUntilSettled(app.facade.round.startRound());
  await app.downloadHistory("1");
  await advanceTime(1);
  expect(["0", "1"].map((deviceId) => getEntry(app, deviceId).status)).toEqual([
    "notRead",
    "inRange",
  ]);
});

test("a sensor that is forgotten and added again has not been read", async () => {
  const app = await runRound([buildFridge()]);
  await runUntilSettled(app.facade.sensors.forgetSensor(1));
  await app.facade.round.addSensors(await app.scanSensors(), {});
  expect(app.facade.round.state.getValue().visits).toEqual({});
});

test("a round cannot be signed while a place's figures are being worked out", async () => {
  const round = {
    unsignedEntries: [
      { place: { id: "van" }, status: "reading", visit: { check: null } },
    ],
  };
  await expect(
    signCheck({ getRound: () => round }, null, round, "AB"),
  ).rejects.toMatchObject({ code: "checkOutdated" });
});
