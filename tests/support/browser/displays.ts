import { expect } from "@playwright/test";

const SIMULATOR_BAR_HEIGHT = 44;

/** For polling a check until the page has settled. A failure fails the test, but the other states are still checked. */
export const expectSettled = expect.configure({ soft: true, timeout: 30_000 });

export const DISPLAYS = {
  phone: { width: 390, height: 844, fontScale: 1 },
  smallPhone: { width: 320, height: 568, fontScale: 1 },
  tablet: { width: 820, height: 1180, fontScale: 1 },
  phoneLargeText: { width: 390, height: 844, fontScale: 2 },
  smallPhoneLargeText: { width: 320, height: 568, fontScale: 2 },
};

/**
 * Runs in the page. react-native-web ignores the system's font scale and drops the
 * props that limit it, so they are read from React's tree and applied as a phone does.
 */
function scaleFonts(fontScale) {
  function findMaxScale(element) {
    const key = Object.keys(element).find((name) =>
      name.startsWith("__reactFiber"),
    );
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const element of document.querySelectorAll("[dir], [dir] span")) {
    element.dataset.baseSize ??= parseFloat(getComputedStyle(element).fontSize);
    const scale = Math.min(fontScale, findMaxScale(element));
    element.style.fontSize = `${element.dataset.baseSize * scale}px`;
  }
}

function waitForFrames(page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++)
      await new Promise(requestAnimationFrame);
  });
}

export async function applyDisplay(page, { width, height, fontScale }) {
  await page.setViewportSize({ width, height: height + SIMULATOR_BAR_HEIGHT });
  await waitForFrames(page);
  await page.evaluate(scaleFonts, fontScale);
  await waitForFrames(page);
}

const PAGE_COLORS = { light: "rgb(247, 249, 252)", dark: "rgb(18, 18, 18)" };

export const THEMES = Object.keys(PAGE_COLORS);

/** Retries, because Chromium drops the change event when a render reads the media query first. */
export function applyTheme(page, theme) {
  let isRetry = false;
  return expect(async () => {
    if (isRetry) {
      await page.emulateMedia({
        colorScheme: theme === "dark" ? "light" : "dark",
      });
      await waitForFrames(page);
    }
    isRetry = true;
    await page.emulateMedia({ colorScheme: theme });
    await expect(page.locator("body")).toHaveCSS(
      "background-color",
      PAGE_COLORS[theme],
      { timeout: 2000 },
    );
  }).toPass({ timeout: 30_000 });
}
