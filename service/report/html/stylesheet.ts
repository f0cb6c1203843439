import { PAGE_MARGIN } from "@/constants/export";
import { LIGHT_PALETTE } from "@/constants/palette";
import { Markup } from "./markup";
import {
  BORDER_WIDTH,
  CELL_PADDING,
  FONTS,
  PAGE_HEADER,
  SECTION_GAP,
  SIGNATURE_HEIGHT,
  VERDICT_BOX,
} from "./metrics";

const { brand, onBrand, bodyText, mutedText, separator, page, tones } =
  LIGHT_PALETTE;

const FONT_RULES = Object.entries(FONTS).map(
  ([name, { size, lineHeight, isBold }]) =>
    `.${name} { font-size: ${size}pt; line-height: ${lineHeight}pt; font-weight: ${isBold ? 700 : 400}; }`,
);

/**
 * Colour never carries meaning alone. A page is a CSS table, so that where the printer
 * repeats table heads, a row taller than a page still continues under the header.
 */
export const STYLESHEET = new Markup(`
@page { margin: ${PAGE_MARGIN}pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0 auto; color: ${bodyText}; overflow-wrap: anywhere; font-family: Helvetica, Arial, Roboto, sans-serif; -webkit-text-size-adjust: none; }
${FONT_RULES.join("\n")}
p, th, td { white-space: pre-wrap; }
article { display: table; table-layout: fixed; width: 100%; }
article + article { break-before: page; }
@media screen { article { margin: ${PAGE_MARGIN}pt 0; } }
header { display: table-header-group; break-inside: avoid; }
header > div { display: flex; justify-content: space-between; padding-bottom: ${PAGE_HEADER.paddingBottom - 1.5}pt; border-bottom: 1.5pt solid ${brand}; }
.pageNumber { flex: 0 0 ${PAGE_HEADER.numberWidth}pt; text-align: right; }
.brand { color: ${brand}; }
section { padding-top: ${SECTION_GAP}pt; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: ${CELL_PADDING.block}pt ${CELL_PADDING.inline}pt; text-align: left; vertical-align: top; border-bottom: ${BORDER_WIDTH}pt solid ${separator}; }
th { background: ${page}; border-bottom-color: ${mutedText}; vertical-align: bottom; }
.dense th, .dense td { padding-block: ${CELL_PADDING.denseBlock}pt; }
.numeric { text-align: right; padding-inline: 0 ${2 * CELL_PADDING.inline}pt; }
tr.alarm { background: ${tones.alarm.tint}; }
tr.warning { background: ${tones.warning.tint}; }
.muted, .none, .withdrawn, dt { color: ${mutedText}; }
.withdrawn { text-decoration: line-through; }
.inRange { color: ${tones.good.text}; }
.outOfRange { color: ${tones.alarm.text}; }
.incomplete { color: ${tones.warning.text}; }
.verdict { padding: ${VERDICT_BOX.padding - BORDER_WIDTH}pt; border: ${BORDER_WIDTH}pt solid ${mutedText}; border-radius: 6pt; }
.verdict > div { display: flex; justify-content: space-between; align-items: start; }
.pill { flex: 0 0 ${VERDICT_BOX.pillWidth}pt; border: 1.5pt solid; border-radius: 9pt; text-align: center; }
.pill.outOfRange { color: ${onBrand}; background: ${tones.alarm.text}; border-color: ${tones.alarm.text}; }
.pill.incomplete { border-style: dashed; }
dl { display: flex; gap: 24pt; height: ${VERDICT_BOX.figuresHeight}pt; padding-top: 3pt; white-space: nowrap; }
svg { display: block; overflow: visible; font-size: 7px; }
.signature { display: flex; align-items: flex-end; gap: 20pt; height: ${SIGNATURE_HEIGHT}pt; }
.signature p { flex: 1; border-top: ${BORDER_WIDTH}pt solid ${bodyText}; }
`);
