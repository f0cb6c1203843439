import { expect } from "@playwright/test";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { test } from "@/tests/support/browser/AppPage";
import { setPageTime } from "@/tests/support/browser/pageTime";
import {
  confirmChange,
  downloadAndOpenPlace,
  enterTime,
  expectUnnotedCount,
  withdrawEntry,
} from "@/tests/support/browser/placeSteps";
import { expectToast } from "@/tests/support/browser/toasts";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { buildFreezer, buildLab } from "@/tests/support/scenarios";

const NOW = Date.parse("2026-06-20T08:00:00Z") / 1000;

/** Ten days of hours at 5 °C, with 27 hours at 15.22 °C. */
const FRIDGE = buildFreezer({
  name: "Fridge",
  temperatureC: 5,
  log: buildLogFromTemperatures(
    repeatValue(5, 240).fill(15.22, 100, 127),
    NOW,
    3600,
  ),
});

test.beforeEach(({ app }) => setPageTime(app.page, NOW));

async function saveLimit(app, label, text, backdateDay) {
  await app.pressButtons("Limits");
  await app.enterLimit(label, text);
  if (backdateDay) {
    await app.getControl("switch", "Apply from an earlier date").check();
    await enterTime(app, "In force from", backdateDay);
  }
  await app.pressButtons("Save");
}

test("changes to a fridge's limits leave a trace", async ({ app, page }) => {
  await app.launchApp({ sensors: [FRIDGE] });
  await downloadAndOpenPlace(app, "Fridge");
  await app.setSimulatorSwitch("Fridge", false);

  await test.step("a first limit typed as 80 for 8 is taken back", async () => {
    await saveLimit(app, "High temperature", "80");
    await expectToast(app, /A first limit also applies to all earlier records/);
    await withdrawEntry(
      app,
      "High temperature limit: 80.0 °C",
      "Typed 80 for 8",
    );
    await expect(app.getText("High temperature limit: 80.0 °C")).toHaveCSS(
      "text-decoration-line",
      "line-through",
    );
    await saveLimit(app, "High temperature", "8");
    await expectUnnotedCount(app, 1);
  });

  await test.step("a wider limit applies from now", async () => {
    await saveLimit(app, "High temperature", "16");
    await expectToast(
      app,
      /applies from now\. Earlier records keep their limits \(latest: Up to 8\.0\s°C\)/,
    );
    await expectUnnotedCount(app, 1);
  });

  await test.step("backdating a humidity limit keeps the excursion", async () => {
    await saveLimit(app, "High humidity", "70", "2026-06-01");
    await expect(page.getByRole("dialog")).toContainText(
      "No excursion comes or goes",
    );
    await confirmChange(app, "Entered late");
    await expect(app.getText("Backdated to 1 Jun 2026, 00:00")).toBeVisible();
    await expectUnnotedCount(app, 1);
  });

  await test.step("a change with the phone's date a year behind keeps it too", async () => {
    await setPageTime(page, NOW - 365 * DAY_SECONDS);
    await saveLimit(app, "High temperature", "17");
    await expectToast(app, /applies from 20 Jun 2026, 10:00/);
    await expectUnnotedCount(app, 1);
    await setPageTime(page, NOW + HOUR_SECONDS);
  });

  await test.step("a note is withdrawn and reinstated", async () => {
    await app.pressButtons("1 excursion without a note");
    await app.addNote("40 doses destroyed");
    await app.pressButtons("Back");
    await withdrawEntry(app, "Note", "Wrong excursion");
    await expectUnnotedCount(app, 1);
    await app.pressButtons("Reinstate: Note");
    await confirmChange(app, "It was the right one", "Reinstate");
    await expectUnnotedCount(app, 0);
  });

  await test.step("a backdated wider limit keeps the old one and the note", async () => {
    await saveLimit(app, "High temperature", "18", "2026-06-01");
    await expect(page.getByRole("dialog")).toContainText(
      "1 excursion will no longer count.",
    );
    await confirmChange(app, "Holds drinks only");
    await expect(app.getText(/^Replaces 8\.0\s°C \(1 Jun 2026/)).toBeVisible();
    await expect(app.getText("40 doses destroyed")).toBeVisible();
  });
});

test("a reset that clears a logger's limits hides no failure", async ({
  app,
}) => {
  await app.launchApp({
    sensors: [{ ...FRIDGE, alarms: { tempLowC: 2, tempHighC: 8 } }],
  });
  await app.connectSensor("Fridge");
  await app.pressButtons("Place and logbook");
  await expect(app.getButton("Limits")).toContainText("2.0 °C to 8.0 °C");
  await app.launchApp({ sensors: [FRIDGE] });
  await app.downloadSensor("Fridge");
  await expectUnnotedCount(app, 1);
  await expect(app.getText("On the sensor: No limits")).toBeVisible();

  await app.pressButtons("Keep those in force");
  await expect(app.getText("The sensor holds other limits")).toBeHidden();
  await expect(app.getButton("Alarms")).toContainText("2.0 °C to 8.0 °C");

  await test.step("the sensor's limits can be chosen over the place's", async () => {
    await app.pressButtons("Place and logbook");
    await saveLimit(app, "High temperature", "10");
    await expect(
      app.getText(/^The sensor last held other limits/),
    ).toBeVisible();
    await app.pressButtons("Back", "Use the sensor's");
    await expect(app.getButton("Alarms")).toContainText("2.0 °C to 8.0 °C");
  });
});

test("two freezers get limits from presets", async ({ app }) => {
  // Five days with a defrost of 30 minutes twice a day, and one failure of three hours.
  const temperatures = Array.from({ length: 1440 }, (_value, index) =>
    index % 144 < 6 ? -12 : -21,
  ).fill(-9, 600, 636);
  await app.launchApp({
    sensors: [
      buildFreezer({
        temperatureC: -21,
        log: buildLogFromTemperatures(temperatures, NOW),
      }),
      buildLab({ name: "Ultra-low", temperatureC: -55 }),
    ],
  });

  await test.step("a preset's delay leaves the one real excursion", async () => {
    await app.downloadSensor("Freezer A");
    await app.pressButtons("Alarms");
    await app.chooseOption("Frozen food");
    await expect(app.getField("Delay when too warm")).toHaveValue("60");
    await app.pressButtons("Save");
    await expectUnnotedCount(app, 1);
  });

  await test.step("a sensor is offered only the presets that it can hold", async () => {
    await app.pressButtons("Back");
    await expect(app.getCard("Ultra-low")).toContainText("Limits unknown");
    await app.connectSensor("Ultra-low");
    await app.pressButtons("Alarms");
    await expect(app.getControl("radio", "Medicine fridge")).toContainText(
      "2.0 °C to 8.0 °C",
    );
    await expect(app.getControl("radio", "Ultra-low freezer")).toBeHidden();
  });

  await test.step("a −80 °C freezer at −55 °C is too warm", async () => {
    await app.pressButtons("Back", "Place and logbook", "Limits");
    await app.chooseOption("Ultra-low freezer");
    await app.pressButtons("Save");
    await expect(app.getButton("Limits")).toContainText("−90.0 °C to −60.0 °C");
    await app.pressButtons("Back", "Keep those in force", "Back");
    await expect(app.getCard("Ultra-low")).toContainText("Too warm");
  });
});
