import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import {
  openDestination,
  openImport,
  pickLogFile,
} from "@/tests/support/browser/importSteps";
import { submitDialog } from "@/tests/support/browser/placeSteps";
import { buildLog } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

const GOVEE_ADVERT = {
  id: "A4:00:00:00:00:02",
  localName: "GVH5051",
  manufacturerData: "88ec000208d20564020101",
};

test("a KBeacon refuses 2.5 with the reason", async ({ app }) => {
  await app.launchApp({ sensors: [buildFreezer({ family: "kbeacon" })] });
  await app.connectSensor("Freezer A");
  await app.pressButtons("Alarms");
  await app.enterLimit("Low temperature", "2.5");
  await expect(app.getText(/holds only whole °C/)).toBeVisible();
});

test.describe("after a KBeacon's password is changed", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ sensors: [buildFreezer({ family: "kbeacon" })] });
    await app.connectSensor("Freezer A");
    await app.pressButtons("Change password");
    for (const label of ["New password", "Type it again"])
      await app.getField(label).fill("new-secret");
    await app.pressButtons("Change");
  });

  test("the sensor accepts the new one", async ({ app }) => {
    await app.pressButtons("Disconnect");
    await app.submitPassword("new-secret");
    await expect(app.getText("Connected")).toBeVisible();
  });

  test("a dropped link reconnects with the new one", async ({ app }) => {
    await app.setSimulatorSwitch("Freezer A", false);
    await app.setSimulatorSwitch("Freezer A", true);
    await app.pressButtons("Connect");
    await expect(app.getText("Connected")).toBeVisible();
  });
});

test("old RuuviTag firmware asks before downloading", async ({ app }) => {
  await app.launchApp({
    sensors: [
      buildFreezer({
        family: "ruuvi",
        firmware: "3.28.0",
        log: buildLog(5, START_TIME - 60),
      }),
    ],
  });
  await app.connectSensor("Freezer A", { hasPassword: false });
  await app.pressButtons("Download all", "Download anyway");
  await expect(app.getText("Download complete")).toBeVisible();
});

test("a sensor that only broadcasts exports its spot readings", async ({
  app,
}) => {
  await app.launchApp({ adverts: [GOVEE_ADVERT] });
  await app.openSensor("GVH5051");
  await app.getControl("switch", "Keep readings").check();
  await expect(app.getButton("Connect")).toBeHidden();
  await app.pressButtons("Export");
  expect((await app.shareFile()).lines[1]).toContain(
    "GVH5051,A4:00:00:00:00:02,20.50,14.90,100",
  );
});

test.describe("the chart of a spot reading beside a log without humidity", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ adverts: [GOVEE_ADVERT] });
    await app.openSensor("GVH5051");
    await app.getControl("switch", "Keep readings").check();
    await app.pressButtons("Back");
    await openImport(app);
    await pickLogFile(app, "spare.csv", [
      "Time,Temperature (°C)",
      "2027-01-05T10:00:00Z,20",
      "2027-01-05T11:00:00Z,21",
      "2027-01-05T12:00:00Z,22",
    ]);
    await openDestination(app);
    await app.chooseOption(/GVH5051/);
    await submitDialog(app, "Done");
    await app.pressButtons("Import", "Charts: GVH5051");
  });

  test("marks the spot reading's day", async ({ app }) => {
    await expect(
      app.getControl("group", /^Thu 7 Jan/).locator(".."),
    ).toContainText("Spot readings");
  });

  test("has no heading for humidity statistics", async ({ app }) => {
    await expect(app.getText("Mean kinetic")).toBeVisible();
    await expect(
      app.page.getByText("Humidity", { exact: true }).filter({ visible: true }),
    ).toHaveCount(0);
  });
});

test("limits stored on the phone light the card's alarm icon", async ({
  app,
}) => {
  await app.launchApp({ adverts: [GOVEE_ADVERT] });
  await app.openSensor("GVH5051");
  await app.pressButtons("Alarms");
  await app.chooseOption("Medicine fridge");
  await app.pressButtons("Save");
  await expect(app.getButton("Alarms")).toBeVisible();
  await app.pressButtons("Back");
  await expect(app.getCard("GVH5051").getByLabel("Alarm active")).toBeVisible();
});

test("a BTHome sensor without the service is shown as broadcast-only", async ({
  app,
}) => {
  const serviceData = { "0000fcd2-0000-1000-8000-00805f9b34fb": "4002c6f8" };
  await app.launchApp({
    adverts: [{ id: "A4:00:00:00:00:03", localName: "SBHT", serviceData }],
  });
  await app.openSensor("SBHT");
  await app.pressButtons("Connect");
  await expect(
    app.getText(/offers no log that Dewline can read/),
  ).toBeVisible();
});
