import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { test } from "@/tests/support/AppPage";
import { visitAllScreens } from "@/tests/support/visitAllScreens";

test.slow();

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await visitAllScreens(app, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screenName,
        )
        .toEqual([]);
    });
  });
}

test("at 320 points every control is on screen and at least 44 points in size", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await visitAllScreens(app, async (screenName) => {
    const controls = page
      .locator(
        "[role=button], [role=radio], [role=checkbox], textarea, input:not([role=switch])",
      )
      .filter({ visible: true });
    const failingLabels = await controls.evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.offsetWidth < 44 ||
            element.offsetHeight < 44 ||
            element.getBoundingClientRect().right > window.innerWidth,
        )
        .map((element) => element.ariaLabel),
    );
    expect.soft(failingLabels, screenName).toEqual([]);
  });
});

test("a whole run requests nothing but the app's own files", async ({
  app,
  context,
}) => {
  const requestedOrigins = new Set();
  context.on("request", (request) =>
    requestedOrigins.add(
      `${request.method()} ${new URL(request.url()).origin}`,
    ),
  );
  await visitAllScreens(app, async (screenName) => {
    if (screenName === "export") await app.shareFile();
    if (screenName === "export") await (await app.openReport()).close();
    if (screenName === "settings") await app.shareFile("Back up");
  });
  expect([...requestedOrigins]).toEqual([`GET ${app.url}`]);
});
