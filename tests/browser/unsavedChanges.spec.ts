import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { buildLog } from "@/tests/support/logs";
import { buildFreezer, buildLab } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

/** `path` lists the buttons that lead from the sensor's details to the form. */
const FORMS = [
  { path: [], field: "Name", exit: "Back" },
  { path: ["Alarms"], field: "High temperature", exit: "Back" },
  { path: ["Change password"], field: "New password", exit: "Cancel" },
  { path: ["Charts", "Add note"], field: "Action taken", exit: "Cancel" },
  { path: ["Back", "Round", "Set limits"], field: "Password", exit: "Back" },
  {
    path: ["Back", "Round", "Start round", "Enter password"],
    field: "Password",
    exit: "Cancel",
  },
];

test.beforeEach(async ({ app }) => {
  const freezer = buildFreezer({
    family: "kbeacon",
    alarms: { tempHighC: -15 },
    log: buildLog(50, START_TIME),
  });
  await app.launchApp({ sensors: [freezer, buildLab()] });
  await app.downloadSensor("Freezer A");
});

for (const { path, field, exit } of FORMS) {
  test(`leaving ${path.at(-1) ?? "the details"} asks first, and keeps the text`, async ({
    app,
  }) => {
    await app.pressButtons(...path);
    await app.getField(field).fill("12");
    await app.pressButtons(exit, "Keep editing");
    await expect(app.getField(field)).toHaveValue("12");
    await app.pressButtons(exit, "Discard");
    await expect(app.getText("Discard changes?")).toBeHidden();
    await expect(app.getField(field)).toBeHidden();
  });
}

test("leaving Add sensors asks first, and keeps the text", async ({ app }) => {
  await app.pressButtons("Back", "Round", "Add sensors");
  await app.toggleCheckbox("Lab 2");
  await app.getField("Name").fill("Dairy");
  await app.pressButtons("Back", "Keep editing");
  await expect(app.getField("Name")).toHaveValue("Dairy");
});

test("leaving Radio asks first, and keeps the choice", async ({ app }) => {
  await app.pressButtons("Radio");
  await app.chooseOption("250 ms");
  await app.pressButtons("Back", "Keep editing");
  await expect(app.getControl("radio", "250 ms")).toBeChecked();
});

test("leaving Export stores the site name", async ({ app }) => {
  await app.pressButtons("Export");
  await app.getField("Site name").fill("Depot");
  await app.pressButtons("Back", "Back", "Saved Data", "Export");
  await expect(app.getField("Site name")).toHaveValue("Depot");
});

test("a failed Save shows its error without scrolling the page", async ({
  app,
}) => {
  await app.pressButtons("Alarms");
  await app.setSimulatorSwitch("Freezer A", false);
  await expect(app.getField("Password")).toBeVisible();
  await app.getText(/^Dewline raises no alarm/).scrollIntoViewIfNeeded();
  await app.pressButtons("Save");
  await expect(app.getText(/^The sensor is not connected/)).toBeInViewport();
  await expect(app.getField("Password")).not.toBeInViewport();
});
