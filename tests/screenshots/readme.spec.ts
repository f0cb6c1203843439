import { expect } from "@playwright/test";
import { test } from "@/tests/support/AppPage";
import { PHONE_CONTEXT } from "@/tests/support/browser";
import { visitAllScreens } from "@/tests/support/visitAllScreens";

const SCREEN_NAMES = { light: ["list", "details"], dark: ["chart", "round"] };
const SIMULATOR_BAR_HEIGHT = 44;
const ANIMATION_DURATION_MS = 800;
const { width, height } = PHONE_CONTEXT.viewport;

test.use({
  viewport: { width, height: height + SIMULATOR_BAR_HEIGHT },
  deviceScaleFactor: 2,
});

async function captureReport(app) {
  await app.getField("Site name").fill("Sample pharmacy");
  await app.chooseOption("7 d");
  const report = await app.openReport();
  await report.setViewportSize({ width: 794, height: 1123 });
  await report.addStyleTag({ content: "body { padding-top: 10mm }" });
  await expect(report.getByText("Out of range")).toBeVisible();
  await report.screenshot({
    path: "docs/screenshots/report.png",
    scale: "css",
  });
  await report.close();
}

for (const [colorScheme, screenNames] of Object.entries(SCREEN_NAMES)) {
  test(`captures the ${colorScheme} screenshots for the docs`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await visitAllScreens(app, async (screenName) => {
      if (screenName === "export" && colorScheme === "light")
        await captureReport(app);
      if (!screenNames.includes(screenName)) return;
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `docs/screenshots/${screenName}.png`,
        clip: { x: 0, y: 0, width, height },
      });
    });
  });
}
