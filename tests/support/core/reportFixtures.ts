import { unescape } from "html-escaper";
import { createLocalization } from "@/tests/support/localization";
import { createTaskControl } from "./coreFixtures";

function extractText(html) {
  const text = html
    .replace(/<\/td><td.*?>/g, " | ")
    .replace(/<.*?>/g, " ")
    .replaceAll("\u00ad", "")
    .replace(/\s+/g, " ");
  return unescape(text.trim());
}

/** Shares a report, of all places by default. Resolves to its text, also by page and by table row. */
export async function printReport(app, { format, ...request } = {}) {
  await app.facade.reports.shareReport(
    {
      placeIds: app.facade.places.current.getValue().map(({ id }) => id),
      period: "all",
      paperSize: "A4",
      ...request,
    },
    createLocalization(format).formatter.options,
    createTaskControl(),
  );
  const html = app.files.sharedFiles.at(-1).text;
  const pages = html.match(/<article>.*?<\/article>/gs).map(extractText);
  const rows = (html.match(/<tr class.*?<\/tr>/gs) ?? []).map(extractText);
  return { html, pages, rows, text: pages.join("\n") };
}

/** Signs the place's pending check as AB, with a present reading of 5 °C. */
export async function signCheck({ facade }, placeId) {
  const { figures } = await facade.history.readPendingCheck(placeId);
  const presentReading = { temperature: 500, humidity: null };
  await facade.logbook.signChecks(
    [{ placeId, figures: { ...figures, presentReading } }],
    "AB",
  );
}
