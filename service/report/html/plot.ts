import { LIGHT_PALETTE } from "@/constants/palette";
import type { TimeSpan } from "@/types/history/record.types";
import type { PanelGeometry, PlotArea } from "@/utils/chart/panelGeometry";
import { buildTimeTicks } from "@/utils/chart/timeTicks";
import type { Formatter } from "@/utils/format/formatter";
import type { Block } from "./blocks";
import { markup, type Content } from "./markup";

const MARGINS = { left: 24, right: 14, top: 3, bottom: 15 };

export function getPlotArea(
  span: TimeSpan,
  pageWidth: number,
  height: number,
): PlotArea {
  return { span, width: pageWidth - MARGINS.left - MARGINS.right, height };
}

/** Draws the axes under `shapes`. One unit is one point. */
export function layOutPlot(
  { span, width, height }: PlotArea,
  valueTicks: PanelGeometry["valueTicks"],
  shapes: Content,
  formatter: Formatter,
): Block {
  const { separator, mutedText } = LIGHT_PALETTE;
  const outerWidth = width + MARGINS.left + MARGINS.right;
  const outerHeight = height + MARGINS.top + MARGINS.bottom;
  const valueAxis = valueTicks.map(
    ({ y, label }) =>
      markup`<path d="M0,${y}H${width}" stroke="${separator}"/><text x="-4" y="${y + 2.5}" text-anchor="end">${label}</text>`,
  );
  const timeAxis = buildTimeTicks(span, width, formatter).map(
    ({ x, label }) =>
      markup`<path d="M${x},0V${height + 2}" stroke="${separator}"/><text x="${x}" y="${height + 10}" text-anchor="middle">${label}</text>`,
  );
  return {
    height: outerHeight,
    content: markup`<svg width="${outerWidth}pt" height="${outerHeight}pt" viewBox="${-MARGINS.left} ${-MARGINS.top} ${outerWidth} ${outerHeight}">
      <g fill="${mutedText}" stroke-width="0.6">${valueAxis}${timeAxis}</g>
      <g fill="none" stroke-linejoin="round">${shapes}<rect width="${width}" height="${height}" stroke="${mutedText}" stroke-width="0.4"/></g>
    </svg>`,
  };
}
