import { expect } from "@playwright/test";

const CONTAINER_SELECTOR = "[data-testid=toastAnimatedContainer]";
const MESSAGE_SELECTOR = `${CONTAINER_SELECTOR} [role=alert] > :last-child`;

/** Runs in the page. */
function recordLatestToast(selector) {
  window.latestToastText = "";
  new MutationObserver(() => {
    const message = document.querySelector(selector);
    if (message) window.latestToastText = message.textContent;
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

export function installToastRecorder(page) {
  return page.addInitScript(recordLatestToast, MESSAGE_SELECTOR);
}

/** Matches the latest toast since the launch, which may have expired already. */
export function expectToast({ page }, text) {
  return expect
    .poll(() => page.evaluate(() => window.latestToastText))
    .toMatch(text);
}

/** Call `suspendTimeouts` before the toast is shown. */
export async function waitForToastFadeIn({ page }) {
  await expect(page.locator(CONTAINER_SELECTOR)).toHaveCSS("opacity", "1");
  await expect(page.locator(MESSAGE_SELECTOR)).toBeInViewport({ ratio: 1 });
}

/** Hides toasts during `action`, which could otherwise meet one at any point of its animation. */
export async function runWithoutToasts({ page }, action) {
  const style = await page.addStyleTag({
    content: `${CONTAINER_SELECTOR} { display: none !important }`,
  });
  await action();
  await style.evaluate((element) => element.remove());
}
