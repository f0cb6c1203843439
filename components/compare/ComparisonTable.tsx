import { memo } from "react";
import { FigureHeader, FigureRow } from "@/components/chart/FigureTable";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Pill } from "@/components/ui/Pill";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Localization } from "@/types/common/localization.types";
import type { HistoryView } from "@/types/history/statistics.types";
import { markExtremePlaces } from "@/utils/chart/comparison";
import { describeFigures } from "@/utils/chart/readingText";

/** Logs start and end a few minutes apart, which does not affect the comparison. */
const MIN_COMPARABLE_COVERAGE = 0.95;

/** Says why a place's figures are not like the others'. */
function describeCaveats(
  {
    statistics,
    coverage,
    isSpotData,
    notInUseSpans,
    uncertainSpans,
  }: HistoryView,
  { t, formatter }: Localization,
): string {
  const isPartial = coverage !== null && coverage < MIN_COMPARABLE_COVERAGE;
  const isAlwaysInUse = notInUseSpans.length === 0;
  const caveats = [
    isSpotData && t("chart.spotLegend"),
    statistics.rangeCount > 0 && t("chart.rangeLegend"),
    uncertainSpans.length > 0 && t("doubt.legend"),
    isPartial &&
      `${t("statistics.coverage")} ${formatter.formatCoverage(coverage)}`,
    isAlwaysInUse && statistics.recordCount === 0 && t("chart.noRecords"),
    !isAlwaysInUse && t("compare.withoutUnusedTime"),
  ];
  return caveats.filter(Boolean).join(" · ");
}

interface ComparisonTableProps {
  names: string[];
  views: HistoryView[];
}

export const ComparisonTable = memo(function ComparisonTable({
  names,
  views,
}: ComparisonTableProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const marks = markExtremePlaces(views.map(({ statistics }) => statistics));

  function renderRemarks(index: number) {
    const { isWarmest, isColdest } = marks[index];
    const caveats = describeCaveats(views[index], localization);
    if (!isWarmest && !isColdest && caveats === "") return null;
    return (
      <>
        {isWarmest && (
          <Pill tone="warning" label={t("report.comparison.warmest")} />
        )}
        {isColdest && (
          <Pill tone="info" label={t("report.comparison.coldest")} />
        )}
        {caveats !== "" && (
          <AppText variant="caption" isMuted>
            {caveats}
          </AppText>
        )}
      </>
    );
  }

  return (
    <AppCard title={t("quantity.temperature")}>
      <FigureHeader label={formatter.getUnitSymbol("temperature")} />
      {views.map((view, index) => (
        <FigureRow
          key={index}
          label={names[index]}
          figures={describeFigures(
            "temperature",
            view.statistics.temperature,
            view,
            formatter,
          )}
        >
          {renderRemarks(index)}
        </FigureRow>
      ))}
      <AppText variant="caption" isMuted>
        {t("report.comparison.caption")}
      </AppText>
    </AppCard>
  );
});
