import { QUANTITIES } from "@/constants/limits";
import { LIGHT_PALETTE } from "@/constants/palette";
import {
  buildSection,
  layOutLines,
  stackBlocks,
  type Block,
  type Section,
} from "@/service/report/html/blocks";
import { markup } from "@/service/report/html/markup";
import { getPlotArea, layOutPlot } from "@/service/report/html/plot";
import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { buildPanelGeometry } from "@/utils/chart/panelGeometry";

const PLOT_HEIGHTS: Record<Quantity, number> = {
  temperature: 102,
  humidity: 45,
};

function layOutChart(
  view: HistoryView,
  quantity: Quantity,
  { t, formatter, width }: ReportContext,
): Block {
  const { bodyText, series, tones } = LIGHT_PALETTE;
  const area = getPlotArea(view.span, width, PLOT_HEIGHTS[quantity]);
  const geometry = buildPanelGeometry(view, quantity, area, formatter);
  const limitPath = geometry.limitPaths.join("");
  const caption = [
    `${t(`quantity.${quantity}`)} (${formatter.getUnitSymbol(quantity)})`,
    limitPath && t("report.legend.limits"),
    geometry.bandPath && t("report.legend.excursions"),
    geometry.uncertainPath && t("doubt.reportLegend"),
    geometry.notInUsePath && t("report.legend.notInUse"),
  ];
  const shapes = markup`
    <path d="${geometry.notInUsePath}" fill="${tones.neutral.mark}" opacity="0.35"/>
    <path d="${geometry.uncertainPath}" fill="${tones.warning.mark}" opacity="0.3"/>
    <path d="${geometry.bandPath}" fill="${tones.alarm.mark}" opacity="0.2"/>
    <path d="${geometry.rangePath}" fill="${series[quantity]}" opacity="0.3"/>
    <path d="${geometry.linePath}" stroke="${series[quantity]}" stroke-width="0.8" stroke-linecap="round"/>
    <path d="${geometry.dotPath}" stroke="${series[quantity]}" stroke-width="2.6" stroke-linecap="round"/>
    <path d="${limitPath}" stroke="${bodyText}" stroke-width="0.8" stroke-dasharray="5 3"/>`;
  return stackBlocks([
    ...layOutLines([caption.filter(Boolean).join(" · ")], width),
    layOutPlot(area, geometry.valueTicks, shapes, formatter),
  ]);
}

export function buildChartSection(
  { view }: PlaceReport,
  context: ReportContext,
): Section {
  return buildSection(
    [],
    QUANTITIES.filter((quantity) => view.statistics[quantity]).map((quantity) =>
      layOutChart(view, quantity, context),
    ),
  );
}
