import { expect } from "@playwright/test";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { test } from "@/tests/support/browser/AppPage";
import { snapToExpectedTimes } from "@/tests/support/loggers";
import { parseCsvRows } from "@/tests/support/logs";
import { buildSite } from "@/tests/support/scenarios";

test("a round of 40 with an offline sensor, another password and a dropout ends with the right rows and summary", async ({
  app,
  page,
}) => {
  test.slow();
  const sensors = buildSite(40, 120);
  const [offline, locked, , , interrupted, lowBattery] = sensors;
  locked.password = "different";
  interrupted.faults = { powerOffAfterRecords: 60 };
  interrupted.alarms = { tempLowC: -19 };
  lowBattery.batteryPct = 9;

  await app.launchApp({ sensors });
  await app.pressButtons("Round", "Add sensors");
  await expect(app.getText("0 of 40")).toBeVisible();
  await app.toggleCheckbox("Select all");
  await app.getField("Password").fill(TEST_PASSWORD);
  await app.pressButtons("Add");
  await app.setSimulatorSwitch("Power: Unit 1 (", false);
  await app.pressButtons("Start round");
  await expect(app.getText("38 of 40 read")).toBeVisible({ timeout: 400_000 });
  await app.pressButtons("Stop round");

  await expect(page.getByRole("listitem")).toHaveText([
    /Was too cold: Unit 5$/,
    /Not read: Unit 1, Unit 2 · Low battery\s\(1\) · No limits\s\(36\)$/,
  ]);
  await app.pressButtons("Report or CSV for the site");
  const [header, ...lines] = (await app.shareFile()).lines;
  for (const sensor of sensors) {
    const expectedRows =
      sensor === offline || sensor === locked ? [] : sensor.log;
    const rows = parseCsvRows([
      header,
      ...lines.filter((line) => line.includes(sensor.id)),
    ]);
    expect(
      sensor.family === "ruuvi"
        ? snapToExpectedTimes(rows, expectedRows, 3)
        : rows,
    ).toEqual(expectedRows);
  }
});

test("Continue round asks for a missing password, which completes every sensor that needs it", async ({
  app,
}) => {
  await app.launchApp({ sensors: buildSite(2, 20) });
  await app.pressButtons("Round", "Add sensors");
  await expect(app.getText("0 of 2")).toBeVisible();
  await app.toggleCheckbox("Select all");
  await app.pressButtons("Add", "Start round");
  await expect(app.getButton("Enter password")).toHaveCount(2);
  await app.pressButtons("Continue round");
  await app.getField("Password").fill(TEST_PASSWORD);
  await app.toggleCheckbox("Use for all 2 sensors that need one");
  await app.pressButtons("Try again");
  await expect(app.getText("2 of 2 read")).toBeVisible();
});

test("sensors with one name are told apart, named and given limits while being added", async ({
  app,
}) => {
  await app.launchApp({
    sensors: buildSite(1, 20),
    adverts: [
      {
        id: "49:00:00:00:0A:01",
        localName: "sps",
        manufacturerData: "900188130000005008",
      },
      {
        id: "49:00:00:00:0B:02",
        localName: "sps",
        manufacturerData: "600488130000005008",
      },
    ],
  });
  await app.pressButtons("Round", "Add sensors");
  await expect(app.getText("11.2 °C")).toBeVisible();
  await app.toggleCheckbox("sps · 0B02");
  await app.getField("Name").fill("Dairy");
  await expect(app.getField("Password")).toBeHidden();
  await app.pressButtons("Choose limits");
  await app.chooseOption("Chilled food");
  await app.pressButtons("Done", "Add", "Start round");
  await expect(app.getButton("Sign check")).toBeVisible();
  await expect(app.getCard("Dairy")).toContainText("Too warm");
});
