import { expect } from "@playwright/test";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { test } from "@/tests/support/browser/AppPage";
import { setPageTime } from "@/tests/support/browser/pageTime";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { buildFreezer, buildLab } from "@/tests/support/scenarios";

const NOW = Date.parse("2026-07-03T08:00:00Z") / 1000;
const HOUR_COUNT = 40 * 24;
const NOTE_TEXT = "Tür stand offen, Ware geprüft";

function buildHourlyLog(temperatures) {
  return buildLogFromTemperatures(temperatures, NOW, 3600);
}

const FREEZER = buildFreezer({
  serialNumber: "F-001",
  temperatureC: -20,
  log: buildHourlyLog(repeatValue(-20, HOUR_COUNT).with(500, -12.5)),
});
const LAB = buildLab({
  serialNumber: "L-002",
  log: buildHourlyLog(repeatValue(20, HOUR_COUNT)),
});

test.use({ locale: "de-DE" });

async function readMonthlyReportRows(app) {
  await app.pressButtons("Mehrere auswählen");
  await app.toggleCheckbox("Alle auswählen");
  await app.pressButtons("Exportieren (2)");
  await app.chooseOption("Datum");
  await app.pressButtons("Letzter Monat");
  await expect(app.getText("1.440 Datensätze")).toBeVisible();
  const report = await app.openReport();
  const rows = await report.getByRole("row").allTextContents();
  await report.close();
  // A sensor's Bluetooth id differs from phone to phone.
  return rows.map((row) => row.replace(/Reference · [\w:-]+/, ""));
}

test("an operator's week on a German phone", async ({ app, page }) => {
  await setPageTime(page, NOW);
  await app.launchApp({ sensors: [FREEZER, LAB] });

  await test.step("sets a freezer to −25 to −15", async () => {
    await app.connectSensor("Freezer A");
    await app.pressButtons("Alarme");
    await app.enterLimit("Untere Temperatur", "25");
    await app.pressButtons("Plus oder Minus: Untere Temperatur");
    await app.enterLimit("Obere Temperatur", "15,0");
    await app.pressButtons("Plus oder Minus: Obere Temperatur", "Speichern");
    await expect(app.getButton("Alarme")).toContainText(
      "−25,0 °C bis −15,0 °C",
    );
  });

  await test.step("renames it", async () => {
    await app.getField("Name").fill("Tiefkühler 1");
    await app.pressButtons("Speichern");
    await expect(app.getControl("heading", "Tiefkühler 1")).toBeVisible();
  });

  await test.step("runs a round", async () => {
    await app.pressButtons("Zurück", "Rundgang", "Sensoren hinzufügen");
    await expect(app.getText("0 von 2")).toBeVisible();
    await app.toggleCheckbox("Alle auswählen");
    await app.getField("Passwort").fill(TEST_PASSWORD);
    await app.pressButtons("Hinzufügen", "Rundgang starten");
    await expect(app.getText("Rundgang beendet")).toBeVisible();
  });

  await test.step("explains the excursion", async () => {
    await app.pressButtons("1 Abweichung ohne Notiz");
    await app.addNote(NOTE_TEXT);
    await app.pressButtons("Zurück");
    await expect(app.getButton("1 Abweichung ohne Notiz")).toBeHidden();
  });

  const reportRows = await test.step("shares last month's report", async () => {
    await app.pressButtons("Zurück", "Gespeicherte Daten");
    const rows = await readMonthlyReportRows(app);
    expect(rows.filter((row) => row.startsWith("Über"))).toEqual([
      expect.stringContaining(`1 h−12,50\u00a0°C[1] ${NOTE_TEXT}`),
    ]);
    return rows;
  });

  await test.step("gets the same report on a new iPhone", async () => {
    await app.pressButtons("Zurück", "Zurück", "Einstellungen");
    const backup = await app.createBackup();
    await app.clearStorage();
    await app.launchApp({
      phone: { platform: "ios" },
      sensors: [
        {
          ...FREEZER,
          name: "Tiefkühler 1",
          id: "7B1E52C8-884F-4D0A-9C3B-52C8884F0A01",
        },
      ],
    });
    await app.pressButtons("Einstellungen");
    await app.pickBackupFile(backup.text);
    await app.pressDialogButton("Wiederherstellen");
    await expect(app.getText("1.920 Datensätze hinzugefügt.")).toBeVisible();
    await app.pressButtons("Zurück");
    await app.downloadSensor("Tiefkühler 1");
    await expect(
      app.getText("960 Datensätze auf diesem Telefon"),
    ).toBeVisible();
    await app.pressButtons("Zurück", "Gespeicherte Daten");
    expect(await readMonthlyReportRows(app)).toEqual(reportRows);
  });
});
