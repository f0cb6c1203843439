import { memo } from "react";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Figure } from "@/components/ui/Figure";
import { Column, Row } from "@/components/ui/Stack";
import { QUANTITIES } from "@/constants/limits";
import { STATISTIC_FIELDS } from "@/constants/statistics";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { HistoryView } from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import {
  describeFigures,
  describeSpotReadings,
} from "@/utils/chart/readingText";
import { MISSING_VALUE } from "@/utils/format/formatter";

interface StatisticsCardProps {
  view: HistoryView;
}

/** A figure that the records cannot give, such as the mean of hourly ranges, is left out. */
export const StatisticsCard = memo(function StatisticsCard({
  view,
}: StatisticsCardProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { statistics, coverage } = view;
  const { recordCount, rangeCount, meanKineticTemperature } = statistics;
  if (recordCount === 0) return null;

  const renderFigures = (quantity: Quantity) =>
    describeFigures(quantity, statistics[quantity], view, formatter).map(
      ({ text, tone }, index) =>
        text !== MISSING_VALUE && (
          <Figure
            key={index}
            label={t(`statistics.${STATISTIC_FIELDS[index]}`)}
            value={`${text}\u00a0${formatter.getUnitSymbol(quantity)}`}
            tone={tone}
          />
        ),
    );
  const remarks = [
    rangeCount > 0 && t("report.hourlyRanges"),
    describeSpotReadings(view, localization),
  ].filter((remark) => remark !== false);

  return (
    <AppCard title={t("statistics.title")}>
      {QUANTITIES.filter((quantity) => statistics[quantity]).map((quantity) => (
        <Column key={quantity} gap={4}>
          <AppText variant="label">{t(`quantity.${quantity}`)}</AppText>
          <Row isWrapping>{renderFigures(quantity)}</Row>
        </Column>
      ))}
      <Row isWrapping>
        <Figure
          label={t("report.records")}
          value={formatter.formatCount(recordCount)}
        />
        {coverage !== null && (
          <Figure
            label={t("statistics.coverage")}
            value={formatter.formatCoverage(coverage)}
          />
        )}
        {meanKineticTemperature !== null && (
          <Figure
            label={t("statistics.meanKinetic")}
            value={formatter.formatQuantity(
              "temperature",
              meanKineticTemperature,
            )}
          />
        )}
      </Row>
      {remarks.length > 0 && (
        <AppText variant="caption" isMuted>
          {remarks.join(" ")}
        </AppText>
      )}
    </AppCard>
  );
});
