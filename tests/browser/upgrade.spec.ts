import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/AppPage";
import { installDatabaseFaults } from "@/tests/support/browser/databaseFaults";

const UPGRADE_TITLE = "Updating your data";

/** The browser's SQLite cannot open a file in WAL mode, which bytes 18 and 19 of the header select. */
const DATABASE = readFileSync("tests/fixtures/version-1-site.db").fill(
  1,
  18,
  20,
);

/** Runs in the page. expo-sqlite stores each file under a random name, after a header with the real one. */
async function overwriteDatabaseFile(base64) {
  const HEADER_LENGTH = 4096;
  const bytes = Uint8Array.from(atob(base64), (text) => text.charCodeAt(0));
  const handles = [await navigator.storage.getDirectory()];
  for (const handle of handles) {
    if (handle.kind === "directory") {
      handles.push(...(await Array.fromAsync(handle.values())));
      continue;
    }
    const header = (await handle.getFile()).slice(0, HEADER_LENGTH);
    if (!(await header.text()).startsWith("/dewline.db\0")) continue;
    const content = new Blob([await header.arrayBuffer(), bytes]);
    await content.stream().pipeTo(await handle.createWritable());
  }
}

/** Runs in the page. */
function pauseDatabaseAtText(text) {
  new MutationObserver(() => {
    if (sessionStorage.wasPaused || !document.body?.innerText.includes(text))
      return;
    sessionStorage.wasPaused = true;
    window.setDatabaseMode("paused");
  }).observe(document, { childList: true, subtree: true });
}

test("an upgrade from version 1 that is interrupted finishes at the next start", async ({
  app,
  page,
}) => {
  await installDatabaseFaults(page);
  await app.launchApp({ sensors: [] });
  await app.getButton("Settings").waitFor();
  await page.route("**/blank", (route) =>
    route.fulfill({ contentType: "text/html", body: "" }),
  );
  await page.goto(new URL("/blank", app.url).href);
  // The file stays locked until the previous page's worker has ended.
  await expect(() =>
    page.evaluate(overwriteDatabaseFile, DATABASE.toString("base64")),
  ).toPass();

  await page.addInitScript(pauseDatabaseAtText, UPGRADE_TITLE);
  await app.launchApp();
  await expect(app.getText(UPGRADE_TITLE)).toBeVisible();
  await page.reload();
  // The database was written by a phone that is set to German.
  await app.pressButtons("Gespeicherte Daten");
  await expect(app.getText(/6,000 Datensätze/)).toBeVisible();
});
