import {
  listSiteMembers,
  resolveRoundSite,
} from "@/service/round/roundMembers";
import {
  createBackup,
  restoreText,
  swapBackups,
} from "@/tests/support/core/backupFixtures";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  addLogger,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import {
  buildFridge,
  findPreset,
  getEntry,
  getOutcomes,
  launchRound,
  runRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { launchSecondPhone } from "@/tests/support/core/runningLogger";
import {
  advanceTime,
  runUntilSettled,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

function listDeviceIds({ facade }, site) {
  return facade.round.getRound(site).entries.map(({ deviceId }) => deviceId);
}

describe("a sensor that is in the round for its history", () => {
  let app;
  beforeEach(async () => {
    app = await launchWithSensor(buildFridge(undefined, { id: "0" }));
    await app.downloadHistory();
  });

  test("stays when that history is deleted", async () => {
    await runUntilSettled(app.facade.sensors.deleteHistory(1));
    expect(listDeviceIds(app)).toEqual(["0"]);
  });

  test("stays when the backup of a colleague who removed it is restored", async () => {
    const colleague = await runRound([buildFridge()]);
    await colleague.facade.round.removeSensor(1);
    await restoreText(app, await createBackup(colleague));
    expect(listDeviceIds(app)).toEqual(["0"]);
  });

  test("keeps its history when it is removed", async () => {
    await app.facade.round.removeSensor(1);
    expect([listDeviceIds(app), app.getPlace().recordCount]).toEqual([[], 3]);
  });

  test("stays once added again, also after restoring a backup from in between", async () => {
    await app.facade.round.removeSensor(1);
    const backup = await createBackup(app);
    await app.facade.round.addSensors(await app.scanSensors(), {});
    await restoreText(app, backup);
    await walkRound(app);
    expect(listDeviceIds(app)).toEqual(["0"]);
  });
});

describe("with two sites", () => {
  let app;
  beforeEach(async () => {
    app = await launchRound([{}, {}]);
    await app.facade.places.setSite([app.getPlace("1").id], "Bakery");
    await runUntilSettled(app.facade.round.startRound("Bakery"));
  });

  test("a round contacts one site's sensors", () => {
    expect([getOutcomes(app), app.bleClient.usage.connectionCount]).toEqual([
      { 1: "read" },
      1,
    ]);
  });

  test("the other site's round leaves it waiting for its signature", async () => {
    await runUntilSettled(app.facade.round.startRound(""));
    expect(app.facade.round.getRound("Bakery").status).toBe("finished");
  });

  test("a round survives a new name for its site", async () => {
    await app.facade.places.renameSite("Bakery", "Café");
    expect(app.facade.round.getRound("Café").readCount).toBe(1);
  });
});

describe("a fridge that has been read", () => {
  let app;
  let fridge;
  beforeEach(async () => {
    app = await runRound([buildFridge(), buildFridge()]);
    fridge = accessPlace(app, app.getPlace("0").id);
  });

  test("is listed without its logger once that is on standby", async () => {
    await fridge.applyChange({
      type: "removal",
      sensorId: app.getStoredSensor("0").id,
      from: START_TIME,
      destination: "standby",
    });
    await runUntilSettled(app.facade.round.startRound());
    expect(getOutcomes(app)).toEqual({ null: "noSensor", 1: "read" });
  });

  test.each([
    ["has no records yet", null],
    ["was once removed from the round", false],
  ])(
    "stays in the round with a replacement that %s",
    async (_label, isRoundMember) => {
      const spare = await addLogger(app, { name: "Spare", rows: [] });
      await app.core.registry.updateProfile(spare.id, { isRoundMember });
      await fridge.putSensor(spare, START_TIME);
      expect(getEntry(app, "id of Spare")?.place.id).toBe(fridge.id);
    },
  );

  test("stays in the round when a colleague puts in a spare that this phone had removed", async () => {
    const colleague = await launchSecondPhone(app);
    await swapBackups(app, colleague);
    await app.facade.round.removeSensor(app.getStoredSensor("1").id);
    await accessPlace(colleague, colleague.getPlace("0").id).putSensor(
      colleague.getStoredSensor("1"),
      START_TIME,
    );
    await swapBackups(app, colleague);
    expect(getEntry(app, "1")?.place.id).toBe(fridge.id);
  });

  test("stays in the round when a withdrawal brings back a logger that was removed", async () => {
    await fridge.putSensor(app.getStoredSensor("1"), START_TIME, {
      replacedSensorDestination: "swap",
    });
    await app.facade.round.removeSensor(app.getStoredSensor("0").id);
    await fridge.withdrawEntry({ type: "move" });
    expect(getEntry(app, "0")?.place.id).toBe(fridge.id);
  });

  test("stays removed when a backup repeats its replacement", async () => {
    await fridge.putSensor(app.getStoredSensor("1"), START_TIME);
    const backup = await createBackup(app);
    await app.facade.round.removeSensor(app.getStoredSensor("1").id);
    await restoreText(app, backup);
    expect(listDeviceIds(app)).not.toContain("1");
  });

  test("is not in use, rather than without limits, once all of its check's time is marked so", async () => {
    await fridge.markNotInUse(
      0,
      getEntry(app, "0").visit.check.figures.span.to,
    );
    await advanceTime(1000);
    expect(getEntry(app, "0").status).toBe("notInUse");
  });

  test("is not waited for while it is not in use", async () => {
    await fridge.applyChange({ type: "notInUse", from: START_TIME, to: null });
    app.device.setPower(false);
    await runUntilSettled(app.facade.round.startRound());
    expect(getOutcomes(app)).toEqual({ 0: "notInUse", 1: "read" });
  });
});

test("a site's only fridge stays in the round without its logger", async () => {
  const app = await runRound([buildFridge()]);
  await accessPlace(app, app.getPlace("0").id).removeSensor(
    app.getStoredSensor("0"),
    START_TIME,
  );
  await runUntilSettled(app.facade.round.startRound());
  expect(getOutcomes(app)).toEqual({ null: "noSensor" });
});

test("the round opens at a site with a sensor, rather than at the last one visited", async () => {
  const app = await launchRound([buildFridge(), buildFridge()]);
  await app.facade.places.setSite([app.getPlace("1").id], "Bakery");
  await runUntilSettled(app.facade.round.startRound(""));
  await accessPlace(app, app.getPlace("0").id).removeSensor(
    app.getStoredSensor("0"),
    START_TIME,
  );
  expect(app.facade.round.getRound().site).toBe("Bakery");
});

describe("adding a sensor with a name and a preset", () => {
  let app;
  beforeEach(async () => {
    app = await launchRound([{ alarms: { humLow: 30, humHigh: 70 } }], [], {
      site: "Bakery",
      setups: { 0: { name: "Dairy", preset: findPreset("chilledFood") } },
    });
  });

  test("sets up its place at once", () => {
    expect(getEntry(app).place).toMatchObject({
      name: "Dairy",
      site: "Bakery",
      limits: { temperatureLow: null, temperatureHigh: 500 },
      delays: { temperatureHigh: 1800 },
    });
  });

  test("writes the limits to the sensor in the first round", async () => {
    await walkRound(app);
    expect([
      app.device.spec.alarms.tempHighC,
      app.getPlace().delays.temperatureHigh,
    ]).toEqual([5, 1800]);
  });

  test("keeps the sensor's humidity alarms, and judges by them", async () => {
    await walkRound(app);
    expect([app.device.spec.alarms, app.getPlace().limits]).toMatchObject([
      { humLow: 30, humHigh: 70 },
      { humidityLow: 3000, humidityHigh: 7000 },
    ]);
  });

  test("prefers the humidity limits that the place was given meanwhile", async () => {
    await accessPlace(app, app.getPlace().id).setLimits({ humidityHigh: 6000 });
    await walkRound(app);
    expect(app.getPlace().limits).toMatchObject({
      humidityLow: null,
      humidityHigh: 6000,
    });
  });
});

test.each([
  [{ site: "Bakery", isInterrupted: false }, "Bakery"],
  [{ site: "Bakery", isInterrupted: true }, "Clinic"],
  [null, "Clinic"],
])(
  "with the run %j, a request for the Clinic's round opens that of the %s",
  (run, expected) => {
    const members = ["Annex", "Bakery", "Clinic"].map((site) => ({
      place: { site },
    }));
    expect(resolveRoundSite({ run, visits: {} }, members, "Clinic")).toBe(
      expected,
    );
  },
);

test("a site's members leave out those of another", () => {
  const members = ["Bakery", "Clinic"].map((site) => ({
    place: { site },
    label: "Fridge",
  }));
  expect(listSiteMembers(members, "Clinic")).toEqual([members[1]]);
});

test("two members of one name have different labels", async () => {
  const app = await launchRound([{ name: "Van" }, { name: "Van" }]);
  expect(getEntry(app, "1").label).toBe("Van · 1");
});

test.each([
  [5, true],
  [80, false],
])("a member's battery at %p %% is low: %p", async (batteryPct, expected) => {
  expect(getEntry(await launchRound([{ batteryPct }])).hasLowBattery).toBe(
    expected,
  );
});

test("a member has the time of its sensor's last download", async () => {
  const { app } = await launchFridgeDay([], { downloadedAt: hoursAgo(1) });
  expect(getEntry(app).lastDownloadAt).toBe(hoursAgo(1));
});
