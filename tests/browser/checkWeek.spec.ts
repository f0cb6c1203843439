import { expect } from "@playwright/test";
import { range } from "d3-array";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { test } from "@/tests/support/browser/AppPage";
import { setPageTime } from "@/tests/support/browser/pageTime";
import { expectToast } from "@/tests/support/browser/toasts";

const STEP_SECONDS = 1800;
const NOTE_TEXT = "Stock moved";

/** 2 July 2026 is a Thursday. */
function getJulyTime(day, hour) {
  return Date.UTC(2026, 6, day, hour - 2) / 1000;
}

function getVaccineTemperature(time) {
  return time >= getJulyTime(4, 10) && time < getJulyTime(5, 13) ? 15.2 : 5;
}

function buildFridge(index, name, now, getTemperature = () => 4) {
  return {
    id: `C1:00:00:00:00:0${index}`,
    name,
    temperatureC: getTemperature(now),
    log: range(getJulyTime(1, 0), now + 1, STEP_SECONDS).map((time) => [
      time,
      getTemperature(time),
      50,
    ]),
  };
}

/** Opens the app at 08:00. The dairy's sensor is dead from Sunday on. */
async function launchOnDay(app, day) {
  const now = getJulyTime(day, 8);
  await setPageTime(app.page, now);
  await app.launchApp({
    sensors: [
      buildFridge(1, "Antibiotics", now),
      { ...buildFridge(2, "Dairy", now), isPowered: day < 5 },
      buildFridge(3, "Vaccines", now, getVaccineTemperature),
    ],
  });
}

async function signCheck(app) {
  await app.pressButtons("Sign check", "Sign");
  await expectToast(app, "Check signed");
}

async function walkPastDeadSensor(app) {
  await app.pressButtons("Start round");
  await expect(app.getText("2 of 3 read")).toBeVisible();
  await app.pressButtons("Stop round");
}

/** Resolves to the last column of each place's table by day, from Thursday on and without the times of signing. */
async function readDayRemarks(report) {
  const places = [];
  for (const row of await report.getByRole("row").all()) {
    const cells = await row.locator("th, td").allInnerTexts();
    const day = /^(\w{3} \d) Jul 2026$/.exec(cells[0].trim())?.[1];
    if (day === "Wed 1") places.push({});
    else if (day)
      places.at(-1)[day] = cells
        .at(-1)
        .replace(/\s+/g, " ")
        .trim()
        .replace(/^08:\d\d /, "");
  }
  return places;
}

test("a week with a weekend failure, a dead sensor and a missed day", async ({
  app,
  page,
}) => {
  await test.step("Thursday: three fridges are added and checked", async () => {
    await launchOnDay(app, 2);
    await app.pressButtons("Round", "Add sensors");
    await expect(app.getText("0 of 3")).toBeVisible();
    await app.toggleCheckbox("Select all");
    await app.getField("Password").fill(TEST_PASSWORD);
    await app.toggleCheckbox("Remember on this phone");
    await app.pressControl(app.getButton("Choose limits").first());
    await app.chooseOption("Medicine fridge");
    await app.toggleCheckbox("Use for 3 ticked sensors");
    await app.pressButtons("Done", "Add", "Start round");
    await expect(app.getText("Every place stayed in range.")).toBeVisible();
    await app.pressButtons("Sign check");
    await app.getField("Initials").fill("AB");
    await app.pressButtons("Sign");
    await expectToast(app, "Check signed");
  });

  await test.step("Friday: nothing has to be typed", async () => {
    await launchOnDay(app, 3);
    await app.pressButtons("Round", "Start round");
    await signCheck(app);
  });

  await test.step("Monday: the worst place is in view without scrolling", async () => {
    await launchOnDay(app, 6);
    await app.pressButtons("Round");
    await walkPastDeadSensor(app);
    await expect(page.getByRole("listitem")).toHaveText([
      /Was too warm: Vaccines$/,
      /Not read: Dairy$/,
    ]);
    await expect(app.getCard("Vaccines")).toBeInViewport({ ratio: 1 });
    await expect(app.getCard("Vaccines")).toContainText(
      "5.0 °C46.2 %Lowest5.0 °C46.2 %Highest15.2 °C50.0 %",
    );
    await expect(app.getText("Above 8.0 °C for 1 d 3 h")).toBeInViewport({
      ratio: 1,
    });
  });

  // The logbook's read is queued behind the write of the stopped round, which the restart needs.
  await test.step("Monday: its card opens the earlier checks", async () => {
    await app.openSensor("Vaccines");

    await expect(app.getText("Check: In range")).toHaveCount(2);
  });

  await test.step("Monday: after a restart, the list leads back to it", async () => {
    await page.reload();
    await app.pressButtons(
      "1 not heard · 1 excursion without a note",
      "Sign check",
      "Add note",
    );
    await app.getField("Action taken").fill(NOTE_TEXT);
    await app.pressButtons("Save", "Sign");
    await expectToast(app, "Check signed");
  });

  await test.step("Wednesday: the check covers the missed Tuesday", async () => {
    await launchOnDay(app, 8);
    await app.pressButtons("Round");
    await walkPastDeadSensor(app);
    await expect(app.getText(/^Since 6 Jul 2026, 08:0\d$/)).toHaveCount(2);
    await signCheck(app);
  });

  await test.step("the report shows exactly that", async () => {
    await app.pressButtons("Report or CSV for the site");
    await app.chooseOption("7 d");
    const report = await app.openReport();
    const [antibiotics, dairy, vaccines] = await readDayRemarks(report);
    const atFour = "AB · 4.0 (4.0 to 4.0)";
    const atFive = "AB · 5.0 (5.0 to 5.0)";
    expect(antibiotics).toEqual({
      "Thu 2": atFour,
      "Fri 3": atFour,
      "Sat 4": "See Mon 6 Jul",
      "Sun 5": "See Mon 6 Jul",
      "Mon 6": atFour,
      "Tue 7": "No check",
      "Wed 8": atFour,
    });
    expect(dairy).toEqual({
      "Thu 2": atFour,
      "Fri 3": `${atFour} Unknown time`,
      "Sat 4": "No check · Unknown time",
      "Sun 5": "No check · Unknown time",
      "Mon 6": "AB · Not read Unknown time",
      "Tue 7": "No check · Unknown time",
      "Wed 8": "AB · Not read Unknown time",
    });
    expect(vaccines).toEqual({
      "Thu 2": atFive,
      "Fri 3": atFive,
      "Sat 4": "See Mon 6 Jul Excursion",
      "Sun 5": "See Mon 6 Jul Excursion",
      "Mon 6": "AB · 5.0 (5.0 to 15.2) · Out of range",
      "Tue 7": "No check",
      "Wed 8": atFive,
    });
    await expect(report.getByText(NOTE_TEXT).first()).toBeVisible();
  });
});
