import { memo } from "react";
import { FigureHeader, FigureRow } from "@/components/chart/FigureTable";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Pill } from "@/components/ui/Pill";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { HistoryView } from "@/types/history/statistics.types";
import {
  describeComparisonCaveats,
  markExtremePlaces,
} from "@/utils/chart/comparison";
import { describeFigures } from "@/utils/chart/readingText";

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
    const caveats = describeComparisonCaveats(views[index], localization);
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
