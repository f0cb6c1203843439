import { readFile } from "node:fs/promises";
import { expect, test as baseTest } from "@playwright/test";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { startStaticServer } from "./browser";

/** Drives the app's screens by role and name. Covered screens stay in the DOM, so only visible elements match. */
class AppPage {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  /** Without a scenario, the sample site is used. */
  async launchApp(scenario) {
    if (scenario)
      await this.page.addInitScript(
        `window.dewlineScenario = ${JSON.stringify(scenario)}`,
      );
    await this.page.goto(this.url);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl("button", name);
  }

  getField(name) {
    return this.getControl("textbox", name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getCard(sensorName) {
    return this.page.getByRole("button", { name: `${sensorName}, ` });
  }

  getStatusLine() {
    return this.page.getByRole("status");
  }

  async pressButtons(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  pressDialogButton(name) {
    return this.page
      .getByRole("dialog")
      .getByRole("button", { name, exact: true })
      .click();
  }

  chooseOption(name) {
    return this.getControl("radio", name).click();
  }

  async submitPassword(password = TEST_PASSWORD) {
    await this.getField("Password").fill(password);
    await this.pressButtons("Connect");
  }

  async connectSensor(sensorName, { hasPassword = true } = {}) {
    await this.getCard(sensorName).click();
    await (hasPassword ? this.submitPassword() : this.pressButtons("Connect"));
    await expect(this.getButton("Download all")).toBeVisible();
  }

  async downloadSensor(sensorName, options) {
    await this.connectSensor(sensorName, options);
    await this.pressButtons("Download all");
    await expect(this.getText("Download complete")).toBeVisible({
      timeout: 120_000,
    });
  }

  async enterLimit(label, text) {
    await this.getControl("switch", label).check();
    await this.getField(label).fill(text);
  }

  async shareFile(buttonName = "Share CSV") {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.pressButtons(buttonName),
    ]);
    const text = await readFile(await download.path(), "utf8");
    return {
      fileName: download.suggestedFilename(),
      text,
      lines: text.trimEnd().split(/\r?\n/),
    };
  }

  async pickBackupFile(text) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressButtons("Restore"),
    ]);
    await chooser.setFiles({
      name: "backup.dewline",
      mimeType: "application/octet-stream",
      buffer: Buffer.from(text),
    });
  }

  async openReport() {
    const [reportPage] = await Promise.all([
      this.page.waitForEvent("popup"),
      this.pressButtons("Share PDF report"),
    ]);
    await reportPage.waitForLoadState();
    return reportPage;
  }

  /** Each finger is a pair of start and end positions, as fractions of the temperature panel's width. */
  async dragOnChart(fingers, stepCount = 12) {
    const { x, y, width, height } = await this.page
      .getByRole("img", { name: /^Temperature/ })
      .boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= stepCount; step++) {
      const touchPoints = fingers.map(([start, end], id) => ({
        id,
        x: x + width * (start + ((end - start) * step) / stepCount),
        y: y + height / 2,
      }));
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints,
      });
    }
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
  }

  async setSimulatorSwitch(label, isOn) {
    await this.pressButtons("Simulator");
    await this.page
      .getByRole("complementary")
      .getByRole("switch", { name: label })
      .setChecked(isOn);
    await this.pressButtons("Simulator");
  }
}

export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const { url, stopServer } = await startStaticServer();
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await provideFixture(new AppPage(page, url));
    stopServer();
    expect(pageErrors).toEqual([]);
  },
});
