// Playwright's own clock is not used, because it catches what timers throw, which must fail a test.

/** Shorter timeouts drive the layout and the simulated radio. */
const MIN_SUSPENDED_TIMEOUT_MS = 2500;

/** Runs in the page. Time passes from the real `runningSinceMs` on, or never if that is null. */
function overrideDate({ timeMs, runningSinceMs }) {
  const RealDate = (window.RealDate ??= Date);
  const readTimeMs = () =>
    timeMs + (runningSinceMs === null ? 0 : RealDate.now() - runningSinceMs);
  window.Date = new Proxy(RealDate, {
    get: (target, key) => (key === "now" ? readTimeMs : target[key]),
    construct: (_target, args) =>
      args.length > 0 ? new RealDate(...args) : new RealDate(readTimeMs()),
  });
}

async function applyPageTime(page, time, runningSinceMs) {
  const setting = { timeMs: time * 1000, runningSinceMs };
  await page.addInitScript(overrideDate, setting);
  await page.evaluate(overrideDate, setting);
}

/** The page's clock runs on from `time`, in Unix seconds, also across launches. */
export function setPageTime(page, time) {
  return applyPageTime(page, time, Date.now());
}

/** The page's clock stays at `time`, in Unix seconds. Timers still fire, but a simulated link delivers only its first notification. */
export function freezePageTime(page, time) {
  return applyPageTime(page, time, null);
}

/** Until the next launch, a toast, scan or connection attempt that starts from now on does not expire. */
export function suspendTimeouts(page) {
  return page.evaluate((minDelayMs) => {
    const { setTimeout } = window;
    window.setTimeout = (handler, delayMs, ...args) =>
      setTimeout(
        delayMs >= minDelayMs ? () => undefined : handler,
        delayMs,
        ...args,
      );
  }, MIN_SUSPENDED_TIMEOUT_MS);
}
