// Pages are broken here, not by the printer, because iOS may print neither margin boxes nor repeated table heads.
import type { Section } from "./blocks";
import { markup, type Content, type Markup } from "./markup";
import { estimateTextHeight } from "./measureText";
import { FONTS, PAGE_HEADER, SECTION_GAP } from "./metrics";

/** Left free on each page, for text that wraps more than estimated. */
const RESERVED_HEIGHT = 18;

export interface PageHeader {
  subject: string;
  period: string;
}

export interface Page {
  header: PageHeader;
  sections: Markup[];
}

function estimateHeaderHeight(
  { subject, period }: PageHeader,
  pageWidth: number,
): number {
  const width = pageWidth - PAGE_HEADER.numberWidth;
  return (
    estimateTextHeight(subject, FONTS.strong, width) +
    estimateTextHeight(period, FONTS.body, width) +
    PAGE_HEADER.paddingBottom
  );
}

/** Fills new pages with the sections. */
export async function paginateSections(
  sections: Section[],
  header: PageHeader,
  { width, height }: { width: number; height: number },
  yieldIfDue: () => Promise<void>,
): Promise<Page[]> {
  const bodyHeight =
    height - estimateHeaderHeight(header, width) - RESERVED_HEIGHT;
  const pages: Page[] = [];
  let freeHeight = 0;

  function placePart(section: Section, contents: Content[]): void {
    if (contents.length > 0)
      pages[pages.length - 1].sections.push(
        markup`<section>${section.renderPart(contents)}</section>`,
      );
  }

  for (const section of sections) {
    const headHeight = SECTION_GAP + section.headHeight;
    let contents: Content[] = [];
    for (const block of section.blocks) {
      if (contents.length === 0) freeHeight -= headHeight;
      if (block.height > freeHeight) {
        placePart(section, contents);
        pages.push({ header, sections: [] });
        contents = [];
        freeHeight = bodyHeight - headHeight;
      }
      contents.push(block.content);
      freeHeight -= block.height;
      await yieldIfDue();
    }
    placePart(section, contents);
  }
  return pages;
}

export function renderPage(
  { header, sections }: Page,
  appName: string,
  pageLabel: string,
): Markup {
  return markup`<article><header><div>
    <div><p class="strong">${header.subject}</p><p>${header.period}</p></div>
    <div class="pageNumber"><p class="strong brand">${appName}</p><p>${pageLabel}</p></div>
  </div></header><div>${sections}</div></article>`;
}
