import { LIGHT_PALETTE } from "@/constants/palette";
import type { Localization } from "@/types/common/localization.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { buildPanelGeometry } from "@/utils/chart/panelGeometry";
import { buildTimeTicks } from "@/utils/chart/timeTicks";
import { markup, type Markup } from "./markup";

const PLOT_WIDTH = 640;
const PLOT_HEIGHTS: Record<Quantity, number> = {
  temperature: 125,
  humidity: 70,
};
const MARGINS = { left: 32, right: 22, top: 4, bottom: 18 };

export function renderChart(
  view: HistoryView,
  quantity: Quantity,
  { t, formatter }: Localization,
): Markup {
  const { separator, mutedText, bodyText, series, tones } = LIGHT_PALETTE;
  const height = PLOT_HEIGHTS[quantity];
  const geometry = buildPanelGeometry(
    view,
    quantity,
    { span: view.span, width: PLOT_WIDTH, height },
    formatter,
  );
  const viewBox = [
    -MARGINS.left,
    -MARGINS.top,
    PLOT_WIDTH + MARGINS.left + MARGINS.right,
    height + MARGINS.top + MARGINS.bottom,
  ];
  const valueAxis = geometry.valueTicks.map(
    ({ y, label }) =>
      markup`<path d="M0,${y}H${PLOT_WIDTH}" stroke="${separator}"/><text x="-5" y="${y + 3}" text-anchor="end">${label}</text>`,
  );
  const timeAxis = buildTimeTicks(view.span, PLOT_WIDTH, formatter).map(
    ({ x, label }) =>
      markup`<path d="M${x},0V${height + 3}" stroke="${separator}"/><text x="${x}" y="${height + 14}" text-anchor="middle">${label}</text>`,
  );
  return markup`<figure>
    <figcaption>${t(`quantity.${quantity}`)} (${formatter.getUnitSymbol(quantity)})${geometry.uncertainPath && ` · ${t("doubt.reportLegend")}`}</figcaption>
    <svg viewBox="${viewBox.join(" ")}">
      <g fill="${mutedText}">${valueAxis}${timeAxis}</g>
      <path d="${geometry.uncertainPath}" fill="${tones.warning.mark}" opacity="0.3"/>
      <path d="${geometry.bandPath}" fill="${tones.alarm.mark}" opacity="0.2"/>
      <g fill="none" stroke-linejoin="round">
        <rect width="${PLOT_WIDTH}" height="${height}" stroke="${mutedText}" stroke-width="0.5"/>
        <path d="${geometry.limitPaths.join("")}" stroke="${bodyText}" stroke-dasharray="6 4"/>
        <path d="${geometry.linePath}" stroke="${series[quantity]}" stroke-width="1.2" stroke-linecap="round"/>
        <path d="${geometry.dotPath}" stroke="${series[quantity]}" stroke-width="3.5" stroke-linecap="round"/>
      </g>
    </svg>
  </figure>`;
}
