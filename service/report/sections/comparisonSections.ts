import { LIGHT_PALETTE } from "@/constants/palette";
import {
  buildSection,
  layOutHeading,
  type Line,
  type Section,
} from "@/service/report/html/blocks";
import { markup, type Markup } from "@/service/report/html/markup";
import { getPlotArea, layOutPlot } from "@/service/report/html/plot";
import { buildTable } from "@/service/report/html/table";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import type { LineMarker } from "@/types/history/chart.types";
import {
  buildComparisonGeometry,
  describeComparisonCaveats,
  getLineStyle,
  markExtremePlaces,
} from "@/utils/chart/comparison";
import { LINE_LETTERS, placeMarkers } from "@/utils/chart/lineMarkers";
import { buildStatisticColumns, formatStatisticCells } from "./figures";

const PLOT_HEIGHT = 170;

function renderLine(index: number, linePath: string, dotPath = ""): Markup {
  const { stroke, strokeWidth, strokeDasharray } = getLineStyle(
    LIGHT_PALETTE,
    index,
  );
  return markup`<g stroke="${stroke}"><path d="${linePath}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray.join(" ")}"/><path d="${dotPath}" stroke-width="3" stroke-linecap="round"/></g>`;
}

function renderMarker({ x, y, letter, color }: LineMarker): Markup {
  const { bodyText, cardFill } = LIGHT_PALETTE;
  return markup`<circle cx="${x}" cy="${y}" r="4.6" fill="${cardFill}" stroke="${color}" stroke-width="0.8"/><text x="${x}" y="${y + 2.5}" fill="${bodyText}" font-weight="700" text-anchor="middle">${letter}</text>`;
}

function renderLineSample(index: number): Markup {
  const marker = renderMarker({
    x: 5,
    y: 5,
    letter: LINE_LETTERS[index],
    color: LIGHT_PALETTE.comparison[index],
  });
  return markup`<svg width="40pt" height="10pt" viewBox="0 0 40 10">${renderLine(index, "M10,5H40")}${marker}</svg>`;
}

function buildPlotSection(
  reports: PlaceReport[],
  { t, formatter, width }: ReportContext,
): Section {
  const views = reports.map(({ view }) => view);
  const area = getPlotArea(views[0].span, width, PLOT_HEIGHT);
  const geometries = buildComparisonGeometry(
    views,
    "temperature",
    area,
    formatter,
  );
  const valueTicks = geometries
    .map((geometry) => geometry.valueTicks)
    .find((ticks) => ticks.length > 0);
  const lines = geometries.map(({ linePath, dotPath }, index) =>
    renderLine(index, linePath, dotPath),
  );
  const markers = placeMarkers(geometries, area, LIGHT_PALETTE);
  const shapes = [...lines, ...markers.map(renderMarker)];
  return buildSection(
    [
      layOutHeading(
        `${t("quantity.temperature")} (${formatter.getUnitSymbol("temperature")})`,
        width,
      ),
    ],
    valueTicks ? [layOutPlot(area, valueTicks, shapes, formatter)] : [],
  );
}

function buildPlaceCell(
  { place, view }: PlaceReport,
  localization: Localization,
): Line[] {
  const text = describeComparisonCaveats(view, localization);
  return [place.name, text && { text, font: "small", tone: "muted" }];
}

export function buildComparisonSections(
  reports: PlaceReport[],
  context: ReportContext,
): Section[] {
  const { t, width } = context;
  const marks = markExtremePlaces(reports.map(({ view }) => view.statistics));
  const table = buildTable(
    {
      title: t("report.comparison.title"),
      caption: t("report.comparison.caption"),
      columns: [
        { title: "", width: 46 },
        { title: t("place.title") },
        ...buildStatisticColumns("temperature", context),
        { title: "", width: 90 },
      ],
      items: reports.entries(),
      buildCells: ([index, report]) => [
        renderLineSample(index),
        buildPlaceCell(report, context),
        ...formatStatisticCells("temperature", report.view.statistics, context),
        [
          marks[index].isWarmest && {
            text: t("report.comparison.warmest"),
            font: "strong",
          },
          marks[index].isColdest && {
            text: t("report.comparison.coldest"),
            font: "strong",
          },
        ],
      ],
    },
    width,
  );
  return [buildPlotSection(reports, context), table];
}
