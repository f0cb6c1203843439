import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import {
  buildLoggerSpec,
  LOGGERS,
  snapToExpectedTimes,
} from "@/tests/support/loggers";
import { parseCsvRows } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

for (const logger of LOGGERS) {
  const {
    label,
    toleranceS,
    hasPassword = false,
    convertRow = (row) => row,
  } = logger;

  test(`a ${label} log goes from the list to a CSV`, async ({ app }) => {
    const spec = buildLoggerSpec(logger, 400, START_TIME - 10);
    await app.launchApp({
      sensors: [buildFreezer({ ...spec, faults: { dropFrames: [3] } })],
    });
    await app.downloadSensor("Freezer A", { hasPassword });
    await app.pressButtons("Export");
    const rows = parseCsvRows((await app.shareFile()).lines);
    const expectedRows = spec.log.map(convertRow);
    expect(snapToExpectedTimes(rows, expectedRows, toleranceS)).toEqual(
      expectedRows,
    );
  });
}

test("a card's caption gives the brand and model", async ({ app }) => {
  await app.launchApp({ sensors: [buildFreezer({ family: "switchbot" })] });
  await expect(app.getCard("Freezer A")).toContainText(
    "SwitchBot Meter Plus · ",
  );
});

test("a Govee with encrypted firmware says so, and offers its live readings", async ({
  app,
}) => {
  await app.launchApp({
    sensors: [buildFreezer({ family: "govee", isEncrypted: true })],
  });
  await app.openSensor("Freezer A");
  await app.pressButtons("Connect");
  await expect(
    app.getText(/keeps a log, but its firmware encrypts it/),
  ).toBeVisible();
  await expect(app.getControl("switch", "Keep readings")).toBeVisible();
});
