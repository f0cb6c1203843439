import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { buildLog } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";

const SCENARIO = {
  sensors: [buildFreezer({ log: buildLog(2000, START_TIME) })],
};

test("nothing is logged on the way from the list to a CSV", async ({
  app,
  page,
}) => {
  const messages = [];
  page.on("console", (message) => messages.push(message.text()));
  await app.launchApp(SCENARIO);
  await app.downloadSensor("Freezer A");
  await app.pressButtons("Charts", "Export");
  await app.shareFile();
  expect(messages).toEqual([]);
});
