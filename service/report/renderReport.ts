import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import { markup, type Markup } from "./html/markup";
import { paginateSections, renderPage, type Page } from "./html/pages";
import { STYLESHEET } from "./html/stylesheet";
import { generateChapters } from "./reportChapters";

interface RenderControl {
  yieldIfDue(): Promise<void>;
  onProgress(fraction: number): void;
}

/** Renders a self-contained HTML document. Its content security policy blocks scripts and all requests. */
export async function renderReport(
  reports: PlaceReport[],
  context: ReportContext,
  { yieldIfDue, onProgress }: RenderControl,
): Promise<string> {
  const { t, formatter, width } = context;
  const hasHumidity = reports.some(({ view }) => view.statistics.humidity);
  const title = t(hasHumidity ? "report.title" : "report.temperatureTitle");

  const pages: Page[] = [];
  let chapterCount = 0;
  for (const { header, sections } of generateChapters(
    reports,
    title,
    context,
  )) {
    pages.push(
      ...(await paginateSections(sections, header, context, yieldIfDue)),
    );
    onProgress(Math.min(1, ++chapterCount / reports.length));
  }

  const renderedPages: Markup[] = [];
  for (const [index, page] of pages.entries()) {
    renderedPages.push(
      renderPage(
        page,
        t("appName"),
        t("report.page", { page: index + 1, total: pages.length }),
      ),
    );
    await yieldIfDue();
  }
  return markup`<!doctype html>
<html lang="${formatter.language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${title}</title>
  <style>${STYLESHEET}</style>
</head>
<body class="body" style="width:${width}pt">${renderedPages}</body>
</html>`.source;
}
