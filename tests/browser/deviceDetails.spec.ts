import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import {
  freezePageTime,
  suspendTimeouts,
} from "@/tests/support/browser/pageTime";
import { buildLog } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

test.describe("limits saved during a download", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({
      phone: { bytesPerSecond: 300 },
      sensors: [buildFreezer({ log: buildLog(9000, START_TIME) })],
    });
    await app.connectSensor("Freezer A");
    await app.pressButtons("Download all", "Alarms");
    await app.enterLimit("High temperature", "7");
    await app.pressButtons("Save");
    await expect(app.getText(/^Not saved yet/)).toBeInViewport();
  });

  test("are not written after Discard", async ({ app }) => {
    await app.pressButtons("Back", "Discard", "Cancel");
    await expect(app.getText(app.t("download.cancelled"))).toBeVisible();
    await app.pressButtons("Disconnect");
    await app.submitPassword();
    await expect(app.getButton("Alarms")).toContainText("No limits");
  });

  test("must be saved again after an edit", async ({ app }) => {
    await app.getField("High temperature").fill("6");
    await expect(app.getButton("Save")).toBeEnabled();
  });

  test("are reported as not sent when the link is lost", async ({ app }) => {
    await app.setSimulatorSwitch("Freezer A", false);
    await expect(app.getText(/^The change was never sent/)).toBeInViewport();
  });
});

test("the error of a save without a link is gone after reconnecting", async ({
  app,
}) => {
  await app.launchApp({ sensors: [buildFreezer()] });
  await app.connectSensor("Freezer A");
  await app.pressButtons("Radio");
  await app.setSimulatorSwitch("Freezer A", false);
  await app.pressButtons("Save");
  await expect(app.getField("Password")).toBeVisible();
  await app.setSimulatorSwitch("Freezer A", true);
  await app.pressButtons("Connect");
  await expect(app.getField("Password")).toBeHidden();
  await expect(app.getText(/was lost|not connected/)).toHaveCount(0);
});

test("a reading turns grey while no advert arrives, and follows the next one", async ({
  app,
  page,
}) => {
  await freezePageTime(page, START_TIME);
  await app.launchApp({
    sensors: [buildFreezer({ alarms: { tempHighC: 25 } })],
  });
  await app.connectSensor("Freezer A");
  await freezePageTime(page, START_TIME + 120);
  await expect(app.getText("Old reading")).toBeVisible();
  await expect(app.getText("2 minutes ago")).toBeVisible();
  await app.pressButtons("Disconnect");
  await expect(app.getText("In range now")).toBeVisible();
});

test("a sensor's own limits are unknown until it has been connected", async ({
  app,
}) => {
  await app.launchApp({ sensors: [buildFreezer()] });
  await expect(app.getCard("Freezer A")).toContainText("Limits unknown");
  await app.connectSensor("Freezer A");
  await app.pressButtons("Back");
  await expect(app.getCard("Freezer A")).toContainText("No limits");
});

test("8.04 °C keeps its second decimal beside a limit of 8.0", async ({
  app,
}) => {
  await app.launchApp({
    sensors: [buildFreezer({ temperatureC: 8.04, alarms: { tempHighC: 8 } })],
  });
  await expect(app.getCard("Freezer A")).toHaveText(/Alarm.*8\.04 °C/);
});

test("Cancel ends a slow connection attempt without an error", async ({
  app,
  page,
}) => {
  await app.launchApp({
    sensors: [buildFreezer({ family: "pvvx", advertIntervalMs: 10_000 })],
  });
  await app.openSensor("Freezer A");
  await suspendTimeouts(page);
  await app.pressButtons("Connect", "Cancel");
  await expect(app.getButton("Connect")).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("the unit toggle explains a display unit that differs from the sensor's", async ({
  app,
}) => {
  await app.launchApp({ sensors: [buildFreezer()] });
  await app.pressButtons("Settings");
  await app.chooseOption("°F");
  await app.pressButtons("Back");
  await app.connectSensor("Freezer A");
  await expect(app.getText(/set to °C, while Dewline shows °F/)).toBeVisible();
});

test("the battery impact stays in view beside the first interval", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp({ sensors: [buildFreezer()] });
  await app.connectSensor("Freezer A");
  await app.pressButtons("Radio");
  await app.chooseOption("100 ms");
  await expect(app.getText("High")).toBeInViewport();
});

test.describe("with Keep readings on", () => {
  test.beforeEach(async ({ app, page }) => {
    await freezePageTime(page, START_TIME);
    await app.launchApp({
      sensors: [buildFreezer({ family: "ruuvi", isBusy: true })],
    });
    await app.openSensor("Freezer A");
    await app.getControl("switch", "Keep readings").check();
  });

  test("Details says when Bluetooth is off", async ({ app }) => {
    await app.setSimulatorSwitch("Bluetooth", false);
    await expect(app.getText(app.t("list.notice.bluetoothOff"))).toBeVisible();
  });

  test("readings are kept while the chart is open", async ({ app, page }) => {
    await app.pressButtons("Charts");
    await freezePageTime(page, START_TIME + 61);
    await expect(app.getText("Records").locator("..")).toHaveText("Records2");
    await app.setSimulatorSwitch("Bluetooth", false);
    await app.pressButtons("Back");
    await expect(app.getText(/^2 records/)).toBeVisible();
  });
});

test("forgetting a sensor removes its history and its password", async ({
  app,
}) => {
  await app.launchApp({
    sensors: [buildFreezer({ log: buildLog(20, START_TIME) })],
  });
  await app.openSensor("Freezer A");
  await app.toggleCheckbox("Remember on this phone");
  await app.submitPassword();
  await app.downloadHistory();
  await app.pressButtons("Forget this sensor", "Forget");
  await expect(app.getText("Sensor forgotten")).toBeInViewport();
  await expect(app.getField("Password")).toBeVisible();
  await app.pressButtons("Back", "Saved Data");
  await expect(app.getText("No saved history")).toBeVisible();
});
