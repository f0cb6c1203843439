import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { buildLog } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

test("Export remembers the spreadsheet format after a restart", async ({
  app,
}) => {
  const sensor = buildFreezer({ log: buildLog(10, START_TIME) });
  await app.launchApp({ sensors: [sensor] });
  await app.downloadSensor(sensor.name);
  await app.pressButtons("Export");
  const spreadsheetSwitch = app.page.getByRole("switch", {
    name: "For spreadsheets",
  });
  await app.pressControl(spreadsheetSwitch);
  await expect(spreadsheetSwitch).toBeChecked();

  await app.launchApp();
  await app.connectSensor(sensor.name);
  await app.pressButtons("Export");
  expect((await app.shareFile()).lines[0]).toContain(
    "timestamp_local,utc_offset,",
  );
});
