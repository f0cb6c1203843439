import {
  GROUP_NAMES,
  TRANSLATED_LOCALES,
  visitStateGroup,
} from "@/tests/screenStates/stateGroups";
import { test } from "@/tests/support/browser/AppPage";
import {
  applyDisplay,
  applyTheme,
  DISPLAYS,
  THEMES,
} from "@/tests/support/browser/displays";

test.slow();

/** Runs in the page. */
function measureHiddenHeight() {
  const root =
    document.querySelector("[aria-modal]") ?? document.querySelector("main");
  const scrollAreas = [...root.querySelectorAll("div")].filter(
    (element) => getComputedStyle(element).overflowY === "auto",
  );
  return Math.max(
    0,
    ...scrollAreas.map((area) => area.scrollHeight - area.clientHeight),
  );
}

async function captureWholeScreen(page, display, path) {
  const height = display.height + (await page.evaluate(measureHiddenHeight));
  await applyDisplay(page, { ...display, height });
  await page.screenshot({ path });
}

for (const locale of ["en-GB", ...TRANSLATED_LOCALES]) {
  test.describe(locale, () => {
    test.use({ locale });
    for (const groupName of GROUP_NAMES) {
      test(`captures the ${groupName} states`, ({ app, page }) =>
        visitStateGroup(app, groupName, async (stateName) => {
          for (const theme of THEMES) {
            await applyTheme(page, theme);
            for (const [displayName, display] of Object.entries(DISPLAYS)) {
              await applyDisplay(page, display);
              const name = `${locale}/${displayName}-${theme}/${stateName}`;
              await captureWholeScreen(page, display, `gallery/${name}.png`);
            }
          }
        }));
    }
  });
}
