import { readFile } from "node:fs/promises";
import { expect, test as baseTest } from "@playwright/test";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { createLocalization } from "@/tests/support/localization";
import { START_TIME } from "@/tests/support/virtualTime";
import { startStaticServer } from "./browserSetup";
import { setPageTime } from "./pageTime";
import { installToastRecorder } from "./toasts";

/** Drives the app's screens by role and name. Covered screens stay in the DOM, so only visible elements match. */
class AppPage {
  constructor(page, url, language) {
    this.page = page;
    this.url = url;
    this.t = createLocalization({ language }).t;
  }

  /** Without a scenario, the sample site is used. */
  async launchApp(scenario) {
    if (scenario)
      await this.page.addInitScript(
        `window.dewlineScenario = ${JSON.stringify(scenario)}`,
      );
    await this.page.goto(this.url);
  }

  /** The next launch is that of a new phone. */
  async clearStorage() {
    await this.page.goto("about:blank");
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Storage.clearDataForOrigin", {
      origin: this.url,
      storageTypes: "all",
    });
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

  pressControl(locator) {
    return locator.click();
  }

  async pressButtons(...names) {
    for (const name of names) await this.pressControl(this.getButton(name));
  }

  /** Both taps reach the button before the app has rendered, as on a busy phone. */
  async doubleTapButton(name) {
    await this.getButton(name).click({ trial: true });
    await this.getButton(name).evaluate((button) => {
      button.click();
      button.click();
    });
  }

  pressDialogButton(name) {
    return this.pressControl(
      this.page.getByRole("dialog").getByRole("button", { name, exact: true }),
    );
  }

  chooseOption(name) {
    return this.pressControl(this.getControl("radio", name));
  }

  toggleCheckbox(name) {
    return this.pressControl(this.getControl("checkbox", name));
  }

  openSensor(sensorName) {
    return this.pressControl(this.getCard(sensorName));
  }

  async submitPassword(password = TEST_PASSWORD) {
    await this.getField(this.t("connection.password")).fill(password);
    await this.pressButtons(this.t("connection.connect"));
  }

  async submitWrongPassword() {
    await this.submitPassword("incorrect");
    await expect(this.getField(this.t("connection.password"))).toHaveValue("");
  }

  async connectSensor(sensorName, { hasPassword = true } = {}) {
    await this.openSensor(sensorName);
    await (hasPassword
      ? this.submitPassword()
      : this.pressButtons(this.t("connection.connect")));
    await expect(this.getButton(this.t("download.start"))).toBeVisible();
  }

  async downloadSensor(sensorName, options) {
    await this.connectSensor(sensorName, options);
    await this.downloadHistory();
  }

  async downloadHistory() {
    await this.pressButtons(this.t("download.start"));
    await expect(this.getText(this.t("download.done"))).toBeVisible({
      timeout: 120_000,
    });
  }

  async enterLimit(label, text) {
    await this.getControl("switch", label).check();
    await this.getField(label).fill(text);
  }

  async addNote(text) {
    await this.pressControl(this.getButton(this.t("notes.add")).first());
    await this.getField(this.t("notes.text")).fill(text);
    await this.getField(this.t("notes.initials")).fill("QA");
    await this.pressButtons(this.t("common.save"));
    await expect(this.page.getByRole("dialog")).toBeHidden();
  }

  async shareFile(buttonName = this.t("export.shareCsv")) {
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

  async createBackup() {
    const backup = await this.shareFile(this.t("backup.create"));
    await this.pressDialogButton(this.t("backup.saved"));
    await expect(this.page.getByRole("dialog")).toBeHidden();
    return backup;
  }

  async pickFile(buttonName, fileName, text) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressButtons(buttonName),
    ]);
    await chooser.setFiles({
      name: fileName,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(text),
    });
  }

  pickBackupFile(text) {
    return this.pickFile(this.t("backup.restore"), "backup.dewline", text);
  }

  async openReport() {
    const [reportPage] = await Promise.all([
      this.page.waitForEvent("popup"),
      this.pressButtons(this.t("export.shareReport")),
    ]);
    await reportPage.getByRole("article").first().waitFor();
    await reportPage.waitForLoadState();
    return reportPage;
  }

  /** Each finger is a pair of start and end positions, as fractions of the temperature panel's width. */
  async dragOnChart(fingers, stepCount = 12) {
    const panel = this.page.getByRole("img", { name: /^Temperature/ });
    // The gestures are attached before the statistics appear, and scrolling waits for a stable position.
    await this.getControl("heading", this.t("statistics.title")).waitFor();
    await panel.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await panel.boundingBox();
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

/** Every test starts at `START_TIME`. It also checks that the page threw no error and requested only the app's own files. */
export const test = baseTest.extend({
  app: async ({ context, page, locale }, provideFixture) => {
    const { url, stopServer } = await startStaticServer();
    const pageErrors = [];
    const requests = new Set();
    page.on("pageerror", (error) => pageErrors.push(error.message));
    context.on("request", (request) =>
      requests.add(`${request.method()} ${new URL(request.url()).origin}`),
    );
    await setPageTime(page, START_TIME);
    await installToastRecorder(page);

    await provideFixture(
      new AppPage(page, url, new Intl.Locale(locale).language),
    );
    stopServer();
    expect(pageErrors).toEqual([]);
    expect([...requests]).toEqual([`GET ${url}`]);
  },
});
