import { expect } from "@playwright/test";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";

/** Visits every screen and dialog on the sample site, calling `visitScreen(name)` at each. */
export async function visitAllScreens(app, visitScreen) {
  async function visitWhenVisible(name, locator) {
    await expect(locator.first()).toBeVisible({ timeout: 120_000 });
    await visitScreen(name);
  }

  await app.launchApp();
  await visitWhenVisible("list", app.getCard("Lab 2"));
  await app.pressButtons("Saved Data");
  await visitWhenVisible("saved-empty", app.getText("No saved history"));
  await app.pressButtons("Back");

  await app.getCard("Medicine Fridge").click();
  await app.submitPassword("incorrect");
  await visitWhenVisible("details-password", app.getText("Wrong password"));
  await app.submitPassword();
  await app.pressButtons("Charts");
  await visitWhenVisible("chart-empty", app.getButton("Download"));
  await app.pressButtons("Back", "Download all");
  await visitWhenVisible("details", app.getText("Download complete"));

  await app.pressButtons("Alarms");
  await visitWhenVisible("alarms", app.getField("Low temperature"));
  await app.enterLimit("High temperature", "1");
  await app.getControl("switch", "Apply from an earlier date").check();
  await app.pressButtons("Save");
  await visitWhenVisible(
    "alarms-error",
    app.getText("Check the marked fields."),
  );
  await app.pressButtons("Back", "Discard", "Radio");
  await visitWhenVisible("radio", app.getText("Battery impact"));

  await app.pressButtons("Back", "Charts");
  await app.chooseOption("7 d");
  await app.page.getByRole("img", { name: /^Temperature/ }).tap();
  await visitWhenVisible("chart", app.getButton("Add note"));
  await app.getButton("Add note").first().click();
  await app
    .getField("Action taken")
    .fill("Door left ajar. Stock moved to the spare fridge.");
  await app.getField("Initials").fill("QA");
  await visitWhenVisible("note", app.getButton("Save"));
  await app.pressButtons("Save", "Export");
  await app.chooseOption("Dates");
  await visitWhenVisible("export", app.getButton("Share CSV"));

  await app.pressButtons("Back", "Back", "Back");
  await app.getField("Search").fill("govee");
  await app.getCard("GVH5075_6C21").click();
  await visitWhenVisible(
    "details-broadcast",
    app.getControl("switch", "Keep readings"),
  );

  await app.pressButtons("Back", "Round", "Add sensors");
  await app.getControl("checkbox", "Select all").click();
  await app.getField("Password").fill(TEST_PASSWORD);
  await visitWhenVisible("add-sensors", app.getButton("Add"));
  await app.pressButtons("Add", "Start round");
  await visitWhenVisible("round-running", app.getText("Round in progress"));
  await visitWhenVisible("round", app.getText("Round finished"));
  await app.pressButtons("Set limits");
  await app.chooseOption("Room");
  for (const name of ["Dry Store", "Dispensary"])
    await app.getControl("checkbox", name).click();
  await visitWhenVisible("bulk-limits", app.getButton("Apply"));
  await app.pressButtons("Apply");
  await visitWhenVisible("bulk-results", app.getButton("Back to the form"));

  await app.pressButtons("Back", "Back", "Saved Data");
  await visitWhenVisible("saved", app.getButton("Select several"));
  await app.pressButtons("Delete history of Cold Room");
  await visitWhenVisible("delete", app.getButton("Delete"));
  await app.pressButtons("Cancel", "Back", "Settings");
  await visitWhenVisible("settings", app.getButton("Back up"));

  await app.launchApp({
    sensors: [
      {
        id: "C1:00:00:00:00:09",
        name: "Old Logger",
        log: [
          [600, 4.2, 51],
          [900, 4.3, null],
        ],
      },
    ],
  });
  await app.downloadSensor("Old Logger");
  await app.pressButtons("Records set aside");
  await visitWhenVisible("set-aside", app.getText("The date is impossible"));

  await app.launchApp({ phone: { permission: "denied" } });
  await visitWhenVisible("list-permission", app.getButton("Open settings"));
}
