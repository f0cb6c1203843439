import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import {
  buildFridge,
  launchRound,
  runRound,
  signRound,
} from "@/tests/support/core/roundFixtures";
import { runUntilSettled } from "@/tests/support/virtualTime";

registerVirtualTime();

describe("a pharmacy's report", () => {
  let app;
  let sensor;
  let fridge;

  beforeEach(async () => {
    ({ app, sensor, fridge } = await launchFridgeDay());
    await app.facade.places.renameSite("", "Pharmacy");
  });

  const printFridge = async () =>
    (await printReport(app, { placeIds: [fridge.id] })).text;

  function importNamedFile(name) {
    const lines = buildLogLines(buildRows(daysAgo(2), daysAgo(1)));
    return importFile(app, lines, [fridge.id], { name });
  }

  async function renameSensorOnStandby(customName) {
    await fridge.removeSensor(sensor, hoursAgo(1));
    await app.core.registry.updateProfile(sensor.id, { customName });
  }

  test("names an imported file", async () => {
    await importNamedFile("January.csv");
    expect(await printFridge()).toContain("January.csv · 289 records");
  });

  test("does not name a withdrawn file", async () => {
    await importNamedFile("Bakery.csv");
    await fridge.withdrawEntry({ type: "import" });
    expect(await printFridge()).not.toContain("Bakery");
  });

  test("does not print a withdrawn name of its place", async () => {
    await app.facade.places.renamePlace(fridge.id, "Bakery dough");
    await fridge.withdrawEntry({ type: "name" });
    expect(await printFridge()).not.toContain("Bakery");
  });

  test("does not name a sensor on standby, which may be set up for another site", async () => {
    const dough = await addLogger(app, { name: "Dough" });
    await app.facade.places.setSite([dough.home.id], "Bakery");
    await renameSensorOnStandby("Bakery cream");
    expect(await printFridge()).not.toContain("Bakery");
  });

  test("does not name a sensor whose move to another site was withdrawn", async () => {
    const placeId = await fridge.putSensor(sensor, hoursAgo(1), {
      destination: { name: "Cream", site: "Bakery" },
    });
    await app.core.registry.updateProfile(sensor.id, {
      customName: "Bakery cream",
    });
    await accessPlace(app, placeId).withdrawEntry({ type: "move" });
    expect(await printFridge()).not.toContain("Bakery");
  });

  test("does not name a spare that is back in its own place, and renamed for another site", async () => {
    const dough = await addLogger(app, { name: "Dough" });
    await app.facade.places.setSite([dough.home.id], "Bakery");
    const spare = await addLogger(app, { name: "Spare" });
    await fridge.putSensor(spare, hoursAgo(3));
    await fridge.putSensor(sensor, hoursAgo(1));
    await app.core.registry.updateProfile(spare.id, {
      customName: "Bakery cream",
    });
    expect(await printFridge()).not.toContain("Bakery");
  });

  test("names a sensor on standby when there is no other site", async () => {
    await renameSensorOnStandby("Spare 3");
    expect(await printFridge()).toContain("Spare 3");
  });
});

test("Add sensors leaves a place with signed checks in its site, although its history is deleted", async () => {
  const app = await runRound([buildFridge()], [], { site: "Pharmacy" });
  await signRound(app);
  const { id } = app.getStoredSensor();
  await runUntilSettled(app.facade.sensors.deleteHistory(id));
  await app.facade.round.removeSensor(id);

  await app.facade.round.addSensors(
    await app.scanSensors(),
    {},
    { site: "Bakery" },
  );

  expect(app.getPlace().site).toBe("Pharmacy");
});

test("Add sensors leaves a place whose records were deleted in its site", async () => {
  const app = await runRound([buildFridge()], [], { site: "Pharmacy" });
  const { id } = app.getStoredSensor();
  await runUntilSettled(app.facade.sensors.deleteHistory(id));
  await app.facade.round.removeSensor(id);

  await app.facade.round.addSensors(
    await app.scanSensors(),
    {},
    { site: "Bakery" },
  );

  expect(app.getPlace().site).toBe("Pharmacy");
});

test("Add sensors leaves a moved sensor's place in its site before the first download", async () => {
  const app = await launchRound([buildFridge()]);
  const sensor = app.getStoredSensor();
  const placeId = await accessPlace(app, app.getPlace().id).putSensor(
    sensor,
    hoursAgo(1),
    { destination: { name: "Insulin", site: "Pharmacy" } },
  );
  await app.facade.round.removeSensor(sensor.id);

  await app.facade.round.addSensors(
    await app.scanSensors(),
    {},
    { site: "Bakery" },
  );

  expect(accessPlace(app, placeId).getOverview().site).toBe("Pharmacy");
});
