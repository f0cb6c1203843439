import { LIGHT_PALETTE } from "@/constants/palette";
import { Markup } from "./markup";

const { brand, bodyText, mutedText, separator, page, tones } = LIGHT_PALETTE;

/** No page size is set, so the content reflows to A4 or Letter. Colour never carries meaning alone. */
export const STYLESHEET = new Markup(`
@page { margin: 14mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${mutedText}; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0 auto; max-width: 190mm; color: ${bodyText}; overflow-wrap: anywhere; font: 9pt/1.35 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; padding-bottom: 5pt; border-bottom: 2pt solid ${brand}; }
h1, h2, h3 { margin: 0; break-after: avoid; }
h1 { font-size: 17pt; }
h2 { font-size: 14pt; }
h3 { margin: 11pt 0 3pt; font-size: 10pt; color: ${brand}; }
p { margin: 3pt 0; }
ul { margin: 0; padding-left: 12pt; font-size: 8pt; }
dl { display: flex; flex-wrap: wrap; gap: 4pt 20pt; margin: 7pt 0; }
dt, small { font-size: 7.5pt; color: ${mutedText}; }
dd { margin: 0; font-weight: 600; }
table { width: 100%; border-collapse: collapse; font-size: 8.5pt; }
tr, figure, .heading, .closing { break-inside: avoid; }
th, td { padding: 2pt 5pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${separator}; overflow-wrap: normal; }
th { background: ${page}; border-bottom-color: ${mutedText}; font-size: 7.5pt; vertical-align: bottom; }
.numeric td + td, .numeric th + th { text-align: right; }
.days td { padding-block: 1pt; }
.text { white-space: pre-wrap; overflow-wrap: anywhere; }
.excursions td:not(:last-child), .nowrap { white-space: nowrap; }
.excursions td:last-child { width: 100%; }
.brand { font-size: 12pt; font-weight: 700; color: ${brand}; white-space: nowrap; }
.heading { display: flex; justify-content: space-between; align-items: center; gap: 12pt; margin-top: 10pt; }
.paged { break-before: page; }
.paged .heading { margin-top: 0; }
.verdict { font-weight: 700; white-space: nowrap; }
.heading .verdict { padding: 3pt 11pt; border: 1.5pt solid; border-radius: 14pt; font-size: 11pt; }
.inRange { color: ${tones.good.text}; }
.outOfRange { color: ${tones.alarm.text}; }
.incomplete { color: ${tones.warning.text}; }
.heading .outOfRange { color: white; background: ${tones.alarm.text}; border-color: ${tones.alarm.text}; }
.heading .incomplete { border-style: dashed; }
figure { margin: 5pt 0 0; }
figcaption { font-size: 8pt; font-weight: 600; }
svg { display: block; width: 100%; overflow: visible; font-size: 10px; }
.signature { display: flex; gap: 20pt; margin-top: 38pt; }
.signature div { flex: 1; padding-top: 2pt; border-top: 0.75pt solid ${bodyText}; font-size: 8pt; }
`);
